"""Commands of the `flask` executable."""

import json
from pathlib import Path

import click
from flask import current_app
from flask.cli import ScriptInfo, pass_script_info, with_appcontext

from qandil.api.openapi import build_openapi_document
from qandil.institutions import commands as institutions
from qandil.scheduler import run_scheduler

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


@click.command("spec")
@click.option("--output", type=click.Path(path_type=Path), default=OPENAPI_PATH)
@with_appcontext
def write_openapi_document(output: Path) -> None:
    """Write the OpenAPI document, by default to openapi.json."""
    output.write_text(json.dumps(build_openapi_document(current_app), indent=2) + "\n")


@click.command("scheduler")
@pass_script_info
def start_scheduler(script_info: ScriptInfo) -> None:
    """Run the periodic jobs. A deployment needs one such process."""
    run_scheduler(script_info.load_app())


COMMANDS = (write_openapi_document, start_scheduler, *institutions.COMMANDS)

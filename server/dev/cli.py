"""Commands for the development database named by DATABASE_URL: `python -m dev.cli --help`."""

from datetime import UTC, datetime

import click
import psycopg
from flask_migrate import upgrade

from dev.databases import create_database, delete_all_rows
from dev.demo_data.seed import DatabaseState, get_database_state, seed_demo_data
from dev.environment import build_environment
from dev.logins import format_logins
from qandil.app import create_app
from qandil.database import db

database_url_option = click.option(
    "--database-url", envvar="DATABASE_URL", default="postgresql://127.0.0.1/qandil_dev"
)


@click.group()
def cli() -> None:
    pass


@cli.command("prepare-database")
@database_url_option
@click.option("--reset", is_flag=True, help="Drop the database first.")
def prepare_database(database_url: str, reset: bool) -> None:
    """Create the database if it is missing, and apply the migrations."""
    try:
        create_database(database_url, drop_existing=reset)
    except psycopg.Error as error:
        cause = str(error).splitlines()[0]
        raise click.ClickException(f"Start PostgreSQL or correct DATABASE_URL ({cause}).") from None
    with create_app(build_environment(database_url)).app_context():
        upgrade()


@cli.command("seed")
@database_url_option
def seed_database(database_url: str) -> None:
    """Fill an empty database with demo data, or replace demo data that is stale."""
    now = datetime.now(UTC)
    with create_app(build_environment(database_url)).app_context():
        state = get_database_state(now)
        if state is DatabaseState.OTHER_DATA:
            click.echo("The database holds institutions other than the demo's and was not seeded.")
            return
        if state is not DatabaseState.CURRENT_DEMO:
            delete_all_rows()
            seed_demo_data(now)
            db.session.commit()
    click.echo(format_logins())


if __name__ == "__main__":
    cli()

"""The application factory."""

import os
from collections.abc import Mapping
from pathlib import Path

from flask import Flask
from flask_jwt_extended import JWTManager
from flask_mail import Mail
from flask_migrate import Migrate

from qandil.api.error_handlers import register_error_handlers
from qandil.blueprints import BLUEPRINTS
from qandil.cli import COMMANDS
from qandil.config import load_config
from qandil.database import db
from qandil.live import init_live

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


def create_app(environment: Mapping[str, str] = os.environ) -> Flask:
    """Raises ConfigurationError if `environment` lacks a required variable."""
    app = Flask("qandil", static_folder=None)
    app.config.update(load_config(environment))

    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    JWTManager(app)
    Mail(app)
    init_live(app)

    register_error_handlers(app)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    for command in COMMANDS:
        app.cli.add_command(command)
    return app

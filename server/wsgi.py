"""Entry point for gunicorn and the `flask` command."""

from qandil.app import create_app

app = create_app()

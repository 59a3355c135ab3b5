"""Environment variables of a server that is not in production."""

from pathlib import Path

# The Node tools read the same file.
SETTINGS_PATH = Path(__file__).with_name("server.env")


def build_environment(database_url: str, smtp_port: int = 1025) -> dict[str, str]:
    lines = SETTINGS_PATH.read_text().splitlines()
    settings = dict(line.split("=", 1) for line in lines if line and not line.startswith("#"))
    return {**settings, "DATABASE_URL": database_url, "MAIL_PORT": str(smtp_port)}

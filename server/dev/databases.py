"""PostgreSQL databases for development, tests and benchmarks."""

from contextlib import suppress

import psycopg
from psycopg import sql
from sqlalchemy import URL, make_url

from qandil.database import db
from qandil.models import Club


def open_connection(url: URL) -> psycopg.Connection:
    address = url.set(drivername="postgresql").render_as_string(hide_password=False)
    return psycopg.connect(address, autocommit=True, connect_timeout=5)


def create_database(database_url: str, *, drop_existing: bool = False) -> None:
    """Create the database named in `database_url` if it is missing."""
    url = make_url(database_url)
    if not drop_existing:
        with suppress(psycopg.OperationalError), open_connection(url):
            return
    name = sql.Identifier(url.database or "")
    with open_connection(url.set(database="postgres")) as connection:
        if drop_existing:
            connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
        statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
        connection.execute(statement.format(name))


def delete_all_rows() -> None:
    """Return the application's database to its state after the migrations."""
    for table in reversed(db.metadata.sorted_tables):
        if table is not Club.__table__:
            db.session.execute(table.delete())

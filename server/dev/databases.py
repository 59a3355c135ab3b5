"""Creation of the PostgreSQL databases for development, tests and benchmarks."""

import psycopg
from psycopg import sql
from sqlalchemy import make_url


def create_database(database_url: str, *, drop_existing: bool = False) -> None:
    """Create the database named in `database_url` if it is missing."""
    url = make_url(database_url)
    maintenance_url = url.set(drivername="postgresql", database="postgres")
    name = sql.Identifier(url.database or "")
    with psycopg.connect(
        maintenance_url.render_as_string(hide_password=False), autocommit=True, connect_timeout=5
    ) as connection:
        if drop_existing:
            connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if not connection.execute(query, [url.database]).fetchone():
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(name))

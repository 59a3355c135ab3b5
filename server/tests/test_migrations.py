from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from flask_migrate import downgrade, upgrade
from sqlalchemy import inspect, select, text

from qandil.database import db
from qandil.models import Club

# Alembic compares neither check constraints, index predicates nor enum values.
SELECT_DEFINITIONS = text("""
    SELECT conname || pg_get_constraintdef(oid) FROM pg_constraint
    UNION SELECT indexdef FROM pg_indexes
    UNION SELECT enumtypid::regtype || enumlabel::text FROM pg_enum
""")


def test_migrated_tables_match_the_models(session):
    context = MigrationContext.configure(
        session.connection(), opts={"compare_server_default": True}
    )

    assert compare_metadata(context, db.metadata) == []


def test_migrated_constraints_match_the_models(session):
    migrated_definitions = set(session.scalars(SELECT_DEFINITIONS))

    db.metadata.drop_all(session.connection())
    db.metadata.create_all(session.connection())

    assert set(session.scalars(SELECT_DEFINITIONS)) == migrated_definitions


def test_migrations_create_the_nine_clubs(session):
    symbols = session.scalars(select(Club.coin_symbol).order_by(Club.id))

    assert " ".join(symbols) == "ARTS TECH ORAT KITB HIFZ LANG QLAM SPRT KHDM"


def test_migrations_are_reversible(real_commits):
    downgrade(revision="base")
    table_names = inspect(db.engine).get_table_names()
    upgrade()
    # Prepared statements of pooled connections refer to the dropped enum types.
    db.engine.dispose()

    assert table_names == ["alembic_version"]

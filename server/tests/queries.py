from contextlib import contextmanager

from sqlalchemy import event

from qandil.database import db


@contextmanager
def record_queries():
    """Yield a list that collects the SQL statements executed in the block, except savepoints."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        if "SAVEPOINT" not in statement:
            statements.append(statement)

    db.session.flush()
    event.listen(db.engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(db.engine, "before_cursor_execute", record_statement)

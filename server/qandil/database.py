"""The SQLAlchemy extension. `db.session` is scoped to the application context."""

from flask_sqlalchemy import SQLAlchemy

from qandil.models import Base

db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})

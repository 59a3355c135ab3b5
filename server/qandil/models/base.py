import enum
from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import DateTime, Enum, MetaData, Text
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry

# Sorts and case-folds names in any script, whatever the database's locale is.
NAME_COLLATION = "und-x-icu"

UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "fk": "fk_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "ck": "ck_%(table_name)s_%(constraint_name)s",
            }
        ),
        type_annotation_map={str: Text, datetime: DateTime(timezone=True)},
    )


def create_enum_type(enum_class: type[enum.StrEnum], name: str) -> Enum:
    """A PostgreSQL enum type that stores the values of `enum_class`, not its member names."""
    return Enum(enum_class, name=name, values_callable=lambda members: list(map(str, members)))

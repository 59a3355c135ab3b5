"""The operator's commands. There is no public sign-up."""

from datetime import UTC, date, datetime
from typing import TypeVar
from uuid import UUID

import click
from flask.cli import with_appcontext
from pydantic import TypeAdapter, ValidationError
from sqlalchemy import select

from qandil.api.fields import BoundedDate, Email, Name, TimeZoneName
from qandil.database import db
from qandil.errors import ApiError
from qandil.institutions.provisioning import create_institution
from qandil.models import Institution, Profile, Role
from qandil.profiles.service import create_admin

ValueT = TypeVar("ValueT")


class ValidatedText(click.ParamType[ValueT]):
    """An option that is validated by one of the API's field types."""

    name = "text"

    def __init__(self, adapter: TypeAdapter[ValueT]) -> None:
        self.adapter = adapter

    def convert(
        self, value: object, param: click.Parameter | None, ctx: click.Context | None
    ) -> ValueT:
        try:
            return self.adapter.validate_python(value)
        except ValidationError as error:
            self.fail(error.errors()[0]["msg"], param, ctx)


NAME = ValidatedText(TypeAdapter(Name))
EMAIL = ValidatedText(TypeAdapter(Email))
TIME_ZONE = ValidatedText(TypeAdapter(TimeZoneName))
DATE = ValidatedText(TypeAdapter(BoundedDate))


@click.command("create-institution")
@click.option("--name", required=True, type=NAME)
@click.option("--time-zone", required=True, type=TIME_ZONE, help="IANA name.")
@click.option(
    "--start-date",
    required=True,
    type=DATE,
    help="Day 1 of Ramadan, as YYYY-MM-DD.",
)
@click.option("--school-name", required=True, type=NAME)
@click.option("--admin-name", required=True, type=NAME)
@click.option("--admin-email", required=True, type=EMAIL)
@with_appcontext
def add_institution(
    name: str, time_zone: str, start_date: date, school_name: str, admin_name: str, admin_email: str
) -> None:
    """Create an institution with its first school, season and admin."""
    institution = create_institution(
        name=name,
        time_zone=time_zone,
        start_date=start_date,
        school_name=school_name,
        now=datetime.now(UTC),
    )
    commit_admin(institution, admin_name, admin_email)


@click.command("create-admin")
@click.option("--institution-id", required=True, type=click.UUID, help="See list-institutions.")
@click.option("--name", required=True, type=NAME)
@click.option("--email", required=True, type=EMAIL)
@with_appcontext
def add_admin(institution_id: UUID, name: str, email: str) -> None:
    """Add an admin to an institution."""
    institution = db.session.get(Institution, institution_id)
    if institution is None:
        raise click.ClickException(f"Institution {institution_id} does not exist.")
    commit_admin(institution, name, email)


@click.command("deactivate-admin")
@click.option("--email", required=True, type=EMAIL)
@click.option("--undo", is_flag=True, help="Reactivate the admin.")
@with_appcontext
def deactivate_admin(email: str, undo: bool) -> None:
    """End an admin's access, including the tokens issued so far."""
    admin = db.session.scalar(select(Profile).filter_by(email=email, role=Role.ADMIN))
    if admin is None:
        raise click.ClickException(f"No admin has the address {email}.")
    admin.active = undo
    admin.token_version += 1
    db.session.commit()
    click.echo(f"{email} is {'active' if admin.active else 'deactivated'}.")


@click.command("list-institutions")
@with_appcontext
def list_institutions() -> None:
    """Print the id and name of each institution."""
    for institution in db.session.scalars(select(Institution).order_by(Institution.name)):
        click.echo(f"{institution.id}  {institution.name}")


def commit_admin(institution: Institution, name: str, email: str) -> None:
    try:
        create_admin(
            institution_id=institution.id, display_name=name, email=email, now=datetime.now(UTC)
        )
    except ApiError as error:
        raise click.ClickException(error.message) from None
    db.session.commit()
    click.echo(f"{email} can sign in by code as an admin of {institution.name} ({institution.id}).")


COMMANDS = (add_institution, add_admin, deactivate_admin, list_institutions)

from uuid import uuid4

import pytest
from sqlalchemy import select

from qandil.auth.callers import load_caller
from qandil.models import Institution, Profile
from tests.responses import get_error

INSTITUTION_OPTIONS = {
    "name": "Al-Noor Academy",
    "time_zone": "Asia/Jakarta",
    "start_date": "2027-02-08",
    "school_name": "Al-Noor School",
    "admin_name": "First Admin",
    "admin_email": "Head@Example.org",
}


@pytest.fixture
def run_command(app, session):
    def invoke_command(*arguments, **options):
        flags = [f"--{name.replace('_', '-')}={value}" for name, value in options.items()]
        session.commit()
        with app.app_context():
            return app.test_cli_runner().invoke(args=[*arguments, *flags], catch_exceptions=False)

    return invoke_command


def test_create_institution_creates_an_admin_with_a_season(run_command, session):
    run_command("create-institution", **INSTITUTION_OPTIONS)

    caller = load_caller(session.scalar(select(Profile.id).filter_by(email="head@example.org")))
    assert (caller.role, caller.time_zone, caller.season.hijri_year) == (
        "admin",
        "Asia/Jakarta",
        1448,
    )


@pytest.mark.parametrize(
    ("option", "value"),
    [
        ("time_zone", "Jakarta"),
        ("start_date", "9999-01-01"),
        ("admin_email", "head"),
        ("name", " "),
    ],
)
def test_create_institution_names_an_invalid_option(run_command, option, value):
    result = run_command("create-institution", **INSTITUTION_OPTIONS | {option: value})

    assert f"Invalid value for '--{option.replace('_', '-')}'" in result.output


def test_create_institution_with_a_used_address_creates_nothing(run_command, session, student):
    result = run_command(
        "create-institution", **INSTITUTION_OPTIONS | {"admin_email": student.email}
    )

    assert result.exit_code == 1
    assert session.scalars(select(Institution.id)).all() == [student.institution_id]


def test_create_admin_adds_an_admin_to_the_institution(run_command, session, institution):
    run_command("create-admin", institution_id=institution.id, name="A", email="a@example.org")

    admin = session.scalars(select(Profile)).one()
    assert (admin.role, admin.institution_id) == ("admin", institution.id)


def test_create_admin_reports_an_unknown_institution(run_command):
    result = run_command("create-admin", institution_id=uuid4(), name="A", email="a@example.org")

    assert "does not exist" in result.output


def test_deactivate_admin_ends_access(run_command, admin, admin_client):
    run_command("deactivate-admin", email=admin.email)

    assert get_error(admin_client.get("/me")) == (403, "not_enrolled")


def test_reactivated_admin_needs_a_new_token(run_command, admin, admin_client):
    run_command("deactivate-admin", email=admin.email)
    run_command("deactivate-admin", "--undo", email=admin.email)

    assert get_error(admin_client.get("/me")) == (401, "unauthorized")


def test_list_institutions_prints_ids_and_names(run_command, institution):
    assert run_command("list-institutions").output == f"{institution.id}  {institution.name}\n"

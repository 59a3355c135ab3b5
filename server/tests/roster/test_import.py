import json

import pytest
from sqlalchemy import select

from qandil.database import db
from qandil.models import Profile, Role
from qandil.students.service import MAX_STUDENTS_PER_EMAIL
from tests import factories
from tests.concurrency import run_concurrently
from tests.queries import record_queries
from tests.roster.files import build_csv, upload_file

HEADER = "Name,Email,Class,School,Club,Role"
AISHA = "Aisha,aisha@example.org"


@pytest.fixture
def defaults(institution):
    return {"schoolId": str(factories.get_first_school(institution).id), "clubId": 2}


@pytest.fixture
def import_rows(admin_client, defaults):
    def upload_rows(*lines, header=HEADER, encoding="utf-8", **fields):
        content = build_csv(header, *lines, encoding=encoding)
        return upload_file(admin_client, content, **defaults | fields).json

    return upload_rows


@pytest.fixture
def aisha(institution):
    return factories.create_student(
        institution,
        display_name="Aisha",
        email="aisha@example.org",
        class_name="8A",
        school_id=factories.create_school(institution).id,
        club_coins=100,
    )


def list_students():
    return db.session.scalars(select(Profile).filter_by(role=Role.STUDENT)).all()


def get_counts(report):
    return report["createdCount"], report["updatedCount"], report["unchangedCount"]


def test_a_new_student_gets_the_default_school_and_club(import_rows, defaults):
    import_rows(AISHA)

    [student] = list_students()
    assert (str(student.school_id), student.club_id) == (defaults["schoolId"], 2)


def test_an_imported_student_has_an_empty_wallet(import_rows, create_client):
    import_rows(AISHA)

    wallet = create_client(list_students()[0]).get("/me/dashboard").json["wallet"]
    assert (wallet["clubId"], wallet["clubCoins"]) == (2, 0)


def test_a_dry_run_reports_what_the_import_then_does(import_rows, aisha):
    lines = [f"{AISHA},9B", "Bilal,bilal@example.org", "Hana,"]

    assert import_rows(*lines, dryRun="true") == import_rows(*lines)


def test_a_dry_run_stores_nothing(import_rows):
    import_rows(AISHA, dryRun="true")

    assert list_students() == []


def test_a_second_import_changes_nothing(import_rows):
    import_rows(f"{AISHA},9B,,HIFZ")

    assert get_counts(import_rows(f"{AISHA},9B,,HIFZ")) == (0, 0, 1)


def test_matches_an_address_in_another_case_in_a_file_with_a_bom(import_rows, aisha):
    report = import_rows("Aisha;AISHA@Example.org", header="name;email", encoding="utf-8-sig")

    assert get_counts(report) == (0, 0, 1)


def test_matches_a_name_in_another_case_or_with_other_accents(import_rows, aisha):
    assert get_counts(import_rows("‘AÏSHA,aisha@example.org")) == (0, 0, 1)


def test_siblings_on_one_address_stay_separate(import_rows):
    assert get_counts(import_rows("Hana,home@example.org", "Umar,home@example.org")) == (2, 0, 0)


def test_a_new_name_on_a_known_address_is_pointed_out(import_rows, aisha):
    [row] = import_rows("Ayesha,aisha@example.org")["createdRows"]

    assert row["sharesEmailWith"] == "Aisha"


def test_a_student_of_another_institution_is_not_matched(import_rows):
    other_institution = factories.create_institution()
    factories.create_student(other_institution, display_name="Aisha", email="aisha@example.org")

    [row] = import_rows(AISHA)["createdRows"]

    assert row["sharesEmailWith"] is None


def test_empty_cells_and_defaults_do_not_overwrite_stored_values(import_rows, aisha):
    stored_values = (aisha.class_name, aisha.school_id, aisha.club_id)

    import_rows(f"{AISHA},,,")

    assert (aisha.class_name, aisha.school_id, aisha.club_id) == stored_values


def test_updates_the_class_and_school(import_rows, aisha):
    import_rows(f"{AISHA},9B,first school")

    assert (aisha.class_name, aisha.school_name) == ("9B", "First School")


def test_a_deactivated_student_stays_deactivated(import_rows, institution):
    student = factories.create_student(institution, active=False)

    report = import_rows(f"{student.display_name},{student.email},9B")

    assert (student.active, report["deactivatedCount"]) == (False, 1)


@pytest.mark.parametrize(
    "club", ["tech", "Digital Media and Technology", "Media Digital & Teknologi"]
)
def test_a_club_is_given_by_name_or_symbol(import_rows, club):
    import_rows(f"{AISHA},,,{club}", clubId=9)

    assert list_students()[0].club_id == 2


def test_the_preview_states_the_balance_that_a_club_change_converts(import_rows, aisha):
    [row] = import_rows(f"{AISHA},,,HIFZ", dryRun="true")["updatedRows"]

    assert row["convertedClubCoins"] == 100


def test_a_club_change_converts_the_balance(import_rows, aisha):
    import_rows(f"{AISHA},,,HIFZ")

    wallet = factories.get_wallet(aisha)
    assert (wallet.club_id, wallet.club_coins, wallet.skill_coins) == (5, 0, 10)


def test_a_club_change_leaves_a_final_wallet_unchanged(import_rows, aisha, clock):
    clock.move_to("2027-04-01")

    [row] = import_rows(f"{AISHA},,,HIFZ")["updatedRows"]

    assert (row["convertedClubCoins"], factories.get_wallet(aisha).club_coins) == (0, 100)


def test_a_student_past_the_limit_for_one_address_is_skipped(import_rows, aisha):
    report = import_rows(*(f"Child {i},aisha@example.org" for i in range(MAX_STUDENTS_PER_EMAIL)))

    assert [error["code"] for error in report["rowErrors"]] == ["too_many_siblings"]


def test_a_password_column_is_ignored(import_rows):
    import_rows(f"{AISHA},long-secret-1", header="Name,Email,Password")

    assert not list_students()[0].has_password


@pytest.mark.parametrize(
    ("line", "code", "value"),
    [
        (",hana@example.org", "missing_name", "hana@example.org"),
        ("???? ???,hana@example.org", "unreadable_name", "???? ???"),
        ("1024,hana@example.org", "unreadable_name", "1024"),
        (f"{'a' * 101},hana@example.org", "name_too_long", "a" * 100),
        ("Hana,", "missing_email", ""),
        ("Hana,hana@example", "invalid_email", "hana@example"),
        (f"Hana,hana@example.org,{'b' * 41}", "class_too_long", "b" * 41),
        ("Hana,hana@example.org,2027-01-07", "class_is_date", "2027-01-07"),
        ("Hana,hana@example.org,,North", "unknown_school", "North"),
        ("Hana,hana@example.org,,,Chess", "unknown_club", "Chess"),
        ("Hana,hana@example.org,,,,Teacher", "not_a_student", "Teacher"),
        ("AISHA,aisha@example.org,9B", "duplicate_row", "2"),
    ],
    ids=lambda value: value[:24],
)
def test_a_bad_row_is_skipped_with_its_number_and_cause(import_rows, line, code, value):
    report = import_rows(AISHA, line)

    [error] = report["rowErrors"]
    assert (error["rowNumber"], error["code"], error["value"]) == (3, code, value)
    assert report["createdCount"] == 1


def test_the_address_of_any_admin_is_skipped(import_rows):
    factories.create_admin(factories.create_institution(), email="aisha@example.org")

    assert import_rows(AISHA)["rowErrors"][0]["code"] == "admin_email"


@pytest.mark.parametrize(
    ("field", "code"), [("schoolId", "missing_school"), ("clubId", "missing_club")]
)
def test_a_new_student_without_a_value_or_default_is_skipped(import_rows, defaults, field, code):
    del defaults[field]

    assert import_rows(AISHA)["rowErrors"][0]["code"] == code


def test_the_default_school_must_be_the_institutions_own(import_rows):
    other_school = factories.get_first_school(factories.create_institution())

    assert import_rows(AISHA, schoolId=str(other_school.id))["code"] == "not_found"


def test_a_mapping_replaces_the_recognised_columns(import_rows):
    mapping = json.dumps({"name": 0, "email": 1})

    assert import_rows(f"{AISHA},North", header="A,B,School", mapping=mapping)["createdCount"] == 1


@pytest.mark.parametrize(("encoding", "expected"), [("cp1252", ["Zoé Haddad"]), ("utf-8", [])])
def test_names_from_a_single_byte_encoding_are_shown_for_review(import_rows, encoding, expected):
    report = import_rows(AISHA, "Zoé Haddad,zoe@example.org", encoding=encoding)

    assert report["namesToVerify"] == expected


def test_the_query_count_does_not_grow_with_the_rows(import_rows):
    def count_queries(name, row_count):
        lines = [f"{name},{i}@example.org,{'9B' * (i % 2)}" for i in range(row_count)]
        with record_queries() as queries:
            import_rows(*lines)
            import_rows(*(f"{line},,HIFZ" for line in lines))
        return len(queries)

    assert count_queries("Hana", 2) >= count_queries("Umar", 40)


def test_concurrent_confirmations_enrol_each_student_once(
    real_commits, create_client, admin, defaults
):
    content = build_csv(HEADER, *(f"Hana,hana{index}@example.org" for index in range(50)))
    clients = [create_client(admin) for _ in range(4)]

    run_concurrently(lambda client: upload_file(client, content, **defaults), clients)

    assert len(list_students()) == 50

import pytest

from qandil.students.service import MAX_STUDENTS_PER_EMAIL
from tests.concurrency import run_concurrently
from tests.factories import create_institution, create_student, get_first_school


@pytest.fixture
def body(institution):
    return {
        "displayName": "Amina Rahman",
        "email": "parent@example.org",
        "schoolId": str(get_first_school(institution).id),
        "clubId": 3,
        "className": "9B",
        "active": True,
    }


def test_enrolment_returns_the_profile(admin_client, body):
    response = admin_client.post("/students", json=body)

    assert response.status_code == 201
    assert response.json.items() >= (body | {"role": "student"}).items()


def test_enrolled_student_can_request_a_code(admin_client, client, body):
    admin_client.post("/students", json=body | {"email": " Parent@Example.org "})

    assert client.post("/auth/code", json={"email": "parent@example.org"}).status_code < 300


def test_blank_class_is_stored_as_null(admin_client, body):
    response = admin_client.post("/students", json=body | {"className": " "})

    assert response.json["className"] is None


@pytest.mark.parametrize(
    ("field", "value"),
    [("displayName", " "), ("email", "amina"), ("clubId", 10), ("className", "9\x00B")],
)
def test_invalid_field_is_named_in_the_error(admin_client, body, field, value):
    response = admin_client.post("/students", json=body | {field: value})

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, [field])


def test_school_of_another_institution_is_not_found(admin_client, body):
    school = get_first_school(create_institution())

    assert admin_client.post("/students", json=body | {"schoolId": school.id}).status_code == 404


def test_sibling_can_share_an_address(institution, admin_client, body):
    create_student(institution, email=body["email"])

    assert admin_client.post("/students", json=body).status_code == 201


def test_same_name_and_address_is_refused(institution, admin_client, body):
    create_student(institution, email=body["email"], display_name="amina  RAHMAN")

    assert admin_client.post("/students", json=body).json["code"] == "student_already_enrolled"


def test_student_of_another_institution_can_also_enrol_here(admin_client, body):
    create_student(create_institution(), email=body["email"], display_name=body["displayName"])

    assert admin_client.post("/students", json=body).status_code == 201


def test_admin_address_is_refused(admin, admin_client, body):
    response = admin_client.post("/students", json=body | {"email": admin.email})

    assert response.json["code"] == "email_in_use"


def test_address_with_too_many_students_is_refused(institution, admin_client, body):
    for _ in range(MAX_STUDENTS_PER_EMAIL):
        create_student(institution, email=body["email"])

    assert admin_client.post("/students", json=body).json["code"] == "too_many_siblings"


@pytest.mark.usefixtures("real_commits")
def test_concurrent_duplicates_enrol_one_student(admin_client, body):
    responses = run_concurrently(lambda json: admin_client.post("/students", json=json), [body] * 5)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409, 409]

import pytest

from tests.factories import (
    create_assessment,
    create_log,
    create_school,
    create_score,
    create_student,
)


@pytest.fixture
def student(institution):
    return create_student(institution, display_name="Amina", class_name="9B")


@pytest.fixture
def path(student):
    return f"/students/{student.id}"


def test_omitted_fields_are_unchanged(admin_client, path):
    previous_profile = admin_client.get(path).json

    admin_client.patch(path, json={"displayName": "Amina Rahman"})

    assert admin_client.get(path).json == previous_profile | {"displayName": "Amina Rahman"}


def test_null_clears_the_class(admin_client, path):
    assert admin_client.patch(path, json={"className": None}).json["className"] is None


def test_school_change_returns_the_new_school_name(institution, admin_client, path):
    school = create_school(institution)

    assert admin_client.patch(path, json={"schoolId": school.id}).json["schoolName"] == school.name


def test_rename_to_a_siblings_name_is_refused(institution, student, admin_client, path):
    create_student(institution, email=student.email, display_name="Bilal")

    response = admin_client.patch(path, json={"displayName": "Bilal"})

    assert (response.json["code"], student.display_name) == ("student_already_enrolled", "Amina")


def test_admin_cannot_be_edited_as_a_student(admin, admin_client):
    assert admin_client.patch(f"/students/{admin.id}", json={"active": False}).status_code == 404


def test_email_change_revokes_tokens(admin_client, student_client, path):
    admin_client.patch(path, json={"email": "new@example.org"})

    assert student_client.get("/me").status_code == 401


def test_unchanged_values_keep_tokens_valid(student, admin_client, student_client, path):
    admin_client.patch(path, json={"email": student.email, "active": True})

    assert student_client.get("/me").status_code == 200


def test_deactivation_ends_a_stored_token(admin_client, student_client, path):
    admin_client.patch(path, json={"active": False})

    assert student_client.get("/me").json["code"] == "not_enrolled"


def test_deactivated_student_gets_the_enrolment_message(student, admin_client, client, path):
    admin_client.patch(path, json={"active": False})

    response = client.post("/auth/code", json={"email": student.email})

    assert response.json["message"] == "Ask your administrator to enrol you"


def test_reactivation_does_not_restore_a_token(admin_client, student_client, path):
    admin_client.patch(path, json={"active": False})
    admin_client.patch(path, json={"active": True})

    assert student_client.get("/me").status_code == 401


def test_reactivated_student_keeps_the_history(student, admin_client, create_client, path):
    create_log(student)

    admin_client.patch(path, json={"active": False})
    admin_client.patch(path, json={"active": True})

    assert create_client(student).get("/me/dashboard").json["totalActivities"] == 1


def test_student_with_a_score_and_no_logs_is_deleted(institution, student, admin_client, path):
    create_score(create_assessment(institution), student, 17)

    assert admin_client.delete(path).status_code == 204
    assert admin_client.get(path).status_code == 404


@pytest.mark.parametrize("log_fields", [{}, {"reject_reason": "daily_limit"}])
def test_student_with_a_log_is_not_deleted(student, admin_client, path, log_fields):
    create_log(student, **log_fields)

    response = admin_client.delete(path)

    assert (response.status_code, response.json["code"]) == (409, "student_has_logs")


def test_detail_reports_logs(student, admin_client, path):
    create_log(student)

    assert admin_client.get(path).json["hasLogs"] is True

import pytest

from qandil.auth.passwords import set_password
from tests.factories import create_student
from tests.responses import get_error

PASSWORD = "correct password"


def change_password(client, password=PASSWORD):
    return client.put("/me/password", json={"password": password})


def test_new_password_signs_in(student_client, sign_in):
    change_password(student_client)

    assert sign_in(password=PASSWORD).json["profile"]["hasPassword"]


def test_incorrect_password_is_refused(student, sign_in):
    set_password(student, PASSWORD)

    assert get_error(sign_in(password="incorrect")) == (401, "invalid_password")


def test_profile_without_a_password_cannot_use_one(sign_in):
    assert get_error(sign_in(password=PASSWORD)) == (401, "invalid_password")


@pytest.mark.parametrize("credentials", [{}, {"code": "123456", "password": PASSWORD}])
def test_sign_in_needs_exactly_one_credential(sign_in, credentials):
    assert get_error(sign_in(**credentials)) == (422, "validation_failed")


@pytest.mark.parametrize("length", [7, 129])
def test_password_length_is_limited(student_client, length):
    assert list(change_password(student_client, "a" * length).json["fieldErrors"]) == ["password"]


def test_password_change_invalidates_older_tokens(student_client):
    change_password(student_client)

    assert get_error(student_client.get("/me")) == (401, "unauthorized")


def test_password_change_returns_a_working_token(student_client, client):
    token = change_password(student_client).json["token"]

    assert client.get("/me", headers={"Authorization": f"Bearer {token}"}).status_code == 200


def test_password_selects_the_sibling(sign_in, institution, student):
    sibling = create_student(institution, email=student.email)
    set_password(student, PASSWORD)
    set_password(sibling, "sibling password")

    assert sign_in(password="sibling password").json["profile"]["id"] == str(sibling.id)


def test_siblings_cannot_set_the_same_password(student_client, institution, student):
    set_password(create_student(institution, email=student.email), PASSWORD)

    assert get_error(change_password(student_client)) == (409, "password_in_use")


def test_password_that_matches_two_siblings_is_refused(sign_in, institution, student):
    sibling = create_student(institution)
    set_password(student, PASSWORD)
    set_password(sibling, PASSWORD)
    sibling.email = student.email

    assert get_error(sign_in(password=PASSWORD)) == (401, "invalid_password")


def test_ten_failures_block_the_correct_password(student, sign_in):
    for _ in range(10):
        sign_in(password="incorrect")
    set_password(student, PASSWORD)

    assert get_error(sign_in(password=PASSWORD)) == (429, "rate_limited")


def test_successful_sign_in_is_not_counted_as_a_failure(student, sign_in):
    for _ in range(9):
        sign_in(password="incorrect")
    set_password(student, PASSWORD)
    sign_in(password=PASSWORD)

    assert sign_in(password=PASSWORD).status_code == 200


def test_code_signs_in_while_passwords_are_blocked(sign_in, code):
    for _ in range(11):
        sign_in(password="incorrect")

    assert sign_in(code=code).status_code == 200

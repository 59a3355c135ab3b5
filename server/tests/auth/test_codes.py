from datetime import timedelta

import pytest
from sqlalchemy import select

from qandil.models import SignInCode
from qandil.profiles.service import change_email
from tests.concurrency import run_concurrently
from tests.factories import create_student
from tests.responses import get_error

INCORRECT_CODE = "1234567"


def test_mailed_code_gives_a_working_token(client, sign_in, code, student):
    token = sign_in(code=code).json["token"]

    profile = client.get("/me", headers={"Authorization": f"Bearer {token}"}).json

    assert profile["id"] == str(student.id)


def test_address_is_trimmed_and_compared_without_case(sign_in, code, student):
    assert sign_in(email=f" {student.email.upper()} ", code=code).status_code == 200


@pytest.mark.parametrize("path", ["/auth/code", "/auth/verify"])
def test_unknown_address_gets_the_enrolment_message(client, path):
    response = client.post(path, json={"email": "unknown@example.org", "code": "123456"})

    assert response.status_code == 403
    assert response.json == {
        "code": "not_enrolled",
        "message": "Ask your administrator to enrol you",
    }


def test_deactivated_student_cannot_sign_in(sign_in, code, student):
    student.active = False

    assert get_error(sign_in(code=code)) == (403, "not_enrolled")


def test_code_is_stored_hashed(session, code):
    assert code not in session.scalar(select(SignInCode.code_hash))


def test_code_works_once(sign_in, code):
    sign_in(code=code)

    assert get_error(sign_in(code=code)) == (401, "invalid_code")


def test_concurrent_uses_of_a_code_succeed_once(real_commits, client, student, code):
    body = {"email": student.email, "code": code}

    responses = run_concurrently(lambda _: client.post("/auth/verify", json=body), range(5))

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401, 401]


def test_code_expires_after_10_minutes(sign_in, code, clock):
    clock.shift(timedelta(minutes=10))

    assert get_error(sign_in(code=code)) == (401, "invalid_code")


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_allows_five_attempts(sign_in, code, failure_count, expected_status):
    for _ in range(failure_count):
        sign_in(code=INCORRECT_CODE)

    assert sign_in(code=code).status_code == expected_status


def test_new_code_allows_five_more_attempts(sign_in, code, request_codes, student):
    for _ in range(5):
        sign_in(code=INCORRECT_CODE)

    new_code = request_codes(student.email)[student.display_name]

    assert sign_in(code=new_code).status_code == 200


def test_failures_are_limited_across_codes(sign_in, request_codes, student):
    for _ in range(30):
        sign_in(code=INCORRECT_CODE)

    new_code = request_codes(student.email)[student.display_name]

    assert get_error(sign_in(code=new_code)) == (429, "rate_limited")


def test_code_sent_to_a_previous_address_is_invalid(sign_in, code, student):
    change_email(student, "corrected@example.org")

    assert get_error(sign_in(code=code)) == (401, "invalid_code")


def test_each_sibling_signs_in_with_their_own_code(sign_in, request_codes, institution, student):
    sibling = create_student(institution, email=student.email)
    names = [student.display_name, sibling.display_name]
    codes = request_codes(student.email)

    sessions = [sign_in(code=codes[name]).json for name in names]

    assert [session["profile"]["displayName"] for session in sessions] == names


def test_concurrent_code_requests_are_limited_to_five(real_commits, client, student):
    body = {"email": student.email}

    responses = run_concurrently(lambda _: client.post("/auth/code", json=body), range(7))

    assert sorted(response.status_code for response in responses) == [200] * 5 + [429] * 2


def test_request_limit_ends_after_15_minutes(client, request_codes, student, clock):
    for _ in range(5):
        request_codes(student.email)
    clock.shift(timedelta(minutes=15))

    assert client.post("/auth/code", json={"email": student.email}).status_code == 200


def test_request_limit_does_not_affect_another_address(client, request_codes, student, admin):
    for _ in range(5):
        request_codes(student.email)

    assert client.post("/auth/code", json={"email": admin.email}).status_code == 200


@pytest.mark.parametrize(
    ("language", "expected_subject"),
    [
        ("en", "Your Qandil sign-in code"),
        ("ar", "رمز الدخول إلى قنديل"),
        ("id", "Kode masuk Qandil Anda"),
    ],
)
def test_mail_is_in_the_requested_language(client, outbox, student, language, expected_subject):
    client.post("/auth/code", json={"email": student.email, "language": language})

    assert outbox[0].subject == expected_subject

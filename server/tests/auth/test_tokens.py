from datetime import timedelta

import jwt
import pytest

from qandil.auth.tokens import create_token
from qandil.profiles.service import change_email
from tests.responses import get_error


def get_own_profile(client, token):
    return client.get("/me", headers={"Authorization": f"Bearer {token}"})


@pytest.mark.parametrize("token", ["", "abc", "a.b.c", "a=b", "é.é.é"])
def test_malformed_token_is_unauthorized(client, token):
    assert get_error(get_own_profile(client, token)) == (401, "unauthorized")


def test_token_signed_with_another_key_is_unauthorized(client, student, now):
    claims = {"sub": str(student.id), "ver": 0, "exp": now + timedelta(days=1)}

    response = get_own_profile(client, jwt.encode(claims, "another key " * 4))

    assert get_error(response) == (401, "unauthorized")


@pytest.mark.parametrize(("day_count", "expected_status"), [(59, 200), (60, 401)])
def test_token_in_use_lasts_60_days(client, student, clock, day_count, expected_status):
    token = create_token(student.id, student.token_version)
    get_own_profile(client, token)
    clock.shift(timedelta(days=day_count))

    assert get_own_profile(client, token).status_code == expected_status


def test_deactivation_ends_a_token_in_use(student_client, student):
    student_client.get("/me")
    student.active = False

    assert get_error(student_client.get("/me")) == (403, "not_enrolled")


def test_address_change_invalidates_older_tokens(student_client, student):
    change_email(student, "corrected@example.org")

    assert get_error(student_client.get("/me")) == (401, "unauthorized")

from datetime import timedelta
from decimal import Decimal

import pytest

from tests.factories import create_student, get_wallet

TIME_UNTIL_FINAL = timedelta(days=22)


@pytest.fixture
def student(institution):
    return create_student(institution, club_id=1, club_coins=125)


def preview_conversion(client, student):
    return client.get(f"/students/{student.id}/club-change").json["conversion"]


def get_balances(student):
    wallet = get_wallet(student)
    return wallet.club_id, wallet.club_coins, wallet.skill_coins


def test_preview_values_the_balance_at_the_current_rate(student, admin_client):
    expected = {"clubCoinsIn": 125, "rate": "0.1000", "skillCoinsOut": "12.5000"}

    assert preview_conversion(admin_client, student) == expected


def test_preview_is_null_without_a_balance(institution, admin_client):
    assert preview_conversion(admin_client, create_student(institution)) is None


def test_preview_is_null_once_results_are_final(student, admin_client, clock):
    clock.shift(TIME_UNTIL_FINAL)

    assert preview_conversion(admin_client, student) is None


def test_club_change_converts_the_balance(student, admin_client):
    admin_client.patch(f"/students/{student.id}", json={"clubId": 2})

    assert get_balances(student) == (2, 0, Decimal("12.5"))


def test_same_club_converts_nothing(student, admin_client):
    admin_client.patch(f"/students/{student.id}", json={"clubId": 1})

    assert get_balances(student) == (1, 125, 0)


def test_club_change_leaves_a_final_wallet_unchanged(student, admin_client, clock):
    clock.shift(TIME_UNTIL_FINAL)

    admin_client.patch(f"/students/{student.id}", json={"clubId": 2})

    assert (student.club_id, get_balances(student)) == (2, (1, 125, 0))

from datetime import timedelta
from decimal import Decimal

import pytest

from qandil.exchange.rules import Conversion
from qandil.exchange.service import convert_for_club_change, preview_club_conversion
from tests.exchange.requests import confirm_quote, create_quote_id
from tests.factories import create_log, create_student, get_wallet
from tests.market.factories import create_tick, get_season_end


def test_preview_values_the_balance_at_the_current_rate(student, now):
    assert preview_club_conversion(student, now) == Conversion(100, Decimal("0.12"))


def test_preview_uses_the_closing_rate_after_the_last_day(institution, student):
    after_end = get_season_end(institution) + timedelta(hours=1)
    create_tick("0.05", at=after_end)

    assert preview_club_conversion(student, after_end).rate == Decimal("0.12")


def test_club_change_converts_the_balance(student, now):
    convert_for_club_change(student, 2, now)

    wallet = get_wallet(student)
    assert (wallet.club_id, wallet.club_coins, wallet.skill_coins) == (2, 0, 12)


def test_conversion_appears_in_the_history_under_the_previous_club(student, student_client, now):
    convert_for_club_change(student, 2, now)

    [exchange] = student_client.get("/exchanges").json["items"]
    assert (exchange["kind"], exchange["clubId"]) == ("club_change", 1)


@pytest.mark.parametrize("club_coins", [0, -10])
def test_balance_that_is_not_positive_moves_unconverted(institution, now, club_coins):
    student = create_student(institution, club_coins=club_coins)

    convert_for_club_change(student, 2, now)

    wallet = get_wallet(student)
    assert (wallet.club_id, wallet.club_coins, wallet.skill_coins) == (2, club_coins, 0)


def test_change_to_the_same_club_converts_nothing(student, now):
    convert_for_club_change(student, 1, now)

    assert get_wallet(student).club_coins == 100


def test_quote_for_the_previous_club_is_expired(student, student_client, now):
    quote_id = create_quote_id(student_client, 10)
    convert_for_club_change(student, 2, now)
    create_log(student)

    assert confirm_quote(student_client, quote_id).json["code"] == "quote_expired"

from datetime import timedelta
from functools import partial

import pytest
from sqlalchemy import select

from qandil.exchange.service import delete_expired_quotes
from qandil.models import ExchangeQuote
from tests.concurrency import run_concurrently
from tests.exchange.requests import confirm_quote, create_quote_id, exchange_coins, request_quote
from tests.factories import build_upload, create_student, get_wallet
from tests.market.factories import create_tick, get_season_end


def get_balances(student):
    wallet = get_wallet(student)
    return wallet.club_coins, str(wallet.skill_coins)


def get_refusal(response):
    return response.status_code, response.json["code"]


def test_quote_states_the_rate_the_amount_received_and_its_lifetime(student_client):
    quote = request_quote(student_client, 11).json

    expected = {"rate": "0.1200", "skillCoinsOut": "1.3200", "expiresInSeconds": 30}
    assert quote.items() >= expected.items()


def test_exchange_updates_both_balances(student_client):
    wallet = exchange_coins(student_client, 100).json["wallet"]

    assert (wallet["clubCoins"], wallet["skillCoins"]) == (0, "12.0000")


@pytest.mark.parametrize("amount", [9, 0, -10, 10.5, 10**30, "ten", None])
def test_amount_must_be_a_whole_number_of_at_least_10(student_client, amount):
    assert get_refusal(request_quote(student_client, amount)) == (422, "validation_failed")


def test_amount_above_the_balance_gets_no_quote(student_client):
    assert get_refusal(request_quote(student_client, 101)) == (422, "insufficient_balance")


def test_quoted_rate_holds_for_30_seconds(student, student_client, clock):
    quote_id = create_quote_id(student_client, 100)
    clock.shift(30)
    create_tick("0.05")

    confirm_quote(student_client, quote_id)

    assert get_balances(student) == (0, "12.0000")


def test_quote_is_expired_after_31_seconds(student, student_client, clock):
    quote_id = create_quote_id(student_client, 100)
    clock.shift(31)

    assert get_refusal(confirm_quote(student_client, quote_id)) == (409, "quote_expired")
    assert get_balances(student) == (100, "0.0000")


def test_repeated_confirmation_returns_the_first_exchange_after_expiry(
    student, student_client, clock
):
    quote_id = create_quote_id(student_client, 50)
    expected = confirm_quote(student_client, quote_id).json["exchange"]
    clock.shift(60)

    assert confirm_quote(student_client, quote_id).json["exchange"] == expected
    assert get_balances(student) == (50, "6.0000")


def test_quote_of_another_student_is_not_found(institution, student_client, create_client):
    quote_id = create_quote_id(student_client, 50)
    other_client = create_client(create_student(institution, club_coins=100))

    assert confirm_quote(other_client, quote_id).status_code == 404


def test_no_quote_is_given_after_the_last_day(institution, student_client, clock):
    clock.move_to(get_season_end(institution))

    assert get_refusal(request_quote(student_client, 50)) == (422, "exchange_closed")


def test_open_quote_is_refused_after_the_last_day(institution, student_client, clock):
    clock.move_to(get_season_end(institution) - timedelta(seconds=1))
    quote_id = create_quote_id(student_client, 50)
    clock.shift(1)

    assert get_refusal(confirm_quote(student_client, quote_id)) == (422, "exchange_closed")


def test_undo_of_a_log_whose_coins_were_exchanged_leaves_the_wallet_unchanged(
    institution, create_client, now
):
    student = create_student(institution)
    client = create_client(student)
    upload = build_upload("fajr")
    client.post("/sync/logs", json={"logs": [upload]})
    exchange_coins(client, 10)

    response = client.post("/sync/logs", json={"logs": [upload | {"deletedAt": now.isoformat()}]})

    assert "coins_exchanged" in response.json["logs"][0].values()
    assert get_balances(student) == (0, "1.0000")


@pytest.mark.usefixtures("real_commits")
def test_concurrent_confirmations_of_one_quote_exchange_once(student, student_client):
    quote_ids = [create_quote_id(student_client, 30)] * 8

    responses = run_concurrently(partial(confirm_quote, student_client), quote_ids)

    assert {response.status_code for response in responses} == {200}
    assert get_balances(student) == (70, "3.6000")


@pytest.mark.usefixtures("real_commits")
def test_concurrent_confirmations_of_several_quotes_never_overspend(student, student_client):
    quote_ids = [create_quote_id(student_client, 30) for _ in range(8)]

    responses = run_concurrently(partial(confirm_quote, student_client), quote_ids)

    assert sorted(response.status_code for response in responses) == [200] * 3 + [422] * 5
    assert get_balances(student) == (10, "10.8000")


def test_history_lists_own_exchanges_newest_first(
    institution, student_client, create_client, clock
):
    exchange_coins(create_client(create_student(institution, club_coins=100)), 99)
    exchange_coins(student_client, 10)
    clock.shift(1)
    exchange_coins(student_client, 20)

    items = student_client.get("/exchanges").json["items"]

    assert [item["clubCoinsIn"] for item in items] == [20, 10]


def test_pruning_deletes_only_long_expired_quotes(session, student_client, clock, now):
    create_quote_id(student_client, 10)
    clock.shift(timedelta(days=2))
    create_quote_id(student_client, 20)

    delete_expired_quotes(now + timedelta(days=2, hours=1))

    assert session.scalars(select(ExchangeQuote.club_coins_in)).all() == [20]

from datetime import timedelta

import pytest

from tests.factories import build_upload, get_wallet
from tests.logs.requests import mark_deleted, sync_upload, sync_uploads


@pytest.fixture
def upload(student_client):
    """A Fajr log that the server has accepted."""
    upload = build_upload("fajr")
    sync_upload(student_client, upload)
    return upload


def test_undo_removes_the_log_from_the_wallet(student_client, student, upload):
    sync_upload(student_client, mark_deleted(upload))

    wallet = get_wallet(student)
    assert (wallet.club_coins, wallet.accepted_log_count) == (0, 0)


def test_undo_frees_the_daily_limit(student_client, upload):
    response = sync_uploads(student_client, mark_deleted(upload), build_upload("fajr"))

    assert response["logs"][1]["coinsAwarded"] == 10


def test_repeated_undo_subtracts_once(student_client, upload):
    sync_uploads(student_client, build_upload("fast"), mark_deleted(upload))

    assert sync_uploads(student_client, mark_deleted(upload))["wallet"]["clubCoins"] == 20


def test_replay_does_not_restore_an_undone_log(student_client, upload):
    sync_upload(student_client, mark_deleted(upload))

    result = sync_upload(student_client, upload)

    assert (result["deletedAt"], result["coinsAwarded"]) == ("2027-02-19T12:00:00Z", 0)


def test_undo_that_arrives_before_its_log_is_final(student_client, clock):
    unsynced_upload = build_upload()
    clock.shift(timedelta(hours=2))
    sync_upload(student_client, mark_deleted(unsynced_upload))

    assert sync_uploads(student_client, unsynced_upload)["wallet"]["clubCoins"] == 0


def test_undo_made_in_time_counts_when_it_arrives_late(student_client, upload, clock):
    undo = mark_deleted(upload)
    clock.shift(timedelta(days=2))

    assert sync_uploads(student_client, undo)["wallet"]["clubCoins"] == 0


def test_undo_after_10_minutes_is_refused(student_client, upload, clock):
    clock.shift(timedelta(minutes=11))

    result = sync_upload(student_client, mark_deleted(upload))

    assert (result["undoRejectReason"], result["coinsAwarded"]) == ("undo_expired", 10)


def test_undo_window_is_measured_from_the_stored_client_time(student_client, upload, clock):
    clock.shift(timedelta(hours=1))

    result = sync_upload(student_client, mark_deleted(build_upload(id=upload["id"])))

    assert result["undoRejectReason"] == "undo_expired"


def test_undo_is_refused_when_the_balance_is_too_low(student_client, student, upload):
    get_wallet(student).club_coins = 9

    result = sync_upload(student_client, mark_deleted(upload))

    assert (result["undoRejectReason"], result["coinsAwarded"]) == ("coins_exchanged", 10)


def test_undo_does_not_change_final_results(student_client, upload, clock):
    undo = mark_deleted(upload)
    clock.move_to("2027-03-13T00:00Z")

    assert sync_upload(student_client, undo)["undoRejectReason"] == "undo_expired"

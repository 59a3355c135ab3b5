from datetime import timedelta

from tests.market.factories import create_tick, get_season_end


def test_new_server_shows_nine_base_rates(student_client):
    items = student_client.get("/market/rates").json["items"]

    assert [(item["rate"], item["ticks"]) for item in items] == [("0.1000", [])] * 9


def test_rate_and_activity_come_from_the_latest_tick(student_client, now):
    create_tick("0.11", at=now - timedelta(minutes=15), log_count=4)
    create_tick("0.12", log_count=18)

    market = student_client.get("/market/rates").json

    club = market["items"][0]
    assert (club["rate"], club["logCount"], market["meanLogCount"]) == ("0.1200", 18, 2)


def test_ticks_cover_24_hours_oldest_first(student_client, now):
    for age_hours, rate in [(0, "0.13"), (24, "0.12"), (25, "0.11")]:
        create_tick(rate, at=now - timedelta(hours=age_hours))

    ticks = student_client.get("/market/rates").json["items"][0]["ticks"]

    assert [tick["rate"] for tick in ticks] == ["0.1200", "0.1300"]


def test_next_update_is_the_next_quarter_hour(student_client, clock):
    clock.shift(timedelta(minutes=16))

    assert student_client.get("/market/rates").json["nextUpdateAt"] == "2027-02-19T12:30:00Z"


def test_rates_are_final_after_the_last_day(student_client, institution, clock):
    create_tick("0.12", at=get_season_end(institution))
    clock.move_to(get_season_end(institution) + timedelta(hours=1))
    create_tick("0.05")

    market = student_client.get("/market/rates").json

    assert (market["items"][0]["rate"], market["nextUpdateAt"]) == ("0.1200", None)

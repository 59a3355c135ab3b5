from datetime import UTC, datetime


def change_time_zone(client, time_zone):
    return client.put("/institution/time-zone", json={"timeZone": time_zone})


def get_offsets_by_name(client):
    time_zones = client.get("/time-zones").json["items"]
    return {time_zone["name"]: time_zone["utcOffsetMinutes"] for time_zone in time_zones}


def test_time_zone_defines_today(admin_client, clock):
    clock.move_to(datetime(2027, 2, 19, 18, tzinfo=UTC))

    assert change_time_zone(admin_client, "Asia/Jakarta").json["today"] == "2027-02-20"


def test_unknown_time_zone_is_refused(admin_client):
    assert list(change_time_zone(admin_client, "Jakarta").json["fieldErrors"]) == ["timeZone"]


def test_time_zone_is_locked_after_the_last_day(admin_client, clock):
    clock.move_to(datetime(2027, 3, 10, tzinfo=UTC))

    assert change_time_zone(admin_client, "America/Chicago").json["code"] == "time_zone_locked"


def test_time_zones_have_their_current_offsets(admin_client):
    expected = {"Asia/Kolkata": 330, "America/New_York": -300, "UTC": 0}

    assert get_offsets_by_name(admin_client).items() >= expected.items()


def test_time_zone_names_its_country(admin_client):
    expected = {"name": "Asia/Riyadh", "country": "Saudi Arabia", "utcOffsetMinutes": 180}

    assert expected in admin_client.get("/time-zones").json["items"]


def test_legacy_name_is_listed_only_while_in_use(admin_client):
    assert "Etc/GMT-3" not in get_offsets_by_name(admin_client)

    change_time_zone(admin_client, "Etc/GMT-3")

    assert "Etc/GMT-3" in get_offsets_by_name(admin_client)

from datetime import UTC, datetime, timedelta

import pytest

from qandil.auth.tokens import create_token
from qandil.live.feed import PUBLISH_INTERVAL_SECONDS
from tests.exchange.requests import confirm_quote, create_quote_id, exchange_coins
from tests.factories import create_institution, create_log, create_school, create_student
from tests.market.factories import create_tick

SCHOOL_BOARD = {"segment": "students", "scope": "school"}


@pytest.fixture
def connect_socket(app, monkeypatch):
    """`connect_socket(auth)` returns a test client. The publish loop is not started."""
    socketio = app.extensions["socketio"]
    monkeypatch.setattr(socketio, "start_background_task", lambda target: None)
    monkeypatch.setattr(app.extensions["live_feed"], "connections", {})
    return lambda auth: socketio.test_client(app, auth=auth)


@pytest.fixture
def watch_board(connect_socket):
    def connect_and_watch(profile, query=SCHOOL_BOARD):
        socket = connect_socket({"token": create_token(profile.id, profile.token_version)})
        socket.emit("watch", query)
        return socket

    return connect_and_watch


@pytest.fixture
def publish_changes(app, clock):
    def run_cycle():
        clock.shift(PUBLISH_INTERVAL_SECONDS)
        app.extensions["live_feed"].publish_changes(datetime.now(UTC))

    return run_cycle


def receive_updates(socket):
    return [event["args"][0] for event in socket.get_received()]


def receive_last_changed_names(socket):
    return [row["name"] for row in receive_updates(socket)[-1]["changedRows"]]


@pytest.mark.parametrize("auth", [None, {}, {"token": 1}, {"token": "invalid"}])
def test_connection_without_a_valid_token_is_refused(connect_socket, auth):
    assert not connect_socket(auth).is_connected()


def test_watch_sends_the_whole_board(institution, student, watch_board):
    create_student(institution, club_coins=10)

    [update] = receive_updates(watch_board(student))

    assert (update["rowCount"], len(update["changedRows"]), update["ownRow"]["rank"]) == (2, 2, 2)


@pytest.mark.parametrize("payload", ["students", {}, {"segment": "teachers", "scope": "all"}])
def test_invalid_watch_is_acknowledged_with_an_error(student, watch_board, payload):
    acknowledgement = watch_board(student).emit("watch", payload, callback=True)

    assert acknowledgement["code"] == "validation_failed"


def test_ids_in_the_payload_do_not_select_another_school(student, watch_board):
    other = create_student(create_institution())
    other_ids = {"schoolId": str(other.school_id), "institutionId": str(other.institution_id)}

    socket = watch_board(student, SCHOOL_BOARD | other_ids)

    assert receive_last_changed_names(socket) == [student.display_name]


def test_unchanged_board_is_not_sent_again(student, watch_board, publish_changes):
    socket = watch_board(student)

    publish_changes()

    assert len(receive_updates(socket)) == 1


def test_update_holds_only_the_changed_rows(institution, student, watch_board, publish_changes):
    create_student(institution, club_coins=100)
    socket = watch_board(student)
    create_log(student)

    publish_changes()

    assert receive_last_changed_names(socket) == [student.display_name]


def test_second_watch_replaces_the_first(student, watch_board, publish_changes):
    socket = watch_board(student)
    socket.emit("watch", {"segment": "clubs", "scope": "all"})
    receive_updates(socket)
    create_log(student)

    publish_changes()

    assert [update["segment"] for update in receive_updates(socket)] == ["clubs"]


def test_tied_students_swap_rows_when_the_lower_one_exchanges(
    institution, create_client, watch_board, publish_changes
):
    amina = create_student(institution, display_name="Amina", club_coins=100)
    bilal = create_student(institution, display_name="Bilal", club_coins=100)
    socket = watch_board(amina)
    exchange_coins(create_client(bilal), 100)

    publish_changes()

    assert receive_last_changed_names(socket) == ["Bilal", "Amina"]


def test_confirming_a_quote_after_the_rate_fell_overtakes_a_rival(
    institution, create_client, watch_board, publish_changes
):
    amina = create_student(institution, club_coins=110)
    rival_client = create_client(create_student(institution, club_coins=100))
    quote_id = create_quote_id(rival_client, 100)
    create_tick("0.05")
    socket = watch_board(amina)
    confirm_quote(rival_client, quote_id)

    publish_changes()

    assert [update["ownRow"]["rank"] for update in receive_updates(socket)] == [1, 2]


def test_new_tick_reorders_the_board(institution, watch_board, publish_changes):
    amina = create_student(institution, display_name="Amina", club_coins=110)
    create_student(institution, display_name="Bilal", club_id=2, club_coins=100)
    socket = watch_board(amina)
    create_tick("0.15", club_id=2)

    publish_changes()

    assert receive_last_changed_names(socket) == ["Bilal", "Amina"]


@pytest.mark.parametrize(
    ("column", "value"), [("active", False), ("token_version", 1), ("club_id", 2)]
)
def test_profile_change_ends_only_that_profiles_socket(
    institution, student, watch_board, publish_changes, column, value
):
    sockets = [watch_board(student), watch_board(create_student(institution))]
    setattr(student, column, value)

    publish_changes()

    assert [socket.is_connected() for socket in sockets] == [False, True]


def test_change_of_school_ends_the_socket(institution, student, watch_board, publish_changes):
    socket = watch_board(student)
    student.school_id = create_school(institution).id

    publish_changes()

    assert not socket.is_connected()


def test_token_expiry_ends_the_socket(student, watch_board, publish_changes, clock):
    socket = watch_board(student)
    clock.shift(timedelta(days=60))

    publish_changes()

    assert not socket.is_connected()


def test_disconnected_socket_is_removed_from_the_feed(app, student, watch_board):
    watch_board(student).disconnect()

    assert app.extensions["live_feed"].connections == {}

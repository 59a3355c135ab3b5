"""The feed over real WebSockets, with each gunicorn worker on its own port."""

import json
from contextlib import closing, contextmanager

import requests
from websocket import create_connection

from qandil.auth.tokens import create_token
from tests.factories import build_upload, create_student

TIMEOUT_SECONDS = 30
# Engine.IO's message type 4, followed by the Socket.IO packet type.
CONNECT_PACKET, DISCONNECT_PACKET, EVENT_PACKET = "40", "41", "42"


@contextmanager
def watch_school_board(server_url, profile, **options):
    url = f"{server_url.replace('http', 'ws', 1)}/live/?EIO=4&transport=websocket"
    token = create_token(profile.id, profile.token_version)
    with closing(create_connection(url, TIMEOUT_SECONDS, **options)) as socket:
        socket.recv()
        socket.send(CONNECT_PACKET + json.dumps({"token": token}))
        socket.recv()
        socket.send(EVENT_PACKET + '["watch", {"segment": "students", "scope": "school"}]')
        yield socket


def receive_changed_names(socket):
    _, update = json.loads(socket.recv().removeprefix(EVENT_PACKET))
    return [row["name"] for row in update["changedRows"]]


def test_log_sent_to_one_worker_reorders_the_board_on_another(institution, start_server):
    amina = create_student(institution, display_name="Amina")
    bilal = create_student(institution, display_name="Bilal")
    socket_worker_url, sync_worker_url = start_server(), start_server()

    with watch_school_board(socket_worker_url, amina) as socket:
        assert receive_changed_names(socket) == ["Amina", "Bilal"]
        requests.post(
            f"{sync_worker_url}/sync/logs",
            json={"logs": [build_upload()]},
            headers={"Authorization": f"Bearer {create_token(bilal.id, bilal.token_version)}"},
            timeout=TIMEOUT_SECONDS,
        ).raise_for_status()

        assert receive_changed_names(socket) == ["Bilal", "Amina"]


def test_deactivation_by_another_process_ends_the_socket(session, student, start_server):
    with watch_school_board(start_server(), student) as socket:
        receive_changed_names(socket)
        student.active = False
        session.commit()

        assert socket.recv() == DISCONNECT_PACKET


def test_socket_connects_behind_a_tls_proxy(student, start_server):
    proxy_options = {
        "host": "qandil.example.org",
        "origin": "https://qandil.example.org",
        "header": {"X-Forwarded-Proto": "https"},
    }

    with watch_school_board(start_server(), student, **proxy_options) as socket:
        assert receive_changed_names(socket) == [student.display_name]

"""Delivery over real SMTP connections to servers on the loopback interface."""

import json
import socket
from concurrent.futures import ThreadPoolExecutor

import pytest
import requests
from aiosmtpd.controller import Controller

from dev.smtp_sink import CODE_LINE, SinkHandler
from tests.responses import get_error


@pytest.fixture
def unresponsive_server():
    """Accepts connections and never sends the SMTP greeting."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        listener.settimeout(60)
        yield listener


@pytest.fixture
def smtp_port(app, monkeypatch, unresponsive_server):
    port = unresponsive_server.getsockname()[1]
    monkeypatch.setattr(app.extensions["mail"], "suppress", False)
    monkeypatch.setattr(app.extensions["mail"], "port", port)
    return port


@pytest.fixture
def mail_directory(unresponsive_server, smtp_port, tmp_path):
    unresponsive_server.close()
    controller = Controller(SinkHandler(tmp_path), "127.0.0.1", smtp_port, ready_timeout=60)
    controller.start()
    yield tmp_path
    controller.stop()


def test_arabic_mail_arrives_with_the_name_and_code(client, student, mail_directory):
    student.display_name = "آمنة رحمن"

    client.post("/auth/code", json={"email": student.email, "language": "ar"})

    [mail] = [json.loads(path.read_text()) for path in mail_directory.iterdir()]
    assert mail["to"] == student.email
    assert CODE_LINE.search(mail["text"])[0].startswith("آمنة رحمن")


def test_refused_connection_is_reported(client, student, unresponsive_server, smtp_port):
    unresponsive_server.close()

    response = client.post("/auth/code", json={"email": student.email})

    assert get_error(response) == (503, "mail_unavailable")


def test_unresponsive_server_is_reported_after_the_timeout(client, student, smtp_port, monkeypatch):
    monkeypatch.setattr("qandil.mail.SMTP_TIMEOUT_SECONDS", 0.05)

    response = client.post("/auth/code", json={"email": student.email})

    assert get_error(response) == (503, "mail_unavailable")


def test_unresponsive_server_blocks_no_other_request(start_server, student, unresponsive_server):
    url = start_server(MAIL_PORT=str(unresponsive_server.getsockname()[1]), DATABASE_POOL_SIZE="1")

    with ThreadPoolExecutor() as executor:
        code_request = executor.submit(
            requests.post, f"{url}/auth/code", json={"email": student.email}
        )
        with unresponsive_server.accept()[0]:
            assert requests.get(f"{url}/health").status_code == 200
            assert not code_request.done()

import re

import pytest


@pytest.fixture
def outbox(app):
    with app.extensions["mail"].record_messages() as messages:
        yield messages


@pytest.fixture
def request_codes(client, outbox):
    """`request_codes(email)` returns the mailed codes by display name."""

    def send_request(email):
        assert client.post("/auth/code", json={"email": email}).status_code == 200
        return dict(re.findall(r"(?m)^(.+): (\d{6})$", outbox[-1].body))

    return send_request


@pytest.fixture
def code(request_codes, student):
    return request_codes(student.email)[student.display_name]


@pytest.fixture
def sign_in(client, student):
    """`sign_in(**fields)` posts to /auth/verify, by default with the student's address."""
    return lambda **fields: client.post("/auth/verify", json={"email": student.email} | fields)

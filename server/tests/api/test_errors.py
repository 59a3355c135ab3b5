from unittest.mock import Mock

import pytest
from sqlalchemy import func, select

from qandil.api.routing import ApiBlueprint
from qandil.config import MAX_BODY_BYTES
from qandil.database import db
from tests.responses import get_error


def test_unknown_path_has_the_error_shape(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")


def test_unsupported_method_has_the_error_shape(client):
    assert get_error(client.delete("/health")) == (405, "method_not_allowed")


def test_oversized_body_is_refused(client):
    response = client.post("/auth/code", data=" " * (MAX_BODY_BYTES + 1))

    assert get_error(response) == (413, "payload_too_large")


@pytest.mark.parametrize(
    "body",
    [
        pytest.param("", id="empty"),
        pytest.param('{"email": ', id="truncated"),
        pytest.param(b'{"email": "\xff"}', id="not UTF-8"),
        pytest.param('{"email": "\\ud800@example.org"}', id="lone surrogate"),
        pytest.param('{"email": ' + "9" * 100_000 + "}", id="100,000 digits"),
        pytest.param(
            '{"email": "a@example.org", "a": ' + "[" * 50_000 + "]" * 50_000 + "}",
            id="50,000 levels",
        ),
    ],
)
def test_unparsable_body_is_refused(client, body):
    assert get_error(client.post("/auth/code", data=body)) == (422, "validation_failed")


def test_unhandled_exception_reveals_no_detail(app, student_client, monkeypatch):
    monkeypatch.setitem(app.config, "PROPAGATE_EXCEPTIONS", False)
    monkeypatch.setattr("qandil.profiles.routes.get_profile", Mock(side_effect=KeyError("detail")))

    response = student_client.get("/me")

    assert get_error(response) == (500, "internal_error")
    assert "detail" not in response.text


def test_lost_database_connection_fails_one_request(real_commits, session, client):
    db.engine.dispose()
    with db.engine.connect() as connection:
        pooled_backend_pid = session.scalar(select(func.pg_backend_pid()))
        session.commit()
        connection.execute(select(func.pg_terminate_backend(pooled_backend_pid, 60_000)))

        statuses = [client.get("/health").status_code for _ in range(2)]

    assert statuses == [503, 200]


def test_route_without_a_caller_must_be_declared_public():
    def list_items() -> None: ...

    with pytest.raises(TypeError, match="is_public"):
        ApiBlueprint("items", __name__).operation("GET", "/items")(list_items)

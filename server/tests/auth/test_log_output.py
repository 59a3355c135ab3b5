import logging

from sqlalchemy import text


def test_logs_of_a_sign_in_hold_no_credential(caplog, client, student, request_codes, sign_in):
    caplog.set_level(logging.DEBUG)
    password = "correct password"

    code = request_codes(student.email)[student.display_name]
    token = sign_in(code=code).json["token"]
    client.put(
        "/me/password", json={"password": password}, headers={"Authorization": f"Bearer {token}"}
    )
    response = sign_in(password=password)

    assert response.status_code == 200
    assert [secret for secret in (code, token, password) if secret in caplog.text] == []


def test_logged_database_error_holds_no_parameters(
    app, monkeypatch, caplog, session, client, student
):
    monkeypatch.setitem(app.config, "PROPAGATE_EXCEPTIONS", False)
    session.execute(text("ALTER TABLE rate_limit_counters DROP COLUMN attempt_count"))

    client.post("/auth/verify", json={"email": student.email, "password": "correct password"})

    assert "INSERT INTO rate_limit_counters" in caplog.text
    assert student.email not in caplog.text

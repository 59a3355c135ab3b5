from datetime import UTC, datetime


def sync_uploads(client, *uploads):
    response = client.post("/sync/logs", json={"logs": uploads})
    assert response.status_code == 200, response.json
    return response.json


def sync_upload(client, upload):
    """Return the result of the one uploaded log."""
    return sync_uploads(client, upload)["logs"][0]


def mark_deleted(upload):
    return upload | {"deletedAt": datetime.now(UTC).isoformat()}

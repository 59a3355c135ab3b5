import requests

from tests.queries import record_queries


def test_health_check_queries_the_database(client):
    with record_queries() as statements:
        client.get("/health")

    assert statements == ["SELECT 1"]


def test_gunicorn_serves_the_application(start_server):
    response = requests.get(f"{start_server()}/health")

    assert response.json() == {"status": "ok"}

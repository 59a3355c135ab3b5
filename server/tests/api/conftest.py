from datetime import date

import pytest

from dev.api_scenario import ApiScenario
from qandil.auth.tokens import create_token
from tests.api.transport import send_through_client


@pytest.fixture
def run_scenario(client, admin, student, clock):
    """`run_scenario(callback)` calls `callback(operation, request)` before each valid request."""

    def run_with_callback(callback):
        def send_request(operation, request):
            callback(operation, request)
            return send_through_client(client, request)

        scenario = ApiScenario("http://localhost", create_token(admin.id, 0), send_request)
        scenario.call_season_routes()
        clock.move_to("2027-04-01T12:00Z")
        scenario.start_next_season(date(2028, 1, 28))

    return run_with_callback

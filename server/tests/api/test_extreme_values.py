from copy import deepcopy

import pytest

from qandil.database import db
from tests.api.transport import send_through_client


def list_variants(request, value):
    """Yield copies of `request` that each have one query, JSON or form field set to `value`."""
    for location in ("params", "json", "data"):
        for name in getattr(request, location) or {}:
            variant = deepcopy(request)
            getattr(variant, location)[name] = value
            yield variant


@pytest.mark.parametrize("value", ["a\x00b", 10**30, "0001-01-01", "9999-12-31", "NaN", None])
def test_extreme_value_in_any_field_causes_no_server_error(run_scenario, client, session, value):
    statuses = set()

    def send_variants(_operation, request):
        session.commit()
        for variant in list_variants(request, value):
            savepoint = db.engine.begin_nested()
            statuses.add(send_through_client(client, variant).status_code)
            savepoint.rollback()

    run_scenario(send_variants)

    assert max(statuses) < 500

"""Walks every operation of the OpenAPI document, so that a new route cannot be left open."""

import re
from uuid import uuid4

import pytest

from qandil.api.openapi import build_openapi_document, format_path
from qandil.blueprints import BLUEPRINTS
from tests.api.transport import send_through_client
from tests.factories import create_admin, create_institution
from tests.responses import get_error

OPERATIONS = {
    f"{operation.method} {format_path(operation.rule)}"
    for blueprint in BLUEPRINTS
    for operation in blueprint.operations
}
PUBLIC_OPERATIONS = {"GET /health", "POST /auth/code", "POST /auth/verify"}
SHARED_OPERATIONS = {"GET /leaderboard", "GET /market/rates", "GET /me", "PUT /me/password"}
STUDENT_OPERATIONS = {
    "GET /exchanges",
    "GET /me/dashboard",
    "GET /sync/state",
    "POST /exchange",
    "POST /exchange/quote",
    "POST /sync/logs",
}
ADMIN_OPERATIONS = OPERATIONS - PUBLIC_OPERATIONS - SHARED_OPERATIONS - STUDENT_OPERATIONS
UUID_PATTERN = re.compile(r"\w{8}(?:-\w{4}){3}-\w{12}")


def call_operation(client, operation):
    method, path = operation.split()
    return client.open(re.sub(r"{\w+}", str(uuid4()), path), method=method)


@pytest.fixture
def other_admin_client(create_client):
    return create_client(create_admin(create_institution()))


def test_every_flask_route_is_in_the_openapi_document(app):
    paths = build_openapi_document(app)["paths"]

    documented = {f"{method.upper()} {path}" for path in paths for method in paths[path]}
    routed = {
        f"{method} {format_path(rule.rule)}"
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }
    assert routed == documented == OPERATIONS


def test_scenario_calls_every_operation(run_scenario):
    called_operations = set()

    run_scenario(lambda operation, _: called_operations.add(operation))

    assert called_operations == OPERATIONS


@pytest.mark.parametrize("operation", sorted(OPERATIONS - PUBLIC_OPERATIONS))
def test_anonymous_caller_is_unauthorized(client, operation):
    assert get_error(call_operation(client, operation)) == (401, "unauthorized")


@pytest.mark.parametrize("operation", sorted(ADMIN_OPERATIONS))
def test_student_is_forbidden(student_client, operation):
    assert get_error(call_operation(student_client, operation)) == (403, "forbidden")


@pytest.mark.parametrize("operation", sorted(STUDENT_OPERATIONS))
def test_admin_is_forbidden(admin_client, operation):
    assert get_error(call_operation(admin_client, operation)) == (403, "forbidden")


def test_id_of_another_institution_is_not_found(run_scenario, other_admin_client):
    statuses = {}

    def repeat_as_other_admin(operation, request):
        has_id = "{" in operation or re.search(r"(school|assessment|student)Id", str(vars(request)))
        if operation in ADMIN_OPERATIONS and has_id:
            statuses[operation] = send_through_client(other_admin_client, request).status_code

    run_scenario(repeat_as_other_admin)

    assert set(statuses.values()) == {404}, statuses


def test_admins_of_two_institutions_read_no_common_id(run_scenario, client, other_admin_client):
    ids_by_client = {client: set(), other_admin_client: set()}

    def read_as_both_admins(operation, request):
        if operation in ADMIN_OPERATIONS and request.method == "GET":
            for reader, ids in ids_by_client.items():
                response = send_through_client(reader, request)
                if response.ok:
                    ids.update(UUID_PATTERN.findall(str(response.content)))

    run_scenario(read_as_both_admins)

    assert all(ids_by_client.values())
    assert ids_by_client[client].isdisjoint(ids_by_client[other_admin_client])

"""Valid and invalid requests that Schemathesis generates from the OpenAPI document."""

import pytest
import schemathesis
from hypothesis import settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from qandil.auth.tokens import create_token
from qandil.cli import OPENAPI_PATH
from tests.factories import create_assessment, create_log

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(
    OPENAPI_PATH,
    config=schemathesis.Config.from_dict({"seed": 1, "generation": {"deterministic": True}}),
)


@pytest.fixture
def existing_ids(institution, student):
    """Replace generated ids, which would end most requests at a 404."""
    log = create_log(student, coins_awarded=100)
    ids = {
        "assessmentId": create_assessment(institution).id,
        "logId": log.id,
        "schoolId": student.school_id,
        "seasonId": log.season_id,
        "studentId": student.id,
        "typeCode": "fajr",
    }
    return {name: str(value) for name, value in ids.items()}


@schema.parametrize()
@settings(max_examples=10)
def test_response_conforms_to_the_document(case, app, session, admin, student, existing_ids):
    for values in (case.path_parameters, case.query, case.body):
        if isinstance(values, dict):
            values.update({name: existing_ids[name] for name in values.keys() & existing_ids})
    is_student_route = case.operation.definition.raw.get("security") == [
        {"bearerToken": ["student"]}
    ]
    caller = student if is_student_route else admin
    session.refresh(caller)
    headers = {"Authorization": f"Bearer {create_token(caller.id, caller.token_version)}"}
    session.commit()

    with app.app_context():
        response = case.call(app=app, headers=headers)

    case.validate_response(response, checks=CHECKS)

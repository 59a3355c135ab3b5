from datetime import date
from decimal import Decimal

import pytest

from qandil.models import AssessmentScore, Season
from tests.concurrency import run_concurrently
from tests.factories import (
    create_assessment,
    create_institution,
    create_score,
    create_student,
    save_row,
)

FIELDS = {"title": "Tajweed quiz", "clubId": None, "date": "2027-02-17", "maxScore": 20}


def list_titles(client):
    return [item["title"] for item in client.get("/assessments").json["items"]]


def update_assessment(client, assessment, **fields):
    return client.put(f"/assessments/{assessment.id}", json=FIELDS | fields)


def test_created_assessment_is_listed(admin_client):
    response = admin_client.post("/assessments", json=FIELDS)

    assert response.status_code == 201
    assert admin_client.get("/assessments").json["items"] == [FIELDS | {"id": response.json["id"]}]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("title", "  "),
        ("title", "a\x00b"),
        ("title", "a" * 101),
        ("clubId", 10),
        ("date", "9999-01-01"),
        ("maxScore", 0),
        ("maxScore", 1001),
        ("maxScore", 12.5),
    ],
)
def test_invalid_field_is_named(admin_client, field, value):
    response = admin_client.post("/assessments", json=FIELDS | {field: value})

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, [field])


def test_latest_assessment_is_listed_first(admin_client, institution):
    create_assessment(institution, title="Earlier", date=date(2027, 2, 10))
    create_assessment(institution, title="Later", date=date(2027, 2, 15))

    assert list_titles(admin_client) == ["Later", "Earlier"]


def test_list_excludes_other_institutions(admin_client):
    create_assessment(create_institution())

    assert list_titles(admin_client) == []


def test_assessment_of_an_earlier_season_cannot_be_changed(admin_client, institution):
    season = save_row(
        Season(institution_id=institution.id, hijri_year=1447, start_date=date(2026, 2, 18))
    )
    assessment = create_assessment(institution, season_id=season.id)

    assert update_assessment(admin_client, assessment).status_code == 404


def test_update_replaces_the_fields(admin_client, institution):
    assessment = create_assessment(institution)

    update_assessment(admin_client, assessment, title="Seerah", clubId=4, maxScore=50)

    assert (assessment.title, assessment.club_id, assessment.max_score) == ("Seerah", 4, 50)


def test_max_score_cannot_drop_below_an_existing_score(admin_client, institution, student):
    assessment = create_assessment(institution)
    create_score(assessment, student, Decimal("17.5"))

    response = update_assessment(admin_client, assessment, maxScore=17)

    assert (response.status_code, response.json["code"]) == (409, "max_score_below_scores")
    assert assessment.max_score == 20


def test_max_score_can_drop_to_the_highest_score(admin_client, institution, student):
    assessment = create_assessment(institution)
    create_score(assessment, student, 17)

    assert update_assessment(admin_client, assessment, maxScore=17).json["maxScore"] == 17


def test_club_cannot_exclude_a_scored_student(admin_client, institution):
    assessment = create_assessment(institution)
    create_score(assessment, create_student(institution, club_id=2), 17)

    response = update_assessment(admin_client, assessment, clubId=1)

    assert (response.status_code, response.json["code"]) == (409, "scores_outside_club")


def test_deleted_assessment_leaves_the_dashboard(
    admin_client, student_client, institution, student
):
    assessment = create_assessment(institution)
    create_score(assessment, student, 17)

    assert admin_client.delete(f"/assessments/{assessment.id}").status_code == 204
    assert student_client.get("/me/dashboard").json["scores"] == []


@pytest.mark.usefixtures("real_commits")
def test_concurrent_score_never_exceeds_a_lowered_maximum(
    session, create_client, admin, institution, student
):
    assessment = create_assessment(institution)
    requests = [
        (create_client(admin), f"/scores/{assessment.id}/{student.id}", {"score": "18"}),
        (create_client(admin), f"/assessments/{assessment.id}", FIELDS | {"maxScore": 10}),
    ]

    def send_request(request):
        client, path, body = request
        client.put(path, json=body)

    run_concurrently(send_request, requests)

    is_scored = session.get(AssessmentScore, (assessment.id, student.id)) is not None
    assert (is_scored, assessment.max_score) in [(True, 20), (False, 10)]

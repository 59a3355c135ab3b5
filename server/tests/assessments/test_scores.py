import pytest

from tests.factories import create_assessment, create_institution, create_score, create_student
from tests.queries import record_queries


@pytest.fixture
def assessment(institution):
    return create_assessment(institution, max_score=20)


def save_score(client, assessment, student, score):
    return client.put(f"/scores/{assessment.id}/{student.id}", json={"score": score})


def get_grid(client, assessment, **query):
    return client.get("/scores", query_string={"assessmentId": assessment.id} | query).json


def list_column(page, field):
    return [row[field] for row in page["items"]]


def test_saved_score_appears_on_the_dashboard(admin_client, student_client, assessment, student):
    save_score(admin_client, assessment, student, "17")

    [score] = student_client.get("/me/dashboard").json["scores"]
    assert (score["score"], score["maxScore"]) == ("17", 20)


@pytest.mark.parametrize("score", ["0", "14.5", "19.99", "20"])
def test_score_in_range_replaces_the_stored_score(admin_client, assessment, student, score):
    create_score(assessment, student, 3)

    save_score(admin_client, assessment, student, score)

    assert list_column(get_grid(admin_client, assessment), "score") == [score]


def test_score_above_the_maximum_is_refused(admin_client, assessment, student):
    response = save_score(admin_client, assessment, student, "21")

    assert (response.status_code, response.json["code"]) == (422, "score_out_of_range")
    assert list_column(get_grid(admin_client, assessment), "score") == [None]


@pytest.mark.parametrize("score", ["-1", "1.234", "", "NaN", "1e999999", "1e-999999", None])
def test_malformed_score_is_refused(admin_client, assessment, student, score):
    assert save_score(admin_client, assessment, student, score).status_code == 422


@pytest.mark.parametrize("score", ["0e999999", "0e-999999", "-0"])
def test_any_spelling_of_zero_is_stored_as_zero(admin_client, assessment, student, score):
    assert save_score(admin_client, assessment, student, score).json["averageScore"] == "0"


def test_deleted_score_is_blank_and_not_zero(admin_client, assessment, student):
    create_score(assessment, student, 17)

    admin_client.delete(f"/scores/{assessment.id}/{student.id}")

    assert list_column(get_grid(admin_client, assessment), "score") == [None]


@pytest.mark.parametrize("fields", [{"club_id": 2}, {"active": False}])
def test_unlisted_student_cannot_be_scored(admin_client, institution, fields):
    assessment = create_assessment(institution, club_id=1)

    response = save_score(admin_client, assessment, create_student(institution, **fields), "5")

    assert (response.status_code, response.json["code"]) == (409, "student_not_assessed")


def test_student_of_another_institution_is_not_found(admin_client, assessment):
    other_student = create_student(create_institution())

    assert save_score(admin_client, assessment, other_student, "5").status_code == 404


def test_grid_lists_only_active_students_of_the_club(admin_client, institution):
    create_student(institution, display_name="Member", club_id=3)
    create_student(institution, display_name="Deactivated", club_id=3, active=False)
    create_student(institution, display_name="Other club", club_id=4)
    create_student(create_institution(), display_name="Other institution", club_id=3)

    page = get_grid(admin_client, create_assessment(institution, club_id=3))

    assert list_column(page, "displayName") == ["Member"]


def test_grid_filters_by_class(admin_client, institution, assessment):
    create_student(institution, class_name="9A")
    create_student(institution, class_name="9B")

    assert list_column(get_grid(admin_client, assessment, className="9B"), "className") == ["9B"]


def test_unscored_filter_treats_zero_as_scored(admin_client, institution, assessment):
    create_score(assessment, create_student(institution, display_name="Zero"), 0)
    create_student(institution, display_name="Blank")

    page = get_grid(admin_client, assessment, unscoredOnly=True)

    assert list_column(page, "displayName") == ["Blank"]


def test_scoring_a_page_skips_no_unscored_student(admin_client, institution, assessment):
    amina = create_student(institution, display_name="Amina")
    create_student(institution, display_name="Bilal")
    cursor = get_grid(admin_client, assessment, unscoredOnly=True, limit=1)["nextCursor"]

    save_score(admin_client, assessment, amina, "17")

    next_page = get_grid(admin_client, assessment, unscoredOnly=True, cursor=cursor)
    assert list_column(next_page, "displayName") == ["Bilal"]


def test_summary_ignores_blanks_and_deactivated_students(
    admin_client, institution, assessment, student
):
    create_student(institution)
    create_score(assessment, create_student(institution), 0)
    create_score(assessment, create_student(institution, active=False), 20)

    assert save_score(admin_client, assessment, student, "15").json == {
        "assessmentId": str(assessment.id),
        "studentCount": 3,
        "scoredCount": 2,
        "averageScore": "7.5",
    }


def test_club_without_students_has_an_empty_summary(admin_client, institution):
    create_assessment(institution, club_id=9)

    [summary] = admin_client.get("/scores/summaries").json["items"]

    assert (summary["studentCount"], summary["averageScore"]) == (0, None)


@pytest.mark.parametrize("path", ["/assessments", "/scores/summaries", "/scores?assessmentId={}"])
def test_query_count_does_not_grow_with_rows(admin_client, institution, assessment, path):
    url = path.format(assessment.id)
    with record_queries() as initial_queries:
        admin_client.get(url)
    for _ in range(10):
        create_score(create_assessment(institution), create_student(institution), 10)

    with record_queries() as queries:
        response = admin_client.get(url)

    assert len(response.json["items"]) >= 10
    assert len(queries) == len(initial_queries)

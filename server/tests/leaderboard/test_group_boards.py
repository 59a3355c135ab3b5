import pytest

from qandil.leaderboard.service import InstitutionRank, get_institution_rank
from qandil.seasons.current import get_current_season
from tests.factories import create_institution, create_school, create_student
from tests.leaderboard.requests import get_board, list_values


def test_clubs_are_ranked_by_logs_per_member_and_not_by_total(institution, student_client):
    create_student(institution, accepted_log_count=5)
    create_student(institution, accepted_log_count=5)
    create_student(institution, club_id=2, accepted_log_count=4)

    rows = get_board(student_client, "clubs")["rows"]

    assert [(row["clubId"], row["score"]) for row in rows] == [(2, "4.0000"), (1, "3.3333")]


def test_deactivated_members_do_not_count(institution, student_client):
    create_student(institution, active=False, accepted_log_count=50)

    [row] = get_board(student_client, "clubs")["rows"]

    assert (row["score"], row["memberCount"]) == ("0.0000", 1)


@pytest.mark.parametrize(
    ("scope", "expected"), [("school", "0.0000"), ("institution", "2.0000"), ("all", "4.0000")]
)
def test_scope_selects_the_members_that_count(institution, student_client, scope, expected):
    create_student(institution, school_id=create_school(institution).id, accepted_log_count=4)
    create_student(create_institution(), accepted_log_count=8)

    assert list_values(get_board(student_client, "clubs", scope), "score") == [expected]


def test_groups_with_equal_averages_share_a_rank(student_client):
    for accepted_log_count in [3, 3]:
        create_student(create_institution(), accepted_log_count=accepted_log_count)

    assert list_values(get_board(student_client, "institutions", "all"), "rank") == [1, 1, 3]


def test_school_rows_name_their_institution(institution, student_client):
    create_student(create_institution(name="Darul Huda"), accepted_log_count=1)

    board = get_board(student_client, "schools", "all")

    assert list_values(board, "institutionName") == ["Darul Huda", institution.name]


@pytest.mark.parametrize(
    ("segment", "id_attribute"),
    [("clubs", "club_id"), ("schools", "school_id"), ("institutions", "institution_id")],
)
def test_own_row_is_the_callers_group(student, student_client, segment, id_attribute):
    create_student(create_institution(), club_id=2, accepted_log_count=1)

    own_row = get_board(student_client, segment, "all")["ownRow"]

    assert (own_row["id"], own_row["rank"]) == (str(getattr(student, id_attribute)), 2)


@pytest.mark.usefixtures("student")
def test_institution_rank_counts_institutions_with_students(institution, now):
    create_student(create_institution(), accepted_log_count=1)
    create_institution()
    hijri_year = get_current_season(institution.id).hijri_year

    assert get_institution_rank(institution.id, hijri_year, now) == InstitutionRank(2, 2)


def test_institution_without_students_has_no_rank(institution, now):
    hijri_year = get_current_season(institution.id).hijri_year

    assert get_institution_rank(institution.id, hijri_year, now) is None

from datetime import date

import pytest

from tests import factories
from tests.results.exports import open_results, read_ranks, read_sheet


def test_a_student_row_holds_the_placement_and_totals(admin_client, institution):
    student = factories.create_student(
        institution, display_name="Amina", class_name="09", skill_coins=2
    )
    factories.create_log(student)
    factories.create_log(student, type_code="quran", quantity=80, coins_awarded=50)

    assert read_sheet(admin_client) == [
        {
            "Rank": 1,
            "Name": "Amina",
            "School": "First School",
            "Class": "09",
            "Club": "Creative Arts",
            "Score": 8,
            "Skill Coins": 2,
            "Club coins": 60,
            "Activities": 2,
            "Quran pages": 80,
            "Best streak": 0,
        }
    ]


def test_the_best_streak_is_the_longest_run(admin_client, student):
    for day_of_month in [8, 9, 11] * 3 + [10] * 2:
        factories.create_log(student, activity_date=date(2027, 2, day_of_month))

    assert read_sheet(admin_client)[0]["Best streak"] == 2


def test_pages_of_rejected_and_undone_logs_are_not_counted(admin_client, student, now):
    factories.create_log(student, type_code="quran", quantity=5, reject_reason="daily_limit")
    factories.create_log(student, type_code="quran", quantity=7, deleted_at=now)

    assert read_sheet(admin_client)[0]["Quran pages"] == 0


def test_students_are_listed_by_rank_and_ties_share_one(admin_client, institution):
    for name, skill_coins in [("Amina", 1), ("Bilal", 5), ("Hana", 9), ("Idris", 5)]:
        factories.create_student(institution, display_name=name, skill_coins=skill_coins)

    assert read_ranks(admin_client) == [(1, "Hana"), (2, "Bilal"), (2, "Idris"), (4, "Amina")]


def test_a_deactivated_participant_is_listed_last_without_a_rank(admin_client, institution):
    factories.create_log(factories.create_student(institution, display_name="Amina", active=False))
    factories.create_student(institution, display_name="Bilal")

    assert read_ranks(admin_client) == [(1, "Bilal"), ("Deactivated", "Amina")]


def test_a_deactivated_student_without_logs_is_not_listed(admin_client, institution):
    factories.create_student(institution, active=False)

    assert read_sheet(admin_client) == []


def test_students_of_other_institutions_are_not_listed(admin_client):
    factories.create_student(factories.create_institution())

    assert read_sheet(admin_client) == []


def test_a_missing_score_is_blank_and_a_zero_score_is_zero(admin_client, institution):
    scored_student = factories.create_student(institution, display_name="Amina")
    factories.create_student(institution, display_name="Bilal")
    assessment = factories.create_assessment(institution, title="Tajweed")
    factories.create_score(assessment, scored_student, 0)

    assert [row["Tajweed\n2027-02-19, out of 20"] for row in read_sheet(admin_client)] == [0, None]


@pytest.mark.parametrize(
    "name", ["=1+1", "{=SUM(A1)}", "mailto:a@example.org", "007", "<r>Amina & Bilal</r>"]
)
def test_a_name_stays_text(admin_client, institution, name):
    factories.create_student(institution, display_name=name)

    cell = open_results(admin_client)["Students"]["B5"]

    assert (cell.value, cell.data_type, cell.hyperlink) == (name, "s", None)


@pytest.mark.parametrize(
    ("sheet_name", "group_name"), [("Clubs", "Creative Arts"), ("Schools", "First School")]
)
def test_a_group_has_its_average_per_member(admin_client, institution, sheet_name, group_name):
    factories.create_student(institution, accepted_log_count=3)
    factories.create_student(institution, accepted_log_count=2)

    assert list(read_sheet(admin_client, sheet_name)[0].values()) == [1, group_name, 2, 2.5]


def test_participation_is_listed_up_to_today(admin_client, institution, student):
    factories.create_log(factories.create_student(institution))

    row = read_sheet(admin_client, "Participation")[-1]

    assert (row["Day"], row["Students who logged"], row["Participation"]) == (12, 1, 0.5)


def test_results_of_a_running_season_are_marked_provisional(admin_client):
    subtitle = open_results(admin_client)["Students"]["A2"].value

    assert subtitle == "Provisional results as of 2027-02-19 12:00"


def test_an_arabic_workbook_reads_right_to_left(admin_client):
    assert open_results(admin_client, "ar")["الطلاب"].sheet_view.rightToLeft

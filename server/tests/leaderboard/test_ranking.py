from hypothesis import given
from hypothesis import strategies as st

from qandil.leaderboard.ranking import RankedStudent, StudentRanking

STUDENT_IDS = "abcdef"
STUDENTS = st.builds(
    RankedStudent,
    negated_score=st.integers(-3, 1),
    negated_skill_coins=st.integers(-1, 0),
    folded_name=st.sampled_from(["amina", "bilal"]),
    id=st.sampled_from(STUDENT_IDS),
    name=st.just("Amina Rahman"),
    school_id=st.sampled_from(["first school", "second school"]),
    institution_id=st.just("institution"),
)


def read_boards(ranking):
    boards = [
        ranking.standings[key] for key in ("first school", "second school", "institution", None)
    ]
    return [
        (board.list_top_rows("institution"), list(map(board.find_row, STUDENT_IDS)))
        for board in boards
    ]


@given(st.lists(STUDENTS, max_size=15))
def test_ranking_after_each_change_equals_a_newly_sorted_one(changes):
    ranking = StudentRanking([])

    for change_count, student in enumerate(changes, start=1):
        ranking.replace_student(student)

        assert read_boards(ranking) == read_boards(StudentRanking(changes[:change_count]))

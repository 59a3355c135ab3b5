"""Students in board order, kept sorted while single students change."""

from bisect import bisect_left
from collections import defaultdict
from collections.abc import Iterable, Mapping
from dataclasses import replace
from decimal import Decimal
from operator import attrgetter
from typing import NamedTuple

from qandil.leaderboard.rules import BOARD_ROW_LIMIT, SCORE_DECIMALS, compute_rank, shorten_name
from qandil.leaderboard.schemas import BoardRow


class RankedStudent(NamedTuple):
    """Sorts in board order: by score, then Skill Coins, both descending, then by name.

    Both amounts are in units of their last decimal, because integers sort faster than decimals.
    """

    negated_score: int
    negated_skill_coins: int
    folded_name: str
    id: str
    name: str
    club_id: int
    school_id: str
    institution_id: str
    is_active: bool


class TopRow(NamedTuple):
    institution_id: str
    own_institution_row: BoardRow
    other_institution_row: BoardRow


class StudentStandings:
    """The active students of one school, one institution or all institutions."""

    def __init__(self, students_by_id: Mapping[str, RankedStudent]) -> None:
        self.students: list[RankedStudent] = []
        self._students_by_id = students_by_id
        self._top_rows: list[TopRow] = []

    def add_student(self, student: RankedStudent) -> None:
        index = bisect_left(self.students, student)
        self.students.insert(index, student)
        del self._top_rows[index:]

    def remove_student(self, student: RankedStudent) -> None:
        index = bisect_left(self.students, student)
        del self.students[index]
        del self._top_rows[index:]

    def get_row(self, index: int) -> BoardRow:
        student = self.students[index]
        rank = compute_rank(self.students, index, attrgetter("negated_score"))
        score = Decimal(-student.negated_score).scaleb(-SCORE_DECIMALS)
        return BoardRow(student.id, index, rank, student.name, str(score), student.club_id)

    def find_row(self, row_id: str) -> BoardRow | None:
        student = self._students_by_id.get(row_id)
        if student is None:
            return None
        index = bisect_left(self.students, student)
        return self.get_row(index) if self.students[index : index + 1] == [student] else None

    def list_top_rows(self, viewer_institution_id: str) -> list[BoardRow]:
        for index in range(len(self._top_rows), min(len(self.students), BOARD_ROW_LIMIT)):
            row = self.get_row(index)
            shortened_row = replace(row, name=shorten_name(row.name))
            self._top_rows.append(TopRow(self.students[index].institution_id, row, shortened_row))
        return [
            row if institution_id == viewer_institution_id else shortened_row
            for institution_id, row, shortened_row in self._top_rows
        ]


class StudentRanking:
    def __init__(self, students: Iterable[RankedStudent]) -> None:
        students_by_id = self.students_by_id = {student.id: student for student in students}
        # Keyed by the id of a school or an institution, or by None for all students.
        self.standings = defaultdict[str | None, StudentStandings](
            lambda: StudentStandings(students_by_id)
        )
        for student in sorted(students_by_id.values()):
            for standings in self._list_standings(student):
                standings.students.append(student)

    def replace_student(self, student: RankedStudent) -> None:
        if student == self.students_by_id.get(student.id):
            return
        self.remove_student(student.id)
        self.students_by_id[student.id] = student
        for standings in self._list_standings(student):
            standings.add_student(student)

    def remove_student(self, student_id: str) -> None:
        if student := self.students_by_id.pop(student_id, None):
            for standings in self._list_standings(student):
                standings.remove_student(student)

    def _list_standings(self, student: RankedStudent) -> list[StudentStandings]:
        if not student.is_active:
            return []
        return [self.standings[key] for key in (student.school_id, student.institution_id, None)]

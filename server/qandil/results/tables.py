"""The columns and rows of each sheet of the results workbook."""

from collections.abc import Sequence
from dataclasses import dataclass

from qandil.api.fields import Language
from qandil.club_names import CLUB_NAMES
from qandil.results.labels import get_labels
from qandil.results.schemas import GroupResult, SeasonResults

TEXT_FORMAT = "@"
INTEGER_FORMAT = "#,##0"
COIN_FORMAT = "#,##0.0000"


@dataclass(frozen=True)
class Column:
    header: str
    # In characters.
    width: int = 13
    number_format: str = INTEGER_FORMAT


@dataclass(frozen=True)
class Table:
    name: str
    columns: Sequence[Column]
    rows: Sequence[Sequence[object]]


def build_student_table(results: SeasonResults, language: Language) -> Table:
    labels = get_labels(language)
    columns = [
        Column(labels["rank"]),
        Column(labels["name"], 30, TEXT_FORMAT),
        Column(labels["school"], 28, TEXT_FORMAT),
        Column(labels["class"], 11, TEXT_FORMAT),
        Column(labels["club"], 34, TEXT_FORMAT),
        Column(labels["score"], number_format=COIN_FORMAT),
        Column(labels["skill_coins"], number_format=COIN_FORMAT),
        Column(labels["club_coins"]),
        Column(labels["activities"]),
        Column(labels["quran_pages"]),
        Column(labels["best_streak"]),
    ]
    for assessment in results.assessments:
        header = labels["assessment"].format(
            title=assessment.title, date=assessment.date, max_score=assessment.max_score
        )
        columns.append(Column(header, 26, "General"))
    rows = [
        (
            student.rank or labels["deactivated"],
            student.name,
            student.school_name,
            student.class_name,
            CLUB_NAMES[language][student.club_id],
            student.score,
            student.skill_coins,
            student.club_coins,
            student.activity_count,
            student.quran_page_count,
            student.best_streak,
            *(assessment.score_by_student_id.get(student.id) for assessment in results.assessments),
        )
        for student in results.students
    ]
    return Table(labels["students"], columns, rows)


def build_group_tables(results: SeasonResults, language: Language) -> list[Table]:
    """Return the club standings and the school standings."""
    labels = get_labels(language)

    def get_group_name(group: GroupResult) -> str:
        return CLUB_NAMES[language][group.club_id] if group.club_id else group.name

    def build_table(name: str, name_header: str, groups: list[GroupResult]) -> Table:
        columns = [
            Column(labels["rank"]),
            Column(name_header, 40, TEXT_FORMAT),
            Column(labels["members"], 18),
            Column(labels["average"], 18, "#,##0.00"),
        ]
        rows = [(g.rank, get_group_name(g), g.member_count, g.score) for g in groups]
        return Table(name, columns, rows)

    return [
        build_table(labels["clubs"], labels["club"], results.clubs),
        build_table(labels["schools"], labels["school"], results.schools),
    ]


def build_participation_table(results: SeasonResults, language: Language) -> Table:
    labels = get_labels(language)
    columns = [
        Column(labels["day"]),
        Column(labels["date"], 20, "ddd d mmm yyyy"),
        Column(labels["participants"], 18),
        Column(labels["participation"], 18, "0%"),
    ]
    rows = [
        (day.ramadan_day, day.date, day.participant_count, day.percentage / 100)
        for day in results.days
    ]
    return Table(labels["participation"], columns, rows)

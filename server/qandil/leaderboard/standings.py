"""Uncached standings."""

from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from operator import neg
from uuid import UUID

from qandil.database import db
from qandil.leaderboard.queries import select_group_rows, select_seasons
from qandil.leaderboard.ranking import StudentStandings
from qandil.leaderboard.rules import BOARD_ROW_LIMIT, compute_rank
from qandil.leaderboard.schemas import BoardRow, Scope, Segment
from qandil.leaderboard.student_queries import load_ranking
from qandil.market.service import get_season_rates
from qandil.models import Season


@dataclass(frozen=True)
class BoardKey:
    segment: Segment
    scope: Scope
    hijri_year: int
    institution_id: UUID | None = None
    school_id: UUID | None = None


class GroupStandings:
    """Clubs, schools or institutions in board order."""

    def __init__(self, rows: list[BoardRow]) -> None:
        self.rows = rows
        self._rows_by_id = {row.id: row for row in rows}

    def get_row(self, index: int) -> BoardRow:
        return self.rows[index]

    def find_row(self, row_id: str) -> BoardRow | None:
        return self._rows_by_id.get(row_id)

    def list_top_rows(self, _viewer_institution_id: str) -> list[BoardRow]:
        return self.rows[:BOARD_ROW_LIMIT]


Standings = StudentStandings | GroupStandings


def list_standings(season: Season, segment: Segment, now: datetime) -> list[BoardRow]:
    """Return every row of one institution's `season`, in board order."""
    if segment == Segment.STUDENTS:
        standings = load_ranking({season.id: get_season_rates(season, now)}).standings[None]
        return [standings.get_row(index) for index in range(len(standings.students))]
    key = BoardKey(segment, Scope.INSTITUTION, season.hijri_year, season.institution_id)
    return load_group_standings(key).rows


def load_group_standings(key: BoardKey) -> GroupStandings:
    season_ids = db.session.scalars(select_seasons(key.scope), vars(key)).all()
    statement = select_group_rows(key.segment, key.scope)
    groups = db.session.execute(statement, {**vars(key), "season_ids": season_ids}).mappings().all()
    scores = [Decimal(group["score"]) for group in groups]
    return GroupStandings(
        [
            BoardRow(index=index, rank=compute_rank(scores, index, neg), **group)
            for index, group in enumerate(groups)
        ]
    )

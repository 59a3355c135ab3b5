"""Uncached standings, which do not depend on the viewer."""

from collections.abc import Mapping
from dataclasses import dataclass, field, replace
from datetime import datetime
from itertools import count
from uuid import UUID

from qandil.database import db
from qandil.leaderboard.queries import select_group_rows, select_seasons, select_student_columns
from qandil.leaderboard.rules import BOARD_ROW_LIMIT, compute_rank, shorten_name
from qandil.leaderboard.schemas import BoardRow, Scope, Segment
from qandil.market.rules import get_closing_time
from qandil.models import Season

NO_ROW_LIMIT = 2**31 - 1


@dataclass(frozen=True)
class BoardKey:
    segment: Segment
    scope: Scope
    hijri_year: int
    institution_id: UUID | None = None
    school_id: UUID | None = None


@dataclass(frozen=True)
class Standings:
    """`scores` and `index_by_id` cover everyone. For students, `rows` may hold only the first."""

    rows: list[BoardRow]
    scores: list[str]
    index_by_id: dict[str, int]
    # For each student row on a board of all institutions: its institution, and the row for others.
    public_rows: list[tuple[str, BoardRow]] = field(default_factory=list)


def list_standings(season: Season, segment: Segment, now: datetime) -> list[BoardRow]:
    """Return every row of one institution's `season`, in board order."""
    key = BoardKey(segment, Scope.INSTITUTION, season.hijri_year, season.institution_id)
    return load_standings(key, now, NO_ROW_LIMIT).rows


def load_standings(key: BoardKey, now: datetime, row_limit: int = BOARD_ROW_LIMIT) -> Standings:
    seasons = db.session.execute(select_seasons(key.scope), vars(key)).all()
    parameters = {
        **vars(key),
        "season_ids": [season.id for season in seasons],
        "valuation_times": [
            get_closing_time(season, season.time_zone, now) or now for season in seasons
        ],
        "row_limit": row_limit,
    }
    if key.segment == Segment.STUDENTS:
        return load_student_standings(key, parameters)
    return load_group_standings(key, parameters)


def load_student_standings(key: BoardKey, parameters: Mapping[str, object]) -> Standings:
    columns = db.session.connection().execute(select_student_columns(key.scope), parameters).one()
    joined_ids, joined_scores, names, club_ids, institution_ids = columns
    if joined_ids is None:
        return Standings(rows=[], scores=[], index_by_id={})
    ids, scores = joined_ids.split(), joined_scores.split()
    rows = [
        BoardRow(ids[index], index, compute_rank(scores, index), name, scores[index], club_id)
        for index, (name, club_id) in enumerate(zip(names, club_ids, strict=True))
    ]
    standings = Standings(rows, scores, index_by_id=dict(zip(ids, count())))
    if key.scope == Scope.ALL:
        standings.public_rows.extend(
            (institution_id, replace(row, name=shorten_name(row.name)))
            for institution_id, row in zip(institution_ids, rows, strict=True)
        )
    return standings


def load_group_standings(key: BoardKey, parameters: Mapping[str, object]) -> Standings:
    statement = select_group_rows(key.segment, key.scope)
    groups = db.session.connection().execute(statement, parameters).mappings().all()
    scores = [group["score"] for group in groups]
    rows = [
        BoardRow(index=index, rank=compute_rank(scores, index), **group)
        for index, group in enumerate(groups)
    ]
    return Standings(rows, scores, index_by_id={row.id: row.index for row in rows})

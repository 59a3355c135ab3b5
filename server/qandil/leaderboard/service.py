"""A caller's view of cached standings."""

from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from qandil.auth.callers import Caller, StudentCaller
from qandil.errors import InvalidInputError
from qandil.leaderboard.rules import BOARD_ROW_LIMIT, compute_rank
from qandil.leaderboard.schemas import (
    BoardQuery,
    BoardRow,
    BoardSchema,
    NextRankSchema,
    Scope,
    Segment,
)
from qandil.leaderboard.standings import BoardKey, Standings, load_standings
from qandil.snapshot_cache import SnapshotCache

standings_cache = SnapshotCache(load_standings)


@dataclass(frozen=True)
class InstitutionRank:
    rank: int
    institution_count: int


def get_institution_rank(
    institution_id: UUID, hijri_year: int, now: datetime
) -> InstitutionRank | None:
    """Return None if the institution has no active student."""
    standings = standings_cache.get(BoardKey(Segment.INSTITUTIONS, Scope.ALL, hijri_year), now)
    index = standings.index_by_id.get(str(institution_id))
    if index is None:
        return None
    return InstitutionRank(standings.rows[index].rank, len(standings.rows))


def get_board(caller: Caller, query: BoardQuery, now: datetime) -> BoardSchema:
    standings = standings_cache.get(build_board_key(caller, query), now)
    return build_board(standings, caller, query.segment)


def build_board(standings: Standings, caller: Caller, segment: Segment) -> BoardSchema:
    own_row = find_own_row(standings, caller, segment)
    return BoardSchema.model_construct(
        rows=list_visible_rows(standings, str(caller.institution_id)),
        own_row=own_row,
        next_rank=find_next_rank(standings, own_row) if own_row else None,
    )


def build_board_key(caller: Caller, query: BoardQuery) -> BoardKey:
    """The ids come from `caller`, so no query reaches another school's or institution's board."""
    common_fields = (query.segment, query.scope, caller.season.hijri_year)
    if query.scope == Scope.ALL:
        return BoardKey(*common_fields)
    if query.scope == Scope.INSTITUTION:
        return BoardKey(*common_fields, caller.institution_id)
    if not isinstance(caller, StudentCaller):
        raise InvalidInputError({"scope": "an admin has no school; use institution or all"})
    return BoardKey(*common_fields, caller.institution_id, caller.school_id)


def list_visible_rows(standings: Standings, own_institution_id: str) -> list[BoardRow]:
    if not standings.public_rows:
        return standings.rows[:BOARD_ROW_LIMIT]
    return [
        standings.rows[public_row.index] if institution_id == own_institution_id else public_row
        for institution_id, public_row in standings.public_rows
    ]


def find_own_row(standings: Standings, caller: Caller, segment: Segment) -> BoardRow | None:
    own_ids: dict[Segment, UUID | int] = {Segment.INSTITUTIONS: caller.institution_id}
    club_id = None
    if isinstance(caller, StudentCaller):
        club_id = caller.club_id
        own_ids[Segment.STUDENTS] = caller.id
        own_ids[Segment.CLUBS] = club_id
        own_ids[Segment.SCHOOLS] = caller.school_id
    own_id = str(own_ids.get(segment, ""))
    index = standings.index_by_id.get(own_id)
    if index is None:
        return None
    if index < len(standings.rows):
        return standings.rows[index]
    rank = compute_rank(standings.scores, index)
    return BoardRow(own_id, index, rank, caller.display_name, standings.scores[index], club_id)


def find_next_rank(standings: Standings, own_row: BoardRow) -> NextRankSchema | None:
    higher_score_count = own_row.rank - 1
    if higher_score_count == 0:
        return None
    index = higher_score_count - 1
    return NextRankSchema(
        rank=compute_rank(standings.scores, index),
        score_gap=Decimal(standings.scores[index]) - Decimal(own_row.score),
    )

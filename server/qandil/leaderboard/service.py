"""A caller's view of cached standings."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal
from uuid import UUID

from qandil.auth.callers import Caller, StudentCaller
from qandil.errors import InvalidInputError
from qandil.leaderboard.ranking_cache import ranking_cache
from qandil.leaderboard.schemas import (
    BoardQuery,
    BoardRow,
    BoardSchema,
    NextRankSchema,
    Scope,
    Segment,
)
from qandil.leaderboard.standings import BoardKey, GroupStandings, Standings, load_group_standings
from qandil.snapshot_cache import DEFAULT_MAX_AGE, SnapshotCache

group_standings_cache = SnapshotCache[BoardKey, GroupStandings](
    lambda key, _now: load_group_standings(key)
)


@dataclass(frozen=True)
class InstitutionRank:
    rank: int
    institution_count: int


def get_institution_rank(
    institution_id: UUID, hijri_year: int, now: datetime
) -> InstitutionRank | None:
    """Return None if the institution has no active student."""
    standings = group_standings_cache.get(
        BoardKey(Segment.INSTITUTIONS, Scope.ALL, hijri_year), now
    )
    row = standings.find_row(str(institution_id))
    return InstitutionRank(row.rank, len(standings.rows)) if row else None


def get_standings(key: BoardKey, now: datetime, max_age: timedelta = DEFAULT_MAX_AGE) -> Standings:
    if key.segment != Segment.STUDENTS:
        return group_standings_cache.get(key, now, max_age)
    group_id = key.school_id or key.institution_id
    ranking = ranking_cache.get(key.hijri_year, now, max_age)
    return ranking.standings[str(group_id) if group_id else None]


def get_board(caller: Caller, query: BoardQuery, now: datetime) -> BoardSchema:
    return build_board(get_standings(build_board_key(caller, query), now), caller, query.segment)


def build_board(standings: Standings, caller: Caller, segment: Segment) -> BoardSchema:
    own_row = find_own_row(standings, caller, segment)
    return BoardSchema.model_construct(
        rows=standings.list_top_rows(str(caller.institution_id)),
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


def find_own_row(standings: Standings, caller: Caller, segment: Segment) -> BoardRow | None:
    own_ids: dict[Segment, UUID | int] = {Segment.INSTITUTIONS: caller.institution_id}
    if isinstance(caller, StudentCaller):
        own_ids[Segment.STUDENTS] = caller.id
        own_ids[Segment.CLUBS] = caller.club_id
        own_ids[Segment.SCHOOLS] = caller.school_id
    return standings.find_row(str(own_ids.get(segment, "")))


def find_next_rank(standings: Standings, own_row: BoardRow) -> NextRankSchema | None:
    higher_score_count = own_row.rank - 1
    if higher_score_count == 0:
        return None
    row = standings.get_row(higher_score_count - 1)
    return NextRankSchema(rank=row.rank, score_gap=Decimal(row.score) - Decimal(own_row.score))

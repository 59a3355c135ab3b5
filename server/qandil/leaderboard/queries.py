"""SQL for the boards of groups. Each statement is built once per segment and scope."""

from functools import cache

from sqlalchemy import (
    Executable,
    SQLColumnExpression,
    Text,
    Uuid,
    any_,
    bindparam,
    func,
    null,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY

from qandil.leaderboard.rules import SCORE_DECIMALS
from qandil.leaderboard.schemas import Scope, Segment
from qandil.models import Club, Institution, Profile, School, Season, Wallet

SEASON_IDS = bindparam("season_ids", type_=ARRAY(Uuid))
IS_ACTIVE_IN_SEASONS = Profile.active & (Wallet.season_id == any_(SEASON_IDS))
FILTER_BY_SCOPE = {
    Scope.SCHOOL: IS_ACTIVE_IN_SEASONS & (Profile.school_id == bindparam("school_id")),
    Scope.INSTITUTION: (
        IS_ACTIVE_IN_SEASONS & (Profile.institution_id == bindparam("institution_id"))
    ),
    Scope.ALL: IS_ACTIVE_IN_SEASONS,
}
GROUP_BY_SEGMENT: dict[
    Segment, tuple[type[Club | School | Institution], SQLColumnExpression[object]]
] = {
    Segment.CLUBS: (Club, Wallet.club_id),
    Segment.SCHOOLS: (School, Profile.school_id),
    Segment.INSTITUTIONS: (Institution, Profile.institution_id),
}


@cache
def select_seasons(scope: Scope) -> Executable:
    statement = (
        select(Season.id, Season.start_date, Season.day_count, Institution.time_zone)
        .join(Institution)
        .where(Season.hijri_year == bindparam("hijri_year"))
    )
    if scope == Scope.ALL:
        return statement
    return statement.where(Institution.id == bindparam("institution_id"))


@cache
def select_group_rows(segment: Segment, scope: Scope) -> Executable:
    """Select the clubs, schools or institutions by accepted logs per active member."""
    group, member_group_id = GROUP_BY_SEGMENT[segment]
    totals = (
        select(
            member_group_id.label("group_id"),
            func.round(func.avg(Wallet.accepted_log_count), SCORE_DECIMALS).label("score"),
            func.count().label("member_count"),
        )
        .join_from(Profile, Wallet)
        .where(FILTER_BY_SCOPE[scope])
        .group_by(member_group_id)
        .subquery()
    )
    institution_name = select(Institution.name).where(Institution.id == School.institution_id)
    return (
        select(
            group.id.cast(Text).label("id"),
            group.name,
            totals.c.score.cast(Text).label("score"),
            totals.c.member_count,
            (Club.id if group is Club else null()).label("club_id"),
            (institution_name if group is School else null()).label("institution_name"),
        )
        .join_from(group, totals, totals.c.group_id == group.id)
        .order_by(totals.c.score.desc(), group.name, group.id)
    )

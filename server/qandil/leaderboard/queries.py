"""SQL that scores and orders a board. Each statement is built once per segment and scope."""

from functools import cache

from sqlalchemy import (
    DateTime,
    Executable,
    Integer,
    Numeric,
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

from qandil.leaderboard.schemas import Scope, Segment
from qandil.market.service import build_rate_expression
from qandil.models import Club, Institution, Profile, School, Season, Wallet

SCORE_DECIMALS = 4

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
def select_student_columns(scope: Scope) -> Executable:
    """Select one row of columns in board order: all ids and scores, and `row_limit` of the rest.

    Ids and scores are space-separated text. Converting one row per student instead would block a
    gevent worker many times longer.
    """
    valuation_times = bindparam("valuation_times", type_=ARRAY(DateTime(timezone=True)))
    seasons = func.unnest(SEASON_IDS, valuation_times).table_valued("id", "at").render_derived()
    club_rates = select(build_rate_expression(seasons.c.at)).order_by(Club.id).scalar_subquery()
    season_rates = (
        select(seasons.c.id, func.array(club_rates, type_=ARRAY(Numeric)).label("by_club_id"))
        .cte("season_rates")
        # Otherwise PostgreSQL looks the rates up once per student.
        .prefix_with("MATERIALIZED")
    )
    rate = season_rates.c.by_club_id[Wallet.club_id]
    score = (Wallet.skill_coins + Wallet.club_coins * rate).label("score")
    students = (
        select(Profile.id, score, Profile.display_name, Wallet.club_id, Profile.institution_id)
        .join_from(Profile, Wallet)
        # Every wallet matches. An inner join would make the planner underestimate the row count.
        .outerjoin(season_rates, season_rates.c.id == Wallet.season_id)
        .where(FILTER_BY_SCOPE[scope])
        .order_by(score.desc(), Wallet.skill_coins.desc(), Profile.display_name, Profile.id)
        .subquery()
    )
    row_limit = bindparam("row_limit", type_=Integer)
    return select(
        func.string_agg(students.c.id.cast(Text), " "),
        func.string_agg(students.c.score.cast(Text), " "),
        func.array_agg(students.c.display_name)[1:row_limit],
        func.array_agg(students.c.club_id)[1:row_limit],
        func.array_agg(students.c.institution_id)[1:row_limit].cast(ARRAY(Text)),
    )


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

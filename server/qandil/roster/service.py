"""Import of a roster, with a number of statements that does not grow with its rows."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import func, insert, select, update

from qandil.club_names import CLUB_NAMES
from qandil.database import db
from qandil.exchange.service import convert_for_club_changes
from qandil.institutions.service import are_results_final
from qandil.models import Club, Institution, Profile, Role, School, Season, Wallet
from qandil.ownership import get_owned
from qandil.roster.plan import plan_import
from qandil.roster.reader import Roster
from qandil.roster.rules import EnrolledStudent, ImportContext
from qandil.roster.schemas import (
    CreatedRowSchema,
    ImportReportSchema,
    PlacementSchema,
    RosterImportSchema,
    UpdatedRowSchema,
)
from qandil.roster.text import build_match_key
from qandil.seasons.current import get_current_season, lock_institution
from qandil.threads import run_in_thread


def import_roster(
    institution_id: UUID, roster: Roster, options: RosterImportSchema, now: datetime
) -> ImportReportSchema:
    if not options.dry_run:
        # A second confirmation waits here, then finds its students enrolled and unchanged.
        lock_institution(institution_id)
    if options.school_id:
        get_owned(School, options.school_id, institution_id)
    season = get_current_season(institution_id)
    # A club change leaves the wallets of a final season as they are.
    is_final = are_results_final(db.session.get_one(Institution, institution_id), now)
    report = run_in_thread(plan_import, roster, _load_context(season, roster, options, is_final))
    if options.dry_run:
        return report

    _create_students(season, report.created_rows, now)
    _update_students(report.updated_rows)
    if not is_final:
        _convert_balances(season, report.updated_rows, now)
    return report


def list_schools(institution_id: UUID) -> Sequence[School]:
    statement = select(School).filter_by(institution_id=institution_id).order_by(School.name)
    return db.session.scalars(statement).all()


def _load_context(
    season: Season, roster: Roster, options: RosterImportSchema, is_final: bool
) -> ImportContext:
    schools = list_schools(season.institution_id)
    profile_counts = db.session.execute(
        select(Profile.email, func.count())
        .where(Profile.email.in_({entry.email.lower() for entry in roster.entries}))
        .group_by(Profile.email)
    )
    return ImportContext(
        students=_list_enrolled_students(season, is_final),
        admin_emails=set(db.session.scalars(select(Profile.email).filter_by(role=Role.ADMIN))),
        profile_count_by_email=dict(profile_counts.all()),
        school_id_by_key={build_match_key(school.name): school.id for school in schools},
        club_id_by_key={
            build_match_key(spelling): club.id
            for club in db.session.scalars(select(Club))
            for spelling in (club.coin_symbol, *(names[club.id] for names in CLUB_NAMES.values()))
        },
        default_school_id=options.school_id,
        default_club_id=options.club_id,
    )


def _list_enrolled_students(season: Season, is_final: bool) -> list[EnrolledStudent]:
    rows = db.session.execute(
        select(Profile.id, Profile.display_name, Profile.email, Profile.active)
        .add_columns(Profile.school_id, Profile.club_id, Profile.class_name, Wallet.club_coins)
        .join(Wallet, Wallet.student_id == Profile.id)
        .where(Wallet.season_id == season.id)
    )
    return [
        EnrolledStudent(
            id=row.id,
            display_name=row.display_name,
            email=row.email,
            active=row.active,
            placement=PlacementSchema(
                school_id=row.school_id, club_id=row.club_id, class_name=row.class_name
            ),
            convertible_coins=0 if is_final else max(row.club_coins, 0),
        )
        for row in rows
    ]


def _create_students(season: Season, rows: list[CreatedRowSchema], now: datetime) -> None:
    if not rows:
        return
    profiles = [
        {
            "id": uuid4(),
            "role": Role.STUDENT,
            "institution_id": season.institution_id,
            "display_name": row.display_name,
            "email": row.email,
            "created_at": now,
            **dict(row.placement),
        }
        for row in rows
    ]
    wallets = [
        {"student_id": profile["id"], "season_id": season.id, "club_id": profile["club_id"]}
        for profile in profiles
    ]
    # Without `render_nulls`, each change between rows with and without a class starts a batch.
    db.session.execute(insert(Profile).execution_options(render_nulls=True), profiles)
    db.session.execute(insert(Wallet), wallets)


def _update_students(rows: list[UpdatedRowSchema]) -> None:
    if changes := [{"id": row.student_id, **dict(row.placement)} for row in rows]:
        db.session.execute(update(Profile), changes)


def _convert_balances(season: Season, rows: list[UpdatedRowSchema], now: datetime) -> None:
    club_id_by_student_id = {
        row.student_id: row.placement.club_id
        for row in rows
        if row.placement.club_id != row.previous_placement.club_id
    }
    convert_for_club_changes(season, club_id_by_student_id, now)

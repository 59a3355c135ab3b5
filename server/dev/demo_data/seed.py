"""Builds the demo through the real services, with today as day 12."""

from datetime import datetime, timedelta
from enum import Enum, auto

from sqlalchemy import select

from dev.demo_data.assessments import seed_assessments
from dev.demo_data.institutions import INSTITUTIONS, MAIN_INSTITUTION, DemoInstitution
from dev.demo_data.market import seed_market
from dev.demo_data.prayer_settings import seed_prayer_settings
from dev.demo_data.students import seed_generated_students, seed_named_students
from dev.logins import LOGINS
from qandil.auth.passwords import set_password
from qandil.database import db
from qandil.institutions.provisioning import create_institution
from qandil.models import Institution, Profile, School
from qandil.profiles.service import create_admin
from qandil.ramadan import get_local_date

DEMO_DAY_NUMBER = 12
MAX_DEMO_AGE = timedelta(days=2)


class DatabaseState(Enum):
    EMPTY = auto()
    CURRENT_DEMO = auto()
    STALE_DEMO = auto()
    OTHER_DATA = auto()


def get_database_state(now: datetime) -> DatabaseState:
    """An institution belongs to the demo if it has one of the demo's admin addresses."""
    institutions = db.session.scalars(select(Institution)).all()
    if not institutions:
        return DatabaseState.EMPTY
    admin_emails = [demo.admin_email for demo in INSTITUTIONS]
    demo_ids = set(
        db.session.scalars(select(Profile.institution_id).where(Profile.email.in_(admin_emails)))
    )
    if len(demo_ids) != len(INSTITUTIONS) or demo_ids != {
        institution.id for institution in institutions
    }:
        return DatabaseState.OTHER_DATA
    is_current = abs(now - institutions[0].created_at) < MAX_DEMO_AGE
    return DatabaseState.CURRENT_DEMO if is_current else DatabaseState.STALE_DEMO


def seed_demo_data(now: datetime) -> None:
    for demo in INSTITUTIONS:
        seed_institution(demo, now)
    db.session.flush()
    seed_market(now)
    seed_assessments(now)
    seed_prayer_settings(now)


def seed_institution(demo: DemoInstitution, now: datetime) -> None:
    institution = create_institution(
        name=demo.name,
        time_zone=demo.time_zone,
        start_date=get_local_date(demo.time_zone, now) - timedelta(days=DEMO_DAY_NUMBER - 1),
        school_name=demo.schools[0].name,
        now=now,
    )
    admin = create_admin(
        institution_id=institution.id, display_name=demo.admin_name, email=demo.admin_email, now=now
    )
    set_password(admin, LOGINS["password"])

    first_school = db.session.scalars(select(School).filter_by(institution_id=institution.id)).one()
    schools = [
        first_school,
        *(School(institution_id=institution.id, name=item.name) for item in demo.schools[1:]),
    ]
    db.session.add_all(schools)
    db.session.flush()
    for school, demo_school in zip(schools, demo.schools, strict=True):
        seed_generated_students(school, demo_school, demo.last_names, now)
    if demo is MAIN_INSTITUTION:
        seed_named_students(first_school, now)

"""Assessments in every stage of marking: complete, partly scored and upcoming."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal
from random import Random

from sqlalchemy import select

from dev.logins import LOGINS
from qandil.assessments.schemas import AssessmentInput
from qandil.assessments.scores import IS_ASSESSED, save_score
from qandil.assessments.service import create_assessment
from qandil.auth.callers import AdminCaller, load_caller
from qandil.database import db
from qandil.models import Assessment, Profile
from qandil.ramadan import get_local_date


@dataclass(frozen=True)
class DemoAssessment:
    title: str
    day_offset: int
    max_score: int
    scored_ratio: float
    club_id: int | None = None
    login_student_score: int | None = None


ASSESSMENTS = (
    DemoAssessment("Seerah quiz", day_offset=3, max_score=25, scored_ratio=0),
    DemoAssessment(
        "Tajweed quiz", day_offset=-2, max_score=20, scored_ratio=0.7, login_student_score=17
    ),
    DemoAssessment(
        "Calligraphy project",
        day_offset=-4,
        max_score=50,
        scored_ratio=1,
        club_id=1,
        login_student_score=44,
    ),
    DemoAssessment("Juz Amma recitation", day_offset=-6, max_score=100, scored_ratio=1, club_id=5),
)


def seed_assessments(now: datetime) -> None:
    admin = load_caller(
        db.session.scalars(select(Profile.id).filter_by(email=LOGINS["admin"])).one()
    )
    assert isinstance(admin, AdminCaller)
    for demo in ASSESSMENTS:
        fields = AssessmentInput(
            title=demo.title,
            club_id=demo.club_id,
            date=get_local_date(admin.time_zone, now) + timedelta(days=demo.day_offset),
            max_score=demo.max_score,
        )
        seed_scores(create_assessment(admin, fields), demo)


def seed_scores(assessment: Assessment, demo: DemoAssessment) -> None:
    random = Random(demo.title)
    students = db.session.scalars(
        select(Profile)
        .where(Assessment.id == assessment.id, IS_ASSESSED)
        .order_by(Profile.email, Profile.display_name)
    ).all()
    for student in students:
        if student.email == LOGINS["student"] and demo.login_student_score is not None:
            save_score(assessment, student.id, Decimal(demo.login_student_score))
        elif student.email != LOGINS["newStudent"] and random.random() < demo.scored_ratio:
            half_points = round(2 * demo.max_score * random.triangular(0.45, 1, 0.85))
            save_score(assessment, student.id, Decimal(half_points) / 2)

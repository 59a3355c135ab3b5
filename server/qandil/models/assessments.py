import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Numeric, String
from sqlalchemy.orm import Mapped, mapped_column

from qandil.models.base import Base, UuidPrimaryKey


class Assessment(Base):
    __tablename__ = "assessments"
    __table_args__ = (
        CheckConstraint("max_score BETWEEN 1 AND 1000", name="max_score"),
        Index(None, "season_id", "date"),
    )

    id: Mapped[UuidPrimaryKey]
    institution_id: Mapped[UUID] = mapped_column(ForeignKey("institutions.id"))
    season_id: Mapped[UUID] = mapped_column(ForeignKey("seasons.id"))
    # NULL means all clubs.
    club_id: Mapped[int | None] = mapped_column(ForeignKey("clubs.id"))
    title: Mapped[str] = mapped_column(String(100))
    date: Mapped[datetime.date]
    max_score: Mapped[int]


class AssessmentScore(Base):
    __tablename__ = "assessment_scores"
    __table_args__ = (CheckConstraint("score >= 0", name="score"),)

    assessment_id: Mapped[UUID] = mapped_column(
        ForeignKey("assessments.id", ondelete="CASCADE"), primary_key=True
    )
    student_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    score: Mapped[Decimal] = mapped_column(Numeric(6, 2))

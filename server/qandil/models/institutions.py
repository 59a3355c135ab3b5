from datetime import date, datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, String, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from qandil.models.base import NAME_COLLATION, Base, UuidPrimaryKey


class Institution(Base):
    __tablename__ = "institutions"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str] = mapped_column(String(100, NAME_COLLATION))
    time_zone: Mapped[str]
    # Incremented when an activity type or coin value changes; the key of each worker's cache.
    catalog_revision: Mapped[int] = mapped_column(server_default="0")
    created_at: Mapped[datetime]


class PrayerSettings(Base):
    __tablename__ = "prayer_settings"
    __table_args__ = (
        CheckConstraint("latitude BETWEEN -90 AND 90", name="latitude"),
        CheckConstraint("longitude BETWEEN -180 AND 180", name="longitude"),
        CheckConstraint("asr_rule IN ('standard', 'hanafi')", name="asr_rule"),
    )

    school_id: Mapped[UUID] = mapped_column(
        ForeignKey("schools.id", ondelete="CASCADE"), primary_key=True
    )
    latitude: Mapped[float]
    longitude: Mapped[float]
    method: Mapped[str]
    asr_rule: Mapped[str]
    # Minutes by prayer name.
    adjustments: Mapped[dict[str, int]] = mapped_column(JSONB)


class School(Base):
    __tablename__ = "schools"
    __table_args__ = (
        # Target of the foreign key that keeps a profile's school inside its institution.
        UniqueConstraint("id", "institution_id"),
        Index("uq_schools_name", "institution_id", text("lower(name::text)"), unique=True),
    )

    id: Mapped[UuidPrimaryKey]
    institution_id: Mapped[UUID] = mapped_column(ForeignKey("institutions.id"))
    name: Mapped[str] = mapped_column(String(100, NAME_COLLATION))

    prayer_settings: Mapped[PrayerSettings | None] = relationship(
        cascade="all, delete-orphan", passive_deletes=True
    )


class Season(Base):
    """One Ramadan of one institution. The greatest `hijri_year` is the current season."""

    __tablename__ = "seasons"
    __table_args__ = (
        UniqueConstraint("institution_id", "hijri_year"),
        CheckConstraint("day_count IN (29, 30)", name="day_count"),
    )

    id: Mapped[UuidPrimaryKey]
    institution_id: Mapped[UUID] = mapped_column(ForeignKey("institutions.id"))
    hijri_year: Mapped[int]
    start_date: Mapped[date]
    day_count: Mapped[int] = mapped_column(server_default="30")


class SeasonArchive(Base):
    """A season's final results, copied so that later edits of profiles do not change an export."""

    __tablename__ = "season_archives"

    season_id: Mapped[UUID] = mapped_column(
        ForeignKey("seasons.id", ondelete="CASCADE"), primary_key=True
    )
    results: Mapped[dict[str, object]] = mapped_column(JSONB)
    created_at: Mapped[datetime]

from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, ForeignKeyConstraint, Index, String, text, true
from sqlalchemy.orm import Mapped, mapped_column, relationship

from qandil.models.base import NAME_COLLATION, Base, UuidPrimaryKey, create_enum_type
from qandil.models.institutions import Institution, School


class Role(StrEnum):
    STUDENT = auto()
    ADMIN = auto()


class Profile(Base):
    __tablename__ = "profiles"
    __table_args__ = (
        ForeignKeyConstraint(
            ["school_id", "institution_id"], ["schools.id", "schools.institution_id"]
        ),
        CheckConstraint(
            "role = 'admin' OR (school_id IS NOT NULL AND club_id IS NOT NULL)",
            name="student_has_school_and_club",
        ),
        Index(None, "institution_id", "display_name", "id"),
        # Covers the list of class names with each of its filters.
        Index(
            "ix_profiles_classes", "institution_id", "class_name", "role", "school_id", "club_id"
        ),
        Index(None, "school_id", "active"),
        Index(
            "uq_profiles_admin_email", "email", unique=True, postgresql_where=text("role = 'admin'")
        ),
    )

    id: Mapped[UuidPrimaryKey]
    role: Mapped[Role] = mapped_column(create_enum_type(Role, "profile_role"))
    institution_id: Mapped[UUID] = mapped_column(ForeignKey("institutions.id"))
    school_id: Mapped[UUID | None]
    club_id: Mapped[int | None] = mapped_column(ForeignKey("clubs.id"))
    class_name: Mapped[str | None] = mapped_column(String(40, NAME_COLLATION))
    display_name: Mapped[str] = mapped_column(String(100, NAME_COLLATION))
    # Lower case. Not unique, because siblings may share a parent's address.
    email: Mapped[str] = mapped_column(String(254), index=True)
    active: Mapped[bool] = mapped_column(server_default=true())
    password_hash: Mapped[str | None]
    # Incrementing it invalidates every token issued before.
    token_version: Mapped[int] = mapped_column(server_default="0")
    created_at: Mapped[datetime]

    institution: Mapped[Institution] = relationship(viewonly=True)
    school: Mapped[School | None] = relationship(
        primaryjoin="foreign(Profile.school_id) == School.id", viewonly=True
    )

    @property
    def institution_name(self) -> str:
        return self.institution.name

    @property
    def school_name(self) -> str | None:
        return self.school.name if self.school else None

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None


class SignInCode(Base):
    """The latest one-time code of a profile."""

    __tablename__ = "sign_in_codes"

    profile_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), primary_key=True
    )
    code_hash: Mapped[str]
    failed_attempt_count: Mapped[int] = mapped_column(server_default="0")
    expires_at: Mapped[datetime]


class RateLimitCounter(Base):
    """Attempts at one action for one address in a fixed window."""

    __tablename__ = "rate_limit_counters"

    action: Mapped[str] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]

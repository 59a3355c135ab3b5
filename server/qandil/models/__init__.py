"""SQLAlchemy models."""

from qandil.models.accounts import Profile, RateLimitCounter, Role, SignInCode
from qandil.models.activity_types import ActivityType, CoinValue
from qandil.models.assessments import Assessment, AssessmentScore
from qandil.models.base import Base
from qandil.models.institutions import Institution, PrayerSettings, School, Season, SeasonArchive
from qandil.models.logs import ActivityLog, RejectReason
from qandil.models.market import (
    CLUB_COUNT,
    Club,
    Exchange,
    ExchangeKind,
    ExchangeQuote,
    ExchangeStatus,
    RateTick,
)
from qandil.models.wallets import Wallet

__all__ = [
    "CLUB_COUNT",
    "ActivityLog",
    "ActivityType",
    "Assessment",
    "AssessmentScore",
    "Base",
    "Club",
    "CoinValue",
    "Exchange",
    "ExchangeKind",
    "ExchangeQuote",
    "ExchangeStatus",
    "Institution",
    "PrayerSettings",
    "Profile",
    "RateLimitCounter",
    "RateTick",
    "RejectReason",
    "Role",
    "School",
    "Season",
    "SeasonArchive",
    "SignInCode",
    "Wallet",
]

from datetime import datetime


def seed_prayer_settings(now: datetime) -> None:
    """Add demo data. Institutions, students and logs exist already."""

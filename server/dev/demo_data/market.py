from datetime import datetime


def seed_market(now: datetime) -> None:
    """Add demo data. Institutions, students and logs exist already."""

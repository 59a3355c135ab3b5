from datetime import datetime


def seed_assessments(now: datetime) -> None:
    """Add demo data. Institutions, students and logs exist already."""

"""Creation of an institution with the rows that every institution has."""

from datetime import date, datetime

from qandil.activity_types.defaults import build_default_types
from qandil.database import db
from qandil.models import Institution, School, Season
from qandil.ramadan import get_hijri_year


def create_institution(
    *, name: str, time_zone: str, start_date: date, school_name: str, now: datetime
) -> Institution:
    """Create an institution with its first school, first season and default activity types."""
    institution = Institution(name=name, time_zone=time_zone, created_at=now)
    db.session.add(institution)
    db.session.flush()
    hijri_year = get_hijri_year(start_date)
    db.session.add(
        Season(institution_id=institution.id, hijri_year=hijri_year, start_date=start_date)
    )
    db.session.add(School(institution_id=institution.id, name=school_name))
    db.session.add_all(build_default_types(institution.id))
    db.session.flush()
    return institution

from datetime import date
from uuid import UUID

from qandil.api.schemas import Schema


class SeasonSchema(Schema):
    id: UUID
    hijri_year: int
    start_date: date
    day_count: int

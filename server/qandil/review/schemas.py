from datetime import date, datetime
from typing import Annotated

from pydantic import Field

from qandil.api.fields import constrain_text
from qandil.api.schemas import Schema
from qandil.dashboard.schemas import DashboardSchema
from qandil.logs.schemas import ActivityLogSchema
from qandil.profiles.schemas import ProfileSchema
from qandil.seasons.schemas import SeasonSchema


class StudentDashboardSchema(DashboardSchema):
    student: ProfileSchema
    season: SeasonSchema
    today: date = Field(description="In the institution's time zone.")
    results_final: bool


class ReviewedLogSchema(ActivityLogSchema):
    type_label: str = ""
    late_day_count: int | None = Field(
        default=None, description="Days from activityDate to arrival. Null if at most 2."
    )
    voided_at: datetime | None
    voided_by_name: str | None = None


class VoidLogRequest(Schema):
    reason: Annotated[str, constrain_text(200)] = Field(description="Shown to the student.")

from typing import Literal

from sqlalchemy import text

from qandil.api.routing import ApiBlueprint
from qandil.api.schemas import Schema
from qandil.database import db

blueprint = ApiBlueprint("health", __name__)


class HealthSchema(Schema):
    status: Literal["ok"]


@blueprint.operation("GET", "/health", is_public=True)
def check_health() -> HealthSchema:
    """Succeeds when the database answers."""
    db.session.execute(text("SELECT 1"))
    return HealthSchema(status="ok")

from datetime import datetime
from uuid import UUID

from qandil.api.schemas import Schema
from qandil.models import Role


class ProfileSchema(Schema):
    id: UUID
    role: Role
    institution_id: UUID
    institution_name: str
    school_id: UUID | None
    school_name: str | None
    club_id: int | None
    class_name: str | None
    display_name: str
    email: str
    active: bool
    has_password: bool
    created_at: datetime

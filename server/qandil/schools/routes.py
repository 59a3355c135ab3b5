from uuid import UUID

from qandil.api.routing import ApiBlueprint
from qandil.api.schemas import ItemList
from qandil.auth.callers import AdminCaller
from qandil.schools import service
from qandil.schools.schemas import SchoolInputSchema, SchoolSchema

blueprint = ApiBlueprint("schools", __name__)


@blueprint.operation("GET", "/schools")
def list_schools(caller: AdminCaller) -> ItemList[SchoolSchema]:
    return ItemList[SchoolSchema](items=service.list_schools(caller.institution_id))


@blueprint.operation("POST", "/schools", status=201)
def create_school(caller: AdminCaller, body: SchoolInputSchema) -> SchoolSchema:
    school = service.create_school(caller.institution_id, body.name)
    return service.get_school(school.id)


@blueprint.operation("PATCH", "/schools/<uuid:school_id>")
def rename_school(caller: AdminCaller, school_id: UUID, body: SchoolInputSchema) -> SchoolSchema:
    service.rename_school(school_id, caller.institution_id, body.name)
    return service.get_school(school_id)


@blueprint.operation("DELETE", "/schools/<uuid:school_id>")
def delete_school(caller: AdminCaller, school_id: UUID) -> None:
    """Refused with 409 if the school has students or is the institution's only school."""
    service.delete_school(school_id, caller.institution_id)

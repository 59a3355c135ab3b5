from qandil.api.routing import ApiBlueprint
from qandil.auth.callers import Caller
from qandil.profiles.schemas import ProfileSchema
from qandil.profiles.service import get_profile

blueprint = ApiBlueprint("profiles", __name__)


@blueprint.operation("GET", "/me")
def get_own_profile(caller: Caller) -> ProfileSchema:
    return ProfileSchema.model_validate(get_profile(caller.id))

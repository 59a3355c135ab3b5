from qandil.api.routing import ApiBlueprint

blueprint = ApiBlueprint("roster", __name__)

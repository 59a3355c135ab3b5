from qandil.api.routing import ApiBlueprint

blueprint = ApiBlueprint("review", __name__)

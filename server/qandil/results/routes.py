from qandil.api.routing import ApiBlueprint

blueprint = ApiBlueprint("results", __name__)

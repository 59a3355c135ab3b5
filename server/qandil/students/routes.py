from qandil.api.routing import ApiBlueprint

blueprint = ApiBlueprint("students", __name__)

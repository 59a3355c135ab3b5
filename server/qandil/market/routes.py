from qandil.api.routing import ApiBlueprint

blueprint = ApiBlueprint("market", __name__)

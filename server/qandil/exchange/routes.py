from qandil.api.routing import ApiBlueprint

blueprint = ApiBlueprint("exchange", __name__)

from qandil.api.routing import ApiBlueprint

blueprint = ApiBlueprint("institutions", __name__)

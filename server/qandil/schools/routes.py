from qandil.api.routing import ApiBlueprint

blueprint = ApiBlueprint("schools", __name__)

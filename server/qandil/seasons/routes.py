from qandil.api.routing import ApiBlueprint

blueprint = ApiBlueprint("seasons", __name__)

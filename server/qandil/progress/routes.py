from qandil.api.routing import ApiBlueprint

blueprint = ApiBlueprint("progress", __name__)

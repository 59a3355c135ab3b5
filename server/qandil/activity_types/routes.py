from qandil.api.routing import ApiBlueprint

blueprint = ApiBlueprint("activity_types", __name__)

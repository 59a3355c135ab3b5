from qandil.api.routing import ApiBlueprint

blueprint = ApiBlueprint("assessments", __name__)

from qandil.api.routing import ApiBlueprint

blueprint = ApiBlueprint("prayer_settings", __name__)

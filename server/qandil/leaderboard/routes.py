from qandil.api.routing import ApiBlueprint

blueprint = ApiBlueprint("leaderboard", __name__)

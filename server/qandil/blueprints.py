"""The routes of every feature."""

from qandil.activity_types import routes as activity_types
from qandil.assessments import routes as assessments
from qandil.auth import routes as auth
from qandil.dashboard import routes as dashboard
from qandil.exchange import routes as exchange
from qandil.health import routes as health
from qandil.institutions import routes as institutions
from qandil.leaderboard import routes as leaderboard
from qandil.logs import routes as logs
from qandil.market import routes as market
from qandil.prayer_settings import routes as prayer_settings
from qandil.profiles import routes as profiles
from qandil.progress import routes as progress
from qandil.results import routes as results
from qandil.review import routes as review
from qandil.roster import routes as roster
from qandil.schools import routes as schools
from qandil.seasons import routes as seasons
from qandil.students import routes as students
from qandil.sync_state import routes as sync_state

BLUEPRINTS = (
    activity_types.blueprint,
    assessments.blueprint,
    auth.blueprint,
    dashboard.blueprint,
    exchange.blueprint,
    health.blueprint,
    institutions.blueprint,
    leaderboard.blueprint,
    logs.blueprint,
    market.blueprint,
    prayer_settings.blueprint,
    profiles.blueprint,
    progress.blueprint,
    results.blueprint,
    review.blueprint,
    roster.blueprint,
    schools.blueprint,
    seasons.blueprint,
    students.blueprint,
    sync_state.blueprint,
)

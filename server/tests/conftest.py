import os
from contextlib import ExitStack
from datetime import UTC, datetime

import pytest
import time_machine
from flask_migrate import upgrade
from hypothesis import HealthCheck, settings

from dev.databases import create_database, delete_all_rows
from dev.environment import build_environment
from dev.gunicorn_process import run_gunicorn
from qandil.app import create_app
from qandil.database import db
from qandil.leaderboard.ranking_cache import ranking_cache
from qandil.leaderboard.service import group_standings_cache
from qandil.market.overview import market_rates_cache
from tests import factories
from tests.api_client import ApiClient

DATABASE_URL = os.environ.get("TEST_DATABASE_URL", "postgresql://127.0.0.1/qandil_test")
# Noon on day 12 of the factories' season, which then starts on 2027-02-08.
FROZEN_TIME = datetime(2027, 2, 19, 12, tzinfo=UTC)

settings.register_profile(
    "seeded", derandomize=True, deadline=None, suppress_health_check=list(HealthCheck)
)
settings.load_profile("seeded")


@pytest.fixture(scope="session")
def app():
    create_database(DATABASE_URL, drop_existing=True)
    app = create_app(build_environment(DATABASE_URL))
    app.testing = True
    app.test_client_class = ApiClient
    app.extensions["mail"].suppress = True
    db.session.session_factory.configure(join_transaction_mode="create_savepoint")
    with app.app_context():
        upgrade()
    return app


@pytest.fixture(autouse=True)
def clock(request):
    """A frozen clock with `move_to` and `shift`. Tests with a server process use real time."""
    if "start_server" in request.fixturenames:
        yield None
        return
    with time_machine.travel(FROZEN_TIME, tick=False) as traveller:
        yield traveller


@pytest.fixture
def now(clock):
    return datetime.now(UTC)


@pytest.fixture(autouse=True)
def session(request, app, clock):
    """Runs the test in an application context and a transaction that is rolled back."""
    with ExitStack() as stack:
        stack.enter_context(app.app_context())
        if "real_commits" not in request.fixturenames:
            connection = stack.enter_context(db.engine.connect())
            connection.begin()
            stack.enter_context(pytest.MonkeyPatch.context()).setitem(db.engines, None, connection)
            stack.callback(db.session.remove)
        yield db.session


@pytest.fixture(autouse=True)
def clear_snapshot_caches():
    group_standings_cache.clear()
    ranking_cache.clear()
    market_rates_cache.clear()


@pytest.fixture
def real_commits(session):
    """Makes commits visible to other connections, and empties the tables afterwards."""
    yield
    session.rollback()
    delete_all_rows()
    session.commit()


@pytest.fixture
def start_server(session, real_commits):
    """`start_server(**environment)` commits, starts one gunicorn worker and returns its URL."""
    with ExitStack() as stack:

        def start_process(**environment):
            session.commit()
            server = run_gunicorn(build_environment(DATABASE_URL) | environment)
            return stack.enter_context(server).url

        yield start_process


@pytest.fixture
def institution(session):
    return factories.create_institution()


@pytest.fixture
def student(institution):
    return factories.create_student(institution)


@pytest.fixture
def admin(institution):
    return factories.create_admin(institution)


@pytest.fixture
def create_client(app):
    """`create_client(profile)` returns a test client that is signed in as `profile`."""
    return lambda profile=None: app.test_client(profile=profile)


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def student_client(create_client, student):
    return create_client(student)


@pytest.fixture
def admin_client(create_client, admin):
    return create_client(admin)

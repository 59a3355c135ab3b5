from datetime import timedelta

import pytest

from dev.demo_data.institutions import INSTITUTIONS
from dev.demo_data.seed import DatabaseState, get_database_state
from tests.factories import create_admin, create_institution


@pytest.fixture
def demo_admins():
    return [create_admin(create_institution(), email=demo.admin_email) for demo in INSTITUTIONS]


def test_migrated_database_is_empty(now):
    assert get_database_state(now) is DatabaseState.EMPTY


def test_demo_of_yesterday_is_current(demo_admins, now):
    assert get_database_state(now + timedelta(days=1)) is DatabaseState.CURRENT_DEMO


def test_demo_is_stale_after_two_days(demo_admins, now):
    assert get_database_state(now + timedelta(days=2)) is DatabaseState.STALE_DEMO


def test_another_institution_protects_a_stale_demo_from_deletion(demo_admins, institution, now):
    assert get_database_state(now + timedelta(days=2)) is DatabaseState.OTHER_DATA

import pytest

from tests.factories import create_student
from tests.market.factories import create_tick


@pytest.fixture
def student(institution):
    """A student with 100 coins of a club whose rate is 0.12."""
    create_tick("0.12")
    return create_student(institution, club_coins=100)

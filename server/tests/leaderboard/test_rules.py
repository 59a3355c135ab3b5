from decimal import Decimal
from operator import neg

import pytest

from qandil.leaderboard.rules import compute_rank, shorten_name


def test_equal_scores_share_a_rank_and_the_next_rank_is_skipped():
    scores = [Decimal(score) for score in ["10.0000", "9.5000", "9.5000", "0.0000"]]

    assert [compute_rank(scores, index, neg) for index in range(4)] == [1, 2, 2, 4]


@pytest.mark.parametrize(
    ("display_name", "expected"),
    [
        ("Amina Rahman", "Amina R."),
        ("Amina  Noor rahman", "Amina R."),
        ("Sulastri", "Sulastri"),
        ("Omar Latif 2", "Omar L."),
        ("Zaid 'Umar", "Zaid U."),
        ("مريم سعيد", "مريم س."),
    ],
)
def test_shorten_name(display_name, expected):
    assert shorten_name(display_name) == expected

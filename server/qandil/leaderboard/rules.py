"""Shared ranks and the names that other institutions see."""

from bisect import bisect_left
from collections.abc import Sequence
from decimal import Decimal

BOARD_ROW_LIMIT = 100


def compute_rank(descending_scores: Sequence[str], index: int) -> int:
    """Return the rank of the score at `index`. Equal scores share a rank: 1, 2, 2, 4."""
    score = Decimal(descending_scores[index])
    if index == 0 or Decimal(descending_scores[index - 1]) > score:
        return index + 1
    return 1 + bisect_left(descending_scores, -score, hi=index, key=lambda other: -Decimal(other))


def shorten_name(display_name: str) -> str:
    """Return the first name and the last initial: "Amina Noor Rahman" gives "Amina R."."""
    first_name, *other_names = display_name.split()
    letters = (letter for name in reversed(other_names) for letter in name if letter.isalpha())
    last_initial = next(letters, None)
    return f"{first_name} {last_initial.upper()}." if last_initial else first_name

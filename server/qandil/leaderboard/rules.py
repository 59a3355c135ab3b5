"""Shared ranks and the names that other institutions see."""

from bisect import bisect_left
from collections.abc import Callable, Sequence
from decimal import Decimal
from typing import TypeVar

BOARD_ROW_LIMIT = 100
SCORE_DECIMALS = 4

EntryT = TypeVar("EntryT")


def compute_rank(
    entries: Sequence[EntryT], index: int, get_negated_score: Callable[[EntryT], int | Decimal]
) -> int:
    """Return the rank at `index` of `entries` in board order. Ties share a rank: 1, 2, 2, 4."""
    negated_score = get_negated_score(entries[index])
    return 1 + bisect_left(entries, negated_score, hi=index, key=get_negated_score)


def shorten_name(display_name: str) -> str:
    """Return the first name and the last initial: "Amina Noor Rahman" gives "Amina R."."""
    first_name, *other_names = display_name.split()
    letters = (letter for name in reversed(other_names) for letter in name if letter.isalpha())
    last_initial = next(letters, None)
    return f"{first_name} {last_initial.upper()}." if last_initial else first_name

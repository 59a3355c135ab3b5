"""Each worker's ranking of all students of a Hijri year, updated from the rows that changed.

Sorting every board in PostgreSQL on each refresh would cost a database core for each worker at
100,000 students.
"""

from dataclasses import dataclass
from datetime import datetime, timedelta

from cachetools import LRUCache

from qandil.leaderboard import student_queries
from qandil.leaderboard.ranking import StudentRanking
from qandil.leaderboard.student_queries import RatesBySeason
from qandil.snapshot_cache import SnapshotCache

# With more changed students, sorting all of them is faster than moving each one.
MAX_CHANGED_STUDENT_COUNT = 10_000
MAX_CACHED_YEAR_COUNT = 3


@dataclass
class LoadedRanking:
    ranking: StudentRanking
    rates: RatesBySeason
    # `ranking` includes the writes of all transactions before this one.
    transaction_id: str


class RankingCache:
    def __init__(self) -> None:
        self._snapshots = SnapshotCache(self._refresh_ranking)
        self._loaded_by_year = LRUCache[int, LoadedRanking](MAX_CACHED_YEAR_COUNT)

    def get(self, hijri_year: int, now: datetime, max_age: timedelta) -> StudentRanking:
        """A refresh changes the result in place, so reads are consistent only between I/O."""
        return self._snapshots.get(hijri_year, now, max_age)

    def clear(self) -> None:
        self._snapshots.clear()
        self._loaded_by_year.clear()

    def _refresh_ranking(self, hijri_year: int, now: datetime) -> StudentRanking:
        transaction_id = student_queries.get_oldest_open_transaction_id()
        rates = student_queries.get_rates_by_season(hijri_year, now)
        previous = self._loaded_by_year.get(hijri_year)
        if previous and previous.rates == rates and apply_changes(previous):
            ranking = previous.ranking
        else:
            ranking = student_queries.load_ranking(rates)
        self._loaded_by_year[hijri_year] = LoadedRanking(ranking, rates, transaction_id)
        return ranking


def apply_changes(loaded: LoadedRanking) -> bool:
    """Update `loaded.ranking`. Returns False, and changes nothing, if too many students changed."""
    changed_ids = student_queries.list_changed_ids(loaded.transaction_id)
    if len(changed_ids) > MAX_CHANGED_STUDENT_COUNT:
        return False
    ranking, rates = loaded.ranking, loaded.rates
    for student in student_queries.list_students(rates, changed_ids):
        ranking.replace_student(student)
    # A deleted student leaves no row that could be reported as changed.
    if student_queries.count_students(rates) != len(ranking.students_by_id):
        for student_id in ranking.students_by_id.keys() - student_queries.list_student_ids(rates):
            ranking.remove_student(student_id)
    return True


ranking_cache = RankingCache()

"""The test vectors that the app's tests read too."""

import json
from datetime import date
from pathlib import Path

import pytest

from qandil.models import Season

VECTORS_DIRECTORY = Path(__file__).parents[2] / "test-vectors"


def parametrize_vectors(file_name):
    vectors = json.loads((VECTORS_DIRECTORY / file_name).read_text())
    return pytest.mark.parametrize("vector", vectors, ids=lambda vector: vector["name"])


def parse_season(vector):
    season = vector["season"]
    return Season(start_date=date.fromisoformat(season["startDate"]), day_count=season["dayCount"])

import json
from pathlib import Path

import pytest
from sqlalchemy import select

from qandil.club_names import CLUB_NAMES
from qandil.models import Club

TRANSLATIONS_DIRECTORY = Path(__file__).parents[2] / "translations"


@pytest.mark.parametrize("language", CLUB_NAMES)
def test_club_names_equal_the_translations_of_the_app(session, language):
    texts = json.loads((TRANSLATIONS_DIRECTORY / language / "common.json").read_bytes())

    expected = {club.id: texts["clubs"][club.coin_symbol] for club in session.scalars(select(Club))}
    assert CLUB_NAMES[language] == expected

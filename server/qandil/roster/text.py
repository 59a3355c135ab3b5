"""Comparison and clean-up of spreadsheet cell text."""

import re
import unicodedata
from functools import lru_cache

# Control characters, direction marks and zero-width spaces. The zero-width joiner and non-joiner
# are excluded: they are part of the spelling in Persian, Urdu and Indic scripts.
_INVISIBLE_CHARACTERS = re.compile(
    r"[\x00-\x08\x0e-\x1f\x7f\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]"
)
_EMAIL_SHAPE = re.compile(r"[^\s@,;|]+@[^\s@,;|]+")
# openpyxl leaves this escape sequence in cell text.
_XLSX_CARRIAGE_RETURN = "_x000D_"
_ARABIC_TATWEEL = "\u0640"


def clean_text(text: str) -> str:
    """Return `text` in NFC, without invisible characters and with single spaces."""
    visible_text = _INVISIBLE_CHARACTERS.sub("", text.replace(_XLSX_CARRIAGE_RETURN, " "))
    return " ".join(unicodedata.normalize("NFC", visible_text).split())


# School, club and role values repeat in every row.
@lru_cache(maxsize=256)
def build_match_key(text: str) -> str:
    """Return a key that ignores case, accents, spaces and punctuation."""
    return "".join(
        character
        for character in unicodedata.normalize("NFKD", text.replace("&", "and")).casefold()
        if unicodedata.category(character)[0] in "LMN"
        and not unicodedata.combining(character)
        and character != _ARABIC_TATWEEL
    )


def resembles_email(text: str) -> bool:
    """Tell data cells from header cells. This is not address validation."""
    return _EMAIL_SHAPE.fullmatch(text.strip()) is not None

"""Pure rules for search, class names and issued passwords."""

import re
import secrets

# Lower case only, without i, l and o, because a child copies the password from paper.
UNAMBIGUOUS_LETTERS = "abcdefghjkmnpqrstuvwxyz"
PASSWORD_LENGTH = 10

# Forms of alef, teh marbuta and yeh, which writers of Arabic names use interchangeably.
EQUIVALENT_LETTER_GROUPS = ("اأإآ", "ةه", "يىی")
LETTER_PATTERNS = {
    ord(letter): f"[{group}]" for group in EQUIVALENT_LETTER_GROUPS for letter in group
}


def build_search_patterns(search: str) -> list[str]:
    """Return a lower-case regular expression for each distinct word of `search`."""
    return [re.escape(word).translate(LETTER_PATTERNS) for word in set(search.lower().split())]


def generate_password() -> str:
    """Return a random password with 45 bits of entropy."""
    return "".join(secrets.choice(UNAMBIGUOUS_LETTERS) for _ in range(PASSWORD_LENGTH))


def get_class_sort_key(class_name: str) -> str:
    """Pad the numbers in `class_name`, so that 9B sorts before 10A."""
    return re.sub(r"\d+", lambda match: match[0].zfill(10), class_name.casefold())

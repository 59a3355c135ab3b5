"""Pure rules for class names and issued passwords."""

import re
import secrets

# Lower case only, without i, l and o, because a child copies the password from paper.
UNAMBIGUOUS_LETTERS = "abcdefghjkmnpqrstuvwxyz"
PASSWORD_LENGTH = 10


def generate_password() -> str:
    """Return a random password with 45 bits of entropy."""
    return "".join(secrets.choice(UNAMBIGUOUS_LETTERS) for _ in range(PASSWORD_LENGTH))


def get_class_sort_key(class_name: str) -> str:
    """Pad the numbers in `class_name`, so that 9B sorts before 10A."""
    return re.sub(r"\d+", lambda match: match[0].zfill(10), class_name.casefold())

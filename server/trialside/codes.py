"""Single-use codes that people read and type."""

import secrets
import unicodedata
from typing import Annotated

from pydantic import AfterValidator, Field

# 0, O, 1, I and L are excluded because they are easily confused.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 8


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def normalize_code(text: str) -> str:
    """Fold case and full-width forms, and drop separators and invisible characters."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKC", text))).upper()


Code = Annotated[str, Field(min_length=1, max_length=64), AfterValidator(normalize_code)]

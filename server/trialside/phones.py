"""Phone numbers as people type them, converted to E.164."""

import re
import unicodedata
from functools import cache
from importlib.resources import files
from typing import Annotated

import phonenumbers

from trialside.errors import InvalidFieldsError
from trialside.schemas import BlankAsNone, constrain_text

PhoneText = Annotated[Annotated[str, constrain_text(64)] | None, BlankAsNone]

INTERNATIONAL_PREFIX = re.compile(r"^[^\d+]*(?:\+|00)")
# phonenumbers reads trailing letters as keypad digits, which turns a name into another number.
LETTER_AFTER_DIGIT = re.compile(r"\d.*[A-Za-z]", re.DOTALL)


@cache
def load_countries_by_timezone() -> dict[str, str]:
    table = files("tzdata.zoneinfo").joinpath("zone.tab").read_text(encoding="utf-8")
    rows = (line.split("\t") for line in table.splitlines() if not line.startswith("#"))
    return {row[2]: row[0] for row in rows}


def parse_phone(text: str | None, *, timezone: str, field_name: str) -> str | None:
    """Return text in E.164, reading a national number in the country of timezone."""
    if text is None:
        return None
    text, is_international = INTERNATIONAL_PREFIX.subn("+", unicodedata.normalize("NFKC", text))
    country = load_countries_by_timezone().get(timezone)
    if not is_international and country is None and re.search(r"\d", text):
        raise InvalidFieldsError({field_name: "ambiguous_phone"})
    try:
        number = phonenumbers.parse(text, country)
    except phonenumbers.NumberParseException as error:
        raise InvalidFieldsError({field_name: "invalid_phone"}) from error
    length_check = phonenumbers.is_possible_number_with_reason(number)
    # An inferred country needs the stricter check. E.164 cannot represent an extension.
    if (
        length_check != phonenumbers.ValidationResult.IS_POSSIBLE
        or not (is_international or phonenumbers.is_valid_number(number))
        or number.extension
        or LETTER_AFTER_DIGIT.search(text)
    ):
        raise InvalidFieldsError({field_name: "invalid_phone"})
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)

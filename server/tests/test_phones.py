import pytest

from trialside.errors import InvalidFieldsError
from trialside.phones import parse_phone


@pytest.mark.parametrize(
    ("text", "timezone", "expected"),
    [
        ("+49 (0)30 23125-021", "UTC", "+493023125021"),
        ("0049 30 23125021", "America/New_York", "+493023125021"),
        ("030/23125021", "Europe/Berlin", "+493023125021"),
        ("(202) 555-0143", "America/New_York", "+12025550143"),
        ("01\u202f99\u202f00\u202f12\u202f34", "Europe/Paris", "+33199001234"),
        ("Tel. 030 23125021", "Europe/Berlin", "+493023125021"),
        ("612 34 56 78", "Europe/Madrid", "+34612345678"),
        ("\u202a+44 7700 900123\u202c", "Europe/Berlin", "+447700900123"),
        ("＋４４ ７７００ ９００１２３", "UTC", "+447700900123"),
    ],
)
def test_number_as_typed_becomes_e164(text, timezone, expected):
    assert parse_phone(text, timezone=timezone, field_name="phone") == expected


@pytest.mark.parametrize(
    ("text", "timezone", "expected"),
    [
        ("030 23125021", "UTC", "ambiguous_phone"),
        ("call me", "UTC", "invalid_phone"),
        ("030 23125021 Anna", "Europe/Berlin", "invalid_phone"),
        ("+49 30 23125021 (lab)", "UTC", "invalid_phone"),
        ("+1 555", "Europe/Berlin", "invalid_phone"),
        ("555-0143", "America/New_York", "invalid_phone"),
        ("+1 202 555 0143 ext. 12", "America/New_York", "invalid_phone"),
    ],
)
def test_unusable_number_gets_a_field_error(text, timezone, expected):
    with pytest.raises(InvalidFieldsError) as raised:
        parse_phone(text, timezone=timezone, field_name="phone")

    assert raised.value.fields == {"phone": expected}

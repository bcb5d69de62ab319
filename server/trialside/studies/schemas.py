from functools import cache
from importlib.resources import files
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator

from trialside.phones import PhoneText
from trialside.schemas import (
    ApiModel,
    BlankAsNone,
    Email,
    Name,
    PatchModel,
    StorableText,
    constrain_text,
)


@cache
def load_timezone_names() -> frozenset[str]:
    names = files("tzdata").joinpath("zones").read_text(encoding="utf-8").split()
    # "Factory" is a placeholder that the app's runtime cannot format.
    return frozenset(names) - {"Factory"}


def check_timezone(name: str) -> str:
    if name not in load_timezone_names():
        raise ValueError("timezone must be an IANA time zone name")
    return name


Timezone = Annotated[str, constrain_text(64), AfterValidator(check_timezone)]
SponsorRef = Annotated[str, constrain_text(120, min_length=0), StorableText]
ContactEmail = Annotated[Email | None, BlankAsNone]


class StudyCreate(ApiModel):
    id: UUID
    name: Name
    sponsor_ref: SponsorRef = ""
    timezone: Timezone
    contact_phone: PhoneText = None
    contact_email: ContactEmail = None
    emergency_phone: PhoneText = None
    visit_reminders_enabled: bool = False


class StudyUpdate(PatchModel):
    nullable_fields = frozenset({"contact_phone", "contact_email", "emergency_phone"})

    name: Name | None = None
    sponsor_ref: SponsorRef | None = None
    timezone: Timezone | None = None
    contact_phone: PhoneText = None
    contact_email: ContactEmail = None
    emergency_phone: PhoneText = None
    visit_reminders_enabled: bool | None = None


class StudyRead(ApiModel):
    id: UUID
    name: str
    sponsor_ref: str
    timezone: str
    contact_phone: str | None
    contact_email: str | None
    emergency_phone: str | None
    visit_reminders_enabled: bool


class StudySummary(ApiModel):
    active_count: int
    invited_count: int
    today_visit_count: int

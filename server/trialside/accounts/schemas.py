from typing import Annotated
from uuid import UUID

from pydantic import Field

from trialside.accounts.models import Role
from trialside.enrolments.schemas import ParticipantEnrolment
from trialside.schemas import (
    ApiModel,
    Email,
    Language,
    Name,
    Password,
    PatchModel,
    StorableText,
    constrain_text,
)

# Unlike Password, it has no minimum: a short one is wrong rather than malformed.
EnteredPassword = Annotated[str, Field(min_length=1, max_length=128)]
PushToken = Annotated[str, constrain_text(512), StorableText]


class RegisterRequest(ApiModel):
    email: Email
    password: Password
    display_name: Name
    language: Language = "en"


class SignInRequest(ApiModel):
    email: Email
    password: EnteredPassword


class MeUpdate(PatchModel):
    nullable_fields = frozenset({"push_token"})

    display_name: Name | None = None
    language: Language | None = None
    push_enabled: bool | None = None
    push_token: PushToken | None = None
    show_notification_details: bool | None = None


class Channels(ApiModel):
    push: bool
    sms: bool
    mail: bool


class Profile(ApiModel):
    id: UUID
    email: str
    role: Role
    display_name: str
    language: Language
    push_enabled: bool
    push_token: str | None
    show_notification_details: bool


class Me(Profile):
    channels: Channels
    enrolments: list[ParticipantEnrolment]


class AuthResponse(ApiModel):
    access_token: str
    user: Me

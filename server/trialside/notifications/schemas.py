from datetime import datetime
from typing import Literal
from uuid import UUID

from trialside.notifications.models import NotificationKind
from trialside.pagination import Page
from trialside.schemas import ApiModel, Language

NotificationEvent = Literal[
    "created",
    "moved",
    "updated",
    "cancelled",
    "reinstated",
    "voided",
    "redacted",
    "reschedule_declined",
    "instructions_changed",
    "instruction_reminder",
    "visit_reminder",
    "document_added",
    "document_updated",
]


class NotificationDetails(ApiModel):
    """The facts from which the app renders text in the phone's language and time zone."""

    event: NotificationEvent
    study_name: str | None = None
    study_timezone: str | None = None
    visit_title: str | None = None
    starts_at: datetime | None = None
    previous_starts_at: datetime | None = None
    duration_min: int | None = None
    location: str | None = None
    changed_fields: list[str] | None = None
    instruction_texts: list[str] | None = None
    removed_instruction_texts: list[str] | None = None
    note: str | None = None
    document_title: str | None = None


class NotificationRead(ApiModel):
    id: UUID
    kind: NotificationKind
    title: str
    body: str
    study_id: UUID
    visit_id: UUID | None
    document_id: UUID | None
    created_at: datetime
    read_at: datetime | None
    details: NotificationDetails


class NotificationPage(Page[NotificationRead]):
    unread_count: int


class Recipient(ApiModel):
    enrolment_id: UUID
    participant_id: UUID | None
    participant_language: Language
    is_push_enabled: bool

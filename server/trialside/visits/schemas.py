from datetime import date, datetime
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from trialside.enrolments.models import EnrolmentStatus
from trialside.notifications.schemas import Recipient
from trialside.schemas import (
    ApiModel,
    Instant,
    Name,
    Note,
    OptionalNote,
    PatchModel,
    StorableText,
    constrain_text,
)
from trialside.visits.models import VisitStatus

MAX_INSTRUCTIONS = 20
VISIT_REMINDER_OFFSETS_MIN = [4320, 1440]

DurationMin = Annotated[int, Field(ge=1, le=1440)]
Location = Annotated[str, constrain_text(200), StorableText]


class InstructionContent(ApiModel):
    text: Note
    remind_offset_min: Annotated[int, Field(ge=0, le=20160)]


class InstructionInput(InstructionContent):
    id: UUID | None = None


def reject_duplicate_ids(items: list[Any]) -> list[Any]:
    ids = [item.id for item in items if item.id]
    if len(ids) != len(set(ids)):
        raise ValueError("Each item must have a distinct id")
    return items


InstructionInputs = Annotated[
    list[InstructionInput], Field(max_length=MAX_INSTRUCTIONS), AfterValidator(reject_duplicate_ids)
]


class VisitContent(ApiModel):
    id: UUID
    title: Name
    starts_at: Instant
    duration_min: DurationMin
    location: Location
    directions_doc_id: UUID | None = None
    instructions: InstructionInputs = Field(default_factory=list)


class VisitCreate(VisitContent):
    study_id: UUID
    participant_id: UUID


class VisitUpdate(PatchModel):
    nullable_fields = frozenset({"reason", "directions_doc_id"})

    version: int
    reason: OptionalNote = None
    title: Name | None = None
    starts_at: Instant | None = None
    duration_min: DurationMin | None = None
    location: Location | None = None
    status: VisitStatus | None = None
    directions_doc_id: UUID | None = None
    instructions: InstructionInputs | None = None


class VersionRequest(ApiModel):
    version: int


class VisitConfirmation(VersionRequest):
    pass


class RescheduleRequest(VersionRequest):
    note: Note


class RescheduleDecline(ApiModel):
    note: Note


class InstructionRead(ApiModel):
    id: UUID
    text: str
    remind_offset_min: int


class VisitReply(ApiModel):
    kind: Literal["confirmed", "reschedule_requested", "reschedule_declined"]
    note: str | None = None
    created_at: datetime


class VisitContext(ApiModel):
    """The fields that a visit takes from its enrolment and study."""

    study_id: UUID
    study_name: str
    study_timezone: str
    enrolment_id: UUID
    # participant_id and participant_name are null once the account is deleted.
    participant_id: UUID | None
    participant_number: str
    participant_name: str | None
    visit_reminder_offsets_min: list[int]


class VisitRead(VisitContext):
    id: UUID
    title: str
    starts_at: datetime
    duration_min: int
    location: str
    status: VisitStatus
    directions_doc_id: UUID | None
    version: int
    updated_at: datetime
    instructions: list[InstructionRead]
    template_id: UUID | None
    window_start: date | None
    window_end: date | None
    reply: VisitReply | None
    is_seen: bool


class VisitOwner(VisitContext, Recipient):
    enrolment_status: EnrolmentStatus


class VisitRecord(VisitRead, VisitOwner):
    """A visit with the internal fields that writes need. Responses contain only VisitRead's."""

    is_contacted: bool
    superseded_starts_at: datetime | None
    next_reminder_at: datetime | None

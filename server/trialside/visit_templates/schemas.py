from typing import Annotated
from uuid import UUID

from pydantic import Field

from trialside.schemas import ApiModel, Name, PatchModel
from trialside.visits.schemas import MAX_INSTRUCTIONS, DurationMin, InstructionContent, Location

MAX_TEMPLATES_PER_STUDY = 100

DayOffset = Annotated[int, Field(ge=-3650, le=3650)]
WindowDays = Annotated[int, Field(ge=0, le=365)]
ClockTime = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
Instructions = Annotated[list[InstructionContent], Field(max_length=MAX_INSTRUCTIONS)]


class VisitTemplateCreate(ApiModel):
    id: UUID
    study_id: UUID
    title: Name
    day_offset: DayOffset
    window_before_days: WindowDays = 0
    window_after_days: WindowDays = 0
    start_time: ClockTime
    duration_min: DurationMin
    location: Location
    directions_doc_id: UUID | None = None
    instructions: Instructions = Field(default_factory=list)


class VisitTemplateUpdate(PatchModel):
    nullable_fields = frozenset({"directions_doc_id"})

    title: Name | None = None
    day_offset: DayOffset | None = None
    window_before_days: WindowDays | None = None
    window_after_days: WindowDays | None = None
    start_time: ClockTime | None = None
    duration_min: DurationMin | None = None
    location: Location | None = None
    directions_doc_id: UUID | None = None
    instructions: Instructions | None = None


class VisitTemplateRead(VisitTemplateCreate):
    pass

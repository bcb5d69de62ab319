import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from trialside.schemas import ApiModel, CalendarDate, Instant, OptionalNote
from trialside.visit_templates.schemas import MAX_TEMPLATES_PER_STUDY
from trialside.visits.schemas import VisitRead, reject_duplicate_ids


class ProposedVisit(ApiModel):
    template_id: UUID
    title: str
    date: datetime.date
    start_time: str
    starts_at: datetime.datetime | None = Field(
        description="Null if startTime does not exist, or occurs twice, on date."
    )
    duration_min: int
    location: str
    window_start: datetime.date
    window_end: datetime.date
    is_moved_from_weekend: bool
    is_weekend: bool
    is_past: bool
    is_already_booked: bool


class ScheduleProposal(ApiModel):
    items: list[ProposedVisit]


class ScheduledVisit(ApiModel):
    id: UUID
    template_id: UUID
    starts_at: Instant
    reason: OptionalNote = None


class ScheduleCreate(ApiModel):
    baseline_date: CalendarDate
    visits: Annotated[
        list[ScheduledVisit],
        Field(min_length=1, max_length=MAX_TEMPLATES_PER_STUDY),
        AfterValidator(reject_duplicate_ids),
    ]


class Schedule(ApiModel):
    items: list[VisitRead]

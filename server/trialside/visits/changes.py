"""Pure rules: what an update request changes, and what the participant is told about it."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import uuid4
from zoneinfo import ZoneInfo

from pydantic.alias_generators import to_camel

from trialside.errors import ConflictError, InvalidFieldsError
from trialside.notifications.schemas import NotificationDetails, NotificationEvent
from trialside.visits.models import OPEN_STATUSES, VisitStatus
from trialside.visits.schemas import (
    InstructionInput,
    InstructionRead,
    VisitRead,
    VisitRecord,
    VisitUpdate,
)

APPOINTMENT_FIELDS = ("starts_at", "duration_min", "title", "location")


def check_version(visit: VisitRead, version: int) -> None:
    if version != visit.version:
        message = f"Request has version={version}, but the visit has version={visit.version}"
        raise ConflictError(message, code="version_conflict")


def check_window(visit: VisitRead, *, reason: str | None, field_path: str = "reason") -> None:
    """Require a reason if visit starts outside its window."""
    if reason is not None or visit.window_start is None or visit.window_end is None:
        return
    study_date = visit.starts_at.astimezone(ZoneInfo(visit.study_timezone)).date()
    if not visit.window_start <= study_date <= visit.window_end:
        raise InvalidFieldsError({field_path: "reason_required"})


def assign_instruction_ids(
    inputs: Sequence[InstructionInput], existing: Sequence[InstructionRead] = ()
) -> list[InstructionRead]:
    """Give an input without an id that of an identical existing instruction, or a new one."""
    provided_ids = {item.id for item in inputs}
    reusable_ids = {
        (item.text, item.remind_offset_min): item.id
        for item in existing
        if item.id not in provided_ids
    }
    return [
        InstructionRead(
            id=item.id or reusable_ids.pop((item.text, item.remind_offset_min), None) or uuid4(),
            text=item.text,
            remind_offset_min=item.remind_offset_min,
        )
        for item in inputs
    ]


def resolve_status(visit: VisitRead, request: VisitUpdate) -> VisitStatus:
    if request.status is not None and request.status not in OPEN_STATUSES:
        return request.status
    if request.starts_at not in (None, visit.starts_at):
        return "rescheduled"
    if request.status == "rescheduled" and visit.status != "rescheduled":
        return "scheduled"
    return request.status or visit.status


def resolve_values(visit: VisitRecord, request: VisitUpdate, now: datetime) -> dict[str, Any]:
    """Return the field values that request asks for, or raise if it breaks a rule."""
    check_version(visit, request.version)
    values = request.get_provided_values()
    del values["version"]
    values.pop("reason", None)
    values["status"] = resolve_status(visit, request)
    if request.instructions is not None:
        values["instructions"] = assign_instruction_ids(request.instructions, visit.instructions)

    result = visit.model_copy(update=values)
    if result.starts_at > now and result.status in ("completed", "missed"):
        raise ConflictError("A future visit cannot have an outcome", code="visit_not_started")
    if result.starts_at > now and result.status != "cancelled":
        check_enrolment_active(visit.enrolment_status)
    if result.starts_at != visit.starts_at:
        check_window(result, reason=request.reason)
    return values


def get_superseded_start(visit: VisitRecord, now: datetime) -> datetime | None:
    """Return the value of superseded_starts_at once visit has been moved."""
    starts = (visit.starts_at, visit.superseded_starts_at)
    return min((start for start in starts if start is not None and start > now), default=None)


def check_enrolment_active(enrolment_status: str) -> None:
    if enrolment_status != "active":
        raise ConflictError(f"Enrolment has status={enrolment_status}", code="enrolment_not_active")


def describe_visit(visit: VisitRead, event: NotificationEvent, **extra: Any) -> NotificationDetails:
    return NotificationDetails(
        event=event,
        study_name=visit.study_name,
        study_timezone=visit.study_timezone,
        visit_title=visit.title,
        starts_at=visit.starts_at,
        duration_min=visit.duration_min,
        location=visit.location,
        **extra,
    )


def describe_instruction_changes(old: VisitRead, new: VisitRead) -> dict[str, list[str]]:
    """Return {} if the instructions differ at most in their order."""
    new_ids = {item.id for item in new.instructions}
    changed = [item.text for item in new.instructions if item not in old.instructions]
    removed = [item.text for item in old.instructions if item.id not in new_ids]
    if not changed and not removed:
        return {}
    return {"instruction_texts": changed, "removed_instruction_texts": removed}


def get_appointment_event(
    old: VisitRead, new: VisitRead, changed_fields: list[str]
) -> NotificationEvent | None:
    if old.status == "cancelled" and new.status in OPEN_STATUSES:
        return "reinstated"
    if "starts_at" in changed_fields:
        return "moved"
    return "updated" if changed_fields else None


def describe_change(old: VisitRecord, new: VisitRecord) -> NotificationDetails | None:
    """Return the one notification that an edit causes, if any."""
    if new.enrolment_status != "active" or old.status == new.status == "cancelled":
        return None
    if new.status == "cancelled":
        # The participant knows the visit by its old values, whatever else the edit changes.
        return describe_visit(old, "cancelled", changed_fields=[])
    changed = [name for name in APPOINTMENT_FIELDS if getattr(old, name) != getattr(new, name)]
    instruction_changes = describe_instruction_changes(old, new)
    if event := get_appointment_event(old, new, changed):
        return describe_visit(
            new,
            event,
            previous_starts_at=old.starts_at if "starts_at" in changed else None,
            changed_fields=[to_camel(name) for name in changed],
            **instruction_changes,
        )
    if instruction_changes:
        return describe_visit(new, "instructions_changed", **instruction_changes)
    return None

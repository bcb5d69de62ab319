"""Pure functions that derive a visit's reminders."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid5

from trialside.visits.models import OPEN_STATUSES
from trialside.visits.schemas import VISIT_REMINDER_OFFSETS_MIN, VisitRecord

# Lets a reminder that is due at the visit's start be recorded by the next poll.
START_GRACE_PERIOD = timedelta(minutes=2)


@dataclass(frozen=True)
class Reminder:
    # Derived from the visit, the instruction and due_at, so a row cannot be written twice.
    notification_id: UUID
    due_at: datetime
    # None for a visit reminder.
    instruction_text: str | None


def list_reminders(visit: VisitRecord) -> list[Reminder]:
    """Include visit reminders even if the study has them off: it may turn them on in time."""
    if visit.status not in OPEN_STATUSES or visit.enrolment_status != "active":
        return []

    def build_reminder(source: str, offset_min: int, text: str | None) -> Reminder:
        due_at = visit.starts_at - timedelta(minutes=offset_min)
        return Reminder(uuid5(visit.id, f"{source}/{due_at.timestamp()}"), due_at, text)

    return [
        *(
            build_reminder(str(row.id), row.remind_offset_min, row.text)
            for row in visit.instructions
        ),
        *(build_reminder("visit", offset_min, None) for offset_min in VISIT_REMINDER_OFFSETS_MIN),
    ]


def get_next_reminder_time(visit: VisitRecord, now: datetime) -> datetime | None:
    return min((item.due_at for item in list_reminders(visit) if item.due_at > now), default=None)


def list_due_reminders(visit: VisitRecord, now: datetime) -> list[Reminder]:
    """Return the unrecorded reminders due in [visit.next_reminder_at, now], earliest first."""
    if visit.next_reminder_at is None or visit.next_reminder_at > now:
        return []
    due_reminders = [
        reminder
        for reminder in list_reminders(visit)
        if visit.next_reminder_at <= reminder.due_at <= now
        and now < max(visit.starts_at, reminder.due_at + START_GRACE_PERIOD)
        and (reminder.instruction_text is not None or visit.visit_reminder_offsets_min)
    ]
    return sorted(due_reminders, key=lambda reminder: reminder.due_at)

"""Records due reminders as notifications. No push is sent: the phone raises its own."""

from datetime import datetime

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from trialside.events.service import publish_invalidation
from trialside.notifications.service import NewNotification, save_notifications
from trialside.reminders.schedule import (
    Reminder,
    get_next_reminder_time,
    list_due_reminders,
    list_reminders,
)
from trialside.visits.changes import describe_visit
from trialside.visits.models import Visit
from trialside.visits.queries import SELECT_RECORDS
from trialside.visits.schemas import VisitRecord

BATCH_SIZE = 500


def build_notification(visit: VisitRecord, reminder: Reminder) -> NewNotification:
    if reminder.instruction_text is None:
        details = describe_visit(visit, "visit_reminder")
    else:
        texts = [reminder.instruction_text]
        details = describe_visit(visit, "instruction_reminder", instruction_texts=texts)
    return NewNotification(visit, details, visit_id=visit.id, id=reminder.notification_id)


async def record_due_reminder_batch(db_session: AsyncSession, *, now: datetime) -> int:
    """Claim up to BATCH_SIZE visits with a due reminder, and return how many were claimed."""
    claim = (
        select(Visit.id)
        .where(Visit.next_reminder_at <= now, Visit.voided_at.is_(None))
        .order_by(Visit.next_reminder_at)
        .limit(BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    )
    visit_ids = list(await db_session.scalars(claim))
    if not visit_ids:
        return 0
    # A second statement has a snapshot from after the lock, so it reads current instructions.
    rows = await db_session.execute(SELECT_RECORDS.where(Visit.id.in_(visit_ids)))
    visits = [VisitRecord.from_row(row) for row in rows]
    notifications = [
        build_notification(visit, reminder)
        for visit in visits
        for reminder in list_due_reminders(visit, now)
    ]
    await save_notifications(db_session, notifications, now=now)
    await db_session.execute(
        update(Visit),
        [{"id": item.id, "next_reminder_at": get_next_reminder_time(item, now)} for item in visits],
    )
    participant_ids = {notification.recipient.participant_id for notification in notifications}
    await publish_invalidation(db_session, ["notifications"], user_ids=participant_ids)
    return len(visits)


async def record_overdue_reminders(
    db_session: AsyncSession, *, old_visit: VisitRecord, new_visit: VisitRecord, now: datetime
) -> None:
    """Record the reminders that fell due before an edit, and that the edit leaves in force.

    The edit moves next_reminder_at past them, so the worker would never find them.
    """
    overdue_ids = {reminder.notification_id for reminder in list_due_reminders(old_visit, now)}
    if overdue_ids:
        notifications = [
            build_notification(new_visit, reminder)
            for reminder in list_reminders(new_visit)
            if reminder.notification_id in overdue_ids
        ]
        await save_notifications(db_session, notifications, now=now)

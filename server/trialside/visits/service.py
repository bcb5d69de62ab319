"""A coordinator's changes to booked visits."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from trialside.accounts.sessions import Caller
from trialside.audit.service import find_changes
from trialside.documents.directions import check_directions_document
from trialside.notifications.schemas import NotificationDetails
from trialside.notifications.service import (
    NewNotification,
    redact_notifications,
)
from trialside.reminders.schedule import get_next_reminder_time
from trialside.reminders.service import record_overdue_reminders
from trialside.visits import writes
from trialside.visits.changes import describe_change, get_superseded_start, resolve_values
from trialside.visits.models import IS_OPEN, Visit
from trialside.visits.queries import SELECT_RECORDS, get_visit
from trialside.visits.schemas import VisitRecord, VisitUpdate


async def apply_values(
    db_session: AsyncSession,
    visit: VisitRecord,
    values: dict[str, Any],
    *,
    actor: Caller,
    reason: str | None,
    now: datetime,
) -> VisitRecord:
    """Save the values that differ, with their notification, audit row and event."""
    old_values, new_values = find_changes(visit, values)
    if not new_values:
        return visit
    edited = visit.model_copy(update=new_values)
    details = describe_change(visit, edited)
    state: dict[str, Any] = {
        "version": visit.version + 1,
        "updated_at": now,
        "next_reminder_at": get_next_reminder_time(edited, now),
    }
    if "starts_at" in new_values or visit.status == "cancelled":
        state["reply"] = None
    if "starts_at" in new_values:
        state["superseded_starts_at"] = get_superseded_start(visit, now)
    if details is not None:
        state |= {"is_seen": False, "is_contacted": False}
    updated = await writes.update_visit_row(db_session, visit, **new_values, **state)

    await record_overdue_reminders(db_session, old_visit=visit, new_visit=updated, now=now)
    change = {"old_values": old_values, "new_values": new_values, "reason": reason}
    await writes.record_change(
        db_session,
        updated,
        audit_rows=[
            writes.build_visit_audit_row(updated, "update", actor=actor, now=now, **change)
        ],
        notifications=[NewNotification(updated, details, visit_id=visit.id)] if details else [],
        now=now,
    )
    return updated


async def update_visit(
    db_session: AsyncSession,
    *,
    coordinator: Caller,
    visit_id: UUID,
    request: VisitUpdate,
    now: datetime,
) -> VisitRecord:
    visit = await get_visit(db_session, caller=coordinator, visit_id=visit_id, lock=True)
    values = resolve_values(visit, request, now)
    if request.directions_doc_id != visit.directions_doc_id:
        await check_directions_document(
            db_session,
            request.directions_doc_id,
            study_id=visit.study_id,
            enrolment_id=visit.enrolment_id,
        )
    return await apply_values(
        db_session, visit, values, actor=coordinator, reason=request.reason, now=now
    )


async def cancel_future_visits(
    db_session: AsyncSession, *, actor: Caller, enrolment_id: UUID, reason: str, now: datetime
) -> None:
    """The caller must hold the enrolment's lock."""
    rows = await db_session.execute(
        SELECT_RECORDS.where(Visit.enrolment_id == enrolment_id, Visit.starts_at > now, IS_OPEN)
        .order_by(Visit.starts_at, Visit.id)
        .with_for_update(of=Visit, key_share=True)
    )
    for visit in map(VisitRecord.from_row, rows.all()):
        await apply_values(
            db_session, visit, {"status": "cancelled"}, actor=actor, reason=reason, now=now
        )


async def void_visit(
    db_session: AsyncSession, *, coordinator: Caller, visit_id: UUID, reason: str, now: datetime
) -> None:
    """Hide a visit that was entered in error, redact its notifications and send a correction."""
    visit = await writes.lock_and_reload_visit(db_session, caller=coordinator, visit_id=visit_id)
    await writes.update_visit_row(
        db_session,
        visit,
        voided_at=now,
        version=visit.version + 1,
        updated_at=now,
        next_reminder_at=None,
    )
    await redact_notifications(db_session, recipient=visit, visit_id=visit.id, now=now)
    correction = NotificationDetails(
        event="voided", starts_at=visit.starts_at, study_timezone=visit.study_timezone
    )
    change = {"old_values": writes.get_content(visit), "reason": reason}
    await writes.record_change(
        db_session,
        visit,
        audit_rows=[
            writes.build_visit_audit_row(visit, "void", actor=coordinator, now=now, **change)
        ],
        notifications=[NewNotification(visit, correction)],
        now=now,
    )

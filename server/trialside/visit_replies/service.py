"""Replies to a visit and seen marks. None of them changes the visit's version."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from trialside.accounts.sessions import Caller
from trialside.errors import ConflictError
from trialside.notifications.service import NewNotification
from trialside.visits import writes
from trialside.visits.changes import check_version, describe_visit
from trialside.visits.models import OPEN_STATUSES
from trialside.visits.queries import get_visit
from trialside.visits.schemas import VisitRecord, VisitReply


def check_open(visit: VisitRecord) -> None:
    if visit.status not in OPEN_STATUSES:
        raise ConflictError(f"Visit has status={visit.status}", code="visit_closed")


def is_repeated_reply(visit: VisitRecord, reply: VisitReply) -> bool:
    current = visit.reply
    return current is not None and (current.kind, current.note) == (reply.kind, reply.note)


async def save_participant_reply(
    db_session: AsyncSession,
    *,
    participant: Caller,
    visit_id: UUID,
    version: int,
    reply: VisitReply,
) -> VisitRecord:
    visit = await get_visit(db_session, caller=participant, visit_id=visit_id, lock=True)
    check_version(visit, version)
    check_open(visit)
    if visit.starts_at <= reply.created_at:
        raise ConflictError("Visit has started", code="visit_closed")
    if is_repeated_reply(visit, reply) and visit.is_seen:
        return visit
    visit = await writes.update_visit_row(
        db_session, visit, reply=reply, is_seen=True, superseded_starts_at=None
    )
    audit_row = writes.build_visit_audit_row(
        visit,
        "confirm" if reply.kind == "confirmed" else "request_reschedule",
        actor=participant,
        now=reply.created_at,
        reason=reply.note,
    )
    await writes.record_change(db_session, visit, audit_rows=[audit_row], now=reply.created_at)
    return visit


async def decline_reschedule_request(
    db_session: AsyncSession, *, coordinator: Caller, visit_id: UUID, note: str, now: datetime
) -> VisitRecord:
    visit = await writes.lock_and_reload_visit(db_session, caller=coordinator, visit_id=visit_id)
    reply = VisitReply(kind="reschedule_declined", note=note, created_at=now)
    if is_repeated_reply(visit, reply):
        return visit
    if visit.reply is None or visit.reply.kind != "reschedule_requested":
        raise ConflictError("Visit has no pending reschedule request", code="version_conflict")
    check_open(visit)
    visit = await writes.update_visit_row(
        db_session, visit, reply=reply, is_seen=False, is_contacted=False
    )
    details = describe_visit(visit, "reschedule_declined", note=note)
    notification = NewNotification(visit, details, visit_id=visit.id)
    audit_row = writes.build_visit_audit_row(
        visit, "decline_reschedule", actor=coordinator, now=now, reason=note
    )
    await writes.record_change(
        db_session, visit, audit_rows=[audit_row], notifications=[notification], now=now
    )
    return visit


async def mark_visit_seen(
    db_session: AsyncSession, *, participant: Caller, visit_id: UUID, version: int, now: datetime
) -> None:
    visit = await get_visit(db_session, caller=participant, visit_id=visit_id, lock=True)
    if version == visit.version and not visit.is_seen:
        await writes.update_visit_row(db_session, visit, is_seen=True, superseded_starts_at=None)
        await writes.record_change(db_session, visit, now=now)


async def mark_participant_contacted(
    db_session: AsyncSession, *, coordinator: Caller, visit_id: UUID, version: int, now: datetime
) -> None:
    visit = await get_visit(db_session, caller=coordinator, visit_id=visit_id, lock=True)
    check_version(visit, version)
    if not visit.is_contacted:
        await writes.update_visit_row(
            db_session, visit, is_contacted=True, superseded_starts_at=None
        )
        audit_row = writes.build_visit_audit_row(visit, "contact", actor=coordinator, now=now)
        await writes.record_change(db_session, visit, audit_rows=[audit_row], now=now)

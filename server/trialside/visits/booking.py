"""Creates visits, singly or as a schedule."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from trialside.accounts.models import User
from trialside.accounts.sessions import Caller
from trialside.database import execute_statement
from trialside.documents.directions import check_directions_document
from trialside.enrolments.models import Enrolment
from trialside.errors import ConflictError, IdConflictError, NotFoundError
from trialside.notifications.service import NewNotification
from trialside.reminders.schedule import get_next_reminder_time
from trialside.studies.access import is_managed_by
from trialside.studies.models import Study
from trialside.visits import writes
from trialside.visits.changes import assign_instruction_ids, check_enrolment_active, describe_visit
from trialside.visits.models import Visit
from trialside.visits.queries import OWNER_COLUMNS, SELECT_RECORDS
from trialside.visits.schemas import VisitContent, VisitCreate, VisitOwner, VisitRecord

MAX_VISITS_PER_ENROLMENT = 1000

VISIT_COUNT = select(func.count()).where(Visit.enrolment_id == Enrolment.id).scalar_subquery()
# An account can have withdrawn enrolments in the study besides its active one.
LOCK_OWNER = (
    select(*OWNER_COLUMNS, VISIT_COUNT.label("visit_count"))
    .join_from(Enrolment, User)
    .join(Study)
    .where(
        Enrolment.study_id == bindparam("study_id"),
        Enrolment.participant_id == bindparam("participant_id"),
        is_managed_by(Enrolment.study_id, bindparam("coordinator_id")),
    )
    .order_by(Enrolment.withdrawn_at.desc().nulls_first())
    .with_for_update(of=Enrolment, key_share=True)
)


class BookableOwner(VisitOwner):
    visit_count: int


@dataclass(frozen=True)
class Booking:
    visit: VisitRecord
    reason: str | None = None


async def lock_owner(
    db_session: AsyncSession, *, coordinator: Caller, study_id: UUID, participant_id: UUID
) -> BookableOwner:
    result = await execute_statement(
        db_session,
        LOCK_OWNER,
        {"study_id": study_id, "participant_id": participant_id, "coordinator_id": coordinator.id},
    )
    row = result.first()
    if row is None:
        raise NotFoundError(f"No participant_id={participant_id} in study_id={study_id}")
    check_enrolment_active(row.enrolment_status)
    return BookableOwner.from_row(row)


def build_visit(
    owner: VisitOwner,
    content: VisitContent,
    *,
    now: datetime,
    template_id: UUID | None = None,
    window: tuple[date, date] | tuple[None, None] = (None, None),
) -> VisitRecord:
    visit = VisitRecord(
        **dict(owner),
        id=content.id,
        title=content.title,
        starts_at=content.starts_at,
        duration_min=content.duration_min,
        location=content.location,
        directions_doc_id=content.directions_doc_id,
        instructions=assign_instruction_ids(content.instructions),
        template_id=template_id,
        window_start=window[0],
        window_end=window[1],
        status="scheduled",
        version=1,
        updated_at=now,
        reply=None,
        is_seen=False,
        is_contacted=False,
        superseded_starts_at=None,
        next_reminder_at=None,
    )
    visit.next_reminder_at = get_next_reminder_time(visit, now)
    return visit


async def get_existing_visit(db_session: AsyncSession, visit: VisitRecord) -> VisitRecord:
    result = await db_session.execute(
        SELECT_RECORDS.where(Visit.id == visit.id, Visit.enrolment_id == visit.enrolment_id)
    )
    row = result.first()
    if row is None:
        raise IdConflictError(f"Another visit has id={visit.id}")
    return VisitRecord.from_row(row)


def build_creation_notification(visit: VisitRecord) -> NewNotification:
    texts = [instruction.text for instruction in visit.instructions]
    details = describe_visit(visit, "created", instruction_texts=texts)
    return NewNotification(visit, details, visit_id=visit.id)


async def record_bookings(
    db_session: AsyncSession,
    *,
    coordinator: Caller,
    owner: BookableOwner,
    bookings: Sequence[Booking],
    now: datetime,
) -> None:
    if owner.visit_count + len(bookings) > MAX_VISITS_PER_ENROLMENT:
        message = f"An enrolment has at most {MAX_VISITS_PER_ENROLMENT} visits"
        raise ConflictError(message, code="limit_reached")
    audit_rows = [
        writes.build_visit_audit_row(
            booking.visit,
            "create",
            actor=coordinator,
            now=now,
            new_values=writes.get_content(booking.visit),
            reason=booking.reason,
        )
        for booking in bookings
    ]
    notifications = [build_creation_notification(booking.visit) for booking in bookings]
    await writes.record_change(
        db_session, owner, audit_rows=audit_rows, notifications=notifications, now=now
    )


async def book_visits(
    db_session: AsyncSession,
    *,
    coordinator: Caller,
    owner: BookableOwner,
    bookings: Sequence[Booking],
    now: datetime,
) -> list[VisitRecord]:
    """Save the visits with a notification each and one push. An existing id is returned as is."""
    visits = [booking.visit for booking in bookings]
    for document_id in {visit.directions_doc_id for visit in visits}:
        await check_directions_document(
            db_session, document_id, study_id=owner.study_id, enrolment_id=owner.enrolment_id
        )
    new_ids = await writes.insert_visits(db_session, visits)
    if new_bookings := [booking for booking in bookings if booking.visit.id in new_ids]:
        await record_bookings(
            db_session, coordinator=coordinator, owner=owner, bookings=new_bookings, now=now
        )
    return [
        visit if visit.id in new_ids else await get_existing_visit(db_session, visit)
        for visit in visits
    ]


async def create_visit(
    db_session: AsyncSession, *, coordinator: Caller, request: VisitCreate, now: datetime
) -> VisitRecord:
    owner = await lock_owner(
        db_session,
        coordinator=coordinator,
        study_id=request.study_id,
        participant_id=request.participant_id,
    )
    bookings = [Booking(build_visit(owner, request, now=now))]
    [visit] = await book_visits(
        db_session, coordinator=coordinator, owner=owner, bookings=bookings, now=now
    )
    return visit

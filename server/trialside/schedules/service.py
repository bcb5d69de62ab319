from collections.abc import Sequence
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from trialside.accounts.sessions import Caller
from trialside.enrolments.queries import get_enrolment
from trialside.enrolments.service import lock_enrolment
from trialside.errors import ConflictError, NotFoundError
from trialside.schedules.proposal import get_window, propose_visit
from trialside.schedules.schemas import ProposedVisit, ScheduleCreate, ScheduledVisit
from trialside.studies.models import Study
from trialside.visit_templates.models import VisitTemplate
from trialside.visit_templates.service import list_templates
from trialside.visits.booking import Booking, book_visits, build_visit, lock_owner
from trialside.visits.changes import check_enrolment_active, check_window
from trialside.visits.models import Visit
from trialside.visits.schemas import InstructionInput, VisitContent, VisitRecord


async def list_booked_template_ids(
    db_session: AsyncSession, *, enrolment_id: UUID, ignored_visit_ids: Sequence[UUID] = ()
) -> set[UUID | None]:
    template_ids = await db_session.scalars(
        select(Visit.template_id).where(
            Visit.enrolment_id == enrolment_id,
            Visit.status != "cancelled",
            Visit.voided_at.is_(None),
            Visit.id.not_in(ignored_visit_ids),
        )
    )
    return set(template_ids)


async def check_not_booked(
    db_session: AsyncSession, *, enrolment_id: UUID, visits: Sequence[ScheduledVisit]
) -> None:
    """Refuse a proposal that a colleague has booked meanwhile. A retry has the same visit ids."""
    booked_ids = await list_booked_template_ids(
        db_session, enrolment_id=enrolment_id, ignored_visit_ids=[visit.id for visit in visits]
    )
    for visit in visits:
        if visit.template_id in booked_ids:
            message = f"Enrolment has a visit with template_id={visit.template_id}"
            raise ConflictError(message, code="version_conflict")


async def propose_schedule(
    db_session: AsyncSession,
    *,
    coordinator: Caller,
    enrolment_id: UUID,
    baseline_date: date,
    now: datetime,
) -> list[ProposedVisit]:
    enrolment = await get_enrolment(
        db_session, enrolment_id=enrolment_id, coordinator_id=coordinator.id, now=now
    )
    study = await db_session.get_one(Study, enrolment.study_id)
    booked_template_ids = await list_booked_template_ids(db_session, enrolment_id=enrolment_id)
    return [
        propose_visit(
            template,
            baseline_date=baseline_date,
            timezone=study.timezone,
            is_already_booked=template.id in booked_template_ids,
            now=now,
        )
        for template in await list_templates(db_session, study_id=study.id)
    ]


def build_content(template: VisitTemplate, item: ScheduledVisit) -> VisitContent:
    return VisitContent(
        id=item.id,
        starts_at=item.starts_at,
        title=template.title,
        duration_min=template.duration_min,
        location=template.location,
        directions_doc_id=template.directions_doc_id,
        instructions=[InstructionInput.model_validate(row) for row in template.instructions],
    )


async def lock_templates(db_session: AsyncSession, *, study_id: UUID) -> dict[UUID, VisitTemplate]:
    """The lock keeps a template from being deleted before the visits that refer to it commit."""
    templates = await db_session.scalars(
        select(VisitTemplate)
        .where(VisitTemplate.study_id == study_id)
        .with_for_update(read=True, key_share=True)
    )
    return {template.id: template for template in templates}


async def create_visits_from_templates(
    db_session: AsyncSession,
    *,
    coordinator: Caller,
    enrolment_id: UUID,
    request: ScheduleCreate,
    now: datetime,
) -> list[VisitRecord]:
    enrolment = await lock_enrolment(
        db_session, enrolment_id=enrolment_id, coordinator_id=coordinator.id
    )
    check_enrolment_active(enrolment.status)
    assert enrolment.participant_id is not None
    owner = await lock_owner(
        db_session,
        coordinator=coordinator,
        study_id=enrolment.study_id,
        participant_id=enrolment.participant_id,
    )
    await check_not_booked(db_session, enrolment_id=enrolment.id, visits=request.visits)
    templates = await lock_templates(db_session, study_id=enrolment.study_id)
    bookings = []
    for index, item in enumerate(request.visits):
        template = templates.get(item.template_id)
        if template is None:
            raise NotFoundError(f"No visit template with template_id={item.template_id}")
        visit = build_visit(
            owner,
            build_content(template, item),
            now=now,
            template_id=template.id,
            window=get_window(template, request.baseline_date),
        )
        check_window(visit, reason=item.reason, field_path=f"visits.{index}.reason")
        bookings.append(Booking(visit, item.reason))
    return await book_visits(
        db_session, coordinator=coordinator, owner=owner, bookings=bookings, now=now
    )

from collections.abc import Mapping
from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from trialside.accounts.sessions import Caller
from trialside.audit.models import AuditAction
from trialside.audit.service import find_changes, record_audit_event
from trialside.enrolments.models import Enrolment
from trialside.errors import ConflictError, IdConflictError, InvalidFieldsError, NotFoundError
from trialside.events.service import publish_invalidation
from trialside.faqs.models import Faq
from trialside.faqs.schemas import MAX_FAQS_PER_STUDY, FaqCopy, FaqCreate, FaqReorder, FaqUpdate
from trialside.studies.access import get_managed_study, is_managed_by
from trialside.studies.service import list_studies


def get_content(source: Faq | FaqCreate) -> dict[str, str]:
    return {"category": source.category, "question": source.question, "answer": source.answer}


async def list_participant_faqs(db_session: AsyncSession, *, participant_id: UUID) -> list[Faq]:
    study_ids = select(Enrolment.study_id).where(
        Enrolment.participant_id == participant_id, Enrolment.status == "active"
    )
    statement = select(Faq).where(Faq.study_id.in_(study_ids))
    return list(await db_session.scalars(statement.order_by(Faq.study_id, Faq.sort_order)))


async def list_study_faqs(
    db_session: AsyncSession, *, coordinator: Caller, study_id: UUID, lock: bool = False
) -> list[Faq]:
    await get_managed_study(db_session, study_id=study_id, coordinator_id=coordinator.id, lock=lock)
    statement = select(Faq).where(Faq.study_id == study_id).order_by(Faq.sort_order)
    return list(await db_session.scalars(statement))


async def resolve_study_id(
    db_session: AsyncSession, *, coordinator: Caller, study_id: UUID | None
) -> UUID:
    """Return study_id, or the id of the coordinator's only study if it is None."""
    if study_id is not None:
        return study_id
    studies = await list_studies(db_session, coordinator_id=coordinator.id)
    if len(studies) != 1:
        raise InvalidFieldsError({"studyId": "required"})
    return studies[0].id


async def lock_managed_faq(db_session: AsyncSession, *, coordinator: Caller, faq_id: UUID) -> Faq:
    """Return the FAQ under its study's lock, which serializes all writes to the study's FAQs."""
    study_id = await db_session.scalar(
        select(Faq.study_id).where(Faq.id == faq_id, is_managed_by(Faq.study_id, coordinator.id))
    )
    if study_id is not None:
        await get_managed_study(
            db_session, study_id=study_id, coordinator_id=coordinator.id, lock=True
        )
        if faq := await db_session.get(Faq, faq_id):
            return faq
    raise NotFoundError(f"No FAQ with faq_id={faq_id}")


async def record_change(
    db_session: AsyncSession,
    faq: Faq,
    action: AuditAction,
    *,
    coordinator: Caller,
    now: datetime,
    old_values: Mapping[str, Any] | None = None,
    new_values: Mapping[str, Any] | None = None,
) -> None:
    await record_audit_event(
        db_session,
        actor=coordinator,
        now=now,
        study_id=faq.study_id,
        entity_type="faq",
        entity_id=faq.id,
        action=action,
        old_values=old_values,
        new_values=new_values,
    )


async def publish_change(db_session: AsyncSession, *, study_id: UUID) -> None:
    await publish_invalidation(
        db_session, ["faqs", "auditEvents"], coordinators_of=study_id, participants_of=study_id
    )


async def append_faqs(
    db_session: AsyncSession,
    *,
    coordinator: Caller,
    existing_faqs: list[Faq],
    new_faqs: list[Faq],
    now: datetime,
) -> None:
    """Insert new_faqs after existing_faqs. The caller holds the study's lock."""
    if len(existing_faqs) + len(new_faqs) > MAX_FAQS_PER_STUDY:
        raise ConflictError(f"A study has at most {MAX_FAQS_PER_STUDY} FAQs", code="limit_reached")
    first_sort_order = existing_faqs[-1].sort_order + 1 if existing_faqs else 0
    for sort_order, faq in enumerate(new_faqs, first_sort_order):
        faq.sort_order = sort_order
        db_session.add(faq)
        await record_change(
            db_session, faq, "create", coordinator=coordinator, now=now, new_values=get_content(faq)
        )


async def create_faq(
    db_session: AsyncSession, *, coordinator: Caller, request: FaqCreate, now: datetime
) -> Faq:
    study_id = await resolve_study_id(
        db_session, coordinator=coordinator, study_id=request.study_id
    )
    faqs = await list_study_faqs(db_session, coordinator=coordinator, study_id=study_id, lock=True)
    if existing_faq := await db_session.get(Faq, request.id):
        if existing_faq.study_id != study_id:
            raise IdConflictError(f"Another FAQ has id={request.id}")
        return existing_faq
    faq = Faq(id=request.id, study_id=study_id, **get_content(request))
    await append_faqs(
        db_session, coordinator=coordinator, existing_faqs=faqs, new_faqs=[faq], now=now
    )
    await publish_change(db_session, study_id=study_id)
    return faq


async def copy_faqs(
    db_session: AsyncSession, *, coordinator: Caller, request: FaqCopy, now: datetime
) -> list[Faq]:
    """Copy the questions that the target study lacks, so that a retry copies nothing twice."""
    study_id = request.study_id
    faqs = await list_study_faqs(db_session, coordinator=coordinator, study_id=study_id, lock=True)
    source_faqs = await list_study_faqs(
        db_session, coordinator=coordinator, study_id=request.source_study_id
    )
    questions = {faq.question for faq in faqs}
    copies = [
        Faq(id=uuid4(), study_id=study_id, **get_content(faq))
        for faq in source_faqs
        if faq.question not in questions
    ]
    await append_faqs(
        db_session, coordinator=coordinator, existing_faqs=faqs, new_faqs=copies, now=now
    )
    await publish_change(db_session, study_id=study_id)
    return copies


async def apply_values(
    db_session: AsyncSession,
    faq: Faq,
    values: Mapping[str, Any],
    *,
    coordinator: Caller,
    now: datetime,
) -> None:
    old_values, new_values = find_changes(faq, values)
    if not new_values:
        return
    for name, value in new_values.items():
        setattr(faq, name, value)
    await record_change(
        db_session,
        faq,
        "update",
        coordinator=coordinator,
        now=now,
        old_values=old_values,
        new_values=new_values,
    )


async def update_faq(
    db_session: AsyncSession,
    *,
    coordinator: Caller,
    faq_id: UUID,
    request: FaqUpdate,
    now: datetime,
) -> Faq:
    faq = await lock_managed_faq(db_session, coordinator=coordinator, faq_id=faq_id)
    await apply_values(
        db_session, faq, request.get_provided_values(), coordinator=coordinator, now=now
    )
    await publish_change(db_session, study_id=faq.study_id)
    return faq


async def reorder_faqs(
    db_session: AsyncSession, *, coordinator: Caller, request: FaqReorder, now: datetime
) -> None:
    study_id = request.study_id
    faqs = await list_study_faqs(db_session, coordinator=coordinator, study_id=study_id, lock=True)
    if sorted(request.faq_ids) != sorted(faq.id for faq in faqs):
        message = f"faqIds must list each FAQ of study_id={study_id} once"
        raise ConflictError(message, code="version_conflict")
    for faq in faqs:
        values = {"sort_order": request.faq_ids.index(faq.id)}
        await apply_values(db_session, faq, values, coordinator=coordinator, now=now)
    await publish_change(db_session, study_id=study_id)


async def delete_faq(
    db_session: AsyncSession, *, coordinator: Caller, faq_id: UUID, now: datetime
) -> None:
    faq = await lock_managed_faq(db_session, coordinator=coordinator, faq_id=faq_id)
    await record_change(
        db_session, faq, "delete", coordinator=coordinator, now=now, old_values=get_content(faq)
    )
    await db_session.delete(faq)
    await publish_change(db_session, study_id=faq.study_id)

"""The links from visits and visit templates to a directions document."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from trialside.accounts.sessions import Caller
from trialside.audit.models import EntityType
from trialside.audit.service import record_audit_event
from trialside.documents.models import Document
from trialside.documents.schemas import DocumentRead
from trialside.enrolments.models import Enrolment
from trialside.errors import InvalidFieldsError
from trialside.events.service import publish_invalidation
from trialside.visit_templates.models import VisitTemplate
from trialside.visits.models import Visit


async def check_directions_document(
    db_session: AsyncSession,
    document_id: UUID | None,
    *,
    study_id: UUID,
    enrolment_id: UUID | None = None,
) -> None:
    """Require a document of the whole study, or one addressed to enrolment_id.

    The share lock makes a concurrent removal wait for the new link, which it then clears.
    """
    if document_id is None:
        return
    found_id = await db_session.scalar(
        select(Document.id)
        .where(
            Document.id == document_id,
            Document.study_id == study_id,
            Document.removed_at.is_(None),
            or_(Document.enrolment_id.is_(None), Document.enrolment_id == enrolment_id),
        )
        .with_for_update(read=True)
    )
    if found_id is None:
        raise InvalidFieldsError({"directionsDocId": "document_unavailable"})


async def audit_unlinking(
    db_session: AsyncSession,
    document: DocumentRead,
    entity_type: EntityType,
    entity_id: UUID,
    *,
    actor: Caller,
    now: datetime,
    enrolment_id: UUID | None = None,
    participant_number: str | None = None,
) -> None:
    await record_audit_event(
        db_session,
        actor=actor,
        now=now,
        study_id=document.study_id,
        entity_type=entity_type,
        entity_id=entity_id,
        action="update",
        enrolment_id=enrolment_id,
        participant_number=participant_number,
        old_values={"directions_doc_id": document.id},
        new_values={"directions_doc_id": None},
    )


async def unlink_visits(
    db_session: AsyncSession, document: DocumentRead, *, actor: Caller, now: datetime
) -> None:
    # By start time, the order in which a withdrawal locks them.
    locked_ids = (
        select(Visit.id)
        .where(Visit.study_id == document.study_id, Visit.directions_doc_id == document.id)
        .order_by(Visit.starts_at, Visit.id)
        .with_for_update(key_share=True)
        .correlate(None)
    )
    connection = await db_session.connection()
    result = await connection.execute(
        update(Visit)
        .where(Visit.id.in_(locked_ids), Visit.enrolment_id == Enrolment.id)
        .values(directions_doc_id=None, version=Visit.version + 1, updated_at=now)
        .returning(
            Visit.id, Visit.enrolment_id, Enrolment.participant_number, Enrolment.participant_id
        )
    )
    visits = result.all()
    for visit in visits:
        await audit_unlinking(
            db_session,
            document,
            "visit",
            visit.id,
            actor=actor,
            now=now,
            enrolment_id=visit.enrolment_id,
            participant_number=visit.participant_number,
        )
    if visits:
        await publish_invalidation(
            db_session,
            ["visits", "actionItems"],
            user_ids={visit.participant_id for visit in visits},
            coordinators_of=document.study_id,
        )


async def unlink_templates(
    db_session: AsyncSession, document: DocumentRead, *, actor: Caller, now: datetime
) -> None:
    result = await db_session.scalars(
        update(VisitTemplate)
        .filter_by(study_id=document.study_id, directions_doc_id=document.id)
        .values(directions_doc_id=None)
        .returning(VisitTemplate.id)
    )
    template_ids = result.all()
    for template_id in template_ids:
        await audit_unlinking(
            db_session, document, "visit_template", template_id, actor=actor, now=now
        )
    if template_ids:
        await publish_invalidation(
            db_session, ["visitTemplates"], coordinators_of=document.study_id
        )

"""A coordinator's changes to a document's details, and its removal."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from trialside.accounts.sessions import Caller
from trialside.audit.models import AuditAction
from trialside.audit.service import find_changes, record_audit_event
from trialside.documents.directions import unlink_templates, unlink_visits
from trialside.documents.models import Document
from trialside.documents.queries import lock_document
from trialside.documents.schemas import DocumentRead, DocumentUpdate
from trialside.events.service import publish_invalidation
from trialside.notifications.models import Notification


def get_content(document: DocumentRead) -> dict[str, Any]:
    return document.model_dump(include={"title", "category", "version", "sha256"})


async def record_document_change(
    db_session: AsyncSession,
    document: DocumentRead,
    action: AuditAction,
    *,
    actor: Caller,
    now: datetime,
    **change: Any,
) -> None:
    """Write the audit row and publish the event. change holds old_values and new_values."""
    await record_audit_event(
        db_session,
        actor=actor,
        now=now,
        study_id=document.study_id,
        entity_type="document",
        entity_id=document.id,
        action=action,
        enrolment_id=document.enrolment_id,
        participant_number=document.participant_number,
        **change,
    )
    await publish_invalidation(
        db_session,
        ["documents", "notifications", "auditEvents"],
        user_ids=[document.participant_id],
        coordinators_of=document.study_id,
        participants_of=document.study_id if document.enrolment_id is None else None,
    )


async def update_document_row(db_session: AsyncSession, document_id: UUID, **values: Any) -> None:
    await db_session.execute(update(Document).where(Document.id == document_id).values(values))


async def update_document(
    db_session: AsyncSession,
    *,
    coordinator: Caller,
    document_id: UUID,
    request: DocumentUpdate,
    now: datetime,
) -> DocumentRead:
    document = await lock_document(db_session, coordinator=coordinator, document_id=document_id)
    old_values, new_values = find_changes(document, request.get_provided_values())
    if new_values:
        await update_document_row(db_session, document_id, **new_values)
        change = {"old_values": old_values, "new_values": new_values}
        await record_document_change(
            db_session, document, "update", actor=coordinator, now=now, **change
        )
    return document.model_copy(update=new_values)


async def remove_document(
    db_session: AsyncSession, *, coordinator: Caller, document_id: UUID, now: datetime
) -> None:
    document = await lock_document(db_session, coordinator=coordinator, document_id=document_id)
    await update_document_row(db_session, document_id, removed_at=now)
    # Templates before visits, the order in which deleting a template locks them.
    await unlink_templates(db_session, document, actor=coordinator, now=now)
    await unlink_visits(db_session, document, actor=coordinator, now=now)
    # An unread notification would point to something that can no longer be opened.
    await db_session.execute(
        update(Notification)
        .where(Notification.document_id == document_id, Notification.read_at.is_(None))
        .values(read_at=now)
    )
    await record_document_change(
        db_session, document, "delete", actor=coordinator, now=now, old_values=get_content(document)
    )

"""Creates documents and versions from stored files."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from trialside.accounts.sessions import Caller
from trialside.database import insert_if_absent
from trialside.documents.models import Document, DocumentVersion
from trialside.documents.queries import get_document, lock_document
from trialside.documents.schemas import (
    MAX_DOCUMENTS_PER_STUDY,
    MAX_VERSIONS_PER_DOCUMENT,
    DocumentCreate,
    DocumentRead,
)
from trialside.documents.service import get_content, record_document_change, update_document_row
from trialside.documents.storage import StoredFile
from trialside.errors import ConflictError, IdConflictError
from trialside.notifications.service import notify_about_document
from trialside.studies.access import get_managed_study
from trialside.studies.models import Study
from trialside.visits.booking import lock_owner


async def insert_version(
    db_session: AsyncSession,
    file: StoredFile,
    *,
    upload_id: UUID,
    document_id: UUID,
    version: int,
    coordinator: Caller,
    now: datetime,
) -> bool:
    """Return False if this repeats an earlier upload of the same file to the same document."""
    is_created = await insert_if_absent(
        db_session,
        DocumentVersion,
        id=upload_id,
        document_id=document_id,
        version=version,
        file_key=file.key,
        file_name=file.name,
        mime_type=file.mime_type,
        size_bytes=file.size_bytes,
        sha256=file.sha256,
        uploaded_at=now,
        uploader_name=coordinator.display_name,
    )
    saved = await db_session.get_one(DocumentVersion, upload_id)
    if (saved.document_id, saved.sha256) != (document_id, file.sha256):
        raise IdConflictError(f"Another upload has id={upload_id}")
    # A retry replaces the first attempt's file, which is missing if its COMMIT got no reply.
    file.key = saved.file_key
    return is_created


async def notify_audience(
    db_session: AsyncSession, document: DocumentRead, *, now: datetime
) -> None:
    await notify_about_document(
        db_session,
        study=await db_session.get_one(Study, document.study_id),
        enrolment_id=document.enrolment_id,
        document_id=document.id,
        document_title=document.title,
        is_new=document.version == 1,
        now=now,
    )


async def resolve_addressee(
    db_session: AsyncSession, *, coordinator: Caller, request: DocumentCreate
) -> UUID | None:
    """Return the active enrolment of request.participant_id, or None for the whole study."""
    if request.participant_id is None:
        return None
    owner = await lock_owner(
        db_session,
        coordinator=coordinator,
        study_id=request.study_id,
        participant_id=request.participant_id,
    )
    return owner.enrolment_id


async def insert_document(
    db_session: AsyncSession, request: DocumentCreate, *, enrolment_id: UUID | None
) -> None:
    """Insert the row unless it exists. The caller holds the study's lock."""
    values = request.model_dump(include={"id", "study_id", "title", "category"})
    await insert_if_absent(db_session, Document, enrolment_id=enrolment_id, version=1, **values)
    saved = await db_session.get_one(Document, request.id)
    if (saved.study_id, saved.enrolment_id) != (request.study_id, enrolment_id) or saved.removed_at:
        raise IdConflictError(f"Another document has id={request.id}")
    document_count = await db_session.execute(
        select(func.count()).where(
            Document.study_id == request.study_id, Document.removed_at.is_(None)
        )
    )
    if document_count.scalar_one() > MAX_DOCUMENTS_PER_STUDY:
        message = f"A study has at most {MAX_DOCUMENTS_PER_STUDY} documents"
        raise ConflictError(message, code="limit_reached")


async def create_document(
    db_session: AsyncSession,
    *,
    coordinator: Caller,
    request: DocumentCreate,
    file: StoredFile,
    now: datetime,
) -> DocumentRead:
    await get_managed_study(
        db_session, study_id=request.study_id, coordinator_id=coordinator.id, lock=True
    )
    enrolment_id = await resolve_addressee(db_session, coordinator=coordinator, request=request)
    await insert_document(db_session, request, enrolment_id=enrolment_id)
    is_created = await insert_version(
        db_session,
        file,
        upload_id=request.id,
        document_id=request.id,
        version=1,
        coordinator=coordinator,
        now=now,
    )
    document = await get_document(db_session, caller=coordinator, document_id=request.id)
    if is_created:
        values = get_content(document)
        await record_document_change(
            db_session, document, "create", actor=coordinator, now=now, new_values=values
        )
        await notify_audience(db_session, document, now=now)
    return document


async def create_version(
    db_session: AsyncSession,
    *,
    coordinator: Caller,
    document_id: UUID,
    upload_id: UUID,
    file: StoredFile,
    now: datetime,
) -> DocumentRead:
    previous = await lock_document(db_session, coordinator=coordinator, document_id=document_id)
    version = previous.version + 1
    if not await insert_version(
        db_session,
        file,
        upload_id=upload_id,
        document_id=document_id,
        version=version,
        coordinator=coordinator,
        now=now,
    ):
        return previous
    if version > MAX_VERSIONS_PER_DOCUMENT:
        message = f"A document has at most {MAX_VERSIONS_PER_DOCUMENT} versions"
        raise ConflictError(message, code="limit_reached")
    await update_document_row(db_session, document_id, version=version)
    document = await get_document(db_session, caller=coordinator, document_id=document_id)
    await record_document_change(
        db_session,
        document,
        "update",
        actor=coordinator,
        now=now,
        old_values={"version": previous.version, "sha256": previous.sha256},
        new_values={"version": version, "sha256": document.sha256},
    )
    await notify_audience(db_session, document, now=now)
    return document

"""Reads documents, scoped to the caller."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, case, exists, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from trialside.accounts.models import User
from trialside.accounts.sessions import Caller
from trialside.documents.models import Document, DocumentOpening, DocumentVersion
from trialside.documents.schemas import DocumentRead
from trialside.enrolments.models import Enrolment
from trialside.errors import ConflictError, NotFoundError
from trialside.studies.access import is_managed_by

Addressee = aliased(Enrolment)

IS_CURRENT_VERSION = and_(
    DocumentVersion.document_id == Document.id, DocumentVersion.version == Document.version
)
IS_ACTIVE = Enrolment.status == "active"
IS_IN_AUDIENCE = and_(
    Enrolment.study_id == Document.study_id,
    IS_ACTIVE,
    or_(Document.enrolment_id.is_(None), Document.enrolment_id == Enrolment.id),
)
# CASE spares each personal document a scan of its study's enrolments.
AUDIENCE_COUNT = case(
    (
        Document.enrolment_id.is_(None),
        select(func.count())
        .where(Enrolment.study_id == Document.study_id, IS_ACTIVE)
        .correlate(Document)
        .scalar_subquery(),
    ),
    (Addressee.status == "active", 1),
    else_=0,
)
OPENED_COUNT = (
    select(func.count())
    .join_from(DocumentOpening, Enrolment)
    .where(DocumentOpening.version_id == DocumentVersion.id, IS_ACTIVE)
    .correlate(DocumentVersion)
)


def is_visible_to(caller: Caller) -> ColumnElement[bool]:
    is_in_scope = (
        is_managed_by(Document.study_id, caller.id)
        if caller.role == "coordinator"
        else exists().where(IS_IN_AUDIENCE, Enrolment.participant_id == caller.id)
    )
    return and_(Document.removed_at.is_(None), is_in_scope)


def select_documents(caller: Caller) -> Select[*tuple[Any, ...]]:
    """Select the columns of DocumentRead."""
    statement = (
        select(
            Document.__table__,
            *(item for item in DocumentVersion.__table__.c if item.name not in {"id", "version"}),
            Addressee.participant_id,
            Addressee.participant_number,
            User.display_name.label("participant_name"),
        )
        .join_from(Document, DocumentVersion, IS_CURRENT_VERSION)
        .outerjoin(Addressee, Addressee.id == Document.enrolment_id)
        .outerjoin(User, User.id == Addressee.participant_id)
        .where(is_visible_to(caller))
    )
    if caller.role == "participant":
        return statement
    return statement.add_columns(
        AUDIENCE_COUNT.label("audience_count"), OPENED_COUNT.label("opened_count")
    )


async def list_documents(
    db_session: AsyncSession, *, caller: Caller, study_id: UUID | None
) -> list[DocumentRead]:
    statement = select_documents(caller).order_by(DocumentVersion.uploaded_at.desc(), Document.id)
    if study_id is not None:
        statement = statement.where(Document.study_id == study_id)
    return [DocumentRead.from_row(row) for row in await db_session.execute(statement)]


async def get_document(
    db_session: AsyncSession, *, caller: Caller, document_id: UUID
) -> DocumentRead:
    await db_session.flush()
    result = await db_session.execute(select_documents(caller).where(Document.id == document_id))
    row = result.first()
    if row is None:
        raise NotFoundError(f"No document with document_id={document_id}")
    return DocumentRead.from_row(row)


async def get_visible_row(
    db_session: AsyncSession, *, caller: Caller, document_id: UUID, lock: bool = False
) -> Document:
    """Check access without the joins and counts of get_document."""
    statement = select(Document).where(Document.id == document_id, is_visible_to(caller))
    if lock:
        statement = statement.with_for_update(of=Document, key_share=True)
    row = await db_session.scalar(statement)
    if row is None:
        raise NotFoundError(f"No document with document_id={document_id}")
    return row


async def lock_document(
    db_session: AsyncSession, *, coordinator: Caller, document_id: UUID
) -> DocumentRead:
    # A separate statement, so that the read after it sees a version that committed meanwhile.
    await get_visible_row(db_session, caller=coordinator, document_id=document_id, lock=True)
    return await get_document(db_session, caller=coordinator, document_id=document_id)


async def list_versions(
    db_session: AsyncSession, *, coordinator: Caller, document_id: UUID
) -> list[DocumentVersion]:
    await get_visible_row(db_session, caller=coordinator, document_id=document_id)
    statement = select(DocumentVersion).where(DocumentVersion.document_id == document_id)
    return list(await db_session.scalars(statement.order_by(DocumentVersion.version.desc())))


async def get_version(
    db_session: AsyncSession, *, document_id: UUID, version: int
) -> DocumentVersion:
    """The caller must have checked access to document_id."""
    row = await db_session.scalar(
        select(DocumentVersion).filter_by(document_id=document_id, version=version)
    )
    if row is None:
        raise NotFoundError(f"No version={version} of document_id={document_id}")
    return row


async def get_downloadable_version(
    db_session: AsyncSession, *, caller: Caller, document_id: UUID, version: int | None
) -> DocumentVersion:
    """Return version, or the current one if it is None. A participant gets only the current."""
    document = await get_visible_row(db_session, caller=caller, document_id=document_id)
    version = version or document.version
    if caller.role == "participant" and version != document.version:
        message = f"Request has version={version}, but the document has version={document.version}"
        raise ConflictError(message, code="version_conflict")
    return await get_version(db_session, document_id=document_id, version=version)

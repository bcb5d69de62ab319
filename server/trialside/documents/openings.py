"""Records and lists who has opened a document."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from trialside.accounts.models import User
from trialside.accounts.sessions import Caller
from trialside.database import insert_if_absent
from trialside.documents import queries
from trialside.documents.models import Document, DocumentOpening, DocumentVersion
from trialside.documents.schemas import AudienceMember, OpeningCreate
from trialside.enrolments.models import Enrolment
from trialside.errors import NotFoundError
from trialside.events.service import publish_invalidation
from trialside.pagination import Page, PageRequest, fetch_page


async def record_opening(
    db_session: AsyncSession,
    *,
    participant: Caller,
    document_id: UUID,
    request: OpeningCreate,
    now: datetime,
) -> None:
    """Keep the first opening of request.version, which may have been superseded since."""
    enrolment = await db_session.scalar(
        select(Enrolment)
        .join(Document, queries.IS_IN_AUDIENCE)
        .where(
            Document.id == document_id,
            Document.removed_at.is_(None),
            Enrolment.participant_id == participant.id,
        )
    )
    if enrolment is None:
        raise NotFoundError(f"No document with document_id={document_id}")
    version = await queries.get_version(
        db_session, document_id=document_id, version=request.version
    )
    # opened_at comes from the phone's clock, so it is clamped to the possible range.
    opened_at = min(max(request.opened_at or now, version.uploaded_at), now)
    if await insert_if_absent(
        db_session,
        DocumentOpening,
        version_id=version.id,
        enrolment_id=enrolment.id,
        opened_at=opened_at,
    ):
        await publish_invalidation(db_session, ["documents"], coordinators_of=enrolment.study_id)


async def list_audience(
    db_session: AsyncSession, *, coordinator: Caller, document_id: UUID, page: PageRequest
) -> Page[AudienceMember]:
    await queries.get_document(db_session, caller=coordinator, document_id=document_id)
    statement = (
        select(
            Enrolment.id.label("enrolment_id"),
            Enrolment.participant_number,
            User.display_name.label("participant_name"),
            DocumentOpening.opened_at,
        )
        .join_from(Document, DocumentVersion, queries.IS_CURRENT_VERSION)
        .join(Enrolment, queries.IS_IN_AUDIENCE)
        .join(User, User.id == Enrolment.participant_id)
        .outerjoin(DocumentOpening, queries.IS_MEMBER_OPENING)
        .where(Document.id == document_id)
    )
    rows, next_cursor = await fetch_page(
        db_session, statement, sort_key=[Enrolment.participant_number], page=page
    )
    return Page(items=[AudienceMember.model_validate(row) for row in rows], next_cursor=next_cursor)

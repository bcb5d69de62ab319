"""Records and lists who has opened a document."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from trialside.accounts.models import User
from trialside.accounts.sessions import Caller
from trialside.database import insert_if_absent
from trialside.documents import queries
from trialside.documents.models import Document, DocumentOpening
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
    document = await queries.get_visible_row(
        db_session, caller=coordinator, document_id=document_id
    )
    version = await queries.get_version(
        db_session, document_id=document_id, version=document.version
    )
    is_own_opening = and_(
        DocumentOpening.version_id == version.id, DocumentOpening.enrolment_id == Enrolment.id
    )
    # With study_id as a constant, the index on (study_id, participant_number) gives the order.
    statement = (
        select(
            Enrolment.id.label("enrolment_id"),
            Enrolment.participant_number,
            User.display_name.label("participant_name"),
            DocumentOpening.opened_at,
        )
        .join_from(Enrolment, User)
        .outerjoin(DocumentOpening, is_own_opening)
        .where(Enrolment.study_id == document.study_id, queries.IS_ACTIVE)
    )
    if document.enrolment_id is not None:
        statement = statement.where(Enrolment.id == document.enrolment_id)
    rows, next_cursor = await fetch_page(
        db_session, statement, sort_key=[Enrolment.participant_number], page=page
    )
    return Page(items=[AudienceMember.from_row(row) for row in rows], next_cursor=next_cursor)

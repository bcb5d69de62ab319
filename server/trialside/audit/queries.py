from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from trialside.audit.models import AuditEvent
from trialside.audit.schemas import AuditEventRead
from trialside.pagination import Page, PageRequest, fetch_page
from trialside.visits.models import Visit

VISIT_TITLE = select(Visit.title).where(Visit.id == AuditEvent.entity_id).label("visit_title")


async def list_audit_events(
    db_session: AsyncSession,
    *,
    study_id: UUID,
    page: PageRequest,
    visit_id: UUID | None = None,
    enrolment_id: UUID | None = None,
    is_descending: bool = True,
) -> Page[AuditEventRead]:
    statement = select(AuditEvent.__table__, VISIT_TITLE).where(AuditEvent.study_id == study_id)
    if visit_id is not None:
        statement = statement.where(AuditEvent.entity_id == visit_id)
    if enrolment_id is not None:
        statement = statement.where(AuditEvent.enrolment_id == enrolment_id)
    rows, next_cursor = await fetch_page(
        db_session, statement, sort_key=[AuditEvent.id], page=page, is_descending=is_descending
    )
    return Page(items=[AuditEventRead.from_row(row) for row in rows], next_cursor=next_cursor)

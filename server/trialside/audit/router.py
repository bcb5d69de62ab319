from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import StreamingResponse

from trialside.audit import queries
from trialside.audit.export import stream_audit_csv
from trialside.audit.schemas import AuditEventRead
from trialside.dependencies import Context, CurrentCoordinator, ReadSession, StudyIdQuery
from trialside.pagination import Page, RequestedPage
from trialside.studies.access import get_managed_study

router = APIRouter(tags=["audit"])


@router.get("/audit-events")
async def list_audit_events(
    study_id: StudyIdQuery,
    coordinator: CurrentCoordinator,
    db_session: ReadSession,
    page: RequestedPage,
    visit_id: Annotated[UUID | None, Query(alias="visitId")] = None,
    enrolment_id: Annotated[UUID | None, Query(alias="enrolmentId")] = None,
) -> Page[AuditEventRead]:
    """Return a study's history, newest first. An enrolment's history includes its visits."""
    await get_managed_study(db_session, study_id=study_id, coordinator_id=coordinator.id)
    return await queries.list_audit_events(
        db_session, study_id=study_id, page=page, visit_id=visit_id, enrolment_id=enrolment_id
    )


@router.get(
    "/studies/{study_id}/audit-events/export",
    response_class=StreamingResponse,
    responses={200: {"content": {"text/csv": {"schema": {"type": "string"}}}}},
)
async def export_audit_events(
    study_id: UUID, coordinator: CurrentCoordinator, context: Context, db_session: ReadSession
) -> StreamingResponse:
    """Return a study's whole history as CSV, oldest first."""
    study = await get_managed_study(db_session, study_id=study_id, coordinator_id=coordinator.id)
    return StreamingResponse(
        stream_audit_csv(context.database, study_id=study.id, timezone=study.timezone),
        media_type="text/csv",
        headers={"Content-Disposition": 'attachment; filename="audit-trail.csv"'},
    )

"""GET /visits, which serves both roles."""

from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response, status
from starlette.routing import Match, Route
from starlette.types import Scope

from trialside.dependencies import (
    CurrentUser,
    ReadSession,
    get_caller,
    get_claims,
    get_context,
    read_credentials,
)
from trialside.errors import InvalidFieldsError
from trialside.pagination import RequestedPage
from trialside.schemas import Instant
from trialside.studies.access import get_managed_study
from trialside.visits.plan import VisitPage, read_plan
from trialside.visits.queries import list_study_visits

router = APIRouter(prefix="/visits", tags=["visits"])


class RouteWithoutQuery(Route):
    def matches(self, scope: Scope) -> tuple[Match, Scope]:
        return (Match.NONE, {}) if scope.get("query_string") else super().matches(scope)


async def get_plan(request: Request) -> Response:
    context = await get_context(request)
    credentials = await read_credentials(request)
    claims = get_claims(context, credentials)
    if claims.role != "participant":
        await get_caller(request, credentials)
        raise InvalidFieldsError({"studyId": "required"})
    if_none_match = request.headers.get("If-None-Match", "")
    plan = await read_plan(context, session_id=claims.session_id, if_none_match=if_none_match)
    headers = {"ETag": plan.etag}
    if plan.visits is None:
        return Response(status_code=status.HTTP_304_NOT_MODIFIED, headers=headers)
    content = plan.visits.model_dump_json(by_alias=True)
    return Response(content, media_type="application/json", headers=headers)


# The app's polls skip list_visits, so they do not pay for its parameters and dependencies.
plan_route = RouteWithoutQuery("/visits", get_plan)


@router.get("", response_model=VisitPage, responses={304: {"description": "Not modified"}})
async def list_visits(
    request: Request,
    caller: CurrentUser,
    db_session: ReadSession,
    page: RequestedPage,
    study_id: Annotated[UUID | None, Query(alias="studyId")] = None,
    enrolment_id: Annotated[UUID | None, Query(alias="enrolmentId")] = None,
    starts_from: Annotated[Instant | None, Query(alias="from")] = None,
    starts_before: Annotated[Instant | None, Query(alias="to")] = None,
    order: Literal["asc", "desc"] = "asc",
) -> VisitPage | Response:
    """Return visits by start time.

    A participant gets all of theirs with an ETag, or 304 if If-None-Match has it; the parameters
    do not apply. A coordinator gets one page of the study `studyId`.
    """
    if caller.role == "participant":
        return await get_plan(request)
    if study_id is None:
        raise InvalidFieldsError({"studyId": "required"})
    return await list_study_visits(
        db_session,
        study=await get_managed_study(db_session, study_id=study_id, coordinator_id=caller.id),
        enrolment_id=enrolment_id,
        starts_from=starts_from,
        starts_before=starts_before,
        is_descending=order == "desc",
        page=page,
    )

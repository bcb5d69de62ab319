import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

from fastapi import FastAPI

from trialside import health
from trialside.account_security.router import router as account_security_router
from trialside.accounts.router import router as accounts_router
from trialside.action_items.router import router as action_items_router
from trialside.audit.router import router as audit_router
from trialside.body_limit import BodyLimitMiddleware
from trialside.clock import Clock, get_utc_now
from trialside.context import AppContext
from trialside.database import Database
from trialside.documents.router import router as documents_router
from trialside.documents.upload_router import router as document_uploads_router
from trialside.enrolments.router import router as enrolments_router
from trialside.error_handlers import ErrorResponse, register_error_handlers
from trialside.events.hub import EventHub
from trialside.events.listener import forward_events
from trialside.events.router import router as events_router
from trialside.faqs.router import router as faqs_router
from trialside.gateways.protocols import Gateways
from trialside.no_store import NoStoreMiddleware
from trialside.notifications.router import router as notifications_router
from trialside.schedules.router import router as schedules_router
from trialside.settings import Settings
from trialside.studies.router import router as studies_router
from trialside.team.router import router as team_router
from trialside.visit_replies.router import router as visit_replies_router
from trialside.visit_templates.router import router as visit_templates_router
from trialside.visits.list_router import plan_route
from trialside.visits.list_router import router as visit_list_router
from trialside.visits.router import router as visits_router

# Routes are tried in order, so the busiest come first.
ROUTERS = [
    visit_list_router,
    visits_router,
    health.router,
    accounts_router,
    account_security_router,
    team_router,
    studies_router,
    enrolments_router,
    visit_replies_router,
    notifications_router,
    visit_templates_router,
    schedules_router,
    action_items_router,
    audit_router,
    documents_router,
    document_uploads_router,
    faqs_router,
    events_router,
]
ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorResponse, "description": "The request was refused"},
    503: {"model": ErrorResponse, "description": "A dependency is unavailable"},
}


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    listener = asyncio.create_task(forward_events(context.database, context.event_hub))
    yield
    listener.cancel()
    await asyncio.wait([listener])
    await context.database.close_connections()


def create_api() -> FastAPI:
    """Return the routes without a context, which is enough to generate the OpenAPI document."""
    app = FastAPI(
        title="Trialside",
        version="1.0.0",
        lifespan=run_lifespan,
        responses=ERROR_RESPONSES,
        generate_unique_id_function=lambda route: route.name,
        docs_url=None,
        redoc_url=None,
    )
    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.router.routes.append(plan_route)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_context(settings: Settings, gateways: Gateways, clock: Clock) -> AppContext:
    database = Database(settings.database_url, pool_size=settings.database_pool_size)
    return AppContext(settings, gateways, clock, database, EventHub())


def create_app(settings: Settings, gateways: Gateways, clock: Clock = get_utc_now) -> FastAPI:
    app = create_api()
    app.state.context = create_context(settings, gateways, clock)
    return app

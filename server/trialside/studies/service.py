from datetime import datetime, time, timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from pydantic.alias_generators import to_camel
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from trialside.accounts.sessions import Caller
from trialside.audit.service import find_changes, record_audit_event
from trialside.database import insert_if_absent
from trialside.enrolments.models import Enrolment
from trialside.errors import ConflictError, IdConflictError
from trialside.events.service import publish_invalidation
from trialside.phones import parse_phone
from trialside.studies.access import get_managed_study, is_managed_by
from trialside.studies.models import Study, StudyCoordinator
from trialside.studies.schemas import StudyCreate, StudySummary, StudyUpdate
from trialside.visits.models import Visit

MAX_STUDIES_PER_COORDINATOR = 500
PHONE_FIELDS = ("contact_phone", "emergency_phone")


def parse_phone_fields(values: dict[str, Any], *, timezone: str) -> dict[str, Any]:
    return values | {
        name: parse_phone(values[name], timezone=timezone, field_name=to_camel(name))
        for name in PHONE_FIELDS
        if name in values
    }


async def list_studies(db_session: AsyncSession, *, coordinator_id: UUID) -> list[Study]:
    statement = select(Study).where(is_managed_by(Study.id, coordinator_id))
    return list(await db_session.scalars(statement.order_by(func.lower(Study.name), Study.id)))


async def create_study(
    db_session: AsyncSession, *, coordinator: Caller, request: StudyCreate, now: datetime
) -> Study:
    values = parse_phone_fields(request.model_dump(exclude={"id"}), timezone=request.timezone)
    is_created = await insert_if_absent(db_session, Study, id=request.id, created_at=now, **values)
    if not is_created:
        if await db_session.get(StudyCoordinator, (request.id, coordinator.id)) is None:
            raise IdConflictError(f"Another study has id={request.id}")
        return await db_session.get_one(Study, request.id)
    studies = await list_studies(db_session, coordinator_id=coordinator.id)
    if len(studies) >= MAX_STUDIES_PER_COORDINATOR:
        message = f"A coordinator manages at most {MAX_STUDIES_PER_COORDINATOR} studies"
        raise ConflictError(message, code="limit_reached")
    db_session.add(StudyCoordinator(study_id=request.id, user_id=coordinator.id))
    await record_audit_event(
        db_session,
        actor=coordinator,
        now=now,
        study_id=request.id,
        entity_type="study",
        entity_id=request.id,
        action="create",
        new_values=values,
    )
    await publish_invalidation(db_session, ["studies"], user_ids=[coordinator.id])
    return await db_session.get_one(Study, request.id)


async def update_study(
    db_session: AsyncSession,
    *,
    coordinator: Caller,
    study_id: UUID,
    request: StudyUpdate,
    now: datetime,
) -> Study:
    study = await get_managed_study(
        db_session, study_id=study_id, coordinator_id=coordinator.id, lock=True
    )
    timezone = request.timezone or study.timezone
    values = parse_phone_fields(request.get_provided_values(), timezone=timezone)
    old_values, new_values = find_changes(study, values)
    if not new_values:
        return study
    for name, value in new_values.items():
        setattr(study, name, value)
    await record_audit_event(
        db_session,
        actor=coordinator,
        now=now,
        study_id=study_id,
        entity_type="study",
        entity_id=study_id,
        action="update",
        old_values=old_values,
        new_values=new_values,
    )
    await publish_invalidation(
        db_session,
        ["studies", "me", "visits", "actionItems", "auditEvents"],
        coordinators_of=study_id,
        participants_of=study_id,
    )
    return study


async def summarize_study(db_session: AsyncSession, *, study: Study, now: datetime) -> StudySummary:
    """Count enrolments, and the visits of the study's current day that are not cancelled."""
    zone = ZoneInfo(study.timezone)
    day_start = datetime.combine(now.astimezone(zone).date(), time.min, zone)
    today_visit_count = select(func.count()).where(
        Visit.study_id == study.id,
        Visit.starts_at >= day_start,
        Visit.starts_at < day_start + timedelta(days=1),
        Visit.status != "cancelled",
        Visit.voided_at.is_(None),
    )
    counts = await db_session.execute(
        select(
            func.count().filter(Enrolment.status == "active").label("active_count"),
            func.count().filter(Enrolment.status == "invited").label("invited_count"),
            today_visit_count.scalar_subquery().label("today_visit_count"),
        ).where(Enrolment.study_id == study.id)
    )
    return StudySummary.model_validate(counts.one())

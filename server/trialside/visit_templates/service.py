from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_snake
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from trialside.accounts.sessions import Caller
from trialside.audit.models import AuditAction
from trialside.audit.service import find_changes, record_audit_event
from trialside.database import insert_if_absent
from trialside.documents.directions import check_directions_document
from trialside.errors import ConflictError, IdConflictError, NotFoundError
from trialside.events.service import publish_invalidation
from trialside.schemas import ApiModel
from trialside.studies.access import get_managed_study, is_managed_by
from trialside.visit_templates.models import VisitTemplate
from trialside.visit_templates.schemas import (
    MAX_TEMPLATES_PER_STUDY,
    VisitTemplateCreate,
    VisitTemplateRead,
    VisitTemplateUpdate,
)


def get_column_values(model: ApiModel, *, exclude_unset: bool = False) -> dict[str, Any]:
    """Instructions keep camelCase keys, which is also their form in the audit trail."""
    values = model.model_dump(
        by_alias=True, exclude={"id", "study_id"}, exclude_unset=exclude_unset
    )
    return {to_snake(name): value for name, value in values.items()}


async def list_templates(db_session: AsyncSession, *, study_id: UUID) -> list[VisitTemplate]:
    templates = await db_session.scalars(
        select(VisitTemplate)
        .where(VisitTemplate.study_id == study_id)
        .order_by(VisitTemplate.day_offset, VisitTemplate.start_time, VisitTemplate.id)
    )
    return list(templates)


async def lock_template(
    db_session: AsyncSession, *, template_id: UUID, coordinator_id: UUID
) -> VisitTemplate:
    template = await db_session.scalar(
        select(VisitTemplate)
        .where(
            VisitTemplate.id == template_id, is_managed_by(VisitTemplate.study_id, coordinator_id)
        )
        .with_for_update()
    )
    if template is None:
        raise NotFoundError(f"No visit template with template_id={template_id}")
    return template


async def record_template_change(
    db_session: AsyncSession,
    template: VisitTemplate,
    action: AuditAction,
    *,
    actor: Caller,
    now: datetime,
    **change: Any,
) -> None:
    await record_audit_event(
        db_session,
        actor=actor,
        now=now,
        study_id=template.study_id,
        entity_type="visit_template",
        entity_id=template.id,
        action=action,
        **change,
    )
    await publish_invalidation(
        db_session, ["visitTemplates", "auditEvents"], coordinators_of=template.study_id
    )


async def create_template(
    db_session: AsyncSession, *, coordinator: Caller, request: VisitTemplateCreate, now: datetime
) -> VisitTemplate:
    study = await get_managed_study(
        db_session, study_id=request.study_id, coordinator_id=coordinator.id, lock=True
    )
    await check_directions_document(db_session, request.directions_doc_id, study_id=study.id)
    values = get_column_values(request)
    is_created = await insert_if_absent(
        db_session, VisitTemplate, id=request.id, study_id=study.id, **values
    )
    template = await db_session.get_one(VisitTemplate, request.id)
    if template.study_id != study.id:
        raise IdConflictError(f"Another visit template has id={request.id}")
    if not is_created:
        return template
    template_count = await db_session.execute(
        select(func.count()).where(VisitTemplate.study_id == study.id)
    )
    if template_count.scalar_one() > MAX_TEMPLATES_PER_STUDY:
        message = f"A study has at most {MAX_TEMPLATES_PER_STUDY} visit templates"
        raise ConflictError(message, code="limit_reached")
    await record_template_change(
        db_session, template, "create", actor=coordinator, now=now, new_values=values
    )
    return template


async def update_template(
    db_session: AsyncSession,
    *,
    coordinator: Caller,
    template_id: UUID,
    request: VisitTemplateUpdate,
    now: datetime,
) -> VisitTemplate:
    template = await lock_template(
        db_session, template_id=template_id, coordinator_id=coordinator.id
    )
    old_values, new_values = find_changes(template, get_column_values(request, exclude_unset=True))
    if not new_values:
        return template
    await check_directions_document(
        db_session, new_values.get("directions_doc_id"), study_id=template.study_id
    )
    for name, value in new_values.items():
        setattr(template, name, value)
    change = {"old_values": old_values, "new_values": new_values}
    await record_template_change(
        db_session, template, "update", actor=coordinator, now=now, **change
    )
    return template


async def delete_template(
    db_session: AsyncSession, *, coordinator: Caller, template_id: UUID, now: datetime
) -> None:
    template = await lock_template(
        db_session, template_id=template_id, coordinator_id=coordinator.id
    )
    old_values = get_column_values(VisitTemplateRead.model_validate(template))
    await record_template_change(
        db_session, template, "delete", actor=coordinator, now=now, old_values=old_values
    )
    await db_session.delete(template)

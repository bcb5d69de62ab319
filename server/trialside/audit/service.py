from collections.abc import Mapping
from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python
from sqlalchemy import insert
from sqlalchemy.ext.asyncio import AsyncSession

from trialside.accounts.models import User
from trialside.accounts.sessions import Caller
from trialside.audit.models import AuditAction, AuditEvent, EntityType

INSERT_AUDIT_EVENT = insert(AuditEvent).inline()


def find_changes(
    entity: object, values: Mapping[str, Any]
) -> tuple[dict[str, Any], dict[str, Any]]:
    """Return (old_values, new_values) for the values that differ from entity's attributes."""
    new_values = {name: value for name, value in values.items() if getattr(entity, name) != value}
    return {name: getattr(entity, name) for name in new_values}, new_values


def serialize_values(values: Mapping[str, Any] | None) -> dict[str, Any] | None:
    if values is None:
        return None
    return {to_camel(name): to_jsonable_python(value) for name, value in values.items()}


async def record_audit_event(
    db_session: AsyncSession,
    *,
    actor: Caller | User,
    now: datetime,
    study_id: UUID,
    entity_type: EntityType,
    entity_id: UUID,
    action: AuditAction,
    enrolment_id: UUID | None = None,
    participant_number: str | None = None,
    old_values: Mapping[str, Any] | None = None,
    new_values: Mapping[str, Any] | None = None,
    reason: str | None = None,
) -> None:
    """Append to the trail. The values must hold no code and no participant's contact data."""
    connection = await db_session.connection()
    await connection.execute(
        INSERT_AUDIT_EVENT,
        {
            "created_at": now,
            "study_id": study_id,
            "actor_id": actor.id,
            "actor_role": actor.role,
            "actor_name": actor.display_name if actor.role == "coordinator" else participant_number,
            "entity_type": entity_type,
            "entity_id": entity_id,
            "action": action,
            "enrolment_id": enrolment_id,
            "participant_number": participant_number,
            "old_values": serialize_values(old_values),
            "new_values": serialize_values(new_values),
            "reason": reason,
        },
    )

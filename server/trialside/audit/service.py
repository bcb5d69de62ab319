from collections.abc import Mapping
from datetime import datetime
from typing import Any, NotRequired, TypedDict, Unpack
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy.ext.asyncio import AsyncSession

from trialside.accounts.models import User
from trialside.accounts.sessions import Caller
from trialside.audit.models import AuditAction, AuditEvent, EntityType
from trialside.database import build_json_insert, execute_statement

INSERT_AUDIT_EVENTS = build_json_insert(AuditEvent)


class AuditFields(TypedDict):
    """old_values and new_values must hold no code and no participant's contact data."""

    actor: Caller | User
    now: datetime
    study_id: UUID
    entity_type: EntityType
    entity_id: UUID
    action: AuditAction
    enrolment_id: NotRequired[UUID | None]
    participant_number: NotRequired[str | None]
    old_values: NotRequired[Mapping[str, Any] | None]
    new_values: NotRequired[Mapping[str, Any] | None]
    reason: NotRequired[str | None]


def find_changes(
    entity: object, values: Mapping[str, Any]
) -> tuple[dict[str, Any], dict[str, Any]]:
    """Return (old_values, new_values) for the values that differ from entity's attributes."""
    new_values = {name: value for name, value in values.items() if getattr(entity, name) != value}
    return {name: getattr(entity, name) for name in new_values}, new_values


def convert_keys(values: Mapping[str, Any] | None) -> dict[str, Any] | None:
    if values is None:
        return None
    return {to_camel(name): value for name, value in values.items()}


def build_audit_row(**fields: Unpack[AuditFields]) -> dict[str, Any]:
    actor = fields["actor"]
    participant_number = fields.get("participant_number")
    return {
        "created_at": fields["now"],
        "study_id": fields["study_id"],
        "actor_id": actor.id,
        "actor_role": actor.role,
        "actor_name": actor.display_name if actor.role == "coordinator" else participant_number,
        "entity_type": fields["entity_type"],
        "entity_id": fields["entity_id"],
        "action": fields["action"],
        "enrolment_id": fields.get("enrolment_id"),
        "participant_number": participant_number,
        "old_values": convert_keys(fields.get("old_values")),
        "new_values": convert_keys(fields.get("new_values")),
        "reason": fields.get("reason"),
    }


async def record_audit_event(db_session: AsyncSession, **fields: Unpack[AuditFields]) -> None:
    rows = [build_audit_row(**fields)]
    await execute_statement(db_session, INSERT_AUDIT_EVENTS, {"audit_events": rows})

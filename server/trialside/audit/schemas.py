from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import Field

from trialside.accounts.models import Role
from trialside.audit.models import AuditAction, EntityType
from trialside.schemas import ApiModel


class AuditEventRead(ApiModel):
    id: int
    created_at: datetime
    actor_name: str
    actor_role: Role
    entity_type: EntityType
    entity_id: UUID
    action: AuditAction
    participant_number: str | None
    visit_title: str | None = Field(description="The current title, if the entity is a visit.")
    old_values: dict[str, Any] | None
    new_values: dict[str, Any] | None
    reason: str | None

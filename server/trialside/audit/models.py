from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import BigInteger, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from trialside.accounts.models import Role
from trialside.database import Base

EntityType = Literal["study", "enrolment", "visit", "visit_template", "document", "faq", "team"]
AuditAction = Literal[
    "create",
    "update",
    "delete",
    "redeem",
    "reissue",
    "withdraw",
    "void",
    "confirm",
    "request_reschedule",
    "decline_reschedule",
    "contact",
    "invite",
    "join",
    "remove",
]


class AuditEvent(Base):
    """Append-only: triggers refuse UPDATE, DELETE and TRUNCATE.

    It has no foreign keys, because a row outlives whatever it describes.
    """

    __tablename__ = "audit_events"
    __table_args__ = (
        Index(None, "study_id", "id"),
        Index(None, "entity_id", "id"),
        Index(None, "enrolment_id", "id", postgresql_where=text("enrolment_id IS NOT NULL")),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(always=True), primary_key=True)
    created_at: Mapped[datetime]
    study_id: Mapped[UUID]
    actor_id: Mapped[UUID]
    actor_role: Mapped[Role]
    # A coordinator's display name, or a participant's number.
    actor_name: Mapped[str]
    entity_type: Mapped[EntityType]
    entity_id: Mapped[UUID]
    action: Mapped[AuditAction]
    enrolment_id: Mapped[UUID | None]
    participant_number: Mapped[str | None]
    old_values: Mapped[dict[str, Any] | None]
    new_values: Mapped[dict[str, Any] | None]
    reason: Mapped[str | None]

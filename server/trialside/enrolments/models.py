from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from trialside.database import Base

EnrolmentStatus = Literal["invited", "active", "withdrawn"]
SmsStatus = Literal["queued", "sent", "failed", "unavailable"]


class Enrolment(Base):
    __tablename__ = "enrolments"
    __table_args__ = (
        CheckConstraint("status IN ('invited', 'active', 'withdrawn')", name="status"),
        Index(None, "study_id", "participant_number"),
        Index(
            "uq_enrolments_participant_number",
            "study_id",
            text("lower(participant_number)"),
            unique=True,
        ),
        Index(
            "uq_enrolments_active_participant",
            "participant_id",
            "study_id",
            unique=True,
            postgresql_where=text("status = 'active'"),
        ),
        Index(None, "study_id", "code_expires_at", postgresql_where=text("status = 'invited'")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    study_id: Mapped[UUID] = mapped_column(ForeignKey("studies.id"))
    participant_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    participant_number: Mapped[str]
    status: Mapped[EnrolmentStatus]
    # Kept after redemption, so that the same account can repeat a request whose response was lost.
    code: Mapped[str] = mapped_column(unique=True)
    code_expires_at: Mapped[datetime]
    phone: Mapped[str | None]
    sms_status: Mapped[SmsStatus | None]
    withdrawn_at: Mapped[datetime | None]
    created_at: Mapped[datetime]

from datetime import date, datetime
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from trialside.database import Base

VisitStatus = Literal["scheduled", "rescheduled", "cancelled", "completed", "missed"]
OPEN_STATUSES = ("scheduled", "rescheduled")

# Literal SQL rather than bound parameters, so that prepared statements match the partial indexes.
IS_OPEN = text("visits.status IN ('scheduled', 'rescheduled') AND visits.voided_at IS NULL")
HAS_RESCHEDULE_REQUEST = text("visits.reply ->> 'kind' = 'reschedule_requested'")


class Visit(Base):
    __tablename__ = "visits"
    __table_args__ = (
        CheckConstraint(
            "status IN ('scheduled', 'rescheduled', 'cancelled', 'completed', 'missed')",
            name="status",
        ),
        Index(None, "study_id", "starts_at", "id"),
        Index(None, "enrolment_id", "starts_at"),
        Index(None, "next_reminder_at", postgresql_where=text("next_reminder_at IS NOT NULL")),
        Index("ix_visits_open", "study_id", "starts_at", postgresql_where=IS_OPEN),
        Index("ix_visits_reschedule_requests", "study_id", postgresql_where=HAS_RESCHEDULE_REQUEST),
        Index(
            None,
            "study_id",
            "superseded_starts_at",
            postgresql_where=text("superseded_starts_at IS NOT NULL"),
        ),
        Index(None, "template_id", postgresql_where=text("template_id IS NOT NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    study_id: Mapped[UUID] = mapped_column(ForeignKey("studies.id"))
    enrolment_id: Mapped[UUID] = mapped_column(ForeignKey("enrolments.id"))
    title: Mapped[str]
    starts_at: Mapped[datetime]
    duration_min: Mapped[int]
    location: Mapped[str]
    status: Mapped[VisitStatus]
    directions_doc_id: Mapped[UUID | None] = mapped_column(ForeignKey("documents.id"))
    template_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("visit_templates.id", ondelete="SET NULL")
    )
    window_start: Mapped[date | None]
    window_end: Mapped[date | None]
    version: Mapped[int]
    updated_at: Mapped[datetime]
    # A serialized VisitReply.
    reply: Mapped[dict[str, Any] | None]
    # Whether the participant opened, or was told by phone about, the latest notified change.
    is_seen: Mapped[bool]
    is_contacted: Mapped[bool]
    # After an unacknowledged move, the earliest former start at which the participant may arrive.
    superseded_starts_at: Mapped[datetime | None]
    # The earliest due time that has no notification row yet; null when none remains.
    next_reminder_at: Mapped[datetime | None]
    voided_at: Mapped[datetime | None]


class Instruction(Base):
    __tablename__ = "instructions"

    visit_id: Mapped[UUID] = mapped_column(ForeignKey("visits.id"), primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    position: Mapped[int]
    text: Mapped[str]
    remind_offset_min: Mapped[int]

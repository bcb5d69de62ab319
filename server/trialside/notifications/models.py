from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from trialside.database import Base

NotificationKind = Literal[
    "new_appointment", "appointment_change", "instruction", "reminder", "document"
]


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "enrolment_id", "sequence"),
        Index("ix_notifications_unread", "enrolment_id", postgresql_where=text("read_at IS NULL")),
        Index(None, "document_id", postgresql_where=text("document_id IS NOT NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    # Orders rows that share a created_at, such as those of one booked schedule.
    sequence: Mapped[int] = mapped_column(BigInteger, Identity(always=True))
    enrolment_id: Mapped[UUID] = mapped_column(ForeignKey("enrolments.id"))
    kind: Mapped[NotificationKind]
    title: Mapped[str]
    body: Mapped[str]
    visit_id: Mapped[UUID | None] = mapped_column(ForeignKey("visits.id"))
    document_id: Mapped[UUID | None] = mapped_column(ForeignKey("documents.id"))
    # A serialized NotificationDetails.
    details: Mapped[dict[str, Any]]
    created_at: Mapped[datetime]
    read_at: Mapped[datetime | None]

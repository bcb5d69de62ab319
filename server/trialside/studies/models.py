from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from trialside.database import Base


class Study(Base):
    __tablename__ = "studies"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    sponsor_ref: Mapped[str]
    timezone: Mapped[str]
    contact_phone: Mapped[str | None]
    contact_email: Mapped[str | None]
    emergency_phone: Mapped[str | None]
    visit_reminders_enabled: Mapped[bool]
    created_at: Mapped[datetime]


class StudyCoordinator(Base):
    __tablename__ = "study_coordinators"

    study_id: Mapped[UUID] = mapped_column(ForeignKey("studies.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)

from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from trialside.database import Base


class VisitTemplate(Base):
    __tablename__ = "visit_templates"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    study_id: Mapped[UUID] = mapped_column(ForeignKey("studies.id"), index=True)
    title: Mapped[str]
    day_offset: Mapped[int]
    window_before_days: Mapped[int]
    window_after_days: Mapped[int]
    # HH:mm in the study's time zone.
    start_time: Mapped[str]
    duration_min: Mapped[int]
    location: Mapped[str]
    directions_doc_id: Mapped[UUID | None] = mapped_column(ForeignKey("documents.id"))
    # Serialized InstructionContent objects, copied into each booked visit.
    instructions: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)

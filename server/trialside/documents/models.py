from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from trialside.database import Base

DocumentCategory = Literal["consent", "information_sheet", "directions", "other"]
MimeType = Literal["application/pdf", "image/png", "image/jpeg"]


class Document(Base):
    __tablename__ = "documents"
    __table_args__ = (
        CheckConstraint(
            "category IN ('consent', 'information_sheet', 'directions', 'other')", name="category"
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    study_id: Mapped[UUID] = mapped_column(ForeignKey("studies.id"), index=True)
    # Null for the whole study. An enrolment outlives its account, so deleting an account
    # never widens the audience.
    enrolment_id: Mapped[UUID | None] = mapped_column(ForeignKey("enrolments.id"), index=True)
    title: Mapped[str]
    category: Mapped[DocumentCategory]
    version: Mapped[int]
    removed_at: Mapped[datetime | None]


class DocumentVersion(Base):
    """Immutable. The row and its file remain after the document is removed."""

    __tablename__ = "document_versions"
    __table_args__ = (UniqueConstraint("document_id", "version"),)

    # The client-generated id of the upload; version 1 has the document's id.
    id: Mapped[UUID] = mapped_column(primary_key=True)
    document_id: Mapped[UUID] = mapped_column(ForeignKey("documents.id"))
    version: Mapped[int]
    file_key: Mapped[str]
    file_name: Mapped[str]
    mime_type: Mapped[MimeType]
    size_bytes: Mapped[int]
    sha256: Mapped[str]
    uploaded_at: Mapped[datetime]
    uploader_name: Mapped[str]


class DocumentOpening(Base):
    """The first time that a participant opened a version."""

    __tablename__ = "document_openings"

    version_id: Mapped[UUID] = mapped_column(ForeignKey("document_versions.id"), primary_key=True)
    enrolment_id: Mapped[UUID] = mapped_column(ForeignKey("enrolments.id"), primary_key=True)
    opened_at: Mapped[datetime]

from datetime import datetime
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field

from trialside.documents.models import DocumentCategory, MimeType
from trialside.schemas import ApiModel, Instant, Name, PatchModel

MAX_DOCUMENTS_PER_STUDY = 2000
MAX_VERSIONS_PER_DOCUMENT = 100


class VersionCreate(ApiModel):
    id: UUID
    file: UploadFile = Field(description="PDF, PNG or JPEG, at most 25 MB")


class DocumentCreate(VersionCreate):
    study_id: UUID
    title: Name
    category: DocumentCategory
    participant_id: UUID | None = Field(default=None, description="Omitted for the whole study")


class DocumentUpdate(PatchModel):
    title: Name | None = None
    category: DocumentCategory | None = None


class FileRead(ApiModel):
    version: int
    file_name: str
    mime_type: MimeType
    size_bytes: int
    sha256: str
    uploaded_at: datetime


class VersionRead(FileRead):
    uploader_name: str


class DocumentRead(FileRead):
    """A document with the file of its current version."""

    id: UUID
    study_id: UUID
    title: str
    category: DocumentCategory
    enrolment_id: UUID | None = Field(description="Null for the whole study")
    participant_id: UUID | None
    participant_number: str | None
    participant_name: str | None
    audience_count: int | None = Field(default=None, description="Null for a participant")
    opened_count: int | None = Field(default=None, description="Null for a participant")


class OpeningCreate(ApiModel):
    version: int = Field(ge=1, le=MAX_VERSIONS_PER_DOCUMENT)
    opened_at: Instant | None = Field(default=None, description="When it was opened offline")


class AudienceMember(ApiModel):
    enrolment_id: UUID
    participant_number: str
    participant_name: str
    opened_at: datetime | None

from datetime import datetime
from typing import Annotated
from uuid import UUID

from trialside.codes import Code
from trialside.enrolments.models import EnrolmentStatus, SmsStatus
from trialside.phones import PhoneText
from trialside.schemas import ApiModel, StorableText, constrain_text
from trialside.studies.schemas import StudyRead


class EnrolmentCreate(ApiModel):
    id: UUID
    study_id: UUID
    participant_number: Annotated[str, constrain_text(32), StorableText]
    phone: PhoneText = None
    send_sms: bool = False


class EnrolmentUpdate(ApiModel):
    phone: PhoneText


class ReissueRequest(ApiModel):
    send_sms: bool = False


class RedeemRequest(ApiModel):
    code: Code


class EnrolmentRead(ApiModel):
    """An enrolment as its study's coordinators see it."""

    id: UUID
    study_id: UUID
    participant_id: UUID | None
    display_name: str | None
    participant_number: str
    status: EnrolmentStatus
    code: str | None
    code_expires_at: datetime
    phone: str | None
    next_visit_at: datetime | None
    withdrawn_at: datetime | None
    created_at: datetime
    sms_status: SmsStatus | None


class ParticipantEnrolment(ApiModel):
    """An enrolment as its participant sees it."""

    id: UUID
    study_id: UUID
    participant_number: str
    status: EnrolmentStatus
    withdrawn_at: datetime | None
    study: StudyRead

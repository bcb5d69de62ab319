from datetime import datetime
from uuid import UUID

from trialside.accounts.schemas import RegisterRequest
from trialside.codes import Code
from trialside.schemas import ApiModel, Email


class InvitationCreate(ApiModel):
    id: UUID
    email: Email


class InvitationRedemption(ApiModel):
    code: Code


class InvitationRegistration(RegisterRequest):
    code: Code


class InvitationRead(ApiModel):
    id: UUID
    email: str
    expires_at: datetime


class TeamMember(ApiModel):
    id: UUID
    display_name: str
    email: str


class Team(ApiModel):
    members: list[TeamMember]
    invitations: list[InvitationRead]

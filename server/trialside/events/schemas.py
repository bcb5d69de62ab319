from typing import Literal
from uuid import UUID

from pydantic import BaseModel

EVENT_CHANNEL = "trialside_events"

Resource = Literal[
    "me",
    "studies",
    "enrolments",
    "visits",
    "notifications",
    "documents",
    "faqs",
    "visitTemplates",
    "actionItems",
    "team",
    "auditEvents",
]


class ChannelMessage(BaseModel):
    """The payload of one NOTIFY, addressed to the sockets of one user."""

    user_id: UUID
    resources: list[str] = []
    revoked_session_ids: list[UUID] = []


class InvalidationEvent(BaseModel):
    type: Literal["invalidate"] = "invalidate"
    resources: list[str]


class AuthenticationMessage(BaseModel):
    token: str

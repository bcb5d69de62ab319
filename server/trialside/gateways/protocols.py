"""Interfaces of the delivery channels."""

from dataclasses import dataclass
from typing import Protocol, TypeVar
from uuid import UUID

from trialside.schemas import ApiModel


class GatewayError(Exception):
    """The gateway did not accept a message. The text contains none of the message's content."""


class PushMessage(ApiModel):
    id: UUID
    user_id: UUID
    push_token: str
    title: str
    body: str
    visit_id: UUID | None
    notification_id: UUID


class SmsMessage(ApiModel):
    id: UUID
    phone: str
    body: str


class MailMessage(ApiModel):
    recipient: str
    subject: str
    body: str


Message_contra = TypeVar("Message_contra", contravariant=True)


class Gateway(Protocol[Message_contra]):
    async def send(self, message: Message_contra) -> None:
        """Return once message is accepted, or raise GatewayError."""


PushGateway = Gateway[PushMessage]
SmsGateway = Gateway[SmsMessage]
MailGateway = Gateway[MailMessage]


@dataclass(frozen=True)
class Gateways:
    """None means that the operator has not configured the channel."""

    push: PushGateway | None = None
    sms: SmsGateway | None = None
    mail: MailGateway | None = None

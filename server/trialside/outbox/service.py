"""Adds deliveries to the outbox, in the transaction of the write that causes them."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import insert
from sqlalchemy.ext.asyncio import AsyncSession

from trialside.outbox.models import Channel, OutboxMessage
from trialside.schemas import Language

INSERT_MESSAGE = insert(OutboxMessage)


class PushPayload(BaseModel):
    notification_id: UUID
    # Greater than 1 when one push announces a whole schedule.
    visit_count: int = 1


class SmsPayload(BaseModel):
    enrolment_id: UUID
    code: str
    language: Language


async def enqueue_messages(
    db_session: AsyncSession,
    channel: Channel,
    payloads: Sequence[PushPayload | SmsPayload],
    *,
    now: datetime,
) -> None:
    rows = [
        {"channel": channel, "payload": payload.model_dump(mode="json"), "next_attempt_at": now}
        for payload in payloads
    ]
    if rows:
        connection = await db_session.connection()
        await connection.execute(INSERT_MESSAGE, rows)

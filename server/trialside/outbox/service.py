"""Adds deliveries to the outbox, in the transaction of the write that causes them."""

from collections.abc import Iterable
from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from pydantic import BaseModel
from sqlalchemy.ext.asyncio import AsyncSession

from trialside.database import build_json_insert, execute_statement
from trialside.outbox.models import Channel, OutboxMessage
from trialside.schemas import Language

INSERT_OUTBOX_MESSAGES = build_json_insert(OutboxMessage)


class PushPayload(BaseModel):
    notification_id: UUID
    # Greater than 1 when one push announces a whole schedule.
    visit_count: int = 1


class SmsPayload(BaseModel):
    enrolment_id: UUID
    code: str
    language: Language


def build_outbox_rows(
    channel: Channel, payloads: Iterable[PushPayload | SmsPayload], now: datetime
) -> list[dict[str, Any]]:
    return [
        {
            "id": uuid4(),
            "channel": channel,
            "payload": payload,
            "attempt_count": 0,
            "next_attempt_at": now,
        }
        for payload in payloads
    ]


async def enqueue_messages(db_session: AsyncSession, rows: list[dict[str, Any]]) -> None:
    await execute_statement(db_session, INSERT_OUTBOX_MESSAGES, {"outbox_messages": rows})

"""Drains the outbox. Delivery is at least once: a crash before the commit repeats a message id."""

import asyncio
from datetime import datetime, timedelta
from typing import Any, Literal

import structlog
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from trialside.enrolments.models import SmsStatus
from trialside.gateways.protocols import Gateway, Gateways, PushMessage, SmsMessage
from trialside.outbox.models import OutboxMessage
from trialside.outbox.push import build_push
from trialside.outbox.service import PushPayload, SmsPayload
from trialside.outbox.sms import build_sms, save_sms_status

logger = structlog.get_logger()

BATCH_SIZE = 50
FIRST_RETRY_DELAY_SECONDS = 5
MAX_RETRY_DELAY_SECONDS = 900
# About a day for a push. About 10 minutes for an SMS, whose sender is waiting for the result.
MAX_ATTEMPTS = {"push": 100, "sms": 8}

Outcome = Literal["sent", "failed", "unavailable", "obsolete"]


def get_retry_delay(attempt_count: int) -> timedelta:
    seconds = FIRST_RETRY_DELAY_SECONDS * 2 ** (attempt_count - 1)
    return timedelta(seconds=min(seconds, MAX_RETRY_DELAY_SECONDS))


async def build_message(
    db_session: AsyncSession, row: OutboxMessage, now: datetime
) -> PushMessage | SmsMessage | None:
    if row.channel == "push":
        return await build_push(db_session, message_id=row.id, payload=PushPayload(**row.payload))
    return await build_sms(
        db_session, message_id=row.id, payload=SmsPayload(**row.payload), now=now
    )


async def send_message(
    gateway: Gateway[Any] | None, message: PushMessage | SmsMessage | None, timeout_seconds: float
) -> Outcome:
    if message is None:
        return "obsolete"
    if gateway is None:
        return "unavailable"
    try:
        await asyncio.wait_for(gateway.send(message), timeout_seconds)
    # Any escaping exception would roll back the batch and repeat its delivered messages.
    except Exception as error:
        logger.warning(
            "delivery_failed", message_id=str(message.id), error_type=type(error).__name__
        )
        return "failed"
    return "sent"


async def save_outcome(
    db_session: AsyncSession, row: OutboxMessage, outcome: Outcome, now: datetime
) -> None:
    row.attempt_count += 1
    if outcome == "failed" and row.attempt_count < MAX_ATTEMPTS[row.channel]:
        row.next_attempt_at = now + get_retry_delay(row.attempt_count)
        return
    await db_session.delete(row)
    if row.channel == "sms":
        status: SmsStatus | None = None if outcome == "obsolete" else outcome
        await save_sms_status(db_session, payload=SmsPayload(**row.payload), status=status)


async def deliver_outbox_batch(
    db_session: AsyncSession, *, gateways: Gateways, timeout_seconds: float, now: datetime
) -> int:
    """Claim and send up to BATCH_SIZE due messages, and return how many were claimed."""
    claimed = await db_session.scalars(
        select(OutboxMessage)
        .where(OutboxMessage.next_attempt_at <= now)
        .order_by(OutboxMessage.next_attempt_at)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    rows = claimed.all()
    messages = [await build_message(db_session, row, now) for row in rows]
    outcomes = await asyncio.gather(
        *(
            send_message(getattr(gateways, row.channel), message, timeout_seconds)
            for row, message in zip(rows, messages, strict=True)
        )
    )
    for row, outcome in zip(rows, outcomes, strict=True):
        await save_outcome(db_session, row, outcome, now)
    return len(rows)

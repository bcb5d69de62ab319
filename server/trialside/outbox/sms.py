from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from trialside.enrolments.models import Enrolment, SmsStatus
from trialside.events.service import publish_invalidation
from trialside.gateways.protocols import SmsMessage
from trialside.outbox.service import SmsPayload

SMS_BODIES = {
    "en": "Your Trialside code is {code}. Enter it in the Trialside app within 14 days.",
    "es": "Su código de Trialside es {code}. Escríbalo en la aplicación antes de 14 días.",
}


async def build_sms(
    db_session: AsyncSession, *, message_id: UUID, payload: SmsPayload, now: datetime
) -> SmsMessage | None:
    """Return the message, or None if the code can no longer be redeemed."""
    phone = await db_session.scalar(
        select(Enrolment.phone).where(
            Enrolment.id == payload.enrolment_id,
            Enrolment.code == payload.code,
            Enrolment.status == "invited",
            Enrolment.code_expires_at > now,
        )
    )
    if phone is None:
        return None
    body = SMS_BODIES[payload.language].format(code=payload.code)
    return SmsMessage(id=message_id, phone=phone, body=body)


async def save_sms_status(
    db_session: AsyncSession, *, payload: SmsPayload, status: SmsStatus | None
) -> None:
    study_id = await db_session.scalar(
        update(Enrolment)
        .where(Enrolment.id == payload.enrolment_id, Enrolment.code == payload.code)
        .values(sms_status=status)
        .returning(Enrolment.study_id)
    )
    await publish_invalidation(db_session, ["enrolments"], coordinators_of=study_id)

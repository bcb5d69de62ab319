"""A coordinator's operations on enrolments."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from trialside.accounts.sessions import Caller
from trialside.audit.models import AuditAction
from trialside.audit.service import record_audit_event
from trialside.codes import generate_code
from trialside.context import AppContext
from trialside.database import insert_if_absent
from trialside.enrolments.models import Enrolment
from trialside.enrolments.schemas import EnrolmentCreate
from trialside.errors import ConflictError, IdConflictError, InvalidFieldsError, NotFoundError
from trialside.events.service import publish_invalidation
from trialside.outbox.service import SmsPayload, build_outbox_rows, enqueue_messages
from trialside.phones import parse_phone
from trialside.rate_limits.quotas import get_sms_quotas
from trialside.rate_limits.service import consume_quotas
from trialside.studies.access import get_managed_study, is_managed_by
from trialside.studies.models import Study
from trialside.visits.service import cancel_future_visits

CODE_LIFETIME = timedelta(days=14)


async def lock_enrolment(
    db_session: AsyncSession, *, enrolment_id: UUID, coordinator_id: UUID
) -> Enrolment:
    enrolment = await db_session.scalar(
        select(Enrolment)
        .where(Enrolment.id == enrolment_id, is_managed_by(Enrolment.study_id, coordinator_id))
        .with_for_update(key_share=True)
    )
    if enrolment is None:
        raise NotFoundError(f"No enrolment with enrolment_id={enrolment_id}")
    return enrolment


async def record_enrolment_change(
    db_session: AsyncSession,
    enrolment: Enrolment,
    action: AuditAction,
    *,
    actor: Caller,
    now: datetime,
    **change: Any,
) -> None:
    """Audit and publish a change. change holds any of old_values, new_values and reason."""
    await record_audit_event(
        db_session,
        actor=actor,
        now=now,
        study_id=enrolment.study_id,
        entity_type="enrolment",
        entity_id=enrolment.id,
        action=action,
        enrolment_id=enrolment.id,
        participant_number=enrolment.participant_number,
        **change,
    )
    await publish_invalidation(
        db_session,
        ["enrolments", "studies", "documents", "actionItems", "auditEvents"],
        coordinators_of=enrolment.study_id,
    )
    if enrolment.participant_id is not None:
        await publish_invalidation(
            db_session,
            ["me", "visits", "notifications", "documents", "faqs"],
            user_ids=[enrolment.participant_id],
        )


async def generate_unused_code(db_session: AsyncSession) -> str:
    while True:
        code = generate_code()
        if await db_session.scalar(select(Enrolment.id).where(Enrolment.code == code)) is None:
            return code


async def enqueue_code_sms(
    db_session: AsyncSession,
    enrolment: Enrolment,
    *,
    coordinator: Caller,
    context: AppContext,
    now: datetime,
) -> None:
    """The text is in the coordinator's language, because the participant has no account yet."""
    if enrolment.phone is None:
        raise InvalidFieldsError({"phone": "required"})
    if context.gateways.sms is None:
        enrolment.sms_status = "unavailable"
        return
    await consume_quotas(
        context, get_sms_quotas(phone=enrolment.phone, coordinator_id=coordinator.id)
    )
    enrolment.sms_status = "queued"
    payload = SmsPayload(
        enrolment_id=enrolment.id, code=enrolment.code, language=coordinator.language
    )
    await enqueue_messages(db_session, build_outbox_rows("sms", [payload], now))


async def create_enrolment(
    db_session: AsyncSession,
    *,
    coordinator: Caller,
    request: EnrolmentCreate,
    context: AppContext,
    now: datetime,
) -> None:
    study = await get_managed_study(
        db_session, study_id=request.study_id, coordinator_id=coordinator.id
    )
    is_created = await insert_if_absent(
        db_session,
        Enrolment,
        id=request.id,
        study_id=study.id,
        participant_number=request.participant_number,
        status="invited",
        code=await generate_unused_code(db_session),
        code_expires_at=now + CODE_LIFETIME,
        phone=parse_phone(request.phone, timezone=study.timezone, field_name="phone"),
        created_at=now,
    )
    enrolment = await db_session.get(Enrolment, request.id)
    if enrolment is None:
        message = "The study has an enrolment with this participantNumber"
        raise ConflictError(message, code="participant_number_taken")
    if enrolment.study_id != study.id:
        raise IdConflictError(f"Another enrolment has id={request.id}")
    if not is_created:
        return
    if request.send_sms:
        await enqueue_code_sms(
            db_session, enrolment, coordinator=coordinator, context=context, now=now
        )
    new_values = {"participant_number": enrolment.participant_number, "status": "invited"}
    await record_enrolment_change(
        db_session, enrolment, "create", actor=coordinator, now=now, new_values=new_values
    )


async def update_phone(
    db_session: AsyncSession,
    enrolment: Enrolment,
    *,
    coordinator: Caller,
    phone_text: str | None,
    now: datetime,
) -> None:
    study = await db_session.get_one(Study, enrolment.study_id)
    phone = parse_phone(phone_text, timezone=study.timezone, field_name="phone")
    if phone != enrolment.phone:
        enrolment.phone = phone
        # A queued text goes to the new number. Any other status describes the old one.
        if enrolment.sms_status != "queued":
            enrolment.sms_status = None
        # The audit row has no values: contact data must stay erasable.
        await record_enrolment_change(db_session, enrolment, "update", actor=coordinator, now=now)


async def reissue_code(
    db_session: AsyncSession,
    enrolment: Enrolment,
    *,
    coordinator: Caller,
    send_sms: bool,
    context: AppContext,
    now: datetime,
) -> None:
    if enrolment.status != "invited":
        message = f"Enrolment has status={enrolment.status}"
        raise ConflictError(message, code="enrolment_not_invited")
    enrolment.code = await generate_unused_code(db_session)
    enrolment.code_expires_at = now + CODE_LIFETIME
    enrolment.sms_status = None
    if send_sms:
        await enqueue_code_sms(
            db_session, enrolment, coordinator=coordinator, context=context, now=now
        )
    await record_enrolment_change(db_session, enrolment, "reissue", actor=coordinator, now=now)


async def withdraw_enrolment(
    db_session: AsyncSession, enrolment: Enrolment, *, actor: Caller, reason: str, now: datetime
) -> None:
    """Withdraw a locked enrolment and cancel its future visits. Repeating it changes nothing."""
    if enrolment.status == "withdrawn":
        return
    old_values = {"status": enrolment.status}
    enrolment.status = "withdrawn"
    enrolment.withdrawn_at = now
    await db_session.flush()
    await cancel_future_visits(
        db_session, actor=actor, enrolment_id=enrolment.id, reason=reason, now=now
    )
    await record_enrolment_change(
        db_session,
        enrolment,
        "withdraw",
        actor=actor,
        now=now,
        old_values=old_values,
        new_values={"status": "withdrawn"},
        reason=reason,
    )

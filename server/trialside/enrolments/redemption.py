from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from trialside.accounts.models import User
from trialside.accounts.sessions import Caller
from trialside.enrolments.models import Enrolment
from trialside.enrolments.queries import list_participant_enrolments
from trialside.enrolments.schemas import ParticipantEnrolment
from trialside.enrolments.service import record_enrolment_change
from trialside.errors import CodeExpiredError, ConflictError, NotFoundError


async def activate_enrolment(
    db_session: AsyncSession, enrolment: Enrolment, *, participant: Caller, now: datetime
) -> None:
    if enrolment.code_expires_at <= now:
        raise CodeExpiredError("Code expired")
    active_enrolment_id = await db_session.scalar(
        select(Enrolment.id).where(
            Enrolment.participant_id == participant.id,
            Enrolment.study_id == enrolment.study_id,
            Enrolment.status == "active",
        )
    )
    if active_enrolment_id is not None:
        raise ConflictError("Account is active in this study", code="already_enrolled")
    enrolment.status = "active"
    enrolment.participant_id = participant.id
    await record_enrolment_change(
        db_session,
        enrolment,
        "redeem",
        actor=participant,
        now=now,
        old_values={"status": "invited"},
        new_values={"status": "active"},
    )


async def redeem_code(
    db_session: AsyncSession, *, participant: Caller, code: str, now: datetime
) -> ParticipantEnrolment:
    # The user's lock orders two codes for one study; the enrolment's, two users for one code.
    await db_session.execute(
        select(User.id).where(User.id == participant.id).with_for_update(key_share=True)
    )
    enrolment = await db_session.scalar(
        select(Enrolment)
        .where(Enrolment.code == code, Enrolment.status != "withdrawn")
        .with_for_update(key_share=True)
    )
    if enrolment is None or enrolment.participant_id not in (None, participant.id):
        raise NotFoundError("No enrolment with this code")
    if enrolment.status == "invited":
        await activate_enrolment(db_session, enrolment, participant=participant, now=now)
    enrolments = await list_participant_enrolments(db_session, participant_id=participant.id)
    return next(item for item in enrolments if item.id == enrolment.id)

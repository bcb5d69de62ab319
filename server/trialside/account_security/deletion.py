from datetime import datetime

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from trialside.accounts.models import User, UserSession
from trialside.accounts.sessions import Caller, revoke_sessions
from trialside.enrolments.models import Enrolment
from trialside.enrolments.service import withdraw_enrolment
from trialside.events.service import publish_invalidation
from trialside.studies.access import is_managed_by
from trialside.studies.models import Study
from trialside.team.models import StudyInvitation
from trialside.team.service import remove_member

WITHDRAWAL_REASON = "Account deleted"


async def leave_teams(db_session: AsyncSession, *, caller: Caller, now: datetime) -> None:
    study_ids = await db_session.scalars(
        select(Study.id)
        .where(is_managed_by(Study.id, caller.id))
        .order_by(Study.id)
        .with_for_update(key_share=True)
    )
    for study_id in study_ids.all():
        await remove_member(
            db_session, actor=caller, study_id=study_id, member_id=caller.id, now=now
        )


async def unlink_enrolments(db_session: AsyncSession, *, caller: Caller, now: datetime) -> None:
    enrolments = await db_session.scalars(
        select(Enrolment)
        .where(Enrolment.participant_id == caller.id)
        .order_by(Enrolment.id)
        .with_for_update(key_share=True)
    )
    for enrolment in enrolments.all():
        await withdraw_enrolment(
            db_session, enrolment, actor=caller, reason=WITHDRAWAL_REASON, now=now
        )
        enrolment.participant_id = None
        enrolment.phone = None
        enrolment.sms_status = None
        await publish_invalidation(
            db_session, ["enrolments", "visits"], coordinators_of=enrolment.study_id
        )


async def delete_account(db_session: AsyncSession, *, caller: Caller, now: datetime) -> None:
    """Delete the user's row and contact data. Enrolments, visits and audit events remain."""
    await leave_teams(db_session, caller=caller, now=now)
    await unlink_enrolments(db_session, caller=caller, now=now)
    await revoke_sessions(db_session, UserSession.user_id == caller.id)
    email = await db_session.scalar(delete(User).where(User.id == caller.id).returning(User.email))
    await db_session.execute(delete(StudyInvitation).where(StudyInvitation.email == email))

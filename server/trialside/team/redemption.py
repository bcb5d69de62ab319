"""Joining a team with an invitation code."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from trialside.accounts.models import User
from trialside.context import AppContext
from trialside.database import insert_if_absent
from trialside.digests import compute_digest
from trialside.errors import CodeExpiredError, InvalidFieldsError
from trialside.studies.models import Study, StudyCoordinator
from trialside.team.models import StudyInvitation
from trialside.team.service import lock_study, record_team_change


async def lock_invitation(
    db_session: AsyncSession, *, context: AppContext, email: str, code: str
) -> StudyInvitation:
    """Return the invitation that email received with code, with its study locked."""
    statement = select(StudyInvitation).where(
        StudyInvitation.email == email,
        StudyInvitation.code_digest == compute_digest(code, context.settings.token_secret),
        StudyInvitation.status != "unsent",
    )
    invitation = await db_session.scalar(statement)
    if invitation is not None:
        await lock_study(db_session, study_id=invitation.study_id)
        # It may have been cancelled or accepted while the lock was awaited.
        invitation = await db_session.scalar(statement.execution_options(populate_existing=True))
    if invitation is None:
        raise InvalidFieldsError({"code": "invalid_code"})
    if invitation.status == "pending" and invitation.expires_at <= context.clock():
        raise CodeExpiredError(f"The invitation with id={invitation.id} has expired")
    return invitation


async def accept_invitation(
    db_session: AsyncSession, *, invitee: User, invitation: StudyInvitation, now: datetime
) -> Study:
    """Add invitee to the team. A used code succeeds only while invitee is still a member."""
    study_id = invitation.study_id
    if invitation.status == "pending":
        invitation.status = "accepted"
        await insert_if_absent(db_session, StudyCoordinator, study_id=study_id, user_id=invitee.id)
        await record_team_change(
            db_session,
            actor=invitee,
            now=now,
            study_id=study_id,
            entity_id=invitation.id,
            action="join",
            new_values={"display_name": invitee.display_name},
        )
    elif await db_session.get(StudyCoordinator, (study_id, invitee.id)) is None:
        raise InvalidFieldsError({"code": "invalid_code"})
    return await db_session.get_one(Study, study_id)

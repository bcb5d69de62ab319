"""Creating and cancelling invitations.

Creation takes two transactions with the mail between them. Nothing is sent before its code is
committed, and nothing is listed, audited or replaced unless the mail was accepted.
"""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from trialside.accounts.models import User
from trialside.accounts.sessions import Caller
from trialside.codes import generate_code
from trialside.context import AppContext
from trialside.digests import compute_digest
from trialside.errors import ConflictError, IdConflictError, NotFoundError
from trialside.gateways.protocols import GatewayError, MailGateway, MailMessage
from trialside.mail import MailUnavailableError, build_invitation_mail
from trialside.studies.access import get_managed_study
from trialside.studies.models import Study
from trialside.team.models import StudyInvitation
from trialside.team.schemas import InvitationCreate
from trialside.team.service import get_team, record_team_change

INVITATION_LIFETIME = timedelta(days=7)
MAX_TEAM_SIZE = 100


async def find_sent_invitation(
    db_session: AsyncSession, *, study_id: UUID, request: InvitationCreate
) -> StudyInvitation | None:
    """Return the invitation of an earlier request with the same id, if its mail was sent."""
    invitation = await db_session.get(StudyInvitation, request.id)
    if invitation is None:
        return None
    if invitation.study_id != study_id:
        raise IdConflictError(f"Another invitation has id={request.id}")
    if invitation.status == "unsent":
        return None
    if invitation.email != request.email:
        raise IdConflictError(f"The invitation with id={request.id} has another email")
    return invitation


async def check_invitable(
    db_session: AsyncSession, *, study_id: UUID, email: str, invitee: User | None
) -> None:
    if invitee is not None and invitee.role == "participant":
        raise ConflictError("email belongs to a participant account", code="participant_account")
    team = await get_team(db_session, study_id=study_id)
    if any(member.email == email for member in team.members):
        raise ConflictError("email belongs to a member of the team", code="already_member")
    other_invitations = [invitation for invitation in team.invitations if invitation.email != email]
    if len(team.members) + len(other_invitations) >= MAX_TEAM_SIZE:
        message = f"A team has at most {MAX_TEAM_SIZE} members and invitations"
        raise ConflictError(message, code="limit_reached")


async def prepare_invitation(
    db_session: AsyncSession,
    *,
    context: AppContext,
    inviter: Caller,
    study: Study,
    request: InvitationCreate,
) -> MailMessage:
    """Save an unsent invitation with a new code, and return its mail."""
    invitee = await db_session.scalar(select(User).where(User.email == request.email))
    await check_invitable(db_session, study_id=study.id, email=request.email, invitee=invitee)
    code = generate_code()
    await db_session.merge(
        StudyInvitation(
            id=request.id,
            study_id=study.id,
            inviter_id=inviter.id,
            email=request.email,
            code_digest=compute_digest(code, context.settings.token_secret),
            status="unsent",
            expires_at=context.clock() + INVITATION_LIFETIME,
        )
    )
    return build_invitation_mail(
        recipient=request.email,
        language=(invitee or inviter).language,
        code=code,
        lifetime=INVITATION_LIFETIME,
        inviter_name=inviter.display_name,
        study_name=study.name,
    )


async def send_invitation_mail(gateway: MailGateway, mail: MailMessage) -> None:
    try:
        await gateway.send(mail)
    except GatewayError as error:
        raise MailUnavailableError(str(error)) from error


async def get_invitation(
    db_session: AsyncSession, *, coordinator: Caller, study_id: UUID, invitation_id: UUID
) -> StudyInvitation:
    """Lock the study and return its invitation, or raise NotFoundError."""
    await get_managed_study(db_session, study_id=study_id, coordinator_id=coordinator.id, lock=True)
    invitation = await db_session.get(StudyInvitation, invitation_id, populate_existing=True)
    if invitation is None or invitation.study_id != study_id or invitation.status == "accepted":
        raise NotFoundError(f"No invitation with invitation_id={invitation_id}")
    return invitation


async def mark_invitation_sent(
    db_session: AsyncSession, *, inviter: Caller, invitation: StudyInvitation, now: datetime
) -> None:
    """Make invitation the only valid one for its study and email."""
    if invitation.status != "unsent":
        return
    invitation.status = "pending"
    await db_session.execute(
        delete(StudyInvitation)
        .filter_by(study_id=invitation.study_id, email=invitation.email)
        .where(StudyInvitation.id != invitation.id)
    )
    await record_team_change(
        db_session,
        actor=inviter,
        now=now,
        study_id=invitation.study_id,
        entity_id=invitation.id,
        action="invite",
    )


async def cancel_invitation(
    db_session: AsyncSession, *, coordinator: Caller, invitation: StudyInvitation, now: datetime
) -> None:
    await db_session.delete(invitation)
    await record_team_change(
        db_session,
        actor=coordinator,
        now=now,
        study_id=invitation.study_id,
        entity_id=invitation.id,
        action="delete",
    )

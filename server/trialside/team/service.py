"""Members of a study's team. Callers lock the study's row before they change its team."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from trialside.accounts.models import User
from trialside.accounts.sessions import Caller
from trialside.audit.models import AuditAction
from trialside.audit.service import record_audit_event
from trialside.errors import ConflictError, NotFoundError
from trialside.events.service import publish_invalidation
from trialside.studies.models import Study, StudyCoordinator
from trialside.team.models import StudyInvitation
from trialside.team.schemas import InvitationRead, Team, TeamMember


async def lock_study(db_session: AsyncSession, *, study_id: UUID) -> Study:
    return await db_session.get_one(Study, study_id, with_for_update={"key_share": True})


async def get_team(db_session: AsyncSession, *, study_id: UUID) -> Team:
    members = await db_session.scalars(
        select(User)
        .join(StudyCoordinator)
        .where(StudyCoordinator.study_id == study_id)
        .order_by(func.lower(User.display_name), User.id)
    )
    invitations = await db_session.scalars(
        select(StudyInvitation)
        .where(StudyInvitation.study_id == study_id, StudyInvitation.status == "pending")
        .order_by(StudyInvitation.email)
    )
    return Team(
        members=[TeamMember.model_validate(member) for member in members],
        invitations=[InvitationRead.model_validate(invitation) for invitation in invitations],
    )


async def record_team_change(
    db_session: AsyncSession,
    *,
    actor: Caller | User,
    now: datetime,
    study_id: UUID,
    entity_id: UUID,
    action: AuditAction,
    old_values: dict[str, Any] | None = None,
    new_values: dict[str, Any] | None = None,
) -> None:
    """Audit the change and publish it. No email is recorded: the trail cannot be erased."""
    await record_audit_event(
        db_session,
        actor=actor,
        now=now,
        study_id=study_id,
        entity_type="team",
        entity_id=entity_id,
        action=action,
        old_values=old_values,
        new_values=new_values,
    )
    await publish_invalidation(
        db_session, ["team", "studies", "auditEvents"], coordinators_of=study_id
    )


async def remove_member(
    db_session: AsyncSession, *, actor: Caller, study_id: UUID, member_id: UUID, now: datetime
) -> None:
    """Remove a member and the invitations that they sent, through which they could return."""
    members = (await get_team(db_session, study_id=study_id)).members
    member = next((member for member in members if member.id == member_id), None)
    if member is None:
        raise NotFoundError(f"No team member with user_id={member_id}")
    if len(members) == 1:
        message = f"The study with study_id={study_id} has no other coordinator"
        raise ConflictError(message, code="last_coordinator")
    # Before the delete, so that the member is among the recipients of the event.
    await record_team_change(
        db_session,
        actor=actor,
        now=now,
        study_id=study_id,
        entity_id=member_id,
        action="remove",
        old_values={"display_name": member.display_name},
    )
    await db_session.execute(
        delete(StudyCoordinator).filter_by(study_id=study_id, user_id=member_id)
    )
    await db_session.execute(
        delete(StudyInvitation).filter_by(study_id=study_id, inviter_id=member_id)
    )

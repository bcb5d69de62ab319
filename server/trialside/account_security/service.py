from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from trialside.account_security.models import PasswordResetCode
from trialside.accounts.models import User, UserSession
from trialside.accounts.passwords import hash_password, verify_password
from trialside.accounts.sessions import Caller, revoke_sessions
from trialside.context import AppContext
from trialside.errors import ForbiddenError
from trialside.events.service import publish_invalidation
from trialside.rate_limits.quotas import get_password_check_quotas
from trialside.rate_limits.service import limit_failures


async def lock_verified_user(
    db_session: AsyncSession, *, context: AppContext, caller: Caller, password: str
) -> User:
    """Return the caller's row, locked against other password changes, if password is correct."""
    async with limit_failures(context, get_password_check_quotas(user_id=caller.id)):
        user = await db_session.scalar(
            select(User).where(User.id == caller.id).with_for_update(key_share=True)
        )
        if user is None or not await verify_password(password, user.password_hash):
            # Not 401, which would sign the caller out.
            raise ForbiddenError("Password is incorrect", code="wrong_password")
        return user


async def revoke_other_sessions(
    db_session: AsyncSession, *, user_id: UUID, kept_session_id: UUID | None
) -> None:
    """Also clear the push token, which may be a revoked phone's; a kept phone registers again."""
    await db_session.execute(update(User).where(User.id == user_id).values(push_token=None))
    await revoke_sessions(
        db_session, UserSession.user_id == user_id, UserSession.id != kept_session_id
    )
    await publish_invalidation(db_session, ["me"], user_ids=[user_id])


async def replace_password(
    db_session: AsyncSession, *, user: User, password: str, kept_session_id: UUID | None
) -> None:
    user.password_hash = await hash_password(password)
    await db_session.execute(delete(PasswordResetCode).where(PasswordResetCode.user_id == user.id))
    await revoke_other_sessions(db_session, user_id=user.id, kept_session_id=kept_session_id)

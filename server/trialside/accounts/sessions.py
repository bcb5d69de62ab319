from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

from pydantic import SecretStr
from sqlalchemy import ColumnElement, Executable, Row, bindparam, delete, select, update
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from trialside.accounts.models import Role, User, UserSession
from trialside.accounts.tokens import TokenClaims, encode_access_token
from trialside.errors import UnauthorizedError
from trialside.events.service import publish_revocation
from trialside.schemas import Language

# A participant's session is extended by use; a coordinator's is not.
SESSION_LIFETIMES = {"participant": timedelta(days=90), "coordinator": timedelta(hours=12)}
MIN_EXTENSION = timedelta(hours=1)


@dataclass(frozen=True)
class Caller:
    id: UUID
    role: Role
    display_name: str
    language: Language
    session_id: UUID
    session_expires_at: datetime


SELECT_CALLER = (
    select(
        User.id, User.role, User.display_name, User.language, UserSession.id, UserSession.expires_at
    )
    .join_from(UserSession, User)
    .where(UserSession.id == bindparam("session_id"), UserSession.expires_at > bindparam("now"))
)


async def start_session(
    db_session: AsyncSession, *, user: User, secret: SecretStr, now: datetime
) -> str:
    """Create a session row, delete the user's expired ones, and return the access token."""
    await db_session.execute(
        delete(UserSession).where(UserSession.user_id == user.id, UserSession.expires_at <= now)
    )
    session_id = uuid4()
    expires_at = now + SESSION_LIFETIMES[user.role]
    db_session.add(UserSession(id=session_id, user_id=user.id, expires_at=expires_at))
    return encode_access_token(TokenClaims(user.id, user.role, session_id), secret)


async def extend_session(connection: AsyncConnection, *, caller: Caller, now: datetime) -> None:
    expires_at = now + SESSION_LIFETIMES[caller.role]
    if caller.role == "participant" and expires_at - caller.session_expires_at >= MIN_EXTENSION:
        await connection.execute(
            update(UserSession)
            .where(UserSession.id == caller.session_id)
            .values(expires_at=expires_at)
        )


async def query_session(
    connection: AsyncConnection,
    statement: Executable,
    *,
    session_id: UUID,
    now: datetime,
    **parameters: Any,
) -> tuple[Caller, Row[*tuple[Any, ...]]]:
    """Run SELECT_CALLER, or a statement that appends columns to it, on an AUTOCOMMIT connection."""
    result = await connection.execute(
        statement, {"session_id": session_id, "now": now, **parameters}
    )
    row = result.first()
    if row is None:
        raise UnauthorizedError("Session is expired or revoked")
    caller = Caller(*row[: len(SELECT_CALLER.selected_columns)])
    await extend_session(connection, caller=caller, now=now)
    return caller, row


async def authenticate_session(
    connection: AsyncConnection, *, session_id: UUID, now: datetime
) -> Caller:
    caller, _ = await query_session(connection, SELECT_CALLER, session_id=session_id, now=now)
    return caller


async def revoke_sessions(db_session: AsyncSession, *conditions: ColumnElement[bool]) -> None:
    """Delete the UserSession rows that match conditions and close their sockets on commit."""
    revoked = await db_session.execute(
        delete(UserSession).where(*conditions).returning(UserSession.user_id, UserSession.id)
    )
    for user_id, session_id in revoked.all():
        await publish_revocation(db_session, user_id=user_id, session_id=session_id)

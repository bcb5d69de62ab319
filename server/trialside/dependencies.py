"""FastAPI dependencies. All are async, because FastAPI runs sync ones in a thread pool."""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query, Request
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.ext.asyncio import AsyncSession

from trialside.accounts.models import Role
from trialside.accounts.sessions import Caller, authenticate_session
from trialside.accounts.tokens import TokenClaims, decode_access_token
from trialside.context import AppContext
from trialside.errors import ForbiddenError, UnauthorizedError


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


async def get_current_time(request: Request) -> datetime:
    return (await get_context(request)).clock()


async def open_session(request: Request) -> AsyncIterator[AsyncSession]:
    async with (await get_context(request)).database.create_session() as db_session:
        yield db_session


async def open_read_session(request: Request) -> AsyncIterator[AsyncSession]:
    async with (await get_context(request)).database.create_read_session() as db_session:
        yield db_session


read_credentials = HTTPBearer(auto_error=False)
Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(read_credentials)]


def get_claims(
    context: AppContext, credentials: HTTPAuthorizationCredentials | None
) -> TokenClaims:
    if credentials is None:
        raise UnauthorizedError("Authorization header has no bearer token")
    return decode_access_token(credentials.credentials, context.settings.token_secret)


async def get_caller(request: Request, credentials: Credentials) -> Caller:
    context = await get_context(request)
    session_id = get_claims(context, credentials).session_id
    async with context.database.connect() as connection:
        return await authenticate_session(connection, session_id=session_id, now=context.clock())


def require_role(caller: Caller, role: Role) -> Caller:
    if caller.role != role:
        raise ForbiddenError(f"Route requires role={role}")
    return caller


async def get_coordinator(request: Request, credentials: Credentials) -> Caller:
    return require_role(await get_caller(request, credentials), "coordinator")


async def get_participant(request: Request, credentials: Credentials) -> Caller:
    return require_role(await get_caller(request, credentials), "participant")


Context = Annotated[AppContext, Depends(get_context)]
CurrentTime = Annotated[datetime, Depends(get_current_time)]
CurrentUser = Annotated[Caller, Depends(get_caller)]
CurrentCoordinator = Annotated[Caller, Depends(get_coordinator)]
CurrentParticipant = Annotated[Caller, Depends(get_participant)]
StudyIdQuery = Annotated[UUID, Query(alias="studyId")]

# One transaction. The handler commits before it returns; anything uncommitted is rolled back.
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]
# No transaction. For handlers that only read.
ReadSession = Annotated[AsyncSession, Depends(open_read_session, scope="function")]

"""The development API plus unauthenticated routes with which tests set up and inspect it."""

from functools import cache
from typing import Any, cast
from uuid import UUID

from fastapi import APIRouter, FastAPI
from sqlalchemy import text

from dev.fakes import FakeGateway
from dev.main import app, settings
from trialside.accounts.models import Role, User
from trialside.accounts.passwords import password_context
from trialside.accounts.schemas import RegisterRequest
from trialside.accounts.sessions import start_session
from trialside.dependencies import CurrentTime, DatabaseSession
from trialside.schemas import ApiModel

router = APIRouter(prefix="/test-support")


class UserRequest(RegisterRequest):
    role: Role


class SqlRequest(ApiModel):
    sql: str
    parameters: dict[str, Any]


@cache
def get_password_hash(password: str) -> str:
    """Hash each distinct password once: Argon2 would otherwise dominate a test's set-up."""
    return password_context.hash(password)


@router.post("/users")
async def create_user(
    request: UserRequest, db_session: DatabaseSession, now: CurrentTime
) -> dict[str, UUID]:
    user = User(
        **request.model_dump(exclude={"password"}),
        password_hash=get_password_hash(request.password),
        created_at=now,
    )
    db_session.add(user)
    await db_session.commit()
    return {"id": user.id}


@router.post("/users/{user_id}/sessions")
async def create_session(
    user_id: UUID, db_session: DatabaseSession, now: CurrentTime
) -> dict[str, str]:
    user = await db_session.get_one(User, user_id)
    access_token = await start_session(db_session, user=user, secret=settings.token_secret, now=now)
    await db_session.commit()
    return {"accessToken": access_token}


@router.post("/sql")
async def execute_sql(request: SqlRequest, db_session: DatabaseSession) -> list[dict[str, Any]]:
    connection = await db_session.connection()
    result = await connection.execute(text(request.sql), request.parameters)
    rows = [dict(row) for row in result.mappings()] if result.returns_rows else []
    await db_session.commit()
    return rows


@router.get("/sent-messages")
async def list_sent_messages() -> list[dict[str, Any]]:
    return [
        {"channel": channel, **message}
        for channel in ("push", "sms", "mail")
        for message in FakeGateway(settings.dev_record_directory, channel).read_messages()
    ]


cast(FastAPI, app.app).include_router(router)

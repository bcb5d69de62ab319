from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import select, union, update
from sqlalchemy.ext.asyncio import AsyncSession

from trialside.accounts.models import Role, User, UserSession
from trialside.accounts.passwords import hash_password, verify_password
from trialside.accounts.schemas import (
    AuthResponse,
    Channels,
    Me,
    MeUpdate,
    Profile,
    RegisterRequest,
    SignInRequest,
)
from trialside.accounts.sessions import Caller, revoke_sessions, start_session
from trialside.context import AppContext
from trialside.database import insert_if_absent
from trialside.enrolments.models import Enrolment
from trialside.enrolments.queries import list_participant_enrolments
from trialside.errors import ConflictError, UnauthorizedError
from trialside.events.service import publish_invalidation
from trialside.gateways.protocols import Gateways
from trialside.studies.models import StudyCoordinator


async def create_user(
    db_session: AsyncSession, *, request: RegisterRequest, role: Role, now: datetime
) -> User:
    user_id = uuid4()
    is_created = await insert_if_absent(
        db_session,
        User,
        id=user_id,
        email=request.email,
        password_hash=await hash_password(request.password),
        role=role,
        display_name=request.display_name,
        language=request.language,
        created_at=now,
    )
    if not is_created:
        raise ConflictError("An account with this email exists", code="email_taken")
    return await db_session.get_one(User, user_id)


async def verify_credentials(
    db_session: AsyncSession, *, context: AppContext, request: SignInRequest
) -> User:
    # A separate, short session: a queue of hashes must not hold the pool's connections.
    async with context.database.create_read_session() as read_session:
        password_hash = await read_session.scalar(
            select(User.password_hash).where(User.email == request.email)
        )
    if await verify_password(request.password, password_hash):
        # The lock orders this sign-in against a concurrent password change.
        user = await db_session.scalar(
            select(User)
            .where(User.email == request.email, User.password_hash == password_hash)
            .with_for_update(read=True)
        )
        if user is not None:
            return user
    raise UnauthorizedError("Email or password is incorrect", code="invalid_credentials")


async def get_me(db_session: AsyncSession, *, user_id: UUID, gateways: Gateways) -> Me:
    profile = Profile.model_validate(await db_session.get_one(User, user_id))
    return Me(
        **dict(profile),
        channels=Channels(
            push=gateways.push is not None,
            sms=gateways.sms is not None,
            mail=gateways.mail is not None,
        ),
        enrolments=await list_participant_enrolments(db_session, participant_id=user_id),
    )


async def sign_in_user(
    db_session: AsyncSession, *, context: AppContext, user: User
) -> AuthResponse:
    access_token = await start_session(
        db_session, user=user, secret=context.settings.token_secret, now=context.clock()
    )
    me = await get_me(db_session, user_id=user.id, gateways=context.gateways)
    return AuthResponse(access_token=access_token, user=me)


async def sign_out(db_session: AsyncSession, *, caller: Caller) -> None:
    await db_session.execute(update(User).where(User.id == caller.id).values(push_token=None))
    await revoke_sessions(db_session, UserSession.id == caller.session_id)
    await publish_invalidation(db_session, ["me"], user_ids=[caller.id])


async def publish_name_change(db_session: AsyncSession, *, user_id: UUID) -> None:
    """Invalidate the coordinators' lists that show the user's name."""
    study_ids = await db_session.scalars(
        union(
            select(Enrolment.study_id).where(Enrolment.participant_id == user_id),
            select(StudyCoordinator.study_id).where(StudyCoordinator.user_id == user_id),
        )
    )
    for study_id in study_ids.all():
        await publish_invalidation(
            db_session,
            ["enrolments", "visits", "actionItems", "documents", "team"],
            coordinators_of=study_id,
        )


async def update_me(db_session: AsyncSession, *, caller: Caller, request: MeUpdate) -> None:
    values = request.get_provided_values()
    if not values:
        return
    if request.push_token is not None:
        # A token identifies a phone, which must stop receiving its previous account's pushes.
        await db_session.execute(
            update(User).where(User.push_token == request.push_token).values(push_token=None)
        )
    await db_session.execute(update(User).where(User.id == caller.id).values(values))
    await publish_invalidation(db_session, ["me"], user_ids=[caller.id])
    if request.display_name not in (None, caller.display_name):
        await publish_name_change(db_session, user_id=caller.id)

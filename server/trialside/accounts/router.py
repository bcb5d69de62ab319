from fastapi import APIRouter, status

from trialside.accounts import service
from trialside.accounts.schemas import AuthResponse, Me, MeUpdate, RegisterRequest, SignInRequest
from trialside.dependencies import Context, CurrentTime, CurrentUser, DatabaseSession, ReadSession

router = APIRouter(tags=["accounts"])


@router.post("/auth/register", status_code=status.HTTP_201_CREATED)
async def register_participant(
    request: RegisterRequest, context: Context, db_session: DatabaseSession, now: CurrentTime
) -> AuthResponse:
    """Create a participant account and sign it in."""
    user = await service.create_user(db_session, request=request, role="participant", now=now)
    response = await service.sign_in_user(db_session, context=context, user=user)
    await db_session.commit()
    return response


@router.post("/auth/sign-in")
async def sign_in(
    request: SignInRequest, context: Context, db_session: DatabaseSession
) -> AuthResponse:
    """Start a session."""
    user = await service.verify_credentials(db_session, context=context, request=request)
    response = await service.sign_in_user(db_session, context=context, user=user)
    await db_session.commit()
    return response


@router.post("/auth/sign-out", status_code=status.HTTP_204_NO_CONTENT)
async def sign_out(caller: CurrentUser, db_session: DatabaseSession) -> None:
    """Revoke the caller's session and clear the push token."""
    await service.sign_out(db_session, caller=caller)
    await db_session.commit()


@router.get("/me")
async def get_me(caller: CurrentUser, context: Context, db_session: ReadSession) -> Me:
    """Return the caller's profile and enrolments, and the configured channels."""
    return await service.get_me(db_session, user_id=caller.id, gateways=context.gateways)


@router.patch("/me")
async def update_me(
    request: MeUpdate, caller: CurrentUser, context: Context, db_session: DatabaseSession
) -> Me:
    """Change the caller's name, language or notification settings."""
    await service.update_me(db_session, caller=caller, request=request)
    me = await service.get_me(db_session, user_id=caller.id, gateways=context.gateways)
    await db_session.commit()
    return me

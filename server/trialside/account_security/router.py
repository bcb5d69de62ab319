from fastapi import APIRouter, BackgroundTasks, status

from trialside.account_security import deletion, reset, service
from trialside.account_security.schemas import (
    PasswordChange,
    PasswordCheck,
    PasswordResetConfirmation,
    PasswordResetRequest,
)
from trialside.accounts.schemas import AuthResponse
from trialside.accounts.service import sign_in_user
from trialside.dependencies import Context, CurrentUser, DatabaseSession
from trialside.mail import require_mail_gateway
from trialside.rate_limits.addresses import ClientAddress
from trialside.rate_limits.quotas import get_credential_quotas, get_reset_mail_quotas
from trialside.rate_limits.service import consume_quotas, limit_failures

router = APIRouter(tags=["account security"])


@router.post("/auth/password-reset", status_code=status.HTTP_204_NO_CONTENT)
async def request_password_reset(
    request: PasswordResetRequest,
    address: ClientAddress,
    context: Context,
    background_tasks: BackgroundTasks,
) -> None:
    """Mail a reset code. The response is the same whether or not the address has an account."""
    gateway = require_mail_gateway(context.gateways)
    await consume_quotas(context, get_reset_mail_quotas(email=request.email, address=address))
    background_tasks.add_task(reset.send_reset_code, context, gateway, email=request.email)


@router.post("/auth/password-reset/confirm")
async def confirm_password_reset(
    request: PasswordResetConfirmation,
    address: ClientAddress,
    context: Context,
    db_session: DatabaseSession,
) -> AuthResponse:
    """Replace the password, revoke every session and start a new one."""
    quotas = get_credential_quotas("reset", email=request.email, address=address)
    async with limit_failures(context, quotas):
        user = await reset.reset_password(db_session, context=context, request=request)
    response = await sign_in_user(db_session, context=context, user=user)
    await db_session.commit()
    return response


@router.post("/me/password", status_code=status.HTTP_204_NO_CONTENT)
async def change_password(
    request: PasswordChange, caller: CurrentUser, context: Context, db_session: DatabaseSession
) -> None:
    """Replace the password and revoke the caller's other sessions."""
    user = await service.lock_verified_user(
        db_session, context=context, caller=caller, password=request.current_password
    )
    await service.replace_password(
        db_session, user=user, password=request.new_password, kept_session_id=caller.session_id
    )
    await db_session.commit()


@router.post("/me/sessions/revoke-others", status_code=status.HTTP_204_NO_CONTENT)
async def revoke_other_sessions(caller: CurrentUser, db_session: DatabaseSession) -> None:
    """Sign out every other device."""
    await service.revoke_other_sessions(
        db_session, user_id=caller.id, kept_session_id=caller.session_id
    )
    await db_session.commit()


@router.post("/me/verify-password", status_code=status.HTTP_204_NO_CONTENT)
async def verify_own_password(
    request: PasswordCheck, caller: CurrentUser, context: Context, db_session: DatabaseSession
) -> None:
    """Check the caller's password, which unlocks the diary when biometrics are unavailable."""
    await service.lock_verified_user(
        db_session, context=context, caller=caller, password=request.password
    )


@router.post("/me/delete", status_code=status.HTTP_204_NO_CONTENT)
async def delete_account(
    request: PasswordCheck, caller: CurrentUser, context: Context, db_session: DatabaseSession
) -> None:
    """Delete sign-in and contact data. Study records stay under the participant number."""
    await service.lock_verified_user(
        db_session, context=context, caller=caller, password=request.password
    )
    await deletion.delete_account(db_session, caller=caller, now=context.clock())
    await db_session.commit()

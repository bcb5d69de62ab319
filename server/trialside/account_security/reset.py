"""Password reset by mailed code."""

from datetime import datetime, timedelta

import structlog
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from trialside.account_security.models import PasswordResetCode
from trialside.account_security.schemas import PasswordResetConfirmation
from trialside.account_security.service import replace_password
from trialside.accounts.models import User
from trialside.codes import generate_code
from trialside.context import AppContext
from trialside.digests import compute_digest
from trialside.errors import InvalidFieldsError
from trialside.gateways.protocols import GatewayError, MailGateway
from trialside.mail import build_password_reset_mail

logger = structlog.get_logger()

RESET_CODE_LIFETIME = timedelta(minutes=30)


async def send_reset_code(context: AppContext, gateway: MailGateway, *, email: str) -> None:
    """Mail a new code if email has an account.

    It runs after the response, whose timing and status therefore reveal nothing about email.
    """
    code = generate_code()
    async with context.database.create_session() as db_session:
        user = await db_session.scalar(
            select(User).where(User.email == email).with_for_update(read=True, key_share=True)
        )
        if user is None:
            return
        db_session.add(
            PasswordResetCode(
                user_id=user.id,
                code_digest=compute_digest(code, context.settings.token_secret),
                expires_at=context.clock() + RESET_CODE_LIFETIME,
            )
        )
        await db_session.commit()
    mail = build_password_reset_mail(
        recipient=email, language=user.language, code=code, lifetime=RESET_CODE_LIFETIME
    )
    try:
        await gateway.send(mail)
    except GatewayError as error:
        logger.error("password_reset_mail_failed", user_id=str(user.id), reason=str(error))


async def reset_password(
    db_session: AsyncSession, *, context: AppContext, request: PasswordResetConfirmation
) -> User:
    # The user's row is locked before the code is read, so that a code works once.
    user = await db_session.scalar(
        select(User).where(User.email == request.email).with_for_update(key_share=True)
    )
    code_expires_at = await db_session.scalar(
        select(PasswordResetCode.expires_at)
        .join(User)
        .where(
            User.email == request.email,
            PasswordResetCode.code_digest
            == compute_digest(request.code, context.settings.token_secret),
        )
    )
    if user is None or code_expires_at is None or code_expires_at <= context.clock():
        raise InvalidFieldsError({"code": "invalid_code"})
    await replace_password(db_session, user=user, password=request.password, kept_session_id=None)
    return user


async def delete_expired_reset_codes(db_session: AsyncSession, *, now: datetime) -> None:
    await db_session.execute(delete(PasswordResetCode).where(PasswordResetCode.expires_at <= now))

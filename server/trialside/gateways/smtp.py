from aiosmtplib import SMTPException
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from pydantic import NameEmail

from trialside.gateways.protocols import GatewayError, MailMessage
from trialside.settings import Settings


class SmtpGateway:
    def __init__(self, settings: Settings) -> None:
        if settings.smtp_host is None or settings.mail_from is None:
            raise ValueError("SMTP_HOST and MAIL_FROM must both be set to send mail")
        self.config = ConnectionConfig(
            MAIL_SERVER=settings.smtp_host,
            MAIL_PORT=settings.smtp_port,
            MAIL_STARTTLS=settings.smtp_security == "starttls",
            MAIL_SSL_TLS=settings.smtp_security == "tls",
            MAIL_USERNAME=settings.smtp_username,
            MAIL_PASSWORD=settings.smtp_password,
            USE_CREDENTIALS=bool(settings.smtp_username),
            MAIL_FROM=settings.mail_from,
            MAIL_FROM_NAME="Trialside",
            TIMEOUT=settings.gateway_timeout_seconds,
        )

    async def send(self, message: MailMessage) -> None:
        mail = MessageSchema(
            recipients=[NameEmail("", message.recipient)],
            subject=message.subject,
            body=message.body,
            subtype=MessageType.plain,
        )
        try:
            await FastMail(self.config).send_message(mail)
        except (ConnectionErrors, SMTPException) as error:
            raise GatewayError(f"SMTP delivery failed with {type(error).__name__}") from error

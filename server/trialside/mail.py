"""The text of each mail. A code stands on its own line, where it is easy to select."""

from datetime import timedelta

from trialside.errors import ServiceUnavailableError
from trialside.gateways.protocols import Gateways, MailGateway, MailMessage
from trialside.schemas import Language

# (subject, body). Subjects contain no user text.
PASSWORD_RESET_TEXTS = {
    "en": (
        "Your Trialside password reset code",
        "Enter this code in Trialside to choose a new password:\n\n{code}\n\n"
        "It works once and expires in {minutes} minutes.\n\n"
        "If you did not ask for it, you can ignore this message. Your password stays the same.\n",
    ),
    "es": (
        "Su código para restablecer la contraseña de Trialside",
        "Introduzca este código en Trialside para elegir una contraseña nueva:\n\n{code}\n\n"
        "Sirve una sola vez y caduca en {minutes} minutos.\n\n"
        "Si no lo ha solicitado, puede ignorar este mensaje. Su contraseña no cambia.\n",
    ),
}
INVITATION_TEXTS = {
    "en": (
        "You are invited to a study team on Trialside",
        "{inviter_name} has invited you to the team of {study_name}.\n\n"
        "Open Trialside and enter this invitation code, using this email address:\n\n{code}\n\n"
        "It works once and expires in {days} days.\n",
    ),
    "es": (
        "Le han invitado al equipo de un estudio en Trialside",
        "{inviter_name} le ha invitado al equipo de {study_name}.\n\n"
        "Abra Trialside e introduzca este código de invitación con esta dirección de correo:"
        "\n\n{code}\n\nSirve una sola vez y caduca en {days} días.\n",
    ),
}


class MailUnavailableError(ServiceUnavailableError):
    code = "mail_unavailable"


def require_mail_gateway(gateways: Gateways) -> MailGateway:
    if gateways.mail is None:
        raise MailUnavailableError("SMTP_HOST is not configured")
    return gateways.mail


def build_password_reset_mail(
    *, recipient: str, language: Language, code: str, lifetime: timedelta
) -> MailMessage:
    subject, template = PASSWORD_RESET_TEXTS[language]
    body = template.format(code=code, minutes=lifetime // timedelta(minutes=1))
    return MailMessage(recipient=recipient, subject=subject, body=body)


def build_invitation_mail(
    *,
    recipient: str,
    language: Language,
    code: str,
    lifetime: timedelta,
    inviter_name: str,
    study_name: str,
) -> MailMessage:
    subject, template = INVITATION_TEXTS[language]
    body = template.format(
        code=code, days=lifetime.days, inviter_name=inviter_name, study_name=study_name
    )
    return MailMessage(recipient=recipient, subject=subject, body=body)

"""Mail through the production gateway to an SMTP server on loopback."""

from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller

from tests.support.accounts import PASSWORD
from tests.support.factories import create_study, get_error
from tests.support.mail import find_code, post_invitation
from tests.support.ports import find_free_ports
from trialside.gateways.factory import create_gateways


class Inbox:
    def __init__(self):
        [self.port] = find_free_ports(1)
        self.messages = []
        self.reply = "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return self.reply


@pytest.fixture
def inbox():
    inbox = Inbox()
    controller = Controller(inbox, hostname="127.0.0.1", port=inbox.port, ready_timeout=60)
    controller.start()
    yield inbox
    controller.stop()


@pytest.fixture
def gateways(settings, inbox):
    smtp_settings = {
        "smtp_host": "127.0.0.1",
        "smtp_port": inbox.port,
        "smtp_security": "none",
        "mail_from": "trials@example.org",
    }
    return create_gateways(settings.model_copy(update=smtp_settings))


@pytest.mark.parametrize(
    ("language", "expected_subject", "expected_text"),
    [
        ("en", "Your Trialside password reset code", "expires in 30 minutes"),
        ("es", "Su código para restablecer la contraseña de Trialside", "caduca en 30 minutos"),
    ],
)
def test_reset_mail_is_in_the_accounts_language(
    client, inbox, new_participant, language, expected_subject, expected_text
):
    new_participant.patch("/me", json={"language": language})

    client.post("/auth/password-reset", json={"email": new_participant.email})

    [mail] = inbox.messages
    assert (mail["To"], mail["Subject"]) == (new_participant.email, expected_subject)
    assert expected_text in mail.get_body().get_content()


def test_mailed_code_resets_the_password(client, inbox, new_participant):
    client.post("/auth/password-reset", json={"email": new_participant.email})
    code = find_code(inbox.messages[0].get_body().get_content())

    body = {"email": new_participant.email, "code": code, "password": PASSWORD}
    assert client.post("/auth/password-reset/confirm", json=body).status_code == 200


@pytest.mark.parametrize(
    ("language", "expected"),
    [("en", "Clara Voss has invited you"), ("es", "Clara Voss le ha invitado")],
)
def test_invitation_to_a_new_address_is_in_the_inviters_language(
    inbox, coordinator, study, language, expected
):
    coordinator.patch("/me", json={"language": language})

    post_invitation(coordinator, study, "sam@example.org")

    assert expected in inbox.messages[0].get_body().get_content()


def test_study_name_stays_plain_text_in_the_body(inbox, coordinator):
    name = "<b>Étude</b> {code} 头痛\nBcc: other@example.org"

    post_invitation(coordinator, create_study(coordinator, name=name), "sam@example.org")

    [mail] = inbox.messages
    assert (mail["Bcc"], mail.get_body().get_content_type()) == (None, "text/plain")
    assert name in mail.get_body().get_content()


@pytest.mark.parametrize("email", ["sam+trial@example.org", "josé@example.org", "a@bücher.de"])
def test_unusual_address_is_delivered(inbox, coordinator, study, email):
    assert post_invitation(coordinator, study, email).status_code == 201
    assert len(inbox.messages) == 1


def test_refusal_by_the_mail_server_is_reported(inbox, coordinator, study):
    inbox.reply = "554 Transaction failed"

    response = post_invitation(coordinator, study, "sam@example.org")

    assert get_error(response) == (503, "mail_unavailable")

from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.accounts import PASSWORD
from tests.support.factories import get_error, get_field_errors, read_json
from tests.support.mail import read_latest_code
from trialside.gateways.protocols import Gateways

NEW_PASSWORD = "a different passphrase"
INVALID_CODE = {"code": "invalid_code"}


def request_reset(client, email):
    return client.post("/auth/password-reset", json={"email": email})


def request_code(account):
    assert request_reset(account.client, account.email).status_code == 204
    return read_latest_code(account.client)


def confirm_reset(account, code, password=NEW_PASSWORD):
    body = {"email": account.email, "code": code, "password": password}
    return account.client.post("/auth/password-reset/confirm", json=body)


def test_reset_replaces_the_password(new_participant):
    read_json(confirm_reset(new_participant, request_code(new_participant)))

    assert new_participant.sign_in(NEW_PASSWORD).status_code == 200
    assert new_participant.sign_in(PASSWORD).status_code == 401


def test_reset_signs_the_caller_in(new_participant):
    body = read_json(confirm_reset(new_participant, request_code(new_participant)))
    new_participant.token = body["accessToken"]

    assert read_json(new_participant.get("/me")) == body["user"]


def test_unknown_address_gets_the_same_response_and_no_mail(client, gateways, new_participant):
    known = request_reset(client, new_participant.email)
    unknown = request_reset(client, "nobody@example.org")

    assert (unknown.status_code, unknown.headers) == (known.status_code, known.headers)
    assert [mail["recipient"] for mail in gateways.mail.read_messages()] == [new_participant.email]


def test_failed_mail_does_not_reveal_the_account(client, gateways, new_participant):
    gateways.mail.set_behavior(fail=True)

    assert request_reset(client, new_participant.email).status_code == 204


@pytest.mark.parametrize("gateways", [Gateways()])
def test_reset_without_a_mail_server_is_unavailable(client):
    assert get_error(request_reset(client, "nobody@example.org")) == (503, "mail_unavailable")


def test_code_works_once_among_concurrent_requests(new_participant):
    code = request_code(new_participant)

    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda _: confirm_reset(new_participant, code), range(3))

    assert sorted(response.status_code for response in responses) == [200, 422, 422]


def test_code_expires_after_30_minutes(clock, new_participant):
    code = request_code(new_participant)
    clock.advance(minutes=30)

    assert get_field_errors(confirm_reset(new_participant, code)) == INVALID_CODE


def test_code_is_refused_for_another_account(new_participant, coordinator):
    code = request_code(new_participant)

    assert get_field_errors(confirm_reset(coordinator, code)) == INVALID_CODE


def test_second_request_leaves_the_first_code_valid(new_participant):
    first_code = request_code(new_participant)
    request_code(new_participant)

    assert confirm_reset(new_participant, first_code).status_code == 200


def test_password_change_voids_the_code(new_participant):
    code = request_code(new_participant)
    body = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}

    new_participant.post("/me/password", json=body)

    assert get_field_errors(confirm_reset(new_participant, code)) == INVALID_CODE


def test_short_password_leaves_the_code_valid(new_participant):
    code = request_code(new_participant)

    assert get_field_errors(confirm_reset(new_participant, code, "x")) == {"password": "too_short"}
    assert confirm_reset(new_participant, code).status_code == 200

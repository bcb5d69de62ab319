from copy import copy

import pytest
from starlette.websockets import WebSocketDisconnect

from tests.support.accounts import PASSWORD
from tests.support.factories import get_error, read_json
from tests.support.mail import read_latest_code

NEW_PASSWORD = "a different passphrase"


def change_password(account, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return account.post("/me/password", json=body)


def revoke_others(account):
    return account.post("/me/sessions/revoke-others")


def reset_password(account):
    account.client.post("/auth/password-reset", json={"email": account.email})
    code = read_latest_code(account.client)
    body = {"email": account.email, "code": code, "password": NEW_PASSWORD}
    response = account.client.post("/auth/password-reset/confirm", json=body)
    account.token = read_json(response)["accessToken"]


def delete_account(account):
    return account.post("/me/delete", json={"password": PASSWORD})


@pytest.fixture
def other_device(new_participant):
    account = copy(new_participant)
    account.renew_session()
    return account


@pytest.mark.parametrize("revoke", [change_password, revoke_others, reset_password])
def test_only_the_other_device_is_signed_out(revoke, new_participant, other_device, coordinator):
    revoke(new_participant)

    statuses = [
        account.get("/me").status_code for account in (new_participant, other_device, coordinator)
    ]
    assert statuses == [200, 401, 200]


@pytest.mark.parametrize("revoke", [change_password, revoke_others, reset_password, delete_account])
def test_socket_of_the_other_device_is_closed(revoke, new_participant, other_device):
    with other_device.open_socket() as socket:
        revoke(new_participant)

        with pytest.raises(WebSocketDisconnect) as disconnect:
            socket.receive_json()

    assert disconnect.value.code == 4401


@pytest.mark.parametrize("revoke", [change_password, revoke_others, reset_password])
def test_push_token_of_the_other_device_is_cleared(revoke, new_participant, other_device):
    other_device.patch("/me", json={"pushEnabled": True, "pushToken": "lost-phone"})

    revoke(new_participant)

    me = read_json(new_participant.get("/me"))
    assert (me["pushEnabled"], me["pushToken"]) == (True, None)


def test_changed_password_signs_in(new_participant):
    assert change_password(new_participant).status_code == 204
    assert new_participant.sign_in(NEW_PASSWORD).status_code == 200


def test_wrong_current_password_changes_nothing(new_participant, other_device):
    assert get_error(change_password(new_participant, "wrong")) == (403, "wrong_password")
    assert other_device.get("/me").status_code == 200
    assert new_participant.sign_in(PASSWORD).status_code == 200


@pytest.mark.parametrize(("password", "expected"), [(PASSWORD, 204), ("wrong", 403)])
def test_password_verification(new_participant, password, expected):
    response = new_participant.post("/me/verify-password", json={"password": password})

    assert response.status_code == expected

import jwt
import pytest

from tests.support.accounts import PASSWORD, Account
from tests.support.factories import get_error, get_field_errors, read_json

REGISTRATION = {"email": "mira@example.org", "password": PASSWORD, "displayName": "Mira Okafor"}


def register_participant(client, **fields):
    return client.post("/auth/register", json={**REGISTRATION, **fields})


def sign_in(client, email, password=PASSWORD):
    return client.post("/auth/sign-in", json={"email": email, "password": password})


def test_registration_returns_a_token_for_the_new_profile(client):
    body = read_json(register_participant(client), 201)
    account = Account(client, user_id=None, email=None, token=body["accessToken"])

    assert read_json(account.get("/me")) == body["user"]


def test_registration_never_creates_a_coordinator(client):
    assert (
        read_json(register_participant(client, role="coordinator"), 201)["user"]["role"]
        == "participant"
    )


def test_token_carries_subject_role_and_session_id(coordinator):
    claims = jwt.decode(coordinator.token, options={"verify_signature": False})

    assert claims.keys() == {"sub", "role", "sid"}
    assert (claims["sub"], claims["role"]) == (coordinator.id, "coordinator")


def test_email_is_unique_regardless_of_case(client):
    register_participant(client)

    assert get_error(register_participant(client, email="MIRA@Example.org")) == (409, "email_taken")


@pytest.mark.parametrize(
    ("field", "value", "expected"),
    [
        ("email", "mira", "invalid_email"),
        ("password", "x" * 9, "too_short"),
        ("password", "x" * 129, "too_long"),
        ("displayName", "   ", "required"),
        ("displayName", "x" * 121, "too_long"),
        ("displayName", "a\x00b", "invalid"),
        ("language", "fr", "invalid"),
    ],
)
def test_registration_names_the_invalid_field(client, field, value, expected):
    assert get_field_errors(register_participant(client, **{field: value})) == {field: expected}


def test_validation_error_omits_the_password(client):
    assert "hunter2" not in register_participant(client, password="hunter2").text


def test_sign_in_ignores_case_and_spaces_in_the_email(client, new_participant):
    body = read_json(sign_in(client, f" {new_participant.email.upper()} "))

    assert body["user"]["id"] == new_participant.id


def test_sign_in_accepts_a_decomposed_form_of_the_password(client):
    register_participant(client, password="contrase\u00f1a larga")

    assert sign_in(client, REGISTRATION["email"], "contrasen\u0303a larga").status_code == 200


def test_wrong_password_and_unknown_email_get_the_same_response(client, new_participant):
    wrong_password = sign_in(client, new_participant.email, "wrong")
    unknown_email = sign_in(client, "nobody@example.org")

    assert get_error(wrong_password) == (401, "invalid_credentials")
    assert unknown_email.json() == wrong_password.json()


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer nonsense"}])
def test_request_without_a_valid_token_is_unauthorized(client, headers):
    assert get_error(client.get("/me", headers=headers)) == (401, "unauthorized")


def test_sign_out_revokes_the_token(new_participant):
    assert new_participant.post("/auth/sign-out").status_code == 204
    assert get_error(new_participant.get("/me")) == (401, "unauthorized")


def test_sign_out_clears_the_push_token_and_keeps_the_opt_in(new_participant):
    new_participant.patch("/me", json={"pushEnabled": True, "pushToken": "phone-1"})
    new_participant.post("/auth/sign-out")
    new_participant.renew_session()

    me = read_json(new_participant.get("/me"))
    assert (me["pushEnabled"], me["pushToken"]) == (True, None)


def test_push_token_moves_to_the_account_that_registers_it_last(coordinator, new_participant):
    coordinator.patch("/me", json={"pushToken": "phone-1"})
    new_participant.patch("/me", json={"pushToken": "phone-1"})

    assert read_json(coordinator.get("/me"))["pushToken"] is None


def test_coordinator_session_ends_after_12_hours_despite_use(coordinator, clock):
    clock.advance(hours=11, minutes=59)
    assert coordinator.get("/me").status_code == 200
    clock.advance(minutes=1)
    assert coordinator.get("/me").status_code == 401


def test_participant_session_is_extended_by_use(new_participant, clock):
    clock.advance(days=89)
    new_participant.get("/me")
    clock.advance(days=89)

    assert new_participant.get("/me").status_code == 200


def test_participant_session_ends_after_90_idle_days(new_participant, clock):
    clock.advance(days=90)

    assert new_participant.get("/me").status_code == 401


def test_profile_update_changes_only_the_provided_fields(new_participant):
    before = read_json(new_participant.get("/me"))

    after = read_json(new_participant.patch("/me", json={"language": "es"}))

    assert after == {**before, "language": "es"}


def test_profile_update_refuses_a_null_name(new_participant):
    response = new_participant.patch("/me", json={"displayName": None})

    assert get_field_errors(response) == {"displayName": "required"}

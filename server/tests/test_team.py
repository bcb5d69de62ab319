from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from sqlalchemy import select

from tests.support.accounts import PASSWORD
from tests.support.factories import create_study, get_error, get_field_errors, read_json
from tests.support.mail import add_colleague, invite_email, post_invitation, read_latest_code
from trialside.audit.models import AuditEvent
from trialside.gateways.protocols import Gateways
from trialside.team import invitations
from trialside.team.models import StudyInvitation

EMAIL = "sam@example.org"
INVALID_CODE = {"code": "invalid_code"}


def get_team(coordinator, study):
    return read_json(coordinator.get(f"/studies/{study['id']}/team"))


def register_coordinator(client, code, email=EMAIL):
    body = {"email": email, "code": code, "password": PASSWORD, "displayName": "Sam Ito"}
    return client.post("/invitations/register", json=body)


def redeem_invitation(account, code):
    return account.post("/invitations/redeem", json={"code": code})


def remove_member(coordinator, study, member):
    return coordinator.delete(f"/studies/{study['id']}/members/{member.id}")


def test_invited_address_registers_as_a_member(client, coordinator, study):
    code = invite_email(coordinator, study, EMAIL)

    user = read_json(register_coordinator(client, code), 201)["user"]

    team = get_team(coordinator, study)
    assert user["role"] == "coordinator"
    assert [member["id"] for member in team["members"]] == [coordinator.id, user["id"]]
    assert team["invitations"] == []


def test_code_ignores_case_spaces_and_hyphens(coordinator, study, other_coordinator):
    code = invite_email(coordinator, study, other_coordinator.email.upper())

    assert (
        read_json(redeem_invitation(other_coordinator, f" {code[:4]}-{code[4:]} ".lower())) == study
    )


def test_code_is_refused_for_another_address(client, coordinator, study):
    code = invite_email(coordinator, study, EMAIL)

    assert get_field_errors(register_coordinator(client, code, "other@example.org")) == INVALID_CODE


def test_code_expires_after_seven_days(client, clock, coordinator, study):
    code = invite_email(coordinator, study, EMAIL)
    clock.advance(days=7)

    assert get_error(register_coordinator(client, code)) == (410, "code_expired")


def test_code_is_not_stored(database, coordinator, study):
    code = invite_email(coordinator, study, EMAIL)

    assert code not in repr(database.execute(select(StudyInvitation)).one())


def test_repeated_redemption_succeeds(coordinator, study, other_coordinator):
    code = add_colleague(coordinator, study, other_coordinator)

    assert read_json(redeem_invitation(other_coordinator, code)) == study


def test_registration_with_an_existing_account_keeps_the_code(
    client, coordinator, study, other_coordinator
):
    code = invite_email(coordinator, study, other_coordinator.email)

    assert get_error(register_coordinator(client, code, other_coordinator.email)) == (
        409,
        "email_taken",
    )
    assert read_json(redeem_invitation(other_coordinator, code)) == study


def test_new_invitation_voids_the_earlier_code(client, coordinator, study):
    earlier_code = invite_email(coordinator, study, EMAIL)
    invite_email(coordinator, study, EMAIL)

    assert get_field_errors(register_coordinator(client, earlier_code)) == INVALID_CODE
    assert len(get_team(coordinator, study)["invitations"]) == 1


def test_cancelled_invitation_voids_its_code(client, coordinator, study):
    invitation = read_json(post_invitation(coordinator, study, EMAIL), 201)

    coordinator.delete(f"/studies/{study['id']}/invitations/{invitation['id']}")

    assert get_field_errors(register_coordinator(client, read_latest_code(client))) == INVALID_CODE


def test_repeated_create_sends_one_mail(gateways, coordinator, study):
    first = read_json(post_invitation(coordinator, study, EMAIL), 201)

    assert read_json(post_invitation(coordinator, study, EMAIL, id=first["id"]), 201) == first
    assert len(gateways.mail.read_messages()) == 1


def test_id_of_another_studys_invitation_is_a_conflict(coordinator, study):
    invitation = read_json(post_invitation(coordinator, study, EMAIL), 201)

    response = post_invitation(coordinator, create_study(coordinator), EMAIL, id=invitation["id"])

    assert get_error(response) == (409, "id_conflict")


def test_failed_mail_is_reported_and_leaves_the_team_unchanged(gateways, coordinator, study):
    invite_email(coordinator, study, EMAIL)
    expected = get_team(coordinator, study)
    gateways.mail.set_behavior(fail=True)

    assert get_error(post_invitation(coordinator, study, EMAIL)) == (503, "mail_unavailable")
    assert get_team(coordinator, study) == expected


def test_retry_after_failed_mail_sends_a_valid_code(client, gateways, coordinator, study):
    invitation_id = str(uuid4())
    gateways.mail.set_behavior(fail=True)
    post_invitation(coordinator, study, EMAIL, id=invitation_id)
    gateways.mail.set_behavior(fail=False)

    read_json(post_invitation(coordinator, study, EMAIL, id=invitation_id), 201)

    assert register_coordinator(client, read_latest_code(client)).status_code == 201


@pytest.mark.parametrize("gateways", [Gateways()])
def test_invitation_without_a_mail_server_is_unavailable(coordinator, study):
    assert get_error(post_invitation(coordinator, study, EMAIL)) == (503, "mail_unavailable")


def test_member_cannot_be_invited(coordinator, study):
    response = post_invitation(coordinator, study, coordinator.email)

    assert get_error(response) == (409, "already_member")


def test_participant_cannot_be_invited(coordinator, study, new_participant):
    response = post_invitation(coordinator, study, new_participant.email)

    assert get_error(response) == (409, "participant_account")


def test_team_size_counts_pending_invitations(monkeypatch, coordinator, study):
    monkeypatch.setattr(invitations, "MAX_TEAM_SIZE", 2)
    invite_email(coordinator, study, EMAIL)

    response = post_invitation(coordinator, study, "third@example.org")

    assert get_error(response) == (409, "limit_reached")


def test_removed_member_loses_access_at_once(coordinator, study, other_coordinator):
    add_colleague(coordinator, study, other_coordinator)

    assert remove_member(coordinator, study, other_coordinator).status_code == 204
    assert get_error(other_coordinator.get(f"/studies/{study['id']}")) == (404, "not_found")


def test_removed_member_receives_an_invalidation(coordinator, study, other_coordinator):
    add_colleague(coordinator, study, other_coordinator)

    with other_coordinator.open_socket() as socket:
        remove_member(coordinator, study, other_coordinator)

        assert "studies" in socket.receive_json()["resources"]


def test_removed_member_cannot_reuse_their_code(coordinator, study, other_coordinator):
    code = add_colleague(coordinator, study, other_coordinator)
    remove_member(coordinator, study, other_coordinator)

    assert get_field_errors(redeem_invitation(other_coordinator, code)) == INVALID_CODE


def test_removal_voids_the_invitations_that_the_member_sent(
    client, coordinator, study, other_coordinator
):
    add_colleague(coordinator, study, other_coordinator)
    code = invite_email(other_coordinator, study, EMAIL)

    remove_member(coordinator, study, other_coordinator)

    assert get_field_errors(register_coordinator(client, code)) == INVALID_CODE


def test_last_member_cannot_be_removed(coordinator, study):
    assert get_error(remove_member(coordinator, study, coordinator)) == (409, "last_coordinator")


def test_two_members_cannot_leave_concurrently(coordinator, study, other_coordinator):
    add_colleague(coordinator, study, other_coordinator)

    with ThreadPoolExecutor() as executor:
        statuses = executor.map(
            lambda member: remove_member(member, study, member).status_code,
            [coordinator, other_coordinator],
        )

    assert sorted(statuses) == [204, 409]


def test_trail_names_the_actors_without_emails(database, coordinator, study, other_coordinator):
    add_colleague(coordinator, study, other_coordinator)
    remove_member(coordinator, study, other_coordinator)

    events = database.execute(
        select(AuditEvent).where(AuditEvent.entity_type == "team").order_by(AuditEvent.id)
    ).all()

    assert [(event.action, event.actor_name) for event in events] == [
        ("invite", "Clara Voss"),
        ("join", "Otto Brandt"),
        ("remove", "Clara Voss"),
    ]
    assert "@" not in repr([tuple(event) for event in events])

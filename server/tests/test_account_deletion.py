from sqlalchemy import text

from tests.support.accounts import PASSWORD
from tests.support.factories import get_error, list_items, read_json, update_visit
from tests.support.mail import add_colleague
from tests.support.records import dump_tables
from trialside.models import metadata

PHONE = "+4915123456789"


def delete_account(account, password=PASSWORD):
    return account.post("/me/delete", json={"password": password})


def dump_rows(database):
    return repr(dump_tables(database, metadata.tables))


def test_no_table_keeps_a_participants_contact_data(database, coordinator, participant, visit):
    coordinator.patch(f"/enrolments/{participant.enrolment['id']}", json={"phone": PHONE})
    participant.patch("/me", json={"pushEnabled": True, "pushToken": "phone-token"})
    participant.post(f"/visits/{visit['id']}/confirm", json={"version": 1})
    personal_values = [participant.email, "Mira Okafor", PHONE, "phone-token"]
    assert all(value in dump_rows(database) for value in personal_values)

    assert delete_account(participant).status_code == 204

    assert [value for value in personal_values if value in dump_rows(database)] == []


def test_visits_stay_cancelled_under_the_participant_number(coordinator, study, participant, visit):
    delete_account(participant)

    [kept] = list_items(coordinator, "/visits", studyId=study["id"])
    assert (kept["id"], kept["status"]) == (visit["id"], "cancelled")
    assert (kept["participantNumber"], kept["participantName"]) == ("H2-021", None)


def test_edit_of_a_kept_visit_reaches_the_teams_sockets(coordinator, participant, visit):
    delete_account(participant)
    kept = read_json(coordinator.get(f"/visits/{visit['id']}"))

    with coordinator.open_socket() as socket:
        update_visit(coordinator, kept, title="Corrected title")

        assert "visits" in socket.receive_json()["resources"]


def test_trail_keeps_its_rows_and_records_the_withdrawal(database, participant):
    delete_account(participant)

    events = database.execute(
        text("SELECT action, reason FROM audit_events WHERE actor_name = 'H2-021' ORDER BY id")
    )
    assert events.all() == [("redeem", None), ("withdraw", "Account deleted")]


def test_deleted_account_cannot_sign_in(participant):
    delete_account(participant)

    assert get_error(participant.sign_in()) == (401, "invalid_credentials")


def test_address_can_register_again_without_the_old_records(client, participant):
    delete_account(participant)

    body = {"email": participant.email, "password": PASSWORD, "displayName": "Mira"}
    assert read_json(client.post("/auth/register", json=body), 201)["user"]["enrolments"] == []


def test_wrong_password_deletes_nothing(participant):
    assert get_error(delete_account(participant, "wrong")) == (403, "wrong_password")
    assert participant.get("/me").status_code == 200


def test_coordinator_leaves_the_team(database, coordinator, study, other_coordinator):
    add_colleague(coordinator, study, other_coordinator)

    assert delete_account(coordinator).status_code == 204

    team = read_json(other_coordinator.get(f"/studies/{study['id']}/team"))
    assert [member["id"] for member in team["members"]] == [other_coordinator.id]
    assert coordinator.email not in dump_rows(database)


def test_last_coordinator_of_one_study_keeps_every_membership(
    coordinator, study, other_coordinator
):
    add_colleague(coordinator, study, other_coordinator)

    assert get_error(delete_account(other_coordinator)) == (409, "last_coordinator")
    assert len(list_items(other_coordinator, "/studies")) == 2

import pytest
from sqlalchemy import text
from starlette.websockets import WebSocketDisconnect

from tests.support.factories import build_enrolment, create_visit, withdraw_participant
from tests.support.jobs import run_worker
from tests.support.mail import add_colleague
from tests.support.visits import post_action
from trialside.events import router

ME_EVENT = {"type": "invalidate", "resources": ["me"]}


def receive_event(socket):
    while (message := socket.receive_json()) == {"type": "ping"}:
        pass
    return message


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as raised:
        skip_events(socket)
    return raised.value.code


def skip_events(socket):
    while True:
        socket.receive_json()


def cause_me_event(account):
    """Events arrive in commit order, so receiving this one first shows that none preceded it."""
    account.patch("/me", json={"language": "es"})


def test_booking_invalidates_the_plan_and_carries_no_data(coordinator, participant):
    with participant.open_socket() as socket:
        create_visit(coordinator, participant)
        event = receive_event(socket)

    assert event.keys() == {"type", "resources"}
    assert {"visits", "notifications"} <= set(event["resources"])


def test_reply_invalidates_the_coordinators_action_items(coordinator, participant, visit):
    with coordinator.open_socket() as socket:
        post_action(participant, visit, "reschedule-request", note="Any afternoon")

        assert "actionItems" in receive_event(socket)["resources"]


def test_withdrawal_invalidates_the_participants_profile(coordinator, participant):
    with participant.open_socket() as socket:
        withdraw_participant(coordinator, participant)

        assert "me" in receive_event(socket)["resources"]


def test_withdrawal_invalidates_the_audience_of_documents(coordinator, participant):
    with coordinator.open_socket() as socket:
        withdraw_participant(coordinator, participant)

        assert "documents" in receive_event(socket)["resources"]


def test_time_zone_change_invalidates_action_items(coordinator, study):
    with coordinator.open_socket() as socket:
        coordinator.patch(f"/studies/{study['id']}", json={"timezone": "Europe/London"})

        assert "actionItems" in receive_event(socket)["resources"]


def test_participants_new_name_reaches_the_coordinator(coordinator, participant):
    with coordinator.open_socket() as socket:
        participant.patch("/me", json={"displayName": "Mira Weber"})
        cause_me_event(coordinator)

        assert {"enrolments", "visits"} <= set(receive_event(socket)["resources"])


def test_colleagues_new_name_reaches_the_team(coordinator, study, other_coordinator):
    add_colleague(coordinator, study, other_coordinator)
    with coordinator.open_socket() as socket:
        other_coordinator.patch("/me", json={"displayName": "Otto Voss"})
        cause_me_event(coordinator)

        assert "team" in receive_event(socket)["resources"]


@pytest.mark.usefixtures("visit")
def test_recorded_reminder_invalidates_notifications(client, participant, clock):
    clock.move_to("2027-03-09T00:00:00Z")
    with participant.open_socket() as socket:
        run_worker(client)

        assert receive_event(socket)["resources"] == ["notifications"]


@pytest.mark.parametrize("account_name", ["other_participant", "other_coordinator"])
def test_unrelated_user_receives_nothing(request, coordinator, participant, account_name):
    account = request.getfixturevalue(account_name)
    with account.open_socket() as socket:
        create_visit(coordinator, participant)
        cause_me_event(account)

        assert receive_event(socket) == ME_EVENT


def test_refused_write_publishes_nothing(coordinator, study):
    with coordinator.open_socket() as socket:
        coordinator.post("/enrolments", json=build_enrolment(study, sendSms=True))
        cause_me_event(coordinator)

        assert receive_event(socket) == ME_EVENT


@pytest.mark.parametrize("message", ['{"token": "nonsense"}', "{}", "not JSON", "x" * 5000])
def test_invalid_first_message_closes_with_4401(client, message):
    with client.websocket_connect("/events") as socket:
        socket.send_text(message)

        assert receive_close_code(socket) == 4401


def test_sign_out_closes_only_that_sessions_socket(new_participant):
    with new_participant.open_socket() as first_socket:
        new_participant.renew_session()
        with new_participant.open_socket() as second_socket:
            new_participant.post("/auth/sign-out")

            assert receive_close_code(second_socket) == 4401
            assert receive_event(first_socket) == ME_EVENT


def test_idle_socket_is_pinged(coordinator, monkeypatch):
    monkeypatch.setattr(router, "PING_INTERVAL_SECONDS", 0.01)
    with coordinator.open_socket() as socket:
        assert socket.receive_json() == {"type": "ping"}


def test_socket_closes_when_its_session_expires(coordinator, clock, monkeypatch):
    monkeypatch.setattr(router, "PING_INTERVAL_SECONDS", 0.01)
    with coordinator.open_socket() as socket:
        clock.advance(hours=12)

        assert receive_close_code(socket) == 4401


def test_lost_listener_closes_sockets_and_then_recovers(database, new_participant):
    with new_participant.open_socket() as socket:
        database.execute(
            text("""
                SELECT pg_terminate_backend(pid) FROM pg_stat_activity
                WHERE datname = current_database() AND application_name = 'trialside-listener'
            """)
        )
        assert receive_close_code(socket) == 1012

    with new_participant.open_socket() as socket:
        cause_me_event(new_participant)
        assert receive_event(socket) == ME_EVENT

from dataclasses import replace

import pytest
from sqlalchemy import select

from tests.support.concurrency import run_concurrently
from tests.support.documents import create_document, remove_document
from tests.support.factories import create_visit, update_visit, withdraw_participant
from tests.support.jobs import enable_push, run_worker
from tests.support.visits import MOVED_START, get_latest_notification, list_events, post_action
from trialside.outbox.delivery import get_retry_delay
from trialside.outbox.models import OutboxMessage


@pytest.fixture
def participant(participant):
    enable_push(participant)
    return participant


def test_push_identifies_the_user_visit_and_notification(client, participant, visit, gateways):
    run_worker(client)

    [push] = gateways.push.read_messages()
    assert push == {
        "id": push["id"],
        "userId": participant.id,
        "pushToken": f"token-{participant.id}",
        "title": "New visit",
        "body": "Open Trialside to see the details.",
        "visitId": visit["id"],
        "notificationId": get_latest_notification(participant)["id"],
    }


def test_without_opt_in_only_the_record_is_written(
    client, coordinator, other_participant, gateways
):
    other_participant.patch("/me", json={"pushToken": "token"})
    create_visit(coordinator, other_participant)

    run_worker(client)

    assert gateways.push.read_messages() == []
    assert list_events(other_participant) == ["created"]


@pytest.mark.parametrize("language", ["en", "es"])
def test_no_push_names_the_study_visit_or_instruction(
    client, coordinator, participant, gateways, language
):
    participant.patch("/me", json={"language": language})
    instructions = [{"text": "Take PrEP", "remindOffsetMin": 60}]
    visit = create_visit(coordinator, participant, title="HIV viral load")
    post_action(participant, visit, "reschedule-request", note="Later")
    post_action(coordinator, visit, "reschedule-request/decline", note="The HIV lab is closed")
    for change in (
        {"instructions": instructions},
        {"startsAt": MOVED_START},
        {"location": "HIV clinic"},
        {"status": "cancelled"},
        {"status": "scheduled"},
    ):
        visit = update_visit(coordinator, visit, **change)
    run_worker(client)
    post_action(coordinator, visit, "void", reason="HIV")
    run_worker(client)

    pushes = gateways.push.read_messages()
    assert len(pushes) == 8
    assert not [word for word in ("HIV", "PrEP", "HEART") if word in str(pushes)]


@pytest.mark.usefixtures("visit")
def test_push_follows_the_participants_language(client, participant, gateways):
    participant.patch("/me", json={"language": "es"})

    run_worker(client)

    assert gateways.push.read_messages()[0]["title"] == "Nueva visita"


def test_opted_in_details_never_show_a_superseded_time(
    client, coordinator, participant, visit, gateways
):
    enable_push(participant, showNotificationDetails=True)
    update_visit(coordinator, visit, startsAt=MOVED_START)

    run_worker(client)

    assert {push["title"]: push["body"] for push in gateways.push.read_messages()} == {
        "New visit": "Open Trialside to see the details.",
        "Visit moved": "Week 4 blood tests is now on Tue 9 March at 10:00 (CET).",
    }


def test_retried_cancellation_does_not_contradict_a_reinstatement(
    client, coordinator, visit, gateways, clock
):
    run_worker(client)
    cancelled = update_visit(coordinator, visit, status="cancelled")
    gateways.push.set_behavior(fail=True)
    run_worker(client)
    gateways.push.set_behavior(fail=False)
    update_visit(coordinator, cancelled, status="scheduled")
    run_worker(client)

    clock.advance(minutes=1)
    run_worker(client)

    titles = [push["title"] for push in gateways.push.read_messages()]
    assert titles == ["New visit", "Visit is back on", "Visit updated"]


def test_removed_document_is_not_announced(client, coordinator, study, participant, gateways):
    remove_document(coordinator, create_document(coordinator, study))

    run_worker(client)

    assert gateways.push.read_messages() == []


OPT_OUTS = {
    "toggle": lambda staff, person: person.patch("/me", json={"pushEnabled": False}),
    "sign out": lambda staff, person: person.post("/auth/sign-out"),
    "withdraw": withdraw_participant,
}


@pytest.mark.usefixtures("visit")
@pytest.mark.parametrize("opt_out", OPT_OUTS)
def test_opt_out_applies_to_the_backlog(client, coordinator, participant, gateways, opt_out):
    OPT_OUTS[opt_out](coordinator, participant)

    run_worker(client)

    assert gateways.push.read_messages() == []


@pytest.mark.usefixtures("visit")
def test_failed_push_is_retried_after_the_delay(client, gateways, clock):
    gateways.push.set_behavior(fail=True)
    run_worker(client)
    gateways.push.set_behavior(fail=False)

    sent_counts = []
    for seconds in (4, 1, 60):
        clock.advance(seconds=seconds)
        run_worker(client)
        sent_counts.append(len(gateways.push.read_messages()))

    assert sent_counts == [0, 1, 1]


def test_retry_delay_doubles_up_to_15_minutes():
    delays = [get_retry_delay(count).total_seconds() for count in (1, 2, 3, 9, 99)]

    assert delays == [5, 10, 20, 900, 900]


@pytest.mark.usefixtures("visit")
def test_hanging_gateway_times_out_and_keeps_the_message(client, database, settings, gateways):
    settings.gateway_timeout_seconds = 1
    gateways.push.set_behavior(delay_seconds=3600)

    run_worker(client)

    assert database.scalars(select(OutboxMessage.attempt_count)).all() == [1]


def test_concurrent_workers_send_each_push_once(client, coordinator, participant, gateways):
    visit_ids = [create_visit(coordinator, participant)["id"] for _ in range(5)]
    gateways.push.set_behavior(delay_seconds=0.2)

    run_concurrently(*[lambda: run_worker(client)] * 3)

    assert sorted(push["visitId"] for push in gateways.push.read_messages()) == sorted(visit_ids)


class TestWithoutGateway:
    @pytest.fixture
    def gateways(self, gateways):
        return replace(gateways, push=None)

    def test_channel_is_reported_as_unavailable(self, participant):
        assert participant.get("/me").json()["channels"] == {
            "push": False,
            "sms": True,
            "mail": True,
        }

    @pytest.mark.usefixtures("visit")
    def test_outbox_does_not_accumulate(self, client, database):
        run_worker(client)

        assert database.execute(select(OutboxMessage)).all() == []

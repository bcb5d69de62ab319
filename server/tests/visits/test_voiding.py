import pytest

from tests.support.factories import create_visit, get_error, list_items, update_visit
from tests.support.jobs import enable_push, run_worker
from tests.support.visits import MOVED_START, get_latest_notification, list_events, post_action


def void_visit(coordinator, visit):
    assert post_action(coordinator, visit, "void", reason="Wrong person").status_code == 204


@pytest.fixture
def voided_visit(coordinator, visit):
    void_visit(coordinator, update_visit(coordinator, visit, startsAt=MOVED_START))
    return visit


def test_voided_visit_is_in_no_list(coordinator, study, participant, voided_visit):
    assert list_items(participant, "/visits") == []
    assert list_items(coordinator, "/visits", studyId=study["id"]) == []
    assert get_error(coordinator.get(f"/visits/{voided_visit['id']}")) == (404, "not_found")


@pytest.mark.usefixtures("voided_visit")
def test_notifications_are_redacted_and_a_correction_follows(participant):
    assert list_events(participant) == ["redacted", "redacted", "voided"]


def test_no_notification_retains_the_content(participant, voided_visit):
    text = participant.get("/notifications").text

    for content in (voided_visit["id"], "blood tests", "Riverside", "Fast", "Wrong person"):
        assert content not in text


@pytest.mark.usefixtures("voided_visit")
def test_correction_names_only_the_time(participant):
    details = get_latest_notification(participant)["details"]

    assert {name: value for name, value in details.items() if value is not None} == {
        "event": "voided",
        "startsAt": "2027-03-09T09:00:00Z",
        "studyTimezone": "Europe/Berlin",
    }


def test_audit_trail_keeps_the_content_and_reason(coordinator, study, voided_visit):
    params = {"studyId": study["id"], "visitId": voided_visit["id"]}

    event = list_items(coordinator, "/audit-events", **params)[0]

    assert (event["action"], event["reason"]) == ("void", "Wrong person")
    assert event["oldValues"]["title"] == voided_visit["title"]


def test_pending_push_is_replaced_by_the_correction(client, coordinator, participant, gateways):
    enable_push(participant, showNotificationDetails=True)
    void_visit(coordinator, create_visit(coordinator, participant))

    run_worker(client)

    assert [message["title"] for message in gateways.push.read_messages()] == ["Correction"]

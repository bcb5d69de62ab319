import pytest

from tests.support.factories import get_error, list_items, read_json, update_visit
from tests.support.visits import (
    MOVED_START,
    get_latest_notification,
    get_visit,
    list_events,
    post_action,
)

DECLINE = "reschedule-request/decline"


def test_confirmation_is_saved_without_changing_the_version(coordinator, participant, visit):
    confirmed = read_json(post_action(participant, visit, "confirm"))

    reply = {"kind": "confirmed", "note": None, "createdAt": "2027-03-01T08:00:00Z"}
    assert confirmed == {**visit, "reply": reply, "isSeen": True}
    assert get_visit(coordinator, visit) == confirmed


def test_repeated_confirmation_is_audited_once(coordinator, study, participant, visit):
    post_action(participant, visit, "confirm")
    post_action(participant, visit, "confirm")

    events = list_items(coordinator, "/audit-events", studyId=study["id"], visitId=visit["id"])
    assert [event["action"] for event in events] == ["confirm", "create"]


def test_time_that_has_since_changed_cannot_be_confirmed(coordinator, participant, visit):
    update_visit(coordinator, visit, startsAt=MOVED_START)

    assert get_error(post_action(participant, visit, "confirm")) == (409, "version_conflict")


def test_cancelled_visit_cannot_be_confirmed(coordinator, participant, visit):
    cancelled = update_visit(coordinator, visit, status="cancelled")

    assert get_error(post_action(participant, cancelled, "confirm")) == (409, "visit_closed")


def test_started_visit_cannot_be_confirmed(participant, visit, clock):
    clock.move_to(visit["startsAt"])

    assert get_error(post_action(participant, visit, "confirm")) == (409, "visit_closed")


def test_moved_visit_asks_again(coordinator, participant, visit):
    post_action(participant, visit, "confirm")

    moved = update_visit(coordinator, visit, startsAt=MOVED_START)

    assert (moved["reply"], moved["isSeen"]) == (None, False)


def test_changed_location_keeps_the_reply_but_is_unseen(coordinator, participant, visit):
    post_action(participant, visit, "confirm")

    updated = update_visit(coordinator, visit, location="Room 5")

    assert (updated["reply"]["kind"], updated["isSeen"]) == ("confirmed", False)


def test_declined_request_notifies_once_with_the_note(coordinator, participant, visit):
    post_action(participant, visit, "reschedule-request", note="Any afternoon")

    post_action(coordinator, visit, DECLINE, note="The lab closes at noon")
    declined = read_json(post_action(coordinator, visit, DECLINE, note="The lab closes at noon"))

    assert declined["reply"]["kind"] == "reschedule_declined"
    assert list_events(participant) == ["created", "reschedule_declined"]
    assert get_latest_notification(participant)["details"]["note"] == "The lab closes at noon"


def test_decline_without_a_request_is_a_conflict(coordinator, visit):
    response = post_action(coordinator, visit, DECLINE, note="No")

    assert get_error(response) == (409, "version_conflict")


@pytest.mark.parametrize(("version", "expected"), [(1, False), (2, True)])
def test_only_the_current_version_counts_as_seen(
    coordinator, participant, visit, version, expected
):
    update_visit(coordinator, visit, startsAt=MOVED_START)

    assert post_action(participant, visit, "seen", version=version).status_code == 204
    assert get_visit(coordinator, visit)["isSeen"] is expected

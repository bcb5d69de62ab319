import pytest

from tests.support.concurrency import run_concurrently
from tests.support.factories import (
    build_visit,
    create_visit,
    get_error,
    list_items,
    patch_visit,
    update_visit,
    withdraw_participant,
)
from tests.support.visits import MOVED_START, get_latest_notification, get_visit, list_events

PAST_START = "2027-02-20T09:00:00Z"


def test_moving_sets_rescheduled_and_reports_both_times(coordinator, participant, visit):
    moved = update_visit(coordinator, visit, startsAt=MOVED_START, status="scheduled")

    notification = get_latest_notification(participant)
    assert (moved["status"], moved["version"]) == ("rescheduled", 2)
    assert notification["kind"] == "appointment_change"
    assert notification["details"]["previousStartsAt"] == "2027-03-09T08:00:00Z"
    assert notification["details"]["startsAt"] == "2027-03-09T09:00:00Z"


def test_response_equals_the_stored_visit(coordinator, participant, visit):
    instructions = [{"text": "Bring your tablets.", "remindOffsetMin": 60}]

    updated = update_visit(coordinator, visit, startsAt=MOVED_START, instructions=instructions)

    assert get_visit(participant, visit) == updated


@pytest.mark.parametrize(
    ("field", "value"), [("title", "Scan"), ("location", "Room 5"), ("durationMin", 90)]
)
def test_other_change_notifies_without_rescheduling(coordinator, participant, visit, field, value):
    updated = update_visit(coordinator, visit, **{field: value})

    details = get_latest_notification(participant)["details"]
    assert updated["status"] == "scheduled"
    assert (details["event"], details["changedFields"]) == ("updated", [field])


def test_save_without_a_change_writes_nothing(coordinator, participant, visit):
    same_fields = build_visit(participant)

    assert update_visit(coordinator, visit, **same_fields) == visit
    assert list_events(participant) == ["created"]


def test_rescheduled_status_cannot_be_set_without_moving(coordinator, visit):
    assert update_visit(coordinator, visit, status="rescheduled") == visit


def test_explicit_cancellation_wins_over_a_move(coordinator, participant, visit):
    updated = update_visit(coordinator, visit, startsAt=MOVED_START, status="cancelled")

    assert updated["status"] == "cancelled"
    assert list_events(participant) == ["created", "cancelled"]


def test_reinstating_a_cancelled_visit_notifies(coordinator, participant, visit):
    cancelled = update_visit(coordinator, visit, status="cancelled")

    update_visit(coordinator, cancelled, status="scheduled")

    assert list_events(participant) == ["created", "cancelled", "reinstated"]


def test_editing_a_cancelled_visit_does_not_notify(coordinator, participant, visit):
    cancelled = update_visit(coordinator, visit, status="cancelled")

    update_visit(coordinator, cancelled, location="Room 5")

    assert list_events(participant) == ["created", "cancelled"]


def test_edited_instruction_keeps_its_id_and_notifies(coordinator, participant, visit):
    edited = {**visit["instructions"][0], "text": "Fast for 12 hours."}

    updated = update_visit(coordinator, visit, instructions=[edited])

    notification = get_latest_notification(participant)
    assert updated["instructions"] == [edited]
    assert notification["kind"] == "instruction"
    assert notification["details"]["instructionTexts"] == ["Fast for 12 hours."]


def test_move_with_a_removed_instruction_is_one_notification(coordinator, participant, visit):
    update_visit(coordinator, visit, startsAt=MOVED_START, instructions=[])

    details = get_latest_notification(participant)["details"]
    assert list_events(participant) == ["created", "moved"]
    assert details["removedInstructionTexts"] == ["Fast for 8 hours."]


@pytest.mark.parametrize("status", ["completed", "missed"])
def test_future_visit_cannot_have_an_outcome(coordinator, visit, status):
    assert get_error(patch_visit(coordinator, visit, status=status)) == (409, "visit_not_started")


@pytest.mark.parametrize("status", ["completed", "missed"])
def test_outcome_of_a_past_visit_is_saved_silently(coordinator, participant, status):
    visit = create_visit(coordinator, participant, startsAt=PAST_START)

    assert update_visit(coordinator, visit, status=status)["status"] == status
    assert list_events(participant) == ["created"]


def test_participant_of_a_visit_never_changes(coordinator, other_participant, visit):
    assert update_visit(coordinator, visit, participantId=other_participant.id) == visit


def test_stale_version_is_refused(coordinator, visit):
    current = update_visit(coordinator, visit, title="Scan")

    assert get_error(patch_visit(coordinator, visit, title="Other")) == (409, "version_conflict")
    assert get_visit(coordinator, visit) == current


def test_one_of_several_concurrent_edits_wins(coordinator, participant, visit):
    responses = run_concurrently(
        *(lambda title=title: patch_visit(coordinator, visit, title=title) for title in "ABCD")
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]
    assert list_events(participant) == ["created", "updated"]


def test_visit_of_a_withdrawn_participant_cannot_be_reinstated(coordinator, participant, visit):
    withdraw_participant(coordinator, participant)

    response = patch_visit(coordinator, get_visit(coordinator, visit), status="scheduled")

    assert get_error(response) == (409, "enrolment_not_active")


def test_booking_during_a_withdrawal_leaves_no_open_visit(coordinator, study, participant):
    run_concurrently(
        lambda: withdraw_participant(coordinator, participant),
        *[lambda: coordinator.post("/visits", json=build_visit(participant))] * 3,
    )

    visits = list_items(coordinator, "/visits", studyId=study["id"])
    assert [visit for visit in visits if visit["status"] != "cancelled"] == []


def test_cancellation_names_the_visit_as_the_participant_knew_it(coordinator, participant, visit):
    update_visit(coordinator, visit, status="cancelled", startsAt=MOVED_START, title="ECG")

    expected = "Week 4 blood tests on Tue 9 March at 09:00 (CET) is cancelled."
    assert get_latest_notification(participant)["body"] == expected

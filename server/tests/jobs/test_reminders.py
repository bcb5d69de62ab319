import pytest
from sqlalchemy import select

from tests.support.concurrency import run_concurrently
from tests.support.factories import (
    create_visit,
    list_items,
    update_visit,
    withdraw_participant,
)
from tests.support.jobs import enable_push, run_worker
from tests.support.visits import MOVED_START, post_action
from trialside.notifications.models import Notification

# The visit fixture starts at 08:00 UTC, and its instruction has an offset of 480 minutes.
DUE_AT = "2027-03-09T00:00:00Z"


@pytest.fixture
def run_worker_at(client, clock):
    def run_at(*instants):
        for instant in instants:
            clock.move_to(instant)
            run_worker(client)

    return run_at


def list_reminders(participant):
    notifications = reversed(list_items(participant, "/notifications"))
    return [notification for notification in notifications if notification["kind"] == "reminder"]


def list_reminder_times(participant):
    return [reminder["createdAt"] for reminder in list_reminders(participant)]


def test_reminder_is_recorded_once_when_due(participant, visit, run_worker_at):
    run_worker_at("2027-03-08T23:59:59Z", DUE_AT, "2027-03-09T00:00:02Z")

    [reminder] = list_reminders(participant)
    assert (reminder["createdAt"], reminder["visitId"]) == (DUE_AT, visit["id"])
    assert reminder["details"]["instructionTexts"] == ["Fast for 8 hours."]


@pytest.mark.usefixtures("visit")
def test_reminder_sends_no_push(participant, gateways, run_worker_at):
    enable_push(participant)

    run_worker_at(DUE_AT)

    assert len(list_reminders(participant)) == 1
    assert gateways.push.read_messages() == []


def test_concurrent_workers_record_each_reminder_once(client, coordinator, participant, clock):
    visit_ids = [create_visit(coordinator, participant)["id"] for _ in range(5)]
    clock.move_to(DUE_AT)

    run_concurrently(*[lambda: run_worker(client)] * 3)

    assert sorted(item["visitId"] for item in list_reminders(participant)) == sorted(visit_ids)


def test_instructions_with_the_same_offset_each_get_a_row(coordinator, participant, run_worker_at):
    instructions = [{"text": text, "remindOffsetMin": 480} for text in ("Fast", "No coffee")]
    create_visit(coordinator, participant, instructions=instructions)

    run_worker_at(DUE_AT)

    assert len(list_reminders(participant)) == 2


def test_offset_is_elapsed_time_across_a_dst_change(coordinator, participant, run_worker_at):
    create_visit(coordinator, participant, startsAt="2027-03-28T09:00:00+02:00")

    run_worker_at("2027-03-27T22:59:59Z", "2027-03-27T23:00:00Z")

    assert list_reminder_times(participant) == ["2027-03-27T23:00:00Z"]


def test_reminder_due_at_the_start_is_recorded(coordinator, participant, run_worker_at):
    create_visit(coordinator, participant, instructions=[{"text": "Sign in", "remindOffsetMin": 0}])

    run_worker_at("2027-03-09T08:00:02Z")

    assert len(list_reminders(participant)) == 1


@pytest.mark.usefixtures("visit")
@pytest.mark.parametrize(
    ("resumed_at", "expected_count"), [("2027-03-09T07:59:00Z", 1), ("2027-03-09T08:01:00Z", 0)]
)
def test_after_downtime_only_visits_still_ahead_are_reminded(
    participant, run_worker_at, resumed_at, expected_count
):
    run_worker_at(resumed_at)

    assert len(list_reminders(participant)) == expected_count


def test_reminder_already_past_when_saved_gets_no_row(coordinator, participant, run_worker_at):
    create_visit(coordinator, participant, startsAt="2027-03-01T12:00:00Z")

    run_worker_at("2027-03-01T08:00:02Z", "2027-03-01T11:00:00Z")

    assert list_reminders(participant) == []


def test_moved_visit_is_reminded_only_at_the_new_time(
    coordinator, participant, visit, run_worker_at
):
    update_visit(coordinator, visit, startsAt=MOVED_START)

    run_worker_at(DUE_AT, "2027-03-09T01:00:00Z")

    assert list_reminder_times(participant) == ["2027-03-09T01:00:00Z"]


def test_visit_moved_after_its_reminder_gets_another(
    coordinator, participant, visit, run_worker_at
):
    run_worker_at(DUE_AT)
    coordinator.renew_session()
    update_visit(coordinator, visit, startsAt=MOVED_START)

    run_worker_at("2027-03-09T01:00:00Z")

    assert list_reminder_times(participant) == [DUE_AT, "2027-03-09T01:00:00Z"]


def test_edit_during_downtime_keeps_only_the_overdue_reminder(
    coordinator, participant, visit, clock, run_worker_at
):
    clock.move_to("2027-03-09T02:00:00Z")
    coordinator.renew_session()
    already_past = {"text": "No coffee", "remindOffsetMin": 420}
    update_visit(coordinator, visit, instructions=[*visit["instructions"], already_past])

    run_worker_at("2027-03-09T02:30:00Z")

    [reminder] = list_reminders(participant)
    assert reminder["details"]["instructionTexts"] == ["Fast for 8 hours."]


def test_edit_from_a_process_with_a_slow_clock_repeats_nothing(
    coordinator, participant, visit, clock, run_worker_at
):
    run_worker_at(DUE_AT)
    clock.advance(seconds=-1)
    coordinator.renew_session()
    update_visit(coordinator, visit, location="Room 5")

    run_worker_at("2027-03-09T00:00:02Z")

    assert list_reminder_times(participant) == [DUE_AT]


REMOVALS = {
    "cancel": lambda staff, person, visit: update_visit(staff, visit, status="cancelled"),
    "void": lambda staff, person, visit: post_action(staff, visit, "void", reason="Mistake"),
    "withdraw": lambda staff, person, visit: withdraw_participant(staff, person),
    "remove instruction": lambda staff, person, visit: update_visit(staff, visit, instructions=[]),
}


@pytest.mark.parametrize("removal", REMOVALS)
def test_removed_reminder_gets_no_row(
    database, coordinator, participant, visit, run_worker_at, removal
):
    REMOVALS[removal](coordinator, participant, visit)

    run_worker_at(DUE_AT)

    assert database.execute(select(Notification).filter_by(kind="reminder")).all() == []


@pytest.mark.parametrize("is_enabled", [True, False])
def test_visit_reminders_follow_the_study_setting(
    coordinator, study, participant, run_worker_at, is_enabled
):
    create_visit(coordinator, participant, instructions=[])
    coordinator.patch(f"/studies/{study['id']}", json={"visitRemindersEnabled": is_enabled})
    due_times = ["2027-03-06T08:00:00Z", "2027-03-08T08:00:00Z"]

    run_worker_at(*due_times)

    [visit] = list_items(participant, "/visits")
    assert visit["visitReminderOffsetsMin"] == ([4320, 1440] if is_enabled else [])
    assert list_reminder_times(participant) == (due_times if is_enabled else [])

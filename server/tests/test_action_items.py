import pytest

from tests.support.factories import (
    create_enrolment,
    create_visit,
    list_items,
    read_json,
    update_visit,
)
from tests.support.visits import MOVED_START, post_action
from trialside.action_items import service

TOMORROW = "2027-03-02T09:00:00Z"


@pytest.fixture
def list_kinds(coordinator, study):
    def list_current_kinds():
        items = list_items(coordinator, "/action-items", studyId=study["id"])
        return [item["kind"] for item in items]

    return list_current_kinds


def test_item_carries_the_visit_and_a_phone_number(coordinator, study, participant):
    coordinator.patch(f"/enrolments/{participant.enrolment['id']}", json={"phone": "+493023125021"})
    visit = create_visit(coordinator, participant, startsAt=TOMORROW)

    [item] = list_items(coordinator, "/action-items", studyId=study["id"])

    assert (item["kind"], item["phone"], item["visit"]) == ("unseen_change", "+493023125021", visit)


@pytest.mark.parametrize(
    ("starts_at", "expected"),
    [
        ("2027-03-03T08:01:00Z", []),
        ("2027-03-03T08:00:00Z", ["unseen_change"]),
        ("2027-03-01T07:16:00Z", []),
        ("2027-03-01T07:15:00Z", ["missing_outcome"]),
    ],
)
def test_45_minute_visit_is_listed_by_its_time(
    coordinator, participant, list_kinds, starts_at, expected
):
    create_visit(coordinator, participant, startsAt=starts_at, durationMin=45)

    assert list_kinds() == expected


def test_opening_the_visit_resolves_an_unseen_change(coordinator, participant, list_kinds):
    visit = create_visit(coordinator, participant, startsAt=TOMORROW)

    post_action(participant, visit, "seen")

    assert list_kinds() == []


def test_call_resolves_an_unseen_change_until_the_next_one(coordinator, participant, list_kinds):
    visit = create_visit(coordinator, participant, startsAt=TOMORROW)

    post_action(coordinator, visit, "contacted")
    assert list_kinds() == []

    update_visit(coordinator, visit, status="cancelled")
    assert list_kinds() == ["unseen_change"]


def test_unseen_move_away_from_tomorrow_is_listed(coordinator, participant, list_kinds):
    visit = create_visit(coordinator, participant, startsAt=TOMORROW)
    post_action(participant, visit, "seen")

    update_visit(coordinator, visit, startsAt=MOVED_START)

    assert list_kinds() == ["unseen_change"]


def test_second_unseen_move_keeps_the_item(coordinator, participant, list_kinds):
    visit = create_visit(coordinator, participant, startsAt=TOMORROW)
    moved = update_visit(coordinator, visit, startsAt=MOVED_START)

    update_visit(coordinator, moved, startsAt="2027-03-20T09:00:00Z")

    assert list_kinds() == ["unseen_change"]


@pytest.mark.parametrize("action", ["seen", "confirm", "contacted"])
def test_acknowledged_move_does_not_list_a_later_change(
    coordinator, participant, list_kinds, action
):
    visit = create_visit(coordinator, participant, startsAt=TOMORROW)
    moved = update_visit(coordinator, visit, startsAt=MOVED_START)
    post_action(coordinator if action == "contacted" else participant, moved, action)

    update_visit(coordinator, moved, location="Room 5")

    assert list_kinds() == []


RESOLUTIONS = {
    "move": lambda staff, visit: update_visit(staff, visit, startsAt=MOVED_START),
    "cancel": lambda staff, visit: update_visit(staff, visit, status="cancelled"),
    "decline": lambda staff, visit: post_action(
        staff, visit, "reschedule-request/decline", note="No"
    ),
}


@pytest.mark.parametrize("resolution", RESOLUTIONS)
def test_reschedule_request_is_listed_until_answered(
    coordinator, participant, visit, list_kinds, resolution
):
    post_action(participant, visit, "reschedule-request", note="Any afternoon")
    assert list_kinds() == ["reschedule_request"]

    RESOLUTIONS[resolution](coordinator, visit)
    assert list_kinds() == []


def test_outcome_resolves_a_past_visit(coordinator, participant, list_kinds):
    visit = create_visit(coordinator, participant, startsAt="2027-02-20T09:00:00Z")

    update_visit(coordinator, visit, status="missed")

    assert list_kinds() == []


@pytest.mark.parametrize(
    ("days", "expected"), [(10, []), (11, ["expiring_code"]), (30, ["expiring_code"])]
)
def test_code_is_listed_from_three_days_before_expiry(
    coordinator, study, clock, list_kinds, days, expected
):
    create_enrolment(coordinator, study)
    clock.advance(days=days)
    coordinator.renew_session()

    assert list_kinds() == expected


def test_total_counts_items_beyond_the_limit(coordinator, study, participant, monkeypatch):
    monkeypatch.setattr(service, "MAX_ITEMS_PER_KIND", 2)
    for _ in range(3):
        create_visit(coordinator, participant, startsAt=TOMORROW)

    body = read_json(coordinator.get("/action-items", params={"studyId": study["id"]}))

    assert (len(body["items"]), body["totalCount"]) == (2, 3)

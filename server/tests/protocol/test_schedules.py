from datetime import date, datetime, timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.factories import (
    create_enrolment,
    create_study,
    get_error,
    get_field_errors,
    list_items,
    patch_visit,
    read_json,
    update_visit,
)
from tests.support.jobs import enable_push, run_worker
from tests.support.visits import create_template, list_events

BASELINE_DATE = date(2027, 3, 18)
# Day offset: window in days, before and after.
PROTOCOL = {-14: 0, -2: 0, 0: 0, 14: 3, 28: 3, 42: 3, 56: 3, 84: 4, 112: 4, 140: 4, 168: 4, 182: 3}


@pytest.fixture
def protocol(coordinator, study):
    return [
        create_template(
            coordinator, study, dayOffset=offset, windowBeforeDays=days, windowAfterDays=days
        )
        for offset, days in PROTOCOL.items()
    ]


@pytest.fixture
def template(coordinator, study):
    """Day 14 at 09:00, so its window is 29 March to 4 April."""
    return create_template(coordinator, study)


def list_proposed_visits(coordinator, enrolment):
    path = f"/enrolments/{enrolment['id']}/schedule-proposal"
    return list_items(coordinator, path, baselineDate=str(BASELINE_DATE))


def build_bookings(coordinator, enrolment):
    return [
        {"id": str(uuid4()), "templateId": item["templateId"], "startsAt": item["startsAt"]}
        for item in list_proposed_visits(coordinator, enrolment)
    ]


def post_schedule(coordinator, enrolment, bookings):
    body = {"baselineDate": str(BASELINE_DATE), "visits": bookings}
    return coordinator.post(f"/enrolments/{enrolment['id']}/schedule", json=body)


def book_proposal(coordinator, participant):
    bookings = build_bookings(coordinator, participant.enrolment)
    return read_json(post_schedule(coordinator, participant.enrolment, bookings), 201)["items"]


@pytest.mark.usefixtures("protocol")
def test_26_week_schedule_keeps_its_clock_time_across_dst(coordinator, participant):
    book_proposal(coordinator, participant)

    visits = list_items(participant, "/visits")
    starts = [datetime.fromisoformat(visit["startsAt"]) for visit in visits]
    assert [f"{start.astimezone(ZoneInfo('Europe/Berlin')):%F %R}" for start in starts] == [
        f"{BASELINE_DATE + timedelta(days=offset)} 09:00" for offset in PROTOCOL
    ]
    assert [start.hour for start in starts] == [8] * 3 + [7] * 9


@pytest.mark.usefixtures("protocol")
def test_retried_schedule_has_a_row_per_visit_and_one_push(
    client, coordinator, participant, gateways
):
    enable_push(participant)
    bookings = build_bookings(coordinator, participant.enrolment)

    first, second = run_concurrently(
        *[lambda: post_schedule(coordinator, participant.enrolment, bookings)] * 2
    )
    run_worker(client)

    assert read_json(first, 201) == read_json(second, 201)
    assert list_events(participant) == ["created"] * 12
    assert [push["title"] for push in gateways.push.read_messages()] == ["12 visits are booked"]


@pytest.mark.usefixtures("protocol")
def test_two_concurrent_bookings_of_one_proposal_book_it_once(coordinator, participant):
    first, second = (build_bookings(coordinator, participant.enrolment) for _ in range(2))

    responses = run_concurrently(
        lambda: post_schedule(coordinator, participant.enrolment, first),
        lambda: post_schedule(coordinator, participant.enrolment, second),
    )

    assert sorted(response.status_code for response in responses) == [201, 409]
    assert len(list_items(participant, "/visits")) == 12


@pytest.mark.usefixtures("protocol")
def test_one_refused_visit_books_none(coordinator, participant, other_participant):
    bookings = build_bookings(coordinator, participant.enrolment)
    bookings[-1]["id"] = book_proposal(coordinator, other_participant)[0]["id"]

    response = post_schedule(coordinator, participant.enrolment, bookings)

    assert get_error(response) == (409, "id_conflict")
    assert list_items(participant, "/visits") == []


@pytest.mark.usefixtures("template")
def test_repeated_id_within_a_schedule_is_refused(coordinator, participant):
    bookings = build_bookings(coordinator, participant.enrolment) * 2

    response = post_schedule(coordinator, participant.enrolment, bookings)

    assert get_field_errors(response) == {"visits": "invalid"}


def test_booked_visit_copies_the_template(coordinator, participant, template):
    [visit] = book_proposal(coordinator, participant)

    assert (visit["templateId"], visit["title"]) == (template["id"], template["title"])
    assert (visit["windowStart"], visit["windowEnd"]) == ("2027-03-29", "2027-04-04")
    assert [item["text"] for item in visit["instructions"]] == ["Bring your tablets."]


def test_editing_or_deleting_a_template_leaves_booked_visits(coordinator, participant, template):
    [visit] = book_proposal(coordinator, participant)
    path = f"/visit-templates/{template['id']}"

    read_json(coordinator.patch(path, json={"title": "Scan", "dayOffset": 20, "instructions": []}))
    coordinator.delete(path)

    assert list_items(participant, "/visits") == [{**visit, "templateId": None}]


@pytest.mark.usefixtures("template")
def test_template_is_already_booked_until_its_visit_is_cancelled(coordinator, participant):
    [visit] = book_proposal(coordinator, participant)
    [before] = list_proposed_visits(coordinator, participant.enrolment)

    update_visit(coordinator, visit, status="cancelled")

    [after] = list_proposed_visits(coordinator, participant.enrolment)
    assert (before["isAlreadyBooked"], after["isAlreadyBooked"]) == (True, False)


@pytest.mark.usefixtures("template")
def test_booking_outside_the_window_needs_a_reason(coordinator, participant):
    [booking] = build_bookings(coordinator, participant.enrolment)
    booking["startsAt"] = "2027-04-05T09:00:00+02:00"

    refused = post_schedule(coordinator, participant.enrolment, [booking])
    accepted = post_schedule(coordinator, participant.enrolment, [{**booking, "reason": "Holiday"}])

    assert get_field_errors(refused) == {"visits.0.reason": "reason_required"}
    assert accepted.status_code == 201


@pytest.mark.usefixtures("template")
@pytest.mark.parametrize(
    ("starts_at", "reason", "expected_status"),
    [
        ("2027-03-29T00:00:00+02:00", None, 200),
        ("2027-04-04T23:59:00+02:00", None, 200),
        ("2027-04-05T00:00:00+02:00", " ", 422),
        ("2027-04-05T00:00:00+02:00", "Holiday", 200),
    ],
)
def test_move_outside_the_window_in_study_time_needs_a_reason(
    coordinator, participant, starts_at, reason, expected_status
):
    [visit] = book_proposal(coordinator, participant)

    response = patch_visit(coordinator, visit, startsAt=starts_at, reason=reason)

    assert response.status_code == expected_status


@pytest.mark.usefixtures("template")
def test_invited_enrolment_cannot_be_booked(coordinator, study):
    enrolment = create_enrolment(coordinator, study)

    response = post_schedule(coordinator, enrolment, build_bookings(coordinator, enrolment))

    assert get_error(response) == (409, "enrolment_not_active")


def test_template_of_another_study_cannot_be_booked(coordinator, participant):
    template = create_template(coordinator, create_study(coordinator))
    booking = {"id": str(uuid4()), "templateId": template["id"], "startsAt": "2027-04-01T09:00:00Z"}

    response = post_schedule(coordinator, participant.enrolment, [booking])

    assert get_error(response) == (404, "not_found")

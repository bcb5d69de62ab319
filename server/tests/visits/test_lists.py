import asyncio
import base64

import pytest

from tests.support.factories import (
    create_study,
    create_visit,
    enrol_participant,
    get_error,
    get_field_errors,
    list_items,
    read_json,
    update_visit,
    withdraw_participant,
)
from tests.support.visits import post_action


def create_visits_on_days(coordinator, participant, days):
    return [
        create_visit(coordinator, participant, startsAt=f"2027-03-{day:02}T09:00:00Z")
        for day in days
    ]


def test_plan_covers_all_active_studies_and_is_never_paginated(coordinator, participant, visit):
    enrol_participant(coordinator, create_study(coordinator, name="LUNG-1"), participant)
    [earlier] = create_visits_on_days(coordinator, participant, [2])

    page = read_json(participant.get("/visits", params={"limit": 1}))

    assert page == {"items": [earlier, visit], "nextCursor": None}


def test_participant_cannot_widen_the_list_with_filters(study, other_participant, visit):
    params = {"studyId": study["id"], "enrolmentId": visit["enrolmentId"]}

    assert list_items(other_participant, "/visits", **params) == []


def test_coordinator_must_name_a_study(coordinator):
    assert get_field_errors(coordinator.get("/visits")) == {"studyId": "required"}


def test_range_includes_from_and_excludes_to(coordinator, study, participant):
    visits = create_visits_on_days(coordinator, participant, [2, 3, 4, 5])
    params = {"from": visits[1]["startsAt"], "to": visits[3]["startsAt"]}

    assert list_items(coordinator, "/visits", studyId=study["id"], **params) == visits[1:3]


def test_coordinator_filters_by_enrolment(coordinator, study, other_participant, visit):
    create_visit(coordinator, other_participant)
    params = {"studyId": study["id"], "enrolmentId": visit["enrolmentId"]}

    assert list_items(coordinator, "/visits", **params) == [visit]


@pytest.mark.parametrize("order", ["asc", "desc"])
def test_pages_cover_visits_with_equal_starts_once(coordinator, study, participant, order):
    visits = create_visits_on_days(coordinator, participant, [2, 3, 3, 3, 4])
    params = {"studyId": study["id"], "order": order, "limit": 2}

    pages = [read_json(coordinator.get("/visits", params=params))]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(read_json(coordinator.get("/visits", params={**params, "cursor": cursor})))

    expected = sorted(visits, key=lambda row: (row["startsAt"], row["id"]), reverse=order == "desc")
    assert [visit for page in pages for visit in page["items"]] == expected


@pytest.mark.parametrize("content", [b"\xff", b"7", b"[1]", b'["x", "y"]', b"[null, null]"])
def test_malformed_cursor_is_refused(coordinator, study, content):
    params = {"studyId": study["id"], "cursor": base64.urlsafe_b64encode(content).decode()}

    assert get_field_errors(coordinator.get("/visits", params=params)) == {"cursor": "invalid"}


def test_unchanged_plan_is_not_modified(coordinator, participant, other_participant, visit):
    etag = participant.get("/visits").headers["ETag"]
    create_visit(coordinator, other_participant)

    response = participant.get("/visits", headers={"If-None-Match": etag})

    assert (response.status_code, response.content, response.headers["ETag"]) == (304, b"", etag)


def test_etag_does_not_outlive_the_session(participant):
    etag = participant.get("/visits").headers["ETag"]
    participant.post("/auth/sign-out")

    assert participant.get("/visits", headers={"If-None-Match": etag}).status_code == 401


PLAN_CHANGES = {
    "create": lambda staff, person, visit: create_visit(staff, person),
    "edit": lambda staff, person, visit: update_visit(staff, visit, title="Scan"),
    "instructions": lambda staff, person, visit: update_visit(staff, visit, instructions=[]),
    "void": lambda staff, person, visit: post_action(staff, visit, "void", reason="Mistake"),
    "confirm": lambda staff, person, visit: post_action(person, visit, "confirm"),
    "seen": lambda staff, person, visit: post_action(person, visit, "seen"),
    "withdraw": lambda staff, person, visit: withdraw_participant(staff, person),
    "name": lambda staff, person, visit: person.patch("/me", json={"displayName": "Mira O."}),
    "study": lambda staff, person, visit: staff.patch(
        f"/studies/{visit['studyId']}", json={"visitRemindersEnabled": True}
    ),
}


@pytest.mark.parametrize("change", PLAN_CHANGES)
def test_any_change_to_the_plan_changes_the_etag(coordinator, participant, visit, change):
    etag = participant.get("/visits").headers["ETag"]
    PLAN_CHANGES[change](coordinator, participant, visit)

    response = participant.get("/visits", headers={"If-None-Match": etag})

    assert read_json(response)["items"] != [visit]


def test_exhausted_pool_is_reported_as_unavailable(client, participant, monkeypatch):
    monkeypatch.setattr("trialside.database.CHECKOUT_TIMEOUT_SECONDS", 0.01)
    client.app.state.context.database.connection_slots = asyncio.Semaphore(0)

    assert get_error(participant.get("/visits")) == (503, "service_unavailable")


def test_responses_are_not_cacheable(participant):
    assert participant.get("/visits").headers["Cache-Control"] == "no-store"

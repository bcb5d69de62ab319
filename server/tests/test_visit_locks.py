"""Requests that wait for the same visit's lock."""

from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from sqlalchemy import text

from tests.support.concurrency import wait_until
from tests.support.documents import create_document
from tests.support.factories import create_visit, list_items, patch_visit, read_json
from tests.support.visits import create_template, get_visit, post_action

COUNT_BLOCKED_BACKENDS = text("""
    SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
""")
LOCK_VISIT = text("SELECT FROM visits WHERE id = :id FOR UPDATE")
NEW_INSTRUCTIONS = [{"text": "Eat as usual.", "remindOffsetMin": 60}]


@pytest.fixture
def document(coordinator, study):
    return create_document(coordinator, study)


@pytest.fixture
def queue_behind_visit(engine, database):
    def send_requests(visit, *senders):
        """Block each request in turn on visit's lock, release it, and return the responses."""
        futures = []
        with ThreadPoolExecutor() as executor, engine.connect() as blocker:
            blocker.execution_options(isolation_level="READ COMMITTED")
            blocker.execute(LOCK_VISIT, {"id": visit["id"]})
            for send_request in senders:
                futures.append(executor.submit(send_request))
                wait_until(
                    lambda: database.scalar(COUNT_BLOCKED_BACKENDS) == len(futures),
                    "the request is blocked",
                )
        return [future.result() for future in futures]

    return send_requests


def test_document_removal_and_template_deletion_both_succeed(
    coordinator, study, participant, document, queue_behind_visit
):
    template = create_template(coordinator, study, directionsDocId=document["id"])
    item = {"id": str(uuid4()), "templateId": template["id"], "startsAt": "2027-03-15T09:00:00Z"}
    schedule = {"baselineDate": "2027-03-01", "visits": [item]}
    path = f"/enrolments/{participant.enrolment['id']}/schedule"
    [visit] = read_json(coordinator.post(path, json=schedule), 201)["items"]

    responses = queue_behind_visit(
        visit,
        lambda: coordinator.delete(f"/documents/{document['id']}"),
        lambda: coordinator.delete(f"/visit-templates/{template['id']}"),
    )

    assert [response.status_code for response in responses] == [204, 204]


def test_document_removal_and_withdrawal_both_succeed(
    database, coordinator, participant, document, queue_behind_visit
):
    later_visit, _ = [
        create_visit(coordinator, participant, startsAt=start, directionsDocId=document["id"])
        for start in ("2027-03-20T09:00:00Z", "2027-03-10T09:00:00Z")
    ]
    # With statistics, the planner scans the table in insertion order rather than by start time.
    database.execute(text("ANALYZE visits"))
    withdrawal_path = f"/enrolments/{participant.enrolment['id']}/withdraw"

    responses = queue_behind_visit(
        later_visit,
        lambda: coordinator.delete(f"/documents/{document['id']}"),
        lambda: coordinator.post(withdrawal_path, json={"reason": "Moved abroad"}),
    )

    assert [response.status_code for response in responses] == [204, 200]


def test_decline_returns_the_instructions_of_the_edit_that_it_waited_for(
    coordinator, participant, visit, queue_behind_visit
):
    post_action(participant, visit, "reschedule-request", note="Any afternoon")

    _, response = queue_behind_visit(
        visit,
        lambda: patch_visit(coordinator, visit, instructions=NEW_INSTRUCTIONS),
        lambda: post_action(coordinator, visit, "reschedule-request/decline", note="No slots"),
    )

    assert read_json(response) == get_visit(coordinator, visit)


def test_voiding_audits_the_instructions_of_the_edit_that_it_waited_for(
    coordinator, study, visit, queue_behind_visit
):
    queue_behind_visit(
        visit,
        lambda: patch_visit(coordinator, visit, instructions=NEW_INSTRUCTIONS),
        lambda: post_action(coordinator, visit, "void", reason="Wrong person"),
    )

    event = list_items(coordinator, "/audit-events", studyId=study["id"])[0]
    assert [item["text"] for item in event["oldValues"]["instructions"]] == ["Eat as usual."]

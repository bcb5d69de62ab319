"""Removing a document writes many visits, and must not deadlock with others that do."""

from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from sqlalchemy import text

from tests.faults.processes import wait_until
from tests.support.factories import create_visit, read_json
from tests.support.visits import create_template

COUNT_BLOCKED_BACKENDS = text("""
    SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
""")
LOCK_VISIT = text("SELECT FROM visits WHERE id = :id FOR UPDATE")


@pytest.fixture
def queue_behind_visit(engine, database):
    def send_requests(visit, *senders):
        """Block each request in turn on visit's lock, release it, and return the statuses."""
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
        return [future.result().status_code for future in futures]

    return send_requests


def test_removal_and_template_deletion_both_succeed(
    coordinator, study, participant, document, queue_behind_visit
):
    template = create_template(coordinator, study, directionsDocId=document["id"])
    item = {"id": str(uuid4()), "templateId": template["id"], "startsAt": "2027-03-15T09:00:00Z"}
    schedule = {"baselineDate": "2027-03-01", "visits": [item]}
    path = f"/enrolments/{participant.enrolment['id']}/schedule"
    [visit] = read_json(coordinator.post(path, json=schedule), 201)["items"]

    statuses = queue_behind_visit(
        visit,
        lambda: coordinator.delete(f"/documents/{document['id']}"),
        lambda: coordinator.delete(f"/visit-templates/{template['id']}"),
    )

    assert statuses == [204, 204]


def test_removal_and_withdrawal_both_succeed(
    database, coordinator, participant, document, queue_behind_visit
):
    later_visit, _ = [
        create_visit(coordinator, participant, startsAt=start, directionsDocId=document["id"])
        for start in ("2027-03-20T09:00:00Z", "2027-03-10T09:00:00Z")
    ]
    # With statistics, the planner scans the table in insertion order rather than by start time.
    database.execute(text("ANALYZE visits"))
    withdrawal_path = f"/enrolments/{participant.enrolment['id']}/withdraw"

    statuses = queue_behind_visit(
        later_visit,
        lambda: coordinator.delete(f"/documents/{document['id']}"),
        lambda: coordinator.post(withdrawal_path, json={"reason": "Moved abroad"}),
    )

    assert statuses == [204, 200]

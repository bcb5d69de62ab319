"""A list's statement count must not depend on how many rows it returns."""

from uuid import uuid4

import pytest
from sqlalchemy import event

from tests.support.accounts import create_account
from tests.support.documents import create_document, create_version
from tests.support.factories import (
    build_visit,
    create_study,
    create_visit,
    enrol_participant,
    list_items,
    read_json,
)
from tests.support.visits import create_template

LISTS = [
    ("participant", "/visits"),
    ("participant", "/notifications"),
    ("participant", "/documents"),
    ("participant", "/faqs"),
    ("coordinator", "/studies"),
    ("coordinator", "/enrolments?studyId={study}"),
    ("coordinator", "/enrolments/{enrolment}/schedule-proposal?baselineDate=2027-03-18"),
    ("coordinator", "/visits?studyId={study}"),
    ("coordinator", "/visit-templates?studyId={study}"),
    ("coordinator", "/action-items?studyId={study}"),
    ("coordinator", "/audit-events?studyId={study}"),
    ("coordinator", "/documents?studyId={study}"),
    ("coordinator", "/documents/{document}/versions"),
    ("coordinator", "/documents/{document}/audience"),
    ("coordinator", "/faqs?studyId={study}"),
]


@pytest.fixture
def count_statements(client):
    """Return a function that runs an operation and returns (statement count, its result)."""
    statements = []
    database = client.app.state.context.database
    for engine in (database.engine, database.autocommit_engine):
        event.listen(
            engine.sync_engine, "before_cursor_execute", lambda *args: statements.append(args)
        )

    def run_counted(operation):
        statements.clear()
        result = operation()
        return len(statements), result

    return run_counted


def add_row_to_each_list(coordinator, study, participant, document):
    create_study(coordinator)
    enrol_participant(coordinator, study, create_account(coordinator.client, "participant", "Ana"))
    create_visit(coordinator, participant, startsAt="2027-03-02T09:00:00Z")
    create_template(coordinator, study)
    create_document(coordinator, study)
    [current] = [
        row for row in list_items(coordinator, "/documents") if row["id"] == document["id"]
    ]
    create_version(coordinator, current)
    faq = {"id": str(uuid4()), "studyId": study["id"], "question": "Why?", "answer": "Because."}
    read_json(coordinator.post("/faqs", json=faq), 201)


def test_list_statement_counts_are_constant(coordinator, study, participant, count_statements):
    document = create_document(coordinator, study)
    accounts = {"coordinator": coordinator, "participant": participant}
    ids = {
        "study": study["id"],
        "enrolment": participant.enrolment["id"],
        "document": document["id"],
    }

    def measure_list(role, path):
        statement_count, response = count_statements(lambda: accounts[role].get(path.format(**ids)))
        return statement_count, len(read_json(response)["items"])

    add_row_to_each_list(coordinator, study, participant, document)
    before = {route: measure_list(*route) for route in LISTS}
    add_row_to_each_list(coordinator, study, participant, document)

    for route, (expected_statement_count, previous_row_count) in before.items():
        statement_count, row_count = measure_list(*route)
        assert row_count > previous_row_count, route
        assert statement_count == expected_statement_count, route


@pytest.mark.usefixtures("visit")
def test_plan_and_its_session_check_are_one_statement(participant, count_statements):
    statement_count, response = count_statements(lambda: participant.get("/visits"))

    assert (statement_count, response.status_code) == (1, 200)


def test_booking_is_four_statements(coordinator, participant, count_statements):
    body = build_visit(participant)

    statement_count, response = count_statements(lambda: coordinator.post("/visits", json=body))

    assert (statement_count, response.status_code) == (4, 201)

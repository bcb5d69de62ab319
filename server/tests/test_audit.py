import csv
import io

import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from tests.support.factories import (
    create_enrolment,
    list_items,
    read_json,
    update_visit,
    withdraw_participant,
)
from tests.support.visits import MOVED_START, create_template, post_action
from trialside.audit import export


def list_history(coordinator, study, **params):
    return list_items(coordinator, "/audit-events", studyId=study["id"], **params)


def export_trail(coordinator, study):
    return coordinator.get(f"/studies/{study['id']}/audit-events/export")


def read_export(coordinator, study):
    content = export_trail(coordinator, study).content.decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(content, newline="")))


@pytest.mark.usefixtures("study")
@pytest.mark.parametrize(
    "statement",
    ["UPDATE audit_events SET reason = 'x'", "DELETE FROM audit_events", "TRUNCATE audit_events"],
)
def test_database_refuses_to_change_the_trail(database, statement):
    with pytest.raises(DBAPIError, match="append-only"):
        database.execute(text(statement))


def test_update_records_who_when_what_and_why(coordinator, study, visit, clock):
    clock.advance(minutes=5)
    update_visit(
        coordinator, visit, startsAt=MOVED_START, title=visit["title"], reason="Lab closed"
    )

    event = list_history(coordinator, study, visitId=visit["id"])[0]

    assert event == {
        "id": event["id"],
        "createdAt": "2027-03-01T08:05:00Z",
        "actorName": "Clara Voss",
        "actorRole": "coordinator",
        "entityType": "visit",
        "entityId": visit["id"],
        "action": "update",
        "participantNumber": "H2-021",
        "visitTitle": "Week 4 blood tests",
        "oldValues": {"startsAt": "2027-03-09T08:00:00Z", "status": "scheduled"},
        "newValues": {"startsAt": "2027-03-09T09:00:00Z", "status": "rescheduled"},
        "reason": "Lab closed",
    }


def test_instructions_are_recorded_in_their_api_form(coordinator, study, visit):
    [event] = list_history(coordinator, study, visitId=visit["id"])

    assert event["newValues"]["instructions"] == visit["instructions"]


@pytest.mark.usefixtures("other_participant")
def test_enrolment_history_includes_its_visits(coordinator, study, participant, visit):
    withdraw_participant(coordinator, participant)

    events = list_history(coordinator, study, enrolmentId=visit["enrolmentId"])

    assert [(event["entityType"], event["action"]) for event in reversed(events)] == [
        ("enrolment", "create"),
        ("enrolment", "redeem"),
        ("visit", "create"),
        ("visit", "update"),
        ("enrolment", "withdraw"),
    ]


def test_study_and_template_writes_are_recorded(coordinator, study):
    coordinator.patch(f"/studies/{study['id']}", json={"name": "HEART-3"})
    path = f"/visit-templates/{create_template(coordinator, study)['id']}"
    coordinator.patch(path, json={"dayOffset": 15})
    coordinator.delete(path)

    events = list_history(coordinator, study)

    assert [(event["entityType"], event["action"]) for event in reversed(events)] == [
        ("study", "create"),
        ("study", "update"),
        ("visit_template", "create"),
        ("visit_template", "update"),
        ("visit_template", "delete"),
    ]


def test_visit_filter_does_not_reach_into_another_study(other_coordinator, visit):
    [other_study] = list_items(other_coordinator, "/studies")

    assert list_history(other_coordinator, other_study, visitId=visit["id"]) == []


def test_trail_holds_no_participant_name_contact_data_or_code(
    coordinator, study, participant, visit
):
    post_action(participant, visit, "confirm")
    invited = create_enrolment(coordinator, study, phone="+493023125021")
    coordinator.patch(f"/enrolments/{invited['id']}", json={"phone": "+493023125022"})
    reissued = read_json(coordinator.post(f"/enrolments/{invited['id']}/reissue"))

    trail = export_trail(coordinator, study).text

    for value in ("Okafor", participant.email, "+4930231250", invited["code"], reissued["code"]):
        assert value not in trail


def test_export_is_utf8_with_a_byte_order_mark(coordinator, study):
    response = export_trail(coordinator, study)

    assert response.headers["Content-Type"] == "text/csv; charset=utf-8"
    assert response.content.startswith(b"\xef\xbb\xbf")


@pytest.mark.parametrize(
    ("reason", "expected"),
    [
        ("=SUM(A1:A9)", "'=SUM(A1:A9)"),
        ("+49 called", "'+49 called"),
        ("-2 days", "'-2 days"),
        ("@home", "'@home"),
        ("＝1+1", "'＝1+1"),
        ('Тошнота, "头痛"\nsecond line', 'Тошнота, "头痛"\nsecond line'),
    ],
)
def test_export_keeps_a_reason_as_text(coordinator, study, visit, reason, expected):
    update_visit(coordinator, visit, status="cancelled", reason=reason)

    assert read_export(coordinator, study)[-1]["Reason"] == expected


@pytest.mark.usefixtures("visit")
def test_export_has_every_page_oldest_first(coordinator, study, monkeypatch):
    monkeypatch.setattr(export, "EXPORT_PAGE_SIZE", 3)

    rows = read_export(coordinator, study)

    assert [row["Record type"] for row in rows] == ["study", "enrolment", "enrolment", "visit"]
    assert rows[0]["Time (study)"] == "2027-03-01 09:00:00"

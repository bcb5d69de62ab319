from uuid import uuid4

import pytest
from sqlalchemy import text

from tests.support.concurrency import run_concurrently
from tests.support.factories import (
    build_visit,
    create_study,
    create_visit,
    enrol_participant,
    get_error,
    get_field_errors,
    list_items,
    read_json,
    withdraw_participant,
)
from trialside.visits import booking


def test_created_visit_is_returned_in_utc_with_its_context(study, participant, visit):
    assert visit == {
        "id": visit["id"],
        "studyId": study["id"],
        "studyName": "HEART-2",
        "studyTimezone": "Europe/Berlin",
        "enrolmentId": participant.enrolment["id"],
        "participantId": participant.id,
        "participantNumber": "H2-021",
        "participantName": "Mira Okafor",
        "title": "Week 4 blood tests",
        "startsAt": "2027-03-09T08:00:00Z",
        "durationMin": 45,
        "location": "Riverside Clinic, Room 2",
        "status": "scheduled",
        "directionsDocId": None,
        "version": 1,
        "updatedAt": "2027-03-01T08:00:00Z",
        "instructions": [
            {
                "id": visit["instructions"][0]["id"],
                "text": "Fast for 8 hours.",
                "remindOffsetMin": 480,
            }
        ],
        "visitReminderOffsetsMin": [],
        "templateId": None,
        "windowStart": None,
        "windowEnd": None,
        "reply": None,
        "isSeen": False,
    }


def test_participant_reads_the_visit_as_it_was_created(participant, visit):
    assert list_items(participant, "/visits") == [visit]
    assert read_json(participant.get(f"/visits/{visit['id']}")) == visit


def test_visit_with_instructions_produces_one_notification(participant, visit):
    [notification] = list_items(participant, "/notifications")

    assert (notification["kind"], notification["visitId"]) == ("new_appointment", visit["id"])
    assert notification["details"]["instructionTexts"] == ["Fast for 8 hours."]


def test_instructions_keep_their_order(coordinator, participant):
    texts = [f"Step {number}" for number in range(20)]
    instructions = [{"text": text, "remindOffsetMin": 0} for text in texts]
    create_visit(coordinator, participant, instructions=instructions)

    [visit] = list_items(participant, "/visits")
    assert [instruction["text"] for instruction in visit["instructions"]] == texts


def test_concurrent_retries_create_one_visit_and_one_notification(coordinator, participant):
    body = build_visit(participant)

    responses = run_concurrently(*[lambda: coordinator.post("/visits", json=body)] * 4)

    [visit] = list_items(participant, "/visits")
    assert [read_json(response, 201) for response in responses] == [visit] * 4
    assert len(list_items(participant, "/notifications")) == 1


def test_id_of_another_participants_visit_is_a_conflict(coordinator, other_participant, visit):
    response = coordinator.post("/visits", json=build_visit(other_participant, id=visit["id"]))

    assert get_error(response) == (409, "id_conflict")


def test_withdrawn_participant_cannot_be_booked(coordinator, participant):
    withdraw_participant(coordinator, participant)

    response = coordinator.post("/visits", json=build_visit(participant))

    assert get_error(response) == (409, "enrolment_not_active")


def test_re_enrolled_participant_is_booked_on_the_active_enrolment(coordinator, study, participant):
    withdraw_participant(coordinator, participant)
    enrolment = enrol_participant(coordinator, study, participant)

    assert create_visit(coordinator, participant)["enrolmentId"] == enrolment["id"]


def test_participant_of_a_different_study_cannot_be_booked(coordinator, participant):
    body = build_visit(participant, studyId=create_study(coordinator)["id"])

    assert get_error(coordinator.post("/visits", json=body)) == (404, "not_found")


def test_visit_beyond_the_enrolment_limit_is_refused(coordinator, participant, visit, monkeypatch):
    monkeypatch.setattr(booking, "MAX_VISITS_PER_ENROLMENT", 1)

    response = coordinator.post("/visits", json=build_visit(participant))

    assert get_error(response) == (409, "limit_reached")
    assert list_items(participant, "/visits") == [visit]


INSTRUCTION = {"text": "Fast", "remindOffsetMin": 480}


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"startsAt": "2027-03-09T09:00:00"}, {"startsAt": "invalid"}),
        ({"startsAt": "0001-01-01T00:00:00+14:00"}, {"startsAt": "out_of_range"}),
        ({"durationMin": 0}, {"durationMin": "out_of_range"}),
        ({"title": " "}, {"title": "required"}),
        ({"location": "x" * 201}, {"location": "too_long"}),
        ({"instructions": [INSTRUCTION] * 21}, {"instructions": "too_long"}),
        ({"instructions": [{**INSTRUCTION, "id": str(uuid4())}] * 2}, {"instructions": "invalid"}),
        (
            {"instructions": [{**INSTRUCTION, "remindOffsetMin": 20161}]},
            {"instructions.0.remindOffsetMin": "out_of_range"},
        ),
    ],
)
def test_invalid_visit_names_the_field(coordinator, participant, fields, expected):
    response = coordinator.post("/visits", json=build_visit(participant, **fields))

    assert get_field_errors(response) == expected


@pytest.fixture
def failing_commit(database):
    """Make the COMMIT of any transaction that inserts a visit fail."""
    database.execute(
        text("""
            CREATE FUNCTION fail_commit() RETURNS trigger LANGUAGE plpgsql AS $$
            BEGIN RAISE EXCEPTION 'disk full' USING ERRCODE = 'disk_full'; END $$;
            CREATE CONSTRAINT TRIGGER fail_commit AFTER INSERT ON visits
            DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION fail_commit();
        """)
    )
    yield
    database.execute(text("DROP FUNCTION fail_commit CASCADE"))


@pytest.mark.usefixtures("failing_commit")
def test_failed_commit_is_reported_and_saves_nothing(coordinator, participant):
    response = coordinator.post("/visits", json=build_visit(participant))

    assert get_error(response) == (503, "service_unavailable")
    assert list_items(participant, "/visits") == []
    assert list_items(participant, "/notifications") == []

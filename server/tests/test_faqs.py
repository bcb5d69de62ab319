from uuid import uuid4

import pytest
from sqlalchemy import select

from tests.support.factories import (
    create_study,
    get_error,
    get_field_errors,
    list_items,
    read_json,
    withdraw_participant,
)
from trialside.audit.models import AuditEvent
from trialside.faqs import service


def build_faq(study, **fields):
    return {
        "id": str(uuid4()),
        "studyId": study["id"],
        "category": "Your visits",
        "question": "Can I bring someone?",
        "answer": "Yes, one companion.",
        **fields,
    }


def create_faq(coordinator, study, **fields):
    return read_json(coordinator.post("/faqs", json=build_faq(study, **fields)), 201)


def list_questions(account, study):
    return [faq["question"] for faq in list_items(account, "/faqs", studyId=study["id"])]


def copy_faqs(coordinator, *, source, target):
    return coordinator.post(
        "/faqs/copy", json={"studyId": target["id"], "sourceStudyId": source["id"]}
    )


def reorder_faqs(coordinator, study, faqs):
    body = {"studyId": study["id"], "faqIds": [faq["id"] for faq in faqs]}
    return coordinator.post("/faqs/reorder", json=body)


@pytest.fixture
def faq(coordinator, study):
    return create_faq(coordinator, study)


def test_participant_reads_the_faqs_of_their_study(participant, faq):
    assert list_items(participant, "/faqs") == [faq]


def test_participant_cannot_read_the_faqs_of_another_study(new_participant, study, faq):
    assert list_questions(new_participant, study) == []


def test_withdrawn_participant_reads_no_faqs(coordinator, participant, faq):
    withdraw_participant(coordinator, participant)

    assert list_items(participant, "/faqs") == []


def test_retried_create_adds_one_faq(coordinator, study, faq):
    create_faq(coordinator, study, id=faq["id"])

    assert list_questions(coordinator, study) == [faq["question"]]


def test_create_refuses_the_id_of_another_studys_faq(coordinator, faq):
    body = build_faq(create_study(coordinator), id=faq["id"])

    assert get_error(coordinator.post("/faqs", json=body)) == (409, "id_conflict")


def test_study_id_defaults_to_the_coordinators_only_study(coordinator, study):
    assert create_faq(coordinator, study, studyId=None)["studyId"] == study["id"]


def test_study_id_is_required_with_several_studies(coordinator, study):
    create_study(coordinator)

    response = coordinator.post("/faqs", json=build_faq(study, studyId=None))

    assert get_field_errors(response) == {"studyId": "required"}


def test_create_stops_at_the_study_limit(coordinator, study, faq, monkeypatch):
    monkeypatch.setattr(service, "MAX_FAQS_PER_STUDY", 1)

    assert get_error(coordinator.post("/faqs", json=build_faq(study))) == (409, "limit_reached")


def test_update_is_audited_with_old_and_new_values(coordinator, faq, database):
    read_json(coordinator.patch(f"/faqs/{faq['id']}", json={"answer": "Yes, two."}))

    statement = select(AuditEvent.old_values, AuditEvent.new_values).filter_by(
        entity_type="faq", action="update"
    )
    assert database.execute(statement).all() == [
        ({"answer": "Yes, one companion."}, {"answer": "Yes, two."})
    ]


def test_delete_removes_the_faq(coordinator, study, faq):
    coordinator.delete(f"/faqs/{faq['id']}")

    assert list_questions(coordinator, study) == []


def test_change_is_announced_to_participants(coordinator, study, participant):
    with participant.open_socket() as socket:
        create_faq(coordinator, study)

        assert "faqs" in socket.receive_json()["resources"]


def test_reorder_sets_the_order(coordinator, study):
    first, second, third = (create_faq(coordinator, study, question=text) for text in "ABC")

    reorder_faqs(coordinator, study, [third, first, second])

    assert list_questions(coordinator, study) == ["C", "A", "B"]


def test_reorder_refuses_a_list_that_misses_a_faq(coordinator, study, faq):
    create_faq(coordinator, study, question="Added by a colleague")

    assert get_error(reorder_faqs(coordinator, study, [faq])) == (409, "version_conflict")


def test_copy_appends_only_the_missing_questions(coordinator, study, faq):
    source = create_study(coordinator)
    create_faq(coordinator, source, question=faq["question"])
    create_faq(coordinator, source, question="Is parking free?")

    read_json(copy_faqs(coordinator, source=source, target=study), 201)

    assert list_questions(coordinator, study) == [faq["question"], "Is parking free?"]


def test_copy_refuses_a_source_study_that_the_caller_does_not_manage(other_coordinator, study, faq):
    response = copy_faqs(other_coordinator, source=study, target=create_study(other_coordinator))

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize(
    ("caller_name", "expected_status"), [("participant", 403), ("other_coordinator", 404)]
)
def test_writes_are_refused_outside_the_study_team(
    request, study, faq, caller_name, expected_status
):
    caller = request.getfixturevalue(caller_name)

    responses = [
        caller.post("/faqs", json=build_faq(study)),
        caller.patch(f"/faqs/{faq['id']}", json={"answer": "No."}),
        caller.delete(f"/faqs/{faq['id']}"),
        reorder_faqs(caller, study, [faq]),
        copy_faqs(caller, source=study, target=study),
    ]

    assert {response.status_code for response in responses} == {expected_status}

from tests.support.documents import create_document, remove_document
from tests.support.factories import (
    build_visit,
    create_study,
    create_visit,
    get_field_errors,
    list_items,
    patch_visit,
    read_json,
    update_visit,
)
from tests.support.visits import build_template

UNAVAILABLE = {"directionsDocId": "document_unavailable"}


def post_template(coordinator, study, **fields):
    return coordinator.post("/visit-templates", json=build_template(study, **fields))


def test_a_visit_links_a_document_of_its_participant(coordinator, visit, personal_document):
    updated = update_visit(coordinator, visit, directionsDocId=personal_document["id"])

    assert updated["directionsDocId"] == personal_document["id"]


def test_a_visit_cannot_link_another_persons(coordinator, other_participant, personal_document):
    body = build_visit(other_participant, directionsDocId=personal_document["id"])

    assert get_field_errors(coordinator.post("/visits", json=body)) == UNAVAILABLE


def test_a_visit_cannot_link_a_document_of_another_study(coordinator, visit):
    document = create_document(coordinator, create_study(coordinator))

    response = patch_visit(coordinator, visit, directionsDocId=document["id"])

    assert get_field_errors(response) == UNAVAILABLE


def test_a_visit_cannot_link_a_removed_document(coordinator, visit, document):
    remove_document(coordinator, document)

    response = patch_visit(coordinator, visit, directionsDocId=document["id"])

    assert get_field_errors(response) == UNAVAILABLE


def test_a_new_template_cannot_link_a_personal_document(coordinator, study, personal_document):
    response = post_template(coordinator, study, directionsDocId=personal_document["id"])

    assert get_field_errors(response) == UNAVAILABLE


def test_an_edited_template_cannot_link_a_personal_document(coordinator, study, personal_document):
    template = read_json(post_template(coordinator, study), 201)

    response = coordinator.patch(
        f"/visit-templates/{template['id']}", json={"directionsDocId": personal_document["id"]}
    )

    assert get_field_errors(response) == UNAVAILABLE


def test_removal_unlinks_visits_and_tells_the_phone(coordinator, participant, document):
    create_visit(coordinator, participant, directionsDocId=document["id"])

    with participant.open_socket() as socket:
        remove_document(coordinator, document)

        assert "visits" in socket.receive_json()["resources"]
    [visit] = list_items(participant, "/visits")
    assert (visit["directionsDocId"], visit["version"]) == (None, 2)


def test_unlinking_appears_in_the_history_of_the_visit(coordinator, study, participant, document):
    visit = create_visit(coordinator, participant, directionsDocId=document["id"])

    remove_document(coordinator, document)

    events = list_items(coordinator, "/audit-events", studyId=study["id"], visitId=visit["id"])
    assert events[0]["newValues"] == {"directionsDocId": None}


def test_removal_unlinks_templates(coordinator, study, document):
    read_json(post_template(coordinator, study, directionsDocId=document["id"]), 201)

    remove_document(coordinator, document)

    [template] = list_items(coordinator, "/visit-templates", studyId=study["id"])
    assert template["directionsDocId"] is None

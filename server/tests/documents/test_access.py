from tests.support.documents import (
    PDF,
    create_document,
    create_version,
    download_file,
    remove_document,
)
from tests.support.factories import get_error, list_items, read_json, withdraw_participant


def list_document_ids(account):
    return {item["id"] for item in list_items(account, "/documents")}


def list_events(participant):
    return [item["details"]["event"] for item in list_items(participant, "/notifications")]


def test_a_participant_sees_study_and_own_documents(participant, document, personal_document):
    assert list_document_ids(participant) == {document["id"], personal_document["id"]}
    assert download_file(participant, personal_document).content == PDF


def test_a_personal_document_is_hidden_from_others(other_participant, document, personal_document):
    assert list_document_ids(other_participant) == {document["id"]}
    assert get_error(download_file(other_participant, personal_document)) == (404, "not_found")


def test_another_study_sees_nothing(other_coordinator, new_participant, document):
    for account in (other_coordinator, new_participant):
        assert list_document_ids(account) == set()
        assert get_error(download_file(account, document)) == (404, "not_found")


def test_withdrawal_ends_access(coordinator, participant, document):
    withdraw_participant(coordinator, participant)

    assert list_document_ids(participant) == set()
    assert get_error(download_file(participant, document)) == (404, "not_found")


def test_a_participant_gets_no_counts(participant, document):
    [item] = list_items(participant, "/documents")

    assert (item["audienceCount"], item["openedCount"]) == (None, None)


def test_a_participant_cannot_download_an_earlier_version(coordinator, participant, document):
    create_version(coordinator, document)

    assert get_error(download_file(participant, document, version=1)) == (409, "version_conflict")


def test_lists_the_latest_upload_first(coordinator, study, document, clock):
    clock.advance(minutes=1)
    newer = create_document(coordinator, study)

    items = list_items(coordinator, "/documents", studyId=study["id"])
    assert [item["id"] for item in items] == [newer["id"], document["id"]]


def test_removal_hides_the_document_and_keeps_its_file(
    coordinator, participant, document, settings
):
    remove_document(coordinator, document)

    for account in (coordinator, participant):
        assert list_document_ids(account) == set()
        assert get_error(download_file(account, document)) == (404, "not_found")
    assert [path.read_bytes() for path in settings.storage_directory.iterdir()] == [PDF]


def test_removal_marks_its_notifications_read(coordinator, participant, document):
    remove_document(coordinator, document)

    assert read_json(participant.get("/notifications"))["unreadCount"] == 0


def test_each_version_notifies_only_the_audience(
    coordinator, study, participant, other_participant
):
    document = create_document(coordinator, study, participantId=participant.id)
    create_version(coordinator, document)

    assert list_events(participant) == ["document_updated", "document_added"]
    assert list_events(other_participant) == []


def test_renaming_notifies_nobody(coordinator, participant, document):
    read_json(coordinator.patch(f"/documents/{document['id']}", json={"title": "Consent"}))

    assert [item["title"] for item in list_items(participant, "/documents")] == ["Consent"]
    assert list_events(participant) == ["document_added"]


def test_an_upload_reaches_an_open_socket(coordinator, study, participant):
    with participant.open_socket() as socket:
        create_document(coordinator, study)

        assert {"documents", "notifications"} <= set(socket.receive_json()["resources"])


def test_every_change_is_audited(coordinator, study, personal_document):
    create_version(coordinator, personal_document)
    coordinator.patch(f"/documents/{personal_document['id']}", json={"category": "other"})
    remove_document(coordinator, personal_document)

    events = list_items(coordinator, "/audit-events", studyId=study["id"])[:4]
    assert [event["action"] for event in events] == ["delete", "update", "update", "create"]
    assert {(event["entityType"], event["participantNumber"]) for event in events} == {
        ("document", "H2-021")
    }
    assert events[2]["newValues"]["version"] == 2

import hashlib
from urllib.parse import quote, unquote
from uuid import uuid4

import pytest
from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncSession

from tests.support.documents import (
    PDF,
    REVISED_PDF,
    build_document,
    create_document,
    create_version,
    download_file,
    post_document,
    post_version,
)
from tests.support.factories import (
    get_error,
    get_field_errors,
    list_items,
    withdraw_participant,
)
from trialside.documents import uploads
from trialside.documents.storage import MAX_FILE_BYTES

MEBIBYTE = 1024 * 1024
FILE_PART_HEADER = b'--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n'


def list_stored_files(settings):
    return list(settings.storage_directory.glob("*"))


def stream_upload(client, *, token, chunk_count):
    """Send chunk_count MiB of a file and disconnect. Return (status, number of chunks read)."""
    chunks = [FILE_PART_HEADER + PDF, *[bytes(MEBIBYTE)] * chunk_count]
    read_count, statuses = 0, []

    async def receive_message():
        nonlocal read_count
        if read_count == len(chunks):
            return {"type": "http.disconnect"}
        read_count += 1
        return {"type": "http.request", "body": chunks[read_count - 1], "more_body": True}

    async def send_message(message):
        statuses.append(message.get("status"))

    headers = [(b"content-type", b"multipart/form-data; boundary=b")]
    if token:
        headers.append((b"authorization", f"Bearer {token}".encode()))
    scope = {"type": "http", "method": "POST", "path": "/documents", "query_string": b""}
    client.portal.call(client.app, {**scope, "headers": headers}, receive_message, send_message)
    return statuses[0], read_count


def test_stores_the_size_and_digest(document):
    assert document["version"] == 1
    assert document["sizeBytes"] == len(PDF)
    assert document["sha256"] == hashlib.sha256(PDF).hexdigest()


@pytest.mark.parametrize(
    ("content", "expected_type"),
    [
        (PDF, "application/pdf"),
        (b"\x89PNG\r\n\x1a\n", "image/png"),
        (b"\xff\xd8\xff", "image/jpeg"),
    ],
)
def test_content_decides_the_type(coordinator, study, content, expected_type):
    document = create_document(coordinator, study, content=content, file_name="scan.txt")

    assert document["mimeType"] == expected_type
    assert download_file(coordinator, document).headers["content-type"] == expected_type


@pytest.mark.parametrize("content", [b"", b"<html></html>", b"GIF89a", b"PK\x03\x04"])
def test_refuses_other_content_named_as_a_pdf(coordinator, study, settings, content):
    response = post_document(coordinator, study, content=content)

    assert get_field_errors(response) == {"file": "unsupported_type"}
    assert list_stored_files(settings) == []


def test_accepts_a_file_of_exactly_the_limit(coordinator, study):
    document = create_document(coordinator, study, content=PDF.ljust(MAX_FILE_BYTES))

    assert len(download_file(coordinator, document).content) == MAX_FILE_BYTES


def test_refuses_one_byte_more_and_keeps_nothing(coordinator, study, settings):
    response = post_document(coordinator, study, content=PDF.ljust(MAX_FILE_BYTES + 1))

    assert get_error(response) == (413, "too_large")
    assert list_stored_files(settings) == []
    assert list_items(coordinator, "/documents") == []


def test_stops_reading_an_oversized_stream(client, coordinator):
    status, read_count = stream_upload(client, token=coordinator.token, chunk_count=100)

    assert status == 413
    assert read_count <= 28


def test_refuses_an_anonymous_upload_unread(client):
    assert stream_upload(client, token=None, chunk_count=3) == (401, 0)


def test_refuses_an_upload_by_a_participant_unread(client, participant):
    assert stream_upload(client, token=participant.token, chunk_count=3) == (403, 0)


def test_an_interrupted_upload_keeps_nothing(client, coordinator, settings):
    status, _ = stream_upload(client, token=coordinator.token, chunk_count=3)

    assert status == 400
    assert list_stored_files(settings) == []
    assert list_items(coordinator, "/documents") == []


def test_a_failed_transaction_keeps_nothing(coordinator, study, settings, monkeypatch):
    async def raise_error(*args, **kwargs):
        raise RuntimeError("notification failed")

    monkeypatch.setattr(uploads, "notify_audience", raise_error)

    with pytest.raises(RuntimeError, match="notification failed"):
        post_document(coordinator, study)
    assert list_stored_files(settings) == []
    assert list_items(coordinator, "/documents") == []


def test_an_upload_to_another_study_keeps_no_file(other_coordinator, study, settings):
    assert get_error(post_document(other_coordinator, study)) == (404, "not_found")
    assert list_stored_files(settings) == []


@pytest.mark.parametrize("encode_name", [str, quote])
@pytest.mark.parametrize(
    "file_name",
    ["Согласие 同意书 موافقة.pdf", 'the "final"; form.pdf', "../2027/a.pdf", "a\r\nb.pdf"],
)
def test_a_file_name_stays_text(coordinator, study, settings, file_name, encode_name):
    document = create_document(coordinator, study, file_name=encode_name(file_name))

    assert document["fileName"] == file_name
    assert file_name in unquote(download_file(coordinator, document).headers["content-disposition"])
    [stored_file] = list_stored_files(settings)
    assert stored_file.name.isalnum()


def test_names_each_invalid_field(coordinator, study):
    response = coordinator.post("/documents", data=build_document(study, title=" ", category="x"))

    expected = {"file": "required", "title": "required", "category": "invalid"}
    assert get_field_errors(response) == expected


def test_a_blank_participant_id_does_not_mean_the_whole_study(coordinator, study):
    response = post_document(coordinator, study, participantId="")

    assert get_field_errors(response) == {"participantId": "invalid"}


def test_refuses_a_participant_outside_the_study(coordinator, study, new_participant):
    response = post_document(coordinator, study, participantId=new_participant.id)

    assert get_error(response) == (404, "not_found")


def test_refuses_a_withdrawn_participant(coordinator, study, participant):
    withdraw_participant(coordinator, participant)

    response = post_document(coordinator, study, participantId=participant.id)

    assert get_error(response) == (409, "enrolment_not_active")


def test_a_repeated_upload_does_nothing_twice(coordinator, study, participant, document, settings):
    assert create_document(coordinator, study, id=document["id"]) == document
    assert len(list_stored_files(settings)) == 1
    assert len(list_items(participant, "/notifications")) == 1


def test_a_retry_after_an_unacknowledged_commit_can_be_downloaded(coordinator, study, monkeypatch):
    commit = AsyncSession.commit

    async def commit_and_disconnect(db_session):
        await commit(db_session)
        raise OperationalError("COMMIT", None, ConnectionError())

    document_id = str(uuid4())
    with monkeypatch.context() as patch:
        patch.setattr(AsyncSession, "commit", commit_and_disconnect)
        assert post_document(coordinator, study, id=document_id).status_code == 503

    document = create_document(coordinator, study, id=document_id)

    assert download_file(coordinator, document).content == PDF


def test_a_repeated_id_with_another_audience_conflicts(coordinator, study, participant, document):
    response = post_document(coordinator, study, id=document["id"], participantId=participant.id)

    assert get_error(response) == (409, "id_conflict")


def test_a_repeated_id_with_another_file_conflicts(coordinator, study, document):
    response = post_document(coordinator, study, id=document["id"], content=REVISED_PDF)

    assert get_error(response) == (409, "id_conflict")


def test_limits_the_documents_of_a_study(coordinator, study, document, monkeypatch):
    monkeypatch.setattr(uploads, "MAX_DOCUMENTS_PER_STUDY", 1)

    assert get_error(post_document(coordinator, study)) == (409, "limit_reached")


def test_a_new_version_becomes_the_current_file(coordinator, participant, document):
    revised = create_version(coordinator, document)

    assert (revised["version"], revised["sizeBytes"]) == (2, len(REVISED_PDF))
    assert download_file(participant, document).content == REVISED_PDF


def test_earlier_versions_remain_for_coordinators(coordinator, document):
    create_version(coordinator, document)

    versions = list_items(coordinator, f"/documents/{document['id']}/versions")
    assert [(item["version"], item["uploaderName"]) for item in versions] == [
        (2, "Clara Voss"),
        (1, "Clara Voss"),
    ]
    assert download_file(coordinator, document, version=1).content == PDF


def test_a_repeated_version_does_nothing_twice(coordinator, document, settings):
    upload_id = str(uuid4())
    create_version(coordinator, document, id=upload_id)

    assert create_version(coordinator, document, id=upload_id)["version"] == 2
    assert len(list_stored_files(settings)) == 2


def test_limits_the_versions_of_a_document(coordinator, document, settings, monkeypatch):
    monkeypatch.setattr(uploads, "MAX_VERSIONS_PER_DOCUMENT", 1)

    assert get_error(post_version(coordinator, document)) == (409, "limit_reached")
    assert len(list_stored_files(settings)) == 1

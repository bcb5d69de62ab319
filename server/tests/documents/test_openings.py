import pytest

from tests.support.documents import create_version, download_file
from tests.support.factories import get_error, list_items, read_json, withdraw_participant


def post_opening(participant, document, **fields):
    return participant.post(f"/documents/{document['id']}/opened", json={"version": 1, **fields})


def get_opening_times(coordinator, document):
    members = list_items(coordinator, f"/documents/{document['id']}/audience")
    return {member["participantNumber"]: member["openedAt"] for member in members}


def get_counts(coordinator, document):
    current = read_json(coordinator.get(f"/documents/{document['id']}"))
    return current["openedCount"], current["audienceCount"]


def test_lists_who_has_and_has_not_opened(coordinator, participant, other_participant, document):
    assert post_opening(participant, document).status_code == 204

    expected = {"H2-021": "2027-03-01T08:00:00Z", "H2-022": None}
    assert get_opening_times(coordinator, document) == expected
    assert get_counts(coordinator, document) == (1, 2)


def test_a_download_is_not_an_opening(coordinator, participant, document):
    download_file(participant, document)

    assert get_counts(coordinator, document) == (0, 1)


def test_keeps_the_first_opening(coordinator, participant, document, clock):
    post_opening(participant, document)
    clock.advance(hours=1)
    post_opening(participant, document)

    assert get_opening_times(coordinator, document) == {"H2-021": "2027-03-01T08:00:00Z"}


@pytest.mark.parametrize(
    ("opened_at", "expected"),
    [
        ("2027-03-01T09:00:00Z", "2027-03-01T09:00:00Z"),
        ("2001-01-01T00:00:00Z", "2027-03-01T08:00:00Z"),
        ("2030-01-01T00:00:00Z", "2027-03-01T10:00:00Z"),
    ],
)
def test_clamps_the_reported_time(coordinator, participant, document, clock, opened_at, expected):
    clock.advance(hours=2)

    post_opening(participant, document, openedAt=opened_at)

    assert get_opening_times(coordinator, document) == {"H2-021": expected}


def test_an_earlier_version_does_not_count(coordinator, participant, document):
    create_version(coordinator, document)

    assert post_opening(participant, document, version=1).status_code == 204
    assert get_opening_times(coordinator, document) == {"H2-021": None}


def test_withdrawn_participants_leave_the_audience(coordinator, participant, document):
    post_opening(participant, document)
    withdraw_participant(coordinator, participant)

    assert get_counts(coordinator, document) == (0, 0)


def test_a_personal_document_counts_its_active_addressee(
    coordinator, participant, personal_document
):
    post_opening(participant, personal_document)
    assert get_counts(coordinator, personal_document) == (1, 1)

    withdraw_participant(coordinator, participant)

    assert get_counts(coordinator, personal_document) == (0, 0)


def test_a_personal_document_has_one_member(coordinator, other_participant, personal_document):
    assert get_error(post_opening(other_participant, personal_document)) == (404, "not_found")
    assert get_opening_times(coordinator, personal_document) == {"H2-021": None}


def test_refuses_a_version_that_does_not_exist(participant, document):
    assert get_error(post_opening(participant, document, version=2)) == (404, "not_found")

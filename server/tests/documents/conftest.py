import pytest

from tests.support.documents import create_document


@pytest.fixture
def document(coordinator, study, participant):
    """A document for the whole study, uploaded after participant enrolled."""
    return create_document(coordinator, study)


@pytest.fixture
def personal_document(coordinator, study, participant):
    return create_document(coordinator, study, participantId=participant.id, title="Your results")

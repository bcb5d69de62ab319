import pytest

from tests.support.accounts import create_account
from tests.support.records import create_records


@pytest.fixture
def record_ids(client, coordinator, study, participant):
    colleague = create_account(client, "coordinator", "Sam Ito")
    return create_records(coordinator, study, participant, colleague)

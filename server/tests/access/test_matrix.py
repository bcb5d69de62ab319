from copy import copy
from dataclasses import asdict, replace

import pytest

from tests.access.matrix import ALLOWED, MATRIX
from tests.support.accounts import create_account
from tests.support.factories import enrol_participant, withdraw_participant
from tests.support.records import create_participant_records, dump_tables
from trialside.app import create_api
from trialside.models import metadata

PRIVATE_IDS = {"participant_id", "enrolment_id", "visit_id", "notification_id", "document_id"}


@pytest.fixture
def withdrawn(client, coordinator, study, record_ids):
    """A former participant, and the ids of the rows that were theirs."""
    account = create_account(client, "participant", "Ines Duarte")
    enrol_participant(coordinator, study, account)
    own_ids = replace(record_ids, **create_participant_records(coordinator, study, account))
    withdraw_participant(coordinator, account)
    return account, own_ids


@pytest.fixture
def callers(client, coordinator, other_coordinator, participant, other_participant, withdrawn):
    revoked = copy(coordinator)
    revoked.renew_session()
    revoked.post("/auth/sign-out")
    return {
        "anonymous": client,
        "revoked": revoked,
        "other_participant": other_participant,
        "withdrawn": withdrawn[0],
        "other_coordinator": other_coordinator,
        "participant": participant,
        "coordinator": coordinator,
    }


def list_hidden_ids(caller_name, ids):
    values = asdict(ids)
    hidden_fields = {
        "coordinator": set(),
        "participant": set(values) - PRIVATE_IDS - {"study_id", "faq_id"},
        "other_participant": set(values) - {"study_id", "faq_id"},
        "withdrawn": set(values) - {"study_id", "participant_id", "enrolment_id"},
    }
    return [values[field] for field in hidden_fields.get(caller_name, values)]


def test_every_route_has_an_entry():
    paths = create_api().openapi()["paths"]

    assert set(MATRIX) == {f"{method.upper()} {path}" for path in paths for method in paths[path]}


@pytest.mark.parametrize("route", MATRIX)
def test_each_caller_gets_only_what_the_policy_allows(
    route, database, callers, record_ids, withdrawn
):
    entry = MATRIX[route]
    method, path = route.split()
    # Refused callers go first, while the rows that they ask for are certain to exist.
    for name, expected in sorted(entry.policy.items(), key=lambda item: item[1] == ALLOWED):
        ids = withdrawn[1] if name == "withdrawn" else record_ids
        rows_before = dump_tables(database, metadata.tables)

        response = callers[name].request(
            method, path.format(**entry.get_path_parameters(ids)), **entry.build_options(ids)
        )

        if expected != ALLOWED:
            assert (name, response.status_code) == (name, expected)
            assert dump_tables(database, metadata.tables) == rows_before, name
        elif entry.refusal_status:
            assert (name, response.status_code) == (name, entry.refusal_status)
            assert response.json()["code"] not in ("unauthorized", "forbidden"), name
        else:
            assert response.is_success, (name, response.text)
            assert [value for value in list_hidden_ids(name, ids) if value in response.text] == []

"""Requests generated from the OpenAPI document, valid and invalid, cause no server error."""

import json
import os

import pytest
import requests
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from pydantic.alias_generators import to_camel
from schemathesis import GenerationMode
from sqlalchemy import delete, select

from tests.access.matrix import ALLOWED, MATRIX, REASON
from trialside.app import create_api
from trialside.rate_limits.models import RateLimitCounter
from trialside.visits.models import Visit

EXAMPLE_COUNT = int(os.environ.get("GENERATED_EXAMPLE_COUNT", "15"))
# Values that JSON can carry but that PostgreSQL, UTF-8 or datetime cannot.
UNSTORABLE_VALUES = [
    "long enough \x00 text",
    "long enough \ud800 text",
    2**63,
    float("nan"),
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
    "9999-12-31",
]
SCHEMA = schemathesis.openapi.from_dict(create_api().openapi())


def replace_fields(value, replacements):
    """Return value with the named fields replaced at any depth."""
    if isinstance(value, list):
        return [replace_fields(item, replacements) for item in value]
    if isinstance(value, dict):
        return {
            key: replacements[key] if key in replacements else replace_fields(item, replacements)
            for key, item in value.items()
        }
    return value


def send_case(account, case):
    """Encode case as Schemathesis does, and send it through the test client."""
    options = case.as_transport_kwargs(base_url=str(account.client.base_url))
    request = requests.Request(**options).prepare()
    headers = {key: value for key, value in request.headers.items() if key == "Content-Type"}
    return account.request(request.method, request.url, content=request.body, headers=headers)


def read_version(database, record_ids):
    return database.scalar(select(Visit.version).filter_by(id=record_ids.visit_id))


def select_account(entry, coordinator, participant):
    return coordinator if entry.policy["coordinator"] == ALLOWED else participant


@pytest.mark.parametrize("route", MATRIX)
def test_no_request_causes_a_server_error(route, database, coordinator, participant, record_ids):
    entry = MATRIX[route]
    method, path = route.split()
    account = select_account(entry, coordinator, participant)
    path_parameters = entry.get_path_parameters(record_ids)
    existing_ids = {to_camel(name): value for name, value in path_parameters.items()}
    strategies = [SCHEMA[path][method].as_strategy(generation_mode=mode) for mode in GenerationMode]

    @settings(
        max_examples=EXAMPLE_COUNT,
        derandomize=True,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(st.one_of(strategies))
    def check_case(case):
        # Random ids, versions and zones, and rate limits, would stop most requests early.
        database.execute(delete(RateLimitCounter))
        version = read_version(database, record_ids)
        replacements = {**existing_ids, "version": version, "timezone": "Europe/Berlin"}
        case.path_parameters = replace_fields(case.path_parameters, path_parameters)
        case.query = replace_fields(case.query, replacements)
        case.body = replace_fields(case.body, replacements)

        assert send_case(account, case).status_code < 500

    check_case()


@pytest.mark.parametrize("value", UNSTORABLE_VALUES, ids=ascii)
def test_unstorable_value_in_any_field_causes_no_server_error(
    value, database, coordinator, participant, record_ids
):
    # Voiding and withdrawal go last, because the other routes need those rows.
    for route, entry in sorted(MATRIX.items(), key=lambda item: item[1].request is REASON):
        method, path = route.split()
        for field in entry.build_options(record_ids).get("json") or {}:
            body = replace_fields(
                entry.build_options(record_ids)["json"],
                {"version": read_version(database, record_ids), field: value},
            )

            response = select_account(entry, coordinator, participant).request(
                method,
                path.format(**entry.get_path_parameters(record_ids)),
                content=json.dumps(body),
                headers={"Content-Type": "application/json"},
            )

            assert response.status_code < 500, (route, field)

import asyncio
import json

import pytest

from dev.databases import SERVER_DIRECTORY
from dev.seed import seed_if_empty
from tests.support.accounts import Account
from tests.support.factories import list_items, read_json
from trialside.clock import get_utc_now

LOGINS = json.loads((SERVER_DIRECTORY.parent / "dev" / "logins.json").read_text())


@pytest.fixture
def clock():
    return get_utc_now


def sign_in(client, login):
    body = read_json(client.post("/auth/sign-in", json=login))
    assert body["user"]["role"] == login["role"]
    return Account(client, user_id=None, email=login["email"], token=body["accessToken"])


def test_demo_study_matches_the_documented_logins(client, settings):
    asyncio.run(seed_if_empty(settings))
    participant, newcomer, coordinator, colleague = (sign_in(client, item) for item in LOGINS)

    [study] = list_items(colleague, "/studies")
    statuses = {visit["status"] for visit in list_items(participant, "/visits")}
    kinds = {item["kind"] for item in list_items(coordinator, "/action-items", studyId=study["id"])}
    code = LOGINS[1]["description"].split()[-1]

    assert statuses == {"completed", "scheduled", "rescheduled"}
    assert kinds == {"unseen_change", "reschedule_request", "missing_outcome", "expiring_code"}
    assert newcomer.post("/enrolments/redeem", json={"code": code}).status_code == 200


def test_every_demo_visit_links_directions_that_download(client, settings):
    asyncio.run(seed_if_empty(settings))
    participant = sign_in(client, LOGINS[0])

    document_ids = {visit["directionsDocId"] for visit in list_items(participant, "/visits")}
    responses = [participant.get(f"/documents/{item}/file") for item in document_ids]

    content_types = {response.headers["content-type"] for response in responses}
    assert content_types == {"application/pdf", "image/png"}


def test_database_with_users_is_not_seeded(client, settings, coordinator):
    asyncio.run(seed_if_empty(settings))

    assert client.post("/auth/sign-in", json=LOGINS[0]).status_code == 401

from concurrent.futures import ThreadPoolExecutor

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import func, select

from tests.support.accounts import PASSWORD
from tests.support.factories import build_enrolment, get_error, list_items
from tests.support.mail import post_invitation
from trialside.app import create_app
from trialside.jobs import delete_expired_rows
from trialside.rate_limits.addresses import group_address
from trialside.rate_limits.models import RateLimitCounter

WRONG_CODE = "ABCD2345"
PHONE = "+4915123456789"


def exhaust_quota(send_request, max_attempts):
    """Send max_attempts requests, which must pass the limit, and return the next response."""
    statuses = [send_request().status_code for _ in range(max_attempts)]
    assert 429 not in statuses
    return send_request()


def guess_enrolment_code(account):
    return account.post("/enrolments/redeem", json={"code": WRONG_CODE})


@pytest.fixture
def second_client(client, settings, gateways, clock):
    """A client at another address, of another instance of the API on the same database."""
    with TestClient(create_app(settings, gateways, clock), client=("192.0.2.7", 1)) as second:
        yield second


@pytest.fixture
def locked_out_account(new_participant):
    assert exhaust_quota(lambda: new_participant.sign_in("wrong"), 10).status_code == 429
    return new_participant


def test_refusal_says_when_to_retry(clock, locked_out_account):
    clock.advance(minutes=5)

    response = locked_out_account.sign_in()

    assert response.headers["Retry-After"] == "600"
    assert response.json() == {
        "code": "rate_limited",
        "message": "Too many attempts. Try again in 10 min.",
    }


def test_sign_in_works_again_after_the_window(clock, locked_out_account):
    clock.advance(minutes=15)

    assert locked_out_account.sign_in().status_code == 200


def test_failures_do_not_lock_the_account_at_another_address(locked_out_account, second_client):
    locked_out_account.client = second_client

    assert locked_out_account.sign_in().status_code == 200


def test_refused_attempts_do_not_use_up_a_shared_address(database, locked_out_account, coordinator):
    for _ in range(20):
        locked_out_account.sign_in("wrong")

    attempt_counts = database.scalars(select(RateLimitCounter.attempt_count))
    assert sorted(attempt_counts) == [10, 10, 31]
    assert coordinator.sign_in().status_code == 200


def test_successful_sign_ins_are_not_counted(new_participant):
    assert exhaust_quota(new_participant.sign_in, 10).status_code == 200


def test_a_clinic_registers_many_participants_from_one_address(client):
    def register_participant(index):
        body = {"email": f"p{index}@example.org", "password": PASSWORD, "displayName": "P"}
        return client.post("/auth/register", json=body).status_code

    assert {register_participant(index) for index in range(15)} == {201}


@pytest.mark.parametrize(
    ("path", "fields", "max_attempts"),
    [
        ("/auth/register", {"password": PASSWORD, "displayName": "Mira"}, 10),
        ("/auth/password-reset", {}, 5),
        ("/auth/password-reset/confirm", {"code": WRONG_CODE, "password": PASSWORD}, 10),
        (
            "/invitations/register",
            {"code": WRONG_CODE, "password": PASSWORD, "displayName": "S"},
            10,
        ),
    ],
)
def test_anonymous_route_is_limited(client, path, fields, max_attempts):
    body = {"email": "mira@example.org", **fields}

    response = exhaust_quota(lambda: client.post(path, json=body), max_attempts)

    assert get_error(response) == (429, "rate_limited")


@pytest.mark.parametrize(
    ("caller", "path", "body"),
    [
        ("new_participant", "/enrolments/redeem", {"code": WRONG_CODE}),
        ("coordinator", "/invitations/redeem", {"code": WRONG_CODE}),
        ("new_participant", "/me/verify-password", {"password": "wrong"}),
    ],
)
def test_guesses_of_an_account_are_limited(request, caller, path, body):
    account = request.getfixturevalue(caller)

    response = exhaust_quota(lambda: account.post(path, json=body), 10)

    assert get_error(response) == (429, "rate_limited")


def test_invitation_mails_are_limited(coordinator, study):
    response = exhaust_quota(lambda: post_invitation(coordinator, study, "sam@example.org"), 10)

    assert get_error(response) == (429, "rate_limited")


def test_texts_to_one_phone_are_limited_and_the_refusal_saves_nothing(coordinator, study):
    def create_enrolment():
        body = build_enrolment(study, phone=PHONE, sendSms=True)
        return coordinator.post("/enrolments", json=body)

    assert get_error(exhaust_quota(create_enrolment, 5)) == (429, "rate_limited")
    assert len(list_items(coordinator, "/enrolments", studyId=study["id"])) == 5


def test_reissued_texts_are_limited(coordinator, study):
    body = build_enrolment(study, phone=PHONE)
    coordinator.post("/enrolments", json=body)
    path = f"/enrolments/{body['id']}/reissue"

    response = exhaust_quota(lambda: coordinator.post(path, json={"sendSms": True}), 5)

    assert get_error(response) == (429, "rate_limited")


def test_instances_share_counters(new_participant, second_client):
    for _ in range(10):
        guess_enrolment_code(new_participant)
    new_participant.client = second_client

    assert guess_enrolment_code(new_participant).status_code == 429


def test_parallel_guesses_cannot_exceed_the_limit(new_participant):
    with ThreadPoolExecutor(max_workers=30) as executor:
        responses = list(executor.map(guess_enrolment_code, [new_participant] * 30))

    assert sorted(response.status_code for response in responses) == [404] * 10 + [429] * 20


def test_cleanup_deletes_only_expired_counters(client, settings, database, clock, new_participant):
    new_participant.sign_in("wrong")
    clock.advance(minutes=15)
    guess_enrolment_code(new_participant)

    client.portal.call(delete_expired_rows, settings, clock)

    assert database.scalar(select(func.count()).select_from(RateLimitCounter)) == 2


@pytest.mark.parametrize(
    ("host", "expected"),
    [
        ("192.0.2.7", "192.0.2.7"),
        ("::ffff:192.0.2.7", "192.0.2.7"),
        ("2001:db8:0:1:a:b:c:d", "2001:db8:0:1::/64"),
    ],
)
def test_ipv6_addresses_are_grouped_by_network(host, expected):
    assert group_address(host) == expected

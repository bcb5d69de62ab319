import pytest

from tests.support.accounts import create_account
from tests.support.concurrency import run_concurrently
from tests.support.factories import (
    create_enrolment,
    get_error,
    read_json,
    withdraw_participant,
)


@pytest.fixture
def enrolment(coordinator, study):
    return create_enrolment(coordinator, study)


def redeem_code(account, code):
    return account.post("/enrolments/redeem", json={"code": code})


def list_own_enrolments(account):
    return read_json(account.get("/me"))["enrolments"]


def test_redemption_links_the_account(new_participant, study, enrolment):
    redeemed = read_json(redeem_code(new_participant, enrolment["code"]))

    assert (redeemed["status"], redeemed["study"]) == ("active", study)
    assert list_own_enrolments(new_participant) == [redeemed]


@pytest.mark.parametrize("pattern", [" {}-{} ", "{} {}\n", "\u200e{}\u2011{}\u00a0"])
def test_pasted_code_is_accepted(new_participant, enrolment, pattern):
    code = enrolment["code"].lower()

    assert redeem_code(new_participant, pattern.format(code[:4], code[4:])).status_code == 200


def test_retry_after_a_lost_response_succeeds_even_after_expiry(new_participant, enrolment, clock):
    first = read_json(redeem_code(new_participant, enrolment["code"]))
    clock.advance(days=15)

    assert read_json(redeem_code(new_participant, enrolment["code"])) == first
    assert list_own_enrolments(new_participant) == [first]


def test_expired_code_makes_no_link(new_participant, enrolment, clock):
    clock.advance(days=14)

    assert get_error(redeem_code(new_participant, enrolment["code"])) == (410, "code_expired")
    assert list_own_enrolments(new_participant) == []


@pytest.mark.parametrize("code", ["ABCD2345", "AB", "---", "头痛\x00"])
def test_unknown_code_is_not_found(new_participant, code):
    assert get_error(redeem_code(new_participant, code)) == (404, "not_found")


def test_reissue_replaces_an_expired_code(coordinator, new_participant, enrolment, clock):
    clock.advance(days=20)
    coordinator.renew_session()

    reissued = read_json(coordinator.post(f"/enrolments/{enrolment['id']}/reissue"))

    assert redeem_code(new_participant, enrolment["code"]).status_code == 404
    assert redeem_code(new_participant, reissued["code"]).status_code == 200


def test_code_of_a_withdrawn_enrolment_does_not_rejoin(coordinator, new_participant, enrolment):
    new_participant.enrolment = read_json(redeem_code(new_participant, enrolment["code"]))
    withdraw_participant(coordinator, new_participant)

    assert redeem_code(new_participant, enrolment["code"]).status_code == 404


def test_one_of_several_concurrent_accounts_gets_the_code(client, enrolment):
    accounts = [create_account(client, "participant", f"Person {index}") for index in range(4)]

    responses = run_concurrently(
        *(lambda account=account: redeem_code(account, enrolment["code"]) for account in accounts)
    )

    assert sorted(response.status_code for response in responses) == [200, 404, 404, 404]


def test_two_concurrent_codes_enrol_an_account_once(coordinator, study, new_participant, enrolment):
    second = create_enrolment(coordinator, study)

    responses = run_concurrently(
        lambda: redeem_code(new_participant, enrolment["code"]),
        lambda: redeem_code(new_participant, second["code"]),
    )

    refused = max(responses, key=lambda response: response.status_code)
    assert get_error(refused) == (409, "already_enrolled")
    assert len(list_own_enrolments(new_participant)) == 1

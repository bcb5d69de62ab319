from dataclasses import replace

import pytest

from tests.support.factories import (
    build_enrolment,
    create_enrolment,
    get_field_errors,
    list_items,
    read_json,
)
from tests.support.jobs import run_worker
from trialside.outbox.delivery import MAX_ATTEMPTS

SMS_FIELDS = {"phone": "030 23125021", "sendSms": True}


def get_sms_status(coordinator, enrolment):
    return read_json(coordinator.get(f"/enrolments/{enrolment['id']}"))["smsStatus"]


def test_corrected_number_is_not_reported_as_texted(client, coordinator, study):
    enrolment = create_enrolment(coordinator, study, **SMS_FIELDS)
    run_worker(client)

    coordinator.patch(f"/enrolments/{enrolment['id']}", json={"phone": "030 23125022"})

    assert get_sms_status(coordinator, enrolment) is None


def test_text_has_the_code_and_no_study_name(client, coordinator, study, gateways):
    enrolment = create_enrolment(coordinator, study, **SMS_FIELDS)

    run_worker(client)

    [sms] = gateways.sms.read_messages()
    assert sms["phone"] == "+493023125021"
    assert enrolment["code"] in sms["body"]
    assert study["name"] not in sms["body"]


def test_status_is_sent_only_after_delivery(client, coordinator, study):
    enrolment = create_enrolment(coordinator, study, **SMS_FIELDS)

    run_worker(client)

    assert (enrolment["smsStatus"], get_sms_status(coordinator, enrolment)) == ("queued", "sent")


def test_phone_alone_sends_nothing(client, coordinator, study, gateways):
    create_enrolment(coordinator, study, phone=SMS_FIELDS["phone"])

    run_worker(client)

    assert gateways.sms.read_messages() == []


def test_text_without_a_phone_creates_no_enrolment(coordinator, study):
    response = coordinator.post("/enrolments", json=build_enrolment(study, sendSms=True))

    assert get_field_errors(response) == {"phone": "required"}
    assert list_items(coordinator, "/enrolments", studyId=study["id"]) == []


def test_retried_create_sends_one_text(client, coordinator, study, gateways):
    body = build_enrolment(study, **SMS_FIELDS)
    create_enrolment(coordinator, study, **body)
    create_enrolment(coordinator, study, **body)

    run_worker(client)

    assert len(gateways.sms.read_messages()) == 1


def test_replaced_code_is_not_sent(client, coordinator, study, gateways):
    enrolment = create_enrolment(coordinator, study, **SMS_FIELDS)
    path = f"/enrolments/{enrolment['id']}/reissue"
    reissued = read_json(coordinator.post(path, json={"sendSms": True}))

    run_worker(client)

    [sms] = gateways.sms.read_messages()
    assert reissued["code"] in sms["body"]
    assert get_sms_status(coordinator, enrolment) == "sent"


def test_status_is_failed_after_the_last_attempt(client, coordinator, study, gateways, clock):
    enrolment = create_enrolment(coordinator, study, **SMS_FIELDS)
    gateways.sms.set_behavior(fail=True)

    for _ in range(MAX_ATTEMPTS["sms"]):
        assert get_sms_status(coordinator, enrolment) == "queued"
        run_worker(client)
        clock.advance(minutes=15)

    assert get_sms_status(coordinator, enrolment) == "failed"


class TestWithoutGateway:
    @pytest.fixture
    def gateways(self, gateways):
        return replace(gateways, sms=None)

    def test_status_is_unavailable(self, coordinator, study):
        assert create_enrolment(coordinator, study, **SMS_FIELDS)["smsStatus"] == "unavailable"

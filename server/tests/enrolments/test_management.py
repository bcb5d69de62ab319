import re

import pytest

from tests.support.factories import (
    build_enrolment,
    create_enrolment,
    create_study,
    create_visit,
    get_error,
    get_field_errors,
    list_items,
    read_json,
    update_visit,
    withdraw_participant,
)
from tests.support.visits import get_visit


def list_numbers(coordinator, study, **params):
    enrolments = list_items(coordinator, "/enrolments", studyId=study["id"], **params)
    return [enrolment["participantNumber"] for enrolment in enrolments]


def test_new_enrolment_has_a_readable_code_for_14_days(coordinator, study):
    enrolment = create_enrolment(coordinator, study)

    assert re.fullmatch("[2-9A-HJKMNP-Z]{8}", enrolment["code"])
    assert (enrolment["status"], enrolment["codeExpiresAt"]) == ("invited", "2027-03-15T08:00:00Z")


def test_repeated_create_returns_the_same_code(coordinator, study):
    body = build_enrolment(study)

    assert create_enrolment(coordinator, study, **body) == create_enrolment(
        coordinator, study, **body
    )


def test_participant_number_is_unique_in_a_study_regardless_of_case(coordinator, study):
    create_enrolment(coordinator, study, participantNumber="H2-001")

    body = build_enrolment(study, participantNumber=" h2-001 ")

    assert get_error(coordinator.post("/enrolments", json=body)) == (
        409,
        "participant_number_taken",
    )


def test_two_studies_can_use_the_same_participant_number(coordinator, study):
    second_study = create_study(coordinator)
    create_enrolment(coordinator, study, participantNumber="001")
    create_enrolment(coordinator, second_study, participantNumber="001")

    assert list_numbers(coordinator, second_study) == ["001"]


def test_id_from_another_study_does_not_reveal_its_code(coordinator, study, other_coordinator):
    enrolment = create_enrolment(coordinator, study)
    [other_study] = list_items(other_coordinator, "/studies")

    body = build_enrolment(other_study, id=enrolment["id"])

    assert get_error(other_coordinator.post("/enrolments", json=body)) == (409, "id_conflict")


def test_redeemed_code_is_no_longer_shown(participant):
    assert participant.enrolment["code"] is None


@pytest.mark.usefixtures("participant", "other_participant")
@pytest.mark.parametrize(
    ("params", "expected"),
    [
        ({}, ["H2-021", "H2-022", "H2-030"]),
        ({"status": "invited"}, ["H2-030"]),
        ({"search": " okafor MIRA "}, ["H2-021"]),
        ({"search": "h2-02"}, ["H2-021", "H2-022"]),
        ({"search": "%"}, []),
    ],
)
def test_list_is_filtered_and_ordered_by_number(coordinator, study, params, expected):
    create_enrolment(coordinator, study, participantNumber="H2-030")

    assert list_numbers(coordinator, study, **params) == expected


def test_next_visit_skips_past_and_cancelled_visits(coordinator, participant, visit):
    create_visit(coordinator, participant, startsAt="2027-02-20T09:00:00Z")
    cancelled = create_visit(coordinator, participant, startsAt="2027-03-02T09:00:00Z")
    update_visit(coordinator, cancelled, status="cancelled")

    enrolment = read_json(coordinator.get(f"/enrolments/{visit['enrolmentId']}"))

    assert enrolment["nextVisitAt"] == visit["startsAt"]


def test_phone_can_be_changed(coordinator, participant):
    path = f"/enrolments/{participant.enrolment['id']}"

    enrolment = read_json(coordinator.patch(path, json={"phone": "030 23125021"}))

    assert enrolment["phone"] == "+493023125021"


def test_active_enrolment_cannot_be_reissued(coordinator, participant):
    response = coordinator.post(f"/enrolments/{participant.enrolment['id']}/reissue", json={})

    assert get_error(response) == (409, "enrolment_not_invited")


def test_withdrawal_requires_a_reason(coordinator, participant):
    path = f"/enrolments/{participant.enrolment['id']}/withdraw"

    assert get_field_errors(coordinator.post(path, json={"reason": " "})) == {"reason": "required"}


def test_withdrawal_cancels_only_future_visits(coordinator, participant, visit):
    past_visit = create_visit(coordinator, participant, startsAt="2027-02-20T09:00:00Z")

    withdraw_participant(coordinator, participant)

    assert get_visit(coordinator, visit)["status"] == "cancelled"
    assert get_visit(coordinator, past_visit) == past_visit


def test_withdrawn_participant_keeps_only_the_study_details(coordinator, study, participant, visit):
    withdraw_participant(coordinator, participant)

    [enrolment] = read_json(participant.get("/me"))["enrolments"]
    assert (enrolment["status"], enrolment["study"]) == ("withdrawn", study)
    assert list_items(participant, "/visits") == []
    assert list_items(participant, "/notifications") == []
    assert participant.get(f"/visits/{visit['id']}").status_code == 404


def test_repeated_withdrawal_keeps_the_first_time(coordinator, participant, clock):
    first = withdraw_participant(coordinator, participant)
    clock.advance(hours=1)

    assert withdraw_participant(coordinator, participant) == first


@pytest.mark.parametrize("search", ["jose munoz", "MUÑOZ", "Jose\u0301"])
def test_search_ignores_accents(coordinator, study, participant, search):
    participant.patch("/me", json={"displayName": "José Muñoz"})

    assert list_numbers(coordinator, study, search=search) == ["H2-021"]

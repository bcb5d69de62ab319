import pytest

from tests.support.factories import (
    build_study,
    create_enrolment,
    create_study,
    create_visit,
    get_error,
    get_field_errors,
    list_items,
    read_json,
    update_visit,
)


@pytest.mark.usefixtures("other_coordinator")
def test_coordinator_lists_only_managed_studies_by_name(coordinator, study):
    earlier = create_study(coordinator, name="asthma-1")

    assert list_items(coordinator, "/studies") == [earlier, study]


def test_visit_reminders_are_off_unless_set(study):
    assert study["visitRemindersEnabled"] is False


def test_repeated_create_returns_the_existing_study(coordinator, study):
    assert create_study(coordinator, id=study["id"]) == study
    assert len(list_items(coordinator, "/audit-events", studyId=study["id"])) == 1


def test_id_of_another_coordinators_study_grants_no_access(study, other_coordinator):
    response = other_coordinator.post("/studies", json=build_study(id=study["id"]))

    assert get_error(response) == (409, "id_conflict")
    assert other_coordinator.get(f"/studies/{study['id']}").status_code == 404


@pytest.mark.parametrize("timezone", ["Mars/Olympus", "../etc/passwd", "Europe", "Factory"])
def test_unknown_time_zone_is_refused(coordinator, timezone):
    response = coordinator.post("/studies", json=build_study(timezone=timezone))

    assert get_field_errors(response) == {"timezone": "invalid"}


def test_update_stores_a_national_phone_number_as_e164(coordinator, study):
    response = coordinator.patch(f"/studies/{study['id']}", json={"contactPhone": "030 23125 000"})

    assert read_json(response) == {**study, "contactPhone": "+493023125000"}


def test_blank_contact_fields_are_cleared(coordinator):
    study = create_study(coordinator, contactPhone="+493023125000", contactEmail="a@example.org")

    body = {"contactPhone": " ", "contactEmail": ""}
    updated = read_json(coordinator.patch(f"/studies/{study['id']}", json=body))

    assert (updated["contactPhone"], updated["contactEmail"]) == (None, None)


def test_summary_counts_the_visits_of_the_study_day(coordinator, study, participant):
    create_enrolment(coordinator, study)
    for starts_at in ("02-28T23:59", "03-01T00:00", "03-01T23:59", "03-02T00:00"):
        create_visit(coordinator, participant, startsAt=f"2027-{starts_at}:00+01:00")
    cancelled = create_visit(coordinator, participant, startsAt="2027-03-01T12:00:00+01:00")
    update_visit(coordinator, cancelled, status="cancelled")

    summary = read_json(coordinator.get(f"/studies/{study['id']}/summary"))

    assert summary == {"activeCount": 1, "invitedCount": 1, "todayVisitCount": 2}

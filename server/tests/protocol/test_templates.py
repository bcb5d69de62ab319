import pytest

from tests.support.factories import get_error, get_field_errors, list_items, read_json
from tests.support.visits import build_template, create_template
from trialside.visit_templates import service


def list_templates(coordinator, study):
    return list_items(coordinator, "/visit-templates", studyId=study["id"])


def test_templates_are_listed_by_day_offset(coordinator, study):
    later, earlier = (create_template(coordinator, study, dayOffset=days) for days in (28, -14))

    assert list_templates(coordinator, study) == [earlier, later]


def test_repeated_create_adds_one_template(coordinator, study):
    template = create_template(coordinator, study)
    create_template(coordinator, study, id=template["id"])

    assert list_templates(coordinator, study) == [template]


def test_id_from_another_study_is_a_conflict(coordinator, study, other_coordinator):
    template = create_template(coordinator, study)
    [other_study] = list_items(other_coordinator, "/studies")

    body = build_template(other_study, id=template["id"])

    assert get_error(other_coordinator.post("/visit-templates", json=body)) == (409, "id_conflict")


def test_update_changes_only_the_provided_fields(coordinator, study):
    template = create_template(coordinator, study)
    changes = {"startTime": "14:30", "instructions": [{"text": "Rest", "remindOffsetMin": 5}]}

    updated = read_json(coordinator.patch(f"/visit-templates/{template['id']}", json=changes))

    assert list_templates(coordinator, study) == [updated] == [{**template, **changes}]


def test_deleted_template_leaves_the_list(coordinator, study):
    template = create_template(coordinator, study)

    assert coordinator.delete(f"/visit-templates/{template['id']}").status_code == 204
    assert list_templates(coordinator, study) == []


@pytest.mark.parametrize(
    ("field", "value", "expected"),
    [("startTime", "24:00", "invalid"), ("windowAfterDays", -1, "out_of_range")],
)
def test_invalid_template_names_the_field(coordinator, study, field, value, expected):
    response = coordinator.post("/visit-templates", json=build_template(study, **{field: value}))

    assert get_field_errors(response) == {field: expected}


def test_template_beyond_the_limit_is_refused(coordinator, study, monkeypatch):
    monkeypatch.setattr(service, "MAX_TEMPLATES_PER_STUDY", 1)
    template = create_template(coordinator, study)

    response = coordinator.post("/visit-templates", json=build_template(study))

    assert get_error(response) == (409, "limit_reached")
    assert list_templates(coordinator, study) == [template]

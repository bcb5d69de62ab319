"""A coordinator names their own study together with a row of another study."""

from dataclasses import replace

import pytest

from tests.access.matrix import MATRIX
from tests.support.accounts import create_account
from tests.support.factories import create_study, enrol_participant, list_items
from tests.support.records import create_records, dump_tables
from trialside.models import metadata


@pytest.fixture
def own_ids(client, other_coordinator):
    study = create_study(other_coordinator)
    participant = create_account(client, "participant", "Ines Duarte")
    enrol_participant(other_coordinator, study, participant)
    colleague = create_account(client, "coordinator", "Lea Roth")
    return create_records(other_coordinator, study, participant, colleague)


@pytest.mark.parametrize(
    ("route", "foreign_field"),
    [
        ("POST /visits", "participant_id"),
        ("POST /enrolments/{enrolment_id}/schedule", "template_id"),
        ("POST /faqs/reorder", "faq_id"),
        ("DELETE /studies/{study_id}/invitations/{invitation_id}", "invitation_id"),
        ("DELETE /studies/{study_id}/members/{user_id}", "user_id"),
    ],
)
def test_write_with_a_foreign_id_is_refused(
    route, foreign_field, database, other_coordinator, own_ids, record_ids
):
    entry = MATRIX[route]
    method, path = route.split()
    ids = replace(own_ids, **{foreign_field: getattr(record_ids, foreign_field)})
    rows_before = dump_tables(database, metadata.tables)

    response = other_coordinator.request(
        method, path.format(**entry.get_path_parameters(ids)), **entry.build_options(ids)
    )

    assert response.is_client_error
    assert dump_tables(database, metadata.tables) == rows_before


@pytest.mark.parametrize(
    ("path", "parameter", "foreign_field"),
    [
        ("/visits", "enrolmentId", "enrolment_id"),
        ("/audit-events", "enrolmentId", "enrolment_id"),
        ("/audit-events", "visitId", "visit_id"),
    ],
)
def test_list_filtered_by_a_foreign_id_is_empty(
    path, parameter, foreign_field, other_coordinator, own_ids, record_ids
):
    params = {"studyId": own_ids.study_id, parameter: getattr(record_ids, foreign_field)}

    assert list_items(other_coordinator, path, **params) == []


def test_faqs_of_a_foreign_study_cannot_be_copied(other_coordinator, own_ids, record_ids):
    body = {"studyId": own_ids.study_id, "sourceStudyId": record_ids.study_id}

    assert other_coordinator.post("/faqs/copy", json=body).status_code == 404

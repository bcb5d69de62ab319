"""A study with one row of every kind."""

from dataclasses import dataclass
from uuid import uuid4

from sqlalchemy import text

from tests.support.documents import create_document
from tests.support.factories import create_enrolment, create_visit, list_items, read_json
from tests.support.mail import add_colleague, post_invitation
from tests.support.visits import create_template


@dataclass(frozen=True)
class RecordIds:
    """Named like the path parameters of the OpenAPI document."""

    study_id: str
    participant_id: str
    enrolment_id: str
    invited_enrolment_id: str
    visit_id: str
    notification_id: str
    document_id: str
    template_id: str
    faq_id: str
    invitation_id: str
    user_id: str


def build_faq(study_id):
    return {"id": str(uuid4()), "studyId": study_id, "question": "Can I park?", "answer": "Yes."}


def create_participant_records(coordinator, study, participant):
    """Return the ids of a visit with a reschedule request, a notification and a document."""
    visit = create_visit(coordinator, participant)
    request = {"version": 1, "note": "Afternoons suit me"}
    read_json(participant.post(f"/visits/{visit['id']}/reschedule-request", json=request))
    return {
        "participant_id": participant.id,
        "enrolment_id": participant.enrolment["id"],
        "visit_id": visit["id"],
        "notification_id": list_items(participant, "/notifications")[0]["id"],
        "document_id": create_document(coordinator, study, participantId=participant.id)["id"],
    }


def create_records(coordinator, study, participant, colleague):
    add_colleague(coordinator, study, colleague)
    faq = coordinator.post("/faqs", json=build_faq(study["id"]))
    invitation = post_invitation(coordinator, study, "invited@example.org")
    return RecordIds(
        study_id=study["id"],
        invited_enrolment_id=create_enrolment(coordinator, study)["id"],
        template_id=create_template(coordinator, study, dayOffset=0)["id"],
        faq_id=read_json(faq, 201)["id"],
        invitation_id=read_json(invitation, 201)["id"],
        user_id=colleague.id,
        **create_participant_records(coordinator, study, participant),
    )


def dump_tables(connection, table_names):
    """Return each table's rows as sorted text."""
    return {
        name: sorted(connection.scalars(text(f"SELECT {name}::text FROM {name}")))
        for name in table_names
    }

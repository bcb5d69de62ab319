"""Who may call each route, with a request that its rightful caller completes."""

from collections.abc import Callable
from dataclasses import asdict, dataclass
from uuid import uuid4

from tests.support.accounts import PASSWORD
from tests.support.documents import REVISED_PDF
from tests.support.factories import build_enrolment, build_study
from tests.support.records import build_faq
from tests.support.visits import build_template

# The request passed authorization and ended with the route's own status.
ALLOWED = "allowed"


def build_policy(*, participants, coordinators):
    """participants is (owner, other, withdrawn owner); coordinators is (member, other study's)."""
    return {
        "anonymous": 401,
        "revoked": 401,
        "other_participant": participants[1],
        "withdrawn": participants[2],
        "other_coordinator": coordinators[1],
        "participant": participants[0],
        "coordinator": coordinators[0],
    }


# The caller's own account or lists; the test checks that these reveal no one else's rows.
ANY_USER = build_policy(participants=[ALLOWED] * 3, coordinators=[ALLOWED] * 2)
PUBLIC = dict.fromkeys(ANY_USER, ALLOWED)
ANY_PARTICIPANT = build_policy(participants=[ALLOWED] * 3, coordinators=[403] * 2)
ANY_COORDINATOR = build_policy(participants=[403] * 3, coordinators=[ALLOWED] * 2)
TEAM = build_policy(participants=[403] * 3, coordinators=[ALLOWED, 404])
OWNER = build_policy(participants=[ALLOWED, 404, 404], coordinators=[403] * 2)
OWNER_OR_TEAM = build_policy(participants=[ALLOWED, 404, 404], coordinators=[ALLOWED, 404])
OWN_LIST_OR_TEAM = build_policy(participants=[ALLOWED] * 3, coordinators=[ALLOWED, 404])


@dataclass(frozen=True)
class Entry:
    policy: dict
    # A JSON body, or a function from RecordIds to the request's keyword arguments.
    request: dict | Callable | None = None
    # For a request that the route refuses after authorization, such as an unknown code.
    refusal_status: int | None = None
    # Maps a path parameter to another field of RecordIds.
    id_aliases: dict | None = None

    def get_path_parameters(self, ids):
        values = asdict(ids)
        return values | {name: values[field] for name, field in (self.id_aliases or {}).items()}

    def build_options(self, ids):
        return self.request(ids) if callable(self.request) else {"json": self.request}


def create_id():
    return str(uuid4())


def build_json(build_body):
    return lambda ids: {"json": build_body(ids)}


def build_study_query(ids):
    return {"params": {"studyId": ids.study_id}}


def build_visit_body(ids):
    return {
        "id": create_id(),
        "studyId": ids.study_id,
        "participantId": ids.participant_id,
        "title": "Week 8",
        "startsAt": "2027-04-06T09:00:00Z",
        "durationMin": 30,
        "location": "Room 2",
    }


def build_schedule_body(ids):
    visit = {"id": create_id(), "templateId": ids.template_id, "startsAt": "2027-04-06T09:00:00Z"}
    return {"baselineDate": "2027-04-06", "visits": [visit]}


def build_upload(ids):
    fields = {"id": create_id(), "studyId": ids.study_id, "title": "Map", "category": "directions"}
    return {"data": fields, "files": {"file": ("map.pdf", REVISED_PDF)}}


def build_registration(ids):
    return {"email": f"{create_id()}@example.org", "password": PASSWORD, "displayName": "New"}


CODE = {"code": "ABCD2345"}
UNKNOWN_CREDENTIALS = {"email": "nobody@example.org", "password": PASSWORD}
WRONG_PASSWORD = {"password": "wrong", "currentPassword": "wrong", "newPassword": PASSWORD}
VERSION = {"version": 1}
REASON = {"reason": "Entered in error"}
NOTE = {"note": "Mornings only"}

MATRIX = {
    "GET /health": Entry(PUBLIC),
    "POST /auth/register": Entry(PUBLIC, build_json(build_registration)),
    "POST /auth/sign-in": Entry(PUBLIC, UNKNOWN_CREDENTIALS, refusal_status=401),
    "POST /auth/sign-out": Entry(ANY_USER),
    "POST /auth/password-reset": Entry(PUBLIC, build_json(build_registration)),
    "POST /auth/password-reset/confirm": Entry(
        PUBLIC, UNKNOWN_CREDENTIALS | CODE, refusal_status=422
    ),
    "GET /me": Entry(ANY_USER),
    "PATCH /me": Entry(ANY_USER, {"language": "es"}),
    "POST /me/password": Entry(ANY_USER, WRONG_PASSWORD, refusal_status=403),
    "POST /me/sessions/revoke-others": Entry(ANY_USER),
    "POST /me/verify-password": Entry(ANY_USER, {"password": PASSWORD}),
    "POST /me/delete": Entry(ANY_USER, WRONG_PASSWORD, refusal_status=403),
    "GET /studies": Entry(ANY_COORDINATOR),
    "POST /studies": Entry(ANY_COORDINATOR, build_json(lambda ids: build_study())),
    "GET /studies/{study_id}": Entry(TEAM),
    "PATCH /studies/{study_id}": Entry(TEAM, {"name": "Renamed"}),
    "GET /studies/{study_id}/summary": Entry(TEAM),
    "GET /studies/{study_id}/team": Entry(TEAM),
    "POST /studies/{study_id}/invitations": Entry(
        TEAM, build_json(lambda ids: {"id": create_id(), "email": "new@example.org"})
    ),
    "DELETE /studies/{study_id}/invitations/{invitation_id}": Entry(TEAM),
    "DELETE /studies/{study_id}/members/{user_id}": Entry(TEAM),
    "POST /invitations/redeem": Entry(ANY_COORDINATOR, CODE, refusal_status=422),
    "POST /invitations/register": Entry(
        PUBLIC, build_json(lambda ids: build_registration(ids) | CODE), refusal_status=422
    ),
    "GET /enrolments": Entry(TEAM, build_study_query),
    "POST /enrolments": Entry(TEAM, build_json(lambda ids: build_enrolment({"id": ids.study_id}))),
    "POST /enrolments/redeem": Entry(ANY_PARTICIPANT, CODE, refusal_status=404),
    "GET /enrolments/{enrolment_id}": Entry(TEAM),
    "PATCH /enrolments/{enrolment_id}": Entry(TEAM, {"phone": "+4915123456789"}),
    "POST /enrolments/{enrolment_id}/reissue": Entry(
        TEAM, {}, id_aliases={"enrolment_id": "invited_enrolment_id"}
    ),
    "POST /enrolments/{enrolment_id}/withdraw": Entry(TEAM, REASON),
    "GET /enrolments/{enrolment_id}/schedule-proposal": Entry(
        TEAM, lambda ids: {"params": {"baselineDate": "2027-04-06"}}
    ),
    "POST /enrolments/{enrolment_id}/schedule": Entry(TEAM, build_json(build_schedule_body)),
    "GET /visits": Entry(OWN_LIST_OR_TEAM, build_study_query),
    "POST /visits": Entry(TEAM, build_json(build_visit_body)),
    "GET /visits/{visit_id}": Entry(OWNER_OR_TEAM),
    "PATCH /visits/{visit_id}": Entry(TEAM, VERSION | {"title": "Renamed"}),
    "POST /visits/{visit_id}/void": Entry(TEAM, REASON),
    "POST /visits/{visit_id}/confirm": Entry(OWNER, VERSION),
    "POST /visits/{visit_id}/reschedule-request": Entry(OWNER, VERSION | NOTE),
    "POST /visits/{visit_id}/reschedule-request/decline": Entry(TEAM, NOTE),
    "POST /visits/{visit_id}/seen": Entry(OWNER, VERSION),
    "POST /visits/{visit_id}/contacted": Entry(TEAM, VERSION),
    "GET /notifications": Entry(ANY_PARTICIPANT),
    "POST /notifications/read-all": Entry(ANY_PARTICIPANT),
    "POST /notifications/{notification_id}/read": Entry(OWNER),
    "GET /visit-templates": Entry(TEAM, build_study_query),
    "POST /visit-templates": Entry(
        TEAM, build_json(lambda ids: build_template({"id": ids.study_id}))
    ),
    "PATCH /visit-templates/{template_id}": Entry(TEAM, {"title": "Renamed"}),
    "DELETE /visit-templates/{template_id}": Entry(TEAM),
    "GET /action-items": Entry(TEAM, build_study_query),
    "GET /audit-events": Entry(TEAM, build_study_query),
    "GET /studies/{study_id}/audit-events/export": Entry(TEAM),
    "GET /faqs": Entry(OWN_LIST_OR_TEAM, build_study_query),
    "POST /faqs": Entry(TEAM, build_json(lambda ids: build_faq(ids.study_id))),
    "POST /faqs/copy": Entry(
        TEAM, build_json(lambda ids: {"studyId": ids.study_id, "sourceStudyId": ids.study_id})
    ),
    "POST /faqs/reorder": Entry(
        TEAM, build_json(lambda ids: {"studyId": ids.study_id, "faqIds": [ids.faq_id]})
    ),
    "PATCH /faqs/{faq_id}": Entry(TEAM, {"answer": "No."}),
    "DELETE /faqs/{faq_id}": Entry(TEAM),
    "GET /documents": Entry(OWN_LIST_OR_TEAM, build_study_query),
    "POST /documents": Entry(TEAM, build_upload),
    "GET /documents/{document_id}": Entry(OWNER_OR_TEAM),
    "PATCH /documents/{document_id}": Entry(TEAM, {"title": "Renamed"}),
    "DELETE /documents/{document_id}": Entry(TEAM),
    "GET /documents/{document_id}/file": Entry(OWNER_OR_TEAM),
    "GET /documents/{document_id}/versions": Entry(TEAM),
    "POST /documents/{document_id}/versions": Entry(TEAM, build_upload),
    "GET /documents/{document_id}/audience": Entry(TEAM),
    "POST /documents/{document_id}/opened": Entry(OWNER, VERSION),
}

from uuid import uuid4

from tests.support.factories import list_items, read_json

MOVED_START = "2027-03-09T10:00:00+01:00"


def post_action(account, visit, action, **fields):
    body = {"version": visit["version"], **fields}
    return account.post(f"/visits/{visit['id']}/{action}", json=body)


def get_visit(account, visit):
    return read_json(account.get(f"/visits/{visit['id']}"))


def list_events(participant):
    """Return the details.event of each notification, oldest first."""
    notifications = list_items(participant, "/notifications")
    return [notification["details"]["event"] for notification in reversed(notifications)]


def get_latest_notification(participant):
    return list_items(participant, "/notifications")[0]


def build_template(study, **fields):
    return {
        "id": str(uuid4()),
        "studyId": study["id"],
        "title": "Week 2 check-up",
        "dayOffset": 14,
        "windowBeforeDays": 3,
        "windowAfterDays": 3,
        "startTime": "09:00",
        "durationMin": 30,
        "location": "Riverside Clinic, Room 2",
        "instructions": [{"text": "Bring your tablets.", "remindOffsetMin": 120}],
        **fields,
    }


def create_template(coordinator, study, **fields):
    body = build_template(study, **fields)
    return read_json(coordinator.post("/visit-templates", json=body), 201)

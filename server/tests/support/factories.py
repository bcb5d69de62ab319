"""Create rows through the API. Keyword arguments override fields of the request body."""

from uuid import uuid4


def read_json(response, expected_status=200):
    assert response.status_code == expected_status, response.text
    return response.json()


def build_study(**fields):
    return {
        "id": str(uuid4()),
        "name": "HEART-2",
        "sponsorRef": "CV-2027-02",
        "timezone": "Europe/Berlin",
        **fields,
    }


def create_study(coordinator, **fields):
    return read_json(coordinator.post("/studies", json=build_study(**fields)), 201)


def build_enrolment(study, **fields):
    return {
        "id": str(uuid4()),
        "studyId": study["id"],
        "participantNumber": f"P-{uuid4().hex[:8]}",
        **fields,
    }


def create_enrolment(coordinator, study, **fields):
    return read_json(coordinator.post("/enrolments", json=build_enrolment(study, **fields)), 201)


def enrol_participant(coordinator, study, participant, **fields):
    enrolment = create_enrolment(coordinator, study, **fields)
    read_json(participant.post("/enrolments/redeem", json={"code": enrolment["code"]}))
    participant.enrolment = read_json(coordinator.get(f"/enrolments/{enrolment['id']}"))
    return participant.enrolment


def withdraw_participant(coordinator, participant):
    path = f"/enrolments/{participant.enrolment['id']}/withdraw"
    return read_json(coordinator.post(path, json={"reason": "Moved abroad"}))


def build_visit(participant, **fields):
    return {
        "id": str(uuid4()),
        "studyId": participant.enrolment["studyId"],
        "participantId": participant.id,
        "title": "Week 4 blood tests",
        "startsAt": "2027-03-09T09:00:00+01:00",
        "durationMin": 45,
        "location": "Riverside Clinic, Room 2",
        "instructions": [{"text": "Fast for 8 hours.", "remindOffsetMin": 480}],
        **fields,
    }


def create_visit(coordinator, participant, **fields):
    return read_json(coordinator.post("/visits", json=build_visit(participant, **fields)), 201)


def patch_visit(coordinator, visit, **fields):
    """Return the response, so that a test can check a refusal."""
    body = {"version": visit["version"], **fields}
    return coordinator.patch(f"/visits/{visit['id']}", json=body)


def update_visit(coordinator, visit, **fields):
    return read_json(patch_visit(coordinator, visit, **fields))


def list_items(account, path, **params):
    return read_json(account.get(path, params=params))["items"]


def get_error(response):
    return response.status_code, response.json()["code"]


def get_field_errors(response):
    return read_json(response, 422)["fields"]

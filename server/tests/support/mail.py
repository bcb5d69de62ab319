import re
from uuid import uuid4

from tests.support.factories import read_json

CODE_LINE = re.compile(r"^([A-Z2-9]{8})\r?$", re.MULTILINE)


def find_code(body):
    return CODE_LINE.search(body).group(1)


def read_latest_code(client):
    return find_code(client.app.state.context.gateways.mail.read_messages()[-1]["body"])


def post_invitation(coordinator, study, email, **fields):
    body = {"id": str(uuid4()), "email": email, **fields}
    return coordinator.post(f"/studies/{study['id']}/invitations", json=body)


def invite_email(coordinator, study, email):
    """Return the mailed code."""
    read_json(post_invitation(coordinator, study, email), 201)
    return read_latest_code(coordinator.client)


def add_colleague(coordinator, study, colleague):
    code = invite_email(coordinator, study, colleague.email)
    read_json(colleague.post("/invitations/redeem", json={"code": code}))
    return code

import json

import pytest

from tests.conftest import TOKEN_SECRET
from tests.support.accounts import PASSWORD
from tests.support.concurrency import wait_until
from tests.support.factories import create_enrolment

VISIT_TITLE = "HIV viral load"
PHONE = "+4915123456789"


def read_records(process):
    """Parse each complete line; the last one may still be being written."""
    return [json.loads(line) for line in process.read_log().split("\n")[:-1]]


def find_exception(process, type_name):
    return [
        record["exception"]
        for record in read_records(process)
        if record.get("exception", {}).get("type", "").endswith(type_name)
    ]


@pytest.fixture
def refuse_rows(scenario):
    """Make writes to notifications fail with an error in which PostgreSQL quotes the row."""

    def add_constraint():
        scenario.execute_sql(
            "ALTER TABLE notifications ADD CONSTRAINT fault CHECK (false) NOT VALID"
        )

    yield add_constraint
    scenario.execute_sql("ALTER TABLE notifications DROP CONSTRAINT IF EXISTS fault")


def test_logs_are_json_without_secrets_or_user_text(deployment, scenario):
    coordinator, participant = scenario.coordinator, scenario.participant
    participant.sign_in()
    participant.sign_in("a wrong passphrase")
    enrolment = create_enrolment(coordinator, scenario.study, phone=PHONE, sendSms=True)
    coordinator.get("/enrolments", params={"studyId": scenario.study["id"], "search": "Okafor"})
    with scenario.open_socket():
        scenario.create_visit(scenario.build_visit(title=VISIT_TITLE))
    scenario.wait_until_jobs_finish()

    records = [record for process in deployment.app_processes for record in read_records(process)]

    expected = {"event": "request", "method": "POST", "path": "/auth/sign-in", "status": 401}
    assert any(expected.items() <= record.items() for record in records)
    private_values = [
        *(TOKEN_SECRET, coordinator.token, participant.token, PASSWORD, "a wrong passphrase"),
        *(enrolment["code"], participant.email, PHONE, "Okafor", VISIT_TITLE, "Fast for"),
    ]
    assert [value for value in private_values if value in repr(records)] == []


def test_api_exception_is_logged_with_its_stack_and_without_values(
    deployment, scenario, refuse_rows
):
    api = deployment.apis[0]
    refuse_rows()

    assert scenario.post_visit(scenario.build_visit(title=VISIT_TITLE)).status_code == 500

    [exception] = wait_until(lambda: find_exception(api, "IntegrityError"), "it is logged")
    assert any("create_visit" in frame for frame in exception["stack"])
    assert VISIT_TITLE not in api.read_log()


def test_worker_exception_is_logged_without_values(deployment, scenario, refuse_rows):
    scenario.create_visit(scenario.build_visit(title=VISIT_TITLE))
    refuse_rows()

    scenario.make_reminders_due()

    wait_until(
        lambda: any(find_exception(worker, "IntegrityError") for worker in deployment.workers),
        "it is logged",
    )
    assert all(VISIT_TITLE not in worker.read_log() for worker in deployment.workers)

from concurrent.futures import ThreadPoolExecutor

import pytest
from websockets.exceptions import ConnectionClosed

from tests.faults.scenario import receive_event


def test_write_through_one_api_reaches_a_socket_on_the_other(scenario):
    with scenario.open_socket(api_index=0) as socket:
        scenario.create_visit(api_index=1)

        assert "visits" in receive_event(socket)["resources"]


def test_sign_out_through_one_api_closes_a_socket_on_the_other(scenario):
    with scenario.open_socket(api_index=0) as socket:
        scenario.send_post(scenario.participant, "/auth/sign-out", api_index=1)

        with pytest.raises(ConnectionClosed) as closure:
            receive_event(socket)

    assert closure.value.rcvd.code == 4401


def test_same_create_through_both_apis_adds_one_visit(scenario):
    body = scenario.build_visit()

    with ThreadPoolExecutor() as executor:
        list(executor.map(lambda index: scenario.create_visit(body, api_index=index), [0, 1] * 3))

    assert scenario.list_notified_visit_ids("new_appointment") == [body["id"]]


def test_two_workers_send_each_push_and_record_each_reminder_once(scenario):
    visit_ids = sorted(scenario.create_visit(api_index=index % 2) for index in range(60))
    scenario.make_reminders_due()

    scenario.wait_until_jobs_finish()

    assert sorted(push["visitId"] for push in scenario.list_pushes()) == visit_ids
    assert scenario.list_notified_visit_ids("reminder") == visit_ids

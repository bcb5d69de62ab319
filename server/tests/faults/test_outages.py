from concurrent.futures import ThreadPoolExecutor

import httpx2
import pytest
from websockets.exceptions import ConnectionClosed

from tests.faults.scenario import receive_event
from tests.support.concurrency import wait_until
from tests.support.factories import get_error


def assert_delivered_once(scenario, visit_ids):
    scenario.wait_until_jobs_finish()
    assert scenario.list_visit_ids() == sorted(visit_ids)
    assert scenario.list_notified_visit_ids("new_appointment") == sorted(visit_ids)
    assert scenario.list_pushed_visit_ids() == sorted(visit_ids)


def kill_workers(deployment):
    for worker in deployment.workers:
        worker.kill()


def test_api_killed_mid_write_keeps_acknowledged_writes_and_no_partial_one(deployment, scenario):
    acknowledged_id = scenario.create_visit()
    body = scenario.build_visit()
    with (
        ThreadPoolExecutor() as executor,
        scenario.block_inserts("audit_events") as wait_for_writer,
    ):
        request = executor.submit(scenario.post_visit, body)
        wait_for_writer()
        deployment.apis[0].kill()
    assert isinstance(request.exception(), httpx2.TransportError)
    scenario.participant.client = scenario.clients[1]
    assert scenario.list_visit_ids() == [acknowledged_id]

    retried_id = scenario.create_visit(body, api_index=1)

    assert_delivered_once(scenario, [acknowledged_id, retried_id])


def test_worker_killed_mid_delivery_repeats_the_same_message_id(deployment, scenario):
    deployment.gateway.is_responsive.clear()
    visit_id = scenario.create_visit()
    wait_until(scenario.list_pushes, "the gateway has received the push")

    kill_workers(deployment)
    deployment.gateway.is_responsive.set()
    deployment.start_processes()

    assert_delivered_once(scenario, [visit_id])
    assert len(scenario.list_pushes()) > 1


def test_worker_killed_while_recording_a_reminder_records_it_once(deployment, scenario):
    visit_id = scenario.create_visit()
    with scenario.block_inserts("notifications") as wait_for_writer:
        scenario.make_reminders_due()
        wait_for_writer()
        kill_workers(deployment)

    deployment.start_processes()

    scenario.wait_until_jobs_finish()
    assert scenario.list_notified_visit_ids("reminder") == [visit_id]


def test_api_works_without_redis_and_the_backlog_follows(deployment, scenario):
    deployment.redis.kill()

    with scenario.open_socket() as socket:
        visit_ids = [scenario.create_visit(api_index=index % 2) for index in range(5)]
        assert "visits" in receive_event(socket)["resources"]
    wait_until(lambda: "SchedulingError" in deployment.beat.read_log(), "beat has missed a poll")
    deployment.start_processes()

    assert_delivered_once(scenario, visit_ids)


def test_postgres_crash_loses_no_acknowledged_write(deployment, scenario):
    acknowledged_ids = []

    def write_until_refused(api_index):
        while True:
            body = scenario.build_visit()
            response = scenario.post_visit(body, api_index=api_index)
            if response.status_code != 201:
                return body, response
            acknowledged_ids.append(body["id"])

    with ThreadPoolExecutor() as executor:
        writers = executor.map(write_until_refused, [0, 1, 0, 1])
        wait_until(lambda: len(acknowledged_ids) >= 10, "10 writes are acknowledged")
        deployment.postgres.kill()
    refusals = list(writers)
    deployment.start_processes()

    assert {get_error(response) for _, response in refusals} == {(503, "service_unavailable")}
    assert set(acknowledged_ids) <= set(scenario.list_visit_ids())
    retried_ids = [scenario.create_visit(body) for body, _ in refusals]
    assert_delivered_once(scenario, acknowledged_ids + retried_ids)


def test_sockets_close_on_a_postgres_crash_and_work_after_it(deployment, scenario):
    with scenario.open_socket() as socket:
        deployment.postgres.kill()
        with pytest.raises(ConnectionClosed) as closure:
            receive_event(socket)
    deployment.start_processes()

    assert closure.value.rcvd.code == 1012
    with scenario.open_socket() as socket:
        scenario.create_visit(api_index=1)
        assert "visits" in receive_event(socket)["resources"]


def test_failing_gateway_delays_only_the_push(deployment, scenario):
    deployment.gateway.status = 500
    visit_id = scenario.create_visit()
    wait_until(scenario.list_pushes, "the gateway has refused the push")
    assert scenario.list_notified_visit_ids("new_appointment") == [visit_id]

    deployment.gateway.status = 204

    assert_delivered_once(scenario, [visit_id])
    assert len(scenario.list_pushes()) > 1


def test_hanging_gateway_times_out_and_reminders_continue(deployment, scenario):
    deployment.gateway.is_responsive.clear()
    visit_id = scenario.create_visit()
    wait_until(scenario.list_pushes, "the gateway has received the push")

    scenario.make_reminders_due()
    wait_until(lambda: scenario.list_notified_visit_ids("reminder"), "the reminder is recorded")
    wait_until(lambda: len(scenario.list_pushes()) > 1, "the push is retried")
    deployment.gateway.is_responsive.set()

    assert_delivered_once(scenario, [visit_id])

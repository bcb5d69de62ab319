import os
import subprocess
import sys
from datetime import timedelta

from dev.databases import SERVER_DIRECTORY
from tests.support.factories import create_visit
from tests.support.visits import list_events
from trialside.celery_app import TASK_NAME
from trialside.clock import get_utc_now

RUN_TASK = f"from dev.worker import app; app.tasks['{TASK_NAME}'].apply().get()"


def test_task_records_a_reminder_in_a_process_without_the_api(
    coordinator, participant, clock, database_url, tmp_path
):
    starts_at = get_utc_now() + timedelta(hours=4)
    clock.now = starts_at - timedelta(days=1)
    coordinator.renew_session()
    participant.renew_session()
    create_visit(coordinator, participant, startsAt=starts_at.isoformat())

    subprocess.run(
        [sys.executable, "-c", RUN_TASK],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, "DATABASE_URL": database_url, "DEV_RECORD_DIRECTORY": str(tmp_path)},
        check=True,
    )

    assert list_events(participant) == ["created", "instruction_reminder"]

import asyncio

from celery import Celery

from trialside.gateways.protocols import Gateways
from trialside.jobs import delete_expired_rows, run_jobs
from trialside.settings import WorkerSettings

TASK_NAME = "trialside.run_jobs"
CLEANUP_TASK_NAME = "trialside.delete_expired_rows"
CLEANUP_INTERVAL_SECONDS = 3600
POLL_INTERVAL_SECONDS = 2
# The next poll replaces a missed one, so a backlog of polls is discarded.
POLL_EXPIRY_SECONDS = 30


def create_celery_app(settings: WorkerSettings, gateways: Gateways) -> Celery:
    app = Celery("trialside", broker=settings.redis_url)
    app.conf.update(
        task_default_queue=settings.worker_queue,
        task_ignore_result=True,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        worker_enable_remote_control=False,
        worker_prefetch_multiplier=1,
        beat_schedule={
            TASK_NAME: {
                "task": TASK_NAME,
                "schedule": POLL_INTERVAL_SECONDS,
                "options": {"expires": POLL_EXPIRY_SECONDS},
            },
            CLEANUP_TASK_NAME: {"task": CLEANUP_TASK_NAME, "schedule": CLEANUP_INTERVAL_SECONDS},
        },
    )

    @app.task(name=TASK_NAME)
    def run_jobs_task() -> None:
        asyncio.run(run_jobs(settings, gateways))

    @app.task(name=CLEANUP_TASK_NAME)
    def delete_expired_rows_task() -> None:
        asyncio.run(delete_expired_rows(settings))

    return app

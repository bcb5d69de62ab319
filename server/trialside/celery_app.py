import asyncio

from celery import Celery

from trialside.gateways.protocols import Gateways
from trialside.jobs import run_jobs
from trialside.settings import WorkerSettings

TASK_NAME = "trialside.run_jobs"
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
            }
        },
    )

    @app.task(name=TASK_NAME)
    def run_jobs_task() -> None:
        asyncio.run(run_jobs(settings, gateways))

    return app

"""Production Celery entry point: celery -A trialside.worker worker, and beat."""

from celery.signals import setup_logging

from trialside.celery_app import create_celery_app
from trialside.gateways.factory import create_gateways
from trialside.logs import configure_logging
from trialside.settings import WorkerSettings


@setup_logging.connect
def keep_logging_configuration(**_: object) -> None:
    """Celery replaces the root logger's handlers unless this signal has a receiver."""


configure_logging()
settings = WorkerSettings()
app = create_celery_app(settings, create_gateways(settings))

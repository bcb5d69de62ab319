"""Production Celery entry point: celery -A trialside.worker worker, and beat."""

from trialside.celery_app import create_celery_app
from trialside.gateways.factory import create_gateways
from trialside.settings import WorkerSettings

settings = WorkerSettings()
app = create_celery_app(settings, create_gateways(settings))

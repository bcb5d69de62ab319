"""Development Celery entry point: celery -A dev.worker worker --beat"""

from dev.fakes import create_fake_gateways
from dev.settings import load_dev_settings
from trialside.celery_app import create_celery_app

settings = load_dev_settings()
app = create_celery_app(settings, create_fake_gateways(settings.dev_record_directory))

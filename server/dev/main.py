"""Development API entry point: uvicorn dev.main:app"""

from starlette.middleware.cors import CORSMiddleware

from dev.fakes import create_fake_gateways
from dev.settings import load_dev_settings
from trialside.app import create_app

settings = load_dev_settings()

# Only the browser preview needs CORS.
app = CORSMiddleware(
    create_app(settings, create_fake_gateways(settings.dev_record_directory)),
    allow_origins=["*"],
    allow_methods=["*"],
    allow_headers=["*"],
    expose_headers=["Content-Disposition", "ETag", "Retry-After"],
)

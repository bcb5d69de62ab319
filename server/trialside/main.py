"""Production API entry point: uvicorn trialside.main:app"""

import gc

from trialside.app import create_app
from trialside.gateways.factory import create_gateways
from trialside.logs import configure_logging
from trialside.settings import Settings

configure_logging()
settings = Settings()
app = create_app(settings, create_gateways(settings))

# Objects created at start-up live as long as the process; scanning them only adds pauses.
gc.freeze()

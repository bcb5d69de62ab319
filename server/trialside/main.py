"""Production API entry point: uvicorn trialside.main:app"""

import gc

from trialside.app import create_app
from trialside.gateways.factory import create_gateways
from trialside.settings import Settings

settings = Settings()
app = create_app(settings, create_gateways(settings))

# Objects created at start-up live as long as the process; scanning them only adds pauses.
gc.freeze()

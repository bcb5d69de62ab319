from dataclasses import dataclass

from trialside.clock import Clock
from trialside.database import Database
from trialside.events.hub import EventHub
from trialside.gateways.protocols import Gateways
from trialside.settings import Settings


@dataclass(frozen=True)
class AppContext:
    """The long-lived objects of one API process."""

    settings: Settings
    gateways: Gateways
    clock: Clock
    database: Database
    event_hub: EventHub

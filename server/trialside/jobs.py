"""The periodic work. It needs only PostgreSQL; Celery decides when and where it runs."""

import time

# The ORM resolves foreign keys by table name, so the worker needs every model.
import trialside.models  # noqa: F401
from trialside.account_security.reset import delete_expired_reset_codes
from trialside.clock import Clock, get_utc_now
from trialside.database import open_standalone_session
from trialside.gateways.protocols import Gateways
from trialside.outbox.delivery import deliver_outbox_batch
from trialside.rate_limits.service import delete_expired_counters
from trialside.reminders.service import record_due_reminder_batch
from trialside.settings import Settings

OUTBOX_TIME_LIMIT_SECONDS = 5


async def run_jobs(settings: Settings, gateways: Gateways, clock: Clock = get_utc_now) -> None:
    """Record every due reminder, then drain the outbox for a limited time.

    Reminders come first in every run, so a gateway that hangs cannot starve them by occupying
    all worker processes.
    """
    async with open_standalone_session(settings.database_url) as db_session:
        while await record_due_reminder_batch(db_session, now=clock()):
            await db_session.commit()
        deadline = time.monotonic() + OUTBOX_TIME_LIMIT_SECONDS
        while time.monotonic() < deadline and await deliver_outbox_batch(
            db_session,
            gateways=gateways,
            timeout_seconds=settings.gateway_timeout_seconds,
            now=clock(),
        ):
            await db_session.commit()


async def delete_expired_rows(settings: Settings, clock: Clock = get_utc_now) -> None:
    async with open_standalone_session(settings.database_url) as db_session:
        await delete_expired_counters(db_session, now=clock())
        await delete_expired_reset_codes(db_session, now=clock())
        await db_session.commit()

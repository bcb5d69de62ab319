"""The LISTEN connection of one API process."""

import asyncio

import psycopg
import structlog

from trialside.database import Database
from trialside.events.hub import EventHub
from trialside.events.schemas import EVENT_CHANNEL, ChannelMessage

logger = structlog.get_logger()

RECONNECT_DELAY_SECONDS = 1


async def listen_until_disconnected(database: Database, hub: EventHub) -> None:
    url = database.engine.url.set(drivername="postgresql").render_as_string(hide_password=False)
    # Keepalives detect a peer that disappears without closing this otherwise idle connection.
    async with await psycopg.AsyncConnection.connect(
        url,
        autocommit=True,
        application_name="trialside-listener",
        connect_timeout=5,
        keepalives_idle=15,
        keepalives_interval=5,
        keepalives_count=3,
    ) as connection:
        await connection.execute(f"LISTEN {EVENT_CHANNEL}")
        hub.is_listening.set()
        async for notification in connection.notifies():
            hub.dispatch(ChannelMessage.model_validate_json(notification.payload))


async def forward_events(database: Database, hub: EventHub) -> None:
    """Forward NOTIFY payloads to hub until cancelled, reconnecting after each failure."""
    while True:
        try:
            await listen_until_disconnected(database, hub)
        except (psycopg.Error, ValueError) as error:
            logger.warning("event_listener_disconnected", error_type=type(error).__name__)
        hub.close_subscriptions()
        # The pooled connections usually died with this one, and would each fail a request.
        await database.close_connections()
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)

"""Routes channel messages to the sockets of this process."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from uuid import UUID

from starlette.status import WS_1012_SERVICE_RESTART

from trialside.events.schemas import ChannelMessage

WS_4401_UNAUTHORIZED = 4401


@dataclass(eq=False)
class Subscription:
    """One socket's pending work. Resources are a set, so a slow client uses bounded memory."""

    session_id: UUID
    resources: set[str] = field(default_factory=set)
    close_code: int | None = None
    is_pending: asyncio.Event = field(default_factory=asyncio.Event)

    def add_resources(self, resources: list[str]) -> None:
        self.resources.update(resources)
        self.is_pending.set()

    def take_resources(self) -> list[str]:
        resources = sorted(self.resources)
        self.resources.clear()
        self.is_pending.clear()
        return resources

    def close(self, close_code: int) -> None:
        self.close_code = close_code
        self.is_pending.set()


class EventHub:
    def __init__(self) -> None:
        self.subscriptions: dict[UUID, set[Subscription]] = {}
        self.is_listening = asyncio.Event()

    @contextmanager
    def subscribe(self, *, user_id: UUID, session_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription(session_id)
        self.subscriptions.setdefault(user_id, set()).add(subscription)
        try:
            yield subscription
        finally:
            self.subscriptions[user_id].remove(subscription)
            if not self.subscriptions[user_id]:
                del self.subscriptions[user_id]

    def dispatch(self, message: ChannelMessage) -> None:
        for subscription in self.subscriptions.get(message.user_id, ()):
            if subscription.session_id in message.revoked_session_ids:
                subscription.close(WS_4401_UNAUTHORIZED)
            elif message.resources:
                subscription.add_resources(message.resources)

    def close_subscriptions(self) -> None:
        """Make every client reconnect and refetch, because events may have been missed."""
        self.is_listening.clear()
        for subscriptions in self.subscriptions.values():
            for subscription in subscriptions:
                subscription.close(WS_1012_SERVICE_RESTART)

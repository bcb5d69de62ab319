import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import ValidationError
from sqlalchemy import exc as sqlalchemy_errors
from starlette.status import WS_1000_NORMAL_CLOSURE, WS_1012_SERVICE_RESTART

from trialside.accounts.sessions import Caller, authenticate_session
from trialside.accounts.tokens import TokenClaims, decode_access_token
from trialside.context import AppContext
from trialside.dependencies import Context
from trialside.errors import UnauthorizedError
from trialside.events.hub import WS_4401_UNAUTHORIZED, Subscription
from trialside.events.schemas import AuthenticationMessage, InvalidationEvent

router = APIRouter()

HANDSHAKE_TIMEOUT_SECONDS = 10
PING_INTERVAL_SECONDS = 25
MAX_MESSAGE_LENGTH = 4096


async def receive_claims(websocket: WebSocket, context: AppContext) -> TokenClaims:
    frame = await websocket.receive()
    if frame["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    text = frame.get("text") or ""
    if len(text) > MAX_MESSAGE_LENGTH:
        raise UnauthorizedError(f"First message exceeds {MAX_MESSAGE_LENGTH} characters")
    token = AuthenticationMessage.model_validate_json(text).token
    return decode_access_token(token, context.settings.token_secret)


async def check_session(context: AppContext, subscription: Subscription) -> Caller:
    async with context.database.connect() as connection:
        return await authenticate_session(
            connection, session_id=subscription.session_id, now=context.clock()
        )


async def watch_for_disconnect(websocket: WebSocket, subscription: Subscription) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
    subscription.close(WS_1000_NORMAL_CLOSURE)


async def send_events(websocket: WebSocket, context: AppContext, subscription: Subscription) -> int:
    """Send events until subscription is closed, and return its close code."""
    caller = await check_session(context, subscription)
    await websocket.send_json({"type": "ready"})
    while True:
        with suppress(TimeoutError):
            await asyncio.wait_for(subscription.is_pending.wait(), PING_INTERVAL_SECONDS)
        if context.clock() >= caller.session_expires_at:
            caller = await check_session(context, subscription)
        if subscription.close_code is not None:
            return subscription.close_code
        if resources := subscription.take_resources():
            await websocket.send_text(InvalidationEvent(resources=resources).model_dump_json())
        else:
            await websocket.send_json({"type": "ping"})


async def serve_socket(websocket: WebSocket, context: AppContext) -> int:
    hub = context.event_hub
    async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
        claims = await receive_claims(websocket, context)
        await hub.is_listening.wait()
    # Subscribing before the session check leaves no gap in which a revocation is missed.
    with hub.subscribe(user_id=claims.user_id, session_id=claims.session_id) as subscription:
        watcher = asyncio.create_task(watch_for_disconnect(websocket, subscription))
        try:
            return await send_events(websocket, context, subscription)
        finally:
            watcher.cancel()


@router.websocket("/events")
async def stream_events(websocket: WebSocket, context: Context) -> None:
    """Stream invalidation events. The first client message is {"token": accessToken}."""
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            close_code = await serve_socket(websocket, context)
        except (UnauthorizedError, ValidationError):
            close_code = WS_4401_UNAUTHORIZED
        except (TimeoutError, sqlalchemy_errors.OperationalError, sqlalchemy_errors.TimeoutError):
            # Not 4401: the client signs out on that code, and the session may be valid.
            close_code = WS_1012_SERVICE_RESTART
        if close_code != WS_1000_NORMAL_CLOSURE:
            await websocket.close(close_code)

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.websockets import WebSocketState
from pydantic import BaseModel, ValidationError

from fanlight.database import OUTAGE_ERRORS
from fanlight.errors import DomainError, InvalidInputError
from fanlight.routers.dependencies import AppResources, Resources, authenticate_token
from fanlight.services.auth_sessions import Caller
from fanlight.services.realtime.events import PONG_MESSAGE, READY_MESSAGE
from fanlight.services.realtime.hub import Subscriber

router = APIRouter()

AUTHENTICATION_TIMEOUT_SECONDS = 10
# Each heartbeat checks the token, so a socket without any must not outlive that token.
HEARTBEAT_TIMEOUT_SECONDS = 3_600
CLOSE_TIMEOUT_SECONDS = 5


class AuthenticationMessage(BaseModel):
    token: str


@router.websocket("/realtime")
async def handle_socket(websocket: WebSocket, resources: AppResources) -> None:
    await websocket.accept()
    # The device syncs after a close, and that request tells it why it was refused.
    close_code = status.WS_1008_POLICY_VIOLATION
    try:
        await serve_socket(websocket, resources)
    except* (WebSocketDisconnect, DomainError, ValidationError, TimeoutError):
        pass
    except* OUTAGE_ERRORS:
        close_code = status.WS_1013_TRY_AGAIN_LATER
    await close_socket(websocket, close_code)


async def serve_socket(websocket: WebSocket, resources: Resources) -> None:
    message = await receive_text(websocket, timeout_seconds=AUTHENTICATION_TIMEOUT_SECONDS)
    token = AuthenticationMessage.model_validate_json(message).token
    caller = await authenticate_socket(token, resources)

    with resources.hub.join_room(
        agency_id=caller.require_member().agency_id, auth_session_id=caller.auth_session.id
    ) as subscriber:
        # A revocation that was published before the socket joined its room did not reach it.
        await authenticate_socket(token, resources)
        await websocket.send_text(READY_MESSAGE)
        async with asyncio.TaskGroup() as tasks:
            sender = tasks.create_task(send_messages(websocket, subscriber))
            receiver = tasks.create_task(answer_heartbeats(websocket, subscriber, token, resources))
            await subscriber.disconnect_requested.wait()
            sender.cancel()
            receiver.cancel()


async def receive_text(websocket: WebSocket, *, timeout_seconds: float) -> str:
    """Unlike `WebSocket.receive_text`, refuse a binary frame instead of raising `KeyError`."""
    async with asyncio.timeout(timeout_seconds):
        message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    text: str | None = message.get("text")
    if text is None:
        raise InvalidInputError("the socket accepts only text frames")
    return text


async def close_socket(websocket: WebSocket, close_code: int) -> None:
    if WebSocketState.DISCONNECTED not in (websocket.client_state, websocket.application_state):
        # The close frame waits behind everything that a slow consumer has not read.
        with suppress(WebSocketDisconnect, TimeoutError):
            await asyncio.wait_for(websocket.close(close_code), CLOSE_TIMEOUT_SECONDS)


async def authenticate_socket(token: str, resources: Resources) -> Caller:
    async with resources.session_factory() as session:
        return await authenticate_token(session, token=token, settings=resources.settings)


async def send_messages(websocket: WebSocket, subscriber: Subscriber) -> None:
    while True:
        await websocket.send_text(await subscriber.messages.get())


async def answer_heartbeats(
    websocket: WebSocket, subscriber: Subscriber, token: str, resources: Resources
) -> None:
    """Treat each further message as a heartbeat, which also advances `last_seen_at`."""
    while True:
        await receive_text(websocket, timeout_seconds=HEARTBEAT_TIMEOUT_SECONDS)
        await authenticate_socket(token, resources)
        subscriber.enqueue_message(PONG_MESSAGE)

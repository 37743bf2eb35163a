import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import BaseModel, ValidationError

from fanlight.errors import DomainError
from fanlight.routers.dependencies import AppResources, Resources, authenticate_token
from fanlight.services.auth_sessions import Caller
from fanlight.services.realtime.hub import Subscriber

router = APIRouter()

AUTHENTICATION_TIMEOUT_SECONDS = 10
READY_MESSAGE = '{"event":"ready"}'
PONG_MESSAGE = '{"event":"pong"}'


class AuthenticationMessage(BaseModel):
    token: str


@router.websocket("/realtime")
async def handle_socket(websocket: WebSocket, resources: AppResources) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        # The device syncs after a close, and that request tells it why it was refused.
        with suppress(DomainError, ValidationError, TimeoutError):
            await serve_socket(websocket, resources)
        await websocket.close(status.WS_1008_POLICY_VIOLATION)


async def serve_socket(websocket: WebSocket, resources: Resources) -> None:
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        token = AuthenticationMessage.model_validate_json(await websocket.receive_text()).token
    caller = await authenticate_socket(token, resources)

    with resources.hub.join_room(
        agency_id=caller.require_member().agency_id, auth_session_id=caller.auth_session.id
    ) as subscriber:
        # A revocation that was published before the socket joined its room did not reach it.
        await authenticate_socket(token, resources)
        await websocket.send_text(READY_MESSAGE)
        tasks = [
            asyncio.create_task(send_messages(websocket, subscriber)),
            asyncio.create_task(answer_heartbeats(websocket, subscriber, token, resources)),
            asyncio.create_task(subscriber.disconnect_requested.wait()),
        ]
        try:
            finished_tasks, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
            await asyncio.gather(*finished_tasks)
        finally:
            for task in tasks:
                task.cancel()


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
        await websocket.receive_text()
        await authenticate_socket(token, resources)
        subscriber.enqueue_message(PONG_MESSAGE)

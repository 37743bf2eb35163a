import asyncio
import json
from contextlib import asynccontextmanager

from websockets.asyncio.client import connect

from tests.support.waiting import TIMEOUT_SECONDS


@asynccontextmanager
async def connect_socket(client, params=None):
    url = client.base_url.copy_with(scheme="ws", path="/realtime", params=params)
    async with (
        asyncio.timeout(TIMEOUT_SECONDS),
        connect(str(url), proxy=None, compression=None, max_queue=None) as socket,
    ):
        yield socket


@asynccontextmanager
async def open_socket(client, params=None):
    """Yield a socket that has authenticated as `client`."""
    async with connect_socket(client, params) as socket:
        await socket.send(json.dumps({"token": client.token}))
        assert await receive_event(socket) == {"event": "ready"}
        yield socket


async def receive_event(socket):
    return json.loads(await socket.recv())


async def receive_events(socket, event_count):
    return [await receive_event(socket) for _ in range(event_count)]


async def wait_for_close_code(socket):
    await socket.wait_closed()
    return socket.close_code

import asyncio
import socket
from contextlib import asynccontextmanager

import uvicorn

from dev.settings import DevSettings
from fanlight.application import create_app
from fanlight.gateways import Gateways
from fanlight.gateways.photo_storage import DiskPhotoStorage


@asynccontextmanager
async def serve_app(app):
    """Serve `app` on a free loopback port, and yield its base URL."""
    with socket.create_server(("127.0.0.1", 0)) as listening_socket:
        listening_socket.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        server = uvicorn.Server(uvicorn.Config(app, log_config=None, access_log=False))
        server_task = asyncio.create_task(server.serve([listening_socket]))
        try:
            yield f"http://127.0.0.1:{listening_socket.getsockname()[1]}"
        finally:
            server.should_exit = True
            await server_task


def serve_database(database_url, photo_directory, **overrides):
    """Like `serve_app`, for a new app on `database_url` with the settings in `overrides`."""
    settings = DevSettings(database_url=database_url, **overrides)
    return serve_app(create_app(settings, Gateways(DiskPhotoStorage(photo_directory))))

import pytest

from tests.support.api_client import open_admin_client
from tests.support.live_server import serve_database
from tests.support.processes import start_server_process


@pytest.fixture
async def server(private_database_url, tmp_path):
    async with start_server_process(private_database_url, tmp_path / "photos") as server:
        yield server


@pytest.fixture
async def client(server):
    async with open_admin_client(server.base_url) as client:
        yield client


@pytest.fixture
async def private_client(private_database_url, tmp_path):
    """Like `client`, on an in-process server, which starts faster but has no log or signals."""
    async with (
        serve_database(private_database_url, tmp_path / "photos") as base_url,
        open_admin_client(base_url) as client,
    ):
        yield client

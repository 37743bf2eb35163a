import pytest

from tests.support.api_client import ApiClient
from tests.support.processes import start_server_process


@pytest.fixture
async def server(private_database_url, tmp_path):
    async with start_server_process(private_database_url, tmp_path / "photos") as server:
        yield server


@pytest.fixture
async def client(server):
    async with ApiClient(server.base_url) as client:
        await client.register_account("Priya Shah")
        await client.create_agency("Test Lettings")
        yield client

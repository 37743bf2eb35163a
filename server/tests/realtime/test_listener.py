"""Each test has its own database, so that it controls every listener on it."""

from contextlib import asynccontextmanager

import pytest

from fanlight.application import create_app
from tests.support.api_client import ApiClient
from tests.support.live_server import serve_app
from tests.support.records import TASK
from tests.support.sockets import open_socket, receive_event, wait_for_close_code
from tests.support.waiting import wait_until

LISTENERS = """
    pg_stat_activity
    WHERE datname = current_database() AND application_name = 'fanlight_listener' AND query <> ''
"""


@pytest.fixture
def start_worker(settings, gateways, private_database_url, private_connection):
    def count_listeners():
        return private_connection.execute(f"SELECT FROM {LISTENERS}").rowcount

    @asynccontextmanager
    async def serve_worker():
        expected_count = count_listeners() + 1
        app = create_app(
            settings.model_copy(update={"database_url": private_database_url}), gateways
        )
        async with serve_app(app) as base_url, ApiClient(base_url) as client:
            await wait_until(lambda: count_listeners() == expected_count)
            yield client

    return serve_worker


@pytest.fixture
async def client(start_worker):
    async with start_worker() as client:
        await client.register_account()
        await client.create_agency()
        yield client


@pytest.fixture
async def second_worker_client(start_worker, client):
    async with start_worker() as second_client:
        await second_client.sign_in(client.email)
        yield second_client


def terminate_listeners(private_connection):
    private_connection.execute(f"SELECT pg_terminate_backend(pid) FROM {LISTENERS}")


async def test_change_reaches_the_sockets_of_both_workers(client, second_worker_client):
    async with open_socket(client) as socket, open_socket(second_worker_client) as second_socket:
        await client.insert_record("tasks", TASK)

        assert (await receive_event(socket))["record"]["title"] == "Collect keys"
        assert (await receive_event(second_socket))["record"]["title"] == "Collect keys"


async def test_revocation_closes_a_socket_on_another_worker(client, second_worker_client):
    async with open_socket(second_worker_client) as socket:
        await client.post("/auth/logout", headers=second_worker_client.headers)

        assert await wait_for_close_code(socket) == 1008


async def test_reconnected_listener_sends_sync_required_and_resumes(client, private_connection):
    async with open_socket(client) as socket:
        terminate_listeners(private_connection)

        assert await receive_event(socket) == {"event": "sync:required"}
        await client.insert_record("tasks", TASK)
        assert (await receive_event(socket))["record"]["title"] == "Collect keys"


async def test_reconnected_listener_applies_a_missed_revocation(client, private_connection):
    async with open_socket(client) as socket:
        private_connection.execute("UPDATE auth_sessions SET revocation_reason = 'device_revoked'")

        terminate_listeners(private_connection)

        assert await wait_for_close_code(socket) == 1008

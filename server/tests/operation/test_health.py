import json

import pytest
from psycopg import sql

from dev.databases import connect_to_server
from fanlight.services import health
from tests.support.api_client import get_error
from tests.support.sockets import connect_socket, wait_for_close_code


@pytest.fixture
def set_database_available(private_database_url, private_connection):
    database_name = private_connection.info.dbname
    with connect_to_server(private_database_url) as connection:

        def set_available(is_available):
            statement = sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
            connection.execute(statement.format(sql.Identifier(database_name), is_available))
            connection.execute(
                "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity "
                "WHERE datname = %s AND backend_type = 'client backend'",
                [database_name],
            )

        yield set_available


@pytest.mark.parametrize("method", ["GET", "HEAD"])
async def test_health_needs_no_token(anonymous_client, method):
    assert (await anonymous_client.request(method, "/health")).status_code == 200


async def test_outdated_database_is_unhealthy(anonymous_client, private_connection, monkeypatch):
    revisions = private_connection.execute("SELECT version_num FROM alembic_version").fetchone()
    monkeypatch.setattr(health, "list_outdated_revisions", lambda: revisions)

    assert get_error(await anonymous_client.get("/health")) == (503, "migration_required")


async def test_unmigrated_database_is_unhealthy(private_client, private_connection):
    private_connection.execute("DROP TABLE alembic_version")

    assert get_error(await private_client.get("/health")) == (503, "migration_required")


async def test_database_of_a_newer_release_is_healthy(private_client, private_connection):
    private_connection.execute("UPDATE alembic_version SET version_num = 'newer'")

    assert (await private_client.get("/health")).status_code == 200


async def test_server_is_unhealthy_only_during_a_database_outage(
    private_client, set_database_available
):
    set_database_available(False)
    assert get_error(await private_client.get("/health")) == (503, "service_unavailable")

    set_database_available(True)
    assert (await private_client.get("/health")).status_code == 200


async def test_socket_is_told_to_retry_during_a_database_outage(
    private_client, set_database_available
):
    set_database_available(False)

    async with connect_socket(private_client) as socket:
        await socket.send(json.dumps({"token": private_client.token}))

        assert await wait_for_close_code(socket) == 1013

import asyncio

from tests.support.api_client import build_insert
from tests.support.records import TASK, list_outcomes
from tests.support.sockets import connect_socket, open_socket, wait_for_close_code
from tests.support.waiting import wait_for_blocked_transaction, wait_until


async def test_sigterm_closes_sockets_and_exits_without_an_error(server, client):
    async with open_socket(client) as socket, connect_socket(client) as unauthenticated_socket:
        log = await server.stop_and_read_log()

        assert await wait_for_close_code(socket) == 1012
        assert await wait_for_close_code(unauthenticated_socket) == 1012

    assert {entry["level"] for entry in log} == {"INFO"}
    assert log[-2]["message"] == "Application shutdown complete."


async def test_sigterm_lets_a_running_request_commit(
    server, client, private_database_url, private_connection
):
    with private_connection.transaction():
        private_connection.execute("SELECT FROM agencies FOR UPDATE")
        request = asyncio.create_task(client.post_changes(build_insert("tasks", TASK)))
        await wait_for_blocked_transaction(private_database_url)

        server.process.terminate()
        await wait_until(lambda: "Waiting for connections" in server.log_path.read_text())

    assert list_outcomes(await request) == [("applied", None)]
    await server.wait_for_exit()
    assert private_connection.execute("SELECT title FROM tasks").fetchall() == [("Collect keys",)]

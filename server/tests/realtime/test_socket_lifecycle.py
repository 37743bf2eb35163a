import json
from uuid import UUID

import pytest

from fanlight.routers import realtime
from tests.support.accounts import post_password_change, revoke_other_device
from tests.support.sockets import connect_socket, open_socket, receive_event, wait_for_close_code
from tests.support.waiting import wait_until


@pytest.fixture
def hub(app):
    return app.state.resources.hub


async def send_heartbeat(socket):
    await socket.send('{"event":"ping"}')
    return await receive_event(socket)


def list_socket_log_levels(caplog):
    requests = [record for record in caplog.records if record.message == "request"]
    return {record.levelname for record in requests if record.fields["route"] == "/realtime"}


async def broadcast_until_a_disconnect(hub, *, agency_id, reading_socket):
    auth_session_ids = hub.list_auth_session_ids()
    while hub.list_auth_session_ids() == auth_session_ids:
        hub.send_to_room(UUID(agency_id), "x" * 20_000)
        await reading_socket.recv()


@pytest.mark.parametrize(
    "message",
    ["", "hello", "[]", "{}", '{"token":7}', '{"token":"é"}', '{"token":"\\ud800"}', b"\x00\xff"],
)
async def test_invalid_first_message_closes_the_socket(anonymous_client, message):
    async with connect_socket(anonymous_client) as socket:
        await socket.send(message)

        assert await wait_for_close_code(socket) == 1008


async def test_socket_without_a_first_message_is_closed(anonymous_client, monkeypatch):
    monkeypatch.setattr(realtime, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    async with connect_socket(anonymous_client) as socket:
        assert await wait_for_close_code(socket) == 1008


async def test_socket_without_heartbeats_is_closed(admin_client, monkeypatch):
    monkeypatch.setattr(realtime, "HEARTBEAT_TIMEOUT_SECONDS", 0)

    async with open_socket(admin_client) as socket:
        assert await wait_for_close_code(socket) == 1008


async def test_account_without_an_agency_is_refused(anonymous_client):
    await anonymous_client.register_account()

    async with connect_socket(anonymous_client) as socket:
        await socket.send(json.dumps({"token": anonymous_client.token}))

        assert await wait_for_close_code(socket) == 1008


async def test_revoked_token_is_refused(admin_client):
    await admin_client.post("/auth/logout")

    async with connect_socket(admin_client) as socket:
        await socket.send(json.dumps({"token": admin_client.token}))

        assert await wait_for_close_code(socket) == 1008


async def test_binary_frame_closes_an_open_socket(admin_client):
    async with open_socket(admin_client) as socket:
        await socket.send(b"\x00\xff")

        assert await wait_for_close_code(socket) == 1008


async def test_heartbeat_is_answered(admin_client):
    async with open_socket(admin_client) as socket:
        assert await send_heartbeat(socket) == {"event": "pong"}


async def test_sign_out_closes_only_its_own_socket(admin_client, negotiator_client):
    async with open_socket(admin_client) as other_socket, open_socket(negotiator_client) as socket:
        await negotiator_client.post("/auth/logout")

        assert await wait_for_close_code(socket) == 1008
        assert await send_heartbeat(other_socket) == {"event": "pong"}


async def test_removal_closes_the_members_socket(admin_client, negotiator_client):
    async with open_socket(negotiator_client) as socket:
        await admin_client.delete(f"/members/{negotiator_client.member_id}")

        assert await wait_for_close_code(socket) == 1008


@pytest.mark.parametrize("revoke_token", [revoke_other_device, post_password_change])
async def test_revocation_from_another_device_closes_the_socket(
    create_client, admin_client, revoke_token
):
    second_device = await create_client()
    await second_device.sign_in(admin_client.email)

    async with open_socket(second_device) as socket:
        await revoke_token(admin_client)

        assert await wait_for_close_code(socket) == 1008


async def test_slow_consumer_is_disconnected_without_affecting_a_colleague(
    hub, admin_client, negotiator_client
):
    async with open_socket(admin_client) as socket, open_socket(negotiator_client) as slow_socket:
        slow_socket.transport.pause_reading()

        await broadcast_until_a_disconnect(
            hub, agency_id=admin_client.agency_id, reading_socket=socket
        )

        slow_socket.transport.resume_reading()
        assert await wait_for_close_code(slow_socket) == 1008
        assert await send_heartbeat(socket) == {"event": "pong"}


async def test_dropped_connection_leaves_its_room_without_an_error(hub, admin_client, caplog):
    caplog.set_level("INFO", logger="fanlight.request_logging")
    async with open_socket(admin_client) as socket:
        socket.transport.abort()

    await wait_until(lambda: not hub.has_room(UUID(admin_client.agency_id)))

    assert await wait_until(lambda: list_socket_log_levels(caplog)) == {"INFO"}

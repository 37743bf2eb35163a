"""An admin who is removed after authentication, but before the agency lock, changes nothing."""

import asyncio
from uuid import UUID

import pytest

from fanlight.services.members import remove_member
from tests.support.api_client import get_error
from tests.support.files import import_file, post_import
from tests.support.records import PERSON, list_values
from tests.support.waiting import wait_for_blocked_transaction


@pytest.fixture
def send_during_removal(settings, session_factory, second_admin_client):
    agency_id, member_id = UUID(second_admin_client.agency_id), UUID(second_admin_client.member_id)

    async def send_request(request):
        async with session_factory.begin() as session:
            await remove_member(
                session, agency_id=agency_id, author_id=member_id, member_id=member_id
            )
            request_task = asyncio.create_task(request)
            await wait_for_blocked_transaction(settings.database_url)
        return await request_task

    return send_request


async def test_import_adds_nobody(admin_client, second_admin_client, send_during_removal):
    response = await send_during_removal(post_import(second_admin_client, "people", "Name\nAnn\n"))

    assert get_error(response) == (403, "member_removed")
    assert await admin_client.list_records("people") == []


async def test_undo_deletes_nobody(admin_client, second_admin_client, send_during_removal):
    import_id = (await import_file(admin_client, "people", "Name\nAnn\n"))["import_id"]

    response = await send_during_removal(second_admin_client.post(f"/imports/{import_id}/undo"))

    assert get_error(response) == (403, "member_removed")
    assert await list_values(admin_client, "people", "deleted") == [False]


async def test_erasure_blanks_nobody(admin_client, second_admin_client, send_during_removal):
    person = await admin_client.insert_record("people", PERSON)

    response = await send_during_removal(second_admin_client.post(f"/people/{person['id']}/erase"))

    assert get_error(response) == (403, "member_removed")
    assert await list_values(admin_client, "people", "last_name") == ["Reed"]

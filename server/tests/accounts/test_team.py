import asyncio
from datetime import UTC, datetime
from uuid import UUID

import pytest

from fanlight.errors import AdminRequiredError, MemberRemovedError
from fanlight.services.members import lock_agency_as_admin
from tests.support.accounts import set_role
from tests.support.api_client import get_error
from tests.support.records import get_record


async def test_team_lists_members_by_name_with_their_roles(admin_client, negotiator_client):
    team = (await admin_client.get("/members")).json()

    assert [(member["display_name"], member["role"]) for member in team] == [
        ("Megan Cole", "negotiator"),
        ("Priya Shah", "admin"),
    ]


async def test_team_omits_a_removed_member(admin_client, negotiator_client):
    await admin_client.delete(f"/members/{negotiator_client.member_id}")

    [member] = (await admin_client.get("/members")).json()

    assert member["display_name"] == "Priya Shah"


async def get_sync_ages_in_days(client):
    return [
        (datetime.now(UTC) - datetime.fromisoformat(member["last_synced_at"])).days
        for member in (await client.get("/members")).json()
    ]


async def test_last_sync_time_is_per_member(admin_client, negotiator_client, backdate_last_seen):
    await backdate_last_seen(negotiator_client, days=3)

    assert await get_sync_ages_in_days(admin_client) == [3, 0]


async def test_last_sync_time_is_that_of_the_latest_device(
    admin_client, negotiator_client, sign_in_device, backdate_last_seen
):
    tablet = await sign_in_device(negotiator_client)
    await backdate_last_seen(negotiator_client, days=3)

    await tablet.get("/sync")

    assert await get_sync_ages_in_days(admin_client) == [0, 0]


async def test_role_change_is_synced(admin_client, negotiator_client):
    await set_role(admin_client, negotiator_client.member_id, "valuer")

    member = await get_record(negotiator_client, "members", negotiator_client.member_id)
    assert member["role"] == "valuer"


async def test_unknown_role_is_rejected(admin_client):
    response = await set_role(admin_client, admin_client.member_id, "owner")

    assert get_error(response) == (422, "invalid_input")


@pytest.mark.parametrize(
    ("method", "path"),
    [("PATCH", "/members/{id}"), ("DELETE", "/members/{id}"), ("DELETE", "/me/membership")],
)
async def test_only_admin_must_remain(admin_client, negotiator_client, method, path):
    url = path.format(id=admin_client.member_id)

    response = await admin_client.request(method, url, json={"role": "valuer"})

    assert get_error(response) == (409, "last_admin")


async def test_one_of_two_concurrent_mutual_demotions_succeeds(admin_client, second_admin_client):
    await asyncio.gather(
        set_role(admin_client, second_admin_client.member_id, "valuer"),
        set_role(second_admin_client, admin_client.member_id, "valuer"),
    )

    members = await admin_client.list_records("members")
    assert sorted(member["role"] for member in members) == ["admin", "valuer"]


async def test_one_of_two_concurrent_mutual_removals_succeeds(admin_client, second_admin_client):
    responses = await asyncio.gather(
        admin_client.delete(f"/members/{second_admin_client.member_id}"),
        second_admin_client.delete(f"/members/{admin_client.member_id}"),
    )

    assert sorted(response.status_code for response in responses) == [204, 403]


async def test_one_of_two_concurrently_leaving_admins_remains(admin_client, second_admin_client):
    responses = await asyncio.gather(
        admin_client.delete("/me/membership"), second_admin_client.delete("/me/membership")
    )

    assert sorted(response.status_code for response in responses) == [204, 409]


@pytest.mark.parametrize(
    ("method", "expected_error"), [("PATCH", AdminRequiredError), ("DELETE", MemberRemovedError)]
)
async def test_admin_role_is_checked_again_under_the_agency_lock(
    admin_client, second_admin_client, session_factory, method, expected_error
):
    agency_id, admin_id = UUID(admin_client.agency_id), UUID(admin_client.member_id)
    await second_admin_client.request(method, f"/members/{admin_id}", json={"role": "valuer"})

    async with session_factory() as session:
        with pytest.raises(expected_error):
            await lock_agency_as_admin(session, agency_id=agency_id, admin_id=admin_id)

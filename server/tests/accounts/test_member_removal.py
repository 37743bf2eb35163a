import pytest

from tests.support.accounts import post_password_change
from tests.support.api_client import build_insert, get_error
from tests.support.records import get_record


@pytest.fixture
async def removed_client(admin_client, negotiator_client):
    (await admin_client.delete(f"/members/{negotiator_client.member_id}")).raise_for_status()
    return negotiator_client


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/me"),
        ("GET", "/sync"),
        ("POST", "/changes"),
        ("POST", "/agencies/join"),
        ("GET", "/members"),
        ("POST", "/auth/logout"),
    ],
)
async def test_removed_token_gives_member_removed(removed_client, method, path):
    assert get_error(await removed_client.request(method, path)) == (403, "member_removed")


async def test_removal_takes_precedence_over_expiry(removed_client, backdate_last_seen):
    await backdate_last_seen(removed_client, days=31)

    assert get_error(await removed_client.get("/sync")) == (403, "member_removed")


async def test_leaving_marks_an_already_revoked_token(negotiator_client, sign_in_device):
    tablet = await sign_in_device(negotiator_client)
    await post_password_change(negotiator_client)

    await negotiator_client.delete("/me/membership")

    assert get_error(await tablet.get("/sync")) == (403, "member_removed")


async def test_password_change_keeps_member_removed(removed_client, sign_in_device):
    await post_password_change(await sign_in_device(removed_client))

    assert get_error(await removed_client.get("/sync")) == (403, "member_removed")


async def test_removed_member_keeps_the_name_for_history(admin_client, removed_client):
    member = await get_record(admin_client, "members", removed_client.member_id)

    assert (member["display_name"], member["deleted"]) == ("Megan Cole", True)


async def test_removal_invalidates_the_invite_code(admin_client, removed_client, sign_in_device):
    new_phone = await sign_in_device(removed_client)

    body = {"invite_code": admin_client.invite_code}
    response = await new_phone.post("/agencies/join", json=body)

    assert get_error(response) == (404, "invalid_invite_code")


async def test_removed_member_sees_only_the_next_agency(
    removed_client, other_agency_client, sign_in_device
):
    new_phone = await sign_in_device(removed_client)

    await new_phone.join_agency(other_agency_client.invite_code)

    members = await new_phone.list_records("members")
    assert sorted(member["display_name"] for member in members) == ["Megan Cole", "Rhys Morgan"]


async def test_old_device_cannot_send_its_queue_to_the_next_agency(
    removed_client, other_agency_client, sign_in_device
):
    new_phone = await sign_in_device(removed_client)
    await new_phone.join_agency(other_agency_client.invite_code)

    response = await removed_client.post_changes(build_insert("tasks", {"title": "Call vendor"}))

    assert get_error(response) == (403, "member_removed")
    assert await other_agency_client.list_records("tasks") == []


async def test_removed_admin_rejoins_as_a_negotiator(
    admin_client, second_admin_client, sign_in_device
):
    await admin_client.delete(f"/members/{second_admin_client.member_id}")
    new_phone = await sign_in_device(second_admin_client)

    await new_phone.join_agency((await admin_client.get("/me")).json()["agency"]["invite_code"])

    member = await get_record(admin_client, "members", second_admin_client.member_id)
    assert (member["role"], member["deleted"], member["deleted_at"]) == ("negotiator", False, None)

from fanlight.services.agency_deletion import purge_deleted_agencies
from tests.support.accounts import post_login
from tests.support.api_client import PASSWORD, build_update, get_error
from tests.support.photos import Gallery
from tests.support.records import get_record, get_relative_time, insert_appointment


async def post_deletion(client, **overrides):
    return await client.post("/me/deletion", json={"password": PASSWORD, **overrides})


async def test_deleted_account_cannot_sign_in(account_client, request_reset_code):
    await request_reset_code(account_client.email)

    await post_deletion(account_client)

    response = await post_login(account_client, account_client.email)
    assert get_error(response) == (401, "invalid_credentials")


async def test_email_of_a_deleted_account_can_register_again(negotiator_client):
    await post_deletion(negotiator_client)

    await negotiator_client.register_account()

    assert (await negotiator_client.get("/me")).json()["agency"] is None


async def test_wrong_password_deletes_nothing(account_client):
    response = await post_deletion(account_client, password="wrong password")

    assert get_error(response) == (403, "wrong_password")
    assert (await account_client.get("/me")).status_code == 200


async def test_other_device_of_a_deleted_account_gives_member_removed(
    negotiator_client, sign_in_device
):
    tablet = await sign_in_device(negotiator_client)

    await post_deletion(negotiator_client)

    assert get_error(await tablet.get("/sync")) == (403, "member_removed")


async def test_deletion_reassigns_open_work(second_admin_client, negotiator_client):
    await negotiator_client.insert_record("tasks", {"title": "Collect keys"})

    await post_deletion(negotiator_client, successor_id=second_admin_client.member_id)

    [task] = await second_admin_client.list_records("tasks")
    assert task["assignee_id"] == second_admin_client.member_id


async def test_agency_keeps_only_the_name_of_a_deleted_account(admin_client, negotiator_client):
    member = await get_record(admin_client, "members", negotiator_client.member_id)
    await negotiator_client.send_change(build_update("members", member, {"phone": "07700 900123"}))

    await post_deletion(negotiator_client)

    member = await get_record(admin_client, "members", negotiator_client.member_id)
    assert (member["display_name"], member["email"], member["phone"]) == ("Megan Cole", "", None)


async def test_deletion_erases_the_email_in_a_former_agency(
    admin_client, negotiator_client, sign_in_device
):
    await negotiator_client.delete("/me/membership")

    await post_deletion(await sign_in_device(negotiator_client))

    assert (await get_record(admin_client, "members", negotiator_client.member_id))["email"] == ""


async def test_only_admin_of_a_team_cannot_delete_the_account(admin_client, negotiator_client):
    response = await post_deletion(admin_client, delete_agency=True)

    assert get_error(response) == (409, "last_admin")
    assert len(await admin_client.list_records("members")) == 2


async def test_sole_member_must_confirm_the_deletion_of_the_agency(admin_client):
    assert get_error(await post_deletion(admin_client)) == (409, "sole_member")
    assert (await admin_client.get("/sync")).status_code == 200


async def test_deleted_agency_cannot_be_joined(admin_client, account_client):
    await post_deletion(admin_client, delete_agency=True)

    body = {"invite_code": admin_client.invite_code}
    response = await account_client.post("/agencies/join", json=body)

    assert get_error(response) == (404, "invalid_invite_code")


async def test_purge_deletes_the_records_and_photo_files_of_a_deleted_agency(
    admin_client, settings, session_factory, gateways, execute_sql
):
    house = await admin_client.insert_record(
        "properties", {"address_line": "9 Prior Lane", "postcode": "BA2 8QG"}
    )
    await insert_appointment(admin_client, get_relative_time(days=1), property_id=house["id"])
    await Gallery(admin_client, house["id"]).add_photo()
    await post_deletion(admin_client, delete_agency=True)

    await purge_deleted_agencies(session_factory, gateways.photo_storage)

    agency_count = await execute_sql(
        "SELECT count(*) FROM agencies WHERE id::text = :id", id=admin_client.agency_id
    )
    assert agency_count.scalar_one() == 0
    assert list((settings.photo_directory / admin_client.agency_id).iterdir()) == []
    assert get_error(await admin_client.get("/sync")) == (403, "member_removed")


async def test_purge_keeps_the_records_of_other_agencies(
    admin_client, other_agency_client, session_factory, gateways
):
    task = await other_agency_client.insert_record("tasks", {"title": "Collect keys"})
    (await post_deletion(admin_client, delete_agency=True)).raise_for_status()

    await purge_deleted_agencies(session_factory, gateways.photo_storage)

    assert (await get_record(other_agency_client, "tasks", task["id"]))["title"] == "Collect keys"

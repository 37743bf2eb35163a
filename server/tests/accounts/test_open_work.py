import pytest

from tests.support.api_client import build_insert, build_update, get_error
from tests.support.records import PERSON, erase_person, get_relative_time, insert_appointment
from tests.support.sockets import open_socket, receive_events


async def insert_deal(client, *, applicant_id, stage):
    house = await client.insert_record(
        "properties", {"address_line": "9 Prior Lane", "postcode": "BA2 8QG"}
    )
    payload = {"property_id": house["id"], "applicant_id": applicant_id, "stage": stage}
    await client.insert_record("deals", payload)


@pytest.fixture
async def leaver_client(negotiator_client):
    """A negotiator with one open record in each assignable table."""
    person = await negotiator_client.insert_record("people", {"first_name": "Ann"})
    await negotiator_client.insert_record("tasks", {"title": "Collect keys"})
    await insert_appointment(negotiator_client, get_relative_time(days=1))
    await insert_deal(negotiator_client, applicant_id=person["id"], stage="offer")
    return negotiator_client


async def list_assigned_ids(client, **params):
    tables = (await client.get("/sync", params=params)).json()["tables"]
    records = tables["appointments"] + tables["deals"] + tables["tasks"]
    owner_ids = [person["owner_id"] for person in tables["people"]]
    return [record["assignee_id"] for record in records] + owner_ids


async def get_open_work(client, leaver_client):
    return (await client.get(f"/members/{leaver_client.member_id}/open-work")).json()


@pytest.mark.parametrize("table", ["appointments", "deals", "tasks", "people"])
async def test_open_work_lists_the_records_of_each_table(admin_client, leaver_client, table):
    [record] = await admin_client.list_records(table)

    open_work = await get_open_work(admin_client, leaver_client)

    assert open_work[table] == {"count": 1, "first_ids": [record["id"]]}


async def test_open_work_lists_the_soonest_appointment_first(admin_client, negotiator_client):
    later = await insert_appointment(negotiator_client, get_relative_time(days=2))
    sooner = await insert_appointment(negotiator_client, get_relative_time(days=1))

    open_work = await get_open_work(admin_client, negotiator_client)

    assert open_work["appointments"]["first_ids"] == [sooner["id"], later["id"]]


async def test_open_work_counts_every_record_but_lists_only_50(admin_client, negotiator_client):
    await negotiator_client.post_changes(
        *(build_insert("tasks", {"title": "Call"}) for _ in range(51))
    )

    tasks = (await get_open_work(admin_client, negotiator_client))["tasks"]

    assert (tasks["count"], len(tasks["first_ids"])) == (51, 50)


async def test_erased_contact_is_not_open_work(admin_client, negotiator_client):
    await erase_person(admin_client, await negotiator_client.insert_record("people", PERSON))

    open_work = await get_open_work(admin_client, negotiator_client)

    assert open_work["people"] == {"count": 0, "first_ids": []}


async def test_open_work_goes_to_the_removing_admin_by_default(second_admin_client, leaver_client):
    await second_admin_client.delete(f"/members/{leaver_client.member_id}")

    assert await list_assigned_ids(second_admin_client) == [second_admin_client.member_id] * 4


async def test_chosen_successor_receives_open_work_in_the_next_sync(
    admin_client, second_admin_client, leaver_client
):
    successor_id = second_admin_client.member_id
    cursor = (await second_admin_client.get("/sync")).json()["cursor"]

    await admin_client.delete(f"/members/{leaver_client.member_id}?successor_id={successor_id}")

    assert await list_assigned_ids(second_admin_client, since=cursor) == [successor_id] * 4


async def test_leaving_gives_open_work_to_the_first_admin(
    admin_client, second_admin_client, leaver_client
):
    await leaver_client.delete("/me/membership")

    assert await list_assigned_ids(admin_client) == [admin_client.member_id] * 4


async def test_leaver_can_choose_the_successor(second_admin_client, leaver_client):
    await leaver_client.delete(f"/me/membership?successor_id={second_admin_client.member_id}")

    assert await list_assigned_ids(second_admin_client) == [second_admin_client.member_id] * 4


async def test_closed_past_and_deleted_work_keeps_its_assignee(admin_client, negotiator_client):
    person = await negotiator_client.insert_record("people", {"first_name": "Ann"})
    await negotiator_client.insert_record("tasks", {"title": "Collect keys", "done": True})
    await insert_appointment(negotiator_client, get_relative_time(days=-1))
    await insert_appointment(negotiator_client, get_relative_time(days=1), status="cancelled")
    await insert_deal(negotiator_client, applicant_id=person["id"], stage="completed")
    await insert_deal(negotiator_client, applicant_id=person["id"], stage="fallen_through")
    await negotiator_client.send_change(build_update("people", person, {"deleted": True}))

    response = await admin_client.delete(f"/members/{negotiator_client.member_id}")

    assert response.status_code == 204
    assert await list_assigned_ids(admin_client) == [negotiator_client.member_id] * 6


async def test_each_reassigned_record_gets_a_distinct_version(admin_client, negotiator_client):
    await negotiator_client.post_changes(
        *(build_insert("tasks", {"title": "Call"}) for _ in range(300))
    )

    await admin_client.delete(f"/members/{negotiator_client.member_id}")

    tasks = await admin_client.list_records("tasks")
    assert {task["updated_by_id"] for task in tasks} == {admin_client.member_id}
    assert len({task["updated_at"] for task in tasks}) == 300


async def test_over_100_records_across_tables_send_sync_required(admin_client, negotiator_client):
    await negotiator_client.post_changes(
        build_insert("people", PERSON),
        *(build_insert("tasks", {"title": "Call"}) for _ in range(100)),
    )

    async with open_socket(admin_client) as socket:
        await admin_client.delete(f"/members/{negotiator_client.member_id}")

        first_event, second_event = await receive_events(socket, 2)

    assert (first_event, second_event["table"]) == ({"event": "sync:required"}, "members")


async def test_leaver_cannot_be_the_successor(admin_client, leaver_client):
    leaver_id = leaver_client.member_id

    response = await admin_client.delete(f"/members/{leaver_id}?successor_id={leaver_id}")

    assert get_error(response) == (422, "invalid_successor")
    assert await list_assigned_ids(leaver_client) == [leaver_id] * 4


async def test_former_member_cannot_be_the_successor(negotiator_client, second_admin_client):
    await second_admin_client.delete("/me/membership")
    url = f"/me/membership?successor_id={second_admin_client.member_id}"

    assert get_error(await negotiator_client.delete(url)) == (422, "invalid_successor")

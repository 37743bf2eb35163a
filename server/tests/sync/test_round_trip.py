import json

from websockets.asyncio.client import connect

from fanlight.models.sync import SyncPage
from tests.support.api_client import build_update


async def test_sync_page_matches_its_response_model(admin_client):
    await admin_client.insert_record("people", {"first_name": "Ann", "roles": ["vendor"]})

    page = SyncPage.model_validate_json((await admin_client.get("/sync")).content)

    assert [person.first_name for person in page.tables.people] == ["Ann"]


async def test_stage_move_writes_one_stage_change(admin_client):
    person = await admin_client.insert_record("people", {"first_name": "Ann"})
    house = await admin_client.insert_record(
        "properties", {"address_line": "9 Prior Lane", "postcode": "ba2 8qg"}
    )
    deal = await admin_client.insert_record(
        "deals", {"property_id": house["id"], "applicant_id": person["id"]}
    )

    await admin_client.send_change(build_update("deals", deal, {"stage": "offer"}))

    [stage_change] = await admin_client.list_records("stage_changes")
    assert (stage_change["from_stage"], stage_change["to_stage"]) == ("enquiry", "offer")


async def test_colleague_receives_a_change_on_the_socket(base_url, admin_client, negotiator_client):
    async with connect(f"{base_url.replace('http', 'ws')}/realtime", proxy=None) as socket:
        await socket.send(json.dumps({"token": negotiator_client.token}))
        await socket.recv()

        await admin_client.insert_record("tasks", {"title": "Collect keys"})

        event = json.loads(await socket.recv())
    assert (event["event"], event["record"]["title"]) == ("record:changed", "Collect keys")

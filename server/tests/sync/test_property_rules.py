import pytest

from tests.support.api_client import build_delete, build_insert, build_update
from tests.support.photos import Gallery
from tests.support.records import (
    PAST_TIME,
    get_outcome,
    list_outcomes,
    list_values,
    send_update,
    update_record,
)


@pytest.fixture
def gallery(admin_client, property_record):
    return Gallery(admin_client, property_record["id"])


async def test_price_edit_writes_an_activity_with_the_change_id(admin_client, property_record):
    change = build_update("properties", property_record, {"price": 295_000_00})

    await admin_client.send_change(change)

    [activity] = await admin_client.list_records("activities")
    assert (activity["id"], activity["type"]) == (change["id"], "price_change")
    assert (activity["from_price"], activity["to_price"]) == (300_000_00, 295_000_00)


async def test_edit_that_keeps_the_price_writes_no_activity(admin_client, property_record):
    await update_record(admin_client, "properties", property_record, {"price": 300_000_00})

    assert await admin_client.list_records("activities") == []


@pytest.mark.parametrize("payload", [{"deleted": True}, {"body": "Edited"}, {"type": "note"}])
async def test_price_change_activity_is_read_only(admin_client, property_record, payload):
    await update_record(admin_client, "properties", property_record, {"price": 295_000_00})
    [activity] = await admin_client.list_records("activities")

    result = await send_update(admin_client, "activities", activity, payload)

    assert get_outcome(result) == ("rejected", "permission_denied")


async def test_device_cannot_insert_a_price_change_activity(admin_client, property_record):
    payload = {"type": "price_change", "property_id": property_record["id"]}

    result = await admin_client.send_change(build_insert("activities", payload))

    assert get_outcome(result) == ("rejected", "permission_denied")


async def test_activity_needs_a_subject(admin_client):
    result = await admin_client.send_change(build_insert("activities", {"type": "note"}))

    assert get_outcome(result) == ("rejected", "invalid_input")


@pytest.mark.parametrize(
    ("interim_status", "expected_listed_at"),
    [("under_offer", "2020-06-15T12:00:00+00:00"), ("withdrawn", "2021-01-04T09:00:00+00:00")],
)
async def test_listed_at_is_when_the_property_last_came_to_market(
    admin_client, property_record, interim_status, expected_listed_at
):
    available = {"status": "available"}

    await admin_client.post_changes(
        build_update("properties", property_record, available, created_at=PAST_TIME),
        build_update("properties", property_record, {"status": interim_status}),
        build_update("properties", property_record, available, created_at="2021-01-04T09:00:00Z"),
    )

    assert await list_values(admin_client, "properties", "listed_at") == [expected_listed_at]


async def test_undo_of_a_withdrawal_restores_listed_at(admin_client, property_record):
    await update_record(admin_client, "properties", property_record, {"status": "withdrawn"})

    undo_payload = {"status": "available", "listed_at": PAST_TIME}
    record = await update_record(admin_client, "properties", property_record, undo_payload)

    assert record["listed_at"] == "2020-06-15T12:00:00Z"


async def test_photo_position_is_writable(admin_client, gallery):
    await update_record(admin_client, "photos", await gallery.add_photo(), {"position": -1})

    assert await list_values(admin_client, "photos", "position") == [-1]


@pytest.mark.parametrize("column", ["path", "property_id"])
async def test_other_photo_columns_are_not_writable(admin_client, gallery, column):
    photo = await gallery.add_photo()

    result = await send_update(admin_client, "photos", photo, {column: photo[column]})

    assert get_outcome(result) == ("rejected", "invalid_input")


async def test_photo_cannot_be_inserted_without_an_upload(admin_client):
    result = await admin_client.send_change(build_insert("photos", {"position": 0}))

    assert get_outcome(result) == ("rejected", "permission_denied")


async def test_deleted_photo_is_restored_only_below_the_limit(admin_client, gallery):
    deleted_photo = await gallery.add_photo()
    await admin_client.send_change(build_delete("photos", deleted_photo))
    photos = await gallery.add_photos(20)

    response = await admin_client.post_changes(
        build_update("photos", deleted_photo, {"deleted": False}),
        build_delete("photos", photos[0]),
        build_update("photos", deleted_photo, {"deleted": False}),
    )

    assert list_outcomes(response) == [
        ("rejected", "photo_limit"),
        ("applied", None),
        ("applied", None),
    ]

import pytest

from tests.support.api_client import build_delete, build_insert, generate_id
from tests.support.records import (
    APPOINTMENT,
    FUTURE_TIME,
    PAST_TIME,
    PAYLOAD_BUILDERS,
    PERSON,
    TASK,
    get_outcome,
    list_values,
    send_update,
    update_record,
)

ASSIGNEE_COLUMNS = [
    ("people", "owner_id"),
    ("appointments", "assignee_id"),
    ("deals", "assignee_id"),
    ("tasks", "assignee_id"),
]


async def test_update_keeps_the_fields_that_it_omits(admin_client, person):
    record = await update_record(admin_client, "people", person, {"first_name": "Anna"})

    assert (record["first_name"], record["last_name"]) == ("Anna", "Reed")


async def test_null_clears_an_optional_field(admin_client):
    person = await admin_client.insert_record("people", PERSON | {"notes": "Chain free"})

    await update_record(admin_client, "people", person, {"notes": None})

    assert await list_values(admin_client, "people", "notes") == [None]


async def test_update_is_validated_with_the_stored_fields(admin_client):
    appointment = await admin_client.insert_record("appointments", APPOINTMENT)

    result = await send_update(
        admin_client, "appointments", appointment, {"starts_at": "2020-06-15T10:00:00Z"}
    )

    assert get_outcome(result) == ("rejected", "invalid_input")


async def test_delete_keeps_the_record_and_sets_deleted_at(admin_client, task):
    record = (await admin_client.send_change(build_delete("tasks", task)))["record"]

    assert (record["title"], record["deleted"]) == ("Collect keys", True)
    assert record["deleted_at"] is not None


async def test_update_undoes_a_delete(admin_client, task):
    await admin_client.send_change(build_delete("tasks", task))

    record = await update_record(admin_client, "tasks", task, {"deleted": False})

    assert (record["deleted"], record["deleted_at"]) == (False, None)


@pytest.mark.parametrize(
    ("column", "value"),
    [
        ("id", "00000000-0000-4000-8000-000000000001"),
        ("agency_id", "00000000-0000-4000-8000-000000000001"),
        ("created_by_id", "00000000-0000-4000-8000-000000000001"),
        ("updated_by_id", "00000000-0000-4000-8000-000000000001"),
        ("created_at", FUTURE_TIME),
        ("updated_at", FUTURE_TIME),
        ("deleted_at", FUTURE_TIME),
    ],
)
async def test_payload_cannot_set_metadata(admin_client, column, value):
    inserted_task = await admin_client.insert_record("tasks", TASK | {column: value})
    updated_task = await update_record(admin_client, "tasks", inserted_task, {column: value})

    assert value not in (inserted_task[column], updated_task[column])


async def test_server_records_the_creator_and_the_editor(admin_client, negotiator_client, task):
    record = await update_record(negotiator_client, "tasks", task, {"done": True})

    assert record["created_by_id"] == admin_client.member_id
    assert record["updated_by_id"] == negotiator_client.member_id


async def test_created_at_is_the_time_of_the_offline_insert(admin_client):
    result = await admin_client.send_change(build_insert("tasks", TASK, created_at=PAST_TIME))

    assert result["record"]["created_at"] == "2020-06-15T12:00:00Z"


@pytest.mark.parametrize(
    ("notes", "expected_notes"),
    [
        ("Chain\x00 free", "Chain free"),
        ("Chain free\ud83c", "Chain free"),
        ("\udfe0Chain free", "Chain free"),
        ("Siân’s 🏠\n£450,000", "Siân’s 🏠\n£450,000"),
        ('\\u0000 "100%" :since {a,b}', '\\u0000 "100%" :since {a,b}'),
    ],
    ids=ascii,
)
async def test_only_unstorable_characters_are_removed(admin_client, notes, expected_notes):
    await admin_client.post_changes(
        build_insert("people", PERSON | {"notes": notes}),
        build_insert("tasks", {"title": "First"}),
        build_insert("tasks", {"title": "Second"}),
    )

    assert await list_values(admin_client, "people", "notes") == [expected_notes]
    assert await list_values(admin_client, "tasks", "title") == ["First", "Second"]


async def test_unstorable_characters_are_removed_from_list_items(admin_client):
    await admin_client.insert_record("people", PERSON | {"emails": ["ann\x00@example.com\ud800"]})

    assert await list_values(admin_client, "people", "emails") == [["ann@example.com"]]


@pytest.mark.parametrize("table", ["people", "properties"])
async def test_postcode_is_stored_in_uppercase(admin_client, table):
    await admin_client.insert_record(table, PAYLOAD_BUILDERS[table]({}) | {"postcode": " ba2 8qg"})

    assert await list_values(admin_client, table, "postcode") == ["BA2 8QG"]


async def test_reference_to_a_deleted_record_is_accepted(admin_client, person):
    await admin_client.send_change(build_delete("people", person))
    change = build_insert("tasks", TASK | {"link_type": "person", "link_id": person["id"]})

    assert get_outcome(await admin_client.send_change(change)) == ("applied", None)


async def test_link_id_must_be_in_the_table_of_link_type(admin_client, person):
    change = build_insert("tasks", TASK | {"link_type": "deal", "link_id": person["id"]})

    assert get_outcome(await admin_client.send_change(change)) == ("rejected", "invalid_reference")


async def test_every_item_of_person_ids_must_exist(admin_client, person):
    payload = APPOINTMENT | {"person_ids": [person["id"], generate_id()]}

    result = await admin_client.send_change(build_insert("appointments", payload))

    assert get_outcome(result) == ("rejected", "invalid_reference")


@pytest.mark.parametrize(("table", "column"), ASSIGNEE_COLUMNS)
async def test_item_assigned_to_a_removed_member_goes_to_its_author(
    admin_client, negotiator_client, records, table, column
):
    await admin_client.delete(f"/members/{negotiator_client.member_id}")
    payload = PAYLOAD_BUILDERS[table](records) | {column: negotiator_client.member_id}

    record = await admin_client.insert_record(table, payload)

    assert record[column] == admin_client.member_id


@pytest.mark.parametrize(
    ("table", "column", "closed_fields", "open_fields"),
    [
        ("people", "owner_id", {"deleted": True}, {"deleted": False}),
        ("appointments", "assignee_id", {"status": "cancelled"}, {"status": "booked"}),
        ("deals", "assignee_id", {"stage": "fallen_through"}, {"stage": "offer"}),
        ("tasks", "assignee_id", {"done": True}, {"done": False}),
    ],
)
async def test_reopened_item_of_a_removed_member_goes_to_its_author(
    admin_client, negotiator_client, records, table, column, closed_fields, open_fields
):
    payload = closed_fields | {column: negotiator_client.member_id}
    closed_record = await update_record(admin_client, table, records[table], payload)
    await admin_client.delete(f"/members/{negotiator_client.member_id}")

    record = await update_record(admin_client, table, closed_record, open_fields)

    assert record[column] == admin_client.member_id


async def test_past_appointment_keeps_its_removed_assignee(admin_client, negotiator_client):
    appointment = await negotiator_client.insert_record("appointments", APPOINTMENT)
    await admin_client.delete(f"/members/{negotiator_client.member_id}")

    record = await update_record(admin_client, "appointments", appointment, {"notes": "Keen"})

    assert record["assignee_id"] == negotiator_client.member_id

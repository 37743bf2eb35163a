import pytest

from tests.support.api_client import build_insert
from tests.support.records import erase_person, get_outcome, get_record, send_update

ERASED = ("rejected", "person_erased")
APPLIED = ("applied", None)

TEXT_ONLY_ABOUT_THE_PERSON = [
    ("people", {"last_name": "Reed"}),
    ("activities", {"body": "Reed rang again"}),
    ("viewing_feedback", {"private_note": "Reed is keen"}),
    ("deals", {"fall_through_reason": "Reed moved abroad"}),
    ("offers", {"conditions": "Reed's mortgage"}),
    ("tasks", {"title": "Call Reed again"}),
]
SHARED_TEXT = [
    ("appointments", {"notes": "Use the side door"}),
    ("properties", {"access_notes": "Keys in the office"}),
]


@pytest.mark.parametrize(("table", "payload"), TEXT_ONLY_ABOUT_THE_PERSON + SHARED_TEXT)
async def test_text_queued_before_erasure_is_rejected(
    admin_client, person, records, table, payload
):
    await erase_person(admin_client, person)

    assert get_outcome(await send_update(admin_client, table, records[table], payload)) == ERASED


@pytest.mark.parametrize(("table", "payload"), TEXT_ONLY_ABOUT_THE_PERSON)
async def test_text_written_after_erasure_is_rejected(
    admin_client, person, records, table, payload
):
    await erase_person(admin_client, person)
    record = await get_record(admin_client, table, records[table]["id"])

    assert get_outcome(await send_update(admin_client, table, record, payload)) == ERASED


@pytest.mark.parametrize(("table", "payload"), SHARED_TEXT)
async def test_later_text_on_a_shared_record_is_applied(
    admin_client, person, records, table, payload
):
    await erase_person(admin_client, person)
    record = await get_record(admin_client, table, records[table]["id"])

    assert get_outcome(await send_update(admin_client, table, record, payload)) == APPLIED


async def test_queued_edit_without_text_is_a_conflict(admin_client, person, records):
    await erase_person(admin_client, person)

    result = await send_update(admin_client, "properties", records["properties"], {"price": 1})

    assert get_outcome(result) == ("conflict", "conflict")


@pytest.mark.parametrize(
    ("table", "payload", "column"),
    [
        ("activities", {"type": "note", "body": "Reed rang"}, "deal_id"),
        ("offers", {"amount": 1, "conditions": "Reed's survey"}, "deal_id"),
        ("tasks", {"title": "Call Reed", "link_type": "deal"}, "link_id"),
    ],
)
async def test_new_text_on_their_deal_is_rejected(admin_client, records, table, payload, column):
    await erase_person(admin_client, records["people"])

    change = build_insert(table, {**payload, column: records["deals"]["id"]})

    assert get_outcome(await admin_client.send_change(change)) == ERASED


@pytest.mark.parametrize(
    ("table", "payload"),
    [
        ("appointments", {"notes": "Reed is late"}),
        ("tasks", {"title": "Meet Reed"}),
        ("viewing_feedback", {"private_note": "Reed is keen"}),
    ],
)
async def test_later_text_on_their_own_viewing_is_rejected(
    admin_client, person, viewing_fields, table, payload
):
    viewing = await admin_client.insert_record(
        "appointments", {**viewing_fields, "person_ids": [person["id"]]}
    )
    await admin_client.insert_record(
        "tasks", {"title": "Confirm", "link_type": "appointment", "link_id": viewing["id"]}
    )
    await admin_client.insert_record(
        "viewing_feedback", {"appointment_id": viewing["id"], "interest": "keen"}
    )
    await erase_person(admin_client, person)
    [record] = await admin_client.list_records(table)

    assert get_outcome(await send_update(admin_client, table, record, payload)) == ERASED

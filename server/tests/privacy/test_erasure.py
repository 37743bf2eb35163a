import pytest

from fanlight.models.sync import SyncPage
from tests.support.api_client import build_insert, build_update, get_error
from tests.support.files import export_table, parse_csv, select_fields, select_values
from tests.support.records import erase_person, get_record

ERASED_PERSON = {
    "first_name": "",
    "last_name": "",
    "roles": [],
    "phones": [],
    "emails": [],
    "address": None,
    "postcode": None,
    "notes": None,
    "requirement_kind": None,
    "min_price": None,
    "max_price": None,
    "min_bedrooms": None,
    "postcode_districts": [],
    "buyer_position": None,
    "marketing_consent": "not_asked",
    "marketing_consent_at": None,
    "deleted": False,
}


async def test_next_sync_brings_the_blanked_person(admin_client, person):
    cursor = (await admin_client.get("/sync")).json()["cursor"]

    await erase_person(admin_client, person)

    page = (await admin_client.get("/sync", params={"since": cursor})).json()
    [erased_person] = page["tables"]["people"]
    assert select_fields(erased_person, ERASED_PERSON) == ERASED_PERSON
    assert erased_person["erased_at"] is not None


async def test_imported_owner_details_leave_the_notes_of_an_owned_property(admin_client, person):
    fields = {"address_line": "2 Mill Road", "postcode": "BA1 1AA", "owner_person_id": person["id"]}
    notes = "Damp cellar\n[Personal] Vendor Tel: 07700 900999\nEPC: D"
    home = await admin_client.insert_record("properties", {**fields, "notes": notes})

    await erase_person(admin_client, person)

    erased_home = await get_record(admin_client, "properties", home["id"])
    assert erased_home["notes"] == "Damp cellar\nEPC: D"


@pytest.mark.usefixtures("records")
async def test_no_text_about_the_person_remains(admin_client, person):
    await erase_person(admin_client, person)

    assert "Reed" not in (await admin_client.get("/sync")).text


@pytest.mark.usefixtures("records")
async def test_every_blanked_record_is_valid_and_has_a_new_version(admin_client, person):
    cursor = (await admin_client.get("/sync")).json()["cursor"]

    await erase_person(admin_client, person)

    response = await admin_client.get("/sync", params={"since": cursor})
    tables = SyncPage.model_validate_json(response.content).tables
    assert {table: len(rows) for table, rows in tables if rows} == {
        "people": 1,
        "properties": 1,
        "appointments": 1,
        "deals": 1,
        "tasks": 3,
        "activities": 2,
        "viewing_feedback": 2,
        "offers": 1,
    }


@pytest.mark.usefixtures("records")
async def test_deal_remains_under_erased_contact(admin_client, person):
    await erase_person(admin_client, person)

    rows = parse_csv(await export_table(admin_client, "deals"))
    assert select_values(rows, "Applicant", "Value") == [("Erased contact", "450000")]


@pytest.mark.usefixtures("records")
async def test_only_other_people_remain_in_the_export(admin_client, person):
    await erase_person(admin_client, person)

    rows = parse_csv(await export_table(admin_client, "people"))
    assert select_values(rows, "First name", "Notes") == [("Tom", "Tom's note")]


@pytest.mark.parametrize(
    ("table", "payload"),
    [
        ("tasks", {"done": True}),
        ("appointments", {"status": "attended"}),
        ("deals", {"value": 1}),
        ("offers", {"status": "withdrawn"}),
        ("viewing_feedback", {"vendor_told_at": "2027-06-16T09:00Z"}),
        ("activities", {"deleted": True}),
    ],
)
async def test_blanked_record_can_still_be_edited(admin_client, person, records, table, payload):
    await erase_person(admin_client, person)
    record = await get_record(admin_client, table, records[table]["id"])

    result = await admin_client.send_change(build_update(table, record, payload))

    assert result["status"] == "applied"


@pytest.mark.parametrize(
    ("table", "payload", "column"),
    [
        ("activities", {"type": "note", "body": "Reed rang"}, "person_id"),
        ("tasks", {"title": "Call Reed", "link_type": "person"}, "link_id"),
    ],
)
async def test_new_text_about_the_person_is_rejected(admin_client, person, table, payload, column):
    await erase_person(admin_client, person)

    result = await admin_client.send_change(build_insert(table, {**payload, column: person["id"]}))

    assert (result["status"], result["error"]["code"]) == ("rejected", "person_erased")


async def test_new_appointment_notes_about_the_person_are_rejected(
    admin_client, person, viewing_fields
):
    await erase_person(admin_client, person)
    payload = {**viewing_fields, "person_ids": [person["id"]], "notes": "Reed needs a ramp"}

    result = await admin_client.send_change(build_insert("appointments", payload))

    assert result["error"]["code"] == "person_erased"


async def test_new_appointment_shared_with_someone_else_is_applied(
    admin_client, person, property_record, viewing_fields
):
    await erase_person(admin_client, person)
    person_ids = [person["id"], property_record["owner_person_id"]]
    payload = {**viewing_fields, "person_ids": person_ids, "notes": "Tom has the keys"}

    result = await admin_client.send_change(build_insert("appointments", payload))

    assert result["status"] == "applied"


@pytest.mark.parametrize("party", ["applicant_id", "owner_person_id"])
async def test_party_to_an_open_deal_is_not_erased(admin_client, person, property_record, party):
    deal = await admin_client.insert_record(
        "deals", {"property_id": property_record["id"], "applicant_id": person["id"]}
    )

    response = await admin_client.post(f"/people/{(property_record | deal)[party]}/erase")

    assert get_error(response) == (409, "open_deal")


@pytest.mark.parametrize("fields", [{"stage": "completed"}, {"deleted": True}])
async def test_closed_or_deleted_deal_allows_erasure(admin_client, person, property_record, fields):
    await admin_client.insert_record(
        "deals", {"property_id": property_record["id"], "applicant_id": person["id"], **fields}
    )

    assert (await admin_client.post(f"/people/{person['id']}/erase")).status_code == 200


async def test_repeated_erasure_keeps_its_first_date(admin_client, person):
    first_result = await erase_person(admin_client, person)

    assert await erase_person(admin_client, person) == first_result

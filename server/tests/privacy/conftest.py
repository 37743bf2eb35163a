import pytest

PERSON = {
    "first_name": "Ann",
    "last_name": "Reed",
    "roles": ["applicant"],
    "phones": ["07700 900123"],
    "emails": ["ann@example.com"],
    "address": "2 Mill Road",
    "postcode": "BA1 1AA",
    "notes": "Reed is relocating",
    "requirement_kind": "sale",
    "min_price": 20_000_000,
    "max_price": 50_000_000,
    "min_bedrooms": 3,
    "postcode_districts": ["BA2"],
    "buyer_position": "cash_buyer",
    "marketing_consent": "given",
    "marketing_consent_at": "2026-06-03T00:00:00Z",
}


@pytest.fixture
async def person(admin_client):
    return await admin_client.insert_record("people", PERSON)


@pytest.fixture
async def property_record(admin_client):
    owner = await admin_client.insert_record("people", {"first_name": "Tom", "notes": "Tom's note"})
    fields = {"address_line": "9 Prior Lane", "postcode": "BA2 8QG", "owner_person_id": owner["id"]}
    return await admin_client.insert_record("properties", fields)


@pytest.fixture
def viewing_fields():
    return {"type": "viewing", "starts_at": "2027-06-15T09:00Z", "ends_at": "2027-06-15T09:30Z"}


@pytest.fixture
async def records(admin_client, person, property_record, viewing_fields):
    """One record of each table about Ann Reed. Every text about her contains "Reed"."""
    insert_record = admin_client.insert_record
    deal = await insert_record(
        "deals",
        {
            "property_id": property_record["id"],
            "applicant_id": person["id"],
            "stage": "fallen_through",
            "value": 45_000_000,
            "fall_through_reason": "Reed lost her job",
        },
    )
    person_ids = [person["id"], property_record["owner_person_id"]]
    viewing = await insert_record(
        "appointments", {**viewing_fields, "person_ids": person_ids, "notes": "Reed needs a ramp"}
    )
    feedback = {"appointment_id": viewing["id"], "interest": "keen", "private_note": "Reed can pay"}
    await insert_record("viewing_feedback", feedback)
    await insert_record("tasks", {"title": "Reed ID", "link_type": "deal", "link_id": deal["id"]})
    await insert_record(
        "tasks", {"title": "Meet Reed", "link_type": "appointment", "link_id": viewing["id"]}
    )
    await insert_record(
        "activities", {"type": "note", "deal_id": deal["id"], "body": "Reed left", "deleted": True}
    )
    home = {"address_line": "2 Mill Road", "postcode": "BA1 1AA", "access_notes": "Ring Reed"}
    payloads = {
        "properties": {**home, "owner_person_id": person["id"]},
        "viewing_feedback": {**feedback, "person_id": person["id"], "vendor_comment": "Reed: yes"},
        "offers": {"deal_id": deal["id"], "amount": 45_000_000, "conditions": "Reed's survey"},
        "activities": {"type": "call", "person_id": person["id"], "body": "Reed rang"},
        "tasks": {"title": "Call Reed", "link_type": "person", "link_id": person["id"]},
    }
    inserted = {table: await insert_record(table, payload) for table, payload in payloads.items()}
    return {"people": person, "deals": deal, "appointments": viewing, **inserted}

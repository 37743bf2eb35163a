import pytest
from hypothesis import given, strategies

from fanlight.services.spreadsheet_values import escape_cell, unescape_cell
from tests.support.api_client import build_delete
from tests.support.files import (
    build_people_csv,
    export_table,
    get_counts,
    import_file,
    parse_csv,
    select_fields,
    select_values,
)

PERSON = {
    "first_name": "Zoë",
    "last_name": "Brontë",
    "roles": ["applicant", "vendor"],
    "phones": ["+44 7700 900321", "01632960456"],
    "emails": ["zoe@example.com", "zoe@example.org"],
    "address": 'Flat 1, "The Mews"\nBath',
    "postcode": "BA1 1AA",
    "notes": "=1+1",
    "requirement_kind": "sale",
    "min_price": 0,
    "max_price": 45_000_050,
    "min_bedrooms": 0,
    "postcode_districts": ["BA1", "BA14"],
    "buyer_position": "first_time_buyer",
    "marketing_consent": "refused",
    "marketing_consent_at": "2026-10-25T01:30:00.125+00:00",
}
PROPERTY = {
    "address_line": "9 Prior Lane",
    "town": "Bath",
    "postcode": "BA2 8QG",
    "kind": "let",
    "price": 108_333,
    "bedrooms": 3,
    "status": "sold_let",
    "description": "- Garden\r\n- Garage; parking",
    "notes": "'@home",
    "access_notes": "0451",
}


@pytest.fixture
async def person(admin_client):
    return await admin_client.insert_record("people", PERSON)


async def copy_table(source_client, target_client, table):
    return await import_file(target_client, table, await export_table(source_client, table))


@pytest.mark.parametrize(
    "text", ["=1+1", "+44 7700", "-2", "@SUM(A1)", "\t=1", "\r=1", "07700900123", "447700900123"]
)
def test_text_that_a_spreadsheet_would_change_is_escaped(text):
    assert escape_cell(text) == f"'{text}"


@given(strategies.text("'\"=+-@01a \t"))
def test_unescape_reverses_escape(text):
    assert unescape_cell(escape_cell(text)) == text


async def test_csv_is_a_utf8_attachment_with_a_byte_order_mark(admin_client):
    response = await admin_client.get("/exports/people.csv")

    assert response.content.startswith(b'\xef\xbb\xbf"First name","Last name",')
    assert response.headers["content-type"] == "text/csv; charset=utf-8"
    assert response.headers["content-disposition"].startswith('attachment; filename="fanlight-peo')


@pytest.mark.usefixtures("person")
async def test_formulas_are_exported_as_text(admin_client):
    rows = parse_csv(await export_table(admin_client, "people"))

    assert select_values(rows, "Roles", "Phones", "Notes") == [
        ("Applicant; Vendor", "'+44 7700 900321; 01632960456", "'=1+1")
    ]


@pytest.mark.usefixtures("person")
async def test_person_imports_into_another_agency_unchanged(admin_client, other_agency_client):
    report = await copy_table(admin_client, other_agency_client, "people")

    [imported_person] = await other_agency_client.list_records("people")
    assert (select_fields(imported_person, PERSON), report["warnings"]) == (PERSON, [])


@pytest.mark.parametrize("owner_fields", [PERSON, {"last_name": "Reed"}])
async def test_property_imports_into_another_agency_unchanged(
    admin_client, other_agency_client, owner_fields
):
    owner = await admin_client.insert_record("people", owner_fields)
    await admin_client.insert_record("properties", {**PROPERTY, "owner_person_id": owner["id"]})
    await copy_table(admin_client, other_agency_client, "people")

    await copy_table(admin_client, other_agency_client, "properties")

    [imported_owner] = await other_agency_client.list_records("people")
    [record] = await other_agency_client.list_records("properties")
    assert select_fields(record, PROPERTY) == PROPERTY
    assert record["owner_person_id"] == imported_owner["id"]


async def test_export_of_several_chunks_imports_back_as_duplicates(admin_client):
    await import_file(admin_client, "people", build_people_csv(1_100))

    assert get_counts(await copy_table(admin_client, admin_client, "people")) == (0, 1_100, 0)


async def test_appointment_shows_names_pounds_and_uk_time(admin_client, person):
    record = await admin_client.insert_record("properties", PROPERTY)
    times = {"starts_at": "2027-06-15T09:00Z", "ends_at": "2027-06-15T10:00Z"}
    links = {"property_id": record["id"], "person_ids": [person["id"]]}
    await admin_client.insert_record(
        "appointments", {"type": "valuation", "suggested_price": 45_000_000, **times, **links}
    )

    rows = parse_csv(await export_table(admin_client, "appointments"))

    assert select_values(
        rows, "Starts at", "Property", "People", "Assignee", "Suggested price"
    ) == [("2027-06-15 10:00", "9 Prior Lane, Bath, BA2 8QG", "Zoë Brontë", "Priya Shah", "450000")]


async def test_deleted_person_is_not_exported(admin_client, person):
    await admin_client.send_change(build_delete("people", person))

    assert parse_csv(await export_table(admin_client, "people")) == []


@pytest.mark.usefixtures("person")
async def test_person_of_another_agency_is_not_exported(other_agency_client):
    assert parse_csv(await export_table(other_agency_client, "people")) == []


async def test_push_token_is_not_exported(admin_client):
    (await admin_client.put("/me/push-token", json={"push_token": "secret"})).raise_for_status()

    assert b"secret" not in await export_table(admin_client, "members")


async def test_table_that_does_not_sync_is_refused(admin_client):
    assert (await admin_client.get("/exports/accounts.csv")).status_code == 422

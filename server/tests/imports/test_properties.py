import pytest

from tests.support.files import get_counts, import_file, select_fields, select_values

OWNER_CSV = "Address,Postcode,Vendor,Vendor Tel,Vendor Email\n9 Prior Lane,BA2 8QG,"


@pytest.fixture
async def owner(admin_client):
    """Ann Reed, who shares a landline with Tom Reed."""
    couple = {"last_name": "Reed", "phones": ["01632 960456"]}
    await admin_client.insert_record("people", {**couple, "first_name": "Tom"})
    details = {"phones": ["01632 960456", "+44 7700 900123"], "emails": ["ann@example.com"]}
    return await admin_client.insert_record("people", {**couple, "first_name": "Ann", **details})


@pytest.mark.parametrize(
    ("cells", "expected"),
    [
        ({}, {"kind": "sale", "status": "draft", "price": 0, "notes": None}),
        ({"Beds": "3", "City": "Bath"}, {"bedrooms": 3, "town": "Bath"}),
        ({"Asking Price (£)": "450k"}, {"kind": "sale", "price": 45_000_000, "notes": None}),
        ({"Price": "OIEO £450,000"}, {"price": 45_000_000, "notes": "Price: OIEO £450,000"}),
        ({"Price": "£300 pw"}, {"kind": "let", "price": 130_000, "notes": "Price: £300 pw"}),
        ({"Rent (pw)": "300"}, {"kind": "let", "price": 130_000}),
        ({"Price": "0", "Rent": "1250"}, {"kind": "let", "price": 125_000}),
        ({"Type": "Lettings"}, {"kind": "let"}),
        ({"Type": "Detached"}, {"kind": "sale", "notes": "Type: Detached"}),
        ({"Status": "Sold STC"}, {"kind": "sale", "status": "under_offer"}),
        ({"Status": "To Let"}, {"kind": "let", "status": "available"}),
        (
            {"Address": "9 Prior Lane, Bath BA2 8QG", "Post Code": ""},
            {"address_line": "9 Prior Lane, Bath", "postcode": "BA2 8QG"},
        ),
    ],
)
async def test_usable_values_are_read_without_a_warning(preview_property, cells, expected):
    record, warning_codes = await preview_property(cells)

    assert (select_fields(record, expected), warning_codes) == (expected, [])


@pytest.mark.parametrize(
    ("heading", "value", "expected_code"),
    [
        ("Price", "POA", "invalid_price"),
        ("Price", "£1,250 pcm", "rent_on_sale"),
        ("Beds", "3/4", "invalid_bedrooms"),
        ("Status", "Probate", "unknown_choice"),
    ],
)
async def test_unusable_value_is_kept_in_the_notes(preview_property, heading, value, expected_code):
    record, warning_codes = await preview_property({"Kind": "Sale", heading: value})

    assert (record["notes"], warning_codes) == (f"{heading}: {value}", [expected_code])


async def test_unknown_owner_is_kept_in_the_notes_as_personal_data(preview_property):
    record, warning_codes = await preview_property({"Owner email": "ann@example.com"})

    assert record["notes"] == "[Personal] Owner email: ann@example.com"
    assert warning_codes == ["owner_not_found"]


async def test_defaults_apply_to_a_row_without_kind_or_status(preview_property):
    record, _ = await preview_property({}, default_kind="let", default_status="available")

    assert (record["kind"], record["status"]) == ("let", "available")


async def test_rows_without_an_address_or_a_postcode_are_skipped(preview_file):
    report = await preview_file("properties", "Address,Postcode\n,BA2 8QG\n9 Prior Lane,\n")

    assert select_values(report["skipped_rows"], "row_number", "code") == [
        (2, "missing_address"),
        (3, "missing_postcode"),
    ]


@pytest.mark.parametrize(
    ("second_row", "expected_counts"),
    [
        ("FLAT 1 12 ST JOHNS ROAD;ba28qg;sale", (1, 1, 0)),
        ("Flat 11, 2 St. John’s Road;BA2 8QG;sale", (2, 0, 0)),
        ("Flat 1, 12 St. John’s Road;BA2 8QH;sale", (2, 0, 0)),
        ("Flat 1, 12 St. John’s Road;BA2 8QG;let", (2, 0, 0)),
    ],
)
async def test_duplicate_has_the_same_address_postcode_and_kind(
    preview_file, second_row, expected_counts
):
    content = f"Address;Postcode;Kind\nFlat 1, 12 St. John’s Road;BA2 8QG;sale\n{second_row}\n"

    assert get_counts(await preview_file("properties", content)) == expected_counts


async def test_importing_the_same_file_twice_adds_nothing(admin_client):
    await import_file(admin_client, "properties", OWNER_CSV)

    assert get_counts(await import_file(admin_client, "properties", OWNER_CSV)) == (0, 1, 0)


async def test_listing_date_is_stored(admin_client):
    content = "Address,Postcode,Status,Date listed\n9 Prior Lane,BA2 8QG,Available,03/06/2026\n"

    await import_file(admin_client, "properties", content)

    [record] = await admin_client.list_records("properties")
    assert record["listed_at"] == "2026-06-03T00:00:00+00:00"


@pytest.mark.parametrize(
    ("owner_cells", "expected_notes"),
    [
        (",,ANN@example.com", None),
        (",7700900123,", None),
        ("ann@example.com,,", None),
        ("Mrs Ann Reed,01632 960456,", None),
        (",01632 960456,ann@example.com", None),
        (",07700 900999,ann@example.com", "[Personal] Vendor Tel: 07700 900999"),
    ],
)
async def test_owner_is_linked_by_email_or_phone(admin_client, owner, owner_cells, expected_notes):
    await import_file(admin_client, "properties", OWNER_CSV + owner_cells)

    [record] = await admin_client.list_records("properties")
    assert (record["owner_person_id"], record["notes"]) == (owner["id"], expected_notes)


@pytest.mark.usefixtures("owner")
@pytest.mark.parametrize(
    ("owner_cells", "expected_code"),
    [(",01632 960456,", "ambiguous_owner"), ("Ann Reed,,", "owner_not_found")],
)
async def test_uncertain_owner_is_not_linked(admin_client, owner_cells, expected_code):
    report = await import_file(admin_client, "properties", OWNER_CSV + owner_cells)

    [record] = await admin_client.list_records("properties")
    assert (record["owner_person_id"], report["warnings"][0]["code"]) == (None, expected_code)


@pytest.mark.usefixtures("owner")
async def test_person_of_another_agency_is_not_linked(preview_property):
    record, _ = await preview_property({"Owner email": "ann@example.com"})

    assert record["owner_person_id"] is None

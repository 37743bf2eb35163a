import pytest

from tests.support.api_client import build_delete, build_update
from tests.support.files import get_counts, import_file, select_fields, select_values

HEADER = "Name,Mobile,Email,Postcode\n"


async def test_report_accounts_for_a_missing_name_and_an_unusable_phone(admin_client):
    content = "Name,Mobile\nAnn,07700 900001\n,07700 900002\nTom,tbc\nEve,\nSam,07700 900005\n"

    report = await import_file(admin_client, "people", content)

    assert get_counts(report) == (4, 0, 1)
    assert report["skipped_rows"] == [
        {"row_number": 3, "code": "missing_name", "value": "07700 900002"}
    ]
    assert select_values(report["warnings"], "row_number", "code", "column", "value") == [
        (4, "invalid_phone", "Mobile", "tbc")
    ]
    assert ("Tom", [], "Mobile: tbc") in select_values(
        await admin_client.list_records("people"), "first_name", "phones", "notes"
    )


async def test_imported_person_belongs_to_the_admin(admin_client):
    await import_file(admin_client, "people", "Name\nAnn Reed\n")

    people = await admin_client.list_records("people")
    assert select_values(people, "owner_id", "created_by_id") == [(admin_client.member_id,) * 2]


async def test_colleague_can_edit_an_imported_person(admin_client, negotiator_client):
    await import_file(admin_client, "people", "Name\nAnn Reed\n")
    [person] = await negotiator_client.list_records("people")

    result = await negotiator_client.send_change(build_update("people", person, {"notes": "Keen"}))

    assert result["status"] == "applied"


@pytest.mark.parametrize(
    ("cells", "expected"),
    [
        ({"Type": "Buyer / Seller"}, {"roles": ["applicant", "vendor"]}),
        ({"Type": "VIP"}, {"roles": [], "notes": "Type: VIP"}),
        ({"Priority": "Hot"}, {"notes": "Priority: Hot"}),
        ({"Flat": "2", "House No": "9", "Street": "Mill Road"}, {"address": "2, 9 Mill Road"}),
        ({"Position": "FTB"}, {"buyer_position": "first_time_buyer"}),
        ({"Full name": "Dr Ann Reed"}, {"first_name": "Ann", "notes": "Full name: Dr Ann Reed"}),
        ({"Full name": "Reed, Ann"}, {"first_name": "Ann", "notes": None}),
        ({"First name": "Ann"}, {"first_name": "Ann", "last_name": "Reed", "notes": None}),
        ({"Tel": "07700 900123", "Mobile": "07700 900123"}, {"phones": ["07700 900123"]}),
        (
            {"Tel": "07700 900123 (wife)"},
            {"phones": ["07700 900123"], "notes": "Tel: 07700 900123 (wife)"},
        ),
        ({"Address": "9 Prior Lane, ba2 8qg"}, {"address": "9 Prior Lane", "postcode": "BA2 8QG"}),
        ({"House No": "9", "Street": "Prior Lane"}, {"address": "9 Prior Lane"}),
        ({"Search areas": "ba1, BA14"}, {"postcode_districts": ["BA1", "BA14"]}),
        (
            {"Marketing": "No", "Consent date": "03/06/2026"},
            {"marketing_consent": "refused", "marketing_consent_at": "2026-06-03T00:00:00Z"},
        ),
        ({"Consent": "Yes", "Unsubscribed": "Yes"}, {"marketing_consent": "refused"}),
        ({"Opt out": "No"}, {"marketing_consent": "not_asked"}),
    ],
)
async def test_usable_values_are_read_without_a_warning(preview_person, cells, expected):
    person, warning_codes = await preview_person(cells)

    assert (select_fields(person, expected), warning_codes) == (expected, [])


@pytest.mark.parametrize(
    ("heading", "value", "expected_code"),
    [
        ("Mobile", "4.47701E+11", "rounded_phone"),
        ("Email", "ann@mail", "invalid_email"),
        ("Role", "n/a", "unknown_choice"),
        ("Role", "Plumber", "unknown_choice"),
        ("Consent", "maybe", "unknown_choice"),
        ("Consent date", "06/25/2026", "ambiguous_date"),
        ("Budget", "flexible", "invalid_price"),
        ("Search areas", "Widcombe", "invalid_district"),
        pytest.param("Address", "a" * 201, "value_too_long", id="long_address"),
    ],
)
async def test_unusable_value_is_kept_in_the_notes(preview_person, heading, value, expected_code):
    person, warning_codes = await preview_person({"Notes": "Keen", heading: value})

    assert (person["notes"], warning_codes) == (f"Keen\n{heading}: {value}", [expected_code])


async def test_one_month_first_date_makes_the_others_ambiguous(preview_file):
    report = await preview_file("people", "Name,Consent date\nAnn,03/06/2026\nTom,06/25/2026\n")

    assert select_values(report["warnings"], "row_number", "code") == [
        (2, "ambiguous_date"),
        (3, "ambiguous_date"),
    ]


async def test_reversed_price_range_is_kept_in_the_notes(preview_person):
    person, _ = await preview_person({"Min price": "300k", "Max price": "200k"})

    assert (person["min_price"], person["notes"]) == (None, "Min price: 300k\nMax price: 200k")


async def test_phone_past_the_limit_is_kept_in_the_notes(preview_person):
    phones = ";".join(f"07700 9000{index:02}" for index in range(21))

    person, warning_codes = await preview_person({"Tel": phones})

    assert (person["notes"], warning_codes) == ("Tel: 07700 900020", ["extra_value"])


async def test_notes_past_the_limit_are_truncated_with_a_warning(preview_person):
    person, warning_codes = await preview_person({"Notes": "a" * 20_001})

    assert (len(person["notes"]), warning_codes) == (20_000, ["notes_truncated"])


@pytest.mark.parametrize(("role", "expected"), [("", ["landlord"]), ("Tenant", ["tenant"])])
async def test_default_role_applies_only_without_a_role(preview_person, role, expected):
    person, _ = await preview_person({"Role": role}, default_role="landlord")

    assert person["roles"] == expected


@pytest.mark.parametrize(
    "rows",
    [
        "Ann Reed,07700 900123,,\nANN REED,+44 (0)7700 900123,,",
        "Siân O'Dowd,,sian@example.com,\nSian O’Dowd,07700 900123,SIAN@example.com,",
        "Ann Reed,,,BA2 8QG\nAnn Reed,,,ba28qg",
        "Ann Reed,07700 900123,,BA2 8QG\nAnn Reed,,,BA2 8QG",
        "Ann Reed,,,\nAnn Reed,,,",
    ],
)
async def test_second_row_is_a_duplicate(preview_file, rows):
    report = await preview_file("people", HEADER + rows)

    assert (get_counts(report), report["duplicate_row_numbers"]) == ((1, 1, 0), [3])


@pytest.mark.parametrize(
    "rows",
    [
        "Ann Reed,07700 900123,,BA2 8QG\nTom Reed,07700 900123,,BA2 8QG",
        "Ann Reed,07700 900123,,BA2 8QG\nAnn Reed,07700 900456,,BA2 8QG",
        "Ann Reed,,,BA2 8QG\nAnn Reed,,,BA1 1AA",
        "Ann Reed,07700 900123,,\nAnn Reed,,,",
    ],
)
async def test_second_row_is_another_person(preview_file, rows):
    assert get_counts(await preview_file("people", HEADER + rows)) == (2, 0, 0)


async def test_importing_the_same_file_twice_adds_nothing(admin_client):
    content = HEADER + "Ann Reed,7700900123,,\nTom Cole,tbc,,\nEve Ray,,,BA2 8QG\nSam,,,\n"
    await import_file(admin_client, "people", content)

    assert get_counts(await import_file(admin_client, "people", content)) == (0, 4, 0)


async def test_deleted_person_is_not_a_duplicate(admin_client):
    person = await admin_client.insert_record("people", {"first_name": "Ann"})
    await admin_client.send_change(build_delete("people", person))

    assert get_counts(await import_file(admin_client, "people", "Name\nAnn\n")) == (1, 0, 0)


async def test_person_of_another_agency_is_not_a_duplicate(admin_client, preview_file):
    await admin_client.insert_record("people", {"first_name": "Ann"})

    assert get_counts(await preview_file("people", "Name\nAnn\n")) == (1, 0, 0)


async def test_imported_ids_ascend_in_row_order(admin_client):
    await import_file(admin_client, "people", "Name\nTom\nAnn\nSam\nEve\nJo\nBen\n")

    people = await admin_client.list_records("people")
    names = [name for _, name in sorted(select_values(people, "id", "first_name"))]
    assert names == ["Tom", "Ann", "Sam", "Eve", "Jo", "Ben"]

import json
from datetime import date

import pytest

from tests.support.files import build_xlsx, get_counts, select_values

GOOGLE_CSV = (
    "First Name,Middle Name,Last Name,Organization Name,Notes,Labels,E-mail 1 - Label,"
    "E-mail 1 - Value,Phone 1 - Label,Phone 1 - Value,Phone 2 - Label,Phone 2 - Value,"
    "Address 1 - Label,Address 1 - Formatted,Address 1 - Street,Address 1 - City,"
    "Address 1 - Postal Code\n"
    "Ann,,Reed,Reed Joinery,Keen,* myContacts,Home,ann@example.com ::: ann@example.org,Mobile,"
    '07700 900123,Work,01632 960456,Home,"9 Prior Lane\nBath",9 Prior Lane,Bath,BA2 8QG\n'
)
OLD_GOOGLE_CSV = (
    "Name,Given Name,Family Name,Notes,Group Membership,E-mail 1 - Type,E-mail 1 - Value,"
    "E-mail 2 - Type,E-mail 2 - Value,Phone 1 - Type,Phone 1 - Value,Address 1 - Formatted,"
    "Organization 1 - Name\n"
    "Ann Reed,Ann,Reed,Keen,* myContacts,Home,ann@example.com,Work,ann@example.org,Mobile,"
    '07700 900123 ::: 01632 960456,"9 Prior Lane, Bath, BA2 8QG",Reed Joinery\n'
)
OUTLOOK_CSV = (
    "First Name,Last Name,E-mail Address,E-mail Type,E-mail 2 Address,Mobile Phone,Business Phone,"
    "Company,Home Street,Home City,Home Postal Code,Business Postal Code,Birthday,Gender,Priority,"
    "Notes\n"
    "Ann,Reed,ann@example.com,SMTP,ann@example.org,07700 900123,01632 960456,Reed Joinery,"
    "9 Prior Lane,Bath,BA2 8QG,,0/0/00,Unspecified,Normal,Keen\n"
)


def list_people(report, *keys):
    return select_values([row["person"] for row in report["preview"] if row["person"]], *keys)


async def test_quoted_comma_in_a_semicolon_file_is_one_note(preview_file):
    report = await preview_file("people", 'Name;Notes\nAnn Reed;"Chain free, cash"\n')

    assert list_people(report, "notes") == [("Chain free, cash",)]


@pytest.mark.parametrize(
    "content",
    [
        "FORENAME\tSURNAME\tMOBILE\r\nAnn\tReed\t07700 900123",
        "first_name,last_name,phone\rAnn,Reed,07700 900123\r",
        "sep=;\nName;Surname;Tel. No.\nAnn;Reed;07700 900123\n",
        "Contacts, Bath, June\n\nClient name;Telephone\n;\nAnn Reed;07700 900123\n;\n",
        ' First Name , Surname , Mobile \n "Ann" , "Reed" , "07700 900123" \n',
        "\ufeff,Name,Mobile,,\n,Ann Reed,\u202a07700 900123\u202c,,\n",
        'Name,Mobile\nAnn Reed,"=""07700 900123"""\n',
        "Name,Mobile\nAnn\0 Reed,07700 900123\n",
        "Name,Phone (Mobile)\nAnn Reed,'07700 900123\n",
    ],
)
async def test_untidy_layouts_give_the_same_person(preview_file, content):
    report = await preview_file("people", content)

    assert list_people(report, "first_name", "last_name", "phones", "notes") == [
        ("Ann", "Reed", ["07700 900123"], None)
    ]


@pytest.mark.parametrize(
    ("content", "expected_notes"),
    [
        (GOOGLE_CSV, "Keen\nOrganization Name: Reed Joinery"),
        (OLD_GOOGLE_CSV, "Keen\nOrganization 1 - Name: Reed Joinery"),
        (OUTLOOK_CSV, "Keen\nCompany: Reed Joinery"),
    ],
    ids=["google", "old_google", "outlook"],
)
async def test_address_book_layouts_are_recognised(preview_file, content, expected_notes):
    report = await preview_file("people", content)

    assert list_people(report, "last_name", "phones", "emails", "address", "postcode", "notes") == [
        (
            "Reed",
            ["07700 900123", "01632 960456"],
            ["ann@example.com", "ann@example.org"],
            "9 Prior Lane, Bath",
            "BA2 8QG",
            expected_notes,
        )
    ]
    assert report["warnings"] == []


async def test_row_numbers_are_those_that_a_spreadsheet_shows(preview_file):
    content = 'Contacts\n\nName,Mobile,Notes\nAnn Reed,,"two\nlines"\n\nTom Cole,tbc,\n'

    report = await preview_file("people", content)

    assert (report["header_row_number"], report["warnings"][0]["row_number"]) == (3, 6)


async def test_unclosed_quote_skips_only_its_own_row(preview_file):
    report = await preview_file("people", 'Name,Notes\nAnn,"open\nTom,fine\nEve,"a, b"\n')

    assert list_people(report, "first_name", "notes") == [("Tom", "fine"), ("Eve", "a, b")]
    assert report["skipped_rows"] == [
        {"row_number": 2, "code": "malformed_row", "value": 'Ann,"open'}
    ]


async def test_repeated_header_separator_line_and_total_are_not_people(preview_file):
    report = await preview_file("people", "Name,Mobile\nAnn,\nName,Mobile\n-----\nTotal: 2,\n")

    assert select_values(report["skipped_rows"], "row_number", "code") == [
        (3, "repeated_header"),
        (4, "malformed_row"),
        (5, "total_row"),
    ]


async def test_cell_past_the_header_is_kept_with_a_warning(preview_file):
    report = await preview_file("people", "Name,Notes\nAnn Reed,Chain free, cash\n")

    assert list_people(report, "notes") == [("Chain free\ncash",)]
    assert select_values(report["warnings"], "code", "column_index") == [("extra_value", 2)]


async def test_file_without_a_header_keeps_its_first_row(preview_file):
    mapping = json.dumps({0: "full_name", 1: "phones"})

    report = await preview_file("people", "Ann Reed,07700 900123\nTom Cole,\n", mapping=mapping)

    assert (report["header_row_number"], get_counts(report)) == (None, (2, 0, 0))


async def test_header_row_number_zero_reads_every_row(preview_file):
    mapping = json.dumps({0: "full_name"})

    report = await preview_file("people", "Ann\nTom\n", mapping=mapping, header_row_number=0)

    assert list_people(report, "first_name") == [("Ann",), ("Tom",)]


async def test_columns_show_the_guess_and_sample_values(preview_file):
    report = await preview_file("people", "Surname,Source\nReed,\nCole,Board\n")

    assert report["columns"] == [
        {"index": 0, "heading": "Surname", "field": "last_name", "sample_values": ["Reed", "Cole"]},
        {"index": 1, "heading": "Source", "field": "other", "sample_values": ["Board"]},
    ]


async def test_mapping_takes_a_field_from_the_guessed_column(preview_file):
    mapping = json.dumps({1: "last_name", 2: "ignore"})

    report = await preview_file("people", "Surname,Now,Ref\nReed,Cole,17\n", mapping=mapping)

    assert list_people(report, "last_name", "notes") == [("Cole", "Surname: Reed")]


async def test_dry_run_reports_a_missing_name_column(preview_file):
    report = await preview_file("people", "Who,Mobile\nAnn Reed,07700 900123\n")

    assert report["has_required_column"] is False


async def test_xlsx_numbers_dates_and_booleans_are_read(preview_file):
    rows = [
        ["Applicants"],
        [],
        ["Name", "Mobile", "Budget", "Consent", "Consent date"],
        ["Ann Reed", 7700900123, 250000.5, True, date(2026, 6, 3)],
    ]

    report = await preview_file("people", build_xlsx(People=rows))

    assert list_people(
        report, "phones", "max_price", "marketing_consent", "marketing_consent_at"
    ) == [(["07700900123"], 25_000_050, "given", "2026-06-03T00:00:00Z")]


async def test_xlsx_sheet_with_the_best_header_is_selected(preview_file):
    content = build_xlsx(Cover=[["June export"]], People=[["Name"], ["Ann"]])

    report = await preview_file("people", content)

    assert (report["sheet_name"], report["sheet_names"]) == ("People", ["Cover", "People"])


async def test_sheet_name_selects_another_sheet(preview_file):
    content = build_xlsx(Buyers=[["Name"], ["Ann"]], Vendors=[["Name"], ["Tom"]])

    report = await preview_file("people", content, sheet_name="Vendors")

    assert list_people(report, "first_name") == [("Tom",)]

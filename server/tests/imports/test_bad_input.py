from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from hypothesis import given, settings, strategies

from fanlight.models.import_report import ImportField
from tests.support.api_client import get_error
from tests.support.files import build_csv, build_xlsx, get_counts, import_file, post_import

WORKBOOK = build_xlsx(People=[["Name", "Address", "Mobile"], ["Ann", "9 Prior Lane", 7700900123]])

tables = strategies.sampled_from(["people", "properties"])
fragments = strategies.sampled_from(
    [*"\"',;\t\r\n\0 =+-@./:£ßİ²٣", "0", "9", "07700 900123", "E+99", "a@b.c", "k", "pw", "BA2 8QG"]
)
cells = strategies.text(max_size=20) | strategies.lists(fragments, max_size=8).map("".join)


def replace_workbook_entry(name, transform_content):
    buffer = BytesIO()
    with ZipFile(BytesIO(WORKBOOK)) as source, ZipFile(buffer, "w", ZIP_DEFLATED) as target:
        entries = {entry_name: source.read(entry_name) for entry_name in source.namelist()}
        for entry_name, content in (entries | {name: transform_content(entries[name])}).items():
            target.writestr(entry_name, content)
    return buffer.getvalue()


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        pytest.param(b"", (422, "import_file_empty"), id="empty"),
        pytest.param(b",,\n\n", (422, "import_file_empty"), id="blank"),
        pytest.param(b"%PDF-1.7", (422, "import_file_unreadable"), id="pdf"),
        pytest.param(b"\xd0\xcf\x11\xe0\xa1\xb1", (422, "import_file_unreadable"), id="xls"),
        pytest.param(WORKBOOK[:500], (422, "import_file_unreadable"), id="truncated_xlsx"),
        pytest.param(b"Who,Mobile\nAnn,\n", (422, "import_column_missing"), id="no_name_column"),
        pytest.param(b"Name\n" + b"A\n" * 100_001, (413, "import_too_many_rows"), id="rows"),
        pytest.param(b"Name" + b",A" * 500, (413, "import_too_many_columns"), id="columns"),
    ],
)
async def test_unusable_file_is_refused_with_its_cause(preview_client, content, expected):
    response = await post_import(preview_client, "people", content)

    assert get_error(response) == expected


async def test_file_over_20_megabytes_is_refused(preview_client):
    response = await post_import(preview_client, "people", b"a" * (20 * 1024 * 1024 + 1))

    assert get_error(response) == (413, "request_too_large")


async def test_xlsx_that_unpacks_to_over_20_megabytes_is_refused(preview_client):
    content = replace_workbook_entry("xl/styles.xml", lambda xml: xml + b" " * 20 * 1024 * 1024)

    response = await post_import(preview_client, "people", content)

    assert get_error(response) == (413, "request_too_large")


@pytest.mark.parametrize(
    "options",
    [
        {"mapping": "{"},
        {"mapping": '{"5": "notes"}'},
        {"mapping": '{"0": "bedrooms"}'},
        {"mapping": '{"0": "unknown"}'},
        {"default_role": "plumber"},
        {"sheet_name": "Missing"},
        {"header_row_number": 9},
    ],
)
async def test_invalid_option_is_refused(preview_client, options):
    response = await post_import(preview_client, "people", "Name\nAnn\n", **options)

    assert get_error(response) == (422, "invalid_input")


@settings(max_examples=60)
@given(table=tables, content=strategies.binary() | strategies.lists(cells).map("".join))
async def test_no_file_gives_a_server_error(fuzz_client, table, content):
    response = await post_import(fuzz_client, table, content)

    assert response.status_code in (200, 413, 422)


@settings(max_examples=60)
@given(
    table=tables,
    rows=strategies.lists(
        strategies.lists(cells, min_size=len(ImportField), max_size=len(ImportField) + 1),
        max_size=3,
    ),
)
async def test_every_row_is_accounted_for_whatever_its_cells(fuzz_client, table, rows):
    content = build_csv(["Ref", *ImportField], *(["1", *row] for row in rows))

    report = await import_file(fuzz_client, table, content.encode("utf-8-sig"))

    assert sum(get_counts(report)) == len(rows)


@settings(max_examples=60)
@given(
    table=tables,
    name=strategies.sampled_from(ZipFile(BytesIO(WORKBOOK)).namelist()),
    offset=strategies.integers(0, 1_000),
    patch=strategies.binary(max_size=4) | fragments.map(str.encode),
)
async def test_no_damaged_workbook_gives_a_server_error(fuzz_client, table, name, offset, patch):
    content = replace_workbook_entry(name, lambda xml: xml[:offset] + patch + xml[offset + 1 :])

    response = await post_import(fuzz_client, table, content)

    assert response.status_code in (200, 413, 422)

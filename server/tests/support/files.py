"""Builds import files and reads exported ones."""

import csv
import errno
from io import BytesIO, StringIO

from openpyxl import Workbook

DISK_FULL_ERROR = OSError(errno.ENOSPC, "No space left on device")


def build_csv(*rows):
    buffer = StringIO()
    csv.writer(buffer).writerows(rows)
    return buffer.getvalue()


def build_people_csv(row_count):
    rows = ([f"Ann{index}", "Reed", f"07700 9{index:05}"] for index in range(row_count))
    return build_csv(["First name", "Surname", "Mobile"], *rows)


def build_xlsx(**sheets):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for name, rows in sheets.items():
        worksheet = workbook.create_sheet(name)
        for row in rows:
            worksheet.append(row)
    buffer = BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


async def post_import(client, table, content, *, dry_run=False, **options):
    file_bytes = content.encode() if isinstance(content, str) else content
    return await client.post(
        f"/imports/{table}",
        params={"dry_run": dry_run},
        data=options,
        files={"file": ("contacts.csv", file_bytes)},
    )


async def import_file(client, table, content, **options):
    response = await post_import(client, table, content, **options)
    assert response.status_code == 200, response.text
    return response.json()


async def export_table(client, table):
    return (await client.get(f"/exports/{table}.csv")).raise_for_status().content


def parse_csv(content):
    return list(csv.DictReader(StringIO(content.decode("utf-8-sig"), newline="")))


def select_values(records, *keys):
    return [tuple(record[key] for key in keys) for record in records]


def select_fields(record, keys):
    return {key: record[key] for key in keys}


def get_counts(report):
    return report["added_count"], report["duplicate_count"], report["skipped_count"]

"""Finds the header among a sheet's first rows, which can also hold a title."""

import re
from typing import NamedTuple

from fanlight.models.import_run import ImportTable
from fanlight.services.imports.headings import find_heading_field
from fanlight.services.imports.sheets import HEADER_SEARCH_ROW_COUNT, SheetRow

# Part of an e-mail address, a phone number, a price or a postcode. No heading contains one.
RECORD_VALUE = re.compile(r"\w@\w|[0-9]{5}|£[0-9]|[0-9][A-Z]? [0-9][A-Z]{2}\b")


class HeaderScore(NamedTuple):
    known_heading_count: int
    value_count: int


def contains_record_values(row: SheetRow) -> bool:
    return any(RECORD_VALUE.search(cell) for cell in row.cells)


def score_row(row: SheetRow, *, table: ImportTable) -> HeaderScore:
    values = [cell for cell in row.cells if cell]
    known_count = sum(find_heading_field(value, table=table) is not None for value in values)
    record_value_count = sum(RECORD_VALUE.search(value) is not None for value in values)
    # A record can contain a word that is also a heading, such as the label "Mobile".
    return HeaderScore(max(known_count - record_value_count, 0), len(values))


def score_rows(rows: list[SheetRow], *, table: ImportTable) -> HeaderScore:
    scores = (score_row(row, table=table) for row in rows[:HEADER_SEARCH_ROW_COUNT])
    return max(scores, default=HeaderScore(0, 0))


def find_header(rows: list[SheetRow], *, table: ImportTable) -> SheetRow | None:
    candidates = rows[:HEADER_SEARCH_ROW_COUNT]
    best_row = max(candidates, key=lambda row: score_row(row, table=table))
    if score_row(best_row, table=table).known_heading_count:
        return best_row
    first_table_row = next((row for row in candidates if len(row.cells) > 1), rows[0])
    return None if contains_record_values(first_table_row) else first_table_row

"""The rows of a file, in the same form for CSV and XLSX."""

from collections.abc import Iterable
from dataclasses import dataclass

from fanlight.limits import MAX_IMPORT_ROWS
from fanlight.services.imports.errors import TooManyColumnsError, TooManyRowsError
from fanlight.services.spreadsheet_values import unescape_cell

MAX_COLUMNS = 500
HEADER_SEARCH_ROW_COUNT = 30
# Excel's last row. It bounds the time spent on blank rows, which `MAX_IMPORT_ROWS` does not count.
MAX_ROW_NUMBER = 1_048_576
# Zero-width and text-direction marks, which arrive with text copied from a phone or a web page.
INVISIBLE_CHARACTERS = "\u200b\u200e\u200f\u202a\u202c\u202d\u2060\ufeff"


@dataclass(frozen=True, slots=True)
class SheetRow:
    # As a spreadsheet shows it: from 1, counting blank rows.
    number: int
    cells: list[str]
    is_malformed: bool = False


@dataclass(frozen=True)
class Sheet:
    name: str | None
    rows: list[SheetRow]


def clean_cell(text: str) -> str:
    return unescape_cell(text.strip().strip(INVISIBLE_CHARACTERS).strip())


def build_row(number: int, raw_cells: Iterable[str]) -> SheetRow:
    cells = [text and clean_cell(text) for text in raw_cells]
    while cells and not cells[-1]:
        cells.pop()
    return SheetRow(number, cells)


def check_row_count(row_count: int) -> None:
    if row_count > MAX_IMPORT_ROWS:
        raise TooManyRowsError(f"the file exceeds max_rows={MAX_IMPORT_ROWS}")


def collect_rows(rows: Iterable[SheetRow]) -> list[SheetRow]:
    """Return the rows that are not blank, and stop reading as soon as a limit is exceeded."""
    collected_rows: list[SheetRow] = []
    for row in rows:
        if row.number > MAX_ROW_NUMBER:
            raise TooManyRowsError(f"the file exceeds max_row_number={MAX_ROW_NUMBER}")
        if len(row.cells) > MAX_COLUMNS:
            raise TooManyColumnsError(f"row_number={row.number} exceeds max_columns={MAX_COLUMNS}")
        if row.cells:
            collected_rows.append(row)
            check_row_count(len(collected_rows) - HEADER_SEARCH_ROW_COUNT)
    return collected_rows

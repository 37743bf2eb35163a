"""Turns data rows into validated record fields, without database access."""

import re
from collections.abc import Callable
from dataclasses import dataclass

from pydantic import ValidationError

from fanlight.limits import MAX_SHORT_TEXT_LENGTH
from fanlight.models.import_report import RowWarning, SkipCode, SkippedRow
from fanlight.models.synced import TableName
from fanlight.services.imports.errors import UnusableRowError
from fanlight.services.imports.row_reader import RowReader
from fanlight.services.imports.sheets import SheetRow
from fanlight.services.imports.source import ImportSource
from fanlight.services.imports.values import normalize_text
from fanlight.services.rows import Row
from fanlight.services.sync.tables import SYNCED_TABLES

TOTAL_LABEL = re.compile(
    r"(grand |sub-?)?totals?( (contacts|people|properties|records|rows))?[\s:0-9,]*", re.IGNORECASE
)

ReadFields = Callable[[RowReader], Row]


@dataclass(frozen=True)
class ParsedRow:
    row_number: int
    fields: Row
    warnings: list[RowWarning]


def parse_rows(
    source: ImportSource, rows: list[SheetRow], read_fields: ReadFields
) -> list[ParsedRow | SkippedRow]:
    results: list[ParsedRow | SkippedRow] = []
    for row in rows:
        try:
            results.append(parse_row(source, row, read_fields))
        except UnusableRowError as error:
            value = ", ".join(filter(None, row.cells))[:MAX_SHORT_TEXT_LENGTH]
            results.append(SkippedRow(row_number=row.number, code=error.code, value=value))
    return results


def parse_row(source: ImportSource, row: SheetRow, read_fields: ReadFields) -> ParsedRow:
    is_separator_line = not any(map(normalize_text, row.cells))
    if row.is_malformed or is_separator_line:
        raise UnusableRowError(SkipCode.MALFORMED_ROW)
    if source.header and row.cells == source.header.cells:
        raise UnusableRowError(SkipCode.REPEATED_HEADER)
    if TOTAL_LABEL.fullmatch(next(filter(None, row.cells))):
        raise UnusableRowError(SkipCode.TOTAL_ROW)

    reader = RowReader(source, row)
    fields = read_fields(reader)
    # A stored record that fails the sync rules could never be edited.
    try:
        validated = SYNCED_TABLES[TableName(source.table)].fields_model.model_validate(fields)
    except ValidationError:
        raise UnusableRowError(SkipCode.MALFORMED_ROW) from None
    return ParsedRow(row.number, fields | vars(validated), reader.warnings)

"""Reads one row's cells by field. A value that is not used goes to the notes, with a warning."""

import re
from collections.abc import Callable, Mapping
from datetime import datetime
from functools import partial
from typing import NamedTuple, TypeVar

from fanlight.limits import MAX_LONG_TEXT_LENGTH, MAX_SHORT_TEXT_LENGTH
from fanlight.models.import_report import ImportColumn, ImportField, RowWarning, WarningCode
from fanlight.services.imports.choices import Choice, parse_choice
from fanlight.services.imports.dates import parse_timestamp
from fanlight.services.imports.errors import UnusableValueError
from fanlight.services.imports.sheets import SheetRow
from fanlight.services.imports.source import ImportSource
from fanlight.services.privacy.owner_notes import mark_owner_lines

Value = TypeVar("Value")

OWNER_FIELDS = (ImportField.OWNER_NAME, ImportField.OWNER_EMAILS, ImportField.OWNER_PHONES)
TRAILING_HOUSE_NUMBER = re.compile(r"(?:^|, )[0-9]\S*$")
# Outlook writes these values, under these headings, wherever nothing was entered.
OUTLOOK_PLACEHOLDERS = {
    "Anniversary": "0/0/00",
    "Birthday": "0/0/00",
    "Gender": "Unspecified",
    "Priority": "Normal",
    "Private": "False",
    "Sensitivity": "Normal",
}


class Cell(NamedTuple):
    column: ImportColumn
    text: str


class RowReader:
    def __init__(self, source: ImportSource, row: SheetRow) -> None:
        self.source = source
        self.warnings: list[RowWarning] = []
        self._row_number = row.number
        self._cells: dict[ImportField, list[Cell]] = {}
        for column, text in zip(source.columns, row.cells, strict=False):
            if text:
                self._cells.setdefault(column.field, []).append(Cell(column, text))
        self._note_cells = self.list_cells(ImportField.NOTES)

    def list_cells(self, *fields: ImportField) -> list[Cell]:
        return [cell for field in fields for cell in self._cells.get(field, ())]

    def split_cells(self, field: ImportField, split: Callable[[str], list[str]]) -> list[Cell]:
        cells = self._cells.get(field, ())
        return [Cell(cell.column, item) for cell in cells for item in split(cell.text)]

    def select_cell(self, field: ImportField) -> Cell | None:
        """Return the first cell of `field`, which holds at most one value."""
        if field not in self._cells:
            return None
        first_cell, *extra_cells = self._cells[field]
        for cell in extra_cells:
            self.reject_cell(cell, WarningCode.EXTRA_VALUE)
        return first_cell

    def parse_cell(
        self, cell: Cell, parse: Callable[[str], Value], *, max_length: int = MAX_SHORT_TEXT_LENGTH
    ) -> Value | None:
        if len(cell.text) > max_length:
            self.reject_cell(cell, WarningCode.VALUE_TOO_LONG)
            return None
        try:
            return parse(cell.text)
        except UnusableValueError as error:
            self.reject_cell(cell, error.code)
            return None

    def parse_cells(
        self, cells: list[Cell], parse: Callable[[str], Value], *, max_count: int
    ) -> list[Value]:
        """Return up to `max_count` distinct values."""
        values: list[Value] = []
        for cell in cells:
            value = self.parse_cell(cell, parse)
            if value is None or value in values:
                continue
            if len(values) < max_count:
                values.append(value)
            else:
                self.reject_cell(cell, WarningCode.EXTRA_VALUE)
        return values

    def read_value(
        self,
        field: ImportField,
        parse: Callable[[str], Value],
        *,
        max_length: int = MAX_SHORT_TEXT_LENGTH,
    ) -> Value | None:
        cell = self.select_cell(field)
        return self.parse_cell(cell, parse, max_length=max_length) if cell else None

    def read_choice(self, field: ImportField, synonyms: Mapping[str, Choice]) -> Choice | None:
        return self.read_value(field, lambda text: parse_choice(text, synonyms))

    def read_timestamp(self, field: ImportField) -> datetime | None:
        parse = partial(parse_timestamp, has_month_first_dates=self.source.has_month_first_dates)
        return self.read_value(field, parse)

    def read_address(self, field: ImportField) -> str:
        address = ""
        for cell in self.list_cells(field):
            is_street_name = TRAILING_HOUSE_NUMBER.search(address) and cell.text[0].isalpha()
            separator = " " if is_street_name else ", "
            extended_address = address + separator + cell.text if address else cell.text
            if len(extended_address) <= MAX_SHORT_TEXT_LENGTH:
                address = extended_address
            else:
                self.reject_cell(cell, WarningCode.VALUE_TOO_LONG)
        return address

    def keep_in_notes(self, cell: Cell) -> None:
        heading = cell.column.heading.removesuffix(":")
        note = f"{heading}: {cell.text}" if heading else cell.text
        if cell.column.field in OWNER_FIELDS:
            note = mark_owner_lines(note)
        self._note_cells.append(Cell(cell.column, note))

    def reject_cell(self, cell: Cell, code: WarningCode) -> None:
        self.keep_in_notes(cell)
        self._add_warning(cell, code)

    def build_notes(self) -> str | None:
        """Join the notes and every kept value. Call this after all other fields are read."""
        header = self.source.header
        for cell in self.list_cells(ImportField.OTHER):
            if header and cell.column.index >= len(header.cells):
                self.reject_cell(cell, WarningCode.EXTRA_VALUE)
            elif cell.text != OUTLOOK_PLACEHOLDERS.get(cell.column.heading):
                self.keep_in_notes(cell)

        notes = "\n".join(dict.fromkeys(cell.text for cell in self._note_cells))
        if len(notes) > MAX_LONG_TEXT_LENGTH:
            longest_cell = max(self._note_cells, key=lambda cell: len(cell.text))
            omitted_cell = Cell(longest_cell.column, notes[MAX_LONG_TEXT_LENGTH:])
            self._add_warning(omitted_cell, WarningCode.NOTES_TRUNCATED)
        return notes[:MAX_LONG_TEXT_LENGTH] or None

    def _add_warning(self, cell: Cell, code: WarningCode) -> None:
        self.warnings.append(
            RowWarning(
                row_number=self._row_number,
                code=code,
                column_index=cell.column.index,
                column=cell.column.heading,
                value=cell.text[:MAX_SHORT_TEXT_LENGTH],
            )
        )

"""Accounts for every row in an `ImportReport`."""

from fanlight.models.import_report import ImportReport, PreviewRow, RowOutcome, SkippedRow
from fanlight.models.import_run import ImportTable
from fanlight.models.person import PersonFields
from fanlight.models.property import PropertyFields
from fanlight.services.imports.duplicates import DuplicateIndex
from fanlight.services.imports.headings import list_available_fields
from fanlight.services.imports.parsing import ParsedRow
from fanlight.services.imports.source import ImportSource
from fanlight.services.rows import Row

PREVIEW_ROW_COUNT = 10
MAX_LISTED_ITEMS = 1_000


class ReportBuilder:
    def __init__(self, source: ImportSource) -> None:
        self._table = source.table
        self.report = ImportReport(
            row_count=len(source.rows),
            columns=source.columns,
            available_fields=list_available_fields(source.table),
            has_required_column=source.has_required_column,
            header_row_number=source.header.number if source.header else None,
            sheet_name=source.sheet_name,
            sheet_names=source.sheet_names,
        )

    def add_rows(self, rows: list[ParsedRow | SkippedRow], duplicates: DuplicateIndex) -> list[Row]:
        """Record each row's outcome, and return the fields of the records to insert."""
        new_records = []
        for row in rows:
            if isinstance(row, SkippedRow):
                self._add_skipped_row(row)
            elif duplicates.add_if_new(row.fields):
                self._add_new_row(row)
                new_records.append(row.fields)
            else:
                self._add_duplicate_row(row)
        return new_records

    def _add_skipped_row(self, row: SkippedRow) -> None:
        self.report.skipped_count += 1
        if self.report.skipped_count <= MAX_LISTED_ITEMS:
            self.report.skipped_rows.append(row)
        self._add_preview(row, RowOutcome.SKIPPED)

    def _add_new_row(self, row: ParsedRow) -> None:
        self.report.added_count += 1
        self.report.warning_count += len(row.warnings)
        self.report.warnings.extend(row.warnings[: MAX_LISTED_ITEMS - len(self.report.warnings)])
        self._add_preview(row, RowOutcome.ADDED)

    def _add_duplicate_row(self, row: ParsedRow) -> None:
        self.report.duplicate_count += 1
        if self.report.duplicate_count <= MAX_LISTED_ITEMS:
            self.report.duplicate_row_numbers.append(row.row_number)
        self._add_preview(row, RowOutcome.DUPLICATE)

    def _add_preview(self, row: ParsedRow | SkippedRow, outcome: RowOutcome) -> None:
        if len(self.report.preview) == PREVIEW_ROW_COUNT:
            return
        preview_row = PreviewRow(row_number=row.row_number, outcome=outcome)
        if isinstance(row, ParsedRow) and self._table is ImportTable.PEOPLE:
            preview_row.person = PersonFields.model_validate(row.fields)
        elif isinstance(row, ParsedRow):
            preview_row.property = PropertyFields.model_validate(row.fields)
        self.report.preview.append(preview_row)

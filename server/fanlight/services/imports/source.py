"""Turns an uploaded file into mapped columns and data rows."""

from dataclasses import dataclass

from fanlight.errors import InvalidInputError
from fanlight.limits import MAX_IMPORT_BYTES
from fanlight.models.import_report import ImportColumn, ImportField, ImportOptions
from fanlight.models.import_run import ImportTable
from fanlight.services.imports.columns import build_columns
from fanlight.services.imports.csv_reader import read_csv
from fanlight.services.imports.dates import is_month_first
from fanlight.services.imports.errors import EmptyFileError, FileTooLargeError, UnreadableFileError
from fanlight.services.imports.header import find_header, score_rows
from fanlight.services.imports.sheets import Sheet, SheetRow, check_row_count
from fanlight.services.imports.xlsx_reader import read_xlsx

ZIP_SIGNATURE = b"PK\x03\x04"
# XLS or password-protected XLSX, PDF and vCard: the files that are picked by mistake.
UNSUPPORTED_SIGNATURES = (b"\xd0\xcf\x11\xe0", b"%PDF", b"BEGIN:VCARD")
IDENTIFYING_FIELDS = (
    ImportField.FULL_NAME,
    ImportField.FIRST_NAME,
    ImportField.LAST_NAME,
    ImportField.ADDRESS_LINE,
)
DATE_FIELDS = (ImportField.MARKETING_CONSENT_AT, ImportField.LISTED_AT)


@dataclass(frozen=True)
class ImportSource:
    table: ImportTable
    options: ImportOptions
    sheet_name: str | None
    sheet_names: list[str]
    header: SheetRow | None
    columns: list[ImportColumn]
    fields: frozenset[ImportField]
    rows: list[SheetRow]
    has_month_first_dates: bool

    @property
    def has_required_column(self) -> bool:
        return not self.fields.isdisjoint(IDENTIFYING_FIELDS)


def read_source(content: bytes, *, table: ImportTable, options: ImportOptions) -> ImportSource:
    sheets = [sheet for sheet in read_sheets(content, table=table) if sheet.rows]
    if not sheets:
        raise EmptyFileError("the file has no rows")
    sheet = select_sheet(sheets, table=table, sheet_name=options.sheet_name)
    header = select_header(sheet, table=table, row_number=options.header_row_number)
    rows = [row for row in sheet.rows if header is None or row.number > header.number]
    check_row_count(len(rows))

    headings = header.cells if header else []
    columns = build_columns(headings, rows, table=table, mapping=options.mapping or {})
    return ImportSource(
        table=table,
        options=options,
        sheet_name=sheet.name,
        sheet_names=[sheet.name for sheet in sheets if sheet.name],
        header=header,
        columns=columns,
        fields=frozenset(column.field for column in columns),
        rows=rows,
        has_month_first_dates=contains_month_first_date(columns, rows),
    )


def read_sheets(content: bytes, *, table: ImportTable) -> list[Sheet]:
    if len(content) > MAX_IMPORT_BYTES:
        raise FileTooLargeError(f"file_bytes={len(content)} exceeds max_bytes={MAX_IMPORT_BYTES}")
    if content.startswith(UNSUPPORTED_SIGNATURES):
        raise UnreadableFileError("the file is neither CSV nor an XLSX without a password")
    if content.startswith(ZIP_SIGNATURE):
        return read_xlsx(content)
    return [read_csv(content, table=table)]


def select_sheet(sheets: list[Sheet], *, table: ImportTable, sheet_name: str | None) -> Sheet:
    if sheet_name is None:
        return max(
            sheets, key=lambda sheet: score_rows(sheet.rows, table=table).known_heading_count
        )
    for sheet in sheets:
        if sheet.name == sheet_name:
            return sheet
    raise InvalidInputError(f"sheet_name={sheet_name!a:.200} is not a visible sheet with rows")


def select_header(sheet: Sheet, *, table: ImportTable, row_number: int | None) -> SheetRow | None:
    if row_number is None:
        return find_header(sheet.rows, table=table)
    if row_number == 0:
        return None
    for row in sheet.rows:
        if row.number == row_number:
            return row
    raise InvalidInputError(f"header_row_number={row_number} is blank or past the last row")


def contains_month_first_date(columns: list[ImportColumn], rows: list[SheetRow]) -> bool:
    return any(
        is_month_first(row.cells[column.index])
        for column in columns
        if column.field in DATE_FIELDS
        for row in rows
        if column.index < len(row.cells)
    )

from collections.abc import Iterable
from contextlib import closing
from datetime import datetime
from io import BytesIO
from zipfile import ZipFile

from openpyxl import load_workbook
from openpyxl.utils.escape import unescape

from fanlight.errors import DomainError
from fanlight.limits import MAX_IMPORT_BYTES
from fanlight.models.field_types import UNSTORABLE_CHARACTERS
from fanlight.services.imports.errors import FileTooLargeError, UnreadableFileError
from fanlight.services.imports.sheets import Sheet, build_row, collect_rows


def read_xlsx(content: bytes) -> list[Sheet]:
    try:
        check_unpacked_size(content)
        return read_visible_sheets(content)
    except DomainError:
        raise
    # openpyxl has no base exception: a damaged workbook raises whatever its parsers raise.
    except Exception as error:
        raise UnreadableFileError(f"reading XLSX failed with {type(error).__name__}") from error


def check_unpacked_size(content: bytes) -> None:
    # `zipfile` never reads past an entry's declared size, so the declared sizes are a true bound.
    with ZipFile(BytesIO(content)) as archive:
        byte_count = sum(entry.file_size for entry in archive.infolist())
    if byte_count > MAX_IMPORT_BYTES:
        raise FileTooLargeError(f"unpacked_bytes={byte_count} exceeds max_bytes={MAX_IMPORT_BYTES}")


def read_visible_sheets(content: bytes) -> list[Sheet]:
    sheets = []
    with closing(load_workbook(BytesIO(content), read_only=True, data_only=True)) as workbook:
        for worksheet in workbook.worksheets:
            if worksheet.sheet_state == "visible":
                # Some exporters declare dimensions that are smaller than the data.
                worksheet.reset_dimensions()
                sheets.append(build_sheet(worksheet.title, worksheet.iter_rows(values_only=True)))
    return sheets


def build_sheet(name: str, value_rows: Iterable[Iterable[object]]) -> Sheet:
    rows = (
        build_row(number, map(format_cell, values))
        for number, values in enumerate(value_rows, start=1)
    )
    return Sheet(name, collect_rows(rows))


def format_cell(value: object) -> str:
    match value:
        case None:
            return ""
        case str():
            return UNSTORABLE_CHARACTERS.sub("", unescape(value))
        case float():
            # A spreadsheet shows 15 significant digits; further digits are binary rounding error.
            return f"{value:.15g}"
        case datetime():
            return value.isoformat().removesuffix("T00:00:00")
        case _:
            return str(value)

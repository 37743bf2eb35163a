import csv
from collections.abc import Iterator
from io import StringIO
from itertools import count, islice

import charset_normalizer

from fanlight.models.field_types import UNSTORABLE_CHARACTERS
from fanlight.models.import_run import ImportTable
from fanlight.services.imports.errors import UnreadableFileError
from fanlight.services.imports.header import HeaderScore, score_rows
from fanlight.services.imports.sheets import (
    HEADER_SEARCH_ROW_COUNT,
    Sheet,
    SheetRow,
    build_row,
    collect_rows,
)

DELIMITERS = (",", ";", "\t", "|")
DELIMITER_SAMPLE_LENGTH = 64 * 1024
# Each unclosed quote rereads the lines that it consumed, which is quadratic without a limit.
MAX_REREAD_LINES = 1_000_000


def read_csv(content: bytes, *, table: ImportTable) -> Sheet:
    stream = StringIO(decode_text(content), newline="")
    sample = StringIO(stream.read(DELIMITER_SAMPLE_LENGTH), newline="")
    delimiter = detect_delimiter(sample, table=table)
    return Sheet(name=None, rows=collect_rows(parse_rows(stream, delimiter=delimiter)))


def decode_text(content: bytes) -> str:
    match = charset_normalizer.from_bytes(
        content,
        cp_isolation=["utf_8", "utf_16", "cp1252"],
        # Scoring a sample misreads "£" and "€". With an empty sample, valid UTF-8 is always chosen.
        steps=1,
        chunk_size=0,
        # Text such as "charset=windows-1252" in a cell does not declare the file's encoding.
        preemptive_behaviour=False,
    ).best()
    if match is None:
        raise UnreadableFileError("the file is not XLSX, or text in UTF-8, UTF-16 or Windows-1252")
    return UNSTORABLE_CHARACTERS.sub("", str(match)).removeprefix("\ufeff")


def detect_delimiter(sample: StringIO, *, table: ImportTable) -> str:
    """Return the delimiter that gives the best header. A title line misleads `csv.Sniffer`."""

    def score_delimiter(delimiter: str) -> HeaderScore:
        rows = (row for row in parse_rows(sample, delimiter=delimiter) if row.cells)
        return score_rows(list(islice(rows, HEADER_SEARCH_ROW_COUNT)), table=table)

    present_delimiters = [delimiter for delimiter in DELIMITERS if delimiter in sample.getvalue()]
    return max(present_delimiters, key=score_delimiter, default=",")


def parse_rows(stream: StringIO, *, delimiter: str) -> Iterator[SheetRow]:
    """Yield every row. A quoting error affects only the line on which its row starts."""
    stream.seek(0)
    reader = csv.reader(stream, delimiter=delimiter, skipinitialspace=True, strict=True)
    reread_line_count = 0
    for number in count(1):
        start_offset, start_line_number = stream.tell(), reader.line_num
        try:
            yield build_row(number, next(reader))
        except StopIteration:
            return
        except csv.Error:
            reread_line_count += reader.line_num - start_line_number
            if reread_line_count > MAX_REREAD_LINES:
                raise UnreadableFileError(f"unclosed quotes up to row_number={number}") from None
            stream.seek(start_offset)
            yield parse_irregular_line(stream.readline(), number=number, delimiter=delimiter)


def parse_irregular_line(line: str, *, number: int, delimiter: str) -> SheetRow:
    has_unclosed_quote = line.count('"') % 2 == 1
    if has_unclosed_quote or len(line) > csv.field_size_limit():
        return SheetRow(number, [line.strip()], is_malformed=True)
    return build_row(number, next(csv.reader([line], delimiter=delimiter, skipinitialspace=True)))

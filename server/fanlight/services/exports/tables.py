"""Streams a table as CSV. No connection is held while a slow client reads a chunk."""

import asyncio
import codecs
import csv
from collections.abc import AsyncIterator, Iterable
from io import StringIO
from uuid import UUID

from sqlalchemy import select

from fanlight.database import SessionFactory
from fanlight.models.synced import TableName
from fanlight.services.exports.cells import format_cell, load_linked_rows
from fanlight.services.exports.columns import ExportColumn, list_export_columns
from fanlight.services.exports.formatting import format_exact_timestamp
from fanlight.services.rows import Row, get_table, select_rows
from fanlight.services.spreadsheet_values import escape_cell
from fanlight.services.sync.batch import RowKey

CHUNK_ROW_COUNT = 1_000
# Import reads these columns, so they keep their milliseconds and their UTC offset.
EXACT_TIMESTAMP_COLUMNS = ("marketing_consent_at", "listed_at")


async def list_exported_ids(
    session_factory: SessionFactory, *, agency_id: UUID, table_name: TableName
) -> list[UUID]:
    columns = get_table(table_name).c
    statement = (
        select(columns.id)
        .where(columns.agency_id == agency_id, ~columns.deleted)
        .order_by(columns.created_at, columns.updated_at)
    )
    if table_name is TableName.PEOPLE:
        statement = statement.where(columns.erased_at.is_(None))
    async with session_factory() as session:
        connection = await session.connection()
        return list(await connection.scalars(statement))


async def stream_rows(
    session_factory: SessionFactory, *, agency_id: UUID, table_name: TableName
) -> AsyncIterator[list[Row]]:
    """Yield the records that are neither deleted nor erased, oldest first."""
    ids = await list_exported_ids(session_factory, agency_id=agency_id, table_name=table_name)
    for start_index in range(0, len(ids), CHUNK_ROW_COUNT):
        chunk_ids = ids[start_index : start_index + CHUNK_ROW_COUNT]
        async with session_factory() as session:
            rows = await select_rows(
                session, agency_id=agency_id, table_name=table_name, ids=chunk_ids
            )
        yield sorted(rows, key=lambda row: (row["created_at"], row["updated_at"]))


async def stream_csv(
    session_factory: SessionFactory, *, agency_id: UUID, table_name: TableName
) -> AsyncIterator[bytes]:
    columns = list_export_columns(table_name)
    # Without the byte order mark, Excel reads UTF-8 as Windows-1252.
    yield codecs.BOM_UTF8 + encode_lines([[column.heading for column in columns]])
    async for rows in stream_rows(session_factory, agency_id=agency_id, table_name=table_name):
        async with session_factory() as session:
            linked_rows = await load_linked_rows(
                session, agency_id=agency_id, columns=columns, rows=rows
            )
        yield await asyncio.to_thread(encode_rows, rows, columns, linked_rows)


def encode_rows(
    rows: list[Row], columns: list[ExportColumn], linked_rows: dict[RowKey, Row]
) -> bytes:
    return encode_lines(
        [format_csv_cell(row, column, linked_rows) for column in columns] for row in rows
    )


def format_csv_cell(row: Row, column: ExportColumn, linked_rows: dict[RowKey, Row]) -> str:
    value = row[column.name]
    if value is None:
        return ""
    if column.name in EXACT_TIMESTAMP_COLUMNS:
        return format_exact_timestamp(value)
    return escape_cell(format_cell(row, column, linked_rows))


def encode_lines(lines: Iterable[list[str]]) -> bytes:
    buffer = StringIO()
    # Unquoted, "a;=1+1" becomes a formula in a spreadsheet that also splits at semicolons.
    csv.writer(buffer, quoting=csv.QUOTE_ALL).writerows(lines)
    return buffer.getvalue().encode()

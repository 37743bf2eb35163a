"""Builds the text of a cell, with the names of the records that it references."""

from collections import defaultdict
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from fanlight.models.synced import TableName
from fanlight.services.exports.columns import MONEY_COLUMNS, ExportColumn
from fanlight.services.exports.formatting import format_photo_path, format_pounds, format_value
from fanlight.services.rows import Row, select_rows
from fanlight.services.sync.batch import RowKey


def list_referenced_ids(row: Row, column: ExportColumn) -> list[UUID]:
    value = row[column.name]
    if value is None:
        return []
    return value if isinstance(value, list) else [value]


async def load_linked_rows(
    session: AsyncSession, *, agency_id: UUID, columns: list[ExportColumn], rows: list[Row]
) -> dict[RowKey, Row]:
    ids_by_table: defaultdict[TableName, set[UUID]] = defaultdict(set)
    for column in columns:
        if column.link:
            for row in rows:
                ids_by_table[column.link.table_name].update(list_referenced_ids(row, column))
    return {
        (table_name, row["id"]): row
        for table_name, ids in ids_by_table.items()
        for row in await select_rows(session, agency_id=agency_id, table_name=table_name, ids=ids)
    }


def format_cell(row: Row, column: ExportColumn, linked_rows: dict[RowKey, Row]) -> str:
    value = row[column.name]
    if value is None:
        return ""
    if column.link:
        return "; ".join(
            column.link.format_record(linked_rows[column.link.table_name, record_id])
            for record_id in list_referenced_ids(row, column)
        )
    if column.name in MONEY_COLUMNS:
        return format_pounds(value)
    if column.name == "path":
        return format_photo_path(row)
    return format_value(value)

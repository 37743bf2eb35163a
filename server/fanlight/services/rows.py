"""Bulk reads and writes of rows as dictionaries, several times faster than ORM objects."""

from collections.abc import Collection, Sequence
from functools import cache
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import Table, TextClause, any_, bindparam, select, text
from sqlmodel.ext.asyncio.session import AsyncSession

from fanlight.models import metadata

Row = dict[str, Any]


def get_table(table_name: str) -> Table:
    return metadata.tables[table_name]


async def select_rows(
    session: AsyncSession,
    *,
    agency_id: UUID,
    table_name: str,
    ids: Collection[UUID],
    id_column: str = "id",
) -> list[Row]:
    """Return the agency's rows whose `id_column` is one of `ids`."""
    if not ids:
        return []
    table = get_table(table_name)
    statement = select(table).where(
        table.c.agency_id == agency_id, table.c[id_column] == any_(bindparam("ids", list(ids)))
    )
    connection = await session.connection()
    result = await connection.execute(statement)
    return [dict(row) for row in result.mappings()]


@cache
def build_upsert_statement(table_name: str) -> TextClause:
    assignments = ", ".join(
        f'"{column.name}" = excluded."{column.name}"'
        for column in get_table(table_name).columns
        if not column.primary_key
    )
    return text(f"""
        INSERT INTO {table_name}
        SELECT * FROM json_populate_recordset(CAST(NULL AS {table_name}), CAST(:rows AS json))
        ON CONFLICT (agency_id, id) DO UPDATE SET {assignments}
    """)


async def upsert_rows(session: AsyncSession, *, table_name: str, rows: Sequence[Row]) -> None:
    """Insert or replace whole `rows` in one statement. A missing key is stored as NULL."""
    if rows:
        connection = await session.connection()
        await connection.execute(
            build_upsert_statement(table_name), {"rows": to_json(rows).decode()}
        )

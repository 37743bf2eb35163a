"""Bulk reads and writes of rows as dictionaries, several times faster than ORM objects."""

from collections.abc import Collection, Sequence
from functools import cache
from typing import Any
from uuid import UUID

import orjson
from sqlalchemy import ARRAY, Column, Enum, Table, TextClause, TextualSelect, text
from sqlmodel.ext.asyncio.session import AsyncSession

from fanlight.models import metadata

Row = dict[str, Any]


def encode_json(value: object) -> bytes:
    """orjson encodes rows with UUIDs, enums and timestamps five times faster than pydantic."""
    return orjson.dumps(value, option=orjson.OPT_UTC_Z)


def get_table(table_name: str) -> Table:
    return metadata.tables[table_name]


def holds_enums(column: Column[Any]) -> bool:
    value_type = column.type.item_type if isinstance(column.type, ARRAY) else column.type
    return isinstance(value_type, Enum)


@cache
def build_select_statement(table_name: str, id_column: str) -> TextualSelect:
    columns = get_table(table_name).columns
    column_list = ", ".join(f'"{column.name}"' for column in columns)
    # psycopg converts every other type, and SQLAlchemy would convert each of its values again.
    enum_types = {column.name: column.type for column in columns if holds_enums(column)}
    # `OFFSET 0` forces one index lookup per id. With `= ANY(:ids)`, PostgreSQL scans all of the
    # agency's rows whenever its statistics predate the agency's growth.
    return text(f"""
        SELECT found.* FROM json_array_elements_text(CAST(:ids AS json)) AS requested_id, LATERAL (
            SELECT {column_list} FROM {table_name}
            WHERE agency_id = :agency_id AND {id_column} = CAST(requested_id AS uuid) OFFSET 0
        ) AS found
    """).columns(**enum_types)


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
    connection = await session.connection()
    result = await connection.execute(
        build_select_statement(table_name, id_column),
        {"agency_id": agency_id, "ids": encode_json(list(set(ids))).decode()},
    )
    # SQLAlchemy's names are a subclass of `str`, which orjson refuses as a key.
    columns = tuple(map(str, result.keys()))
    return [dict(zip(columns, values, strict=True)) for values in result.all()]


@cache
def build_upsert_statement(table_name: str, preserved_columns: tuple[str, ...]) -> TextClause:
    assignments = ", ".join(
        f'"{column.name}" = excluded."{column.name}"'
        for column in get_table(table_name).columns
        if not column.primary_key and column.name not in preserved_columns
    )
    return text(f"""
        INSERT INTO {table_name}
        SELECT * FROM json_populate_recordset(CAST(NULL AS {table_name}), CAST(:rows AS json))
        ON CONFLICT (agency_id, id) DO UPDATE SET {assignments}
    """)


async def upsert_rows(
    session: AsyncSession,
    *,
    table_name: str,
    rows: Sequence[Row],
    preserved_columns: tuple[str, ...] = (),
) -> None:
    """Insert or replace whole `rows` in one statement. A missing key is stored as NULL.

    A row that already exists keeps its values of `preserved_columns`.
    """
    if rows:
        connection = await session.connection()
        await connection.execute(
            build_upsert_statement(table_name, preserved_columns),
            {"rows": encode_json(rows).decode()},
        )

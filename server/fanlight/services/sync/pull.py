"""Reads changed records. PostgreSQL builds the JSON, which is faster than model objects."""

from datetime import UTC, datetime
from uuid import UUID

import orjson
from sqlmodel.ext.asyncio.session import AsyncSession

from fanlight.models.synced import TableName
from fanlight.services.sync.tables import SYNCED_TABLES

OLDEST_CURSOR = datetime(1970, 1, 1, tzinfo=UTC)


def build_range_query(table_name: TableName, *, upper_bound: str) -> str:
    columns = ", ".join(f'"{column}"' for column in SYNCED_TABLES[table_name].public_columns)
    return f"""
        SELECT {columns} FROM {table_name}
        WHERE agency_id = %(agency_id)s AND updated_at > %(since)s AND updated_at <= {upper_bound}
        ORDER BY updated_at
    """


def build_page_statement() -> str:
    """Build one statement, so that the bound and every table come from one snapshot.

    It returns a row of name and JSON per table and per page field. Nesting them in PostgreSQL
    copies the whole page at each level, which nearly doubles the time.
    """
    versions = " UNION ALL ".join(
        f"""(SELECT updated_at FROM {table_name}
             WHERE agency_id = %(agency_id)s AND updated_at > %(since)s
             ORDER BY updated_at LIMIT %(limit)s + 1)"""
        for table_name in TableName
    )
    tables = " UNION ALL ".join(
        f"""SELECT '{table_name}', coalesce(json_agg(record), '[]')::text
            FROM ({build_range_query(table_name, upper_bound="(SELECT bound FROM page)")}) AS record
        """
        for table_name in TableName
    )
    total_count = " + ".join(
        f"(SELECT count(*) FROM {table_name} WHERE agency_id = %(agency_id)s)"
        for table_name in TableName
    )
    return f"""
        WITH versions AS (
            SELECT updated_at FROM ({versions}) AS candidates
            ORDER BY updated_at LIMIT %(limit)s + 1
        ), page AS (
            SELECT coalesce(max(updated_at), %(since)s) AS bound
            FROM (SELECT updated_at FROM versions ORDER BY updated_at LIMIT %(limit)s) AS included
        )
        {tables}
        UNION ALL
        SELECT key, value::text FROM page, json_each(json_build_object(
            'cursor', to_char(bound, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
            'has_more', (SELECT count(*) > %(limit)s FROM versions),
            'database_epoch', (SELECT epoch FROM database_state),
            'total_count', CASE WHEN %(is_first_page)s THEN {total_count} END
        ))
    """


PAGE_STATEMENT = build_page_statement()


async def read_page_json(
    session: AsyncSession, *, agency_id: UUID, since: datetime | None, limit: int
) -> bytes:
    """Return a `SyncPage`, as JSON, with the first `limit` records that changed after `since`."""
    parameters = {
        "agency_id": agency_id,
        "since": since or OLDEST_CURSOR,
        "limit": limit,
        "is_first_page": since is None,
    }
    connection = await session.connection()
    result = await connection.exec_driver_sql(PAGE_STATEMENT, parameters)
    fragments = {name: orjson.Fragment(json_text) for name, json_text in result}
    tables = {name.value: fragments.pop(name) for name in TableName}
    return orjson.dumps({"tables": tables, **fragments})

"""Reads changed records. PostgreSQL builds the JSON, which is faster than model objects."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import TextClause, text
from sqlmodel.ext.asyncio.session import AsyncSession

from fanlight.models.synced import TableName
from fanlight.services.realtime.notifications import ChangedRange
from fanlight.services.sync.tables import SYNCED_TABLES

OLDEST_CURSOR = datetime(1970, 1, 1, tzinfo=UTC)


def build_range_query(table_name: TableName, *, upper_bound: str) -> str:
    columns = ", ".join(f'"{column}"' for column in SYNCED_TABLES[table_name].public_columns)
    return f"""
        SELECT {columns} FROM {table_name}
        WHERE agency_id = :agency_id AND updated_at > :since AND updated_at <= {upper_bound}
    """


def build_page_statement() -> TextClause:
    """Build one statement, so that the bound and every table come from one snapshot."""
    versions = " UNION ALL ".join(
        f"""(SELECT updated_at FROM {table_name}
             WHERE agency_id = :agency_id AND updated_at > :since
             ORDER BY updated_at LIMIT :limit + 1)"""
        for table_name in TableName
    )
    tables = ", ".join(
        f"""'{table_name}', (SELECT coalesce(json_agg(record), '[]')
            FROM ({build_range_query(table_name, upper_bound="page.bound")}) AS record)"""
        for table_name in TableName
    )
    total_count = " + ".join(
        f"(SELECT count(*) FROM {table_name} WHERE agency_id = :agency_id)"
        for table_name in TableName
    )
    return text(f"""
        WITH versions AS (
            SELECT updated_at FROM ({versions}) AS candidates ORDER BY updated_at LIMIT :limit + 1
        ), page AS (
            SELECT coalesce(max(updated_at), :since) AS bound
            FROM (SELECT updated_at FROM versions ORDER BY updated_at LIMIT :limit) AS included
        )
        SELECT CAST(json_build_object(
            'tables', json_build_object({tables}),
            'cursor', to_char(page.bound, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
            'has_more', (SELECT count(*) > :limit FROM versions),
            'database_epoch', (SELECT epoch FROM database_state),
            'total_count', CASE WHEN :is_first_page THEN {total_count} END
        ) AS text)
        FROM page
    """)


def build_events_statement() -> TextClause:
    events = " UNION ALL ".join(
        f"""SELECT updated_at, CAST(json_build_object(
                'event', 'record:changed', 'table', '{table_name}', 'record', record
            ) AS text) AS event
            FROM ({build_range_query(table_name, upper_bound=":until")} LIMIT :limit) AS record"""
        for table_name in TableName
    )
    return text(f"SELECT event FROM ({events}) AS events ORDER BY updated_at LIMIT :limit")


PAGE_STATEMENT = build_page_statement()
EVENTS_STATEMENT = build_events_statement()


async def read_page_json(
    session: AsyncSession, *, agency_id: UUID, since: datetime | None, limit: int
) -> str:
    """Return a `SyncPage`, as JSON, with the first `limit` records that changed after `since`."""
    parameters = {
        "agency_id": agency_id,
        "since": since or OLDEST_CURSOR,
        "limit": limit,
        "is_first_page": since is None,
    }
    connection = await session.connection()
    page_json: str = (await connection.execute(PAGE_STATEMENT, parameters)).scalar_one()
    return page_json


async def read_change_events(
    session: AsyncSession, changed_range: ChangedRange, *, limit: int
) -> list[str]:
    """Return up to `limit` `record:changed` messages, as JSON, in version order."""
    connection = await session.connection()
    result = await connection.execute(EVENTS_STATEMENT, {**dict(changed_range), "limit": limit})
    return list(result.scalars())

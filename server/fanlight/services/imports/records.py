"""The import's bulk reads and writes of people and properties."""

from collections.abc import Callable
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlmodel.ext.asyncio.session import AsyncSession
from uuid_utils.compat import uuid7

from fanlight.models.import_run import ImportRun, ImportTable
from fanlight.services.imports.duplicates import KEY_COLUMNS
from fanlight.services.rows import Row, get_table, upsert_rows
from fanlight.services.sync.versions import build_creation_metadata, reserve_timestamps

# Bounds how long a colleague's write waits for the agency lock.
CHUNK_ROW_COUNT = 1_000


async def scan_records(
    session: AsyncSession,
    *,
    agency_id: UUID,
    table_name: ImportTable,
    since: datetime,
    add_records: Callable[[list[Row]], None],
) -> datetime:
    """Pass the live records changed after `since` to `add_records`; return the newest version."""
    columns = get_table(table_name).c
    statement = select(*columns["id", "updated_at", *KEY_COLUMNS[table_name]]).where(
        columns.agency_id == agency_id, columns.updated_at > since, ~columns.deleted
    )
    connection = await session.connection()
    newest_version = since
    async with connection.stream(statement) as result:
        async for partition in result.mappings().partitions(CHUNK_ROW_COUNT):
            add_records([dict(record) for record in partition])
            newest_version = max(newest_version, *(record["updated_at"] for record in partition))
    return newest_version


async def insert_records(session: AsyncSession, *, run: ImportRun, records: list[Row]) -> datetime:
    """Insert `records`, which must not be empty, and return the newest version."""
    versions = await reserve_timestamps(
        session, agency_id=run.agency_id, record_count=len(records), notify=False
    )
    rows = [
        {
            **fields,
            **build_creation_metadata(
                agency_id=run.agency_id,
                record_id=uuid7(),
                author_id=run.created_by_id,
                created_at=run.created_at,
                updated_at=version,
            ),
            "import_id": run.id,
            "imported_version": version,
        }
        for fields, version in zip(records, versions, strict=True)
    ]
    await upsert_rows(session, table_name=run.table_name, rows=rows)
    return versions[-1]

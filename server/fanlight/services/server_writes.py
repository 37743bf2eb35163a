"""Bulk edits of synced records that the server makes itself."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from fanlight.models.synced import TableName
from fanlight.services.rows import Row, upsert_rows
from fanlight.services.sync.versions import reserve_timestamps


async def update_rows(
    session: AsyncSession,
    *,
    agency_id: UUID,
    author_id: UUID,
    table_name: TableName,
    rows: list[Row],
    notify: bool = True,
) -> None:
    """Store whole `rows` with new versions. The caller reads them under the agency lock."""
    if not rows:
        return
    versions = await reserve_timestamps(
        session, agency_id=agency_id, record_count=len(rows), notify=notify
    )
    versioned_rows = [
        row | {"updated_at": version, "updated_by_id": author_id, "updated_by_device_id": None}
        for row, version in zip(rows, versions, strict=True)
    ]
    await upsert_rows(session, table_name=table_name, rows=versioned_rows)

"""Deletes the records of an import, except those that were edited or linked since."""

from uuid import UUID

from sqlalchemy import text
from sqlmodel.ext.asyncio.session import AsyncSession

from fanlight.models.field_types import get_current_time
from fanlight.models.import_run import ImportRun, ImportStatus, ImportTable, UndoResult
from fanlight.models.synced import TableName
from fanlight.services.imports import history
from fanlight.services.imports.errors import ImportRunningError
from fanlight.services.imports.records import CHUNK_ROW_COUNT
from fanlight.services.members import lock_agency_as_admin
from fanlight.services.realtime.notifications import publish_sync_required
from fanlight.services.rows import select_rows
from fanlight.services.server_writes import update_rows
from fanlight.services.sync.tables import SYNCED_TABLES


async def undo_import(
    session: AsyncSession, *, agency_id: UUID, author_id: UUID, import_id: UUID
) -> UndoResult:
    """Commit chunk by chunk. A repeated call deletes the records that are no longer linked."""
    run = await history.get_run(session, agency_id=agency_id, import_id=import_id)
    if history.get_status(run) is ImportStatus.RUNNING:
        raise ImportRunningError(f"import_id={import_id} has status=running")

    record_ids = await list_live_record_ids(session, run)
    removed_count = 0
    for start_index in range(0, len(record_ids), CHUNK_ROW_COUNT):
        chunk_ids = record_ids[start_index : start_index + CHUNK_ROW_COUNT]
        removed_count += await delete_unused_records(
            session, run, author_id=author_id, record_ids=chunk_ids
        )
        await session.commit()

    run.status = ImportStatus.UNDONE
    if removed_count:
        await publish_sync_required(session, agency_id=agency_id)
    kept_count = len(await list_live_record_ids(session, run))
    await session.commit()
    return UndoResult(removed_count=removed_count, kept_count=kept_count)


async def list_live_record_ids(session: AsyncSession, run: ImportRun) -> list[UUID]:
    statement = text(f"""
        SELECT id FROM {run.table_name}
        WHERE agency_id = :agency_id AND import_id = :import_id AND NOT deleted
    """)
    connection = await session.connection()
    parameters = {"agency_id": run.agency_id, "import_id": run.id}
    return list(await connection.scalars(statement, parameters))


async def delete_unused_records(
    session: AsyncSession, run: ImportRun, *, author_id: UUID, record_ids: list[UUID]
) -> int:
    await lock_agency_as_admin(session, agency_id=run.agency_id, admin_id=author_id)
    linked_ids = await find_linked_ids(session, run, record_ids=record_ids)
    rows = await select_rows(
        session, agency_id=run.agency_id, table_name=run.table_name, ids={*record_ids} - linked_ids
    )
    deletion = {"deleted": True, "deleted_at": get_current_time()}
    deleted_rows = [row | deletion for row in rows if row["updated_at"] == row["imported_version"]]
    await update_rows(
        session,
        agency_id=run.agency_id,
        author_id=author_id,
        table_name=TableName(run.table_name),
        rows=deleted_rows,
        notify=False,
    )
    await session.refresh(run)
    run.removed_count += len(deleted_rows)
    return len(deleted_rows)


def list_link_expressions(target_table: ImportTable) -> list[tuple[TableName, str]]:
    """Return each table that can reference `target_table`, with the SQL for the referenced id."""
    links = [
        (table.name, column)
        for table in SYNCED_TABLES.values()
        for column, referenced_table in table.references.items()
        if referenced_table is TableName(target_table)
    ]
    links.append((TableName.TASKS, "link_id"))
    if target_table is ImportTable.PEOPLE:
        links.append((TableName.APPOINTMENTS, "unnest(person_ids)"))
    return links


async def find_linked_ids(
    session: AsyncSession, run: ImportRun, *, record_ids: list[UUID]
) -> set[UUID]:
    links = " UNION ALL ".join(
        f"SELECT {expression} AS id FROM {table_name} WHERE agency_id = :agency_id AND NOT deleted"
        for table_name, expression in list_link_expressions(run.table_name)
    )
    statement = text(f"SELECT DISTINCT id FROM ({links}) AS links WHERE id = ANY(:record_ids)")
    connection = await session.connection()
    parameters = {"agency_id": run.agency_id, "record_ids": record_ids}
    return set(await connection.scalars(statement, parameters))

"""Stores each import's progress, for the progress display and for a later undo."""

from datetime import timedelta
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanlight.errors import DuplicateRecordError, NotFoundError
from fanlight.limits import MAX_SHORT_TEXT_LENGTH
from fanlight.models.field_types import UNSTORABLE_CHARACTERS, get_current_time
from fanlight.models.import_report import ImportReport
from fanlight.models.import_run import ImportRun, ImportStatus, ImportSummary
from fanlight.services.imports.source import ImportSource
from fanlight.services.realtime.notifications import publish_sync_required
from fanlight.services.sync.versions import lock_agency

RECENT_IMPORT_COUNT = 20
HEARTBEAT_TIMEOUT = timedelta(seconds=60)


async def start_run(
    session: AsyncSession, *, agency_id: UUID, author_id: UUID, source: ImportSource, file_name: str
) -> ImportRun:
    import_id = source.options.import_id
    await lock_agency(session, agency_id=agency_id)
    if await session.get(ImportRun, {"agency_id": agency_id, "id": import_id}):
        raise DuplicateRecordError(f"import_id={import_id} is already in use")
    run = ImportRun(
        agency_id=agency_id,
        id=import_id,
        table_name=source.table,
        file_name=UNSTORABLE_CHARACTERS.sub("", file_name)[:MAX_SHORT_TEXT_LENGTH],
        created_by_id=author_id,
        row_count=len(source.rows),
    )
    session.add(run)
    return run


def record_progress(run: ImportRun, report: ImportReport) -> None:
    run.added_count = report.added_count
    run.duplicate_count = report.duplicate_count
    run.skipped_count = report.skipped_count
    run.warning_count = report.warning_count
    run.processed_count = report.added_count + report.duplicate_count + report.skipped_count
    run.heartbeat_at = get_current_time()


async def finish_run(session: AsyncSession, run: ImportRun, *, status: ImportStatus) -> None:
    # The rollback of a failed chunk expires the attributes of `run`.
    await session.refresh(run)
    run.status = status
    if run.added_count:
        await publish_sync_required(session, agency_id=run.agency_id)


async def get_run(session: AsyncSession, *, agency_id: UUID, import_id: UUID) -> ImportRun:
    run = await session.get(ImportRun, {"agency_id": agency_id, "id": import_id})
    if run is None:
        raise NotFoundError(f"import_id={import_id} is not an import of agency_id={agency_id}")
    return run


async def list_recent_runs(session: AsyncSession, *, agency_id: UUID) -> list[ImportRun]:
    statement = (
        select(ImportRun)
        .where(ImportRun.agency_id == agency_id)
        .order_by(col(ImportRun.created_at).desc())
        .limit(RECENT_IMPORT_COUNT)
    )
    return list(await session.exec(statement))


def get_status(run: ImportRun) -> ImportStatus:
    # A worker that is killed cannot record its own interruption.
    is_stale = get_current_time() - run.heartbeat_at > HEARTBEAT_TIMEOUT
    if run.status is ImportStatus.RUNNING and is_stale:
        return ImportStatus.INTERRUPTED
    return run.status


def build_summary(run: ImportRun) -> ImportSummary:
    return ImportSummary.model_validate(run, update={"status": get_status(run)})

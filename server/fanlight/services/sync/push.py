"""Processes the changes of one `POST /changes` request, in order."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from fanlight.errors import ConflictError, DomainError, GroupFailedError, MemberRemovedError
from fanlight.models.field_types import UNSTORABLE_CHARACTERS
from fanlight.models.sync import Change, ChangeStatus, SubmittedChange
from fanlight.models.synced import TableName
from fanlight.services.rows import Row, select_rows, upsert_rows
from fanlight.services.sync.apply import apply_change
from fanlight.services.sync.batch import ChangeBatch
from fanlight.services.sync.loading import load_batch_rows
from fanlight.services.sync.tables import SYNCED_TABLES
from fanlight.services.sync.versions import reserve_timestamps

PROCESSED_CHANGES = "processed_changes"


@dataclass(frozen=True)
class Outcome:
    status: ChangeStatus
    error_code: str | None = None
    error_detail: str | None = None


async def process_changes(
    session: AsyncSession,
    *,
    agency_id: UUID,
    author_id: UUID,
    device_id: UUID,
    changes: Sequence[SubmittedChange],
) -> list[Row]:
    """Apply `changes` and return one `ChangeResult`, as a dictionary, for each."""
    batch = await open_batch(
        session, agency_id=agency_id, author_id=author_id, device_id=device_id, changes=changes
    )
    stored_outcomes = await load_outcomes(session, agency_id=agency_id, changes=changes)

    new_outcomes: dict[UUID, Outcome] = {}
    for group in group_new_changes(changes, processed_ids=set(stored_outcomes)):
        new_outcomes |= apply_group(batch, group)
    await flush_batch(session, batch, new_outcomes)

    outcomes = stored_outcomes | new_outcomes
    return [build_result(batch, change, outcomes[change.id]) for change in changes]


async def open_batch(
    session: AsyncSession,
    *,
    agency_id: UUID,
    author_id: UUID,
    device_id: UUID,
    changes: Sequence[SubmittedChange],
) -> ChangeBatch:
    history_row_count = sum(
        SYNCED_TABLES[change.table].history_table is not None
        for change in changes
        if isinstance(change, Change)
    )
    timestamps = await reserve_timestamps(
        session, agency_id=agency_id, record_count=len(changes) + history_row_count
    )
    loaded_rows = await load_batch_rows(
        session, agency_id=agency_id, author_id=author_id, changes=changes
    )
    batch = ChangeBatch(
        agency_id=agency_id,
        author_id=author_id,
        device_id=device_id,
        loaded_rows=loaded_rows,
        timestamps=timestamps,
    )
    # The removal can commit between authentication and the agency lock.
    if batch.author["deleted"]:
        raise MemberRemovedError(f"member_id={author_id} was removed from agency_id={agency_id}")
    return batch


async def load_outcomes(
    session: AsyncSession, *, agency_id: UUID, changes: Sequence[SubmittedChange]
) -> dict[UUID, Outcome]:
    change_ids = [change.id for change in changes]
    rows = await select_rows(
        session, agency_id=agency_id, table_name=PROCESSED_CHANGES, ids=change_ids
    )
    return {
        row["id"]: Outcome(row["status"], row["error_code"], row["error_detail"]) for row in rows
    }


def group_new_changes(
    changes: Sequence[SubmittedChange], *, processed_ids: set[UUID]
) -> list[list[SubmittedChange]]:
    """Group by `group_id`, in order of first appearance, and skip ids that were seen before."""
    seen_ids = set(processed_ids)
    groups: defaultdict[UUID, list[SubmittedChange]] = defaultdict(list)
    for change in changes:
        if change.id not in seen_ids:
            seen_ids.add(change.id)
            groups[change.group_id or change.id].append(change)
    return list(groups.values())


def apply_group(batch: ChangeBatch, group: list[SubmittedChange]) -> dict[UUID, Outcome]:
    """Apply every change of `group`, or none."""
    outcomes: dict[UUID, Outcome] = {}
    try:
        with batch.begin_group():
            for change in group:
                apply_change(batch, change)
                outcomes[change.id] = Outcome(ChangeStatus.APPLIED)
    except DomainError as error:
        failed_change = group[len(outcomes)]
        group_error = GroupFailedError(f"change id={failed_change.id} of the same group failed")
        return {
            change.id: build_failure_outcome(error if change is failed_change else group_error)
            for change in group
        }
    return outcomes


def build_failure_outcome(error: DomainError) -> Outcome:
    status = ChangeStatus.CONFLICT if isinstance(error, ConflictError) else ChangeStatus.REJECTED
    # A validation message can quote an invalid character, and PostgreSQL cannot store NUL.
    return Outcome(status, error.code, UNSTORABLE_CHARACTERS.sub("", error.detail))


async def flush_batch(
    session: AsyncSession, batch: ChangeBatch, outcomes: dict[UUID, Outcome]
) -> None:
    rows_by_table: defaultdict[TableName, list[Row]] = defaultdict(list)
    for (table_name, _), row in batch.staged_rows.items():
        rows_by_table[table_name].append(row)
    for table_name in TableName:
        await upsert_rows(
            session,
            table_name=table_name,
            rows=rows_by_table[table_name],
            preserved_columns=SYNCED_TABLES[table_name].unlocked_columns,
        )

    outcome_rows = [
        {"agency_id": batch.agency_id, "id": change_id, **vars(outcome)}
        for change_id, outcome in outcomes.items()
    ]
    await upsert_rows(session, table_name=PROCESSED_CHANGES, rows=outcome_rows)


def build_result(batch: ChangeBatch, change: SubmittedChange, outcome: Outcome) -> Row:
    error = {"code": outcome.error_code, "detail": outcome.error_detail}
    return {
        "change_id": change.id,
        "status": outcome.status,
        "record": find_public_record(batch, change),
        "error": error if outcome.error_code else None,
    }


def find_public_record(batch: ChangeBatch, change: SubmittedChange) -> Row | None:
    if change.table is None or change.record_id is None:
        return None
    row = batch.find_row(change.table, change.record_id)
    if row is None:
        return None
    columns = SYNCED_TABLES[change.table].public_columns
    return dict(zip(columns, map(row.get, columns), strict=True))

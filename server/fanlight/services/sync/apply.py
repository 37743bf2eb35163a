"""Applies one change to a batch, or raises the `DomainError` that refuses it."""

from pydantic import ValidationError

from fanlight.errors import (
    ConflictError,
    DuplicateRecordError,
    InvalidInputError,
    NotFoundError,
    PermissionDeniedError,
    describe_validation_errors,
)
from fanlight.models.sync import Change, MalformedChange, Operation
from fanlight.models.synced import TableName
from fanlight.services.rows import Row
from fanlight.services.sync.batch import ChangeBatch, RecordWrite
from fanlight.services.sync.erasure_rules import check_subjects_not_erased
from fanlight.services.sync.references import check_references, replace_removed_assignee
from fanlight.services.sync.rules import TABLE_RULES
from fanlight.services.sync.tables import SYNCED_TABLES


def apply_change(batch: ChangeBatch, change: Change | MalformedChange) -> None:
    if isinstance(change, MalformedChange):
        raise InvalidInputError(
            "table, record_id, op, payload, group_id or a timestamp is malformed"
        )
    if change.op not in SYNCED_TABLES[change.table].operations:
        raise PermissionDeniedError(f"op={change.op} is not allowed in {change.table}")

    previous_row = batch.find_row(change.table, change.record_id)
    check_subjects_not_erased(batch, change, previous_row)
    check_version(batch, change, previous_row)
    write = RecordWrite(
        change_id=change.id,
        table_name=change.table,
        record_id=change.record_id,
        payload=change.payload or {},
        previous_row=previous_row,
        row=merge_payload(batch, change, previous_row),
        occurred_at=min(change.created_at, batch.received_at),
    )
    check_references(batch, write)
    replace_removed_assignee(batch, write)
    if change.table in TABLE_RULES:
        TABLE_RULES[change.table](batch, write)
    stage_write(batch, write)


def check_version(batch: ChangeBatch, change: Change, previous_row: Row | None) -> None:
    if change.op is Operation.INSERT:
        if previous_row:
            raise DuplicateRecordError(f"record_id={change.record_id} is already in {change.table}")
        return
    if previous_row is None:
        raise NotFoundError(f"record_id={change.record_id} is not in {change.table}")
    if change.table is TableName.MEMBERS:
        return

    updated_at, base_updated_at = previous_row["updated_at"], change.base_updated_at
    if batch.is_conflict(previous_row, base_updated_at=base_updated_at):
        raise ConflictError(f"updated_at={updated_at} is after base_updated_at={base_updated_at}")


def merge_payload(batch: ChangeBatch, change: Change, previous_row: Row | None) -> Row:
    """Return the record with the payload applied, after validating the result as a whole."""
    table = SYNCED_TABLES[change.table]
    payload = {"deleted": True} if change.op is Operation.DELETE else change.payload or {}
    unwritable_columns = payload.keys() - table.accepted_columns
    if unwritable_columns:
        raise InvalidInputError(f"{sorted(unwritable_columns)!a:.200} not writable in {table.name}")

    defaults = previous_row or {"assignee_id": batch.author_id, "owner_id": batch.author_id}
    try:
        fields = table.fields_model.model_validate(defaults | payload)
    except ValidationError as error:
        raise InvalidInputError(describe_validation_errors(error.errors())) from None
    return (previous_row or {}) | vars(fields)


def stage_write(batch: ChangeBatch, write: RecordWrite) -> None:
    if write.has_changed("deleted"):
        write.row["deleted_at"] = batch.received_at if write.row["deleted"] else None
    if write.previous_row:
        batch.stage_update(write.table_name, row=write.row)
    else:
        batch.stage_insert(
            write.table_name,
            record_id=write.record_id,
            fields=write.row,
            created_at=write.occurred_at,
        )

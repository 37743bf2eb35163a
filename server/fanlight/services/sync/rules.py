"""The business rules of each table, applied to a change after its fields are validated."""

from collections.abc import Callable
from datetime import datetime

from pydantic import TypeAdapter, ValidationError

from fanlight.errors import (
    DuplicateRecordError,
    InvalidInputError,
    PermissionDeniedError,
    PhotoLimitError,
)
from fanlight.limits import MAX_PHOTOS_PER_PROPERTY
from fanlight.models.activity import ActivityFields, ActivityType
from fanlight.models.field_types import Timestamp
from fanlight.models.offer import OfferStatus
from fanlight.models.property import PropertyStatus
from fanlight.models.synced import TableName
from fanlight.services.rows import Row
from fanlight.services.sync.appointment_rules import apply_appointment_rules
from fanlight.services.sync.batch import ChangeBatch, RecordWrite

MARKETED_STATUSES = (PropertyStatus.AVAILABLE, PropertyStatus.UNDER_OFFER)
TIMESTAMP_ADAPTER: TypeAdapter[datetime] = TypeAdapter(Timestamp)


def get_start_time(write: RecordWrite, column: str) -> datetime:
    """Return the time of the change, or the earlier value of `column` that an Undo restores."""
    try:
        start_time = TIMESTAMP_ADAPTER.validate_python(
            write.payload.get(column) or write.occurred_at
        )
    except ValidationError:
        raise InvalidInputError(f"{column} is not a timestamp") from None
    return min(start_time, write.occurred_at)


def stage_history_row(
    batch: ChangeBatch, write: RecordWrite, *, table_name: TableName, fields: Row
) -> None:
    """Stage a row whose id is the change's id, so that it replaces the device's prediction."""
    if batch.find_row(table_name, write.change_id):
        raise DuplicateRecordError(f"change id={write.change_id} is already an id in {table_name}")
    batch.stage_insert(
        table_name, record_id=write.change_id, fields=fields, created_at=write.occurred_at
    )


def apply_member_rules(batch: ChangeBatch, write: RecordWrite) -> None:
    if write.record_id != batch.author_id:
        raise PermissionDeniedError(f"record_id={write.record_id} is not the caller's member id")
    if write.row["deleted"]:
        raise PermissionDeniedError("deleted is not writable in members")


def apply_property_rules(batch: ChangeBatch, write: RecordWrite) -> None:
    row, previous_row = write.row, write.previous_row
    was_marketed = previous_row is not None and previous_row["status"] in MARKETED_STATUSES
    if row["status"] in MARKETED_STATUSES and not was_marketed:
        row["listed_at"] = get_start_time(write, "listed_at")

    if previous_row and write.has_changed("price"):
        activity = ActivityFields(type=ActivityType.PRICE_CHANGE, property_id=write.record_id)
        fields = {**vars(activity), "from_price": previous_row["price"], "to_price": row["price"]}
        stage_history_row(batch, write, table_name=TableName.ACTIVITIES, fields=fields)


def apply_photo_rules(batch: ChangeBatch, write: RecordWrite) -> None:
    is_restored = write.has_changed("deleted") and not write.row["deleted"]
    if not is_restored:
        return
    property_id = write.row["property_id"]
    photo_count = sum(
        photo["property_id"] == property_id and not photo["deleted"]
        for photo in batch.list_rows(TableName.PHOTOS)
    )
    if photo_count >= MAX_PHOTOS_PER_PROPERTY:
        raise PhotoLimitError(f"property_id={property_id} already has {photo_count} photos")


def apply_deal_rules(batch: ChangeBatch, write: RecordWrite) -> None:
    row = write.row
    if write.has_changed("property_id"):
        row["kind"] = batch.get_row(TableName.PROPERTIES, row["property_id"])["kind"]
    if not write.has_changed("stage"):
        return

    row["stage_entered_at"] = get_start_time(write, "stage_entered_at")
    if write.previous_row:
        fields = {
            "deal_id": write.record_id,
            "from_stage": write.previous_row["stage"],
            "to_stage": row["stage"],
            "by_id": batch.author_id,
            "at": write.occurred_at,
        }
        stage_history_row(batch, write, table_name=TableName.STAGE_CHANGES, fields=fields)


def apply_task_rules(_batch: ChangeBatch, write: RecordWrite) -> None:
    row = write.row
    row["done_at"] = (row["done_at"] or write.occurred_at) if row["done"] else None


def apply_activity_rules(_batch: ChangeBatch, write: RecordWrite) -> None:
    if write.row["type"] is ActivityType.PRICE_CHANGE:
        raise PermissionDeniedError("activities with type=price_change are read-only")
    if write.previous_row and write.has_changed("type"):
        raise PermissionDeniedError("type is not writable after an activity is created")


def apply_offer_rules(batch: ChangeBatch, write: RecordWrite) -> None:
    if write.previous_row and (write.has_changed("amount") or write.has_changed("deal_id")):
        raise PermissionDeniedError("amount and deal_id are not writable; insert another offer")
    row = write.row
    if row["status"] is OfferStatus.PENDING:
        row.update(decided_at=None, decided_by_id=None)
    elif write.has_changed("status"):
        row.update(decided_at=write.occurred_at, decided_by_id=batch.author_id)


TABLE_RULES: dict[TableName, Callable[[ChangeBatch, RecordWrite], None]] = {
    TableName.MEMBERS: apply_member_rules,
    TableName.PROPERTIES: apply_property_rules,
    TableName.PHOTOS: apply_photo_rules,
    TableName.APPOINTMENTS: apply_appointment_rules,
    TableName.DEALS: apply_deal_rules,
    TableName.TASKS: apply_task_rules,
    TableName.ACTIVITIES: apply_activity_rules,
    TableName.OFFERS: apply_offer_rules,
}

"""Checks that the records a change points to exist in the author's agency."""

from collections.abc import Iterator
from uuid import UUID

from fanlight.errors import InvalidReferenceError
from fanlight.models.appointment import AppointmentStatus
from fanlight.models.deal import CLOSED_STAGES
from fanlight.models.synced import TableName
from fanlight.models.task import LINK_TABLES
from fanlight.services.rows import Row
from fanlight.services.sync.batch import ChangeBatch, RecordWrite
from fanlight.services.sync.tables import SYNCED_TABLES


def list_changed_references(write: RecordWrite) -> Iterator[tuple[str, TableName, UUID]]:
    """Yield the column, target table and target id of each reference that `write` sets."""
    row = write.row
    for column, table_name in SYNCED_TABLES[write.table_name].references.items():
        if row[column] and write.has_changed(column):
            yield column, table_name, row[column]
    if "person_ids" in row and write.has_changed("person_ids"):
        for person_id in row["person_ids"]:
            yield "person_ids", TableName.PEOPLE, person_id
    if row.get("link_id") and (write.has_changed("link_id") or write.has_changed("link_type")):
        yield "link_id", LINK_TABLES[row["link_type"]], row["link_id"]


def check_references(batch: ChangeBatch, write: RecordWrite) -> None:
    for column, table_name, record_id in list_changed_references(write):
        if batch.find_row(table_name, record_id) is None:
            raise InvalidReferenceError(f"{column}={record_id} is not in {table_name}")


def is_item_open(row: Row) -> bool:
    """Return whether a person, appointment, deal or task still needs its assignee."""
    return (
        not row["deleted"]
        and not row.get("done")
        and row.get("stage") not in CLOSED_STAGES
        and row.get("status") in (None, AppointmentStatus.BOOKED)
    )


def replace_removed_assignee(batch: ChangeBatch, write: RecordWrite) -> None:
    """Give the author an item that is assigned to, or reopened for, a removed member."""
    row, previous_row = write.row, write.previous_row
    for column, table_name in SYNCED_TABLES[write.table_name].references.items():
        if table_name is TableName.MEMBERS and batch.get_row(table_name, row[column])["deleted"]:
            is_reopened = previous_row and not is_item_open(previous_row) and is_item_open(row)
            if is_reopened or write.has_changed(column):
                row[column] = batch.author_id

"""Checks that the records a change points to exist in the author's agency."""

from uuid import UUID

from fanlight.errors import InvalidReferenceError
from fanlight.models.synced import TableName
from fanlight.models.task import LINK_TABLES
from fanlight.services.rows import Row
from fanlight.services.sync.batch import ChangeBatch, RecordWrite
from fanlight.services.sync.tables import SYNCED_TABLES


def get_referenced_row(
    batch: ChangeBatch, *, column: str, table_name: TableName, record_id: UUID
) -> Row:
    row = batch.find_row(table_name, record_id)
    if row is None:
        raise InvalidReferenceError(f"{column}={record_id} is not in {table_name}")
    return row


def resolve_references(batch: ChangeBatch, write: RecordWrite) -> None:
    """Check each changed reference. An item assigned to a removed member goes to the author."""
    row = write.row
    for column, table_name in SYNCED_TABLES[write.table_name].references.items():
        if row[column] is None or not write.has_changed(column):
            continue
        target = get_referenced_row(
            batch, column=column, table_name=table_name, record_id=row[column]
        )
        if table_name is TableName.MEMBERS and target["deleted"]:
            row[column] = batch.author_id

    if "person_ids" in row and write.has_changed("person_ids"):
        for person_id in row["person_ids"]:
            get_referenced_row(
                batch, column="person_ids", table_name=TableName.PEOPLE, record_id=person_id
            )

    if row.get("link_id") and (write.has_changed("link_id") or write.has_changed("link_type")):
        table_name = LINK_TABLES[row["link_type"]]
        get_referenced_row(batch, column="link_id", table_name=table_name, record_id=row["link_id"])

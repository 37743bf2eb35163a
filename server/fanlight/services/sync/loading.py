"""Loads every row that a request's changes can read, with one query per table."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from contextlib import suppress
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from fanlight.models.sync import Change, SubmittedChange
from fanlight.models.synced import TableName
from fanlight.models.task import LINK_TABLES
from fanlight.services.rows import Row, select_rows
from fanlight.services.sync.batch import RowKey
from fanlight.services.sync.tables import SYNCED_TABLES

# Rules read these even if a change leaves them alone: the person can be erased, the member removed.
FOLLOWED_REFERENCES = (
    ("person_id", TableName.PEOPLE),
    ("applicant_id", TableName.PEOPLE),
    ("owner_person_id", TableName.PEOPLE),
    ("deal_id", TableName.DEALS),
    ("appointment_id", TableName.APPOINTMENTS),
    ("assignee_id", TableName.MEMBERS),
    ("owner_id", TableName.MEMBERS),
)


def parse_ids(value: object) -> Iterator[UUID]:
    """Yield the UUIDs in a stored or unvalidated value. Validation reports the invalid ones."""
    for item in value if isinstance(value, list) else [value]:
        if isinstance(item, UUID):
            yield item
        elif isinstance(item, str):
            with suppress(ValueError):
                yield UUID(item)


def list_payload_references(change: Change) -> Iterator[RowKey]:
    reference_targets = SYNCED_TABLES[change.table].reference_targets
    for column, value in (change.payload or {}).items():
        for target_table in reference_targets.get(column, ()):
            for record_id in parse_ids(value):
                yield target_table, record_id


def list_stored_references(row: Row) -> Iterator[RowKey]:
    for column, target_table in FOLLOWED_REFERENCES:
        if row.get(column):
            yield target_table, row[column]
    for person_id in row.get("person_ids", ()):
        yield TableName.PEOPLE, person_id
    if row.get("link_id"):
        yield LINK_TABLES[row["link_type"]], row["link_id"]


def list_required_keys(change: SubmittedChange) -> Iterator[RowKey]:
    if change.table and change.record_id:
        yield change.table, change.record_id
    if isinstance(change, Change):
        if history_table := SYNCED_TABLES[change.table].history_table:
            yield history_table, change.id
        yield from list_payload_references(change)


async def load_batch_rows(
    session: AsyncSession, *, agency_id: UUID, author_id: UUID, changes: Sequence[SubmittedChange]
) -> dict[RowKey, Row]:
    ids_by_table: defaultdict[TableName, set[UUID]] = defaultdict(set)
    ids_by_table[TableName.MEMBERS].add(author_id)
    for change in changes:
        for table_name, record_id in list_required_keys(change):
            ids_by_table[table_name].add(record_id)

    loaded_rows: dict[RowKey, Row] = {}
    # Children load first, because they add the ids of their parents.
    for table_name in reversed(TableName):
        rows = await select_rows(
            session, agency_id=agency_id, table_name=table_name, ids=ids_by_table[table_name]
        )
        if table_name is TableName.PHOTOS:
            rows = await select_sibling_photos(session, agency_id=agency_id, photos=rows)
        for row in rows:
            loaded_rows[table_name, row["id"]] = row
            for target_table, record_id in list_stored_references(row):
                ids_by_table[target_table].add(record_id)
    return loaded_rows


async def select_sibling_photos(
    session: AsyncSession, *, agency_id: UUID, photos: list[Row]
) -> list[Row]:
    """Return every photo of the properties of `photos`, for the photo limit."""
    return await select_rows(
        session,
        agency_id=agency_id,
        table_name=TableName.PHOTOS,
        ids={photo["property_id"] for photo in photos},
        id_column="property_id",
    )

"""Base classes of the synced tables.

Each table has three models: `...Fields` holds what a device may write, `...Record` adds what the
server sets and is what the API returns, and the table model adds the columns that never sync.
"""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import ForeignKeyConstraint, Index, PrimaryKeyConstraint
from sqlalchemy.schema import SchemaItem
from sqlmodel import Field, SQLModel


class TableName(StrEnum):
    """The synced tables. A table follows every table that it references."""

    MEMBERS = "members"
    PEOPLE = "people"
    PROPERTIES = "properties"
    PHOTOS = "photos"
    APPOINTMENTS = "appointments"
    DEALS = "deals"
    STAGE_CHANGES = "stage_changes"
    TASKS = "tasks"
    ACTIVITIES = "activities"
    VIEWING_FEEDBACK = "viewing_feedback"
    OFFERS = "offers"


# `SQLModel` joins in `SyncedRecord`, because its constructor doubles the time to validate a change.
class SyncedFields(BaseModel):
    deleted: bool = False


class SyncedRecord(SyncedFields, SQLModel):
    agency_id: UUID = Field(foreign_key="agencies.id")
    id: UUID
    created_at: datetime
    created_by_id: UUID
    updated_at: datetime
    updated_by_id: UUID
    deleted_at: datetime | None = None


class SyncedRow(SyncedRecord):
    updated_by_device_id: UUID | None = None


def build_table_args(table_name: TableName, **references: TableName) -> tuple[SchemaItem, ...]:
    """Return the primary key, the sync index and an agency-scoped foreign key per reference."""
    foreign_keys = [
        ForeignKeyConstraint(["agency_id", column], [f"{target}.agency_id", f"{target}.id"])
        for column, target in references.items()
    ]
    return (
        PrimaryKeyConstraint("agency_id", "id"),
        Index(f"ix_{table_name}_agency_id_updated_at", "agency_id", "updated_at"),
        *foreign_keys,
    )

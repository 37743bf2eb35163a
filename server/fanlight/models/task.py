from enum import StrEnum
from typing import Self
from uuid import UUID

from pydantic import model_validator
from sqlmodel import Field

from fanlight.models.field_types import RequiredText, Timestamp, create_enum_type
from fanlight.models.synced import (
    SyncedFields,
    SyncedRecord,
    SyncedRow,
    TableName,
    build_table_args,
)


class LinkType(StrEnum):
    PERSON = "person"
    PROPERTY = "property"
    APPOINTMENT = "appointment"
    DEAL = "deal"


LINK_TABLES = {
    LinkType.PERSON: TableName.PEOPLE,
    LinkType.PROPERTY: TableName.PROPERTIES,
    LinkType.APPOINTMENT: TableName.APPOINTMENTS,
    LinkType.DEAL: TableName.DEALS,
}


class TaskFields(SyncedFields):
    title: RequiredText
    due_at: Timestamp | None = None
    done: bool = False
    done_at: Timestamp | None = None
    assignee_id: UUID
    link_type: LinkType | None = Field(default=None, sa_type=create_enum_type(LinkType))
    link_id: UUID | None = None

    @model_validator(mode="after")
    def validate_link(self) -> Self:
        if (self.link_type is None) != (self.link_id is None):
            raise ValueError("link_type and link_id must both be set or both be null")
        return self


class TaskRecord(TaskFields, SyncedRecord):
    pass


class Task(TaskRecord, SyncedRow, table=True):
    __tablename__ = "tasks"
    __table_args__ = build_table_args(TableName.TASKS, assignee_id=TableName.MEMBERS)

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field, SQLModel

from fanlight.models.field_types import Phone, RequiredText, create_enum_type
from fanlight.models.synced import (
    SyncedFields,
    SyncedRecord,
    SyncedRow,
    TableName,
    build_table_args,
)


class MemberRole(StrEnum):
    ADMIN = "admin"
    NEGOTIATOR = "negotiator"
    VALUER = "valuer"


class MemberFields(SyncedFields):
    display_name: RequiredText
    phone: Phone | None = None
    notify_appointments: bool = True
    notify_assignments: bool = True


class MemberRecord(MemberFields, SyncedRecord):
    """`id` is the account's id. A removed member has `deleted` set, so history keeps the name."""

    email: str
    role: MemberRole = Field(sa_type=create_enum_type(MemberRole))


class Member(MemberRecord, SyncedRow, table=True):
    __tablename__ = "members"
    __table_args__ = build_table_args(TableName.MEMBERS)

    push_token: str | None = None


class TeamMember(MemberRecord):
    last_synced_at: datetime | None = Field(
        description="When one of the member's devices was last in contact. Null after 30 days."
    )


class OpenRecords(SQLModel):
    count: int
    first_ids: list[UUID] = Field(description="The ids of the first records, in display order.")


class OpenWork(SQLModel):
    appointments: OpenRecords = Field(description="Booked appointments that have not ended.")
    deals: OpenRecords
    tasks: OpenRecords
    people: OpenRecords


class ChangeRoleRequest(SQLModel):
    role: MemberRole


class PushTokenRequest(SQLModel):
    push_token: RequiredText | None

from enum import StrEnum
from typing import Self
from uuid import UUID

from pydantic import model_validator
from sqlalchemy import BigInteger
from sqlmodel import Field

from fanlight.models.field_types import LongText, create_enum_type
from fanlight.models.synced import (
    SyncedFields,
    SyncedRecord,
    SyncedRow,
    TableName,
    build_table_args,
)


class ActivityType(StrEnum):
    NOTE = "note"
    CALL = "call"
    PRICE_CHANGE = "price_change"


class CallOutcome(StrEnum):
    SPOKE = "spoke"
    LEFT_MESSAGE = "left_message"
    NO_ANSWER = "no_answer"
    WRONG_NUMBER = "wrong_number"


class ActivityFields(SyncedFields):
    type: ActivityType = Field(sa_type=create_enum_type(ActivityType))
    person_id: UUID | None = None
    property_id: UUID | None = None
    deal_id: UUID | None = None
    body: LongText | None = None
    call_outcome: CallOutcome | None = Field(default=None, sa_type=create_enum_type(CallOutcome))

    @model_validator(mode="after")
    def validate_subject(self) -> Self:
        if not (self.person_id or self.property_id or self.deal_id):
            raise ValueError("person_id, property_id or deal_id is required")
        return self


class ActivityRecord(ActivityFields, SyncedRecord):
    """A note or a call from a device, or a price change that the server derives from an edit."""

    from_price: int | None = Field(default=None, sa_type=BigInteger)
    to_price: int | None = Field(default=None, sa_type=BigInteger)


class Activity(ActivityRecord, SyncedRow, table=True):
    __tablename__ = "activities"
    __table_args__ = build_table_args(
        TableName.ACTIVITIES,
        person_id=TableName.PEOPLE,
        property_id=TableName.PROPERTIES,
        deal_id=TableName.DEALS,
    )

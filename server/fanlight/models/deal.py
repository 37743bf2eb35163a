from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger
from sqlmodel import Field

from fanlight.models.field_types import Pence, ShortText, create_enum_type
from fanlight.models.property import PropertyKind
from fanlight.models.synced import (
    SyncedFields,
    SyncedRecord,
    SyncedRow,
    TableName,
    build_table_args,
)


class DealStage(StrEnum):
    ENQUIRY = "enquiry"
    VIEWING = "viewing"
    OFFER = "offer"
    ACCEPTED = "accepted"
    PROGRESSING = "progressing"
    COMPLETED = "completed"
    FALLEN_THROUGH = "fallen_through"


CLOSED_STAGES = (DealStage.COMPLETED, DealStage.FALLEN_THROUGH)


class DealFields(SyncedFields):
    property_id: UUID
    applicant_id: UUID
    stage: DealStage = Field(default=DealStage.ENQUIRY, sa_type=create_enum_type(DealStage))
    value: Pence = Field(default=0, sa_type=BigInteger)
    assignee_id: UUID
    fall_through_reason: ShortText | None = None


class DealRecord(DealFields, SyncedRecord):
    kind: PropertyKind = Field(sa_type=create_enum_type(PropertyKind))
    stage_entered_at: datetime


class Deal(DealRecord, SyncedRow, table=True):
    __tablename__ = "deals"
    __table_args__ = build_table_args(
        TableName.DEALS,
        property_id=TableName.PROPERTIES,
        applicant_id=TableName.PEOPLE,
        assignee_id=TableName.MEMBERS,
    )

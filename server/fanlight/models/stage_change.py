from datetime import datetime
from uuid import UUID

from sqlmodel import Field

from fanlight.models.deal import DealStage
from fanlight.models.field_types import create_enum_type
from fanlight.models.synced import SyncedRecord, SyncedRow, TableName, build_table_args


class StageChangeRecord(SyncedRecord):
    deal_id: UUID
    from_stage: DealStage = Field(sa_type=create_enum_type(DealStage))
    to_stage: DealStage = Field(sa_type=create_enum_type(DealStage))
    by_id: UUID
    at: datetime


class StageChange(StageChangeRecord, SyncedRow, table=True):
    __tablename__ = "stage_changes"
    __table_args__ = build_table_args(
        TableName.STAGE_CHANGES, deal_id=TableName.DEALS, by_id=TableName.MEMBERS
    )

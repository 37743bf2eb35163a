from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger
from sqlmodel import Field

from fanlight.models.field_types import LongText, Pence, Timestamp, create_enum_type
from fanlight.models.person import BuyerPosition
from fanlight.models.synced import (
    SyncedFields,
    SyncedRecord,
    SyncedRow,
    TableName,
    build_table_args,
)


class OfferStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    REJECTED = "rejected"
    WITHDRAWN = "withdrawn"


class OfferFields(SyncedFields):
    deal_id: UUID
    amount: Pence = Field(sa_type=BigInteger)
    conditions: LongText | None = None
    buyer_position: BuyerPosition | None = Field(
        default=None, sa_type=create_enum_type(BuyerPosition)
    )
    status: OfferStatus = Field(default=OfferStatus.PENDING, sa_type=create_enum_type(OfferStatus))
    decided_at: Timestamp | None = None
    applicant_confirmed_at: Timestamp | None = None
    owner_confirmed_at: Timestamp | None = None


class OfferRecord(OfferFields, SyncedRecord):
    decided_by_id: UUID | None = None


class Offer(OfferRecord, SyncedRow, table=True):
    __tablename__ = "offers"
    __table_args__ = build_table_args(TableName.OFFERS, deal_id=TableName.DEALS)

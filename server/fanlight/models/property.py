from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger
from sqlmodel import Field

from fanlight.models.field_types import (
    BedroomCount,
    LongText,
    Pence,
    RequiredPostcode,
    RequiredText,
    ShortText,
    create_enum_type,
)
from fanlight.models.import_run import ImportedRow
from fanlight.models.synced import (
    SyncedFields,
    SyncedRecord,
    SyncedRow,
    TableName,
    build_table_args,
)


class PropertyKind(StrEnum):
    SALE = "sale"
    LET = "let"


class PropertyStatus(StrEnum):
    DRAFT = "draft"
    AVAILABLE = "available"
    UNDER_OFFER = "under_offer"
    SOLD_LET = "sold_let"
    WITHDRAWN = "withdrawn"


class PropertyFields(SyncedFields):
    address_line: RequiredText
    town: ShortText = ""
    postcode: RequiredPostcode
    kind: PropertyKind = Field(default=PropertyKind.SALE, sa_type=create_enum_type(PropertyKind))
    price: Pence = Field(default=0, sa_type=BigInteger)
    bedrooms: BedroomCount = 0
    status: PropertyStatus = Field(
        default=PropertyStatus.DRAFT, sa_type=create_enum_type(PropertyStatus)
    )
    owner_person_id: UUID | None = None
    description: LongText | None = None
    notes: LongText | None = None
    access_notes: LongText | None = None


class PropertyRecord(PropertyFields, SyncedRecord):
    listed_at: datetime | None = None


class Property(PropertyRecord, SyncedRow, ImportedRow, table=True):
    __tablename__ = "properties"
    __table_args__ = build_table_args(TableName.PROPERTIES, owner_person_id=TableName.PEOPLE)

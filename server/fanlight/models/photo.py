from enum import StrEnum
from uuid import UUID

from sqlmodel import Field

from fanlight.models.synced import (
    SyncedFields,
    SyncedRecord,
    SyncedRow,
    TableName,
    build_table_args,
)

MAX_POSITION = 1_000_000


class PhotoSize(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


class PhotoFields(SyncedFields):
    position: int = Field(ge=-MAX_POSITION, le=MAX_POSITION)


class PhotoRecord(PhotoFields, SyncedRecord):
    """The photo with the lowest `position` is the property's cover."""

    property_id: UUID = Field(index=True)
    path: str


class Photo(PhotoRecord, SyncedRow, table=True):
    __tablename__ = "photos"
    __table_args__ = build_table_args(TableName.PHOTOS, property_id=TableName.PROPERTIES)

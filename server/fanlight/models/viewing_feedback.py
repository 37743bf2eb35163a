from enum import StrEnum
from uuid import UUID

from sqlmodel import Field

from fanlight.models.field_types import LongText, Timestamp, create_enum_type
from fanlight.models.synced import (
    SyncedFields,
    SyncedRecord,
    SyncedRow,
    TableName,
    build_table_args,
)


class InterestLevel(StrEnum):
    NOT_INTERESTED = "not_interested"
    THINKING = "thinking"
    KEEN = "keen"
    WILL_OFFER = "will_offer"


class PriceOpinion(StrEnum):
    TOO_HIGH = "too_high"
    ABOUT_RIGHT = "about_right"
    GOOD_VALUE = "good_value"


class ViewingFeedbackFields(SyncedFields):
    appointment_id: UUID
    property_id: UUID | None = None
    person_id: UUID | None = None
    interest: InterestLevel = Field(sa_type=create_enum_type(InterestLevel))
    price_opinion: PriceOpinion | None = Field(default=None, sa_type=create_enum_type(PriceOpinion))
    vendor_comment: LongText | None = None
    private_note: LongText | None = None
    vendor_told_at: Timestamp | None = None


class ViewingFeedbackRecord(ViewingFeedbackFields, SyncedRecord):
    pass


class ViewingFeedback(ViewingFeedbackRecord, SyncedRow, table=True):
    __tablename__ = "viewing_feedback"
    __table_args__ = build_table_args(
        TableName.VIEWING_FEEDBACK,
        appointment_id=TableName.APPOINTMENTS,
        property_id=TableName.PROPERTIES,
        person_id=TableName.PEOPLE,
    )

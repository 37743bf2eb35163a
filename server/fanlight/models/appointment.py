from datetime import datetime, timedelta
from enum import StrEnum
from typing import Self
from uuid import UUID

from pydantic import model_validator
from sqlalchemy import BigInteger, Index, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Field

from fanlight.limits import MAX_APPOINTMENT_HOURS, MAX_APPOINTMENT_PEOPLE
from fanlight.models.field_types import LongText, Pence, ShortText, Timestamp, create_enum_type
from fanlight.models.synced import (
    SyncedFields,
    SyncedRecord,
    SyncedRow,
    TableName,
    build_table_args,
)


class AppointmentType(StrEnum):
    VIEWING = "viewing"
    VALUATION = "valuation"
    INSPECTION = "inspection"
    MEETING = "meeting"
    OTHER = "other"


class AppointmentStatus(StrEnum):
    BOOKED = "booked"
    ATTENDED = "attended"
    CANCELLED = "cancelled"
    NO_SHOW = "no_show"


class ValuationOutcome(StrEnum):
    INSTRUCTED = "instructed"
    LOST = "lost"


class AppointmentFields(SyncedFields):
    type: AppointmentType = Field(sa_type=create_enum_type(AppointmentType))
    starts_at: Timestamp
    ends_at: Timestamp
    property_id: UUID | None = None
    person_ids: list[UUID] = Field(
        default_factory=list, max_length=MAX_APPOINTMENT_PEOPLE, sa_type=ARRAY(Uuid)
    )
    assignee_id: UUID
    status: AppointmentStatus = Field(
        default=AppointmentStatus.BOOKED, sa_type=create_enum_type(AppointmentStatus)
    )
    notes: LongText | None = None
    suggested_price: Pence | None = Field(default=None, sa_type=BigInteger)
    valuation_outcome: ValuationOutcome | None = Field(
        default=None, sa_type=create_enum_type(ValuationOutcome)
    )
    lost_reason: ShortText | None = None

    @model_validator(mode="after")
    def validate_duration(self) -> Self:
        if self.ends_at <= self.starts_at:
            raise ValueError("ends_at must be after starts_at")
        if self.ends_at - self.starts_at > timedelta(hours=MAX_APPOINTMENT_HOURS):
            raise ValueError(f"ends_at must be within {MAX_APPOINTMENT_HOURS} hours of starts_at")
        return self


class AppointmentRecord(AppointmentFields, SyncedRecord):
    pass


class Appointment(AppointmentRecord, SyncedRow, table=True):
    __tablename__ = "appointments"
    __table_args__ = (
        *build_table_args(
            TableName.APPOINTMENTS, property_id=TableName.PROPERTIES, assignee_id=TableName.MEMBERS
        ),
        Index("ix_appointments_starts_at", "starts_at"),
    )

    # The device that set `status`. Only that device may undo `attended` or `no_show`.
    status_device_id: UUID | None = None
    # When someone other than the assignee last booked, moved or cancelled the appointment.
    schedule_changed_at: datetime | None = None

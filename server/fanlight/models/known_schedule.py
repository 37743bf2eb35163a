from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKeyConstraint
from sqlmodel import Field, SQLModel


class KnownSchedule(SQLModel, table=True):
    """The schedule of an appointment as its assignee last received it, by sync or by mail."""

    __tablename__ = "known_schedules"
    __table_args__ = (
        ForeignKeyConstraint(
            ["agency_id", "appointment_id"],
            ["appointments.agency_id", "appointments.id"],
            ondelete="CASCADE",
        ),
    )

    agency_id: UUID = Field(primary_key=True)
    appointment_id: UUID = Field(primary_key=True)
    assignee_id: UUID = Field(primary_key=True)
    starts_at: datetime
    schedule_changed_at: datetime | None

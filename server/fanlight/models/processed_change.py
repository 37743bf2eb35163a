from uuid import UUID

from sqlmodel import Field, SQLModel

from fanlight.models.field_types import create_enum_type
from fanlight.models.sync import ChangeStatus


class ProcessedChange(SQLModel, table=True):
    """The outcome of a change id, which a replay of that id returns."""

    __tablename__ = "processed_changes"

    # A foreign key would double the insert time. The writer holds the lock on the agency's row.
    agency_id: UUID = Field(primary_key=True)
    id: UUID = Field(primary_key=True)
    status: ChangeStatus = Field(sa_type=create_enum_type(ChangeStatus))
    error_code: str | None = None
    error_detail: str | None = None

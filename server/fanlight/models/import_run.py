from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field, SQLModel

from fanlight.models.field_types import create_enum_type, get_current_time


class ImportTable(StrEnum):
    PEOPLE = "people"
    PROPERTIES = "properties"


class ImportStatus(StrEnum):
    RUNNING = "running"
    COMPLETED = "completed"
    INTERRUPTED = "interrupted"
    UNDONE = "undone"


class ImportedRow(SQLModel):
    """The server-only columns of a record that an import created."""

    import_id: UUID | None = None
    # The `updated_at` that the import wrote. Any later write makes the two differ.
    imported_version: datetime | None = None


class ImportSummary(SQLModel, json_schema_serialization_defaults_required=True):
    id: UUID = Field(primary_key=True)
    table_name: ImportTable = Field(sa_type=create_enum_type(ImportTable))
    file_name: str
    status: ImportStatus = Field(
        default=ImportStatus.RUNNING, sa_type=create_enum_type(ImportStatus)
    )
    created_at: datetime = Field(default_factory=get_current_time)
    created_by_id: UUID
    row_count: int
    processed_count: int = 0
    added_count: int = 0
    duplicate_count: int = 0
    skipped_count: int = 0
    warning_count: int = 0
    removed_count: int = 0


class ImportRun(ImportSummary, table=True):
    """Holds counts only. Cell values would be personal data that erasure could not find."""

    __tablename__ = "import_runs"

    agency_id: UUID = Field(primary_key=True, foreign_key="agencies.id", index=True)
    heartbeat_at: datetime = Field(default_factory=get_current_time)


class UndoResult(SQLModel):
    removed_count: int
    kept_count: int

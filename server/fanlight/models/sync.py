"""Request and response bodies of `GET /sync` and `POST /changes`."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any
from uuid import UUID

from pydantic import (
    BaseModel,
    Field,
    ValidationError,
    ValidatorFunctionWrapHandler,
    field_validator,
)

from fanlight.limits import MAX_CHANGES_PER_REQUEST
from fanlight.models.activity import ActivityRecord
from fanlight.models.appointment import AppointmentRecord
from fanlight.models.deal import DealRecord
from fanlight.models.field_types import Timestamp
from fanlight.models.member import MemberRecord
from fanlight.models.offer import OfferRecord
from fanlight.models.person import PersonRecord
from fanlight.models.photo import PhotoRecord
from fanlight.models.property import PropertyRecord
from fanlight.models.stage_change import StageChangeRecord
from fanlight.models.synced import TableName
from fanlight.models.task import TaskRecord
from fanlight.models.viewing_feedback import ViewingFeedbackRecord

AnyRecord = (
    MemberRecord
    | PersonRecord
    | PropertyRecord
    | PhotoRecord
    | AppointmentRecord
    | DealRecord
    | StageChangeRecord
    | TaskRecord
    | ActivityRecord
    | ViewingFeedbackRecord
    | OfferRecord
)


class ErrorBody(BaseModel):
    code: str
    detail: str


class SyncTables(BaseModel):
    members: list[MemberRecord]
    people: list[PersonRecord]
    properties: list[PropertyRecord]
    photos: list[PhotoRecord]
    appointments: list[AppointmentRecord]
    deals: list[DealRecord]
    stage_changes: list[StageChangeRecord]
    tasks: list[TaskRecord]
    activities: list[ActivityRecord]
    viewing_feedback: list[ViewingFeedbackRecord]
    offers: list[OfferRecord]


class SyncPage(BaseModel):
    tables: SyncTables
    cursor: datetime
    has_more: bool
    database_epoch: UUID
    total_count: int | None = None


class Operation(StrEnum):
    INSERT = "insert"
    UPDATE = "update"
    DELETE = "delete"


class Change(BaseModel):
    id: UUID
    table: TableName
    record_id: UUID
    op: Operation
    payload: dict[str, Any] | None = None
    base_updated_at: Timestamp | None = None
    created_at: Timestamp
    group_id: UUID | None = None


class MalformedChange(BaseModel):
    """A list item that is not a valid `Change`. It is rejected without failing its batch."""

    id: UUID
    group_id: UUID | None = None
    # With these, the result has the server copy that replaces the device's refused edit.
    table: TableName | None = None
    record_id: UUID | None = None

    @field_validator("group_id", "table", "record_id", mode="wrap")
    @classmethod
    def discard_invalid_value(cls, value: object, handler: ValidatorFunctionWrapHandler) -> object:
        try:
            return handler(value)
        except ValidationError:
            return None


SubmittedChange = Annotated[Change | MalformedChange, Field(union_mode="left_to_right")]


class ChangesRequest(BaseModel):
    device_id: UUID
    changes: list[SubmittedChange] = Field(max_length=MAX_CHANGES_PER_REQUEST)


class ChangeStatus(StrEnum):
    APPLIED = "applied"
    CONFLICT = "conflict"
    REJECTED = "rejected"


class ChangeResult(BaseModel):
    change_id: UUID
    status: ChangeStatus
    record: AnyRecord | None
    error: ErrorBody | None


class ChangesResponse(BaseModel):
    results: list[ChangeResult]

from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import StringConstraints
from sqlmodel import Field, SQLModel

from fanlight.limits import MAX_AGENCY_NAME_LENGTH, MIN_AGENCY_NAME_LENGTH
from fanlight.models.field_types import Cleaned, RequiredText, get_current_time

AgencyName = Annotated[
    str,
    StringConstraints(min_length=MIN_AGENCY_NAME_LENGTH, max_length=MAX_AGENCY_NAME_LENGTH),
    Cleaned,
]


class Agency(SQLModel, table=True):
    __tablename__ = "agencies"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    name: str
    invite_code: str = Field(unique=True)
    created_at: datetime = Field(default_factory=get_current_time)
    last_change_at: datetime = Field(default_factory=get_current_time)
    deleted_at: datetime | None = None


class AgencyPublic(SQLModel):
    id: UUID
    name: str
    invite_code: str | None
    created_at: datetime


class CreateAgencyRequest(SQLModel):
    name: AgencyName


class JoinAgencyRequest(SQLModel):
    invite_code: RequiredText


class InviteCodeResponse(SQLModel):
    invite_code: str

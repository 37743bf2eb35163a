from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from fanlight.models.field_types import create_enum_type, get_current_time


class AttemptAction(StrEnum):
    SIGN_IN = "sign_in"
    CONFIRM_PASSWORD = "confirm_password"
    JOIN_AGENCY = "join_agency"
    REQUEST_RESET = "request_reset"
    CONFIRM_RESET = "confirm_reset"
    SEND_INVITATION = "send_invitation"


class Attempt(SQLModel, table=True):
    """A request that counts towards a limit: it failed, is in progress or sent a mail."""

    __tablename__ = "attempts"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    action: AttemptAction = Field(sa_type=create_enum_type(AttemptAction))
    # An address with no account is limited too, so a refusal does not reveal which have one.
    email: str = Field(index=True)
    client_ip: str = Field(index=True)
    created_at: datetime = Field(default_factory=get_current_time)

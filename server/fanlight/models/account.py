from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, StringConstraints
from sqlmodel import Field, SQLModel

from fanlight.limits import MAX_PASSWORD_BYTES, MAX_SHORT_TEXT_LENGTH, MIN_PASSWORD_LENGTH
from fanlight.models.agency import AgencyPublic
from fanlight.models.field_types import Email, RequiredText, ShortText, get_current_time
from fanlight.models.member import MemberRecord


def validate_password_size(password: str) -> str:
    if len(password.encode()) > MAX_PASSWORD_BYTES:
        raise ValueError(f"password must be at most {MAX_PASSWORD_BYTES} bytes")
    return password


AccountEmail = Annotated[Email, AfterValidator(str.lower)]
NewPassword = Annotated[
    str, StringConstraints(min_length=MIN_PASSWORD_LENGTH), AfterValidator(validate_password_size)
]
SubmittedPassword = Annotated[str, StringConstraints(max_length=MAX_SHORT_TEXT_LENGTH)]


class Account(SQLModel, table=True):
    __tablename__ = "accounts"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)
    password_hash: str
    display_name: str
    agency_id: UUID | None = Field(default=None, foreign_key="agencies.id")
    created_at: datetime = Field(default_factory=get_current_time)


class AccountPublic(SQLModel):
    id: UUID
    email: str
    display_name: str


class RegisterRequest(SQLModel):
    email: AccountEmail
    password: NewPassword
    display_name: RequiredText
    device_name: ShortText | None = None


class LoginRequest(SQLModel):
    email: AccountEmail
    password: SubmittedPassword
    device_name: ShortText | None = None


class ChangePasswordRequest(SQLModel):
    current_password: SubmittedPassword
    new_password: NewPassword


class DeleteAccountRequest(SQLModel):
    password: SubmittedPassword
    successor_id: UUID | None = None
    delete_agency: bool = Field(
        default=False,
        description="Confirms that an agency with no other member is deleted with all its records.",
    )


class InvitationRequest(SQLModel):
    email: AccountEmail


class TokenResponse(SQLModel):
    token: str


class Identity(SQLModel):
    account: AccountPublic
    member: MemberRecord | None
    agency: AgencyPublic | None

from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel

from fanlight.models.account import AccountEmail, NewPassword
from fanlight.models.field_types import RequiredText, ShortText

RESET_CODE_LENGTH = 8


class PasswordResetCode(SQLModel, table=True):
    __tablename__ = "password_reset_codes"

    account_id: UUID = Field(primary_key=True, foreign_key="accounts.id", ondelete="CASCADE")
    code_hash: str
    expires_at: datetime


class PasswordResetRequest(SQLModel):
    email: AccountEmail


class ConfirmPasswordResetRequest(SQLModel):
    email: AccountEmail
    code: RequiredText = Field(
        description=f"The {RESET_CODE_LENGTH} digits from the mail. Other characters are ignored."
    )
    new_password: NewPassword
    device_name: ShortText | None = None

from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from fanlight.models.field_types import create_enum_type, get_current_time


class RevocationReason(StrEnum):
    SIGNED_OUT = "signed_out"
    PASSWORD_CHANGED = "password_changed"
    DEVICE_REVOKED = "device_revoked"
    MEMBER_REMOVED = "member_removed"


class AuthSession(SQLModel, table=True):
    __tablename__ = "auth_sessions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # Null once the account is deleted.
    account_id: UUID | None = Field(foreign_key="accounts.id", index=True)
    device_name: str | None = None
    created_at: datetime = Field(default_factory=get_current_time)
    last_seen_at: datetime = Field(default_factory=get_current_time)
    revocation_reason: RevocationReason | None = Field(
        default=None, sa_type=create_enum_type(RevocationReason)
    )


class Device(SQLModel):
    id: UUID
    device_name: str | None
    created_at: datetime
    last_seen_at: datetime
    is_current: bool

"""Messages between workers. PostgreSQL delivers them when the publishing transaction commits."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import BaseModel
from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession


class Channel(StrEnum):
    RECORDS_CHANGED = "fanlight_records_changed"
    SYNC_REQUIRED = "fanlight_sync_required"
    AUTH_SESSION_REVOKED = "fanlight_auth_session_revoked"


class ChangedRange(BaseModel):
    """The agency's records with `since < updated_at <= until`."""

    agency_id: UUID
    since: datetime
    until: datetime


async def publish_notification(session: AsyncSession, *, channel: Channel, payload: str) -> None:
    await session.exec(select(func.pg_notify(channel.value, payload)))


async def publish_sync_required(session: AsyncSession, *, agency_id: UUID) -> None:
    await publish_notification(session, channel=Channel.SYNC_REQUIRED, payload=str(agency_id))


async def publish_revocation(session: AsyncSession, *, auth_session_id: UUID) -> None:
    payload = str(auth_session_id)
    await publish_notification(session, channel=Channel.AUTH_SESSION_REVOKED, payload=payload)

"""An account's signed-in devices, which are its valid `auth_sessions`."""

from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanlight.errors import NotFoundError
from fanlight.models.auth_session import AuthSession, Device, RevocationReason
from fanlight.models.field_types import get_current_time
from fanlight.services.auth_sessions import AUTH_SESSION_LIFETIME, Caller, revoke_auth_sessions


async def list_devices(session: AsyncSession, *, caller: Caller) -> list[Device]:
    current_id = caller.auth_session.id
    statement = (
        select(AuthSession)
        .where(
            AuthSession.account_id == caller.account.id,
            col(AuthSession.revocation_reason).is_(None),
            AuthSession.last_seen_at >= get_current_time() - AUTH_SESSION_LIFETIME,
        )
        .order_by(col(AuthSession.id) != current_id, col(AuthSession.last_seen_at).desc())
    )
    return [
        Device.model_validate(auth_session, update={"is_current": auth_session.id == current_id})
        for auth_session in await session.exec(statement)
    ]


async def revoke_device(session: AsyncSession, *, account_id: UUID, auth_session_id: UUID) -> None:
    auth_session = await session.get(AuthSession, auth_session_id)
    if auth_session is None or auth_session.account_id != account_id:
        raise NotFoundError(f"account_id={account_id} has no auth_session_id={auth_session_id}")
    await revoke_auth_sessions(
        session,
        condition=col(AuthSession.id) == auth_session_id,
        reason=RevocationReason.DEVICE_REVOKED,
    )

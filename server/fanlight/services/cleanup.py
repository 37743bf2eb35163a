from datetime import timedelta

from sqlmodel import case, col, delete

from fanlight.database import SessionFactory
from fanlight.models.attempt import Attempt
from fanlight.models.auth_session import AuthSession, RevocationReason
from fanlight.models.field_types import get_current_time
from fanlight.models.known_schedule import KnownSchedule
from fanlight.models.password_reset import PasswordResetCode
from fanlight.services.attempts import ATTEMPT_WINDOW
from fanlight.services.auth_sessions import AUTH_SESSION_LIFETIME

# These reasons tell a device to wipe its data, and a lost phone can stay offline for a long time.
WIPE_REASONS = (RevocationReason.MEMBER_REMOVED, RevocationReason.DEVICE_REVOKED)
WIPE_REASON_RETENTION = timedelta(days=730)


async def delete_expired_rows(session_factory: SessionFactory) -> None:
    now = get_current_time()
    last_seen_cutoff = case(
        (col(AuthSession.revocation_reason).in_(WIPE_REASONS), now - WIPE_REASON_RETENTION),
        else_=now - AUTH_SESSION_LIFETIME,
    )
    statements = (
        delete(AuthSession).where(col(AuthSession.last_seen_at) < last_seen_cutoff),
        delete(PasswordResetCode).where(col(PasswordResetCode.expires_at) < now),
        delete(Attempt).where(col(Attempt.created_at) < now - ATTEMPT_WINDOW),
        delete(KnownSchedule).where(col(KnownSchedule.starts_at) < now),
    )
    for statement in statements:
        async with session_factory.begin() as session:
            await session.exec(statement)

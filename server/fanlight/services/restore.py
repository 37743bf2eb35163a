"""What a database needs after it is restored from a backup."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlmodel import col, delete, func, select, true, update
from sqlmodel.ext.asyncio.session import AsyncSession

from fanlight.models.agency import Agency
from fanlight.models.auth_session import RevocationReason
from fanlight.models.database_state import DatabaseState
from fanlight.models.field_types import get_current_time
from fanlight.models.password_reset import PasswordResetCode
from fanlight.services.accounts import require_account
from fanlight.services.auth_sessions import revoke_auth_sessions
from fanlight.services.invite_codes import regenerate_invite_code
from fanlight.services.members import remove_member

# Versions run ahead of the clock after a large write, and the new host's clock can be behind.
VERSION_MARGIN = timedelta(hours=1)


async def finish_restore(session: AsyncSession, *, removed_emails: list[str]) -> UUID:
    """Make devices sign in and sync from the start, and return the new `database_epoch`."""
    epoch = uuid4()
    await session.exec(update(DatabaseState).values(epoch=epoch))

    # A new write must be newer than every lost version, which a queued change can have as its base.
    next_version = func.greatest(Agency.last_change_at, get_current_time()) + VERSION_MARGIN
    await session.exec(update(Agency).values(last_change_at=next_version))

    # A member who was removed after the backup knows the restored invite code.
    for agency_id in await session.exec(select(Agency.id).where(col(Agency.deleted_at).is_(None))):
        await regenerate_invite_code(session, agency_id=agency_id)

    # A code that was used, or a token that was revoked, after the backup would be valid again.
    await session.exec(delete(PasswordResetCode))
    await revoke_auth_sessions(session, condition=true(), reason=RevocationReason.SIGNED_OUT)
    for email in removed_emails:
        await repeat_removal(session, email=email)

    # A dump has no planner statistics, and every device is about to read all of its records.
    connection = await session.connection()
    await connection.exec_driver_sql("ANALYZE")
    return epoch


async def repeat_removal(session: AsyncSession, *, email: str) -> None:
    account = await require_account(session, email=email)
    if account.agency_id:
        await remove_member(
            session, agency_id=account.agency_id, author_id=account.id, member_id=account.id
        )

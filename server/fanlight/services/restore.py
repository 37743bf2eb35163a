"""What a database needs after it is restored from a backup."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlmodel import col, delete, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from fanlight.models.agency import Agency
from fanlight.models.auth_session import AuthSession, RevocationReason
from fanlight.models.database_state import DatabaseState
from fanlight.models.field_types import get_current_time
from fanlight.models.password_reset import PasswordResetCode
from fanlight.services.auth_sessions import revoke_auth_sessions
from fanlight.services.invite_codes import regenerate_invite_code

# Versions run ahead of the clock after a large write, and the new host's clock can be behind.
VERSION_MARGIN = timedelta(hours=1)


async def finish_restore(session: AsyncSession, *, sign_out_all: bool) -> UUID:
    """Make devices sync from the start, and return the new `database_epoch`.

    Tokens stay valid without `sign_out_all`: a 401 makes a device clear its records, which are
    the only copy of the work that the backup lacks.
    """
    epoch = uuid4()
    await session.exec(update(DatabaseState).values(epoch=epoch))

    # A new write must be newer than every lost version, which a queued change can have as its base.
    next_version = func.greatest(Agency.last_change_at, get_current_time()) + VERSION_MARGIN
    await session.exec(update(Agency).values(last_change_at=next_version))

    # A member who was removed after the backup knows the restored invite code.
    for agency_id in (await session.exec(select(Agency.id))).all():
        await regenerate_invite_code(session, agency_id=agency_id)

    # A code that was used after the backup would be valid again.
    await session.exec(delete(PasswordResetCode))

    if sign_out_all:
        await revoke_auth_sessions(
            session,
            condition=col(AuthSession.revocation_reason).is_(None),
            reason=RevocationReason.SIGNED_OUT,
        )

    # A dump has no planner statistics, and every device is about to read all of its records.
    connection = await session.connection()
    await connection.exec_driver_sql("ANALYZE")
    return epoch

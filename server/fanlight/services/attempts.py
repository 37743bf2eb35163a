"""Attempt limits over a sliding window, counted in PostgreSQL so that all workers share them."""

from datetime import timedelta

from sqlmodel import col, delete, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanlight.errors import TooManyAttemptsError
from fanlight.models.attempt import Attempt, AttemptAction
from fanlight.services.advisory_locks import acquire_advisory_lock

ATTEMPT_WINDOW = timedelta(minutes=15)
MAX_ATTEMPTS_PER_ACCOUNT = 10
MAX_ATTEMPTS_PER_CLIENT_IP = 100
# An admin may invite a whole branch at once.
MAX_INVITATIONS_PER_ACCOUNT = 50


async def record_attempt(session: AsyncSession, attempt: Attempt) -> None:
    """Add `attempt`, or raise `TooManyAttemptsError` if its account or client IP is at a limit."""
    is_invitation = attempt.action is AttemptAction.SEND_INVITATION
    account_limit = MAX_INVITATIONS_PER_ACCOUNT if is_invitation else MAX_ATTEMPTS_PER_ACCOUNT
    await check_limit(session, attempt, column_name="email", limit=account_limit)
    await check_limit(session, attempt, column_name="client_ip", limit=MAX_ATTEMPTS_PER_CLIENT_IP)
    session.add(attempt)


async def check_limit(
    session: AsyncSession, attempt: Attempt, *, column_name: str, limit: int
) -> None:
    value = getattr(attempt, column_name)
    # The lock stops concurrent attempts from all reading the same count.
    await acquire_advisory_lock(session, name=f"attempts:{attempt.action}:{column_name}:{value}")
    statement = select(func.count()).where(
        Attempt.action == attempt.action,
        getattr(Attempt, column_name) == value,
        Attempt.created_at > attempt.created_at - ATTEMPT_WINDOW,
    )
    if (await session.exec(statement)).one() >= limit:
        raise TooManyAttemptsError(
            f"action={attempt.action} reached limit={limit} per {column_name} in {ATTEMPT_WINDOW}"
        )


async def clear_password_attempts(session: AsyncSession, *, email: str) -> None:
    actions = (AttemptAction.SIGN_IN, AttemptAction.CONFIRM_PASSWORD)
    await session.exec(
        delete(Attempt).where(col(Attempt.email) == email, col(Attempt.action).in_(actions))
    )


async def delete_attempt(session: AsyncSession, attempt: Attempt) -> None:
    await session.exec(delete(Attempt).where(col(Attempt.id) == attempt.id))

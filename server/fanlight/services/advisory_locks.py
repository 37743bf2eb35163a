from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession


async def acquire_advisory_lock(session: AsyncSession, *, name: str) -> None:
    """Wait for the lock `name`, which all workers share, and hold it until the transaction ends."""
    await session.exec(select(func.pg_advisory_xact_lock(func.hashtextextended(name, 0))))

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request
from sqlmodel.ext.asyncio.session import AsyncSession

from fanlight.models.attempt import Attempt, AttemptAction
from fanlight.routers.dependencies import DatabaseSession
from fanlight.services.attempts import delete_attempt, record_attempt


@dataclass(frozen=True)
class AttemptLimiter:
    session: AsyncSession
    client_ip: str

    async def count_attempt(self, action: AttemptAction, *, email: str) -> Attempt:
        attempt = Attempt(action=action, email=email, client_ip=self.client_ip)
        await record_attempt(self.session, attempt)
        await self.session.commit()
        return attempt

    @asynccontextmanager
    async def count_failure(self, action: AttemptAction, *, email: str) -> AsyncIterator[None]:
        """Count an attempt unless the block succeeds and the route then commits.

        The attempt is committed before the block runs, so concurrent guesses count each other.
        """
        attempt = await self.count_attempt(action, email=email)
        yield
        await delete_attempt(self.session, attempt)


async def create_attempt_limiter(session: DatabaseSession, request: Request) -> AttemptLimiter:
    # uvicorn takes the client from X-Forwarded-For if the peer is in FORWARDED_ALLOW_IPS.
    return AttemptLimiter(session, client_ip=request.client.host if request.client else "")


RequestLimiter = Annotated[AttemptLimiter, Depends(create_attempt_limiter)]

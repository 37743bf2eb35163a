import re
import secrets
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanlight.models.agency import Agency

INVITE_CODE_LENGTH = 6
# Omits the characters that are easily misread: 0/O, 1/I/L, 2/Z, 5/S and 8/B.
INVITE_CODE_ALPHABET = "ACDEFGHJKMNPQRTUVWXY34679"


async def find_agency_id(session: AsyncSession, *, invite_code: str) -> UUID | None:
    """Match `invite_code` in any case, ignoring spaces and hyphens."""
    normalized_code = re.sub(r"[\s-]", "", invite_code).upper()
    statement = select(Agency.id).where(Agency.invite_code == normalized_code)
    return (await session.exec(statement)).first()


async def generate_invite_code(session: AsyncSession) -> str:
    while True:
        invite_code = "".join(
            secrets.choice(INVITE_CODE_ALPHABET) for _ in range(INVITE_CODE_LENGTH)
        )
        if await find_agency_id(session, invite_code=invite_code) is None:
            return invite_code


async def regenerate_invite_code(session: AsyncSession, *, agency_id: UUID) -> str:
    agency = await session.get_one(Agency, agency_id)
    agency.invite_code = await generate_invite_code(session)
    return agency.invite_code

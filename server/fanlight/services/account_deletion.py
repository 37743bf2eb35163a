from uuid import UUID

from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from fanlight.errors import SoleMemberError
from fanlight.models.account import Account
from fanlight.models.auth_session import AuthSession, RevocationReason
from fanlight.models.member import Member
from fanlight.services.agency_deletion import mark_agency_deleted
from fanlight.services.auth_sessions import revoke_auth_sessions
from fanlight.services.members import list_team_members, remove_member
from fanlight.services.sync.versions import lock_agency, mark_server_write, reserve_timestamps


async def delete_account(
    session: AsyncSession, *, account: Account, successor_id: UUID | None, may_delete_agency: bool
) -> None:
    """Delete `account`, and its agency if that has no other member."""
    memberships = await lock_memberships(session, account_id=account.id)
    await session.refresh(account, with_for_update=True)
    agency_id = account.agency_id
    if agency_id and len(await list_team_members(session, agency_id=agency_id)) == 1:
        if not may_delete_agency:
            raise SoleMemberError(f"agency_id={agency_id} has no other member; set delete_agency")
        await mark_agency_deleted(session, agency_id=agency_id)
    elif agency_id:
        await remove_member(
            session,
            agency_id=agency_id,
            author_id=account.id,
            member_id=account.id,
            successor_id=successor_id,
        )

    for member in memberships:
        await erase_contact_details(session, member=member)
    await detach_auth_sessions(session, account_id=account.id)
    await session.delete(account)


async def lock_memberships(session: AsyncSession, *, account_id: UUID) -> list[Member]:
    """Lock the account's current and former agencies, in a fixed order to avoid a deadlock."""
    statement = select(Member).where(Member.id == account_id).order_by(col(Member.agency_id))
    memberships = list(await session.exec(statement))
    for member in memberships:
        await lock_agency(session, agency_id=member.agency_id)
        await session.refresh(member)
    return memberships


async def erase_contact_details(session: AsyncSession, *, member: Member) -> None:
    """Keep only `display_name`, which the agency's history shows."""
    [updated_at] = await reserve_timestamps(session, agency_id=member.agency_id, record_count=1)
    member.email = ""
    member.phone = None
    mark_server_write(member, updated_at=updated_at, author_id=member.id)


async def detach_auth_sessions(session: AsyncSession, *, account_id: UUID) -> None:
    """Keep anonymous rows, so that each of the account's devices is still told to wipe its data."""
    condition = col(AuthSession.account_id) == account_id
    await revoke_auth_sessions(session, condition=condition, reason=RevocationReason.MEMBER_REMOVED)
    await session.exec(
        update(AuthSession).where(condition).values(account_id=None, device_name=None)
    )

"""Revocable tokens. A JWT names a row of `auth_sessions`, which each request checks."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

import jwt
from sqlalchemy import ColumnElement, ScalarSelect, bindparam
from sqlalchemy.orm import Mapped
from sqlmodel import and_, col, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from fanlight.errors import (
    AgencyRequiredError,
    DeviceRevokedError,
    InvalidTokenError,
    MemberRemovedError,
    ServerRestoredError,
)
from fanlight.models.account import Account
from fanlight.models.auth_session import AuthSession, RevocationReason
from fanlight.models.database_state import DatabaseState
from fanlight.models.field_types import get_current_time
from fanlight.models.member import Member
from fanlight.services.realtime.notifications import publish_revocation

JWT_ALGORITHM = "HS256"
AUTH_SESSION_LIFETIME = timedelta(days=30)
# `last_seen_at` is written at most this often, so that most requests need no extra commit.
RENEWAL_INTERVAL = timedelta(seconds=10)

# Every request runs this statement, and building it takes as long as running it.
CALLER_STATEMENT = (
    select(AuthSession, Account, Member, select(DatabaseState.epoch).scalar_subquery())
    # The rows of a deleted account are revoked, so `check_auth_session` refuses them.
    .outerjoin(Account, col(Account.id) == AuthSession.account_id)
    .outerjoin(Member, and_(Member.id == Account.id, Member.agency_id == Account.agency_id))
    .where(col(AuthSession.id) == bindparam("auth_session_id"))
)


@dataclass(frozen=True)
class Caller:
    auth_session: AuthSession
    account: Account
    member: Member | None
    database_epoch: UUID

    def require_member(self) -> Member:
        if self.member is None:
            raise AgencyRequiredError(f"account_id={self.account.id} has no agency")
        return self.member


async def get_database_epoch(session: AsyncSession) -> UUID:
    return (await session.exec(select(DatabaseState.epoch))).one()


async def issue_token(
    session: AsyncSession, *, account_id: UUID, device_name: str | None, jwt_secret: str
) -> str:
    auth_session = AuthSession(account_id=account_id, device_name=device_name)
    session.add(auth_session)
    epoch = await get_database_epoch(session)
    claims = {"sub": str(account_id), "sid": str(auth_session.id), "epoch": str(epoch)}
    return jwt.encode(claims, jwt_secret, algorithm=JWT_ALGORITHM)


def decode_claims(token: str, *, jwt_secret: str) -> dict[str, str]:
    try:
        return jwt.decode(
            token, jwt_secret, algorithms=[JWT_ALGORITHM], options={"require": ["sid", "epoch"]}
        )
    except jwt.InvalidTokenError:
        raise InvalidTokenError("token is malformed or has an invalid signature") from None


async def verify_token(session: AsyncSession, *, token: str, jwt_secret: str) -> Caller:
    claims = decode_claims(token, jwt_secret=jwt_secret)
    try:
        return await load_caller(session, auth_session_id=UUID(claims["sid"]))
    except InvalidTokenError:
        # `invalid_token` makes a device clear its records, including those that the backup lacks.
        if UUID(claims["epoch"]) != await get_database_epoch(session):
            raise ServerRestoredError(f"epoch={claims['epoch']} predates a restore") from None
        raise


async def load_caller(session: AsyncSession, *, auth_session_id: UUID) -> Caller:
    result = await session.exec(CALLER_STATEMENT, params={"auth_session_id": auth_session_id})
    row = result.first()
    if row is None:
        raise InvalidTokenError(f"auth_session_id={auth_session_id} does not exist")
    caller = Caller(*row)
    check_auth_session(caller.auth_session)
    return caller


def check_auth_session(auth_session: AuthSession) -> None:
    if auth_session.revocation_reason is RevocationReason.MEMBER_REMOVED:
        raise MemberRemovedError(f"the membership of auth_session_id={auth_session.id} has ended")
    if auth_session.revocation_reason is RevocationReason.DEVICE_REVOKED:
        raise DeviceRevokedError(f"auth_session_id={auth_session.id} was signed out remotely")
    if auth_session.revocation_reason is not None:
        raise InvalidTokenError(f"auth_session_id={auth_session.id} is revoked")
    if get_current_time() - auth_session.last_seen_at > AUTH_SESSION_LIFETIME:
        raise InvalidTokenError(f"auth_session_id={auth_session.id} has expired")


def renew_auth_session(auth_session: AuthSession) -> bool:
    """Advance `last_seen_at` if it is older than `RENEWAL_INTERVAL`, and return whether it was."""
    now = get_current_time()
    is_renewal_due = now - auth_session.last_seen_at > RENEWAL_INTERVAL
    if is_renewal_due:
        auth_session.last_seen_at = now
    return is_renewal_due


def select_last_seen_at(account_id: Mapped[UUID]) -> ScalarSelect[datetime]:
    """Return a subquery for the latest contact from any device of the column `account_id`."""
    return (
        select(func.max(AuthSession.last_seen_at))
        .where(col(AuthSession.account_id) == account_id)
        .scalar_subquery()
    )


async def revoke_auth_sessions(
    session: AsyncSession, *, condition: ColumnElement[bool], reason: RevocationReason
) -> None:
    """Revoke the rows that match `condition`, and close their sockets on commit."""
    # Only a removal replaces an earlier reason, so a later password change cannot cancel a wipe.
    if reason is not RevocationReason.MEMBER_REMOVED:
        condition &= col(AuthSession.revocation_reason).is_(None)
    statement = (
        update(AuthSession)
        .where(condition)
        .values(revocation_reason=reason)
        .returning(col(AuthSession.id))
    )
    for auth_session_id in (await session.exec(statement)).scalars().all():
        await publish_revocation(session, auth_session_id=auth_session_id)


async def sign_out_caller(session: AsyncSession, *, caller: Caller) -> None:
    if caller.member:
        caller.member.push_token = None
    await revoke_auth_sessions(
        session,
        condition=col(AuthSession.id) == caller.auth_session.id,
        reason=RevocationReason.SIGNED_OUT,
    )


async def filter_revoked_ids(
    session: AsyncSession, *, auth_session_ids: Collection[UUID]
) -> Sequence[UUID]:
    statement = select(AuthSession.id).where(
        col(AuthSession.id).in_(auth_session_ids), col(AuthSession.revocation_reason).is_not(None)
    )
    return (await session.exec(statement)).all()

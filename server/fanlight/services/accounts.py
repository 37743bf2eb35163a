from sqlalchemy.exc import IntegrityError
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanlight.errors import (
    EmailTakenError,
    InvalidCredentialsError,
    NotFoundError,
    WrongPasswordError,
)
from fanlight.models.account import Account, AccountPublic, Identity
from fanlight.models.agency import Agency, AgencyPublic
from fanlight.models.auth_session import AuthSession, RevocationReason
from fanlight.models.member import MemberRecord, MemberRole
from fanlight.models.password_reset import PasswordResetCode
from fanlight.services.attempts import clear_password_attempts
from fanlight.services.auth_sessions import check_auth_session, revoke_auth_sessions
from fanlight.services.members import get_member
from fanlight.services.passwords import build_unmatchable_hash, hash_password, verify_password


async def create_account(
    session: AsyncSession, *, email: str, password: str, display_name: str, bcrypt_rounds: int
) -> Account:
    password_hash = await hash_password(password, rounds=bcrypt_rounds)
    account = Account(email=email, password_hash=password_hash, display_name=display_name)
    session.add(account)
    try:
        await session.flush()
    except IntegrityError:
        raise EmailTakenError("email already belongs to an account") from None
    return account


async def find_account(session: AsyncSession, *, email: str) -> Account | None:
    return (await session.exec(select(Account).where(Account.email == email))).first()


async def lock_account(session: AsyncSession, *, email: str) -> Account | None:
    """Return the current row, locked until commit against other sign-ins and revocations."""
    statement = (
        select(Account)
        .where(Account.email == email)
        .with_for_update()
        .execution_options(populate_existing=True)
    )
    return (await session.exec(statement)).first()


async def require_account(session: AsyncSession, *, email: str) -> Account:
    """Lock the account that an operator names. The error quotes `email`, so no route calls this."""
    account = await lock_account(session, email=email.strip().lower())
    if account is None:
        raise NotFoundError(f"No account has email={email}")
    return account


async def verify_credentials(
    session: AsyncSession, *, email: str, password: str, bcrypt_rounds: int
) -> Account:
    account = await find_account(session, email=email)
    # An unknown email also costs one hash, so the response time does not reveal it.
    password_hash = (
        account.password_hash if account else build_unmatchable_hash(rounds=bcrypt_rounds)
    )
    if await verify_password(password, password_hash=password_hash):
        # A reset that committed during verification could not revoke the token of this sign-in.
        account = await lock_account(session, email=email)
        if account and account.password_hash == password_hash:
            return account
    raise InvalidCredentialsError("email or password is incorrect")


async def confirm_password(*, account: Account, password: str) -> None:
    if not await verify_password(password, password_hash=account.password_hash):
        raise WrongPasswordError(f"password is incorrect for account_id={account.id}")


async def set_password(
    session: AsyncSession,
    *,
    account: Account,
    password: str,
    bcrypt_rounds: int,
    current_auth_session: AuthSession | None = None,
) -> None:
    """Set `password`, and revoke the reset code and all tokens but `current_auth_session`."""
    account.password_hash = await hash_password(password, rounds=bcrypt_rounds)
    await session.flush()

    condition = col(AuthSession.account_id) == account.id
    if current_auth_session:
        # A concurrent change or reset that locked the account first has revoked the caller.
        await session.refresh(current_auth_session)
        check_auth_session(current_auth_session)
        condition &= col(AuthSession.id) != current_auth_session.id
    await revoke_auth_sessions(
        session, condition=condition, reason=RevocationReason.PASSWORD_CHANGED
    )
    await session.exec(
        delete(PasswordResetCode).where(col(PasswordResetCode.account_id) == account.id)
    )
    await clear_password_attempts(session, email=account.email)


async def build_identity(session: AsyncSession, *, account: Account) -> Identity:
    identity = Identity(account=AccountPublic.model_validate(account), member=None, agency=None)
    if account.agency_id is None:
        return identity

    member = await get_member(session, agency_id=account.agency_id, member_id=account.id)
    identity.account.display_name = member.display_name
    identity.member = MemberRecord.model_validate(member)
    identity.agency = AgencyPublic.model_validate(await session.get_one(Agency, account.agency_id))
    if member.role is not MemberRole.ADMIN:
        identity.agency.invite_code = None
    return identity

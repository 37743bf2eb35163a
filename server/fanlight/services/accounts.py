from sqlalchemy.exc import IntegrityError
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanlight.errors import EmailTakenError, InvalidCredentialsError
from fanlight.models.account import Account, AccountPublic, Identity
from fanlight.models.agency import Agency, AgencyPublic
from fanlight.models.member import MemberRecord, MemberRole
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


async def verify_credentials(
    session: AsyncSession, *, email: str, password: str, bcrypt_rounds: int
) -> Account:
    account = await find_account(session, email=email)
    # An unknown email also costs one hash, so the response time does not reveal it.
    password_hash = (
        account.password_hash if account else build_unmatchable_hash(rounds=bcrypt_rounds)
    )
    is_password_valid = await verify_password(password, password_hash=password_hash)
    if account is None or not is_password_valid:
        raise InvalidCredentialsError("email or password is incorrect")
    return account


async def build_identity(session: AsyncSession, *, account: Account) -> Identity:
    identity = Identity(account=AccountPublic.model_validate(account), member=None, agency=None)
    if account.agency_id is None:
        return identity

    member = await get_member(session, agency_id=account.agency_id, member_id=account.id)
    identity.member = MemberRecord.model_validate(member)
    identity.agency = AgencyPublic.model_validate(await session.get_one(Agency, account.agency_id))
    if member.role is not MemberRole.ADMIN:
        identity.agency.invite_code = None
    return identity

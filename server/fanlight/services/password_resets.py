import hmac
import re
import secrets
from datetime import timedelta

from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from fanlight.database import SessionFactory
from fanlight.errors import InvalidResetCodeError
from fanlight.gateways.mail import MailGateway
from fanlight.models.account import Account
from fanlight.models.field_types import get_current_time
from fanlight.models.password_reset import RESET_CODE_LENGTH, PasswordResetCode
from fanlight.services.accounts import lock_account
from fanlight.services.mails import deliver_mail, render_mail

RESET_CODE_LIFETIME_MINUTES = 30


def hash_reset_code(code: str, *, email: str, secret: str) -> str:
    """Use a keyed hash, since a plain hash of a short code can be reversed by enumeration."""
    digits = re.sub(r"[^0-9]", "", code)
    return hmac.digest(secret.encode(), f"password_reset:{email}:{digits}".encode(), "sha256").hex()


async def issue_reset_code(session: AsyncSession, *, email: str, secret: str) -> str | None:
    """Replace the account's reset code and return it. Return None if `email` has no account."""
    account = await lock_account(session, email=email)
    if account is None:
        return None

    code = str(secrets.randbelow(10**RESET_CODE_LENGTH)).zfill(RESET_CODE_LENGTH)
    await session.merge(
        PasswordResetCode(
            account_id=account.id,
            code_hash=hash_reset_code(code, email=email, secret=secret),
            expires_at=get_current_time() + timedelta(minutes=RESET_CODE_LIFETIME_MINUTES),
        )
    )
    return code


async def send_reset_code(
    session_factory: SessionFactory, mail_gateway: MailGateway, *, email: str, secret: str
) -> None:
    async with session_factory.begin() as session:
        code = await issue_reset_code(session, email=email, secret=secret)
    if code:
        mail = render_mail(
            "password_reset",
            recipient=email,
            subject="Reset your Fanlight password",
            code=code,
            lifetime_minutes=RESET_CODE_LIFETIME_MINUTES,
        )
        await deliver_mail(mail_gateway, mail)


async def redeem_reset_code(
    session: AsyncSession, *, email: str, code: str, secret: str
) -> Account:
    account = await lock_account(session, email=email)
    # The hash covers `email`, so an unknown address runs the same statement and matches no row.
    statement = delete(PasswordResetCode).where(
        col(PasswordResetCode.code_hash) == hash_reset_code(code, email=email, secret=secret),
        col(PasswordResetCode.expires_at) > get_current_time(),
    )
    deleted_count = (await session.exec(statement)).rowcount
    if account is None or deleted_count == 0:
        raise InvalidResetCodeError("code is incorrect, expired or already used")
    return account

"""Gives an account a random password: `python -m fanlight.commands.reset_password EMAIL`."""

import argparse
import asyncio
import secrets

from fanlight.config import PasswordSettings
from fanlight.database import create_database_engine, create_session_factory
from fanlight.errors import NotFoundError
from fanlight.services.accounts import lock_account, set_password

PASSWORD_ENTROPY_BYTES = 10


async def reset_password(settings: PasswordSettings, *, email: str) -> str:
    password = secrets.token_hex(PASSWORD_ENTROPY_BYTES)
    engine = create_database_engine(settings.database_url)
    try:
        async with create_session_factory(engine).begin() as session:
            account = await lock_account(session, email=email)
            if account is None:
                raise NotFoundError(f"No account has email={email}")
            await set_password(
                session, account=account, password=password, bcrypt_rounds=settings.bcrypt_rounds
            )
    finally:
        await engine.dispose()
    return password


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("email")
    email = parser.parse_args().email.strip().lower()
    try:
        password = asyncio.run(reset_password(PasswordSettings(), email=email))
    except NotFoundError as error:
        raise SystemExit(error.detail) from None
    print(f"Signed out every device of {email}. New password: {password}")


if __name__ == "__main__":
    main()

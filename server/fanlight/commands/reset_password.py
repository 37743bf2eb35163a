"""Gives an account a random password: `python -m fanlight.commands.reset_password EMAIL`."""

import argparse
import asyncio
import secrets

from fanlight.commands.failures import exit_on_operator_error
from fanlight.config import PasswordSettings
from fanlight.database import open_transaction
from fanlight.services.accounts import require_account, set_password

PASSWORD_ENTROPY_BYTES = 10


async def run_command(*, email: str) -> None:
    settings = PasswordSettings()
    password = secrets.token_hex(PASSWORD_ENTROPY_BYTES)
    async with open_transaction(settings.database_url) as session:
        account = await require_account(session, email=email)
        await set_password(
            session, account=account, password=password, bcrypt_rounds=settings.bcrypt_rounds
        )
    print(f"Signed out every device of {account.email}. New password: {password}")


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("email")
    with exit_on_operator_error():
        asyncio.run(run_command(email=parser.parse_args().email))

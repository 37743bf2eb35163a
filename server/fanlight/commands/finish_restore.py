"""Prepares a restored and migrated database. Run it before the server starts again."""

import argparse
import asyncio

from fanlight.commands.failures import exit_on_operator_error
from fanlight.config import DatabaseSettings
from fanlight.database import open_transaction
from fanlight.services.restore import finish_restore


async def run_command(*, removed_emails: list[str]) -> None:
    async with open_transaction(DatabaseSettings().database_url) as session:
        epoch = await finish_restore(session, removed_emails=removed_emails)
    print(f"database_epoch={epoch}. Every device must sign in again.")
    print("Repeat the member removals, password changes and erasures since the backup.")


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument(
        "--remove-member",
        action="append",
        default=[],
        metavar="EMAIL",
        help="remove a member who has left since the backup; repeat it for each one",
    )
    with exit_on_operator_error():
        asyncio.run(run_command(removed_emails=parser.parse_args().remove_member))

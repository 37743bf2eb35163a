"""Prepares a restored and migrated database. Run it before the server starts again."""

import argparse
import asyncio

from fanlight.commands.failures import exit_on_operator_error
from fanlight.config import DatabaseSettings
from fanlight.database import create_database_engine, create_session_factory
from fanlight.services.restore import finish_restore


async def run_command(*, sign_out_all: bool) -> None:
    engine = create_database_engine(DatabaseSettings().database_url)
    try:
        async with create_session_factory(engine).begin() as session:
            epoch = await finish_restore(session, sign_out_all=sign_out_all)
    finally:
        await engine.dispose()
    print(f"database_epoch={epoch}. Devices will sync from the start.")
    print("Repeat the member removals, sign-outs, password changes and erasures since the backup.")


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument(
        "--sign-out-all",
        action="store_true",
        help="revoke every token; devices then discard the synced work that the backup lacks",
    )
    arguments = parser.parse_args()
    with exit_on_operator_error():
        asyncio.run(run_command(sign_out_all=arguments.sign_out_all))

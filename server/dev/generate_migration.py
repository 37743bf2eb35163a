"""Writes a migration for the changed models: `python -m dev.generate_migration MESSAGE`."""

import argparse

from alembic import command

from dev.databases import build_alembic_config, create_temporary_database
from dev.settings import DevSettings

if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("message")
    message = parser.parse_args().message
    with create_temporary_database(DevSettings().database_url) as database_url:
        command.revision(build_alembic_config(database_url), message=message, autogenerate=True)

"""Brings the database to the current schema: `python -m fanlight.commands.migrate`."""

import argparse

from fanlight.commands.failures import exit_on_operator_error
from fanlight.config import DatabaseSettings
from fanlight.schema import migrate_database

if __name__ == "__main__":
    argparse.ArgumentParser(description=__doc__).parse_args()
    with exit_on_operator_error():
        migrate_database(DatabaseSettings().database_url)
    print("The database has the current schema.")

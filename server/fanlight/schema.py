"""Alembic's migrations, found without `alembic.ini`, which an installed wheel does not have."""

from functools import cache
from pathlib import Path

from alembic import command
from alembic.config import Config
from alembic.script import ScriptDirectory

PACKAGE_DIRECTORY = Path(__file__).parent


def find_migrations_directory() -> Path:
    """The wheel has the migrations inside the package, and a checkout has them beside it."""
    packaged_directory = PACKAGE_DIRECTORY / "migrations"
    if packaged_directory.is_dir():
        return packaged_directory
    return PACKAGE_DIRECTORY.parent / "migrations"


def migrate_database(database_url: str, *, revision: str = "head") -> None:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", str(find_migrations_directory()))
    command.upgrade(config, revision)


@cache
def list_outdated_revisions() -> frozenset[str]:
    scripts = ScriptDirectory(find_migrations_directory()).walk_revisions()
    return frozenset(script.revision for script in scripts if not script.is_head)

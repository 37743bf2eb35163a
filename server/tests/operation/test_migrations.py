import asyncio
import sys
from io import StringIO

import pytest
from alembic import command

from dev.databases import build_alembic_config, create_empty_database
from dev.settings import SERVER_DIRECTORY
from tests.support.processes import build_environment, run_command, run_program

NO_DIFFERENCES = "No new upgrade operations detected.\n"


@pytest.fixture
def empty_database_url(settings):
    with create_empty_database(settings.database_url) as database_url:
        yield database_url


def compare_schema_with_models(database_url):
    config = build_alembic_config(database_url)
    config.stdout = StringIO()
    command.check(config)
    return config.stdout.getvalue()


async def test_alembic_builds_the_schema_of_the_models(empty_database_url):
    await run_program(
        *(sys.executable, "-m", "alembic", "upgrade", "head"),
        cwd=SERVER_DIRECTORY,
        env=build_environment(DATABASE_URL=empty_database_url),
        check=True,
    )

    assert compare_schema_with_models(empty_database_url) == NO_DIFFERENCES


async def test_migrate_command_can_run_on_two_hosts_at_once(empty_database_url):
    await asyncio.gather(
        run_command("migrate", database_url=empty_database_url),
        run_command("migrate", database_url=empty_database_url),
    )

    assert compare_schema_with_models(empty_database_url) == NO_DIFFERENCES


async def test_migrate_command_names_an_invalid_setting():
    result = await run_command("migrate", database_url="fanlight", check=False)

    assert result.returncode == 1
    assert result.stderr.startswith("Invalid setting in the environment or .env: database_url")


async def test_migrate_command_reports_a_missing_database_in_one_line(empty_database_url):
    missing_url = empty_database_url.replace("fanlight_temporary_", "fanlight_missing_")

    result = await run_command("migrate", database_url=missing_url, check=False)

    assert (result.returncode, result.stderr.count("\n")) == (1, 1)
    assert result.stderr.startswith("The database at DATABASE_URL failed")

import pytest

from tests.support.api_client import open_admin_client
from tests.support.files import build_csv, import_file


@pytest.fixture(scope="session")
async def preview_client(base_url):
    """An admin of an agency that stays empty, shared by the tests that write nothing."""
    async with open_admin_client(base_url) as client:
        yield client


@pytest.fixture(scope="session")
async def fuzz_client(base_url):
    async with open_admin_client(base_url) as client:
        yield client


@pytest.fixture(scope="session")
def preview_file(preview_client):
    def run_preview(table, content, **options):
        return import_file(preview_client, table, content, dry_run=True, **options)

    return run_preview


@pytest.fixture(scope="session")
def preview_person(preview_file):
    """Previews Ann Reed with further `cells`, and returns her fields and the warning codes."""

    async def run_preview(cells, **options):
        row = {"Full name": "Ann Reed", **cells}
        report = await preview_file("people", build_csv(row, row.values()), **options)
        return report["preview"][0]["person"], [warning["code"] for warning in report["warnings"]]

    return run_preview


@pytest.fixture(scope="session")
def preview_property(preview_file):
    async def run_preview(cells, **options):
        row = {"Address": "9 Prior Lane", "Post Code": "BA2 8QG", **cells}
        report = await preview_file("properties", build_csv(row, row.values()), **options)
        return report["preview"][0]["property"], [warning["code"] for warning in report["warnings"]]

    return run_preview

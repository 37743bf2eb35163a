"""A full disk gives an error that a device retries, and never a false success."""

from unittest.mock import patch

import pytest

from tests.support.api_client import build_insert, get_error
from tests.support.files import DISK_FULL_ERROR, post_import
from tests.support.photos import Gallery
from tests.support.records import PROPERTY, TASK, list_outcomes, list_values


@pytest.fixture
def fail_commits(private_connection):
    def create_trigger(table):
        """Fail at commit, after every statement of a request that writes `table` has succeeded."""
        private_connection.execute(f"""
            CREATE FUNCTION raise_disk_full() RETURNS trigger LANGUAGE plpgsql
            AS 'BEGIN RAISE disk_full; END';
            CREATE CONSTRAINT TRIGGER fail_commit AFTER INSERT ON {table} INITIALLY DEFERRED
            FOR EACH ROW EXECUTE FUNCTION raise_disk_full()
        """)

    return create_trigger


async def test_change_that_cannot_commit_gives_503(private_client, fail_commits):
    fail_commits("tasks")

    response = await private_client.post_changes(build_insert("tasks", TASK))

    assert get_error(response) == (503, "service_unavailable")


async def test_change_is_applied_once_the_disk_has_space(
    private_client, private_connection, fail_commits
):
    change = build_insert("tasks", TASK)
    fail_commits("tasks")
    await private_client.post_changes(change)
    private_connection.execute("DROP FUNCTION raise_disk_full CASCADE")

    response = await private_client.post_changes(change)

    assert list_outcomes(response) == [("applied", None)]
    assert await list_values(private_client, "tasks", "title") == ["Collect keys"]


async def test_photo_that_cannot_commit_gives_503(private_client, fail_commits):
    property_record = await private_client.insert_record("properties", PROPERTY)
    fail_commits("photos")

    response = await Gallery(private_client, property_record["id"]).post_photo()

    assert get_error(response) == (503, "service_unavailable")


async def test_import_file_that_cannot_be_spooled_gives_503(admin_client):
    with patch("tempfile.TemporaryFile", side_effect=DISK_FULL_ERROR):
        response = await post_import(admin_client, "people", "Name\nAnn".ljust(2_000_000))

    assert get_error(response) == (503, "service_unavailable")

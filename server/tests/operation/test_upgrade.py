"""`first_schema.json` is a database as the first release wrote it. Never edit it: migrate it."""

import json
from pathlib import Path

import psycopg
import pytest

from dev.databases import create_temporary_database
from fanlight.models.synced import TableName
from fanlight.schema import migrate_database
from tests.support.accounts import post_login
from tests.support.api_client import ApiClient, build_insert
from tests.support.files import select_fields
from tests.support.live_server import serve_database
from tests.support.pages import get_page
from tests.support.records import get_outcome, send_update

SNAPSHOT = json.loads(Path(__file__).with_name("first_schema.json").read_bytes())
TABLES = SNAPSHOT["tables"]
UNSYNCED_COLUMNS = {
    "updated_by_device_id",
    "push_token",
    "import_id",
    "imported_version",
    "status_device_id",
    "schedule_changed_at",
}


def insert_snapshot(database_url):
    with psycopg.connect(database_url) as connection:
        connection.execute("DELETE FROM database_state")
        for table, rows in TABLES.items():
            connection.execute(
                f"INSERT INTO {table} SELECT * FROM json_populate_recordset(NULL::{table}, %s)",
                [json.dumps(rows)],
            )
        # The token would otherwise expire 30 days after the snapshot was taken.
        connection.execute("UPDATE auth_sessions SET last_seen_at = now()")


@pytest.fixture(scope="module")
async def upgraded_client(settings):
    """A device that signed in before the upgrade. The tests leave the snapshot's values alone."""
    with create_temporary_database(settings.database_url, revision=SNAPSHOT["revision"]) as url:
        insert_snapshot(url)
        migrate_database(url)
        server = serve_database(url, settings.photo_directory, jwt_secret=SNAPSHOT["jwt_secret"])
        async with server as base_url, ApiClient(base_url) as client:
            client.headers["Authorization"] = f"Bearer {SNAPSHOT['token']}"
            yield client


@pytest.mark.parametrize("table", sorted(TABLES.keys() & set(TableName)))
async def test_sync_returns_every_stored_value(upgraded_client, table):
    columns = TABLES[table][0].keys() - UNSYNCED_COLUMNS

    records = await upgraded_client.list_records(table)

    assert [select_fields(record, columns) for record in records] == [
        select_fields(row, columns) for row in TABLES[table]
    ]


async def test_database_epoch_is_unchanged(upgraded_client):
    [database_state] = TABLES["database_state"]

    assert (await get_page(upgraded_client))["database_epoch"] == database_state["epoch"]


async def test_password_signs_in(upgraded_client):
    response = await post_login(upgraded_client, "priya@example.com", SNAPSHOT["password"])

    assert response.status_code == 200


async def test_agency_keeps_its_name_and_invite_code(upgraded_client):
    [stored_agency] = TABLES["agencies"]

    agency = (await upgraded_client.get("/me")).json()["agency"]

    assert agency["name"] == "Test Lettings"
    assert agency["invite_code"] == stored_agency["invite_code"]


async def test_photo_is_read_from_its_stored_path(upgraded_client, gateways):
    [photo] = TABLES["photos"]
    await gateways.photo_storage.write_file(photo["path"], b"JPEG content")

    assert (await upgraded_client.get(f"/photos/{photo['id']}")).content == b"JPEG content"


async def test_import_is_listed(upgraded_client):
    [import_run] = (await upgraded_client.get("/imports")).json()

    assert (import_run["file_name"], import_run["added_count"]) == ("contacts.csv", 1)


async def test_change_from_before_the_upgrade_is_a_replay(upgraded_client):
    [processed_change], [task] = TABLES["processed_changes"], TABLES["tasks"]
    change = build_insert("tasks", {}, id=processed_change["id"], record_id=task["id"])

    assert get_outcome(await upgraded_client.send_change(change)) == ("applied", None)


async def test_stale_edit_from_before_the_upgrade_is_a_conflict(upgraded_client):
    [task] = TABLES["tasks"]

    result = await send_update(
        upgraded_client, "tasks", task, {"done": False}, base_updated_at="2027-01-01T00:00:00Z"
    )

    assert get_outcome(result) == ("conflict", "conflict")

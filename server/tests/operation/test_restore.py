"""Follows the backup and restore procedure of `docs/deployment.md`."""

from contextlib import asynccontextmanager
from datetime import datetime

import pytest

from dev.databases import create_empty_database
from tests.support.api_client import ApiClient, build_insert, get_error
from tests.support.live_server import serve_database
from tests.support.pages import get_page
from tests.support.processes import run_command, run_program
from tests.support.records import TASK, list_outcomes, list_values, populate_every_table


@pytest.fixture
def create_backup(private_database_url, tmp_path):
    async def write_backup_files():
        (tmp_path / "photos").mkdir(exist_ok=True)
        options = {"cwd": tmp_path, "check": True}
        await run_program(
            "pg_dump", "--format=custom", "--file=database.dump", private_database_url, **options
        )
        await run_program("tar", "-cf", "photos.tar", "-C", "photos", ".", **options)

    return write_backup_files


@pytest.fixture
def restore_backup(private_database_url, tmp_path, private_client):
    @asynccontextmanager
    async def serve_restored_backup(*arguments):
        """Yield the device of `private_client`, signed in to the restored server."""
        photo_directory = tmp_path / "restored_photos"
        photo_directory.mkdir()
        options = {"cwd": tmp_path, "check": True}
        with create_empty_database(private_database_url) as database_url:
            await run_program(
                *("pg_restore", "--no-owner", "--single-transaction"),
                *(f"--dbname={database_url}", "database.dump"),
                **options,
            )
            await run_program("tar", "-xf", "photos.tar", "-C", photo_directory, **options)
            await run_command("migrate", database_url=database_url)
            await run_command("finish_restore", *arguments, database_url=database_url)
            async with (
                serve_database(database_url, photo_directory) as base_url,
                ApiClient(base_url) as restored_client,
            ):
                await restored_client.sign_in(private_client.email)
                restored_client.device_id = private_client.device_id
                yield restored_client

    return serve_restored_backup


async def test_restore_has_the_records_and_photos_under_a_new_epoch(
    private_client, create_backup, restore_backup
):
    photo_url = f"/photos/{(await populate_every_table(private_client))['photos']['id']}"
    expected_photo = (await private_client.get(photo_url)).raise_for_status().content
    original_page = await get_page(private_client)
    await create_backup()
    await private_client.insert_record("tasks", {"title": "After the backup"})

    async with restore_backup() as restored_client:
        page = await get_page(restored_client)

        assert page["tables"] == original_page["tables"]
        assert page["database_epoch"] != original_page["database_epoch"]
        assert (await restored_client.get(photo_url)).content == expected_photo


async def test_queue_from_before_the_restore_applies_once(
    private_client, create_backup, restore_backup
):
    queue = [build_insert("tasks", {"title": "Before"}), build_insert("tasks", {"title": "After"})]
    await private_client.send_change(queue[0])
    await create_backup()
    await private_client.send_change(queue[1])

    async with restore_backup() as restored_client:
        response = await restored_client.post_changes(*queue)

        assert list_outcomes(response) == [("applied", None)] * 2
        assert await list_values(restored_client, "tasks", "title") == ["Before", "After"]


async def test_new_version_exceeds_a_lost_version_that_was_ahead_of_the_clock(
    private_client, private_connection, create_backup, restore_backup
):
    await create_backup()
    private_connection.execute(
        "UPDATE agencies SET last_change_at = last_change_at + interval '20 minutes'"
    )
    lost_version = (await private_client.insert_record("tasks", TASK))["updated_at"]

    async with restore_backup() as restored_client:
        new_version = (await restored_client.insert_record("tasks", TASK))["updated_at"]

    assert datetime.fromisoformat(new_version) > datetime.fromisoformat(lost_version)


async def test_restore_replaces_the_invite_code(private_client, create_backup, restore_backup):
    await create_backup()

    async with restore_backup() as restored_client:
        identity = (await restored_client.get("/me")).json()

    assert identity["agency"]["invite_code"] != private_client.invite_code


async def test_token_that_was_revoked_after_the_backup_stays_invalid(
    private_client, create_backup, restore_backup
):
    await create_backup()
    await private_client.post("/auth/logout")

    async with restore_backup() as restored_client:
        response = await restored_client.get("/sync", headers=private_client.headers)

    assert get_error(response) == (401, "server_restored")


async def test_token_that_the_backup_lacks_gives_server_restored(
    private_client, create_backup, restore_backup
):
    await create_backup()
    await private_client.sign_in(private_client.email)

    async with restore_backup() as restored_client:
        response = await restored_client.get("/sync", headers=private_client.headers)

    assert get_error(response) == (401, "server_restored")


async def test_remove_member_option_ends_a_restored_membership(
    private_client, create_backup, restore_backup
):
    async with ApiClient(private_client.base_url) as leaver_client:
        await leaver_client.register_account("Megan Cole")
        await leaver_client.join_agency(private_client.invite_code)
    await create_backup()

    async with restore_backup("--remove-member", leaver_client.email) as restored_client:
        await restored_client.sign_in(leaver_client.email)
        response = await restored_client.get("/sync")

    assert get_error(response) == (403, "agency_required")

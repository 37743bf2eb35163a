from io import BytesIO
from zipfile import ZipFile

import pytest

from tests.support.files import export_table, parse_csv
from tests.support.photos import Gallery
from tests.support.records import PROPERTY

TABLE_FILE_NAMES = [
    "members.csv",
    "people.csv",
    "properties.csv",
    "photos.csv",
    "appointments.csv",
    "deals.csv",
    "stage_changes.csv",
    "tasks.csv",
    "activities.csv",
    "viewing_feedback.csv",
    "offers.csv",
]


@pytest.fixture
async def photo(admin_client):
    record = await admin_client.insert_record("properties", PROPERTY)
    return await Gallery(admin_client, record["id"]).add_photo()


async def download_archive(client):
    return ZipFile(BytesIO((await client.get("/exports/archive.zip")).raise_for_status().content))


@pytest.mark.usefixtures("photo")
async def test_archive_holds_the_same_csv_as_the_table_export(admin_client):
    archive = await download_archive(admin_client)

    assert archive.read("properties.csv") == await export_table(admin_client, "properties")


async def test_photo_is_at_the_path_that_its_csv_row_gives(admin_client, gateways, photo):
    archive = await download_archive(admin_client)

    [row] = parse_csv(archive.read("photos.csv"))
    assert archive.read(row["File"]) == await gateways.photo_storage.read_file(photo["path"])


async def test_missing_photo_file_is_listed(admin_client, gateways, photo):
    await gateways.photo_storage.delete_file(photo["path"])

    archive = await download_archive(admin_client)

    expected_path = f"photos/{photo['property_id']}/{photo['id']}.jpg"
    assert archive.read("missing-photos.txt").decode() == expected_path


@pytest.mark.usefixtures("photo")
async def test_archive_has_every_table_and_no_photo_of_another_agency(other_agency_client):
    assert (await download_archive(other_agency_client)).namelist() == TABLE_FILE_NAMES

from unittest.mock import patch

import pytest

from fanlight.errors import StorageUnavailableError
from fanlight.gateways.photo_storage import DiskPhotoStorage
from tests.support.api_client import generate_id, get_error
from tests.support.files import DISK_FULL_ERROR
from tests.support.photos import build_image


# Each of the two sizes syncs its file, its directory and the root directory.
@pytest.mark.parametrize("successful_sync_count", range(6))
async def test_failed_sync_stores_nothing(
    gallery, admin_client, count_files, successful_sync_count
):
    with patch("os.fsync", side_effect=[*[None] * successful_sync_count, DISK_FULL_ERROR]):
        response = await gallery.post_photo()

    assert get_error(response) == (503, "storage_unavailable")
    assert await admin_client.list_records("photos") == []
    assert count_files() == 0


async def test_retry_succeeds_once_the_disk_has_space(gallery):
    photo_id = generate_id()
    with patch("os.fsync", side_effect=DISK_FULL_ERROR):
        await gallery.post_photo(photo_id=photo_id)

    photo = await gallery.add_photo(build_image((40, 30)), photo_id=photo_id)

    assert (await gallery.download_image(photo)).size == (40, 30)


async def test_failure_to_spool_the_request_is_retryable(gallery):
    with patch("tempfile.TemporaryFile", side_effect=DISK_FULL_ERROR):
        response = await gallery.post_photo(build_image().ljust(2_000_000, b"\0"))

    assert get_error(response) == (503, "service_unavailable")


async def test_failed_write_logs_its_cause(gallery, caplog):
    with patch("os.fsync", side_effect=DISK_FULL_ERROR):
        await gallery.post_photo()

    assert "No space left on device" in caplog.text


async def test_failed_write_keeps_the_previous_content(tmp_path):
    storage = DiskPhotoStorage(tmp_path)
    await storage.write_file("agency/photo.jpg", b"first")

    with patch("os.fsync", side_effect=DISK_FULL_ERROR), pytest.raises(StorageUnavailableError):
        await storage.write_file("agency/photo.jpg", b"second")

    assert await storage.read_file("agency/photo.jpg") == b"first"

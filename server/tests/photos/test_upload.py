import asyncio
from collections import Counter

import pytest

from tests.support.api_client import build_delete, build_update, generate_id, get_error
from tests.support.photos import Gallery, build_image


async def test_upload_reaches_a_colleague_through_sync(gallery, negotiator_client):
    photo = await gallery.add_photo()

    [synced_photo] = await negotiator_client.list_records("photos")

    assert synced_photo.keys() == photo.keys()
    assert (synced_photo["id"], synced_photo["path"]) == (photo["id"], photo["path"])


async def test_path_names_the_full_size_file(gallery, gateways, admin_client):
    photo = await gallery.add_photo(build_image((800, 600)))

    response = await admin_client.get(f"/photos/{photo['id']}?size=full")

    assert await gateways.photo_storage.read_file(photo["path"]) == response.content


@pytest.mark.parametrize(("position", "expected"), [(7, 8), (-3, -2), (1_000_000, 1_000_000)])
async def test_photo_without_a_position_goes_last(gallery, position, expected):
    await gallery.add_photo(position=position)

    assert (await gallery.add_photo())["position"] == expected


@pytest.mark.parametrize(
    "fields", [{"photo_id": "1"}, {"device_id": ""}, {"position": 1_000_001}, {"position": "a"}]
)
async def test_invalid_form_field_is_rejected(gallery, fields):
    assert get_error(await gallery.post_photo(**fields)) == (422, "invalid_input")


async def test_retry_keeps_the_first_record_and_image(gallery):
    photo = await gallery.add_photo(build_image((40, 30)))

    retried_photo = await gallery.add_photo(build_image((10, 10)), photo_id=photo["id"])

    assert retried_photo == photo
    assert (await gallery.download_image(photo)).size == (40, 30)


async def test_concurrent_retries_store_one_photo(gallery, count_files):
    photo_id = generate_id()

    photos = await asyncio.gather(*(gallery.add_photo(photo_id=photo_id) for _ in range(6)))

    assert len({photo["path"] for photo in photos}) == 1
    assert count_files() == 2


async def test_retry_does_not_restore_a_deleted_photo(gallery, admin_client):
    photo = await gallery.add_photo()
    await admin_client.send_change(build_delete("photos", photo))

    assert (await gallery.add_photo(photo_id=photo["id"]))["deleted"] is True


async def test_retry_of_the_twentieth_photo_succeeds(gallery):
    photos = await gallery.add_photos(20)

    assert (await gallery.post_photo(photo_id=photos[-1]["id"])).status_code == 200


async def test_photo_id_of_another_property_is_rejected(gallery, create_gallery, admin_client):
    photo = await gallery.add_photo()
    other_gallery = await create_gallery(admin_client)

    response = await other_gallery.post_photo(photo_id=photo["id"])

    assert get_error(response) == (409, "duplicate_record")


async def test_concurrent_uploads_stop_at_twenty(gallery, count_files):
    responses = await asyncio.gather(*(gallery.post_photo() for _ in range(30)))

    assert Counter(response.status_code for response in responses) == {200: 20, 409: 10}
    assert count_files() == 40


async def test_undo_is_rejected_after_a_replacement_upload(gallery, admin_client):
    [photo, *_] = await gallery.add_photos(20)
    await admin_client.send_change(build_delete("photos", photo))
    await gallery.add_photo()

    result = await admin_client.send_change(build_update("photos", photo, {"deleted": False}))

    assert result["error"]["code"] == "photo_limit"


async def test_upload_is_rejected_after_undo_restores_the_twentieth_photo(gallery, admin_client):
    [photo, *_] = await gallery.add_photos(20)
    await admin_client.send_change(build_delete("photos", photo))
    await admin_client.send_change(build_update("photos", photo, {"deleted": False}))

    assert get_error(await gallery.post_photo()) == (409, "photo_limit")


async def test_concurrent_undo_and_upload_leave_twenty_photos(gallery, admin_client):
    [photo, *_] = await gallery.add_photos(20)
    await admin_client.send_change(build_delete("photos", photo))
    undo = build_update("photos", photo, {"deleted": False})

    await asyncio.gather(gallery.post_photo(), admin_client.send_change(undo))

    assert sum(not record["deleted"] for record in await admin_client.list_records("photos")) == 20


async def test_upload_to_a_deleted_property_is_kept_for_its_restore(gallery, admin_client):
    [property_record] = await admin_client.list_records("properties")
    await admin_client.send_change(build_delete("properties", property_record))

    assert (await gallery.post_photo()).status_code == 200


async def test_member_removed_during_the_file_write_is_rejected(
    gallery, gateways, admin_client, negotiator_client, monkeypatch
):
    # The removal takes the agency lock, so it would time out if the upload held that lock.
    async def remove_member(_path, _content):
        await admin_client.delete(f"/members/{negotiator_client.member_id}")

    monkeypatch.setattr(gateways.photo_storage, "write_file", remove_member)

    response = await Gallery(negotiator_client, gallery.property_id).post_photo()

    assert get_error(response) == (403, "member_removed")

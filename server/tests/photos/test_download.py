from tests.support.api_client import build_delete, get_error
from tests.support.photos import build_image


async def test_photo_is_an_uncacheable_jpeg(gallery, negotiator_client):
    photo = await gallery.add_photo()

    response = await negotiator_client.get(f"/photos/{photo['id']}")

    assert response.headers["content-type"] == "image/jpeg"
    assert response.headers["cache-control"] == "no-store"


async def test_another_agency_cannot_replace_a_photo(gallery, create_gallery, other_agency_client):
    photo = await gallery.add_photo(build_image((40, 30)))
    other_gallery = await create_gallery(other_agency_client)

    await other_gallery.add_photo(build_image((10, 10)), photo_id=photo["id"])

    assert (await gallery.download_image(photo)).size == (40, 30)


async def test_unknown_size_is_rejected(gallery, admin_client):
    photo = await gallery.add_photo()

    response = await admin_client.get(f"/photos/{photo['id']}?size=medium")

    assert get_error(response) == (422, "invalid_input")


async def test_deleted_photo_can_be_downloaded(gallery, admin_client):
    photo = await gallery.add_photo()
    await admin_client.send_change(build_delete("photos", photo))

    assert (await admin_client.get(f"/photos/{photo['id']}")).status_code == 200


async def test_missing_file_is_not_found(gallery, admin_client, settings):
    photo = await gallery.add_photo()
    (settings.photo_directory / photo["path"]).unlink()

    assert get_error(await admin_client.get(f"/photos/{photo['id']}")) == (404, "not_found")

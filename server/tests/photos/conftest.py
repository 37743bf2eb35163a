import pytest

from tests.support.photos import Gallery


@pytest.fixture
def create_gallery():
    async def insert_property(client):
        fields = {"address_line": "9 Prior Lane", "postcode": "BA2 8QG"}
        return Gallery(client, (await client.insert_record("properties", fields))["id"])

    return insert_property


@pytest.fixture
async def gallery(create_gallery, admin_client):
    return await create_gallery(admin_client)


@pytest.fixture
def count_files(settings, admin_client):
    return lambda: len(list((settings.photo_directory / admin_client.agency_id).glob("*")))

import pytest

from tests.support.records import PERSON, PROPERTY, TASK


@pytest.fixture
async def person(admin_client):
    return await admin_client.insert_record("people", PERSON)


@pytest.fixture
async def property_record(admin_client):
    return await admin_client.insert_record("properties", PROPERTY)


@pytest.fixture
async def task(admin_client):
    return await admin_client.insert_record("tasks", TASK)


@pytest.fixture
async def deal(admin_client, person, property_record):
    payload = {"property_id": property_record["id"], "applicant_id": person["id"]}
    return await admin_client.insert_record("deals", payload)


@pytest.fixture
async def offer(admin_client, deal):
    return await admin_client.insert_record("offers", {"deal_id": deal["id"], "amount": 290_000_00})


@pytest.fixture
async def admin_member(admin_client):
    return (await admin_client.get("/me")).json()["member"]

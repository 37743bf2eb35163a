import pytest

from tests.support.api_client import build_insert, generate_id, get_error
from tests.support.records import TASK


@pytest.mark.parametrize(
    "headers", [{}, {"Fanlight-Protocol-Version": "1"}, {"Fanlight-Protocol-Version": "2"}]
)
async def test_supported_or_missing_version_can_pull(admin_client, headers):
    assert (await admin_client.get("/sync", headers=headers)).status_code == 200


async def test_old_version_cannot_pull(admin_client):
    response = await admin_client.get("/sync", headers={"Fanlight-Protocol-Version": "0"})

    assert get_error(response) == (426, "app_update_required")


@pytest.mark.parametrize(
    ("header", "value", "expected_refusal"),
    [
        ("Fanlight-Protocol-Version", "0", (426, "app_update_required")),
        (
            "Fanlight-Database-Epoch",
            "00000000-0000-4000-8000-000000000000",
            (412, "database_restored"),
        ),
    ],
)
async def test_refused_push_applies_nothing(admin_client, header, value, expected_refusal):
    body = {"device_id": generate_id(), "changes": [build_insert("tasks", TASK)]}

    response = await admin_client.post("/changes", json=body, headers={header: value})

    assert get_error(response) == expected_refusal
    assert await admin_client.list_records("tasks") == []


async def test_push_with_the_current_epoch_is_applied(admin_client):
    page = (await admin_client.get("/sync")).json()
    admin_client.headers["Fanlight-Database-Epoch"] = page["database_epoch"]

    assert (await admin_client.send_change(build_insert("tasks", TASK)))["status"] == "applied"


async def test_removed_member_with_an_old_version_is_told_of_the_removal(
    admin_client, negotiator_client
):
    await admin_client.delete(f"/members/{negotiator_client.member_id}")

    response = await negotiator_client.get("/sync", headers={"Fanlight-Protocol-Version": "0"})

    assert get_error(response) == (403, "member_removed")

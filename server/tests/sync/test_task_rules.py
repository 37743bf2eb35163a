import pytest

from tests.support.records import PAST_TIME, send_update, update_record


@pytest.mark.parametrize(
    ("payload", "expected_done_at"),
    [
        ({"done": True}, "2020-06-15T12:00:00Z"),
        ({"done": True, "done_at": None}, "2020-06-15T12:00:00Z"),
        ({"done": True, "done_at": "2020-06-15T09:00:00+01:00"}, "2020-06-15T08:00:00Z"),
        ({"done_at": "2020-06-15T08:00:00Z"}, None),
    ],
)
async def test_done_at_is_consistent_with_done(admin_client, task, payload, expected_done_at):
    record = await update_record(admin_client, "tasks", task, payload, created_at=PAST_TIME)

    assert record["done_at"] == expected_done_at


@pytest.mark.parametrize(
    ("payload", "expected_done_at"),
    [({"done": False}, None), ({"title": "Return keys"}, "2020-06-15T12:00:00Z")],
)
async def test_only_undoing_clears_done_at(admin_client, task, payload, expected_done_at):
    await update_record(admin_client, "tasks", task, {"done": True}, created_at=PAST_TIME)

    record = await update_record(admin_client, "tasks", task, payload)

    assert record["done_at"] == expected_done_at


async def test_negotiator_can_reassign_a_colleagues_task(negotiator_client, task):
    payload = {"assignee_id": negotiator_client.member_id}

    assert (await send_update(negotiator_client, "tasks", task, payload))["status"] == "applied"

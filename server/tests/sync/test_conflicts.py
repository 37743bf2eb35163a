from datetime import datetime, timedelta, timezone

import pytest

from tests.support.api_client import build_delete, build_insert, build_update
from tests.support.records import TASK, list_outcomes, send_update, update_record


async def test_server_copy_wins_over_a_stale_edit(admin_client, negotiator_client, person):
    server_copy = await update_record(admin_client, "people", person, {"phones": ["07700 900456"]})

    result = await send_update(negotiator_client, "people", person, {"notes": "Chain free"})

    assert (result["status"], result["record"]) == ("conflict", server_copy)


async def test_lost_edit_resent_on_the_server_copy_keeps_both_edits(
    admin_client, negotiator_client, person
):
    await update_record(admin_client, "people", person, {"phones": ["07700 900456"]})
    payload = {"notes": "Chain free"}
    conflict = await send_update(negotiator_client, "people", person, payload)

    record = await update_record(negotiator_client, "people", conflict["record"], payload)

    assert (record["notes"], record["phones"]) == ("Chain free", ["07700 900456"])


async def test_stale_delete_is_a_conflict(admin_client, negotiator_client, task):
    await update_record(admin_client, "tasks", task, {"title": "Return keys"})

    result = await negotiator_client.send_change(build_delete("tasks", task))

    assert (result["status"], result["record"]["deleted"]) == ("conflict", False)


async def test_batch_with_a_conflict_answers_409_and_applies_the_rest(negotiator_client, task):
    response = await negotiator_client.post_changes(
        build_update("tasks", task, {"done": True}, base_updated_at=None),
        build_insert("tasks", TASK),
    )

    assert response.status_code == 409
    assert list_outcomes(response) == [("conflict", "conflict"), ("applied", None)]
    assert len(await negotiator_client.list_records("tasks")) == 2


async def test_second_offline_edit_does_not_conflict_with_the_first(admin_client, property_record):
    await update_record(admin_client, "properties", property_record, {"price": 295_000_00})

    result = await send_update(admin_client, "properties", property_record, {"price": 290_000_00})

    assert (result["status"], result["record"]["price"]) == ("applied", 290_000_00)


async def test_edit_after_a_conflict_with_the_same_base_also_conflicts(
    admin_client, negotiator_client, task
):
    await update_record(negotiator_client, "tasks", task, {"title": "Return keys"})

    response = await admin_client.post_changes(
        build_update("tasks", task, {"title": "First"}),
        build_update("tasks", task, {"title": "Second"}),
    )

    assert list_outcomes(response) == [("conflict", "conflict")] * 2


async def test_two_devices_of_one_account_conflict(create_client, admin_client, task):
    second_device = await create_client()
    await second_device.sign_in(admin_client.email)
    await update_record(admin_client, "tasks", task, {"title": "Return keys"})

    result = await send_update(second_device, "tasks", task, {"done": True})

    assert result["status"] == "conflict"


async def test_server_write_conflicts_with_the_last_device(admin_client, negotiator_client):
    payload = TASK | {"assignee_id": negotiator_client.member_id}
    task = await admin_client.insert_record("tasks", payload)
    await admin_client.delete(f"/members/{negotiator_client.member_id}")

    result = await send_update(admin_client, "tasks", task, {"done": True})

    assert result["status"] == "conflict"


@pytest.mark.parametrize("utc_offset_hours", [-5, 0, 1])
@pytest.mark.parametrize(("age_ms", "expected_status"), [(0, "applied"), (1, "conflict")])
async def test_base_is_compared_as_an_instant(
    negotiator_client, task, utc_offset_hours, age_ms, expected_status
):
    base = datetime.fromisoformat(task["updated_at"]) - timedelta(milliseconds=age_ms)
    local_base = base.astimezone(timezone(timedelta(hours=utc_offset_hours))).isoformat()

    result = await send_update(
        negotiator_client, "tasks", task, {"done": True}, base_updated_at=local_base
    )

    assert result["status"] == expected_status

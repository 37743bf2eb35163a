from tests.support.api_client import build_insert, build_update
from tests.support.records import (
    PERSON,
    TASK,
    get_outcome,
    list_outcomes,
    list_values,
    update_record,
)


async def test_resent_batch_writes_one_record_and_one_stage_change(admin_client, deal):
    changes = [build_insert("tasks", TASK), build_update("deals", deal, {"stage": "offer"})]
    lost_response = await admin_client.post_changes(*changes)

    response = await admin_client.post_changes(*changes)

    assert list_outcomes(response) == [("applied", None)] * 2
    assert response.json() == lost_response.json()
    assert await list_values(admin_client, "tasks", "title") == ["Collect keys"]
    assert await list_values(admin_client, "stage_changes", "to_stage") == ["offer"]


async def test_replay_returns_the_current_record(admin_client, negotiator_client, task):
    change = build_update("tasks", task, {"title": "First"})
    edited_task = (await admin_client.send_change(change))["record"]
    await update_record(negotiator_client, "tasks", edited_task, {"title": "Second"})

    result = await admin_client.send_change(change)

    assert (result["status"], result["record"]["title"]) == ("applied", "Second")


async def test_replayed_conflict_is_still_a_conflict(negotiator_client, task):
    change = build_update("tasks", task, {"title": "Stale"}, base_updated_at=None)
    await negotiator_client.send_change(change)
    await update_record(negotiator_client, "tasks", task, {"done": True})

    response = await negotiator_client.post_changes(change)

    assert (response.status_code, list_outcomes(response)) == (409, [("conflict", "conflict")])


async def test_replayed_rejection_is_not_evaluated_again(admin_client):
    person = build_insert("people", PERSON)
    task = build_insert("tasks", TASK | {"link_type": "person", "link_id": person["record_id"]})
    await admin_client.post_changes(task, person)

    result = await admin_client.send_change(task)

    assert get_outcome(result) == ("rejected", "invalid_reference")


async def test_change_id_repeated_in_one_batch_applies_once(admin_client, task):
    first = build_update("tasks", task, {"title": "First"})
    second = build_update("tasks", task, {"title": "Second"})

    response = await admin_client.post_changes(first, second, first)

    assert list_outcomes(response) == [("applied", None)] * 3
    assert await list_values(admin_client, "tasks", "title") == ["Second"]


async def test_new_change_after_a_replayed_one_is_applied(admin_client):
    replayed_change = build_insert("tasks", {"title": "First"})
    await admin_client.send_change(replayed_change)

    await admin_client.post_changes(replayed_change, build_insert("tasks", {"title": "Second"}))

    assert await list_values(admin_client, "tasks", "title") == ["First", "Second"]

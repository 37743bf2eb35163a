import pytest

from tests.support.api_client import build_insert, build_update, generate_id
from tests.support.records import PERSON, TASK, list_outcomes, list_values, update_record


def build_group(*changes):
    group_id = generate_id()
    return [change | {"group_id": group_id} for change in changes]


def build_invalid_change():
    return build_insert("tasks", {"title": ""})


@pytest.fixture
def acceptance_changes(offer, deal, property_record):
    return build_group(
        build_update("offers", offer, {"status": "accepted"}),
        build_update("deals", deal, {"stage": "accepted"}),
        build_update("properties", property_record, {"status": "under_offer"}),
    )


async def test_group_applies_whole(admin_client, acceptance_changes):
    response = await admin_client.post_changes(*acceptance_changes)

    assert list_outcomes(response) == [("applied", None)] * 3
    assert await list_values(admin_client, "offers", "status") == ["accepted"]
    assert await list_values(admin_client, "stage_changes", "to_stage") == ["accepted"]
    assert await list_values(admin_client, "properties", "status") == ["under_offer"]


async def test_conflict_discards_its_whole_group(
    admin_client, negotiator_client, property_record, acceptance_changes
):
    await update_record(negotiator_client, "properties", property_record, {"status": "withdrawn"})

    response = await admin_client.post_changes(*acceptance_changes)

    assert list_outcomes(response) == [
        ("rejected", "group_failed"),
        ("rejected", "group_failed"),
        ("conflict", "conflict"),
    ]
    assert await list_values(admin_client, "offers", "status") == ["pending"]
    assert await list_values(admin_client, "deals", "stage") == ["enquiry"]
    assert await admin_client.list_records("stage_changes") == []


async def test_failed_group_returns_the_server_copies(admin_client, task):
    changes = build_group(
        build_update("tasks", task, {"title": "Return keys"}),
        build_update("tasks", task, {"done": True}),
        build_insert("people", PERSON),
        build_invalid_change(),
    )

    results = (await admin_client.post_changes(*changes)).json()["results"]

    assert [result["record"] for result in results] == [task, task, None, None]


async def test_failed_group_keeps_the_changes_around_it(admin_client, task):
    await admin_client.post_changes(
        build_update("tasks", task, {"title": "Before"}),
        *build_group(build_update("tasks", task, {"title": "Inside"}), build_invalid_change()),
        *build_group(build_update("tasks", task, {"done": True})),
    )

    [record] = await admin_client.list_records("tasks")
    assert (record["title"], record["done"]) == ("Before", True)


async def test_insert_of_a_failed_group_cannot_be_referenced(admin_client):
    person = build_insert("people", PERSON)
    note = build_insert("activities", {"type": "note", "person_id": person["record_id"]})

    response = await admin_client.post_changes(*build_group(person, build_invalid_change()), note)

    assert list_outcomes(response)[2] == ("rejected", "invalid_reference")


async def test_malformed_change_fails_its_group(admin_client):
    changes = build_group(build_insert("unknown", TASK), build_insert("tasks", TASK))

    response = await admin_client.post_changes(*changes)

    assert list_outcomes(response) == [("rejected", "invalid_input"), ("rejected", "group_failed")]


async def test_group_fails_whole_when_another_change_divides_it(admin_client):
    first, last = build_group(build_insert("tasks", {"title": "Inside"}), build_invalid_change())

    await admin_client.post_changes(first, build_insert("tasks", {"title": "Outside"}), last)

    assert await list_values(admin_client, "tasks", "title") == ["Outside"]


async def test_replayed_part_of_a_failed_group_is_still_rejected(admin_client):
    first, last = build_group(build_insert("tasks", TASK), build_invalid_change())
    await admin_client.post_changes(first, last)

    response = await admin_client.post_changes(first)

    assert list_outcomes(response) == [("rejected", "group_failed")]

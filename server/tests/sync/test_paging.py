from datetime import datetime

import pytest

from fanlight.models.sync import SyncPage
from fanlight.models.synced import TableName
from fanlight.services.sync.tables import SYNCED_TABLES
from tests.support.api_client import build_delete, build_insert
from tests.support.pages import count_records, get_page, insert_tasks, list_page_values, pull_pages
from tests.support.records import PERSON, list_values, update_record


async def test_page_matches_its_response_model(admin_client, records):
    page = SyncPage.model_validate_json((await admin_client.get("/sync")).content)

    assert (page.total_count, page.has_more) == (11, False)


@pytest.mark.parametrize("table", TableName)
async def test_page_has_the_record_that_the_write_returned(admin_client, records, table):
    record_model = SYNCED_TABLES[table].record_model

    [record] = await admin_client.list_records(table)

    assert record.keys() == record_model.model_fields.keys()
    assert record_model.model_validate(record) == record_model.model_validate(records[table])


async def test_page_omits_push_tokens_invite_codes_and_device_ids(admin_client, records):
    await admin_client.put("/me/push-token", json={"push_token": "private-push-token"})

    page_json = (await admin_client.get("/sync")).text

    assert "private-push-token" not in page_json
    assert f'"{admin_client.invite_code}"' not in page_json
    assert admin_client.device_id not in page_json


async def test_page_is_one_version_range_across_tables(admin_client):
    await admin_client.post_changes(
        build_insert("tasks", {"title": "First"}),
        build_insert("people", PERSON),
        build_insert("tasks", {"title": "Second"}),
    )

    page = await get_page(admin_client, limit=3)

    assert list_page_values([page], "tasks", "title") == ["First"]
    assert list_page_values([page], "people", "first_name") == ["Ann"]


@pytest.mark.parametrize(
    ("limit", "expected_counts"), [(1, [1] * 6), (3, [3, 3]), (5, [5, 1]), (6, [6]), (7, [6])]
)
async def test_pages_end_with_the_last_record(admin_client, limit, expected_counts):
    await insert_tasks(admin_client, 5)

    pages = await pull_pages(admin_client, limit=limit)

    assert list(map(count_records, pages)) == expected_counts
    assert list_page_values(pages, "tasks", "title") == ["0", "1", "2", "3", "4"]


async def test_default_page_has_2000_records(admin_client):
    await insert_tasks(admin_client, 2_000)

    assert list(map(count_records, await pull_pages(admin_client))) == [2_000, 1]


async def test_only_the_first_page_has_total_count(admin_client):
    await insert_tasks(admin_client, 3)

    pages = await pull_pages(admin_client, limit=2)

    assert [page["total_count"] for page in pages] == [4, None]


async def test_interrupted_sync_resumes_without_a_gap_or_a_repeat(admin_client):
    await insert_tasks(admin_client, 300)
    first_page = await get_page(admin_client, limit=120)

    remaining_pages = await pull_pages(admin_client, since=first_page["cursor"], limit=120)

    task_ids = list_page_values([first_page, *remaining_pages], "tasks", "id")
    assert (len(task_ids), len(set(task_ids))) == (300, 300)


async def test_record_edited_between_pages_arrives_again(admin_client, person, task):
    first_page = await get_page(admin_client, limit=2)
    await update_record(admin_client, "people", person, {"first_name": "Anna"})

    remaining_pages = await pull_pages(admin_client, since=first_page["cursor"])

    assert list_page_values(remaining_pages, "people", "first_name") == ["Anna"]


async def test_empty_page_keeps_the_cursor(admin_client):
    cursor = (await get_page(admin_client))["cursor"]

    page = await get_page(admin_client, since=cursor)

    assert (count_records(page), page["cursor"], page["has_more"]) == (0, cursor, False)


async def test_cursor_is_the_version_of_the_last_record(admin_client, task):
    cursor = (await get_page(admin_client))["cursor"]

    assert datetime.fromisoformat(cursor) == datetime.fromisoformat(task["updated_at"])


async def test_deleted_record_is_synced(admin_client, task):
    await admin_client.send_change(build_delete("tasks", task))

    assert await list_values(admin_client, "tasks", "deleted") == [True]


@pytest.mark.parametrize(
    ("parameters", "expected_status"),
    [
        ({"limit": 10_000}, 200),
        ({"limit": 10_001}, 422),
        ({"limit": 0}, 422),
        ({"since": "2027-06-15T10:00:00+01:00"}, 200),
        ({"since": "2027-06-15T10:00:00"}, 422),
        ({"since": "0001-01-01T00:00:00+14:00"}, 422),
        ({"since": "yesterday"}, 422),
    ],
)
async def test_page_parameters_are_validated(admin_client, parameters, expected_status):
    response = await admin_client.get("/sync", params=parameters)

    assert response.status_code == expected_status

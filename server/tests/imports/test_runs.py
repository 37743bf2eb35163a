import asyncio
from datetime import timedelta

import pytest

from tests.support.api_client import generate_id, get_error
from tests.support.files import (
    build_people_csv,
    get_counts,
    import_file,
    post_import,
    select_values,
)
from tests.support.sockets import open_socket, receive_events


@pytest.fixture
async def interrupted_content(admin_client, execute_sql):
    """A file of 1,500 people whose import failed in its second chunk, as on a full disk."""
    content = build_people_csv(1_500)
    await execute_sql("""
        CREATE FUNCTION raise_disk_full() RETURNS trigger LANGUAGE plpgsql
        AS 'BEGIN RAISE disk_full; END';
        CREATE TRIGGER fail_insert BEFORE INSERT ON people
        FOR EACH ROW WHEN (NEW.first_name = 'Ann1200') EXECUTE FUNCTION raise_disk_full()
    """)
    response = await post_import(admin_client, "people", content)
    await execute_sql("DROP FUNCTION raise_disk_full CASCADE")
    assert response.status_code == 503
    return content


@pytest.fixture
def create_running_import(admin_client, execute_sql):
    async def create_import(*, heartbeat_age):
        report = await import_file(admin_client, "people", "Name\nAnn\n")
        await execute_sql(
            "UPDATE import_runs SET status = 'running', heartbeat_at = heartbeat_at - :age "
            "WHERE id = :id",
            age=heartbeat_age,
            id=report["import_id"],
        )
        return report["import_id"]

    return create_import


async def test_dry_run_writes_nothing(admin_client):
    report = await import_file(admin_client, "people", build_people_csv(12), dry_run=True)

    assert (report["import_id"], report["added_count"], len(report["preview"])) == (None, 12, 10)
    assert await admin_client.list_records("people") == []
    assert (await admin_client.get("/imports")).json() == []


async def test_every_record_of_a_chunked_import_has_its_own_version(admin_client):
    await import_file(admin_client, "people", build_people_csv(2_100))

    people = await admin_client.list_records("people")
    assert len({person["updated_at"] for person in people}) == 2_100


async def test_colleague_receives_exactly_one_sync_required(admin_client, negotiator_client):
    async with open_socket(negotiator_client) as socket:
        await import_file(admin_client, "people", build_people_csv(1_050))
        await admin_client.insert_record("tasks", {"title": "Collect keys"})

        first_event, second_event = await receive_events(socket, 2)
    assert (first_event, second_event["table"]) == ({"event": "sync:required"}, "tasks")


async def test_concurrent_imports_of_one_file_add_each_person_once(admin_client):
    content = build_people_csv(2_500)

    await asyncio.gather(
        import_file(admin_client, "people", content), import_file(admin_client, "people", content)
    )

    assert len(await admin_client.list_records("people")) == 2_500


async def test_interrupted_import_finishes_when_run_again(admin_client, interrupted_content):
    report = await import_file(admin_client, "people", interrupted_content)

    assert get_counts(report) == (500, 1_000, 0)


@pytest.mark.usefixtures("interrupted_content")
async def test_interrupted_import_is_listed_with_its_progress(admin_client):
    imports = (await admin_client.get("/imports")).json()

    assert select_values(imports, "status", "processed_count", "row_count") == [
        ("interrupted", 1_000, 1_500)
    ]


async def test_import_with_a_stale_heartbeat_is_interrupted(admin_client, create_running_import):
    import_id = await create_running_import(heartbeat_age=timedelta(seconds=61))

    assert (await admin_client.get(f"/imports/{import_id}")).json()["status"] == "interrupted"


async def test_running_import_cannot_be_undone(admin_client, create_running_import):
    import_id = await create_running_import(heartbeat_age=timedelta())

    response = await admin_client.post(f"/imports/{import_id}/undo")

    assert get_error(response) == (409, "import_running")


async def test_imports_are_listed_newest_first(admin_client):
    await import_file(admin_client, "people", "Name\nAnn\nTom\n")
    await import_file(admin_client, "properties", "Address,Postcode\n9 Prior Lane,BA2 8QG\n")

    imports = (await admin_client.get("/imports")).json()

    assert select_values(imports, "table_name", "file_name", "status", "added_count") == [
        ("properties", "contacts.csv", "completed", 1),
        ("people", "contacts.csv", "completed", 2),
    ]


async def test_percent_encoded_file_name_is_decoded(admin_client):
    await admin_client.post("/imports/people", files={"file": ("My%20list.csv", b"Name\nAnn\n")})

    [summary] = (await admin_client.get("/imports")).json()

    assert summary["file_name"] == "My list.csv"


async def test_import_is_found_by_the_id_that_the_caller_chose(admin_client):
    import_id = generate_id()
    await import_file(admin_client, "people", "Name\nAnn\n", import_id=import_id)

    assert (await admin_client.get(f"/imports/{import_id}")).json()["processed_count"] == 1


async def test_reused_import_id_is_refused(admin_client):
    report = await import_file(admin_client, "people", "Name\nAnn\n")

    response = await post_import(admin_client, "people", "Name\nTom", import_id=report["import_id"])

    assert get_error(response) == (409, "duplicate_record")


async def test_report_counts_the_warnings_that_it_does_not_list(preview_file):
    content = build_people_csv(1_001).replace("07700", "tbc")

    report = await preview_file("people", content)

    assert (report["warning_count"], len(report["warnings"])) == (1_001, 1_000)

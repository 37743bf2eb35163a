import pytest

from tests.support.api_client import build_update
from tests.support.files import build_people_csv, get_counts, import_file, select_values

PEOPLE_CSV = "Name,Email\nAnn Reed,ann@example.com\n"
VIEWING = {"type": "viewing", "starts_at": "2027-06-15T09:00Z", "ends_at": "2027-06-15T09:30Z"}


@pytest.fixture
async def report(admin_client):
    return await import_file(admin_client, "people", PEOPLE_CSV)


@pytest.fixture
async def person(admin_client, report):
    [imported_person] = await admin_client.list_records("people")
    return imported_person


async def undo_import(client, report):
    return (await client.post(f"/imports/{report['import_id']}/undo")).raise_for_status().json()


async def test_undo_deletes_only_the_records_of_its_import(admin_client, report):
    await admin_client.insert_record("people", {"first_name": "Tom"})
    await import_file(admin_client, "people", "Name\nEve\n")

    await undo_import(admin_client, report)

    people = await admin_client.list_records("people")
    assert sorted(select_values(people, "first_name", "deleted")) == [
        ("Ann", True),
        ("Eve", False),
        ("Tom", False),
    ]


async def test_undo_reaches_a_device_that_has_synced_the_import(admin_client, report):
    cursor = (await admin_client.get("/sync")).json()["cursor"]

    await undo_import(admin_client, report)

    page = (await admin_client.get("/sync", params={"since": cursor})).json()
    assert select_values(page["tables"]["people"], "deleted") == [(True,)]


async def test_undo_of_several_chunks_is_recorded(admin_client):
    large_report = await import_file(admin_client, "people", build_people_csv(1_100))

    await undo_import(admin_client, large_report)

    imports = (await admin_client.get("/imports")).json()
    assert select_values(imports, "status", "removed_count") == [("undone", 1_100)]


async def test_undo_keeps_an_edited_record(admin_client, report, person):
    await admin_client.send_change(build_update("people", person, {"notes": "Keen"}))

    assert await undo_import(admin_client, report) == {"removed_count": 0, "kept_count": 1}


@pytest.mark.parametrize(
    ("table", "payload", "column"),
    [
        ("activities", {"type": "note", "body": "Keen"}, "person_id"),
        ("tasks", {"title": "Call", "link_type": "person"}, "link_id"),
        ("properties", {"address_line": "9 Prior Lane", "postcode": "BA2 8QG"}, "owner_person_id"),
    ],
)
async def test_undo_keeps_a_linked_person(admin_client, report, person, table, payload, column):
    await admin_client.insert_record(table, {**payload, column: person["id"]})

    assert await undo_import(admin_client, report) == {"removed_count": 0, "kept_count": 1}


async def test_undo_keeps_a_person_with_an_appointment(admin_client, report, person):
    await admin_client.insert_record("appointments", {**VIEWING, "person_ids": [person["id"]]})

    assert await undo_import(admin_client, report) == {"removed_count": 0, "kept_count": 1}


async def test_undo_keeps_a_property_with_an_appointment(admin_client):
    content = "Address,Postcode\n9 Prior Lane,BA2 8QG\n10 Prior Lane,BA2 8QG\n"
    property_report = await import_file(admin_client, "properties", content)
    [record, _] = await admin_client.list_records("properties")
    await admin_client.insert_record("appointments", {**VIEWING, "property_id": record["id"]})

    assert await undo_import(admin_client, property_report) == {"removed_count": 1, "kept_count": 1}


async def test_second_undo_deletes_an_owner_whose_property_was_undone(admin_client, report):
    content = "Address,Postcode,Owner email\n9 Prior Lane,BA2 8QG,ann@example.com\n"
    property_report = await import_file(admin_client, "properties", content)
    await undo_import(admin_client, report)
    await undo_import(admin_client, property_report)

    assert await undo_import(admin_client, report) == {"removed_count": 1, "kept_count": 0}


async def test_file_can_be_imported_again_after_undo(admin_client, report):
    await undo_import(admin_client, report)

    assert get_counts(await import_file(admin_client, "people", PEOPLE_CSV)) == (1, 0, 0)

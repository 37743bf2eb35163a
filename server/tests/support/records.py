from datetime import UTC, datetime, timedelta

from tests.support.api_client import build_change, build_insert, build_update, generate_id
from tests.support.photos import Gallery

PERSON = {"first_name": "Ann", "last_name": "Reed"}
PROPERTY = {"address_line": "9 Prior Lane", "postcode": "BA2 8QG", "price": 300_000_00}
APPOINTMENT = {
    "type": "viewing",
    "starts_at": "2020-06-15T09:00:00Z",
    "ends_at": "2020-06-15T09:30:00Z",
}
TASK = {"title": "Collect keys"}
PAST_TIME = "2020-06-15T12:00:00Z"
FUTURE_TIME = "2199-01-01T00:00:00Z"

# The smallest valid insert of each table, from the records that it references.
PAYLOAD_BUILDERS = {
    "people": lambda _records: PERSON,
    "properties": lambda _records: PROPERTY,
    "appointments": lambda _records: APPOINTMENT,
    "tasks": lambda _records: TASK,
    "deals": lambda records: {
        "property_id": records["properties"]["id"],
        "applicant_id": records["people"]["id"],
    },
    "activities": lambda records: {"type": "note", "person_id": records["people"]["id"]},
    "viewing_feedback": lambda records: {
        "appointment_id": records["appointments"]["id"],
        "interest": "keen",
    },
    "offers": lambda records: {"deal_id": records["deals"]["id"], "amount": 290_000_00},
}


def get_outcome(result):
    return result["status"], result["error"] and result["error"]["code"]


def list_outcomes(response):
    return [get_outcome(result) for result in response.json()["results"]]


async def send_update(client, table, record, payload, **overrides):
    return await client.send_change(build_update(table, record, payload, **overrides))


async def update_record(client, table, record, payload, **overrides):
    result = await send_update(client, table, record, payload, **overrides)
    assert result["status"] == "applied", result["error"]
    return result["record"]


async def get_record(client, table, record_id):
    return {record["id"]: record for record in await client.list_records(table)}[record_id]


async def insert_appointment(client, starts_at, **fields):
    times = build_times(starts_at)
    return await client.insert_record("appointments", {"type": "viewing", **times, **fields})


def build_times(starts_at):
    ends_at = starts_at + timedelta(minutes=30)
    return {"starts_at": starts_at.isoformat(), "ends_at": ends_at.isoformat()}


def get_relative_time(**offset):
    return datetime.now(UTC) + timedelta(**offset)


async def erase_person(client, person):
    return (await client.post(f"/people/{person['id']}/erase")).raise_for_status().json()


async def list_values(client, table, column):
    return [record[column] for record in await client.list_records(table)]


async def populate_every_table(client):
    """Give the agency of `client` a record in each synced table, and return them by table."""
    references = {table: {"id": generate_id()} for table in PAYLOAD_BUILDERS}
    inserts = [
        build_insert(table, build_payload(references), record_id=references[table]["id"])
        for table, build_payload in PAYLOAD_BUILDERS.items()
    ]
    stage_move = build_change(
        "deals", "update", record_id=references["deals"]["id"], payload={"stage": "viewing"}
    )
    response = await client.post_changes(*inserts, stage_move)
    assert set(list_outcomes(response)) == {("applied", None)}, response.text

    *inserted_records, _ = (result["record"] for result in response.json()["results"])
    records = dict(zip(PAYLOAD_BUILDERS, inserted_records, strict=True))
    records["members"] = (await client.get("/me")).json()["member"]
    [records["stage_changes"]] = await client.list_records("stage_changes")
    records["photos"] = await Gallery(client, records["properties"]["id"]).add_photo()
    return records

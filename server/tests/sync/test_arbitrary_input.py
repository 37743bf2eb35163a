"""No input gives a 500, and no change with a valid id fails its batch."""

import json

import pytest
from hypothesis import given, settings, strategies

from fanlight.models.sync import SyncPage
from fanlight.services.sync.tables import SYNCED_TABLES
from tests.support.api_client import (
    build_change,
    build_insert,
    build_update,
    generate_id,
    get_error,
)
from tests.support.pages import get_page
from tests.support.records import TASK, list_outcomes
from tests.sync.strategies import (
    BOUNDARY_VALUES,
    ENVELOPE_OVERRIDES,
    JSON_VALUES,
    generate_change_fields,
)


async def send_before_valid_change(client, changes):
    """Return the outcome of a valid change that follows `changes` in one batch."""
    response = await client.post_changes(*changes, build_insert("tasks", TASK))
    assert response.status_code in (200, 409), response.text
    return list_outcomes(response)[len(changes)]


@settings(max_examples=200)
@given(data=strategies.data())
async def test_arbitrary_payloads_do_not_fail_their_batch(admin_client, records, data):
    drawn_fields = data.draw(strategies.lists(generate_change_fields(records), max_size=12))
    changes = [build_change(**fields) for fields in drawn_fields]

    assert await send_before_valid_change(admin_client, changes) == ("applied", None)


@settings(max_examples=200)
@given(overrides=ENVELOPE_OVERRIDES)
async def test_arbitrary_envelope_does_not_fail_its_batch(admin_client, task, overrides):
    change = build_update("tasks", task, {"done": True}) | overrides | {"id": generate_id()}

    assert await send_before_valid_change(admin_client, [change]) == ("applied", None)


@settings(max_examples=200)
@given(
    body=JSON_VALUES
    | strategies.fixed_dictionaries({"device_id": JSON_VALUES, "changes": JSON_VALUES})
)
async def test_arbitrary_body_is_refused_as_invalid_input(admin_client, body):
    response = await admin_client.post_changes_body(json.dumps(body))

    assert get_error(response) == (422, "invalid_input")


@pytest.mark.parametrize("value", BOUNDARY_VALUES, ids=lambda value: f"{value!a:.30}")
async def test_boundary_value_in_every_column_leaves_valid_records(admin_client, records, value):
    changes = [
        build_update(table.name, records[table.name], payload)
        for table in SYNCED_TABLES.values()
        for column in table.fields_model.model_fields
        for payload in ({column: value}, {column: [value]})
    ]

    assert await send_before_valid_change(admin_client, changes) == ("applied", None)
    assert SyncPage.model_validate(await get_page(admin_client)).has_more is False

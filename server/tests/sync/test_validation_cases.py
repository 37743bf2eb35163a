"""Runs the cases that the app's validation also runs, so that both accept the same values."""

import json

import pytest

from dev.settings import SERVER_DIRECTORY
from tests.support.api_client import build_change, build_insert
from tests.support.records import PERSON, PROPERTY, get_outcome

CASES_PATH = SERVER_DIRECTORY.parent / "testing" / "validation-cases.json"
# The id that the cases use in `person_ids` and `link_id`.
REFERENCE_ID = "00000000-0000-4000-8000-000000000001"
REFERENCE_FIELDS = {"deals": {"property_id": REFERENCE_ID, "applicant_id": REFERENCE_ID}}


def expand_repetition(value):
    return value["repeat"] * value["count"] if "repeat" in value else value


def load_cases(*, is_valid):
    suites = json.loads(CASES_PATH.read_bytes(), object_hook=expand_repetition)
    return [
        pytest.param(
            {**case, "table": table, "payload": suite["base"] | case["fields"]},
            id=f"{table}: {case['name']}",
        )
        for table, suite in suites.items()
        for case in suite["cases"]
        if (case["invalid_field"] is None) == is_valid
    ]


def build_case_change(client, case):
    table = case["table"]
    if table == "members":
        return build_change(table, "update", record_id=client.member_id, payload=case["payload"])
    return build_insert(table, REFERENCE_FIELDS.get(table, {}) | case["payload"])


async def send_case(client, case):
    response = await client.post_changes(
        build_insert("people", PERSON, record_id=REFERENCE_ID),
        build_insert("properties", PROPERTY, record_id=REFERENCE_ID),
        build_case_change(client, case),
    )
    return response.json()["results"][-1]


@pytest.mark.parametrize("case", load_cases(is_valid=True))
async def test_valid_payload_is_applied(admin_client, case):
    assert get_outcome(await send_case(admin_client, case)) == ("applied", None)


@pytest.mark.parametrize("case", load_cases(is_valid=False))
async def test_invalid_payload_is_rejected_with_its_field_name(admin_client, case):
    result = await send_case(admin_client, case)

    assert get_outcome(result) == ("rejected", "invalid_input")
    assert case["invalid_field"] in result["error"]["detail"]

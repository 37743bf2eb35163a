from datetime import UTC, datetime

import pytest

from tests.support.api_client import build_change, build_update
from tests.support.records import (
    FUTURE_TIME,
    PAST_TIME,
    PROPERTY,
    get_outcome,
    list_values,
    send_update,
    update_record,
)


async def test_stage_move_writes_a_stage_change_with_the_change_id(negotiator_client, deal):
    change = build_update("deals", deal, {"stage": "offer"}, created_at=PAST_TIME)

    await negotiator_client.send_change(change)

    [stage_change] = await negotiator_client.list_records("stage_changes")
    assert stage_change == stage_change | {
        "id": change["id"],
        "deal_id": deal["id"],
        "from_stage": "enquiry",
        "to_stage": "offer",
        "by_id": negotiator_client.member_id,
        "at": "2020-06-15T12:00:00+00:00",
    }


async def test_stage_change_time_is_capped_at_the_server_time(admin_client, deal):
    await update_record(admin_client, "deals", deal, {"stage": "offer"}, created_at=FUTURE_TIME)

    [moved_at] = await list_values(admin_client, "stage_changes", "at")
    assert datetime.fromisoformat(moved_at) <= datetime.now(UTC)


async def test_each_move_in_a_batch_writes_a_stage_change(admin_client, deal):
    await admin_client.post_changes(
        build_update("deals", deal, {"stage": "completed"}),
        build_update("deals", deal, {"stage": "enquiry"}),
    )

    assert await list_values(admin_client, "stage_changes", "to_stage") == ["completed", "enquiry"]


async def test_edit_that_keeps_the_stage_writes_no_stage_change(admin_client, deal):
    await update_record(admin_client, "deals", deal, {"stage": "enquiry", "value": 100})

    assert await admin_client.list_records("stage_changes") == []


async def test_stage_entered_at_is_the_time_of_the_last_move(admin_client, deal):
    await update_record(admin_client, "deals", deal, {"stage": "offer"}, created_at=PAST_TIME)

    record = await update_record(admin_client, "deals", deal, {"value": 100})

    assert record["stage_entered_at"] == "2020-06-15T12:00:00Z"


async def test_undo_of_a_move_restores_stage_entered_at(admin_client, deal):
    await update_record(admin_client, "deals", deal, {"stage": "offer"})

    undo_payload = {"stage": "enquiry", "stage_entered_at": PAST_TIME}
    record = await update_record(admin_client, "deals", deal, undo_payload)

    assert record["stage_entered_at"] == "2020-06-15T12:00:00Z"


async def test_stage_entered_at_is_never_after_the_move(admin_client, deal):
    payload = {"stage": "offer", "stage_entered_at": "2021-01-04T09:00:00Z"}

    record = await update_record(admin_client, "deals", deal, payload, created_at=PAST_TIME)

    assert record["stage_entered_at"] == "2020-06-15T12:00:00Z"


async def test_malformed_stage_entered_at_is_rejected(admin_client, deal):
    payload = {"stage": "offer", "stage_entered_at": "yesterday"}

    result = await send_update(admin_client, "deals", deal, payload)

    assert get_outcome(result) == ("rejected", "invalid_input")


@pytest.mark.parametrize("op", ["insert", "update", "delete"])
async def test_stage_changes_are_read_only(admin_client, records, op):
    change = build_change("stage_changes", op, record_id=records["stage_changes"]["id"])

    assert get_outcome(await admin_client.send_change(change)) == ("rejected", "permission_denied")


async def test_deal_copies_the_kind_of_its_property(admin_client, person):
    property_record = await admin_client.insert_record("properties", PROPERTY | {"kind": "let"})
    payload = {"property_id": property_record["id"], "applicant_id": person["id"], "kind": "sale"}

    assert (await admin_client.insert_record("deals", payload))["kind"] == "let"


async def test_deal_keeps_its_kind_when_the_property_changes_kind(
    admin_client, property_record, deal
):
    await admin_client.post_changes(
        build_update("properties", property_record, {"kind": "let"}),
        build_update("deals", deal, {"value": 100}),
    )

    assert await list_values(admin_client, "deals", "kind") == ["sale"]


async def test_negotiator_can_reassign_a_colleagues_deal(negotiator_client, deal):
    payload = {"assignee_id": negotiator_client.member_id}

    assert (await send_update(negotiator_client, "deals", deal, payload))["status"] == "applied"


async def test_offer_amount_cannot_be_overwritten(admin_client, offer):
    result = await send_update(admin_client, "offers", offer, {"amount": 295_000_00})

    assert get_outcome(result) == ("rejected", "permission_denied")


async def test_offer_keeps_the_author_and_time_of_its_decision(
    admin_client, negotiator_client, offer
):
    accepted_offer = await update_record(
        negotiator_client, "offers", offer, {"status": "accepted"}, created_at=PAST_TIME
    )

    record = await update_record(admin_client, "offers", accepted_offer, {"conditions": "Survey"})

    assert record["decided_at"] == "2020-06-15T12:00:00Z"
    assert record["decided_by_id"] == negotiator_client.member_id


async def test_offer_returned_to_pending_has_no_decision(admin_client, offer):
    await update_record(admin_client, "offers", offer, {"status": "rejected"})

    record = await update_record(admin_client, "offers", offer, {"status": "pending"})

    assert (record["decided_at"], record["decided_by_id"]) == (None, None)

import pytest

from tests.support.api_client import build_delete, build_insert
from tests.support.records import APPOINTMENT, get_outcome, send_update, update_record

APPLIED = ("applied", None)
DENIED = ("rejected", "permission_denied")
INVALID_TRANSITION = ("rejected", "invalid_transition")


@pytest.fixture
async def admin_appointment(admin_client):
    return await admin_client.insert_record("appointments", APPOINTMENT)


@pytest.fixture
async def negotiator_appointment(negotiator_client):
    return await negotiator_client.insert_record("appointments", APPOINTMENT)


async def get_update_outcome(client, appointment, **payload):
    return get_outcome(await send_update(client, "appointments", appointment, payload))


@pytest.mark.parametrize(
    ("from_status", "to_status", "expected_outcome"),
    [
        ("booked", "attended", APPLIED),
        ("booked", "cancelled", APPLIED),
        ("booked", "no_show", APPLIED),
        ("attended", "booked", APPLIED),
        ("cancelled", "booked", APPLIED),
        ("no_show", "booked", APPLIED),
        ("attended", "cancelled", INVALID_TRANSITION),
        ("attended", "no_show", INVALID_TRANSITION),
        ("cancelled", "attended", INVALID_TRANSITION),
        ("cancelled", "no_show", INVALID_TRANSITION),
        ("no_show", "attended", INVALID_TRANSITION),
        ("no_show", "cancelled", INVALID_TRANSITION),
    ],
)
async def test_device_moves_a_status_only_from_or_back_to_booked(
    negotiator_client, negotiator_appointment, from_status, to_status, expected_outcome
):
    appointment = await update_record(
        negotiator_client, "appointments", negotiator_appointment, {"status": from_status}
    )

    outcome = await get_update_outcome(negotiator_client, appointment, status=to_status)

    assert outcome == expected_outcome


@pytest.mark.parametrize(
    ("status", "expected_outcome"),
    [("cancelled", APPLIED), ("attended", INVALID_TRANSITION), ("no_show", INVALID_TRANSITION)],
)
async def test_another_device_can_rebook_only_a_cancelled_appointment(
    admin_client, negotiator_client, negotiator_appointment, status, expected_outcome
):
    appointment = await update_record(
        negotiator_client, "appointments", negotiator_appointment, {"status": status}
    )
    appointment = await update_record(admin_client, "appointments", appointment, {"notes": "Late"})

    assert await get_update_outcome(admin_client, appointment, status="booked") == expected_outcome


@pytest.mark.parametrize("payload", [{"status": "cancelled"}, {"deleted": True}])
async def test_admin_can_close_a_colleagues_appointment(
    admin_client, negotiator_appointment, payload
):
    assert await get_update_outcome(admin_client, negotiator_appointment, **payload) == APPLIED


@pytest.mark.parametrize("payload", [{"status": "cancelled"}, {"deleted": True}])
async def test_negotiator_cannot_close_a_colleagues_appointment(
    negotiator_client, admin_appointment, payload
):
    assert await get_update_outcome(negotiator_client, admin_appointment, **payload) == DENIED


async def test_negotiator_cannot_delete_a_colleagues_appointment(
    negotiator_client, admin_appointment
):
    result = await negotiator_client.send_change(build_delete("appointments", admin_appointment))

    assert get_outcome(result) == DENIED


async def test_negotiator_cannot_reassign_a_colleagues_appointment(
    negotiator_client, admin_appointment
):
    outcome = await get_update_outcome(
        negotiator_client, admin_appointment, assignee_id=negotiator_client.member_id
    )

    assert outcome == DENIED


async def test_assignee_can_reassign(admin_client, negotiator_client, negotiator_appointment):
    outcome = await get_update_outcome(
        negotiator_client, negotiator_appointment, assignee_id=admin_client.member_id
    )

    assert outcome == APPLIED


async def test_negotiator_can_edit_a_colleagues_notes(negotiator_client, admin_appointment):
    assert await get_update_outcome(negotiator_client, admin_appointment, notes="Late") == APPLIED


@pytest.mark.parametrize(
    ("status", "expected_outcome"), [("booked", APPLIED), ("attended", DENIED)]
)
async def test_negotiator_can_insert_only_a_booked_appointment_for_a_colleague(
    admin_client, negotiator_client, status, expected_outcome
):
    payload = APPOINTMENT | {"assignee_id": admin_client.member_id, "status": status}

    result = await negotiator_client.send_change(build_insert("appointments", payload))

    assert get_outcome(result) == expected_outcome

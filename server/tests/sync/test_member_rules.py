import pytest

from tests.support.api_client import build_change
from tests.support.records import get_outcome, list_values, send_update, update_record


@pytest.mark.parametrize(
    ("column", "value"),
    [
        ("display_name", "Priya Reed"),
        ("phone", "07700 900123"),
        ("notify_appointments", False),
        ("notify_assignments", False),
    ],
)
async def test_own_profile_edit_never_conflicts(admin_client, admin_member, column, value):
    await update_record(
        admin_client, "members", admin_member, {column: value}, base_updated_at=None
    )

    assert await list_values(admin_client, "members", column) == [value]


@pytest.mark.parametrize(
    ("payload", "expected_code"),
    [
        ({"role": "valuer"}, "invalid_input"),
        ({"email": "other@example.com"}, "invalid_input"),
        ({"push_token": "token"}, "invalid_input"),
        ({"deleted": True}, "permission_denied"),
    ],
)
async def test_other_member_columns_are_not_writable(
    admin_client, admin_member, payload, expected_code
):
    result = await send_update(admin_client, "members", admin_member, payload)

    assert get_outcome(result) == ("rejected", expected_code)


async def test_admin_cannot_edit_a_colleagues_profile(admin_client, negotiator_client):
    colleague = (await negotiator_client.get("/me")).json()["member"]

    result = await send_update(admin_client, "members", colleague, {"display_name": "Meg"})

    assert get_outcome(result) == ("rejected", "permission_denied")


@pytest.mark.parametrize("op", ["insert", "delete"])
async def test_member_cannot_be_inserted_or_deleted(admin_client, op):
    change = build_change("members", op, record_id=admin_client.member_id)

    assert get_outcome(await admin_client.send_change(change)) == ("rejected", "permission_denied")


async def test_result_omits_the_push_token(admin_client, admin_member):
    await admin_client.put("/me/push-token", json={"push_token": "private-push-token"})

    record = await update_record(admin_client, "members", admin_member, {"display_name": "Priya"})

    assert "private-push-token" not in record.values()

import jwt
import pytest

from tests.support.accounts import post_password_change, revoke_other_device
from tests.support.api_client import PASSWORD, get_error


def decode_claims(token):
    return jwt.decode(token, options={"verify_signature": False})


@pytest.mark.parametrize(
    "headers", [{}, {"Authorization": "Bearer malformed"}, {"Authorization": "Basic YTpi"}]
)
async def test_missing_or_malformed_token_is_rejected(anonymous_client, headers):
    assert get_error(await anonymous_client.get("/me", headers=headers)) == (401, "invalid_token")


@pytest.mark.parametrize(("key", "algorithm"), [("k" * 32, "HS256"), (None, "none")])
async def test_token_with_an_invalid_signature_is_rejected(account_client, key, algorithm):
    token = jwt.encode(decode_claims(account_client.token), key, algorithm)

    response = await account_client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert get_error(response) == (401, "invalid_token")


async def test_token_subject_is_the_member_id(admin_client):
    assert decode_claims(admin_client.token)["sub"] == admin_client.member_id


async def test_token_expires_after_30_unused_days(account_client, backdate_last_seen):
    await backdate_last_seen(account_client, days=30.01)

    assert get_error(await account_client.get("/me")) == (401, "invalid_token")


async def test_request_renews_a_token(account_client, backdate_last_seen, execute_sql):
    await backdate_last_seen(account_client, days=29.99)

    await account_client.get("/me")

    unused_days = await execute_sql(
        "SELECT extract(day FROM now() - last_seen_at) FROM auth_sessions WHERE id::text = :id",
        id=decode_claims(account_client.token)["sid"],
    )
    assert unused_days.scalar_one() == 0


async def test_account_without_an_agency_is_not_reported_as_removed(account_client):
    assert get_error(await account_client.get("/sync")) == (403, "agency_required")


async def test_device_list_starts_with_the_current_device(account_client):
    body = {"email": account_client.email, "password": PASSWORD, "device_name": "Pixel 9"}
    await account_client.post("/auth/login", json=body)

    current_device, other_device = (await account_client.get("/me/devices")).json()

    assert (current_device["device_name"], current_device["is_current"]) == (None, True)
    assert (other_device["device_name"], other_device["is_current"]) == ("Pixel 9", False)


async def test_device_list_omits_a_signed_out_device(account_client, sign_in_device):
    tablet = await sign_in_device(account_client)
    await tablet.post("/auth/logout")

    assert len((await account_client.get("/me/devices")).json()) == 1


async def test_device_list_omits_an_expired_device(
    account_client, sign_in_device, backdate_last_seen
):
    await backdate_last_seen(account_client, days=31)
    tablet = await sign_in_device(account_client)

    assert len((await tablet.get("/me/devices")).json()) == 1


async def test_remote_sign_out_gives_device_revoked(account_client, sign_in_device):
    lost_phone = await sign_in_device(account_client)

    await revoke_other_device(account_client)

    assert get_error(await lost_phone.get("/me")) == (401, "device_revoked")
    assert (await account_client.get("/me")).status_code == 200


async def test_password_change_keeps_device_revoked(account_client, sign_in_device):
    lost_phone = await sign_in_device(account_client)
    await revoke_other_device(account_client)

    await post_password_change(account_client)

    assert get_error(await lost_phone.get("/me")) == (401, "device_revoked")


async def test_device_of_another_account_cannot_be_signed_out(admin_client, negotiator_client):
    [device] = (await negotiator_client.get("/me/devices")).json()

    response = await admin_client.delete(f"/me/devices/{device['id']}")

    assert get_error(response) == (404, "not_found")
    assert (await negotiator_client.get("/me")).status_code == 200

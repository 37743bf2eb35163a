import json

import pytest

from tests.support.accounts import count_concurrent_statuses, post_login
from tests.support.api_client import PASSWORD, get_error


async def post_registration(client, **overrides):
    body = {"email": client.email, "password": PASSWORD, "display_name": "Tom Hale", **overrides}
    # `json.dumps` escapes a lone surrogate, which httpx cannot encode.
    return await client.post(
        "/auth/register", content=json.dumps(body), headers={"Content-Type": "application/json"}
    )


async def test_new_account_has_no_member_or_agency(account_client):
    identity = (await account_client.get("/me")).json()

    assert identity["account"]["display_name"] == "Tom Hale"
    assert (identity["member"], identity["agency"]) == (None, None)


async def test_password_is_stored_as_a_bcrypt_hash(account_client, execute_sql):
    result = await execute_sql(
        "SELECT password_hash FROM accounts WHERE email = :email", email=account_client.email
    )

    assert result.scalar_one().startswith("$2b$")


@pytest.mark.parametrize(
    "overrides",
    [
        {"email": "ann@mail"},
        {"email": "ann@@example.com"},
        {"display_name": "  "},
        {"password": "x" * 9},
        {"password": "x" * 73},
        {"password": "é" * 37},
        {"password": "long enough \ud800"},
    ],
)
async def test_invalid_registration_is_rejected(anonymous_client, overrides):
    response = await post_registration(anonymous_client, **overrides)

    assert get_error(response) == (422, "invalid_input")


@pytest.mark.parametrize("password", ["x" * 10, "x" * 72, " spaces kept ", "nul\x00inside it"])
async def test_registered_password_signs_in(anonymous_client, password):
    await post_registration(anonymous_client, password=password)

    response = await post_login(anonymous_client, anonymous_client.email, password)

    assert response.status_code == 200


async def test_registered_email_is_taken_in_any_case(account_client):
    response = await post_registration(account_client, email=account_client.email.upper())

    assert get_error(response) == (409, "email_taken")


async def test_concurrent_registrations_create_one_account(anonymous_client):
    statuses = await count_concurrent_statuses(lambda: post_registration(anonymous_client), 5)

    assert statuses == {200: 1, 409: 4}


async def test_sign_in_ignores_email_case_and_surrounding_spaces(account_client):
    response = await post_login(account_client, f" {account_client.email.upper()} ")

    assert response.status_code == 200


@pytest.mark.parametrize("password", ["wrong password", "", "x" * 100])
async def test_wrong_password_is_rejected(account_client, password):
    response = await post_login(account_client, account_client.email, password)

    assert get_error(response) == (401, "invalid_credentials")


async def test_unknown_email_and_wrong_password_give_the_same_response(
    anonymous_client, account_client
):
    unknown_response = await post_login(anonymous_client, anonymous_client.email)
    known_response = await post_login(anonymous_client, account_client.email, "wrong password")

    assert unknown_response.status_code == 401
    assert unknown_response.content == known_response.content


async def test_sign_out_revokes_only_its_own_token(account_client, sign_in_device):
    tablet = await sign_in_device(account_client)

    await account_client.post("/auth/logout")

    assert get_error(await account_client.get("/me")) == (401, "invalid_token")
    assert (await tablet.get("/me")).status_code == 200


@pytest.fixture
async def get_push_token(admin_client, execute_sql):
    await admin_client.put("/me/push-token", json={"push_token": "install-1"})

    async def get_token():
        statement = "SELECT push_token FROM members WHERE email = :email"
        return (await execute_sql(statement, email=admin_client.email)).scalar_one()

    return get_token


async def test_push_token_is_stored_but_not_synced(admin_client, get_push_token):
    assert await get_push_token() == "install-1"
    assert "install-1" not in (await admin_client.get("/sync")).text


async def test_null_clears_the_push_token(admin_client, get_push_token):
    await admin_client.put("/me/push-token", json={"push_token": None})

    assert await get_push_token() is None


async def test_sign_out_clears_the_push_token(admin_client, get_push_token):
    await admin_client.post("/auth/logout")

    assert await get_push_token() is None

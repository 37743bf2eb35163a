import httpx
import pytest
from fastapi import FastAPI

from dev.mail import create_mail_router
from tests.support.accounts import (
    NEW_PASSWORD,
    count_concurrent_statuses,
    post_login,
    post_reset_confirmation,
)
from tests.support.api_client import get_error


@pytest.fixture
async def code(account_client, request_reset_code):
    return await request_reset_code(account_client.email)


@pytest.fixture
def confirm_reset(anonymous_client, account_client):
    return lambda *arguments: post_reset_confirmation(
        anonymous_client, account_client.email, *arguments
    )


def create_asgi_client(app):
    """Return a client whose requests complete only after their background tasks."""
    return httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://testserver")


async def test_reset_replaces_the_password(account_client, code, confirm_reset):
    await confirm_reset(code)

    assert (await post_login(account_client, account_client.email, NEW_PASSWORD)).status_code == 200
    assert (await post_login(account_client, account_client.email)).status_code == 401


async def test_reset_signs_the_device_in(anonymous_client, code, confirm_reset):
    anonymous_client.store_token(await confirm_reset(code))

    assert (await anonymous_client.get("/me")).json()["account"]["display_name"] == "Tom Hale"


async def test_reset_revokes_existing_tokens(account_client, code, confirm_reset):
    await confirm_reset(code)

    assert get_error(await account_client.get("/me")) == (401, "invalid_token")


@pytest.mark.parametrize("separator", [" ", "-", "\u00a0"])
async def test_code_may_contain_a_separator(code, confirm_reset, separator):
    assert (await confirm_reset(f" {code[:4]}{separator}{code[4:]}\n")).status_code == 200


async def test_wrong_code_is_rejected_and_keeps_the_correct_one_valid(code, confirm_reset):
    assert get_error(await confirm_reset(code + "1")) == (422, "invalid_reset_code")
    assert (await confirm_reset(code)).status_code == 200


async def test_short_password_does_not_consume_the_code(code, confirm_reset):
    assert get_error(await confirm_reset(code, "too short")) == (422, "invalid_input")
    assert (await confirm_reset(code)).status_code == 200


async def test_code_works_once_under_concurrent_use(code, confirm_reset):
    assert await count_concurrent_statuses(lambda: confirm_reset(code), 5) == {200: 1, 422: 4}


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(29, 200), (30, 422)])
async def test_code_expires_after_30_minutes(
    account_client, code, confirm_reset, backdate_reset_code, age_minutes, expected_status
):
    await backdate_reset_code(account_client.email, minutes=age_minutes)

    assert (await confirm_reset(code)).status_code == expected_status


async def test_new_code_replaces_the_previous_one(
    account_client, code, confirm_reset, request_reset_code
):
    new_code = await request_reset_code(account_client.email)

    assert get_error(await confirm_reset(code)) == (422, "invalid_reset_code")
    assert (await confirm_reset(new_code)).status_code == 200


async def test_code_does_not_reset_another_account(admin_client, code):
    response = await post_reset_confirmation(admin_client, admin_client.email, code)

    assert get_error(response) == (422, "invalid_reset_code")


async def test_code_is_stored_hashed(account_client, code, execute_sql):
    result = await execute_sql(
        """SELECT code_hash FROM password_reset_codes
           JOIN accounts ON accounts.id = account_id WHERE email = :email""",
        email=account_client.email,
    )

    assert code not in result.scalar_one()


async def test_request_for_an_unknown_email_succeeds_and_sends_nothing(app, mail_gateway):
    async with create_asgi_client(app) as client:
        response = await client.post("/auth/password-reset", json={"email": "nobody@example.com"})

    assert response.status_code == 204
    assert mail_gateway.list_mails("nobody@example.com") == []


async def test_confirmation_does_not_reveal_an_account(anonymous_client, code, confirm_reset):
    unknown_response = await post_reset_confirmation(anonymous_client, anonymous_client.email, code)
    known_response = await confirm_reset(code + "1")

    assert unknown_response.status_code == 422
    assert unknown_response.content == known_response.content


@pytest.mark.parametrize("path", ["/auth/password-reset", "/agencies/invitations"])
async def test_mail_route_without_smtp_gives_mail_not_configured(
    admin_client, serve_with_mail_gateway, path
):
    server_url = await serve_with_mail_gateway(None)

    response = await admin_client.post(server_url + path, json={"email": "ann@example.com"})

    assert get_error(response) == (409, "mail_not_configured")


async def test_dev_route_returns_the_mails_of_one_recipient(account_client, code, mail_gateway):
    dev_app = FastAPI()
    dev_app.include_router(create_mail_router(mail_gateway))

    async with create_asgi_client(dev_app) as client:
        [mail] = (await client.get("/dev/mail", params={"to": account_client.email})).json()

    assert mail["subject"] == "Reset your Fanlight password"
    assert code in mail["text"]


async def test_production_app_has_no_dev_route(account_client):
    response = await account_client.get("/dev/mail", params={"to": account_client.email})

    assert response.status_code == 404

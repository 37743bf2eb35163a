import asyncio

from tests.support.accounts import (
    NEW_PASSWORD,
    post_login,
    post_password_change,
    post_reset_confirmation,
)
from tests.support.api_client import get_error
from tests.support.processes import run_command


async def test_change_replaces_the_password(account_client):
    await post_password_change(account_client)

    assert (await post_login(account_client, account_client.email, NEW_PASSWORD)).status_code == 200
    assert (await post_login(account_client, account_client.email)).status_code == 401


async def test_change_revokes_only_the_other_tokens(account_client, sign_in_device):
    tablet = await sign_in_device(account_client)

    await post_password_change(account_client)

    assert get_error(await tablet.get("/me")) == (401, "invalid_token")
    assert (await account_client.get("/me")).status_code == 200


async def test_wrong_current_password_changes_nothing(account_client):
    response = await post_password_change(account_client, current_password="wrong password")

    assert get_error(response) == (403, "wrong_password")
    assert (await post_login(account_client, account_client.email)).status_code == 200


async def test_short_new_password_is_rejected(account_client):
    response = await post_password_change(account_client, new_password="too short")

    assert get_error(response) == (422, "invalid_input")


async def test_change_revokes_a_pending_reset_code(account_client, request_reset_code):
    code = await request_reset_code(account_client.email)

    await post_password_change(account_client)

    response = await post_reset_confirmation(account_client, account_client.email, code)
    assert get_error(response) == (422, "invalid_reset_code")


async def test_one_of_two_concurrent_changes_succeeds(account_client, sign_in_device):
    tablet = await sign_in_device(account_client)

    responses = await asyncio.gather(
        post_password_change(account_client),
        post_password_change(tablet, new_password="the tablet's password"),
    )

    assert sorted(response.is_success for response in responses) == [False, True]


async def test_operator_command_prints_a_working_password(settings, account_client):
    result = await run_command(
        "reset_password", f" {account_client.email.upper()}", database_url=settings.database_url
    )

    password = result.stdout.split()[-1]
    assert (await post_login(account_client, account_client.email, password)).status_code == 200
    assert get_error(await account_client.get("/me")) == (401, "invalid_token")


async def test_operator_command_reports_an_unknown_email(settings):
    result = await run_command(
        "reset_password", "nobody@example.com", database_url=settings.database_url, check=False
    )

    assert (result.returncode, result.stderr) == (1, "No account has email=nobody@example.com\n")

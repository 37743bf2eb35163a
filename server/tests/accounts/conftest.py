from contextlib import AsyncExitStack
from dataclasses import replace

import pytest

from fanlight.application import create_app
from tests.support.accounts import extract_reset_code, set_role, wait_for_mail
from tests.support.live_server import serve_app
from tests.support.records import get_relative_time


@pytest.fixture
async def account_client(create_client):
    """A signed-in account with no agency."""
    client = await create_client()
    await client.register_account("Tom Hale")
    return client


@pytest.fixture
async def second_admin_client(create_client, admin_client):
    client = await create_client()
    await client.register_account("Dev Patel")
    await client.join_agency(admin_client.invite_code)
    await set_role(admin_client, client.member_id, "admin")
    return client


@pytest.fixture
def sign_in_device(create_client):
    async def sign_in(client):
        device = await create_client()
        await device.sign_in(client.email)
        return device

    return sign_in


@pytest.fixture
def backdate_last_seen(execute_sql):
    async def update_rows(client, *, days):
        await execute_sql(
            """UPDATE auth_sessions SET last_seen_at = :last_seen_at
               WHERE account_id = (SELECT id FROM accounts WHERE email = :email)""",
            last_seen_at=get_relative_time(days=-days),
            email=client.email,
        )

    return update_rows


@pytest.fixture
def backdate_reset_code(execute_sql):
    async def update_rows(email, *, minutes):
        await execute_sql(
            """UPDATE password_reset_codes
               SET expires_at = expires_at - :minutes * interval '1 minute'
               WHERE account_id = (SELECT id FROM accounts WHERE email = :email)""",
            minutes=minutes,
            email=email,
        )

    return update_rows


@pytest.fixture
def backdate_attempts(execute_sql):
    async def update_rows(email, *, minutes):
        await execute_sql(
            "UPDATE attempts SET created_at = :created_at WHERE email = :email",
            created_at=get_relative_time(minutes=-minutes),
            email=email,
        )

    return update_rows


@pytest.fixture
def request_reset_code(anonymous_client, mail_gateway):
    async def request_code(email):
        mail_index = len(mail_gateway.list_mails(email))
        await anonymous_client.post("/auth/password-reset", json={"email": email})
        return extract_reset_code((await wait_for_mail(mail_gateway, email, mail_index)).text)

    return request_code


@pytest.fixture
async def serve_with_mail_gateway(settings, gateways):
    """Start another server on the same database, and return its base URL."""
    async with AsyncExitStack() as exit_stack:
        yield lambda mail_gateway: exit_stack.enter_async_context(
            serve_app(create_app(settings, replace(gateways, mail=mail_gateway)))
        )

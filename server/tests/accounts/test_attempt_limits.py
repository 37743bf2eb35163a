import pytest

from tests.support.accounts import (
    NEW_PASSWORD,
    count_concurrent_statuses,
    post_login,
    post_reset_confirmation,
)
from tests.support.api_client import generate_id, get_error


async def fail_sign_ins(client, attempt_count):
    return await count_concurrent_statuses(
        lambda: post_login(client, client.email, "wrong password"), attempt_count
    )


async def test_only_10_concurrent_sign_ins_are_evaluated(account_client):
    assert await fail_sign_ins(account_client, 30) == {401: 10, 429: 20}


async def test_unknown_email_has_the_same_limit(anonymous_client):
    assert await fail_sign_ins(anonymous_client, 11) == {401: 10, 429: 1}


async def test_account_limit_refuses_the_correct_password_from_any_client_ip(account_client):
    await fail_sign_ins(account_client, 10)
    account_client.headers["X-Forwarded-For"] = "192.0.2.1"

    response = await post_login(account_client, account_client.email)

    assert get_error(response) == (429, "too_many_attempts")


async def test_account_limit_does_not_affect_a_colleague(account_client, admin_client):
    await fail_sign_ins(account_client, 10)

    assert (await post_login(admin_client, admin_client.email)).status_code == 200


async def test_successful_sign_in_is_not_counted(account_client):
    await post_login(account_client, account_client.email)

    assert await fail_sign_ins(account_client, 10) == {401: 10}


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(14, 429), (15.01, 200)])
async def test_attempt_counts_for_15_minutes(
    account_client, backdate_attempts, age_minutes, expected_status
):
    await fail_sign_ins(account_client, 10)

    await backdate_attempts(account_client.email, minutes=age_minutes)

    assert (await post_login(account_client, account_client.email)).status_code == expected_status


async def test_client_ip_is_limited_to_100_failures_across_accounts(account_client):
    statuses = await count_concurrent_statuses(
        lambda: post_login(account_client, f"{generate_id()}@example.com"), 105
    )
    account_client.headers["X-Forwarded-For"] = "192.0.2.2"

    assert statuses == {401: 100, 429: 5}
    assert (await post_login(account_client, account_client.email)).status_code == 200


async def test_workers_share_the_count(account_client, serve_with_mail_gateway):
    await fail_sign_ins(account_client, 10)

    account_client.base_url = await serve_with_mail_gateway(None)

    assert await fail_sign_ins(account_client, 1) == {429: 1}


async def test_password_reset_clears_the_sign_in_limit(account_client, request_reset_code):
    await fail_sign_ins(account_client, 10)
    code = await request_reset_code(account_client.email)

    await post_reset_confirmation(account_client, account_client.email, code)

    assert (await post_login(account_client, account_client.email, NEW_PASSWORD)).status_code == 200


@pytest.mark.parametrize(
    ("path", "body", "expected_status"),
    [
        ("/agencies/join", {"invite_code": "000000"}, 404),
        ("/auth/password-reset", {}, 204),
        ("/auth/password-reset/confirm", {"code": "1", "new_password": NEW_PASSWORD}, 422),
        ("/me/password", {"current_password": "wrong", "new_password": NEW_PASSWORD}, 403),
        ("/me/deletion", {"password": "wrong"}, 403),
    ],
)
async def test_route_is_limited_to_10_attempts(account_client, path, body, expected_status):
    statuses = await count_concurrent_statuses(
        lambda: account_client.post(path, json={"email": account_client.email, **body}), 13
    )

    assert statuses == {expected_status: 10, 429: 3}


async def test_admin_is_limited_to_50_invitations(admin_client):
    statuses = await count_concurrent_statuses(
        lambda: admin_client.post("/agencies/invitations", json={"email": "many@example.com"}), 52
    )

    assert statuses == {204: 50, 429: 2}

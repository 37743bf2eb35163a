from dataclasses import replace

import pytest

from fanlight.scheduler import create_scheduler
from fanlight.services.cleanup import delete_expired_rows
from tests.support.accounts import post_login, revoke_other_device
from tests.support.api_client import get_error


@pytest.fixture
def count_account_rows(account_client, execute_sql):
    async def count_rows(table):
        statement = f"""SELECT count(*) FROM {table}
                        JOIN accounts ON accounts.id = account_id WHERE email = :email"""
        return (await execute_sql(statement, email=account_client.email)).scalar_one()

    return count_rows


@pytest.mark.parametrize(("age_days", "expected_count"), [(29, 1), (31, 0)])
async def test_only_expired_auth_sessions_are_deleted(
    account_client,
    session_factory,
    backdate_last_seen,
    count_account_rows,
    age_days,
    expected_count,
):
    await backdate_last_seen(account_client, days=age_days)

    await delete_expired_rows(session_factory)

    assert await count_account_rows("auth_sessions") == expected_count


@pytest.mark.parametrize(("age_minutes", "expected_count"), [(29, 1), (31, 0)])
async def test_only_expired_reset_codes_are_deleted(
    account_client,
    session_factory,
    request_reset_code,
    backdate_reset_code,
    count_account_rows,
    age_minutes,
    expected_count,
):
    await request_reset_code(account_client.email)
    await backdate_reset_code(account_client.email, minutes=age_minutes)

    await delete_expired_rows(session_factory)

    assert await count_account_rows("password_reset_codes") == expected_count


@pytest.mark.parametrize(("age_minutes", "expected_count"), [(14, 1), (16, 0)])
async def test_only_expired_attempts_are_deleted(
    anonymous_client, session_factory, backdate_attempts, execute_sql, age_minutes, expected_count
):
    email = anonymous_client.email
    await post_login(anonymous_client, email)
    await backdate_attempts(email, minutes=age_minutes)

    await delete_expired_rows(session_factory)

    result = await execute_sql("SELECT count(*) FROM attempts WHERE email = :email", email=email)
    assert result.scalar_one() == expected_count


@pytest.mark.parametrize(
    ("age_days", "expected_error"), [(729, (403, "member_removed")), (731, (401, "invalid_token"))]
)
async def test_member_removed_is_kept_for_two_years(
    negotiator_client, session_factory, backdate_last_seen, age_days, expected_error
):
    await negotiator_client.delete("/me/membership")
    await backdate_last_seen(negotiator_client, days=age_days)

    await delete_expired_rows(session_factory)

    assert get_error(await negotiator_client.get("/sync")) == expected_error


async def test_device_revoked_is_kept_for_two_years(
    account_client, sign_in_device, session_factory, backdate_last_seen
):
    lost_phone = await sign_in_device(account_client)
    await revoke_other_device(account_client)
    await backdate_last_seen(account_client, days=729)

    await delete_expired_rows(session_factory)

    assert get_error(await lost_phone.get("/me")) == (401, "device_revoked")


def test_scheduler_has_the_cleanup_and_reminder_jobs(session_factory, gateways):
    job_names = [job.name for job in create_scheduler(session_factory, gateways).get_jobs()]

    assert job_names == ["delete_expired_rows", "purge_deleted_agencies", "dispatch_reminders"]


def test_scheduler_without_mail_has_only_the_cleanup_jobs(session_factory, gateways):
    jobs = create_scheduler(session_factory, replace(gateways, mail=None)).get_jobs()

    assert [job.name for job in jobs] == ["delete_expired_rows", "purge_deleted_agencies"]

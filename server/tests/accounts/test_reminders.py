import asyncio
from datetime import datetime

import pytest

from fanlight.database import create_database_engine, create_session_factory
from fanlight.gateways.mail import MailDeliveryError
from fanlight.services.reminders.dispatch import dispatch_reminders
from tests.support.api_client import build_update
from tests.support.records import (
    build_times,
    get_record,
    get_relative_time,
    insert_appointment,
    update_record,
)


class FailingMailGateway:
    async def send_mail(self, mail):
        raise MailDeliveryError("the relay is unavailable")


def build_time(time_of_day, day=15):
    """Return `time_of_day` in British Summer Time, far in the future."""
    return datetime.fromisoformat(f"2099-06-{day}T{time_of_day}+01:00")


@pytest.fixture
async def viewing(admin_client, negotiator_client):
    """A 14:00 viewing that the admin has booked since the negotiator's last contact."""
    house = await admin_client.insert_record(
        "properties", {"address_line": "9 Prior Lane", "town": "Bath", "postcode": "BA2 8QG"}
    )
    fields = {"assignee_id": negotiator_client.member_id, "property_id": house["id"]}
    return await insert_appointment(admin_client, build_time("14:00"), **fields)


@pytest.fixture
def run_dispatch(session_factory, mail_gateway, negotiator_client):
    """Run the job, and return the subjects of all mails that the negotiator has received."""

    async def run_job(time_of_day):
        await dispatch_reminders(session_factory, mail_gateway, now=build_time(time_of_day))
        return [mail.subject for mail in mail_gateway.list_mails(negotiator_client.email)]

    return run_job


@pytest.fixture
def sync_negotiator(negotiator_client, backdate_last_seen):
    async def request_page():
        # A recent `last_seen_at` is not advanced.
        await backdate_last_seen(negotiator_client, days=1)
        await negotiator_client.get("/sync")

    return request_page


@pytest.fixture
async def synced_viewing(viewing, sync_negotiator, run_dispatch):
    await sync_negotiator()
    await run_dispatch("09:00")
    return viewing


@pytest.fixture
def update_viewing(admin_client, viewing):
    return lambda payload: admin_client.send_change(build_update("appointments", viewing, payload))


@pytest.mark.parametrize(
    ("time_of_day", "expected_subjects"),
    [
        ("13:29", []),
        ("13:30", ["Viewing booked for 14:00"]),
        ("13:59", ["Viewing booked for 14:00"]),
        ("14:00", []),
    ],
)
async def test_reminder_is_due_in_the_30_minutes_before_the_start(
    viewing, run_dispatch, time_of_day, expected_subjects
):
    assert await run_dispatch(time_of_day) == expected_subjects


async def test_reminder_gives_the_london_time_and_the_address(
    viewing, run_dispatch, mail_gateway, negotiator_client
):
    await run_dispatch("13:30")

    [mail] = mail_gateway.list_mails(negotiator_client.email)
    assert "When: Monday 15 June, 14:00–14:30\nWhere: 9 Prior Lane, Bath, BA2 8QG\n" in mail.text
    assert "9 Prior Lane, Bath, BA2 8QG" in mail.html


async def test_later_run_does_not_repeat_a_reminder(viewing, run_dispatch):
    await run_dispatch("13:30")

    assert await run_dispatch("13:31") == ["Viewing booked for 14:00"]


async def test_two_workers_send_one_reminder(
    viewing, settings, session_factory, mail_gateway, negotiator_client
):
    second_engine = create_database_engine(settings.database_url)
    factories = [session_factory, create_session_factory(second_engine)] * 3

    await asyncio.gather(
        *(
            dispatch_reminders(factory, mail_gateway, now=build_time("13:30"))
            for factory in factories
        )
    )

    await second_engine.dispose()
    assert len(mail_gateway.list_mails(negotiator_client.email)) == 1


async def test_failed_delivery_is_retried(viewing, session_factory, run_dispatch):
    await dispatch_reminders(session_factory, FailingMailGateway(), now=build_time("13:30"))

    assert await run_dispatch("13:31") == ["Viewing booked for 14:00"]


async def test_synced_booking_sends_nothing(synced_viewing, run_dispatch):
    assert await run_dispatch("13:30") == []


async def test_own_booking_sends_nothing(negotiator_client, run_dispatch):
    await insert_appointment(negotiator_client, build_time("14:00"))

    assert await run_dispatch("13:30") == []


async def test_disabled_toggle_sends_nothing(viewing, negotiator_client, run_dispatch):
    member = await get_record(negotiator_client, "members", negotiator_client.member_id)
    change = build_update("members", member, {"notify_appointments": False})
    await negotiator_client.send_change(change)

    assert await run_dispatch("13:30") == []


async def test_removed_member_receives_nothing(update_viewing, negotiator_client, run_dispatch):
    await update_viewing({"status": "cancelled"})
    await negotiator_client.delete("/me/membership")

    assert await run_dispatch("13:30") == []


async def test_assignee_with_no_auth_session_is_reminded(
    viewing, negotiator_client, execute_sql, run_dispatch
):
    statement = "DELETE FROM auth_sessions WHERE account_id::text = :id"
    await execute_sql(statement, id=negotiator_client.member_id)

    assert await run_dispatch("13:30") == ["Viewing booked for 14:00"]


@pytest.mark.parametrize(
    ("payload", "expected_subjects"),
    [
        (build_times(build_time("13:45")), ["Viewing moved to 13:45"]),
        (build_times(build_time("16:00")), ["Viewing moved to 16:00"]),
        (build_times(build_time("14:00", day=16)), ["Viewing moved to Tuesday 16 June, 14:00"]),
        ({"status": "cancelled"}, ["Viewing at 14:00 cancelled"]),
        ({"deleted": True}, ["Viewing at 14:00 cancelled"]),
        ({"status": "attended"}, []),
        ({"notes": "Bring the keys"}, []),
    ],
)
async def test_unsynced_schedule_change_is_described(
    synced_viewing, update_viewing, run_dispatch, payload, expected_subjects
):
    await update_viewing(payload)

    assert await run_dispatch("13:30") == expected_subjects


@pytest.mark.parametrize(
    ("time_of_day", "expected_subjects"),
    [("13:29", []), ("13:30", ["Viewing at 14:00 reassigned"]), ("14:00", [])],
)
async def test_previous_assignee_is_told_once_of_an_imminent_reassignment(
    synced_viewing, update_viewing, admin_client, run_dispatch, time_of_day, expected_subjects
):
    await update_viewing({"assignee_id": admin_client.member_id})

    await run_dispatch(time_of_day)

    assert await run_dispatch(time_of_day) == expected_subjects


async def test_synced_reassignment_sends_nothing(
    synced_viewing, update_viewing, admin_client, sync_negotiator, run_dispatch
):
    await update_viewing({"assignee_id": admin_client.member_id})
    await sync_negotiator()

    assert await run_dispatch("13:30") == []


async def test_own_reassignment_sends_nothing(
    synced_viewing, admin_client, negotiator_client, run_dispatch
):
    payload = {"assignee_id": admin_client.member_id}
    await update_record(negotiator_client, "appointments", synced_viewing, payload)

    assert await run_dispatch("13:30") == []


async def test_change_after_a_reminder_sends_another(update_viewing, run_dispatch):
    await run_dispatch("13:30")

    await update_viewing({"status": "cancelled"})

    assert await run_dispatch("13:40") == ["Viewing booked for 14:00", "Viewing at 14:00 cancelled"]


@pytest.mark.parametrize(("delay_seconds", "expected_count"), [(0, 0), (60, 1)])
async def test_connected_phone_has_one_minute_to_confirm_a_change(
    admin_client, negotiator_client, session_factory, mail_gateway, delay_seconds, expected_count
):
    starts_at = get_relative_time(minutes=20)
    await insert_appointment(admin_client, starts_at, assignee_id=negotiator_client.member_id)

    now = get_relative_time(seconds=delay_seconds)
    await dispatch_reminders(session_factory, mail_gateway, now=now)

    assert len(mail_gateway.list_mails(negotiator_client.email)) == expected_count

"""Mails an assignee about an imminent appointment whose change has not reached their phone."""

from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from fanlight.database import SessionFactory
from fanlight.gateways.mail import MailGateway
from fanlight.models.field_types import get_current_time
from fanlight.services.advisory_locks import acquire_advisory_lock
from fanlight.services.mails import deliver_mail
from fanlight.services.reminders.reassignments import (
    clear_mailed_reassignment,
    clear_synced_reassignments,
    list_due_reassignments,
)
from fanlight.services.reminders.reminder_mail import build_reminder_mail
from fanlight.services.reminders.schedules import (
    Reminder,
    list_due_reminders,
    record_mailed_schedule,
    record_synced_schedules,
)


async def dispatch_reminders(
    session_factory: SessionFactory, mail_gateway: MailGateway, *, now: datetime | None = None
) -> None:
    """Send each due reminder once. The next run retries one that the relay did not accept."""
    # The lock has its own transaction, so that it outlasts the commit that follows each mail.
    async with session_factory.begin() as lock_session:
        await acquire_advisory_lock(lock_session, name="reminder_dispatch")
        now = now or get_current_time()
        async with session_factory.begin() as session:
            await record_synced_schedules(session, now=now)
            await clear_synced_reassignments(session)
            reminders = await list_due_reminders(session, now=now)
            reminders += await list_due_reassignments(session, now=now)

        for reminder in reminders:
            if await deliver_mail(mail_gateway, build_reminder_mail(reminder)):
                async with session_factory.begin() as session:
                    await record_delivery(session, reminder)


async def record_delivery(session: AsyncSession, reminder: Reminder) -> None:
    if reminder.is_reassigned:
        await clear_mailed_reassignment(session, reminder=reminder)
    else:
        await record_mailed_schedule(session, appointment=reminder.appointment)

"""Finds the previous assignees whose phones still show an appointment as theirs."""

from datetime import datetime

from sqlmodel import and_, col, delete, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanlight.models.appointment import Appointment
from fanlight.models.known_schedule import KnownSchedule
from fanlight.models.member import Member
from fanlight.models.property import Property
from fanlight.services.auth_sessions import select_last_seen_at
from fanlight.services.reminders.schedules import (
    ACCEPTS_REMINDERS,
    HEARTBEAT_GRACE_PERIOD,
    IS_SAME_APPOINTMENT,
    PROPERTY_JOIN,
    REMINDER_LEAD_TIME,
    Reminder,
)

REASSIGNMENT_JOIN = and_(IS_SAME_APPOINTMENT, KnownSchedule.assignee_id != Appointment.assignee_id)
PREVIOUS_ASSIGNEE_JOIN = and_(
    Member.agency_id == KnownSchedule.agency_id, Member.id == KnownSchedule.assignee_id
)


async def clear_synced_reassignments(session: AsyncSession) -> None:
    # `schedule_changed_at` is null if the new assignee made the change, so `updated_at` dates it.
    is_synced = or_(
        Appointment.updated_by_id == KnownSchedule.assignee_id,
        col(Appointment.updated_at) < select_last_seen_at(col(KnownSchedule.assignee_id)),
    )
    await session.exec(delete(KnownSchedule).where(REASSIGNMENT_JOIN, is_synced))


async def clear_mailed_reassignment(session: AsyncSession, *, reminder: Reminder) -> None:
    await session.exec(
        delete(KnownSchedule).filter_by(
            agency_id=reminder.appointment.agency_id,
            appointment_id=reminder.appointment.id,
            assignee_id=reminder.recipient.id,
        )
    )


async def list_due_reassignments(session: AsyncSession, *, now: datetime) -> list[Reminder]:
    statement = (
        select(Appointment, Member, Property, KnownSchedule.starts_at)
        .select_from(KnownSchedule)
        .join(Appointment, REASSIGNMENT_JOIN)
        .join(Member, PREVIOUS_ASSIGNEE_JOIN)
        .outerjoin(Property, PROPERTY_JOIN)
        .where(
            KnownSchedule.starts_at > now,
            KnownSchedule.starts_at <= now + REMINDER_LEAD_TIME,
            Appointment.updated_at <= now - HEARTBEAT_GRACE_PERIOD,
            ACCEPTS_REMINDERS,
        )
    )
    return [Reminder(*row) for row in await session.exec(statement)]

"""Compares upcoming appointments with the schedules that their assignees have received."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import and_, col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanlight.models.appointment import Appointment, AppointmentStatus
from fanlight.models.known_schedule import KnownSchedule
from fanlight.models.member import Member
from fanlight.models.property import Property
from fanlight.services.auth_sessions import select_last_seen_at

REMINDER_LEAD_TIME = timedelta(minutes=30)
# A connected phone receives a change at once, but only its next heartbeat advances `last_seen_at`.
HEARTBEAT_GRACE_PERIOD = timedelta(minutes=1)

ASSIGNEE_LAST_SEEN_AT = select_last_seen_at(col(Appointment.assignee_id))
IS_SYNCED = or_(
    col(Appointment.schedule_changed_at).is_(None),
    col(Appointment.schedule_changed_at) < ASSIGNEE_LAST_SEEN_AT,
)
DIFFERS_FROM_KNOWN_SCHEDULE = or_(
    col(Appointment.starts_at).is_distinct_from(KnownSchedule.starts_at),
    col(Appointment.schedule_changed_at).is_distinct_from(KnownSchedule.schedule_changed_at),
)
IS_SAME_APPOINTMENT = and_(
    KnownSchedule.agency_id == Appointment.agency_id, KnownSchedule.appointment_id == Appointment.id
)
KNOWN_SCHEDULE_JOIN = and_(
    IS_SAME_APPOINTMENT, KnownSchedule.assignee_id == Appointment.assignee_id
)
ASSIGNEE_JOIN = and_(
    Member.agency_id == Appointment.agency_id, Member.id == Appointment.assignee_id
)
PROPERTY_JOIN = and_(
    Property.agency_id == Appointment.agency_id, Property.id == Appointment.property_id
)

ACCEPTS_REMINDERS = and_(col(Member.notify_appointments), ~col(Member.deleted))


@dataclass(frozen=True)
class Reminder:
    appointment: Appointment
    recipient: Member
    linked_property: Property | None
    known_starts_at: datetime | None

    @property
    def is_reassigned(self) -> bool:
        return self.recipient.id != self.appointment.assignee_id


async def record_synced_schedules(session: AsyncSession, *, now: datetime) -> None:
    """Record the start times that phones hold, since a later move overwrites `starts_at`."""
    schedules = (
        select(Appointment.agency_id, Appointment.id, Appointment.assignee_id)
        .add_columns(col(Appointment.starts_at), col(Appointment.schedule_changed_at))
        .outerjoin(KnownSchedule, KNOWN_SCHEDULE_JOIN)
        .where(col(Appointment.starts_at) > now, DIFFERS_FROM_KNOWN_SCHEDULE, IS_SYNCED)
    )
    key_columns = ["agency_id", "appointment_id", "assignee_id"]
    value_columns = ["starts_at", "schedule_changed_at"]
    statement = insert(KnownSchedule).from_select(key_columns + value_columns, schedules)
    await session.exec(
        statement.on_conflict_do_update(
            index_elements=key_columns,
            set_={column: statement.excluded[column] for column in value_columns},
        )
    )


async def record_mailed_schedule(session: AsyncSession, *, appointment: Appointment) -> None:
    await session.merge(
        KnownSchedule(
            agency_id=appointment.agency_id,
            appointment_id=appointment.id,
            assignee_id=appointment.assignee_id,
            starts_at=appointment.starts_at,
            schedule_changed_at=appointment.schedule_changed_at,
        )
    )


async def list_due_reminders(session: AsyncSession, *, now: datetime) -> list[Reminder]:
    """Return the unreceived changes whose new or previous start is within the lead time."""
    due_until = now + REMINDER_LEAD_TIME
    statement = (
        select(Appointment, Member, Property, KnownSchedule.starts_at)
        .select_from(Appointment)
        .join(Member, ASSIGNEE_JOIN)
        .outerjoin(Property, PROPERTY_JOIN)
        .outerjoin(KnownSchedule, KNOWN_SCHEDULE_JOIN)
        .where(
            Appointment.starts_at > now,
            or_(Appointment.starts_at <= due_until, KnownSchedule.starts_at <= due_until),
            col(Appointment.status).in_([AppointmentStatus.BOOKED, AppointmentStatus.CANCELLED]),
            col(Appointment.schedule_changed_at) <= now - HEARTBEAT_GRACE_PERIOD,
            DIFFERS_FROM_KNOWN_SCHEDULE,
            # The condition is NULL for an assignee with no `auth_sessions`.
            IS_SYNCED.is_not(True),
            ACCEPTS_REMINDERS,
        )
        .order_by(col(Appointment.starts_at))
    )
    return [Reminder(*row) for row in await session.exec(statement)]

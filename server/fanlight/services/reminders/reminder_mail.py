from datetime import datetime

from fanlight.gateways.mail import Mail
from fanlight.models.appointment import AppointmentStatus, AppointmentType
from fanlight.models.field_types import UK_TIME_ZONE
from fanlight.services.exports.formatting import format_property_address
from fanlight.services.mails import render_mail
from fanlight.services.reminders.schedules import Reminder


def format_time(timestamp: datetime) -> str:
    return f"{timestamp.astimezone(UK_TIME_ZONE):%H:%M}"


def format_date(timestamp: datetime) -> str:
    local_time = timestamp.astimezone(UK_TIME_ZONE)
    return f"{local_time:%A} {local_time.day} {local_time:%B}"


def format_date_time(timestamp: datetime) -> str:
    return f"{format_date(timestamp)}, {format_time(timestamp)}"


def build_subject(reminder: Reminder, *, moved_from: datetime | None) -> str:
    appointment = reminder.appointment
    is_other_type = appointment.type is AppointmentType.OTHER
    type_label = "Appointment" if is_other_type else appointment.type.capitalize()
    start_time = format_time(appointment.starts_at)
    if reminder.is_reassigned:
        return f"{type_label} at {format_time(moved_from or appointment.starts_at)} reassigned"
    if appointment.deleted or appointment.status is AppointmentStatus.CANCELLED:
        return f"{type_label} at {start_time} cancelled"
    if moved_from and format_date(moved_from) != format_date(appointment.starts_at):
        return f"{type_label} moved to {format_date_time(appointment.starts_at)}"
    if moved_from:
        return f"{type_label} moved to {start_time}"
    return f"{type_label} booked for {start_time}"


def build_reminder_mail(reminder: Reminder) -> Mail:
    appointment, linked_property = reminder.appointment, reminder.linked_property
    known_starts_at = reminder.known_starts_at
    moved_from = known_starts_at if known_starts_at != appointment.starts_at else None
    return render_mail(
        "reminder",
        recipient=reminder.recipient.email,
        subject=build_subject(reminder, moved_from=moved_from),
        time_range=f"{format_date_time(appointment.starts_at)}–{format_time(appointment.ends_at)}",
        previous_start=format_date_time(moved_from) if moved_from else None,
        address=format_property_address(linked_property.model_dump()) if linked_property else None,
    )

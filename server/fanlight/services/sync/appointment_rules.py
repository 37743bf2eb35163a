from fanlight.errors import InvalidTransitionError, PermissionDeniedError
from fanlight.models.appointment import AppointmentStatus
from fanlight.services.rows import Row
from fanlight.services.sync.batch import ChangeBatch, RecordWrite

RESTRICTED_COLUMNS = ("status", "assignee_id", "deleted")
SCHEDULE_COLUMNS = ("starts_at", "status", "assignee_id", "deleted")


def apply_appointment_rules(batch: ChangeBatch, write: RecordWrite) -> None:
    row = write.row
    # An insert is checked as an edit of a booked appointment with the same assignee.
    previous_row = write.previous_row or {**row, "status": AppointmentStatus.BOOKED}

    check_permission(batch, previous_row=previous_row, row=row)
    if row["status"] != previous_row["status"]:
        check_status_transition(batch, previous_row=previous_row, status=row["status"])
        row["status_device_id"] = batch.device_id
    if any(write.has_changed(column) for column in SCHEDULE_COLUMNS):
        is_own_change = row["assignee_id"] == batch.author_id
        row["schedule_changed_at"] = None if is_own_change else batch.received_at


def check_permission(batch: ChangeBatch, *, previous_row: Row, row: Row) -> None:
    if batch.is_author_admin or previous_row["assignee_id"] == batch.author_id:
        return
    for column in RESTRICTED_COLUMNS:
        if row[column] != previous_row[column]:
            raise PermissionDeniedError(
                f"only assignee_id={previous_row['assignee_id']} or an admin may change {column}"
            )


def check_status_transition(
    batch: ChangeBatch, *, previous_row: Row, status: AppointmentStatus
) -> None:
    previous_status = previous_row["status"]
    if previous_status is AppointmentStatus.BOOKED:
        return
    can_return_to_booked = (
        previous_status is AppointmentStatus.CANCELLED
        or previous_row["status_device_id"] == batch.device_id
    )
    if status is not AppointmentStatus.BOOKED or not can_return_to_booked:
        raise InvalidTransitionError(f"status cannot change from {previous_status} to {status}")

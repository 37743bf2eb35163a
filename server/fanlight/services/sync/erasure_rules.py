"""Stops a device from writing personal data back to an erased person."""

from collections.abc import Iterator

from fanlight.errors import PersonErasedError
from fanlight.models.sync import Change
from fanlight.models.synced import TableName
from fanlight.services.privacy.erased_values import ERASED_VALUES
from fanlight.services.rows import Row
from fanlight.services.sync.batch import ChangeBatch
from fanlight.services.sync.loading import parse_ids

# The references that make a record about a person, as in `privacy.person_records`.
SUBJECT_REFERENCES = (
    ("person_ids", TableName.PEOPLE),
    ("applicant_id", TableName.PEOPLE),
    ("owner_person_id", TableName.PEOPLE),
    ("deal_id", TableName.DEALS),
    ("appointment_id", TableName.APPOINTMENTS),
    ("link_id", TableName.PEOPLE),
    ("link_id", TableName.DEALS),
    ("link_id", TableName.APPOINTMENTS),
)
# A note or feedback that names its person is not about the others in its deal or appointment.
NAMED_SUBJECT_REFERENCES = (("person_id", TableName.PEOPLE),)


def check_subjects_not_erased(batch: ChangeBatch, change: Change, stored_row: Row | None) -> None:
    """Reject an edit of an erased person, and new text about one. Other edits remain possible."""
    if change.table is TableName.PEOPLE:
        check_not_all_erased([stored_row] if stored_row else [])
        return

    payload = change.payload or {}
    if payload.get("person_id"):
        check_not_all_erased(list(list_subjects(batch, payload)))
    if not any(payload.get(column) for column in ERASED_VALUES.get(change.table, ())):
        return

    # A property outlasts its owner, so it can have new access notes.
    if change.table is not TableName.PROPERTIES:
        check_not_all_erased(list(list_subjects(batch, (stored_row or {}) | payload)))
    if stored_row and batch.is_conflict(stored_row, base_updated_at=change.base_updated_at):
        check_not_erased_since_base(list(list_subjects(batch, stored_row)), change)


def list_subjects(batch: ChangeBatch, fields: Row) -> Iterator[Row]:
    """Yield the people whom a record is about. `fields` can hold unvalidated payload values."""
    references = NAMED_SUBJECT_REFERENCES if fields.get("person_id") else SUBJECT_REFERENCES
    for column, table_name in references:
        for record_id in parse_ids(fields.get(column)):
            if row := batch.find_row(table_name, record_id):
                yield from [row] if table_name is TableName.PEOPLE else list_subjects(batch, row)


def check_not_all_erased(people: list[Row]) -> None:
    # New notes of an appointment with several people can be about those who are not erased.
    if people and all(person.get("erased_at") for person in people):
        raise PersonErasedError(f"person_id={people[0]['id']} is erased")


def check_not_erased_since_base(people: list[Row], change: Change) -> None:
    """An edit of text that erasure has since blanked still contains that text."""
    base_updated_at = change.base_updated_at
    for person in people:
        is_newer = base_updated_at is None or person["updated_at"] > base_updated_at
        if person.get("erased_at") and is_newer:
            raise PersonErasedError(
                f"person_id={person['id']} was erased after base_updated_at={base_updated_at}"
            )

"""Stops a device from writing personal data back to an erased person."""

from uuid import UUID

from fanlight.errors import PersonErasedError
from fanlight.models.sync import Change
from fanlight.models.synced import TableName
from fanlight.services.sync.batch import ChangeBatch
from fanlight.services.sync.loading import parse_ids


def list_subject_ids(batch: ChangeBatch, change: Change) -> list[UUID]:
    """Return the ids of the people that `change` edits or writes a note about."""
    if change.table is TableName.PEOPLE:
        return [change.record_id]
    subject_ids = list(parse_ids((change.payload or {}).get("person_id")))
    stored_row = batch.find_row(change.table, change.record_id)
    if stored_row and stored_row.get("person_id"):
        subject_ids.append(stored_row["person_id"])
    return subject_ids


def check_subjects_not_erased(batch: ChangeBatch, change: Change) -> None:
    for person_id in list_subject_ids(batch, change):
        person = batch.find_row(TableName.PEOPLE, person_id)
        if person and person.get("erased_at"):
            raise PersonErasedError(f"person_id={person_id} is erased")

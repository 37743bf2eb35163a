"""Stops a device from writing personal data back to an erased person."""

from collections.abc import Iterable
from uuid import UUID

from fanlight.errors import PersonErasedError
from fanlight.models.sync import Change
from fanlight.models.synced import TableName
from fanlight.services.privacy.erased_values import ERASED_VALUES
from fanlight.services.sync.batch import ChangeBatch
from fanlight.services.sync.loading import parse_ids


def check_subjects_not_erased(batch: ChangeBatch, change: Change) -> None:
    """Reject an edit of an erased person, and new text about one. Other edits remain possible."""
    if change.table is TableName.PEOPLE:
        check_not_all_erased(batch, [change.record_id])
        return

    payload = change.payload or {}
    check_not_all_erased(batch, parse_ids(payload.get("person_id")))
    if not any(payload.get(column) for column in ERASED_VALUES.get(change.table, ())):
        return

    check_not_all_erased(batch, parse_ids(payload.get("link_id")))
    check_not_all_erased(batch, parse_ids(payload.get("person_ids")))
    stored_row = batch.find_row(change.table, change.record_id)
    if stored_row and stored_row.get("person_id"):
        check_not_all_erased(batch, [stored_row["person_id"]])


def check_not_all_erased(batch: ChangeBatch, person_ids: Iterable[UUID]) -> None:
    # The notes of an appointment with several people can be about those who are not erased.
    people = {person_id: batch.find_row(TableName.PEOPLE, person_id) for person_id in person_ids}
    if people and all(person and person.get("erased_at") for person in people.values()):
        raise PersonErasedError(f"person_id={next(iter(people))} is erased")

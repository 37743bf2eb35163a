"""Links a property to the one stored person that its owner columns identify."""

from collections.abc import Iterable
from contextlib import suppress
from typing import NamedTuple
from uuid import UUID

from fanlight.limits import MAX_SHORT_TEXT_LENGTH
from fanlight.models.import_report import ImportField, WarningCode
from fanlight.services.imports.duplicates import build_contact_keys, build_name_key
from fanlight.services.imports.errors import UnusableValueError
from fanlight.services.imports.names import parse_full_name
from fanlight.services.imports.phones import parse_phone, split_phones
from fanlight.services.imports.row_reader import OWNER_FIELDS, Cell, RowReader
from fanlight.services.imports.values import parse_email, split_emails
from fanlight.services.rows import Row


class Owner(NamedTuple):
    id: UUID
    name_key: str


class OwnerIndex:
    def __init__(self) -> None:
        self._owners: dict[str, list[Owner]] = {}

    def add_records(self, people: Iterable[Row]) -> None:
        for person in people:
            owner = Owner(person["id"], build_name_key(person["first_name"], person["last_name"]))
            contact_keys = build_contact_keys(phones=person["phones"], emails=person["emails"])
            # An export can identify an owner who has no phone or e-mail only by name.
            for key in contact_keys or [owner.name_key]:
                self._owners.setdefault(key, []).append(owner)

    def find_owners(self, *, contact_keys: list[str], name_keys: list[str]) -> set[Owner]:
        """Return the matches. Among several, prefer those that match every key, then the name."""
        matches = [
            set(self._owners[key]) for key in contact_keys or name_keys if key in self._owners
        ]
        if not matches:
            return set()
        owners = set.intersection(*matches) or set.union(*matches)
        return {owner for owner in owners if owner.name_key in name_keys} or owners


def read_owner_id(reader: RowReader, index: OwnerIndex) -> UUID | None:
    cells = reader.list_cells(*OWNER_FIELDS)
    if not cells:
        return None
    name_keys = list_name_keys(reader.list_cells(ImportField.OWNER_NAME))
    owners = index.find_owners(contact_keys=list_contact_keys(cells), name_keys=name_keys)
    if len(owners) != 1:
        code = WarningCode.AMBIGUOUS_OWNER if owners else WarningCode.OWNER_NOT_FOUND
        reader.reject_cell(cells[0], code)
        for cell in cells[1:]:
            reader.keep_in_notes(cell)
        return None

    [owner] = owners
    for cell in cells:
        if not is_stored_detail(cell, owner, index):
            reader.keep_in_notes(cell)
    return owner.id


def is_stored_detail(cell: Cell, owner: Owner, index: OwnerIndex) -> bool:
    contact_keys = list_contact_keys([cell])
    if not contact_keys:
        return owner.name_key in list_name_keys([cell])
    return all(owner in index.find_owners(contact_keys=[key], name_keys=[]) for key in contact_keys)


def list_name_keys(cells: list[Cell]) -> list[str]:
    """Return each name's key as written, and as parsed, which reorders "Reed, Ann"."""
    return [
        key
        for cell in cells
        for key in (build_name_key(cell.text, ""), build_name_key(*parse_full_name(cell.text)))
    ]


def list_contact_keys(cells: list[Cell]) -> list[str]:
    """Read by content, because a column headed "Owner" can hold a name, a phone or an e-mail."""
    phones, emails = [], []
    for item in (item for cell in cells for item in split_emails(cell.text)):
        if len(item) > MAX_SHORT_TEXT_LENGTH:
            continue
        with suppress(UnusableValueError):
            if "@" in item:
                emails.append(parse_email(item))
            else:
                phones += [parse_phone(text) for text in split_phones(item)]
    return build_contact_keys(phones=phones, emails=emails)

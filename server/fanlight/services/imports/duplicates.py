"""Recognises a row that repeats a stored record or an earlier row."""

from collections.abc import Iterable

from fanlight.models.import_run import ImportTable
from fanlight.services.imports.phones import normalize_phone
from fanlight.services.imports.values import NON_ALPHANUMERIC, normalize_text
from fanlight.services.rows import Row

KEY_COLUMNS = {
    ImportTable.PEOPLE: ("first_name", "last_name", "phones", "emails", "postcode"),
    ImportTable.PROPERTIES: ("address_line", "postcode", "kind"),
}


def build_name_key(first_name: str, last_name: str) -> str:
    full_name = first_name + last_name
    return normalize_text(full_name) or full_name


def build_contact_keys(*, phones: Iterable[str], emails: Iterable[str]) -> list[str]:
    return [*map(normalize_phone, phones), *map(str.casefold, emails)]


def build_person_keys(person: Row) -> tuple[list[str], list[str]]:
    """Return the keys that `person` is searched by, and the keys that it is stored under."""
    name = build_name_key(person["first_name"], person["last_name"])
    contacts = build_contact_keys(phones=person["phones"], emails=person["emails"])
    postcode = normalize_text(person["postcode"] or "")
    contact_keys = [f"{name}|contact|{contact}" for contact in contacts]
    postcode_keys = [f"{name}|postcode|{postcode}"] if postcode or not contacts else []
    return contact_keys or postcode_keys, contact_keys + postcode_keys


def build_property_keys(record: Row) -> tuple[list[str], list[str]]:
    # Only a boundary after a number is significant: "Flat 1, 12" is not "Flat 11, 2".
    address = "".join(
        f"{word} " if word[-1:].isdigit() else word
        for word in map(normalize_text, NON_ALPHANUMERIC.split(record["address_line"]))
    )
    keys = [f"{address}|{normalize_text(record['postcode'])}|{record['kind']}"]
    return keys, keys


class DuplicateIndex:
    def __init__(self, table: ImportTable) -> None:
        self._build_keys = build_person_keys if table is ImportTable.PEOPLE else build_property_keys
        self._keys: set[str] = set()

    def add_records(self, records: Iterable[Row]) -> None:
        for record in records:
            _, stored_keys = self._build_keys(record)
            self._keys.update(stored_keys)

    def add_if_new(self, record: Row) -> bool:
        search_keys, stored_keys = self._build_keys(record)
        is_new = self._keys.isdisjoint(search_keys)
        if is_new:
            self._keys.update(stored_keys)
        return is_new

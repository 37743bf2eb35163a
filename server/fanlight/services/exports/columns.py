"""Derives each table's exported columns from its model, so that a new field is never left out."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import cache

from fanlight.models.synced import SyncedRecord, TableName
from fanlight.services.exports import formatting
from fanlight.services.rows import Row
from fanlight.services.sync.tables import SYNCED_TABLES

MONEY_COLUMNS = {
    "price",
    "min_price",
    "max_price",
    "suggested_price",
    "from_price",
    "to_price",
    "value",
    "amount",
}
# References to members that have no foreign key, and the one list of references.
UNDECLARED_REFERENCES = {
    "created_by_id": TableName.MEMBERS,
    "decided_by_id": TableName.MEMBERS,
    "person_ids": TableName.PEOPLE,
}
NAME_FORMATTERS = {
    TableName.MEMBERS: formatting.format_member_name,
    TableName.PEOPLE: formatting.format_person_name,
    TableName.PROPERTIES: formatting.format_property_address,
}
HEADINGS = {
    "id": "Record ID",
    "owner_id": "Record owner",
    "owner_person_id": "Owner",
    "person_ids": "People",
    "link_id": "Link ID",
    "email": "E-mail",
    "emails": "E-mails",
    "marketing_consent_at": "Marketing consent date",
    "body": "Note",
    "by_id": "Moved by",
    "at": "Moved at",
    "path": "File",
}


@dataclass(frozen=True)
class Link:
    table_name: TableName
    format_record: Callable[[Row], str]


@dataclass(frozen=True)
class ExportColumn:
    heading: str
    name: str
    # Set where the cell shows the referenced record and not its id.
    link: Link | None = None


OWNER_CONTACT_COLUMNS = [
    ExportColumn(
        "Owner e-mails",
        "owner_person_id",
        Link(TableName.PEOPLE, lambda person: formatting.format_value(person["emails"])),
    ),
    ExportColumn(
        "Owner phones",
        "owner_person_id",
        Link(TableName.PEOPLE, lambda person: formatting.format_value(person["phones"])),
    ),
]


@cache
def list_export_columns(table_name: TableName) -> list[ExportColumn]:
    table = SYNCED_TABLES[table_name]
    omitted_names = {*SyncedRecord.model_fields, "erased_at"}
    names = [name for name in table.public_columns if name not in omitted_names]
    references = table.references | UNDECLARED_REFERENCES
    return [
        column
        for name in [*names, "created_at", "created_by_id", "id"]
        for column in build_columns(name, target_table=references.get(name))
    ]


def build_columns(name: str, *, target_table: TableName | None) -> list[ExportColumn]:
    heading = HEADINGS.get(name) or formatting.format_identifier(name.removesuffix("_id"))
    if target_table is None:
        return [ExportColumn(heading, name)]

    columns = []
    if target_table in NAME_FORMATTERS:
        link = Link(target_table, NAME_FORMATTERS[target_table])
        columns.append(ExportColumn(heading, name, link))
    if name == "owner_person_id":
        columns += OWNER_CONTACT_COLUMNS
    if target_table is not TableName.MEMBERS:
        columns.append(ExportColumn(f"{heading} ID", name))
    return columns

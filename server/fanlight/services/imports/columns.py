"""Assigns a field to each column, from its heading, its values and the caller's mapping."""

from collections.abc import Mapping
from itertools import islice

from fanlight.errors import InvalidInputError
from fanlight.limits import MAX_SHORT_TEXT_LENGTH
from fanlight.models.import_report import ImportColumn, ImportField
from fanlight.models.import_run import ImportTable
from fanlight.services.imports import choices
from fanlight.services.imports.headings import find_heading_field, list_available_fields
from fanlight.services.imports.sheets import SheetRow
from fanlight.services.imports.values import normalize_text, split_words

SAMPLE_VALUE_COUNT = 3
SAMPLE_ROW_COUNT = 1_000

NAME_FIELDS = {ImportField.FIRST_NAME, ImportField.LAST_NAME}
MULTI_COLUMN_FIELDS = {
    ImportField.ROLES,
    ImportField.PHONES,
    ImportField.EMAILS,
    ImportField.ADDRESS,
    ImportField.POSTCODE_DISTRICTS,
    ImportField.ADDRESS_LINE,
    ImportField.OWNER_EMAILS,
    ImportField.OWNER_PHONES,
    ImportField.NOTES,
    ImportField.IGNORE,
}

# "Type" can hold "Let" or "Detached", and "Position" can hold "Cash buyer" or a job title.
AMBIGUOUS_HEADINGS = {"type", "propertytype", "category", "categories", "department", "position"}
CHOICE_FIELDS: dict[ImportTable, dict[ImportField, Mapping[str, object]]] = {
    ImportTable.PEOPLE: {
        ImportField.ROLES: choices.ROLES,
        ImportField.BUYER_POSITION: choices.BUYER_POSITIONS,
    },
    ImportTable.PROPERTIES: {ImportField.KIND: choices.KINDS},
}


def build_columns(
    headings: list[str],
    rows: list[SheetRow],
    *,
    table: ImportTable,
    mapping: dict[int, ImportField],
) -> list[ImportColumn]:
    column_count = max([len(headings), *(len(row.cells) for row in rows)])
    validate_mapping(mapping, table=table, column_count=column_count)

    columns = []
    known_fields = {find_heading_field(heading, table=table) for heading in headings}
    assigned_fields = set(mapping.values())
    for index in range(column_count):
        heading = headings[index][:MAX_SHORT_TEXT_LENGTH] if index < len(headings) else ""
        sample_values = list_sample_values(rows, index=index)
        dependent_field = guess_dependent_field(heading, known_fields)
        field = dependent_field or guess_field(heading, sample_values, table=table)
        if field in assigned_fields - MULTI_COLUMN_FIELDS:
            field = ImportField.OTHER
        field = mapping.get(index, field)
        assigned_fields.add(field)
        columns.append(
            ImportColumn(index=index, heading=heading, field=field, sample_values=sample_values)
        )
    return columns


def validate_mapping(
    mapping: dict[int, ImportField], *, table: ImportTable, column_count: int
) -> None:
    for index, field in mapping.items():
        if not 0 <= index < column_count:
            raise InvalidInputError(f"mapping has index={index}, but column_count={column_count}")
        if field not in list_available_fields(table):
            raise InvalidInputError(f"mapping has field={field}, which is not a field of {table}")


def list_sample_values(rows: list[SheetRow], *, index: int) -> list[str]:
    values = (row.cells[index] for row in rows[:SAMPLE_ROW_COUNT] if index < len(row.cells))
    sample_values = islice(filter(None, values), SAMPLE_VALUE_COUNT)
    return [value[:MAX_SHORT_TEXT_LENGTH] for value in sample_values]


def guess_field(heading: str, sample_values: list[str], *, table: ImportTable) -> ImportField:
    if normalize_text(heading) in AMBIGUOUS_HEADINGS:
        words = {normalize_text(word) for value in sample_values for word in split_words(value)}
        for field, synonyms in CHOICE_FIELDS[table].items():
            if not words.isdisjoint(synonyms):
                return field
    return find_heading_field(heading, table=table) or ImportField.OTHER


def guess_dependent_field(
    heading: str, known_fields: set[ImportField | None]
) -> ImportField | None:
    """Return the field of a heading whose meaning depends on the file's other headings."""
    match normalize_text(heading):
        case "name" if known_fields & NAME_FIELDS == {ImportField.LAST_NAME}:
            return ImportField.FIRST_NAME
        # Google Contacts writes each address whole, and again in parts.
        case "address1formatted" if known_fields & NAME_FIELDS:
            return (
                ImportField.IGNORE if ImportField.ADDRESS in known_fields else ImportField.ADDRESS
            )
    return None

"""Builds a property's fields from a row."""

from functools import partial

from fanlight.limits import MAX_LONG_TEXT_LENGTH
from fanlight.models.field_types import get_current_time
from fanlight.models.import_report import ImportField, SkipCode, WarningCode
from fanlight.models.property import PropertyKind
from fanlight.services.imports import choices, values
from fanlight.services.imports.errors import UnusableRowError
from fanlight.services.imports.owners import OwnerIndex, read_owner_id
from fanlight.services.imports.prices import Price, RentPeriod, parse_price
from fanlight.services.imports.row_reader import RowReader
from fanlight.services.rows import Row
from fanlight.services.sync.rules import MARKETED_STATUSES

PRICE_FIELD_PERIODS = {
    ImportField.PRICE: None,
    ImportField.MONTHLY_RENT: RentPeriod.MONTH,
    ImportField.WEEKLY_RENT: RentPeriod.WEEK,
}
LET_PRICE_FIELDS = (ImportField.MONTHLY_RENT, ImportField.WEEKLY_RENT, ImportField.PRICE)


def read_property(reader: RowReader, *, owners: OwnerIndex) -> Row:
    address_line, postcode = read_location(reader)
    kind = read_kind(reader)
    price = read_price(reader, kind=kind)
    if price and price.is_rent:
        kind = PropertyKind.LET

    options = reader.source.options
    status = reader.read_choice(ImportField.STATUS, choices.STATUSES) or options.default_status
    listed_at = reader.read_timestamp(ImportField.LISTED_AT)
    if listed_at is None and status in MARKETED_STATUSES:
        listed_at = get_current_time()

    return {
        "address_line": address_line,
        "town": reader.read_value(ImportField.TOWN, str) or "",
        "postcode": postcode,
        "kind": kind or options.default_kind,
        "price": price.pence if price else 0,
        "bedrooms": reader.read_value(ImportField.BEDROOMS, values.parse_bedroom_count) or 0,
        "status": status,
        "listed_at": listed_at,
        "owner_person_id": read_owner_id(reader, owners),
        "description": read_long_text(reader, ImportField.DESCRIPTION),
        "access_notes": read_long_text(reader, ImportField.ACCESS_NOTES),
        "notes": reader.build_notes(),
    }


def read_location(reader: RowReader) -> tuple[str, str]:
    address_line = reader.read_address(ImportField.ADDRESS_LINE)
    postcode = reader.read_value(ImportField.POSTCODE, values.parse_postcode)
    if not postcode:
        address_line, postcode = values.split_trailing_postcode(address_line)
    if not address_line:
        raise UnusableRowError(SkipCode.MISSING_ADDRESS)
    if not postcode:
        raise UnusableRowError(SkipCode.MISSING_POSTCODE)
    return address_line, postcode


def read_kind(reader: RowReader) -> PropertyKind | None:
    """Read the kind column, or else a status that implies a kind, such as "Let agreed"."""
    kind = reader.read_choice(ImportField.KIND, choices.KINDS)
    status_cells = reader.list_cells(ImportField.STATUS)
    if kind is None and status_cells:
        return choices.KINDS.get(values.normalize_text(status_cells[0].text))
    return kind


def read_price(reader: RowReader, *, kind: PropertyKind | None) -> Price | None:
    """Return the first price that is not 0, which exporters write in the column that is unused."""
    fields = LET_PRICE_FIELDS if kind is PropertyKind.LET else tuple(PRICE_FIELD_PERIODS)
    selected_price = None
    for cell in reader.list_cells(*fields):
        default_period = PRICE_FIELD_PERIODS[cell.column.field]
        price = reader.parse_cell(cell, partial(parse_price, default_period=default_period))
        if price is None or price.pence == 0:
            continue
        if selected_price:
            reader.reject_cell(cell, WarningCode.EXTRA_VALUE)
        elif price.is_rent and kind is PropertyKind.SALE:
            reader.reject_cell(cell, WarningCode.RENT_ON_SALE)
        else:
            selected_price = price
        if price.has_detail:
            reader.keep_in_notes(cell)
    return selected_price


def read_long_text(reader: RowReader, field: ImportField) -> str | None:
    return reader.read_value(field, str, max_length=MAX_LONG_TEXT_LENGTH)

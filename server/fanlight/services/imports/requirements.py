"""Builds an applicant's requirements from a row."""

from fanlight.limits import MAX_POSTCODE_DISTRICTS
from fanlight.models.import_report import ImportField, WarningCode
from fanlight.models.property import PropertyKind
from fanlight.services.imports import choices, values
from fanlight.services.imports.prices import Price, parse_price
from fanlight.services.imports.row_reader import RowReader
from fanlight.services.rows import Row

# A smaller budget that states no rent period can be a rent, or a price in thousands.
MIN_CERTAIN_SALE_PENCE = 50_000 * 100
CRITERIA_FIELDS = (
    ImportField.MIN_PRICE,
    ImportField.MAX_PRICE,
    ImportField.MIN_BEDROOMS,
    ImportField.POSTCODE_DISTRICTS,
    ImportField.BUYER_POSITION,
)


def read_requirements(reader: RowReader) -> Row:
    min_price, max_price = read_budget(reader)
    district_cells = reader.split_cells(ImportField.POSTCODE_DISTRICTS, values.split_districts)
    return {
        "requirement_kind": read_requirement_kind(reader, budget=max_price or min_price),
        "min_price": min_price.pence if min_price else None,
        "max_price": max_price.pence if max_price else None,
        "min_bedrooms": reader.read_value(ImportField.MIN_BEDROOMS, values.parse_bedroom_count),
        "postcode_districts": reader.parse_cells(
            district_cells, values.parse_district, max_count=MAX_POSTCODE_DISTRICTS
        ),
        "buyer_position": reader.read_choice(ImportField.BUYER_POSITION, choices.BUYER_POSITIONS),
    }


def read_budget(reader: RowReader) -> tuple[Price | None, Price | None]:
    min_price = reader.read_value(ImportField.MIN_PRICE, parse_price)
    max_price = reader.read_value(ImportField.MAX_PRICE, parse_price)
    if min_price and max_price and min_price.pence > max_price.pence:
        for cell in reader.list_cells(ImportField.MIN_PRICE, ImportField.MAX_PRICE):
            reader.reject_cell(cell, WarningCode.REVERSED_PRICE_RANGE)
        return None, None
    return min_price, max_price


def read_requirement_kind(reader: RowReader, *, budget: Price | None) -> PropertyKind | None:
    # In an export, a blank kind means that the person has stopped looking.
    if ImportField.REQUIREMENT_KIND in reader.source.fields:
        return reader.read_choice(ImportField.REQUIREMENT_KIND, choices.KINDS)
    if budget and budget.is_rent:
        return PropertyKind.LET
    if budget and budget.pence >= MIN_CERTAIN_SALE_PENCE:
        return PropertyKind.SALE

    # The app neither shows nor matches requirements that have no kind.
    for cell in reader.list_cells(*CRITERIA_FIELDS):
        reader.keep_in_notes(cell)
    return None

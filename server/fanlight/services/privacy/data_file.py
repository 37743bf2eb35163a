"""Renders everything that an agency holds about a person as one HTML page."""

from uuid import UUID

from jinja2 import Environment, PackageLoader, StrictUndefined
from sqlmodel.ext.asyncio.session import AsyncSession

from fanlight.models.agency import Agency
from fanlight.models.field_types import get_current_time
from fanlight.models.synced import TableName
from fanlight.services.exports.cells import format_cell, load_linked_rows
from fanlight.services.exports.columns import MONEY_COLUMNS, ExportColumn, list_export_columns
from fanlight.services.exports.formatting import format_person_name, format_pounds, format_value
from fanlight.services.privacy.person_records import load_person_records
from fanlight.services.rows import Row
from fanlight.services.sync.batch import RowKey

SECTION_TITLES = {
    TableName.PEOPLE: "Contact details and requirements",
    TableName.PROPERTIES: "Properties owned",
    TableName.APPOINTMENTS: "Appointments",
    TableName.VIEWING_FEEDBACK: "Viewing feedback",
    TableName.DEALS: "Deals",
    TableName.STAGE_CHANGES: "Deal history",
    TableName.OFFERS: "Offers",
    TableName.ACTIVITIES: "Notes and calls",
    TableName.TASKS: "Tasks",
}

TEMPLATES = Environment(
    loader=PackageLoader("fanlight.services.privacy"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


async def render_data_file(session: AsyncSession, *, agency_id: UUID, person_id: UUID) -> str:
    records = await load_person_records(session, agency_id=agency_id, person_id=person_id)
    agency = await session.get_one(Agency, agency_id)

    sections = {}
    for table_name, rows in records.items():
        columns = list_disclosed_columns(table_name)
        linked_rows = await load_linked_rows(
            session, agency_id=agency_id, columns=columns, rows=rows
        )
        sections[SECTION_TITLES[table_name]] = [
            {column.heading: format_detail(row, column, linked_rows) for column in columns}
            for row in rows
        ]

    [person] = records[TableName.PEOPLE]
    return TEMPLATES.get_template("data_file.html").render(
        person_name=format_person_name(person),
        agency_name=agency.name,
        created_at=format_value(get_current_time()),
        sections=sections,
    )


def list_disclosed_columns(table_name: TableName) -> list[ExportColumn]:
    columns = filter(is_disclosed, list_export_columns(table_name))
    return [*columns, ExportColumn("Deleted at", "deleted_at")]


def is_disclosed(column: ExportColumn) -> bool:
    """Exclude ids, and references to people, which can name someone else."""
    if column.link:
        return column.link.table_name is not TableName.PEOPLE
    return column.name != "id" and not column.name.endswith(("_id", "_ids"))


def format_detail(row: Row, column: ExportColumn, linked_rows: dict[RowKey, Row]) -> str:
    if column.name in MONEY_COLUMNS and row[column.name] is not None:
        return f"£{format_pounds(row[column.name], thousands_separator=',')}"
    return format_cell(row, column, linked_rows)

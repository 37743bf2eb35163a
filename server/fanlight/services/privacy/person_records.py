"""Finds the records about one person. The data file and erasure cover the same records."""

from uuid import UUID

from sqlalchemy import select, text
from sqlmodel.ext.asyncio.session import AsyncSession

from fanlight.errors import NotFoundError
from fanlight.models.synced import TableName
from fanlight.services.rows import Row, get_table

DEAL_IDS = "SELECT id FROM deals WHERE agency_id = :agency_id AND applicant_id = :person_id"
APPOINTMENT_IDS = (
    "SELECT id FROM appointments WHERE agency_id = :agency_id AND :person_id = ANY(person_ids)"
)
CONDITIONS = {
    TableName.PEOPLE: "id = :person_id",
    TableName.PROPERTIES: "owner_person_id = :person_id",
    TableName.APPOINTMENTS: ":person_id = ANY(person_ids)",
    TableName.VIEWING_FEEDBACK: (
        f"person_id = :person_id OR (person_id IS NULL AND appointment_id IN ({APPOINTMENT_IDS}))"
    ),
    TableName.DEALS: "applicant_id = :person_id",
    TableName.STAGE_CHANGES: f"deal_id IN ({DEAL_IDS})",
    TableName.OFFERS: f"deal_id IN ({DEAL_IDS})",
    TableName.ACTIVITIES: (
        f"person_id = :person_id OR (person_id IS NULL AND deal_id IN ({DEAL_IDS}))"
    ),
    TableName.TASKS: (
        f"link_id = :person_id OR link_id IN ({DEAL_IDS}) OR link_id IN ({APPOINTMENT_IDS})"
    ),
}


async def load_person_records(
    session: AsyncSession, *, agency_id: UUID, person_id: UUID
) -> dict[TableName, list[Row]]:
    """Return the person and the records about them, deleted ones included, oldest first."""
    connection = await session.connection()
    records = {}
    for table_name, condition in CONDITIONS.items():
        table = get_table(table_name)
        statement = (
            select(table)
            .where(text(f"agency_id = :agency_id AND ({condition})"))
            .order_by(table.c.created_at)
        )
        parameters = {"agency_id": agency_id, "person_id": person_id}
        result = await connection.execute(statement, parameters)
        records[table_name] = [dict(row) for row in result.mappings()]
    if not records[TableName.PEOPLE]:
        raise NotFoundError(f"person_id={person_id} is not in agency_id={agency_id}")
    return records

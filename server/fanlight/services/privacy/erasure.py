from datetime import datetime
from uuid import UUID

from sqlmodel import col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanlight.errors import OpenDealError
from fanlight.models.deal import CLOSED_STAGES, Deal
from fanlight.models.field_types import get_current_time
from fanlight.models.property import Property
from fanlight.models.synced import TableName
from fanlight.services.members import lock_agency_as_admin
from fanlight.services.privacy.erased_values import ERASED_VALUES
from fanlight.services.privacy.owner_notes import remove_owner_lines
from fanlight.services.privacy.person_records import load_person_records
from fanlight.services.server_writes import update_rows


async def erase_person(
    session: AsyncSession, *, agency_id: UUID, author_id: UUID, person_id: UUID
) -> datetime:
    """Blank the person and the text about them. Return `erased_at`, which is set only once."""
    await lock_agency_as_admin(session, agency_id=agency_id, admin_id=author_id)
    records = await load_person_records(session, agency_id=agency_id, person_id=person_id)
    await check_no_open_deal(session, agency_id=agency_id, person_id=person_id)

    for owned_property in records[TableName.PROPERTIES]:
        owned_property["notes"] = remove_owner_lines(owned_property["notes"])

    [person] = records[TableName.PEOPLE]
    erased_at: datetime = person["erased_at"] or get_current_time()
    person_values = ERASED_VALUES[TableName.PEOPLE] | {"erased_at": erased_at}
    for table_name, values in (ERASED_VALUES | {TableName.PEOPLE: person_values}).items():
        # A record with nothing to blank gets a new version too, which stops text queued offline.
        await update_rows(
            session,
            agency_id=agency_id,
            author_id=author_id,
            table_name=table_name,
            rows=[row | values for row in records[table_name]],
        )
    return erased_at


async def check_no_open_deal(session: AsyncSession, *, agency_id: UUID, person_id: UUID) -> None:
    statement = (
        select(Deal.id)
        .join(Property)
        .where(
            Deal.agency_id == agency_id,
            ~col(Deal.deleted),
            col(Deal.stage).not_in(CLOSED_STAGES),
            or_(Deal.applicant_id == person_id, Property.owner_person_id == person_id),
        )
        .limit(1)
    )
    if deal_id := (await session.exec(statement)).first():
        raise OpenDealError(f"person_id={person_id} is a party to the open deal_id={deal_id}")

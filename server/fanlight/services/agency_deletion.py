"""A request only marks an agency, since deleting its rows can outlast the app's timeout."""

from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from fanlight.database import SessionFactory
from fanlight.gateways.photo_storage import PhotoStorage
from fanlight.models import metadata
from fanlight.models.agency import Agency
from fanlight.models.field_types import get_current_time
from fanlight.models.photo import Photo
from fanlight.services.photos import delete_photo_files


async def mark_agency_deleted(session: AsyncSession, *, agency_id: UUID) -> None:
    agency = await session.get_one(Agency, agency_id)
    agency.deleted_at = get_current_time()
    # Hyphens are removed from a submitted code, so none can match a UUID.
    agency.invite_code = str(agency_id)


async def purge_deleted_agencies(session_factory: SessionFactory, storage: PhotoStorage) -> None:
    statement = (
        select(Agency.id)
        .where(col(Agency.deleted_at).is_not(None))
        .with_for_update(skip_locked=True)
    )
    async with session_factory.begin() as session:
        for agency_id in await session.exec(statement):
            await purge_agency(session, storage, agency_id=agency_id)


async def purge_agency(session: AsyncSession, storage: PhotoStorage, *, agency_id: UUID) -> None:
    # The files go first, so that a run that fails leaves their paths for the next run.
    for path in await session.exec(select(Photo.path).where(Photo.agency_id == agency_id)):
        await delete_photo_files(storage, path=path)
    for table in reversed(metadata.sorted_tables):
        if "agency_id" in table.c:
            await session.exec(delete(table).where(table.c.agency_id == agency_id))
    await session.exec(delete(Agency).where(col(Agency.id) == agency_id))

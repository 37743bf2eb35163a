"""Writes the demo agency through the production services, so that it obeys their rules."""

import asyncio
from datetime import datetime
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.demo.activities import add_activities
from dev.demo.deals import add_deals
from dev.demo.diary import Diary
from dev.demo.fixtures import AGENCY_NAME, MEMBERS, PASSWORD
from dev.demo.history import DEVICE_ID, History
from dev.demo.people import add_people
from dev.demo.photos import add_photos
from dev.demo.properties import add_properties
from dev.demo.schedule import RandomScheduler, add_fixed_appointments
from dev.demo.tasks import add_tasks
from fanlight.config import Settings
from fanlight.database import open_transaction
from fanlight.gateways.photo_storage import DiskPhotoStorage
from fanlight.models.account import Account
from fanlight.models.field_types import get_current_time
from fanlight.services.accounts import create_account
from fanlight.services.agencies import add_member, create_agency
from fanlight.services.members import get_member
from fanlight.services.sync.push import process_changes


def prepare_demo_agency(settings: Settings) -> None:
    """Seed the demo agency if it is missing, and print its logins."""
    asyncio.run(seed_database(settings, now=get_current_time()))
    print(f"Test logins for {AGENCY_NAME} (password: {PASSWORD})")
    for member in MEMBERS:
        print(f"  {member.email:<20} {member.name}, {member.role}", flush=True)


async def seed_database(settings: Settings, *, now: datetime) -> None:
    """Use one transaction, so that an interrupted run leaves no records."""
    async with open_transaction(settings.database_url) as session:
        if not await has_demo_accounts(session):
            await seed_agency(session, settings, now=now)


async def has_demo_accounts(session: AsyncSession) -> bool:
    emails = [member.email for member in MEMBERS]
    statement = select(Account.id).where(col(Account.email).in_(emails))
    return (await session.exec(statement)).first() is not None


async def seed_agency(session: AsyncSession, settings: Settings, *, now: datetime) -> None:
    agency_id, member_ids = await create_members(session, bcrypt_rounds=settings.bcrypt_rounds)
    history = build_history(now=now, member_ids=member_ids)
    for author_id, changes in history.list_batches():
        results = await process_changes(
            session, agency_id=agency_id, author_id=author_id, device_id=DEVICE_ID, changes=changes
        )
        if errors := [result["error"] for result in results if result["error"]]:
            raise RuntimeError(f"demo changes to table={changes[0].table} failed: {errors}")
    storage = DiskPhotoStorage(settings.photo_directory)
    await add_photos(session, storage, agency_id=agency_id, member_ids=member_ids)


async def create_members(
    session: AsyncSession, *, bcrypt_rounds: int
) -> tuple[UUID, dict[str, UUID]]:
    """Return the id of the new agency, and its member ids by username."""
    accounts = [
        await create_account(
            session,
            email=member.email,
            password=PASSWORD,
            display_name=member.name,
            bcrypt_rounds=bcrypt_rounds,
        )
        for member in MEMBERS
    ]
    agency = await create_agency(session, account=accounts[0], name=AGENCY_NAME)
    member_ids = {}
    for fixture, account in zip(MEMBERS, accounts, strict=True):
        if account is not accounts[0]:
            await add_member(session, agency_id=agency.id, account=account, role=fixture.role)
        member = await get_member(session, agency_id=agency.id, member_id=account.id)
        member.phone = fixture.phone
        member_ids[fixture.username] = member.id
    await session.flush()
    return agency.id, member_ids


def build_history(*, now: datetime, member_ids: dict[str, UUID]) -> History:
    history = History(now=now, member_ids=member_ids)
    diary = Diary(history)
    applicants = add_people(history)
    # Fixed times are booked first, so that the other appointments fit around them.
    add_fixed_appointments(diary)
    add_properties(history, diary)
    add_deals(history, diary)
    RandomScheduler(history, diary, applicants).fill_diaries()
    add_activities(history, applicants)
    add_tasks(history)
    return history

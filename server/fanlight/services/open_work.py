"""The records that pass to a successor when a member leaves. All others keep the member's id."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, DateTime, Table, Uuid, bindparam
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import and_, col, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from fanlight.models.appointment import Appointment, AppointmentStatus
from fanlight.models.deal import CLOSED_STAGES, Deal
from fanlight.models.member import Member, OpenWorkCounts
from fanlight.models.person import Person
from fanlight.models.synced import TableName
from fanlight.models.task import Task
from fanlight.services.rows import get_table
from fanlight.services.sync.versions import reserve_timestamps


class AssignableTable(NamedTuple):
    table: Table
    member_column: str
    is_open: ColumnElement[bool]


ASSIGNABLE_TABLES = (
    AssignableTable(
        get_table(TableName.APPOINTMENTS),
        "assignee_id",
        and_(Appointment.status == AppointmentStatus.BOOKED, col(Appointment.ends_at) > func.now()),
    ),
    AssignableTable(
        get_table(TableName.DEALS), "assignee_id", col(Deal.stage).not_in(CLOSED_STAGES)
    ),
    AssignableTable(get_table(TableName.TASKS), "assignee_id", col(Task.done).is_(False)),
    AssignableTable(get_table(TableName.PEOPLE), "owner_id", col(Person.erased_at).is_(None)),
)


async def list_open_ids(
    session: AsyncSession, assignable: AssignableTable, *, member: Member
) -> list[UUID]:
    columns = assignable.table.c
    statement = select(columns.id).where(
        columns.agency_id == member.agency_id,
        columns[assignable.member_column] == member.id,
        columns.deleted.is_(False),
        assignable.is_open,
    )
    return list(await session.exec(statement))


async def count_open_work(session: AsyncSession, *, member: Member) -> OpenWorkCounts:
    counts = {
        assignable.table.name: len(await list_open_ids(session, assignable, member=member))
        for assignable in ASSIGNABLE_TABLES
    }
    return OpenWorkCounts.model_validate(counts)


async def reassign_open_work(
    session: AsyncSession, *, member: Member, successor_id: UUID, author_id: UUID
) -> None:
    """Assign the open records of `member` to `successor_id`. The caller holds the agency lock."""
    for assignable in ASSIGNABLE_TABLES:
        record_ids = await list_open_ids(session, assignable, member=member)
        if not record_ids:
            continue
        timestamps = await reserve_timestamps(
            session, agency_id=member.agency_id, record_count=len(record_ids)
        )
        versions = (
            func.unnest(
                bindparam("record_ids", record_ids, ARRAY(Uuid)),
                bindparam("timestamps", timestamps, ARRAY(DateTime(timezone=True))),
            )
            .table_valued("id", "updated_at")
            .render_derived()
        )
        table = assignable.table
        values = {
            assignable.member_column: successor_id,
            "updated_at": versions.c.updated_at,
            "updated_by_id": author_id,
            "updated_by_device_id": None,
        }
        if table.name == TableName.APPOINTMENTS:
            values["schedule_changed_at"] = None if successor_id == author_id else func.now()
        await session.exec(
            update(table)
            .where(table.c.agency_id == member.agency_id, table.c.id == versions.c.id)
            .values(values)
        )

"""The records that pass to a successor when a member leaves. All others keep the member's id."""

from datetime import datetime
from itertools import islice
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, DateTime, Table, Uuid, bindparam
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import and_, col, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from fanlight.models.appointment import Appointment, AppointmentStatus
from fanlight.models.deal import CLOSED_STAGES, Deal
from fanlight.models.member import Member, OpenRecords, OpenWork
from fanlight.models.person import Person
from fanlight.models.synced import TableName
from fanlight.models.task import Task
from fanlight.services.rows import get_table
from fanlight.services.sync.versions import reserve_timestamps

MAX_LISTED_RECORD_COUNT = 50


class AssignableTable(NamedTuple):
    table: Table
    member_column: str
    is_open: ColumnElement[bool]
    sort_key: ColumnElement[datetime] | ColumnElement[datetime | None]


ASSIGNABLE_TABLES = (
    AssignableTable(
        table=get_table(TableName.APPOINTMENTS),
        member_column="assignee_id",
        is_open=and_(
            Appointment.status == AppointmentStatus.BOOKED, col(Appointment.ends_at) > func.now()
        ),
        sort_key=col(Appointment.starts_at).asc(),
    ),
    AssignableTable(
        table=get_table(TableName.DEALS),
        member_column="assignee_id",
        is_open=col(Deal.stage).not_in(CLOSED_STAGES),
        sort_key=col(Deal.stage_entered_at).desc(),
    ),
    AssignableTable(
        table=get_table(TableName.TASKS),
        member_column="assignee_id",
        is_open=col(Task.done).is_(False),
        sort_key=col(Task.due_at).asc(),
    ),
    AssignableTable(
        table=get_table(TableName.PEOPLE),
        member_column="owner_id",
        is_open=col(Person.erased_at).is_(None),
        sort_key=col(Person.updated_at).desc(),
    ),
)


def select_open_ids(assignable: AssignableTable, *, member: Member) -> SelectOfScalar[UUID]:
    columns = assignable.table.c
    return select(columns.id).where(
        columns.agency_id == member.agency_id,
        columns[assignable.member_column] == member.id,
        columns.deleted.is_(False),
        assignable.is_open,
    )


async def get_open_records(
    session: AsyncSession, assignable: AssignableTable, *, member: Member
) -> OpenRecords:
    # The window counts the rows before the limit applies, so one scan gives both results.
    statement = (
        select_open_ids(assignable, member=member)
        .add_columns(func.count().over().label("open_count"))
        .order_by(assignable.sort_key)
        .limit(MAX_LISTED_RECORD_COUNT)
    )
    connection = await session.connection()
    rows = (await connection.execute(statement)).all()
    return OpenRecords(count=rows[0].open_count if rows else 0, first_ids=[row.id for row in rows])


async def get_open_work(session: AsyncSession, *, member: Member) -> OpenWork:
    records_by_table = {
        assignable.table.name: await get_open_records(session, assignable, member=member)
        for assignable in ASSIGNABLE_TABLES
    }
    return OpenWork.model_validate(records_by_table)


async def reassign_open_work(
    session: AsyncSession, *, member: Member, successor_id: UUID, author_id: UUID
) -> None:
    """Assign the open records of `member` to `successor_id`. The caller holds the agency lock."""
    open_ids_per_table = [
        list(await session.exec(select_open_ids(assignable, member=member)))
        for assignable in ASSIGNABLE_TABLES
    ]
    # With one range, a large handover sends `sync:required` instead of an event per record.
    reserved_timestamps = iter(
        await reserve_timestamps(
            session, agency_id=member.agency_id, record_count=sum(map(len, open_ids_per_table))
        )
    )
    for assignable, record_ids in zip(ASSIGNABLE_TABLES, open_ids_per_table, strict=True):
        timestamps = list(islice(reserved_timestamps, len(record_ids)))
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

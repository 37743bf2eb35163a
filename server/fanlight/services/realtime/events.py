"""The messages that a socket receives, as JSON."""

from psycopg import AsyncConnection

from fanlight.models.synced import TableName
from fanlight.services.realtime.notifications import ChangedRange
from fanlight.services.sync.pull import build_range_query

READY_MESSAGE = '{"event":"ready"}'
PONG_MESSAGE = '{"event":"pong"}'
SYNC_REQUIRED_MESSAGE = '{"event":"sync:required"}'
MAX_EVENTS_PER_RANGE = 100


def build_events_statement() -> str:
    limit = MAX_EVENTS_PER_RANGE + 1
    events = " UNION ALL ".join(
        f"""SELECT updated_at, json_build_object(
                'event', 'record:changed', 'table', '{table_name}', 'record', record
            )::text AS event
            FROM ({build_range_query(table_name, upper_bound="%(until)s")} LIMIT {limit}) AS record
        """
        for table_name in TableName
    )
    return f"SELECT event FROM ({events}) AS events ORDER BY updated_at LIMIT {limit}"


EVENTS_STATEMENT = build_events_statement()


async def read_range_messages(
    connection: AsyncConnection, changed_range: ChangedRange
) -> list[str]:
    """Return a `record:changed` per record in version order, or `sync:required` for too many."""
    cursor = await connection.execute(EVENTS_STATEMENT, dict(changed_range), prepare=True)
    events = [event for (event,) in await cursor.fetchall()]
    return events if len(events) <= MAX_EVENTS_PER_RANGE else [SYNC_REQUIRED_MESSAGE]

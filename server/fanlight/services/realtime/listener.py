"""Relays PostgreSQL notifications to the sockets of this worker."""

import asyncio
import logging
from uuid import UUID

import psycopg
from psycopg import sql

from fanlight.database import SessionFactory
from fanlight.services.auth_sessions import filter_revoked_ids
from fanlight.services.realtime.hub import RealtimeHub
from fanlight.services.realtime.notifications import ChangedRange, Channel
from fanlight.services.sync.pull import read_change_events

logger = logging.getLogger(__name__)

MAX_EVENTS_PER_RANGE = 100
RECONNECT_DELAY_SECONDS = 1
KEEPALIVE_IDLE_SECONDS = 30
SYNC_REQUIRED_MESSAGE = '{"event":"sync:required"}'


async def run_listener(
    *, database_url: str, session_factory: SessionFactory, hub: RealtimeHub
) -> None:
    """Relay notifications until cancelled, and reconnect after any failure."""
    while True:
        try:
            await relay_notifications(database_url, session_factory, hub)
        except Exception as error:
            logger.warning("Realtime listener failed with %s; reconnecting", type(error).__name__)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def relay_notifications(
    database_url: str, session_factory: SessionFactory, hub: RealtimeHub
) -> None:
    async with await psycopg.AsyncConnection.connect(
        database_url, autocommit=True, keepalives_idle=KEEPALIVE_IDLE_SECONDS
    ) as connection:
        for channel in Channel:
            await connection.execute(sql.SQL("LISTEN {}").format(sql.Identifier(channel)))
        await recover_missed_notifications(session_factory, hub)

        async for notification in connection.notifies():
            match Channel(notification.channel):
                case Channel.RECORDS_CHANGED:
                    changed_range = ChangedRange.model_validate_json(notification.payload)
                    await relay_changed_range(changed_range, session_factory, hub)
                case Channel.SYNC_REQUIRED:
                    hub.send_to_room(UUID(notification.payload), SYNC_REQUIRED_MESSAGE)
                case Channel.AUTH_SESSION_REVOKED:
                    hub.disconnect_auth_session(UUID(notification.payload))


async def recover_missed_notifications(session_factory: SessionFactory, hub: RealtimeHub) -> None:
    """PostgreSQL does not keep the notifications that were sent while nothing was listening."""
    hub.send_to_all(SYNC_REQUIRED_MESSAGE)
    async with session_factory() as session:
        revoked_ids = await filter_revoked_ids(
            session, auth_session_ids=hub.list_auth_session_ids()
        )
    for auth_session_id in revoked_ids:
        hub.disconnect_auth_session(auth_session_id)


async def relay_changed_range(
    changed_range: ChangedRange, session_factory: SessionFactory, hub: RealtimeHub
) -> None:
    if not hub.has_room(changed_range.agency_id):
        return
    async with session_factory() as session:
        events = await read_change_events(session, changed_range, limit=MAX_EVENTS_PER_RANGE + 1)
        messages = events if len(events) <= MAX_EVENTS_PER_RANGE else [SYNC_REQUIRED_MESSAGE]
        for message in messages:
            hub.send_to_room(changed_range.agency_id, message)

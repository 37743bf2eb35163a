"""Relays PostgreSQL notifications to the sockets of this worker."""

import asyncio
import logging
from uuid import UUID

from psycopg import AsyncConnection, Notify, sql

from fanlight.database import CONNECTION_PARAMETERS, SessionFactory
from fanlight.services.auth_sessions import filter_revoked_ids
from fanlight.services.realtime.events import SYNC_REQUIRED_MESSAGE, read_range_messages
from fanlight.services.realtime.hub import RealtimeHub
from fanlight.services.realtime.notifications import ChangedRange, Channel

logger = logging.getLogger(__name__)

APPLICATION_NAME = "fanlight_listener"
RECONNECT_DELAY_SECONDS = 1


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
    async with await AsyncConnection.connect(
        database_url, autocommit=True, application_name=APPLICATION_NAME, **CONNECTION_PARAMETERS
    ) as connection:
        for channel in Channel:
            await connection.execute(sql.SQL("LISTEN {}").format(sql.Identifier(channel)))
        await recover_missed_notifications(session_factory, hub)

        while True:
            # Records are read on this connection, so that a busy pool cannot delay them.
            # `notifies` locks it until the generator ends; psycopg keeps what arrives meanwhile.
            notifications = [item async for item in connection.notifies(stop_after=1)]
            for notification in notifications:
                await relay_notification(connection, notification, hub)


async def recover_missed_notifications(session_factory: SessionFactory, hub: RealtimeHub) -> None:
    """PostgreSQL does not keep the notifications that were sent while nothing was listening."""
    hub.send_to_all(SYNC_REQUIRED_MESSAGE)
    async with session_factory() as session:
        revoked_ids = await filter_revoked_ids(
            session, auth_session_ids=hub.list_auth_session_ids()
        )
    for auth_session_id in revoked_ids:
        hub.disconnect_auth_session(auth_session_id)


async def relay_notification(
    connection: AsyncConnection, notification: Notify, hub: RealtimeHub
) -> None:
    match Channel(notification.channel):
        case Channel.RECORDS_CHANGED:
            changed_range = ChangedRange.model_validate_json(notification.payload)
            if hub.has_room(changed_range.agency_id):
                for message in await read_range_messages(connection, changed_range):
                    hub.send_to_room(changed_range.agency_id, message)
        case Channel.SYNC_REQUIRED:
            hub.send_to_room(UUID(notification.payload), SYNC_REQUIRED_MESSAGE)
        case Channel.AUTH_SESSION_REVOKED:
            hub.disconnect_auth_session(UUID(notification.payload))

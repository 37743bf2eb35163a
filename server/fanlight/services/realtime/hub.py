"""The sockets of one worker, in one room per agency."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

MAX_QUEUED_MESSAGES = 1_000


class Subscriber:
    def __init__(self, auth_session_id: UUID) -> None:
        self.auth_session_id = auth_session_id
        self.messages: asyncio.Queue[str] = asyncio.Queue(MAX_QUEUED_MESSAGES)
        self.disconnect_requested = asyncio.Event()

    def enqueue_message(self, message: str) -> None:
        """Queue `message`, or disconnect a slow consumer, which then catches up with `/sync`."""
        if self.disconnect_requested.is_set():
            return
        try:
            self.messages.put_nowait(message)
        except asyncio.QueueFull:
            self.disconnect_requested.set()


def get_room_name(agency_id: UUID) -> str:
    return f"agency:{agency_id}"


class RealtimeHub:
    def __init__(self) -> None:
        self._rooms: dict[str, set[Subscriber]] = {}

    @contextmanager
    def join_room(self, *, agency_id: UUID, auth_session_id: UUID) -> Iterator[Subscriber]:
        room_name = get_room_name(agency_id)
        room = self._rooms.setdefault(room_name, set())
        subscriber = Subscriber(auth_session_id)
        room.add(subscriber)
        try:
            yield subscriber
        finally:
            room.remove(subscriber)
            if not room:
                del self._rooms[room_name]

    def has_room(self, agency_id: UUID) -> bool:
        return get_room_name(agency_id) in self._rooms

    def send_to_room(self, agency_id: UUID, message: str) -> None:
        for subscriber in self._rooms.get(get_room_name(agency_id), ()):
            subscriber.enqueue_message(message)

    def send_to_all(self, message: str) -> None:
        for subscriber in self._iterate_subscribers():
            subscriber.enqueue_message(message)

    def disconnect_auth_session(self, auth_session_id: UUID) -> None:
        for subscriber in self._iterate_subscribers():
            if subscriber.auth_session_id == auth_session_id:
                subscriber.disconnect_requested.set()

    def list_auth_session_ids(self) -> set[UUID]:
        return {subscriber.auth_session_id for subscriber in self._iterate_subscribers()}

    def _iterate_subscribers(self) -> Iterator[Subscriber]:
        for room in self._rooms.values():
            yield from room

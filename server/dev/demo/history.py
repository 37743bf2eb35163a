"""Collects back-dated changes. A `day` is an offset from today, counted in business days."""

from collections import Counter, defaultdict
from datetime import date, datetime, time, timedelta
from random import Random
from uuid import UUID, uuid5

from pydantic_core import to_jsonable_python

from fanlight.models.field_types import UK_TIME_ZONE
from fanlight.models.sync import Change, Operation
from fanlight.models.synced import TableName
from fanlight.services.rows import Row

RANDOM_SEED = 1767
ID_NAMESPACE = UUID("7d1c3a52-0f0b-4c0e-9a57-5b6f1c2e8d44")
DEVICE_ID = uuid5(ID_NAMESPACE, "device")
ISO_SUNDAY = 7
HOLIDAY_MONTH_DAYS = ((12, 25), (12, 26), (1, 1))


def build_record_id(key: str) -> UUID:
    """Derive an id from a unique key, such as a person's name or a property's address."""
    return uuid5(ID_NAMESPACE, key)


def is_business_day(candidate: date) -> bool:
    is_holiday = (candidate.month, candidate.day) in HOLIDAY_MONTH_DAYS
    return candidate.isoweekday() != ISO_SUNDAY and not is_holiday


class History:
    def __init__(self, *, now: datetime, member_ids: dict[str, UUID]) -> None:
        self.now = now
        self.random = Random(RANDOM_SEED)
        self.comments_by_address: defaultdict[str, set[str]] = defaultdict(set)
        self._member_ids = member_ids
        self._write_counts: Counter[str] = Counter()
        self._batches: defaultdict[tuple[int, int, str], list[Change]] = defaultdict(list)

    def get_time(self, day: int, local_time: str) -> datetime:
        """Return `local_time` on `day`. Day 0 is today, even if that is not a business day."""
        local_date = self.now.astimezone(UK_TIME_ZONE).date()
        step = timedelta(days=1 if day > 0 else -1)
        for _ in range(abs(day)):
            local_date += step
            while not is_business_day(local_date):
                local_date += step
        return datetime.combine(local_date, time.fromisoformat(local_time), UK_TIME_ZONE)

    def choose_time(self, day: int) -> datetime:
        """Return a random time from 09:00 to 16:00 on `day`."""
        return self.get_time(day, "09:00") + timedelta(minutes=self.random.randrange(7 * 60))

    def write_record(
        self, table: TableName, key: str, fields: Row, *, author: str, at: datetime
    ) -> None:
        """Insert the record on the first call with `key`, and update it on later calls.

        The server makes the `author` of an insert its assignee or owner.
        """
        version = self._write_counts[key]
        self._write_counts[key] += 1
        change = Change(
            id=build_record_id(f"{key}/change/{version}"),
            table=table,
            record_id=build_record_id(key),
            op=Operation.UPDATE if version else Operation.INSERT,
            payload=to_jsonable_python(fields),
            created_at=at,
        )
        self._batches[list(TableName).index(table), version, author].append(change)

    def list_batches(self) -> list[tuple[UUID, list[Change]]]:
        """Return `(author_id, changes)` with referenced tables and earlier versions first.

        Chronological order would need a batch for almost every change, as authors alternate.
        """
        return [
            (self._member_ids[author], changes)
            for (_, _, author), changes in sorted(self._batches.items())
        ]

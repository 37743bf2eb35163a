"""The in-memory state that the changes of one request read and write."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from fanlight.models.field_types import get_current_time
from fanlight.models.member import MemberRole
from fanlight.models.synced import TableName
from fanlight.services.rows import Row
from fanlight.services.sync.versions import build_creation_metadata

RowKey = tuple[TableName, UUID]


@dataclass(frozen=True)
class RecordWrite:
    """One change, merged into its record. Rules may adjust `row` before it is staged."""

    change_id: UUID
    table_name: TableName
    record_id: UUID
    # As submitted. Only the fields that `row` takes from it are validated.
    payload: Row
    previous_row: Row | None
    row: Row
    # The change's `created_at`, capped at the server's time.
    occurred_at: datetime

    def has_changed(self, column: str) -> bool:
        return self.previous_row is None or self.previous_row[column] != self.row[column]


class ChangeBatch:
    def __init__(
        self,
        *,
        agency_id: UUID,
        author_id: UUID,
        device_id: UUID,
        loaded_rows: dict[RowKey, Row],
        timestamps: list[datetime],
    ) -> None:
        self.agency_id = agency_id
        self.author_id = author_id
        self.device_id = device_id
        self.received_at = get_current_time()
        self.staged_rows: dict[RowKey, Row] = {}
        self._rows = loaded_rows
        # The rows that the open group has replaced, with None for a row that it inserted.
        self._undo_log: dict[RowKey, Row | None] = {}
        self._timestamps = iter(timestamps)

    @property
    def author(self) -> Row:
        return self._rows[TableName.MEMBERS, self.author_id]

    @property
    def is_author_admin(self) -> bool:
        return self.author["role"] is MemberRole.ADMIN

    def get_row(self, table_name: TableName, record_id: UUID) -> Row:
        return self._rows[table_name, record_id]

    def find_row(self, table_name: TableName, record_id: UUID) -> Row | None:
        return self._rows.get((table_name, record_id))

    def list_rows(self, table_name: TableName) -> list[Row]:
        return [row for (row_table, _), row in self._rows.items() if row_table is table_name]

    def is_conflict(self, row: Row, *, base_updated_at: datetime | None) -> bool:
        is_stale: bool = base_updated_at is None or row["updated_at"] > base_updated_at
        # A device's second offline edit has the same base as its first, and is not a conflict.
        is_own_version: bool = row["updated_by_device_id"] == self.device_id
        return is_stale and not is_own_version

    @contextmanager
    def begin_group(self) -> Iterator[None]:
        """Keep the rows that the block stages, or discard all of them if it raises."""
        self._undo_log = {}
        try:
            yield
        except Exception:
            self._roll_back_group()
            raise
        for key in self._undo_log:
            self.staged_rows[key] = self._rows[key]

    def stage_insert(
        self, table_name: TableName, *, record_id: UUID, fields: Row, created_at: datetime
    ) -> None:
        metadata = build_creation_metadata(
            agency_id=self.agency_id,
            record_id=record_id,
            author_id=self.author_id,
            created_at=created_at,
            updated_at=next(self._timestamps),
        )
        self._stage_row(table_name, metadata | fields)

    def stage_update(self, table_name: TableName, *, row: Row) -> None:
        metadata = {"updated_at": next(self._timestamps), "updated_by_id": self.author_id}
        self._stage_row(table_name, row | metadata)

    def _stage_row(self, table_name: TableName, row: Row) -> None:
        row["updated_by_device_id"] = self.device_id
        key = (table_name, row["id"])
        self._undo_log.setdefault(key, self._rows.get(key))
        self._rows[key] = row

    def _roll_back_group(self) -> None:
        for key, previous_row in self._undo_log.items():
            if previous_row is None:
                del self._rows[key]
            else:
                self._rows[key] = previous_row

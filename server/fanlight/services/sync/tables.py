"""What the sync protocol knows about each table."""

from dataclasses import dataclass
from functools import cached_property

from fanlight.models.activity import ActivityFields, ActivityRecord
from fanlight.models.appointment import AppointmentFields, AppointmentRecord
from fanlight.models.deal import DealFields, DealRecord
from fanlight.models.member import MemberFields, MemberRecord
from fanlight.models.offer import OfferFields, OfferRecord
from fanlight.models.person import PersonFields, PersonRecord
from fanlight.models.photo import PhotoFields, PhotoRecord
from fanlight.models.property import PropertyFields, PropertyRecord
from fanlight.models.stage_change import StageChangeRecord
from fanlight.models.sync import Operation
from fanlight.models.synced import SyncedFields, SyncedRecord, SyncedRow, TableName
from fanlight.models.task import LINK_TABLES, TaskFields, TaskRecord
from fanlight.models.viewing_feedback import ViewingFeedbackFields, ViewingFeedbackRecord
from fanlight.services.rows import get_table

METADATA_COLUMNS = frozenset(SyncedRow.model_fields) - frozenset(SyncedFields.model_fields)


@dataclass(frozen=True)
class SyncedTable:
    name: TableName
    fields_model: type[SyncedFields]
    record_model: type[SyncedRecord]
    operations: tuple[Operation, ...] = tuple(Operation)
    # Columns that the rules set. A payload may contain them, and they are not merged from it.
    derived_columns: tuple[str, ...] = ()
    # The table in which an update can also write a history row, whose id is the change's id.
    history_table: TableName | None = None
    # Columns that other routes write without the agency lock, so a loaded value can be stale.
    unlocked_columns: tuple[str, ...] = ()

    @cached_property
    def public_columns(self) -> tuple[str, ...]:
        return tuple(self.record_model.model_fields)

    @cached_property
    def accepted_columns(self) -> frozenset[str]:
        """The payload keys that do not cause a rejection."""
        return METADATA_COLUMNS.union(self.fields_model.model_fields, self.derived_columns)

    @cached_property
    def references(self) -> dict[str, TableName]:
        """The target table of each foreign key column."""
        return {
            foreign_key.parent.name: TableName(foreign_key.column.table.name)
            for foreign_key in get_table(self.name).foreign_keys
            if foreign_key.parent.name != "agency_id"
        }

    @cached_property
    def reference_targets(self) -> dict[str, list[TableName]]:
        """The tables in which each column's ids can be, with or without a foreign key."""
        return {
            **{column: [target_table] for column, target_table in self.references.items()},
            "person_ids": [TableName.PEOPLE],
            # An update can change `link_id` and omit `link_type`.
            "link_id": list(LINK_TABLES.values()),
        }


SYNCED_TABLES = {
    table.name: table
    for table in (
        SyncedTable(
            TableName.MEMBERS,
            MemberFields,
            MemberRecord,
            operations=(Operation.UPDATE,),
            unlocked_columns=("push_token",),
        ),
        SyncedTable(TableName.PEOPLE, PersonFields, PersonRecord, derived_columns=("erased_at",)),
        SyncedTable(
            TableName.PROPERTIES,
            PropertyFields,
            PropertyRecord,
            derived_columns=("listed_at",),
            history_table=TableName.ACTIVITIES,
        ),
        SyncedTable(
            TableName.PHOTOS,
            PhotoFields,
            PhotoRecord,
            operations=(Operation.UPDATE, Operation.DELETE),
        ),
        SyncedTable(TableName.APPOINTMENTS, AppointmentFields, AppointmentRecord),
        SyncedTable(
            TableName.DEALS,
            DealFields,
            DealRecord,
            derived_columns=("kind", "stage_entered_at"),
            history_table=TableName.STAGE_CHANGES,
        ),
        SyncedTable(TableName.STAGE_CHANGES, SyncedFields, StageChangeRecord, operations=()),
        SyncedTable(TableName.TASKS, TaskFields, TaskRecord),
        SyncedTable(
            TableName.ACTIVITIES,
            ActivityFields,
            ActivityRecord,
            derived_columns=("from_price", "to_price"),
        ),
        SyncedTable(TableName.VIEWING_FEEDBACK, ViewingFeedbackFields, ViewingFeedbackRecord),
        SyncedTable(TableName.OFFERS, OfferFields, OfferRecord, derived_columns=("decided_by_id",)),
    )
}

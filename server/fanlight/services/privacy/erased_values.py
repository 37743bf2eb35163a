"""The value that erasure writes to each personal column."""

from fanlight.models.person import PersonFields
from fanlight.models.synced import TableName
from fanlight.services.rows import Row

RETAINED_PERSON_FIELDS = ("owner_id", "deleted")

ERASED_VALUES: dict[TableName, Row] = {
    # Derived from the model, so that a new field is erased by default.
    TableName.PEOPLE: {
        name: field.get_default(call_default_factory=True)
        for name, field in PersonFields.model_fields.items()
        if name not in RETAINED_PERSON_FIELDS
    },
    TableName.PROPERTIES: {"access_notes": None},
    TableName.APPOINTMENTS: {"notes": None, "lost_reason": None},
    TableName.DEALS: {"fall_through_reason": None},
    TableName.OFFERS: {"conditions": None, "buyer_position": None},
    TableName.ACTIVITIES: {"body": None},
    TableName.VIEWING_FEEDBACK: {"vendor_comment": None, "private_note": None},
    # A task without a title would fail validation on its next edit.
    TableName.TASKS: {"title": "Task for an erased contact"},
}

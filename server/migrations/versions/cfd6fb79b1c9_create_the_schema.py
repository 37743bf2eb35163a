"""Create the schema"""

import sqlalchemy as sa
import sqlmodel.sql.sqltypes
from alembic import op
from sqlalchemy.dialects import postgresql

revision: str = "cfd6fb79b1c9"
down_revision: str | None = None


def upgrade() -> None:
    op.create_table(
        "agencies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("invite_code", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("last_change_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("invite_code"),
    )
    op.create_table(
        "attempts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "sign_in",
                "confirm_password",
                "join_agency",
                "request_reset",
                "confirm_reset",
                "send_invitation",
                name="attemptaction",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("client_ip", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_attempts_client_ip"), "attempts", ["client_ip"], unique=False)
    op.create_index(op.f("ix_attempts_email"), "attempts", ["email"], unique=False)
    op.create_table(
        "database_state",
        sa.Column("epoch", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("epoch"),
    )
    op.create_table(
        "accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("password_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("display_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("agency_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["agency_id"],
            ["agencies.id"],
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("email"),
    )
    op.create_table(
        "import_runs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "table_name",
            sa.Enum("people", "properties", name="importtable", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("file_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "running",
                "completed",
                "interrupted",
                "undone",
                name="importstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("row_count", sa.Integer(), nullable=False),
        sa.Column("processed_count", sa.Integer(), nullable=False),
        sa.Column("added_count", sa.Integer(), nullable=False),
        sa.Column("duplicate_count", sa.Integer(), nullable=False),
        sa.Column("skipped_count", sa.Integer(), nullable=False),
        sa.Column("warning_count", sa.Integer(), nullable=False),
        sa.Column("removed_count", sa.Integer(), nullable=False),
        sa.Column("agency_id", sa.Uuid(), nullable=False),
        sa.Column("heartbeat_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["agency_id"],
            ["agencies.id"],
        ),
        sa.PrimaryKeyConstraint("id", "agency_id"),
    )
    op.create_index(op.f("ix_import_runs_agency_id"), "import_runs", ["agency_id"], unique=False)
    op.create_table(
        "members",
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("agency_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("updated_by_id", sa.Uuid(), nullable=False),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("updated_by_device_id", sa.Uuid(), nullable=True),
        sa.Column("display_name", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=False),
        sa.Column("phone", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("notify_appointments", sa.Boolean(), nullable=False),
        sa.Column("notify_assignments", sa.Boolean(), nullable=False),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "admin", "negotiator", "valuer", name="memberrole", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("push_token", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.ForeignKeyConstraint(
            ["agency_id"],
            ["agencies.id"],
        ),
        sa.PrimaryKeyConstraint("agency_id", "id"),
    )
    op.create_index(
        "ix_members_agency_id_updated_at", "members", ["agency_id", "updated_at"], unique=False
    )
    op.create_table(
        "processed_changes",
        sa.Column("agency_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "applied", "conflict", "rejected", name="changestatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("error_code", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("error_detail", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.PrimaryKeyConstraint("agency_id", "id"),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=True),
        sa.Column("device_name", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("last_seen_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column(
            "revocation_reason",
            sa.Enum(
                "signed_out",
                "password_changed",
                "device_revoked",
                "member_removed",
                name="revocationreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_auth_sessions_account_id"), "auth_sessions", ["account_id"], unique=False
    )
    op.create_table(
        "password_reset_codes",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["account_id"], ["accounts.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("account_id"),
    )
    op.create_table(
        "people",
        sa.Column("import_id", sa.Uuid(), nullable=True),
        sa.Column("imported_version", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("agency_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("updated_by_id", sa.Uuid(), nullable=False),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("updated_by_device_id", sa.Uuid(), nullable=True),
        sa.Column("first_name", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=False),
        sa.Column("last_name", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=False),
        sa.Column(
            "roles",
            postgresql.ARRAY(
                sa.Enum(
                    "applicant",
                    "vendor",
                    "landlord",
                    "tenant",
                    "solicitor",
                    "other",
                    name="personrole",
                    native_enum=False,
                    length=32,
                )
            ),
            nullable=False,
        ),
        sa.Column("phones", postgresql.ARRAY(sa.String()), nullable=False),
        sa.Column("emails", postgresql.ARRAY(sa.String()), nullable=False),
        sa.Column("address", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("postcode", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("notes", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "requirement_kind",
            sa.Enum("sale", "let", name="propertykind", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("min_price", sa.BigInteger(), nullable=True),
        sa.Column("max_price", sa.BigInteger(), nullable=True),
        sa.Column("min_bedrooms", sa.Integer(), nullable=True),
        sa.Column("postcode_districts", postgresql.ARRAY(sa.String()), nullable=False),
        sa.Column(
            "buyer_position",
            sa.Enum(
                "cash_buyer",
                "first_time_buyer",
                "nothing_to_sell",
                "sale_agreed",
                "on_the_market",
                "not_on_the_market",
                name="buyerposition",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "marketing_consent",
            sa.Enum(
                "not_asked",
                "given",
                "refused",
                name="marketingconsent",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("marketing_consent_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("erased_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["agency_id", "owner_id"],
            ["members.agency_id", "members.id"],
        ),
        sa.ForeignKeyConstraint(
            ["agency_id"],
            ["agencies.id"],
        ),
        sa.PrimaryKeyConstraint("agency_id", "id"),
    )
    op.create_index(
        "ix_people_agency_id_updated_at", "people", ["agency_id", "updated_at"], unique=False
    )
    op.create_table(
        "tasks",
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("agency_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("updated_by_id", sa.Uuid(), nullable=False),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("updated_by_device_id", sa.Uuid(), nullable=True),
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=False),
        sa.Column("due_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("done", sa.Boolean(), nullable=False),
        sa.Column("done_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("assignee_id", sa.Uuid(), nullable=False),
        sa.Column(
            "link_type",
            sa.Enum(
                "person",
                "property",
                "appointment",
                "deal",
                name="linktype",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("link_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["agency_id", "assignee_id"],
            ["members.agency_id", "members.id"],
        ),
        sa.ForeignKeyConstraint(
            ["agency_id"],
            ["agencies.id"],
        ),
        sa.PrimaryKeyConstraint("agency_id", "id"),
    )
    op.create_index(
        "ix_tasks_agency_id_updated_at", "tasks", ["agency_id", "updated_at"], unique=False
    )
    op.create_table(
        "properties",
        sa.Column("import_id", sa.Uuid(), nullable=True),
        sa.Column("imported_version", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("agency_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("updated_by_id", sa.Uuid(), nullable=False),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("updated_by_device_id", sa.Uuid(), nullable=True),
        sa.Column("address_line", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=False),
        sa.Column("town", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=False),
        sa.Column("postcode", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("sale", "let", name="propertykind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("price", sa.BigInteger(), nullable=False),
        sa.Column("bedrooms", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "available",
                "under_offer",
                "sold_let",
                "withdrawn",
                name="propertystatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("owner_person_id", sa.Uuid(), nullable=True),
        sa.Column("description", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("notes", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("access_notes", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("listed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["agency_id", "owner_person_id"],
            ["people.agency_id", "people.id"],
        ),
        sa.ForeignKeyConstraint(
            ["agency_id"],
            ["agencies.id"],
        ),
        sa.PrimaryKeyConstraint("agency_id", "id"),
    )
    op.create_index(
        "ix_properties_agency_id_updated_at",
        "properties",
        ["agency_id", "updated_at"],
        unique=False,
    )
    op.create_table(
        "appointments",
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("agency_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("updated_by_id", sa.Uuid(), nullable=False),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("updated_by_device_id", sa.Uuid(), nullable=True),
        sa.Column(
            "type",
            sa.Enum(
                "viewing",
                "valuation",
                "inspection",
                "meeting",
                "other",
                name="appointmenttype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("starts_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("ends_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=True),
        sa.Column("person_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "booked",
                "attended",
                "cancelled",
                "no_show",
                name="appointmentstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("notes", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("suggested_price", sa.BigInteger(), nullable=True),
        sa.Column(
            "valuation_outcome",
            sa.Enum("instructed", "lost", name="valuationoutcome", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("lost_reason", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("status_device_id", sa.Uuid(), nullable=True),
        sa.Column("schedule_changed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["agency_id", "assignee_id"],
            ["members.agency_id", "members.id"],
        ),
        sa.ForeignKeyConstraint(
            ["agency_id", "property_id"],
            ["properties.agency_id", "properties.id"],
        ),
        sa.ForeignKeyConstraint(
            ["agency_id"],
            ["agencies.id"],
        ),
        sa.PrimaryKeyConstraint("agency_id", "id"),
    )
    op.create_index(
        "ix_appointments_agency_id_updated_at",
        "appointments",
        ["agency_id", "updated_at"],
        unique=False,
    )
    op.create_index("ix_appointments_starts_at", "appointments", ["starts_at"], unique=False)
    op.create_table(
        "deals",
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("agency_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("updated_by_id", sa.Uuid(), nullable=False),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("updated_by_device_id", sa.Uuid(), nullable=True),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("applicant_id", sa.Uuid(), nullable=False),
        sa.Column(
            "stage",
            sa.Enum(
                "enquiry",
                "viewing",
                "offer",
                "accepted",
                "progressing",
                "completed",
                "fallen_through",
                name="dealstage",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("value", sa.BigInteger(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=False),
        sa.Column("fall_through_reason", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum("sale", "let", name="propertykind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("stage_entered_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["agency_id", "applicant_id"],
            ["people.agency_id", "people.id"],
        ),
        sa.ForeignKeyConstraint(
            ["agency_id", "assignee_id"],
            ["members.agency_id", "members.id"],
        ),
        sa.ForeignKeyConstraint(
            ["agency_id", "property_id"],
            ["properties.agency_id", "properties.id"],
        ),
        sa.ForeignKeyConstraint(
            ["agency_id"],
            ["agencies.id"],
        ),
        sa.PrimaryKeyConstraint("agency_id", "id"),
    )
    op.create_index(
        "ix_deals_agency_id_updated_at", "deals", ["agency_id", "updated_at"], unique=False
    )
    op.create_table(
        "photos",
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("agency_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("updated_by_id", sa.Uuid(), nullable=False),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("updated_by_device_id", sa.Uuid(), nullable=True),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("path", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.ForeignKeyConstraint(
            ["agency_id", "property_id"],
            ["properties.agency_id", "properties.id"],
        ),
        sa.ForeignKeyConstraint(
            ["agency_id"],
            ["agencies.id"],
        ),
        sa.PrimaryKeyConstraint("agency_id", "id"),
    )
    op.create_index(
        "ix_photos_agency_id_updated_at", "photos", ["agency_id", "updated_at"], unique=False
    )
    op.create_index(op.f("ix_photos_property_id"), "photos", ["property_id"], unique=False)
    op.create_table(
        "activities",
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("agency_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("updated_by_id", sa.Uuid(), nullable=False),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("updated_by_device_id", sa.Uuid(), nullable=True),
        sa.Column(
            "type",
            sa.Enum(
                "note", "call", "price_change", name="activitytype", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("person_id", sa.Uuid(), nullable=True),
        sa.Column("property_id", sa.Uuid(), nullable=True),
        sa.Column("deal_id", sa.Uuid(), nullable=True),
        sa.Column("body", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column(
            "call_outcome",
            sa.Enum(
                "spoke",
                "left_message",
                "no_answer",
                "wrong_number",
                name="calloutcome",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("from_price", sa.BigInteger(), nullable=True),
        sa.Column("to_price", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(
            ["agency_id", "deal_id"],
            ["deals.agency_id", "deals.id"],
        ),
        sa.ForeignKeyConstraint(
            ["agency_id", "person_id"],
            ["people.agency_id", "people.id"],
        ),
        sa.ForeignKeyConstraint(
            ["agency_id", "property_id"],
            ["properties.agency_id", "properties.id"],
        ),
        sa.ForeignKeyConstraint(
            ["agency_id"],
            ["agencies.id"],
        ),
        sa.PrimaryKeyConstraint("agency_id", "id"),
    )
    op.create_index(
        "ix_activities_agency_id_updated_at",
        "activities",
        ["agency_id", "updated_at"],
        unique=False,
    )
    op.create_table(
        "known_schedules",
        sa.Column("agency_id", sa.Uuid(), nullable=False),
        sa.Column("appointment_id", sa.Uuid(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=False),
        sa.Column("starts_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("schedule_changed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["agency_id", "appointment_id"],
            ["appointments.agency_id", "appointments.id"],
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("agency_id", "appointment_id", "assignee_id"),
    )
    op.create_table(
        "offers",
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("agency_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("updated_by_id", sa.Uuid(), nullable=False),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("updated_by_device_id", sa.Uuid(), nullable=True),
        sa.Column("deal_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("conditions", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column(
            "buyer_position",
            sa.Enum(
                "cash_buyer",
                "first_time_buyer",
                "nothing_to_sell",
                "sale_agreed",
                "on_the_market",
                "not_on_the_market",
                name="buyerposition",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "accepted",
                "rejected",
                "withdrawn",
                name="offerstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("decided_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("applicant_confirmed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("owner_confirmed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("decided_by_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["agency_id", "deal_id"],
            ["deals.agency_id", "deals.id"],
        ),
        sa.ForeignKeyConstraint(
            ["agency_id"],
            ["agencies.id"],
        ),
        sa.PrimaryKeyConstraint("agency_id", "id"),
    )
    op.create_index(
        "ix_offers_agency_id_updated_at", "offers", ["agency_id", "updated_at"], unique=False
    )
    op.create_table(
        "stage_changes",
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("agency_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("updated_by_id", sa.Uuid(), nullable=False),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("updated_by_device_id", sa.Uuid(), nullable=True),
        sa.Column("deal_id", sa.Uuid(), nullable=False),
        sa.Column(
            "from_stage",
            sa.Enum(
                "enquiry",
                "viewing",
                "offer",
                "accepted",
                "progressing",
                "completed",
                "fallen_through",
                name="dealstage",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "to_stage",
            sa.Enum(
                "enquiry",
                "viewing",
                "offer",
                "accepted",
                "progressing",
                "completed",
                "fallen_through",
                name="dealstage",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("by_id", sa.Uuid(), nullable=False),
        sa.Column("at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["agency_id", "by_id"],
            ["members.agency_id", "members.id"],
        ),
        sa.ForeignKeyConstraint(
            ["agency_id", "deal_id"],
            ["deals.agency_id", "deals.id"],
        ),
        sa.ForeignKeyConstraint(
            ["agency_id"],
            ["agencies.id"],
        ),
        sa.PrimaryKeyConstraint("agency_id", "id"),
    )
    op.create_index(
        "ix_stage_changes_agency_id_updated_at",
        "stage_changes",
        ["agency_id", "updated_at"],
        unique=False,
    )
    op.create_table(
        "viewing_feedback",
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("agency_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("updated_by_id", sa.Uuid(), nullable=False),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("updated_by_device_id", sa.Uuid(), nullable=True),
        sa.Column("appointment_id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=True),
        sa.Column("person_id", sa.Uuid(), nullable=True),
        sa.Column(
            "interest",
            sa.Enum(
                "not_interested",
                "thinking",
                "keen",
                "will_offer",
                name="interestlevel",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "price_opinion",
            sa.Enum(
                "too_high",
                "about_right",
                "good_value",
                name="priceopinion",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("vendor_comment", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("private_note", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("vendor_told_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["agency_id", "appointment_id"],
            ["appointments.agency_id", "appointments.id"],
        ),
        sa.ForeignKeyConstraint(
            ["agency_id", "person_id"],
            ["people.agency_id", "people.id"],
        ),
        sa.ForeignKeyConstraint(
            ["agency_id", "property_id"],
            ["properties.agency_id", "properties.id"],
        ),
        sa.ForeignKeyConstraint(
            ["agency_id"],
            ["agencies.id"],
        ),
        sa.PrimaryKeyConstraint("agency_id", "id"),
    )
    op.create_index(
        "ix_viewing_feedback_agency_id_updated_at",
        "viewing_feedback",
        ["agency_id", "updated_at"],
        unique=False,
    )
    op.execute("INSERT INTO database_state (epoch) VALUES (gen_random_uuid())")


def downgrade() -> None:
    op.drop_index("ix_viewing_feedback_agency_id_updated_at", table_name="viewing_feedback")
    op.drop_table("viewing_feedback")
    op.drop_index("ix_stage_changes_agency_id_updated_at", table_name="stage_changes")
    op.drop_table("stage_changes")
    op.drop_index("ix_offers_agency_id_updated_at", table_name="offers")
    op.drop_table("offers")
    op.drop_table("known_schedules")
    op.drop_index("ix_activities_agency_id_updated_at", table_name="activities")
    op.drop_table("activities")
    op.drop_index(op.f("ix_photos_property_id"), table_name="photos")
    op.drop_index("ix_photos_agency_id_updated_at", table_name="photos")
    op.drop_table("photos")
    op.drop_index("ix_deals_agency_id_updated_at", table_name="deals")
    op.drop_table("deals")
    op.drop_index("ix_appointments_starts_at", table_name="appointments")
    op.drop_index("ix_appointments_agency_id_updated_at", table_name="appointments")
    op.drop_table("appointments")
    op.drop_index("ix_properties_agency_id_updated_at", table_name="properties")
    op.drop_table("properties")
    op.drop_index("ix_tasks_agency_id_updated_at", table_name="tasks")
    op.drop_table("tasks")
    op.drop_index("ix_people_agency_id_updated_at", table_name="people")
    op.drop_table("people")
    op.drop_table("password_reset_codes")
    op.drop_index(op.f("ix_auth_sessions_account_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_table("processed_changes")
    op.drop_index("ix_members_agency_id_updated_at", table_name="members")
    op.drop_table("members")
    op.drop_index(op.f("ix_import_runs_agency_id"), table_name="import_runs")
    op.drop_table("import_runs")
    op.drop_table("accounts")
    op.drop_table("database_state")
    op.drop_index(op.f("ix_attempts_email"), table_name="attempts")
    op.drop_index(op.f("ix_attempts_client_ip"), table_name="attempts")
    op.drop_table("attempts")
    op.drop_table("agencies")

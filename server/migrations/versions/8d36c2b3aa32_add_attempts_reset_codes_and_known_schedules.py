"""Add attempts, reset codes and known schedules"""

import sqlalchemy as sa
import sqlmodel.sql.sqltypes
from alembic import op

revision: str = "8d36c2b3aa32"
down_revision: str | None = "b0c954f0fc8e"


def upgrade() -> None:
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
        "password_reset_codes",
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["account_id"], ["accounts.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("account_id"),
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
    op.create_index("ix_appointments_starts_at", "appointments", ["starts_at"], unique=False)
    op.alter_column("auth_sessions", "account_id", existing_type=sa.UUID(), nullable=True)


def downgrade() -> None:
    op.execute("DELETE FROM auth_sessions WHERE account_id IS NULL")
    op.alter_column("auth_sessions", "account_id", existing_type=sa.UUID(), nullable=False)
    op.drop_index("ix_appointments_starts_at", table_name="appointments")
    op.drop_table("known_schedules")
    op.drop_table("password_reset_codes")
    op.drop_index(op.f("ix_attempts_email"), table_name="attempts")
    op.drop_index(op.f("ix_attempts_client_ip"), table_name="attempts")
    op.drop_table("attempts")

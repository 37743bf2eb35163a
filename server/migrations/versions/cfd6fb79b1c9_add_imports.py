"""Add imports"""

import sqlalchemy as sa
import sqlmodel.sql.sqltypes
from alembic import op

revision: str = "cfd6fb79b1c9"
down_revision: str | None = "e93f9a47b9e7"


def upgrade() -> None:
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
    op.add_column("people", sa.Column("import_id", sa.Uuid(), nullable=True))
    op.add_column(
        "people", sa.Column("imported_version", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True)
    )
    op.add_column("properties", sa.Column("import_id", sa.Uuid(), nullable=True))
    op.add_column(
        "properties",
        sa.Column("imported_version", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
    )


def downgrade() -> None:
    op.drop_column("properties", "imported_version")
    op.drop_column("properties", "import_id")
    op.drop_column("people", "imported_version")
    op.drop_column("people", "import_id")
    op.drop_index(op.f("ix_import_runs_agency_id"), table_name="import_runs")
    op.drop_table("import_runs")

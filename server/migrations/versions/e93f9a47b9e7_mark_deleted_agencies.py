"""Mark deleted agencies"""

import sqlalchemy as sa
import sqlmodel.sql.sqltypes
from alembic import op

revision: str = "e93f9a47b9e7"
down_revision: str | None = "8d36c2b3aa32"


def upgrade() -> None:
    op.add_column(
        "agencies", sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True)
    )


def downgrade() -> None:
    op.drop_column("agencies", "deleted_at")

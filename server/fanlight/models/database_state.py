from uuid import UUID

from sqlmodel import Field, SQLModel


class DatabaseState(SQLModel, table=True):
    """A single row. `epoch` changes when an operator restores a backup."""

    __tablename__ = "database_state"

    epoch: UUID = Field(primary_key=True)

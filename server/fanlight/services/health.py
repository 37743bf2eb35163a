from sqlalchemy.exc import ProgrammingError
from sqlmodel.ext.asyncio.session import AsyncSession

from fanlight.errors import MigrationRequiredError
from fanlight.schema import list_outdated_revisions


async def check_schema_revision(session: AsyncSession) -> None:
    """Accept an unknown revision too: during an upgrade, old workers serve the new schema."""
    connection = await session.connection()
    try:
        result = await connection.exec_driver_sql("SELECT version_num FROM alembic_version")
    except ProgrammingError:
        raise MigrationRequiredError("the database has no schema") from None
    revision = result.scalar_one()
    if revision in list_outdated_revisions():
        raise MigrationRequiredError(f"revision={revision} is older than this server's schema")

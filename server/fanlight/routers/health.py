from fastapi import APIRouter
from sqlmodel import select

from fanlight.models.database_state import DatabaseState
from fanlight.routers.dependencies import DatabaseSession

router = APIRouter(tags=["health"])


@router.get("/health")
@router.head("/health", include_in_schema=False)
async def check_health(session: DatabaseSession) -> dict[str, str]:
    """Answer 200 if the database is reachable and migrated."""
    await session.exec(select(DatabaseState))
    return {"status": "ok"}

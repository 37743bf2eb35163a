from fastapi import APIRouter

from fanlight.routers.dependencies import DatabaseSession
from fanlight.services.health import check_schema_revision

router = APIRouter(tags=["health"])


@router.get("/health")
@router.head("/health", include_in_schema=False)
async def check_health(session: DatabaseSession) -> dict[str, str]:
    """Answer 200 if the database is reachable and migrated."""
    await check_schema_revision(session)
    return {"status": "ok"}

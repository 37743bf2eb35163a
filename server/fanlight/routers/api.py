from fastapi import APIRouter

from fanlight.models.sync import ErrorBody
from fanlight.routers import (
    agencies,
    auth,
    exports,
    health,
    imports,
    me,
    members,
    photos,
    privacy,
    realtime,
    sync,
)

api_router = APIRouter(responses={"4XX": {"model": ErrorBody}})
# Routes are tried in order, and most requests are syncs.
api_router.include_router(sync.router)
api_router.include_router(health.router)
api_router.include_router(auth.router)
api_router.include_router(me.router)
api_router.include_router(agencies.router)
api_router.include_router(members.router)
api_router.include_router(realtime.router)
api_router.include_router(photos.router)
api_router.include_router(imports.router)
api_router.include_router(exports.router)
api_router.include_router(privacy.router)

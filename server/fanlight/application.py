import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from fanlight.config import Settings
from fanlight.database import create_database_engine, create_session_factory
from fanlight.gateways import Gateways
from fanlight.request_logging import RequestLoggingMiddleware
from fanlight.routers.api import api_router
from fanlight.routers.body_limit import BodyLimitMiddleware
from fanlight.routers.cache_control import NoStoreMiddleware
from fanlight.routers.dependencies import Resources
from fanlight.routers.error_handlers import register_error_handlers
from fanlight.scheduler import create_scheduler
from fanlight.services.realtime.hub import RealtimeHub
from fanlight.services.realtime.listener import run_listener

API_TITLE = "Fanlight"
API_VERSION = "1.0.0"
GARBAGE_COLLECTION_THRESHOLD = 20_000


def tune_garbage_collector() -> None:
    # A full collection would otherwise pause the worker to scan every imported module.
    gc.freeze()
    # The default, 700 new objects, starts dozens of collections during one batch of changes.
    gc.set_threshold(GARBAGE_COLLECTION_THRESHOLD)


def create_app(settings: Settings, gateways: Gateways) -> FastAPI:
    engine = create_database_engine(settings.database_url)
    session_factory = create_session_factory(engine)
    hub = RealtimeHub()

    @asynccontextmanager
    async def run_background_work(_app: FastAPI) -> AsyncIterator[None]:
        listener = asyncio.create_task(
            run_listener(
                database_url=settings.database_url, session_factory=session_factory, hub=hub
            )
        )
        scheduler = create_scheduler(session_factory, gateways)
        scheduler.start()
        tune_garbage_collector()
        yield
        scheduler.shutdown()
        listener.cancel()
        with suppress(asyncio.CancelledError):
            await listener
        await engine.dispose()

    # The interactive documentation pages load scripts from a third party, so they are off.
    app = FastAPI(
        title=API_TITLE,
        version=API_VERSION,
        lifespan=run_background_work,
        docs_url=None,
        redoc_url=None,
    )
    app.state.resources = Resources(settings, gateways, session_factory, hub)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(GZipMiddleware, minimum_size=2_000, compresslevel=1)
    app.add_middleware(RequestLoggingMiddleware)
    register_error_handlers(app)
    app.include_router(api_router)
    return app

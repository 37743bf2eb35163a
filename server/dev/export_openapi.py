"""Writes `openapi.json` without a running server: `python -m dev.export_openapi`."""

import json

from fastapi import FastAPI

from dev.settings import SERVER_DIRECTORY
from fanlight.application import API_TITLE, API_VERSION
from fanlight.routers.api import api_router

if __name__ == "__main__":
    app = FastAPI(title=API_TITLE, version=API_VERSION)
    app.include_router(api_router)
    (SERVER_DIRECTORY / "openapi.json").write_text(json.dumps(app.openapi(), indent=2) + "\n")

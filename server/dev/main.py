"""The development entry point. It passes stand-ins to `create_app`."""

from fastapi.middleware.cors import CORSMiddleware

from dev.settings import DevSettings
from fanlight.application import create_app
from fanlight.gateways import Gateways
from fanlight.gateways.photo_storage import DiskPhotoStorage

settings = DevSettings()
app = create_app(settings, Gateways(photo_storage=DiskPhotoStorage(settings.photo_directory)))

# Metro serves the browser preview from another origin.
app.add_middleware(
    CORSMiddleware,
    allow_origins=["*"],
    allow_methods=["*"],
    allow_headers=["*"],
    expose_headers=["*"],
)

"""The production entry point: `uvicorn fanlight.main:app`."""

from fanlight.application import create_app
from fanlight.config import Settings
from fanlight.gateways import Gateways
from fanlight.gateways.photo_storage import DiskPhotoStorage

settings = Settings()
app = create_app(settings, Gateways(photo_storage=DiskPhotoStorage(settings.photo_directory)))

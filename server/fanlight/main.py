"""The production entry point: `uvicorn fanlight.main:app`."""

from fanlight.application import create_app
from fanlight.config import Settings
from fanlight.gateways import Gateways
from fanlight.gateways.mail import create_mail_gateway
from fanlight.gateways.photo_storage import DiskPhotoStorage
from fanlight.request_logging import configure_logging

configure_logging()
settings = Settings()
gateways = Gateways(
    photo_storage=DiskPhotoStorage(settings.photo_directory), mail=create_mail_gateway(settings)
)
app = create_app(settings, gateways)

"""The development entry point. It passes stand-ins to `create_app`."""

from fastapi.middleware.cors import CORSMiddleware

from dev.mail import InMemoryMailGateway, create_mail_router
from dev.settings import DevSettings
from fanlight.application import create_app
from fanlight.gateways import Gateways
from fanlight.gateways.photo_storage import DiskPhotoStorage

settings = DevSettings()
mail_gateway = InMemoryMailGateway()
gateways = Gateways(photo_storage=DiskPhotoStorage(settings.photo_directory), mail=mail_gateway)
app = create_app(settings, gateways)
app.include_router(create_mail_router(mail_gateway))

# Metro serves the browser preview from another origin.
app.add_middleware(
    CORSMiddleware,
    allow_origins=["*"],
    allow_methods=["*"],
    allow_headers=["*"],
    expose_headers=["*"],
)

from dataclasses import dataclass

from fanlight.gateways.mail import MailGateway
from fanlight.gateways.photo_storage import PhotoStorage


@dataclass(frozen=True)
class Gateways:
    """The external systems that an entry point passes to `create_app`."""

    photo_storage: PhotoStorage
    mail: MailGateway | None = None

from pathlib import Path

from pydantic import SecretStr

from fanlight.config import Settings

SERVER_DIRECTORY = Path(__file__).parents[1]


class DevSettings(Settings):
    """Adds the defaults that production must not have."""

    database_url: str = "postgresql:///fanlight_dev"
    jwt_secret: SecretStr = SecretStr("development-only-secret-of-32-bytes")
    photo_directory: Path = SERVER_DIRECTORY / "dev" / "photos"
    bcrypt_rounds: int = 4

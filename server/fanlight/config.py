from pathlib import Path

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The settings that migrations and operator commands need."""

    model_config = SettingsConfigDict(env_file=".env", extra="ignore", hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://")


class Settings(DatabaseSettings):
    jwt_secret: SecretStr = Field(min_length=32)
    photo_directory: Path
    bcrypt_rounds: int = Field(default=12, ge=10, le=16)

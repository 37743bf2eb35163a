from email.utils import parseaddr
from enum import StrEnum
from pathlib import Path
from typing import Self

from pydantic import Field, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class SmtpSecurity(StrEnum):
    STARTTLS = "starttls"
    TLS = "tls"
    NONE = "none"


class DatabaseSettings(BaseSettings):
    """The settings that migrations and operator commands need."""

    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    database_url: str = Field(pattern=r"^postgres(ql)?://")


class PasswordSettings(DatabaseSettings):
    bcrypt_rounds: int = Field(default=12, ge=10, le=16)


class Settings(PasswordSettings):
    jwt_secret: SecretStr = Field(min_length=32)
    photo_directory: Path

    smtp_host: str = ""
    smtp_port: int | None = Field(default=None, ge=1, le=65_535)
    smtp_security: SmtpSecurity = SmtpSecurity.STARTTLS
    smtp_sender: str = ""
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")

    @model_validator(mode="after")
    def validate_smtp_settings(self) -> Self:
        if bool(self.smtp_host) != bool(self.smtp_sender):
            raise ValueError("SMTP_HOST and SMTP_SENDER must be set together")
        if self.smtp_sender and "@" not in parseaddr(self.smtp_sender)[1]:
            raise ValueError("SMTP_SENDER must contain an e-mail address")
        if bool(self.smtp_username) != bool(self.smtp_password):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        return self

"""Settings read from environment variables."""

from pathlib import Path

from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings

MINIMUM_SECRET_KEY_LENGTH = 32


class DatabaseSettings(BaseSettings):
    """The settings of migrations and of commands that only use the database."""

    database_url: str = Field(pattern=r"^postgres(ql)?://")


class Settings(DatabaseSettings):
    """The settings of the HTTP server."""

    secret_key: SecretStr = Field(min_length=MINIMUM_SECRET_KEY_LENGTH)
    public_url: str = Field(default="http://localhost:8000", pattern=r"^https?://")
    smtp_url: str = Field(default="smtp://localhost:25", pattern=r"^smtps?://")
    mail_sender: str | None = None
    media_directory: Path = Path("media")

    @field_validator("public_url")
    @classmethod
    def remove_trailing_slash(cls, public_url: str) -> str:
        return public_url.rstrip("/")

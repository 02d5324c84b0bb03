"""Settings read from environment variables.

A field's description completes the sentence "Set NAME to", which start-up errors print.
"""

import re
from itertools import pairwise
from pathlib import Path
from typing import Annotated

from pydantic import AnyUrl, Field, HttpUrl, NameEmail, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MINIMUM_SECRET_KEY_LENGTH = 32
MINIMUM_SECRET_KEY_PATTERN_COUNT = 20
PLACEHOLDER_PATTERN = re.compile(
    "aislemark|change|development|example|insecure|password|production|secret", re.IGNORECASE
)


def count_patterns(text: str) -> int:
    """Counts the distinct pairs of differences between adjacent characters.

    32 random characters have about 29. Repetitions and sequences, such as "abcd", have few.
    """
    return len(set(pairwise(ord(second) - ord(first) for first, second in pairwise(text))))


class DatabaseSettings(BaseSettings):
    """The settings of migrations and of commands that only use the database."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(
        pattern=r"^postgres(ql)?://",
        description="a URL such as postgresql://user:password@localhost:5432/aislemark",
    )


class Settings(DatabaseSettings):
    """The settings of the HTTP server."""

    secret_key: SecretStr = Field(
        min_length=MINIMUM_SECRET_KEY_LENGTH,
        description=f"{MINIMUM_SECRET_KEY_LENGTH} or more random characters (openssl rand -hex 32)",
    )
    public_url: str = Field(
        default="http://localhost:8000",
        description="the address that phones use, such as https://audit.example.com",
    )
    smtp_url: str = Field(
        default="smtp://localhost:25",
        description="a URL such as smtp://user:password@mail.example.com:587, percent-encoded",
    )
    mail_sender: NameEmail | None = Field(
        default=None, description="an address such as 'Aislemark <audit@example.com>'"
    )
    media_directory: Path = Field(default=Path("media"), description="a writable directory")
    portal_directory: Path = Field(
        default=Path("build/portal"), description="the output of `npm run build:portal`"
    )
    webhook_allowed_hosts: Annotated[frozenset[str], NoDecode] = Field(
        default=frozenset(),
        description="the private hosts that webhooks may reach, separated by commas",
    )

    @field_validator("secret_key")
    @classmethod
    def check_secret_key_strength(cls, secret_key: SecretStr) -> SecretStr:
        """Placeholder words count for nothing, so the remainder must be strong by itself."""
        text = PLACEHOLDER_PATTERN.sub("", secret_key.get_secret_value())
        if len(text) < MINIMUM_SECRET_KEY_LENGTH:
            raise ValueError("secret_key is too short without its placeholder words")
        if count_patterns(text) < MINIMUM_SECRET_KEY_PATTERN_COUNT:
            raise ValueError("secret_key is a repetition or a sequence")
        return secret_key

    @field_validator("webhook_allowed_hosts", mode="before")
    @classmethod
    def split_hosts(cls, hosts: object) -> object:
        return hosts.lower().replace(",", " ").split() if isinstance(hosts, str) else hosts

    @field_validator("public_url")
    @classmethod
    def normalize_public_url(cls, public_url: str) -> str:
        return str(HttpUrl(public_url)).rstrip("/")

    @field_validator("smtp_url")
    @classmethod
    def normalize_smtp_url(cls, smtp_url: str) -> str:
        url = AnyUrl(smtp_url)
        if url.scheme not in ("smtp", "smtps") or not url.host:
            raise ValueError("smtp_url needs the scheme smtp or smtps, and a host")
        return str(url)

"""Configuration, read from environment variables of the same name in upper case."""

import re
from pathlib import Path
from typing import Literal

from pydantic import EmailStr, Field, HttpUrl, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_DISTINCT_SECRET_CHARACTERS = 10
PLACEHOLDER_PATTERN = re.compile("change.?me|example|password|secret|0123456789", re.IGNORECASE)


def is_weak_secret(secret: str) -> bool:
    is_periodic = secret in (secret * 2)[1:-1]
    return (
        len(secret) < MIN_SECRET_LENGTH
        or len(set(secret)) < MIN_DISTINCT_SECRET_CHARACTERS
        or is_periodic
        or PLACEHOLDER_PATTERN.search(secret) is not None
    )


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)


class Settings(DatabaseSettings):
    token_secret: SecretStr
    database_pool_size: int = Field(default=10, ge=1)
    storage_directory: Path = Path("storage")

    push_gateway_url: HttpUrl | None = None
    push_gateway_token: SecretStr | None = None
    sms_gateway_url: HttpUrl | None = None
    sms_gateway_token: SecretStr | None = None
    gateway_timeout_seconds: int = Field(default=10, ge=1)

    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    mail_from: EmailStr | None = None

    @field_validator("token_secret")
    @classmethod
    def reject_weak_secret(cls, secret: SecretStr) -> SecretStr:
        if is_weak_secret(secret.get_secret_value()):
            raise ValueError(
                f"TOKEN_SECRET must be {MIN_SECRET_LENGTH} or more random characters: "
                "generate one with `openssl rand -hex 32`"
            )
        return secret


class WorkerSettings(Settings):
    redis_url: str = Field(repr=False)
    worker_queue: str = "trialside"

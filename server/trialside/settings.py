"""Configuration, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import Literal

from pydantic import EmailStr, Field, HttpUrl, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)


class Settings(DatabaseSettings):
    token_secret: SecretStr = Field(min_length=32)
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


class WorkerSettings(Settings):
    redis_url: str = Field(repr=False)
    worker_queue: str = "trialside"

"""The production settings, with the defaults that only development may have."""

from pathlib import Path

from pydantic import SecretStr

from dev.databases import SERVER_DIRECTORY, get_database_name
from trialside.settings import WorkerSettings


class DevSettings(WorkerSettings):
    token_secret: SecretStr = SecretStr("development-only-7Kq2vX9mR4tB8nW3zL6cH5jF")
    redis_url: str = "redis://127.0.0.1:6379/0"
    storage_directory: Path = SERVER_DIRECTORY / "storage"
    dev_record_directory: Path = SERVER_DIRECTORY / "dev" / "records"


def load_dev_settings() -> DevSettings:
    settings = DevSettings()
    # One queue per database keeps apart the workers that share a Redis server.
    settings.worker_queue = get_database_name(settings.database_url)
    return settings

import os
import subprocess
import sys

import pytest
from pydantic import ValidationError

from dev.databases import SERVER_DIRECTORY
from trialside.settings import Settings

DATABASE_URL = "postgresql://trialside:database-passphrase@127.0.0.1/trialside"


def import_entry_point(**variables):
    environment = {name: value for name, value in os.environ.items() if name != "TOKEN_SECRET"}
    return subprocess.run(
        [sys.executable, "-c", "import trialside.main"],
        cwd=SERVER_DIRECTORY,
        env={**environment, "DATABASE_URL": DATABASE_URL, **variables},
        capture_output=True,
        text=True,
        check=False,
    )


@pytest.mark.parametrize(
    "secret",
    [
        "9fK2xQ7mW4zR8tB3",
        "a" * 63 + "b",
        "Trialside-2027!" * 3,
        "please-CHANGE-ME-before-deploying-this",
        "my-super-long-secret-key-for-production",
    ],
)
def test_weak_secret_is_refused(secret):
    with pytest.raises(ValidationError, match="openssl rand -hex 32"):
        Settings(database_url=DATABASE_URL, token_secret=secret)


def test_random_hexadecimal_secret_is_accepted():
    secret = "5d1e9a07c4b3f8622e7fa0c9d41b86e3707c2f5ab9e4d3186ac0f72b94e5d81c"

    settings = Settings(database_url=DATABASE_URL, token_secret=secret)

    assert settings.token_secret.get_secret_value() == secret


@pytest.mark.parametrize("variables", [{}, {"TOKEN_SECRET": "hunter2"}])
def test_api_does_not_start_and_names_the_setting_without_values(variables):
    result = import_entry_point(**variables)

    assert result.returncode == 1
    assert "token_secret" in result.stderr
    assert "hunter2" not in result.stderr
    assert "database-passphrase" not in result.stderr

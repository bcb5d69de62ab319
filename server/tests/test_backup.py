"""Runs the backup and restore commands exactly as docs/deployment.md gives them."""

import os
import re
import subprocess

import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from dev.databases import SERVER_DIRECTORY
from tests.support.documents import create_version
from tests.support.records import create_records, dump_tables
from trialside.models import metadata

DEPLOYMENT_GUIDE = SERVER_DIRECTORY.parent / "docs" / "deployment.md"


def run_documented_commands(heading, **variables):
    pattern = rf"^## {heading}$.*?^```sh\n(.*?)^```$"
    script = re.search(pattern, DEPLOYMENT_GUIDE.read_text(), re.MULTILINE | re.DOTALL).group(1)
    return subprocess.run(
        ["bash", "-euo", "pipefail", "-c", script],
        env=os.environ | {name: str(value) for name, value in variables.items()},
        capture_output=True,
        text=True,
        check=False,
    )


def read_files(directory):
    return {path.name: path.read_bytes() for path in directory.iterdir()}


@pytest.fixture
def populated_storage(settings, coordinator, study, participant, other_coordinator):
    ids = create_records(coordinator, study, participant, other_coordinator)
    create_version(coordinator, {"id": ids.document_id})
    return settings.storage_directory


@pytest.fixture
def back_up_and_restore(tmp_path, database_url, target_url, populated_storage):
    def run_both_sections():
        backup = run_documented_commands(
            "Backup",
            BACKUP_DIRECTORY=tmp_path,
            DATABASE_URL=database_url,
            STORAGE_DIRECTORY=populated_storage,
        )
        assert backup.returncode == 0, backup.stderr
        return run_documented_commands(
            "Restore",
            BACKUP_DIRECTORY=tmp_path,
            DATABASE_URL=target_url,
            STORAGE_DIRECTORY=tmp_path / "restored",
        )

    return run_both_sections


def test_restore_reproduces_rows_and_files(
    tmp_path, database, target, populated_storage, back_up_and_restore
):
    result = back_up_and_restore()

    assert result.returncode == 0, result.stderr
    table_names = [*metadata.tables, "alembic_version"]
    assert dump_tables(target, table_names) == dump_tables(database, table_names)
    assert len(read_files(populated_storage)) == 2
    assert read_files(tmp_path / "restored") == read_files(populated_storage)


def test_restore_reports_a_corrupt_file(populated_storage, back_up_and_restore):
    corrupt_file = next(populated_storage.iterdir())
    corrupt_file.write_bytes(b"corrupt")

    result = back_up_and_restore()

    assert result.returncode != 0
    assert corrupt_file.name in result.stdout


def test_restored_audit_trail_is_append_only(target, back_up_and_restore):
    back_up_and_restore()

    with pytest.raises(DBAPIError, match="append-only"):
        target.execute(text("DELETE FROM audit_events"))

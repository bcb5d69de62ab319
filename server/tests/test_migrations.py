import pytest
from alembic import command
from alembic.script import ScriptDirectory
from sqlalchemy import MetaData, inspect, select

from dev.databases import create_alembic_config, migrate_database
from tests.support.records import create_records

SCRIPTS = ScriptDirectory.from_config(create_alembic_config(database_url=""))
EARLIER_REVISIONS = [
    script.down_revision for script in SCRIPTS.walk_revisions() if script.down_revision
]


def reflect_tables(connection):
    metadata = MetaData()
    metadata.reflect(connection, only=lambda name, _: name != "alembic_version")
    return metadata.sorted_tables


def copy_rows(source, target, tables):
    """Copy the columns that tables have. Identity values are generated again."""
    has_documents = any(table.name == "documents" for table in tables)
    for table in tables:
        statement = select(*(column for column in table.columns if column.identity is None))
        if table.name == "notifications" and not has_documents:
            statement = statement.where(table.c.document_id.is_(None))
        for row in source.execute(statement).mappings():
            target.execute(table.insert(), dict(row))


def read_rows(connection, tables):
    return {
        table.name: connection.execute(select(table).order_by(*table.primary_key)).all()
        for table in tables
    }


@pytest.mark.parametrize("revision", EARLIER_REVISIONS)
def test_upgrade_keeps_the_rows_of_a_populated_database(
    revision, database, target, target_url, coordinator, study, participant, other_coordinator
):
    create_records(coordinator, study, participant, other_coordinator)
    migrate_database(target_url, revision)
    tables = reflect_tables(target)
    copy_rows(database, target, tables)
    expected = read_rows(target, tables)
    assert expected["visits"]

    migrate_database(target_url)

    assert read_rows(target, tables) == expected


def test_migrations_match_the_models(database_url):
    """command.check raises if autogenerate finds a difference."""
    command.check(create_alembic_config(database_url))


def test_downgrade_removes_every_table(target, target_url):
    migrate_database(target_url)

    command.downgrade(create_alembic_config(target_url), "base")

    assert inspect(target).get_table_names() == ["alembic_version"]

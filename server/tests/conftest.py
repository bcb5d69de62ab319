import os
from datetime import UTC, datetime

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import NullPool, create_engine, text

from dev.databases import create_temporary_database, migrate_database
from dev.fakes import create_fake_gateways
from tests.support import factories
from tests.support.accounts import create_account
from tests.support.clock import FakeClock
from trialside.app import create_api, create_context
from trialside.database import parse_database_url
from trialside.models import metadata
from trialside.settings import Settings

TOKEN_SECRET = "test-only-4Fh8sD2kP9wQ6xV3bN7mZ5rT1yG"


@pytest.fixture(scope="session")
def server_url():
    if not os.environ.get("DATABASE_URL"):
        pytest.exit("Set DATABASE_URL to a PostgreSQL server on which tests can create databases")
    return os.environ["DATABASE_URL"]


@pytest.fixture(scope="session")
def database_url(server_url):
    with create_temporary_database(server_url, prefix="trialside_test") as url:
        migrate_database(url)
        yield url


@pytest.fixture(scope="session")
def engine(database_url):
    engine = create_engine(parse_database_url(database_url), isolation_level="AUTOCOMMIT")
    yield engine
    engine.dispose()


@pytest.fixture
def database(engine):
    """A synchronous AUTOCOMMIT connection to the emptied database."""
    with engine.connect() as connection:
        connection.execute(text("ALTER TABLE audit_events DISABLE TRIGGER USER"))
        for table in reversed(metadata.sorted_tables):
            connection.execute(table.delete())
        connection.execute(text("ALTER TABLE audit_events ENABLE TRIGGER USER"))
        yield connection


@pytest.fixture
def target_url(server_url):
    """A second database, with no tables, to migrate or restore into."""
    with create_temporary_database(server_url, prefix="trialside_target") as url:
        yield url


@pytest.fixture
def target(target_url):
    url = parse_database_url(target_url)
    with create_engine(url, poolclass=NullPool, isolation_level="AUTOCOMMIT").connect() as target:
        yield target


@pytest.fixture
def clock():
    """Starts on Monday 1 March 2027 at 08:00 UTC and moves only when a test moves it."""
    return FakeClock(datetime(2027, 3, 1, 8, tzinfo=UTC))


@pytest.fixture
def settings(database_url, tmp_path):
    return Settings(
        database_url=database_url,
        token_secret=TOKEN_SECRET,
        storage_directory=tmp_path / "storage",
    )


@pytest.fixture
def gateways(tmp_path):
    return create_fake_gateways(tmp_path / "records")


@pytest.fixture(scope="session")
def api():
    """The routes, built once. All state is in the context, which each test replaces."""
    return create_api()


@pytest.fixture
def client(api, database, settings, gateways, clock):
    """An anonymous HTTP client."""
    api.state.context = create_context(settings, gateways, clock)
    with TestClient(api) as client:
        yield client


@pytest.fixture
def coordinator(client):
    return create_account(client, "coordinator", "Clara Voss")


@pytest.fixture
def study(coordinator):
    return factories.create_study(coordinator)


@pytest.fixture
def other_coordinator(client):
    """A coordinator who manages only a different study."""
    account = create_account(client, "coordinator", "Otto Brandt")
    factories.create_study(account, name="Other study")
    return account


@pytest.fixture
def new_participant(client):
    """A participant with no enrolment."""
    return create_account(client, "participant", "Noor Haddad")


@pytest.fixture
def participant(client, coordinator, study):
    """A participant enrolled in study; participant.enrolment is the coordinator's view."""
    account = create_account(client, "participant", "Mira Okafor")
    factories.enrol_participant(coordinator, study, account, participantNumber="H2-021")
    return account


@pytest.fixture
def other_participant(client, coordinator, study):
    account = create_account(client, "participant", "Jon Weber")
    factories.enrol_participant(coordinator, study, account, participantNumber="H2-022")
    return account


@pytest.fixture
def visit(coordinator, participant):
    return factories.create_visit(coordinator, participant)

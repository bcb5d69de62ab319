import pytest
from typer.testing import CliRunner

from tests.support.accounts import PASSWORD
from tests.support.factories import read_json
from trialside.__main__ import cli

EMAIL = "clara@example.org"


@pytest.fixture
def create_coordinator(client, database_url):
    def run_command(*, email=EMAIL, password=PASSWORD, url=database_url):
        return CliRunner(env={"DATABASE_URL": url}).invoke(
            cli,
            ["create-coordinator", "--email", email, "--display-name", "Clara Voss"],
            input=f"{password}\n{password}\n",
        )

    return run_command


def test_created_coordinator_can_sign_in(client, create_coordinator):
    create_coordinator()

    body = read_json(client.post("/auth/sign-in", json={"email": EMAIL, "password": PASSWORD}))
    assert body["user"]["role"] == "coordinator"


def test_existing_participant_is_not_promoted(new_participant, create_coordinator):
    result = create_coordinator(email=new_participant.email)

    assert result.exit_code == 1
    assert read_json(new_participant.get("/me"))["role"] == "participant"


def test_short_password_is_refused_with_the_limit(create_coordinator):
    result = create_coordinator(password="short")

    assert result.exit_code == 1
    assert "at least 10 characters" in result.output


def test_unmigrated_database_gets_the_command_to_run(create_coordinator, target_url):
    result = create_coordinator(url=target_url)

    assert result.exit_code == 1
    assert "alembic upgrade head" in result.output

"""Development commands: python -m dev --help"""

import asyncio
from datetime import timedelta

import psycopg
import typer
from sqlalchemy import make_url, update

from dev import databases
from dev.fakes import create_fake_gateways
from dev.seed import seed_if_empty
from dev.settings import load_dev_settings
from trialside import jobs
from trialside.clock import get_utc_now
from trialside.codes import normalize_code
from trialside.database import open_standalone_session
from trialside.enrolments.models import Enrolment

cli = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)


@cli.command()
def prepare(seed: bool = False) -> None:
    """Create the database if absent and migrate it. --seed adds demo data if it has no users."""
    settings = load_dev_settings()
    try:
        databases.create_database_if_absent(settings.database_url)
    except psycopg.OperationalError as error:
        raise SystemExit(
            f"Cannot connect to {make_url(settings.database_url)}: "
            "start PostgreSQL or correct DATABASE_URL."
        ) from error
    databases.migrate_database(settings.database_url)
    if seed:
        asyncio.run(seed_if_empty(settings))


@cli.command()
def drop_database() -> None:
    """Drop the database that DATABASE_URL names."""
    databases.drop_database(load_dev_settings().database_url)


@cli.command()
def run_jobs() -> None:
    """Record due reminders and drain the outbox once, without Redis."""
    settings = load_dev_settings()
    asyncio.run(jobs.run_jobs(settings, create_fake_gateways(settings.dev_record_directory)))


async def backdate_code(code: str) -> None:
    async with open_standalone_session(load_dev_settings().database_url) as db_session:
        enrolment_id = await db_session.scalar(
            update(Enrolment)
            .where(Enrolment.code == normalize_code(code))
            .values(code_expires_at=get_utc_now() - timedelta(minutes=1))
            .returning(Enrolment.id)
        )
        await db_session.commit()
    if enrolment_id is None:
        raise SystemExit(f"No enrolment with code={code}")


@cli.command()
def expire_code(code: str) -> None:
    """Move an enrolment code's expiry into the past."""
    asyncio.run(backdate_code(code))


if __name__ == "__main__":
    cli()

"""Development commands: python -m dev --help"""

import asyncio

import psycopg
import typer
from sqlalchemy import make_url

from dev import databases
from dev.fakes import create_fake_gateways
from dev.seed import seed_if_empty
from dev.settings import load_dev_settings
from trialside import jobs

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
def run_jobs() -> None:
    """Record due reminders and drain the outbox once, without Redis."""
    settings = load_dev_settings()
    asyncio.run(jobs.run_jobs(settings, create_fake_gateways(settings.dev_record_directory)))


if __name__ == "__main__":
    cli()

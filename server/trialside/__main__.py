"""Operator commands: python -m trialside --help"""

import asyncio
import json
from typing import Annotated

import typer
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError, ProgrammingError

from trialside.accounts.schemas import RegisterRequest
from trialside.accounts.service import create_user
from trialside.app import create_api
from trialside.clock import get_utc_now
from trialside.database import open_standalone_session
from trialside.errors import DomainError
from trialside.settings import DatabaseSettings

cli = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)


async def save_coordinator(request: RegisterRequest) -> None:
    async with open_standalone_session(DatabaseSettings().database_url) as db_session:
        await create_user(db_session, request=request, role="coordinator", now=get_utc_now())
        await db_session.commit()


@cli.command()
def create_coordinator(
    email: Annotated[str, typer.Option(prompt=True)],
    display_name: Annotated[str, typer.Option(prompt=True)],
    password: Annotated[str, typer.Option(prompt=True, hide_input=True, confirmation_prompt=True)],
) -> None:
    """Create a coordinator account, which can then create studies and invite colleagues."""
    try:
        request = RegisterRequest(email=email, display_name=display_name, password=password)
        asyncio.run(save_coordinator(request))
    except ValidationError as error:
        messages = (f"{item['loc'][0]}: {item['msg']}" for item in error.errors())
        raise SystemExit("\n".join(messages)) from error
    except DomainError as error:
        raise SystemExit(error.message) from error
    except OperationalError as error:
        raise SystemExit(f"Cannot connect to DATABASE_URL: {error.orig}") from error
    except ProgrammingError as error:
        raise SystemExit("The database is not migrated: run `alembic upgrade head`") from error
    typer.echo(f"Created coordinator {request.email}")


@cli.command()
def print_openapi() -> None:
    """Write the OpenAPI document to standard output."""
    typer.echo(json.dumps(create_api().openapi(), indent=2))


if __name__ == "__main__":
    cli()

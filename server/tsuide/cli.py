"""Administration commands: `python -m tsuide.cli --help`. They read only DATABASE_URL."""

import asyncio
from collections.abc import Awaitable, Callable
from pathlib import Path
from typing import Annotated, TypeVar

import typer
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncSession

from tsuide.auth.operators import create_operator_account, disable_operator_account
from tsuide.auth.schemas import SignUpRequest, normalize_email
from tsuide.clock import SystemClock
from tsuide.database import create_database_engine
from tsuide.errors import ApiError
from tsuide.places.geolonia import InvalidGeoloniaFileError, import_geolonia_towns
from tsuide.places.loading import load_bundled_gazetteer
from tsuide.settings import DatabaseSettings, load_settings
from tsuide.users.models import Locale

Result = TypeVar("Result")

cli = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)


def run_in_transaction(operation: Callable[[AsyncSession], Awaitable[Result]]) -> Result:
    """Commit `operation`, or exit with one line that says why it failed."""
    engine = create_database_engine(load_settings(DatabaseSettings))

    async def run_operation() -> Result:
        try:
            async with AsyncSession(engine) as session, session.begin():
                return await operation(session)
        finally:
            await engine.dispose()

    try:
        return asyncio.run(run_operation())
    except ApiError as error:
        raise SystemExit(error.message) from None
    except OperationalError:
        raise SystemExit("The database at DATABASE_URL is unreachable.") from None


@cli.command()
def create_operator(
    email: str,
    password: Annotated[str, typer.Option(prompt=True, confirmation_prompt=True, hide_input=True)],
    full_name: str | None = None,
    locale: Locale = Locale.JA,
) -> None:
    """Create an operator account. Omit --password to type it at a hidden prompt."""
    try:
        request = SignUpRequest(email=email, password=password, locale=locale)
    except ValidationError as error:
        problems = [f"{item['loc'][0]}: {item['msg']}" for item in error.errors()]
        raise SystemExit("; ".join(problems)) from None
    now = SystemClock().get_current_time()
    run_in_transaction(lambda session: create_operator_account(session, request, full_name, now))
    typer.echo(f"Created the operator {request.email}.")


@cli.command()
def disable_operator(email: str) -> None:
    """End an operator's sessions and refuse further sign-ins. Their tasks and decisions stay."""
    stored_email = str(normalize_email(email))
    now = SystemClock().get_current_time()
    run_in_transaction(lambda session: disable_operator_account(session, stored_email, now))
    typer.echo(f"Disabled the operator {stored_email}.")


@cli.command()
def load_gazetteer() -> None:
    """Load the bundled municipalities, stations and postal codes for place search."""
    run_in_transaction(load_bundled_gazetteer)
    typer.echo("Loaded the bundled gazetteer.")


@cli.command()
def import_geolonia(file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)]) -> None:
    """Import towns and chōme from Geolonia's latest.csv, plain or gzipped."""
    try:
        town_count = run_in_transaction(lambda session: import_geolonia_towns(session, file))
    except InvalidGeoloniaFileError as error:
        raise SystemExit(str(error)) from None
    typer.echo(f"Imported {town_count} towns.")


if __name__ == "__main__":
    cli()

"""`python -m dev` creates, migrates and seeds the database, then serves the API."""

import asyncio
import os
import shutil
from pathlib import Path

import typer
import uvicorn

from dev.application import create_dev_app, create_dev_resources
from dev.clock import FakeClock
from dev.database import (
    create_database_if_missing,
    drop_database,
    get_database_name,
    get_database_url,
)
from dev.gazetteer import load_gazetteer_if_missing
from tsuide.logs import configure_application_logs
from tsuide.migrations import migrate_database

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


def get_state_directory(database_url: str) -> Path:
    return Path(__file__).parent.parent / ".dev-state" / get_database_name(database_url)


@cli.callback(invoke_without_command=True)
def serve_api(context: typer.Context) -> None:
    if context.invoked_subcommand:
        return
    database_url = get_database_url()
    host = os.environ.get("DEV_HOST", "127.0.0.1")
    port = int(os.environ.get("PORT", "8000"))
    create_database_if_missing(database_url)
    migrate_database(database_url)
    asyncio.run(load_gazetteer_if_missing(database_url))
    resources = create_dev_resources(
        database_url, f"http://{host}:{port}", get_state_directory(database_url), FakeClock()
    )
    configure_application_logs()
    uvicorn.run(create_dev_app(resources), host=host, port=port, access_log=False)


@cli.command()
def reset_database() -> None:
    """Drop the database and the stored files. The next start creates and seeds them again."""
    database_url = get_database_url()
    drop_database(database_url)
    shutil.rmtree(get_state_directory(database_url), ignore_errors=True)


cli()

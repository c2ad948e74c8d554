"""`python -m dev` creates, migrates and seeds the database, then serves the API."""

import asyncio
import os
import shutil
from pathlib import Path
from typing import Annotated
from uuid import uuid4

import typer
import uvicorn

from dev.application import DevResources, create_dev_app, create_dev_resources
from dev.clock import FakeClock
from dev.database import (
    create_database_if_missing,
    drop_database,
    get_database_name,
    get_database_url,
    replace_database_name,
)
from dev.gazetteer import load_gazetteer_if_missing
from dev.seed.service import seed_database
from tsuide.logs import configure_application_logs
from tsuide.migrations import migrate_database

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


def get_state_directory(database_url: str) -> Path:
    return Path(__file__).parent.parent / ".dev-state" / get_database_name(database_url)


def delete_all_data(database_url: str) -> None:
    drop_database(database_url)
    shutil.rmtree(get_state_directory(database_url), ignore_errors=True)


async def prepare_data(resources: DevResources, *, has_sample_data: bool) -> None:
    await load_gazetteer_if_missing(resources.settings.database_url)
    await seed_database(resources, has_sample_data=has_sample_data)
    # The pooled connections belong to this event loop, and uvicorn starts another.
    await resources.engine.dispose()


def serve_api(database_url: str, *, has_sample_data: bool) -> None:
    host = os.environ.get("DEV_HOST", "127.0.0.1")
    port = int(os.environ.get("PORT", "8000"))
    configure_application_logs()
    create_database_if_missing(database_url)
    migrate_database(database_url)
    resources = create_dev_resources(
        database_url, f"http://{host}:{port}", get_state_directory(database_url), FakeClock()
    )
    asyncio.run(prepare_data(resources, has_sample_data=has_sample_data))
    uvicorn.run(create_dev_app(resources), host=host, port=port, access_log=False)


@cli.callback(invoke_without_command=True)
def main(
    context: typer.Context,
    sample_data: Annotated[bool, typer.Option(help="Seed tasks and workers too.")] = True,
    temporary: Annotated[
        bool, typer.Option(help="Use a new database and drop it on exit.")
    ] = False,
) -> None:
    if context.invoked_subcommand:
        return
    database_url = get_database_url()
    if temporary:
        database_url = replace_database_name(database_url, f"tsuide_temporary_{uuid4().hex}")
    try:
        serve_api(database_url, has_sample_data=sample_data)
    finally:
        if temporary:
            delete_all_data(database_url)


@cli.command()
def reset_database() -> None:
    """Drop the database and the stored files. The next start creates and seeds them again."""
    delete_all_data(get_database_url())


cli()

"""The development application: the real API with stand-ins and the /dev routes."""

from dataclasses import dataclass
from pathlib import Path

from pydantic import SecretStr
from starlette.applications import Starlette
from starlette.middleware import Middleware
from starlette.middleware.cors import CORSMiddleware
from starlette.routing import Mount

from dev.clock import FakeClock
from dev.inbox import InMemoryMailer
from dev.inbox import router as inbox_router
from dev.router import router as dev_router
from dev.storage import LocalObjectStorage, create_storage_app
from tsuide.application import create_app, run_background_services
from tsuide.database import create_database_engine
from tsuide.middleware import SERVER_TIME_HEADER
from tsuide.resources import Resources
from tsuide.settings import Settings

DEV_TOKEN_SECRET = "development-only-token-secret-0123456789"
STORAGE_PATH = "/dev/storage"


@dataclass(frozen=True)
class DevResources(Resources):
    clock: FakeClock
    storage: LocalObjectStorage
    mailer: InMemoryMailer


def create_dev_resources(
    database_url: str, public_url: str, state_directory: Path, clock: FakeClock
) -> DevResources:
    settings = Settings(
        database_url=database_url,
        public_url=public_url,
        token_secret=SecretStr(DEV_TOKEN_SECRET),
        bcrypt_rounds=4,
    )
    return DevResources(
        settings=settings,
        engine=create_database_engine(settings),
        clock=clock,
        storage=LocalObjectStorage(
            state_directory / "objects", public_url + STORAGE_PATH, DEV_TOKEN_SECRET, clock
        ),
        mailer=InMemoryMailer(),
    )


def create_dev_app(resources: DevResources) -> Starlette:
    api = create_app(resources)
    api.include_router(dev_router)
    api.include_router(inbox_router)
    # The browser preview has another origin; a phone needs no CORS.
    cors = Middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=[SERVER_TIME_HEADER, "Retry-After"],
    )
    return Starlette(
        routes=[Mount(STORAGE_PATH, create_storage_app(resources.storage)), Mount("", api)],
        middleware=[cors],
        lifespan=lambda _: run_background_services(api),
    )

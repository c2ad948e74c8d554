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
from dev.payouts.api import create_fake_payout_app
from dev.payouts.provider import create_dev_payout_provider
from dev.payouts.router import create_payout_control_router
from dev.payouts.state import FakePayoutApi
from dev.router import router as dev_router
from dev.storage import LocalObjectStorage, create_storage_app
from tsuide.application import create_app, run_background_services
from tsuide.database import create_database_engine
from tsuide.middleware import SERVER_TIME_HEADER
from tsuide.resources import Resources
from tsuide.settings import Settings

DEV_TOKEN_SECRET = "development-only-token-secret-0123456789"
DEV_TASK_PROVIDER_NAME = "株式会社見本ビル管理"
STORAGE_PATH = "/dev/storage"
PAYOUT_PROVIDER_PATH = "/dev/payout-provider"


@dataclass(frozen=True)
class DevResources(Resources):
    clock: FakeClock
    storage: LocalObjectStorage
    mailer: InMemoryMailer
    fake_payout_api: FakePayoutApi


def create_dev_resources(
    database_url: str, public_url: str, state_directory: Path, clock: FakeClock
) -> DevResources:
    settings = Settings(
        database_url=database_url,
        public_url=public_url,
        task_provider_name=DEV_TASK_PROVIDER_NAME,
        token_secret=SecretStr(DEV_TOKEN_SECRET),
        bcrypt_rounds=4,
    )
    fake_payout_api = FakePayoutApi(
        state_directory / "payout-provider.jsonl", public_url + PAYOUT_PROVIDER_PATH, clock
    )
    return DevResources(
        settings=settings,
        engine=create_database_engine(settings),
        clock=clock,
        storage=LocalObjectStorage(
            state_directory / "objects", public_url + STORAGE_PATH, DEV_TOKEN_SECRET, clock
        ),
        mailer=InMemoryMailer(),
        payout_provider=create_dev_payout_provider(fake_payout_api),
        fake_payout_api=fake_payout_api,
    )


def create_dev_app(resources: DevResources) -> Starlette:
    api = create_app(resources)
    api.include_router(dev_router)
    api.include_router(create_payout_control_router(resources.fake_payout_api))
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
        routes=[
            Mount(STORAGE_PATH, create_storage_app(resources.storage)),
            Mount(PAYOUT_PROVIDER_PATH, create_fake_payout_app(resources.fake_payout_api)),
            Mount("", api),
        ],
        middleware=[cors],
        lifespan=lambda _: run_background_services(api),
    )

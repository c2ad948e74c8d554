"""The application factory."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from tsuide.error_handlers import register_error_handlers
from tsuide.errors import ErrorResponse
from tsuide.events.hub import EventHub
from tsuide.events.listener import run_event_listener
from tsuide.jobs import JOBS
from tsuide.logs import RequestLogMiddleware
from tsuide.metrics import serve_metrics
from tsuide.middleware import BodySizeLimitMiddleware, ServerTimeMiddleware
from tsuide.resources import Resources
from tsuide.routers import ROUTERS
from tsuide.scheduler import create_scheduler

# At Python's default of 700 allocations, one page of 100 rows triggers several collections.
GC_THRESHOLD = 20_000


@asynccontextmanager
async def run_background_services(app: FastAPI) -> AsyncIterator[None]:
    resources: Resources = app.state.resources
    # A full collection that also traverses the imported modules blocks the loop for about 100 ms.
    gc.freeze()
    gc.set_threshold(GC_THRESHOLD)
    scheduler = create_scheduler(resources, JOBS)
    scheduler.start()
    try:
        async with run_event_listener(resources.settings.database_url, app.state.event_hub):
            with serve_metrics(resources.settings):
                yield
    finally:
        scheduler.shutdown(wait=False)
        await resources.engine.dispose()


def create_api() -> FastAPI:
    """Build the routes alone, which is all that the OpenAPI file needs."""
    app = FastAPI(
        title="Tsuide API",
        version="1.0.0",
        lifespan=run_background_services,
        # The route function's name becomes the generated client's function name.
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse}},
        openapi_url=None,
    )
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(resources: Resources) -> FastAPI:
    app = create_api()
    app.state.resources = resources
    app.state.event_hub = EventHub()
    app.add_middleware(BodySizeLimitMiddleware)
    app.add_middleware(ServerTimeMiddleware, clock=resources.clock)
    app.add_middleware(RequestLogMiddleware)
    return app

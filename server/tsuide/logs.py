"""JSON logs on standard output. They hold ids, route templates and exception types only."""

import logging
import secrets
import sys
import time
import traceback

import structlog
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.typing import EventDict, Processor, WrappedLogger

from tsuide.metrics import REQUEST_DURATION

REQUEST_ID_HEADER = "X-Request-Id"

logger = structlog.get_logger()


def describe_exception(error: BaseException) -> list[dict[str, object]]:
    """Describe the chain of causes without messages, which quote input and database rows."""
    frames = [
        f"{frame.f_code.co_filename}:{line_number} {frame.f_code.co_name}"
        for frame, line_number in traceback.walk_tb(error.__traceback__)
    ]
    causes = describe_exception(error.__cause__) if error.__cause__ else []
    return [{"type": type(error).__name__, "frames": frames}, *causes]


def replace_exc_info(_logger: WrappedLogger, _method_name: str, event: EventDict) -> EventDict:
    exc_info = event.pop("exc_info", None)
    error = exc_info[1] if isinstance(exc_info, tuple) else exc_info
    if error is True:
        error = sys.exception()
    if isinstance(error, BaseException):
        event["exceptions"] = describe_exception(error)
    return event


PROCESSORS: list[Processor] = [
    structlog.contextvars.merge_contextvars,
    structlog.processors.add_log_level,
    structlog.processors.TimeStamper(fmt="iso"),
    replace_exc_info,
    structlog.processors.JSONRenderer(default=str),
]


def configure_application_logs() -> None:
    structlog.configure(
        processors=PROCESSORS,
        wrapper_class=structlog.make_filtering_bound_logger(logging.INFO),
        logger_factory=structlog.WriteLoggerFactory(sys.stdout),
    )


def configure_library_logs() -> None:
    """Keep warnings and errors only: at INFO, uvicorn and httpx log URLs and client addresses."""
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processors=[structlog.stdlib.ProcessorFormatter.remove_processors_meta, *PROCESSORS]
        )
    )
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    for name in ("uvicorn", "uvicorn.error", "uvicorn.access"):
        uvicorn_logger = logging.getLogger(name)
        uvicorn_logger.handlers.clear()
        uvicorn_logger.setLevel(logging.WARNING)
        uvicorn_logger.propagate = True


def get_request_id() -> str:
    return str(structlog.contextvars.get_contextvars()["request_id"])


class RequestLogMiddleware:
    """Gives each request an id, times it and logs one line, without the URL: it holds searches."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = secrets.token_hex(8)
        structlog.contextvars.bind_contextvars(request_id=request_id)
        started_at = responded_at = time.perf_counter()
        status = 500

        async def send_with_request_id(message: Message) -> None:
            nonlocal status, responded_at
            if message["type"] == "http.response.start":
                status, responded_at = message["status"], time.perf_counter()
                header = (REQUEST_ID_HEADER.lower().encode(), request_id.encode())
                message["headers"] = [*message.get("headers", ()), header]
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        except Exception:
            responded_at = time.perf_counter()
            raise
        finally:
            route, duration_seconds = scope.get("route"), responded_at - started_at
            route_name = getattr(route, "name", None) or "unmatched"
            REQUEST_DURATION.labels(route_name, status).observe(duration_seconds)
            logger.info(
                "request_finished",
                method=scope["method"],
                route=getattr(route, "path", None),
                status=status,
                duration_ms=round(duration_seconds * 1000, 1),
            )

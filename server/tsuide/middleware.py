"""ASGI middleware that applies to every HTTP request."""

from starlette.datastructures import Headers, MutableHeaders
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from tsuide.clock import Clock

MAX_JSON_BODY_BYTES = 256 * 1024
SERVER_TIME_HEADER = "X-Server-Time"


class BodySizeLimitMiddleware:
    """Refuses an oversized body before it is read into memory, with or without Content-Length."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_body_size(int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_body_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)


def check_body_size(size_bytes: int) -> None:
    if size_bytes > MAX_JSON_BODY_BYTES:
        raise HTTPException(413, f"body exceeds the limit of {MAX_JSON_BODY_BYTES} bytes")


class ServerTimeMiddleware:
    """Sends the server's time, from which the app corrects a wrong device clock."""

    def __init__(self, app: ASGIApp, clock: Clock) -> None:
        self.app = app
        self.clock = clock

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_server_time(message: Message) -> None:
            if message["type"] == "http.response.start":
                now = self.clock.get_current_time().isoformat(timespec="milliseconds")
                MutableHeaders(scope=message).append(SERVER_TIME_HEADER, now)
            await send(message)

        await self.app(scope, receive, send_with_server_time)

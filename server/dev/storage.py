"""A local directory behind signed, expiring, write-once URLs."""

import mimetypes
from datetime import timedelta
from pathlib import Path
from typing import Any

import jwt
from fastapi import FastAPI, HTTPException, Request, Response

from tsuide.clock import Clock
from tsuide.uploads.storage import SignedUpload


class LocalObjectStorage:
    def __init__(self, directory: Path, base_url: str, signing_key: str, clock: Clock) -> None:
        self.directory = directory
        self.base_url = base_url
        self.signing_key = signing_key
        self.clock = clock

    def sign_upload(
        self, path: str, content_type: str, size_bytes: int, lifetime: timedelta
    ) -> SignedUpload:
        url = self._sign_url("PUT", path, lifetime, content_type=content_type, size=size_bytes)
        return SignedUpload(url, {"Content-Type": content_type, "If-None-Match": "*"})

    def sign_download(self, path: str, lifetime: timedelta, *, no_store: bool = False) -> str:
        return self._sign_url("GET", path, lifetime, no_store=no_store)

    async def read_object(self, path: str) -> bytes | None:
        file = self.directory / path
        return file.read_bytes() if file.exists() else None

    async def delete_object(self, path: str) -> None:
        (self.directory / path).unlink(missing_ok=True)

    def write_object(self, path: str, content: bytes) -> None:
        file = self.directory / path
        file.parent.mkdir(parents=True, exist_ok=True)
        file.write_bytes(content)

    def verify_signature(self, method: str, path: str, signature: str) -> dict[str, Any]:
        try:
            claims = jwt.decode(signature, self.signing_key, ["HS256"], audience=f"{method} {path}")
        except jwt.InvalidTokenError as error:
            raise HTTPException(403, "signature is invalid") from error
        if claims["expires_at"] < self.clock.get_current_time().timestamp():
            raise HTTPException(403, "signature has expired")
        return claims

    def _sign_url(self, method: str, path: str, lifetime: timedelta, **claims: object) -> str:
        expires_at = (self.clock.get_current_time() + lifetime).timestamp()
        payload = {"aud": f"{method} {path}", "expires_at": expires_at, **claims}
        return f"{self.base_url}/{path}?signature={jwt.encode(payload, self.signing_key)}"


def create_storage_app(storage: LocalObjectStorage) -> FastAPI:
    app = FastAPI(openapi_url=None)

    @app.put("/{path:path}")
    async def put_object(path: str, request: Request, signature: str = "") -> Response:
        claims = storage.verify_signature("PUT", path, signature)
        content = await request.body()
        received = (request.headers.get("content-type"), len(content))
        if received != (claims["content_type"], claims["size"]):
            raise HTTPException(403, "content type or length differs from the signed value")
        if await storage.read_object(path) is not None:
            raise HTTPException(412, "object already exists")
        storage.write_object(path, content)
        return Response()

    @app.get("/{path:path}")
    async def get_object(path: str, signature: str = "") -> Response:
        claims = storage.verify_signature("GET", path, signature)
        content = await storage.read_object(path)
        if content is None:
            raise HTTPException(404, "object does not exist")
        headers = {"Cache-Control": "no-store"} if claims["no_store"] else None
        return Response(content, headers=headers, media_type=mimetypes.guess_type(path)[0])

    return app

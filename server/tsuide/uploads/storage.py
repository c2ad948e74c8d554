from dataclasses import dataclass
from datetime import timedelta
from typing import Protocol

from tsuide.errors import ErrorCode, ServiceUnavailableError


@dataclass(frozen=True)
class SignedUpload:
    url: str
    headers: dict[str, str]


class StorageUnavailableError(ServiceUnavailableError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.SERVICE_UNAVAILABLE, "object storage is unavailable")


class ObjectStorage(Protocol):
    """A private bucket. Signing is local; the async methods raise StorageUnavailableError."""

    def sign_upload(
        self, path: str, content_type: str, size_bytes: int, lifetime: timedelta
    ) -> SignedUpload:
        """Allow one PUT of exactly this type and size. A second PUT gets 412."""

    def sign_download(self, path: str, lifetime: timedelta, *, no_store: bool = False) -> str:
        """With `no_store`, the object is served with `Cache-Control: no-store`."""

    async def read_object(self, path: str) -> bytes | None:
        """Return None if the object does not exist."""

    async def delete_object(self, path: str) -> None:
        """Succeed also if the object does not exist."""

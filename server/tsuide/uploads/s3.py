import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from typing import TypeVar

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from tsuide.settings import StorageSettings
from tsuide.uploads.storage import SignedUpload, StorageUnavailableError

THREAD_COUNT = 16
# Includes the retry and the wait for a thread.
OPERATION_TIMEOUT_SECONDS = 6

Result = TypeVar("Result")


class S3ObjectStorage:
    def __init__(self, settings: StorageSettings) -> None:
        self.bucket = settings.s3_bucket
        # In asyncio's default executor, unresponsive storage would block password hashing too.
        self.executor = ThreadPoolExecutor(THREAD_COUNT, thread_name_prefix="storage")
        self.client = boto3.client(
            "s3",
            region_name=settings.s3_region,
            endpoint_url=settings.s3_endpoint_url,
            aws_access_key_id=settings.s3_access_key_id,
            aws_secret_access_key=settings.s3_secret_access_key.get_secret_value(),
            config=Config(
                signature_version="s3v4",
                max_pool_connections=THREAD_COUNT,
                connect_timeout=2,
                read_timeout=5,
                retries={"total_max_attempts": 2},
            ),
        )

    def sign_upload(
        self, path: str, content_type: str, size_bytes: int, lifetime: timedelta
    ) -> SignedUpload:
        url = self.client.generate_presigned_url(
            "put_object",
            Params={
                "Bucket": self.bucket,
                "Key": path,
                "ContentType": content_type,
                "ContentLength": size_bytes,
                "IfNoneMatch": "*",
            },
            ExpiresIn=int(lifetime.total_seconds()),
        )
        return SignedUpload(url, {"Content-Type": content_type, "If-None-Match": "*"})

    def sign_download(self, path: str, lifetime: timedelta, *, no_store: bool = False) -> str:
        params = {"Bucket": self.bucket, "Key": path}
        if no_store:
            params["ResponseCacheControl"] = "no-store"
        url: str = self.client.generate_presigned_url(
            "get_object", Params=params, ExpiresIn=int(lifetime.total_seconds())
        )
        return url

    async def read_object(self, path: str) -> bytes | None:
        return await self._run_operation(lambda: self._download_object(path))

    async def delete_object(self, path: str) -> None:
        await self._run_operation(lambda: self.client.delete_object(Bucket=self.bucket, Key=path))

    async def _run_operation(self, operation: Callable[[], Result]) -> Result:
        try:
            async with asyncio.timeout(OPERATION_TIMEOUT_SECONDS):
                return await asyncio.get_running_loop().run_in_executor(self.executor, operation)
        except (BotoCoreError, ClientError, TimeoutError) as error:
            raise StorageUnavailableError from error

    def _download_object(self, path: str) -> bytes | None:
        try:
            content: bytes = self.client.get_object(Bucket=self.bucket, Key=path)["Body"].read()
        except self.client.exceptions.NoSuchKey:
            return None
        return content

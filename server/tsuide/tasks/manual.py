"""Manual steps as responses show them."""

from collections.abc import Iterable

from tsuide.schemas import ResponseModel
from tsuide.tasks.models import StoredManualStep
from tsuide.uploads.service import DOWNLOAD_URL_LIFETIME
from tsuide.uploads.storage import ObjectStorage

MAX_MANUAL_STEPS = 30


class ManualStep(ResponseModel):
    """`image_url` changes with every response; `image_path` is the stable cache key."""

    order: int
    text: str
    image_path: str | None
    image_url: str | None


def sign_manual_steps(
    storage: ObjectStorage, steps: Iterable[StoredManualStep]
) -> list[ManualStep]:
    signed_steps = []
    for step in steps:
        path = step["image_path"]
        image_url = storage.sign_download(path, DOWNLOAD_URL_LIFETIME) if path else None
        signed_steps.append(ManualStep(**step, image_url=image_url))
    return signed_steps

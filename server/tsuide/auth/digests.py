import hmac

from tsuide.settings import Settings


def compute_digest(settings: Settings, *parts: object) -> str:
    """Use a keyed hash: a plain hash of a six-digit code or an address can be enumerated."""
    message = "\n".join(map(str, parts)).encode()
    return hmac.digest(settings.token_secret.get_secret_value().encode(), message, "sha256").hex()

import asyncio
import base64
import hashlib

import bcrypt


def prehash_password(password: str) -> bytes:
    """bcrypt refuses more than 72 bytes, which is only 24 Japanese characters."""
    return base64.b64encode(hashlib.sha256(password.encode()).digest())


async def hash_password(password: str, rounds: int) -> str:
    salt = bcrypt.gensalt(rounds)
    return (await asyncio.to_thread(bcrypt.hashpw, prehash_password(password), salt)).decode()


async def verify_password(password: str, password_hash: str) -> bool:
    return await asyncio.to_thread(
        bcrypt.checkpw, prehash_password(password), password_hash.encode()
    )

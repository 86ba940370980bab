"""Argon2 password hashing, off the event loop."""

import asyncio
import unicodedata
from concurrent.futures import ThreadPoolExecutor

from pwdlib import PasswordHash

# Each hash allocates 64 MB, so this bounds the memory of a burst of sign-ins.
MAX_CONCURRENT_HASHES = 2

_hasher = PasswordHash.recommended()
_executor = ThreadPoolExecutor(MAX_CONCURRENT_HASHES, thread_name_prefix="argon2")


async def hash_password(password: str) -> str:
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(_executor, _hasher.hash, _normalize_password(password))


async def verify_password(password: str, password_hash: str) -> bool:
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(
        _executor, _hasher.verify, _normalize_password(password), password_hash
    )


def _normalize_password(password: str) -> str:
    """Keyboards differ in whether an accented letter is one code point or two."""
    return unicodedata.normalize("NFC", password)

"""Argon2 hashing, run in threads because one hash takes about 100 ms."""

import asyncio
import unicodedata
from concurrent.futures import ThreadPoolExecutor

from passlib.context import CryptContext

password_context = CryptContext(schemes=["argon2"])
# Each running hash allocates 64 MiB, so max_workers bounds the process's memory.
hash_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="argon2")


def normalize_password(password: str) -> str:
    """Make composed and decomposed accents, which differ between keyboards, compare equal."""
    return unicodedata.normalize("NFC", password)


async def hash_password(password: str) -> str:
    return await asyncio.get_running_loop().run_in_executor(
        hash_executor, password_context.hash, normalize_password(password)
    )


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Return False for password_hash=None, after the same delay as a real verification."""
    return await asyncio.get_running_loop().run_in_executor(
        hash_executor, password_context.verify, normalize_password(password), password_hash
    )

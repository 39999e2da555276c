"""Argon2 hashing. It takes tens of milliseconds, so it runs outside the event loop."""

import asyncio
from concurrent.futures import ThreadPoolExecutor

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

_hasher = PasswordHasher()
# A hash takes 64 MiB. In the default executor, a burst of sign-ins would also delay uploads.
_executor = ThreadPoolExecutor(max_workers=2)


async def hash_password(password: str) -> str:
    return await asyncio.get_running_loop().run_in_executor(_executor, _hasher.hash, password)


async def verify_password(password: str, password_hash: str) -> bool:
    try:
        return await asyncio.get_running_loop().run_in_executor(
            _executor, _hasher.verify, password_hash, password
        )
    except VerifyMismatchError:
        return False

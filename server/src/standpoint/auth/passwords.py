"""Argon2 hashing, in a thread so that it does not block the event loop."""

import asyncio
import unicodedata

from pwdlib import PasswordHash

PASSWORD_HASHER = PasswordHash.recommended()


def normalize_password(password: str) -> str:
    # Keyboards differ in whether they compose accents.
    return unicodedata.normalize("NFKC", password)


async def hash_password(password: str) -> str:
    return await asyncio.to_thread(PASSWORD_HASHER.hash, normalize_password(password))


async def verify_password(password: str, password_hash: str | None) -> bool:
    if password_hash is None:
        # The same work as a verification, so that the response time does not reveal an account.
        await hash_password(password)
        return False
    return await asyncio.to_thread(
        PASSWORD_HASHER.verify, normalize_password(password), password_hash
    )

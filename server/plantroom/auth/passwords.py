"""Password hashing. bcrypt is slow by design, so it runs in a worker thread."""

import asyncio

import bcrypt

BCRYPT_COST = 12
MAX_PASSWORD_BYTES = 72  # The limit of bcrypt.


async def hash_password(password: str) -> str:
    salt = bcrypt.gensalt(BCRYPT_COST)
    return (await asyncio.to_thread(bcrypt.hashpw, password.encode(), salt)).decode()


async def verify_password(password: str, password_hash: str | None) -> bool:
    if len(password.encode()) > MAX_PASSWORD_BYTES:
        return False
    if password_hash is None:
        # Take as long as a real comparison, so that timing does not reveal which emails exist.
        await hash_password(password)
        return False
    return await asyncio.to_thread(bcrypt.checkpw, password.encode(), password_hash.encode())

import asyncio

import bcrypt

from fanlight.limits import MAX_PASSWORD_BYTES


async def hash_password(password: str, *, rounds: int) -> str:
    password_hash = await asyncio.to_thread(
        bcrypt.hashpw, password.encode(), bcrypt.gensalt(rounds)
    )
    return password_hash.decode()


async def verify_password(password: str, *, password_hash: str) -> bool:
    encoded_password = password.encode()
    if len(encoded_password) > MAX_PASSWORD_BYTES:
        return False
    return await asyncio.to_thread(bcrypt.checkpw, encoded_password, password_hash.encode())


def build_unmatchable_hash(*, rounds: int) -> str:
    """Return a salt with no digest: verifying it takes the normal time and always fails."""
    return bcrypt.gensalt(rounds).decode()

"""Bearer tokens: JWTs that name a row of `auth_sessions`."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

import jwt
from pydantic import SecretStr
from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.auth.models import AuthSession
from plantroom.clock import get_current_time
from plantroom.errors import UnauthorizedError

ALGORITHM = "HS256"
TOKEN_LIFETIME = timedelta(days=14)


class InvalidTokenError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("invalid_token", "The bearer token is missing, expired or revoked")


async def issue_token(session: AsyncSession, *, user_id: UUID, secret: SecretStr) -> str:
    auth_session = AuthSession(user_id=user_id, expires_at=get_current_time() + TOKEN_LIFETIME)
    session.add(auth_session)
    await session.flush()
    return encode_token(auth_session.id, auth_session.expires_at, secret)


async def renew_token(session: AsyncSession, *, auth_session_id: UUID, secret: SecretStr) -> str:
    expires_at = get_current_time() + TOKEN_LIFETIME
    await session.execute(
        update(AuthSession).where(AuthSession.id == auth_session_id).values(expires_at=expires_at)
    )
    return encode_token(auth_session_id, expires_at, secret)


async def rotate_token(session: AsyncSession, *, auth_session_id: UUID, secret: SecretStr) -> str:
    """Give an auth session a new id, which revokes its tokens, and return a token for that id."""
    await lock_auth_session(session, auth_session_id=auth_session_id)
    new_id = uuid4()
    await session.execute(
        update(AuthSession).where(AuthSession.id == auth_session_id).values(id=new_id)
    )
    return await renew_token(session, auth_session_id=new_id, secret=secret)


async def lock_auth_session(session: AsyncSession, *, auth_session_id: UUID) -> None:
    """Lock an auth session, or raise `InvalidTokenError` if it was revoked during the request."""
    statement = select(AuthSession.id).where(AuthSession.id == auth_session_id).with_for_update()
    if await session.scalar(statement) is None:
        raise InvalidTokenError


def encode_token(auth_session_id: UUID, expires_at: datetime, secret: SecretStr) -> str:
    claims = {"sid": str(auth_session_id), "exp": expires_at}
    return jwt.encode(claims, secret.get_secret_value(), ALGORITHM)


def decode_token(token: str, secret: SecretStr) -> UUID:
    """Return the id of the auth session that `token` names."""
    try:
        claims = jwt.decode(
            token, secret.get_secret_value(), [ALGORITHM], options={"require": ["exp", "sid"]}
        )
    except jwt.InvalidTokenError:
        raise InvalidTokenError from None
    return UUID(claims["sid"])


async def revoke_auth_session(session: AsyncSession, *, auth_session_id: UUID) -> None:
    await session.execute(delete(AuthSession).where(AuthSession.id == auth_session_id))


async def revoke_user_tokens(
    session: AsyncSession, *, user_id: UUID, kept_auth_session_id: UUID | None = None
) -> None:
    await session.execute(
        delete(AuthSession).where(
            AuthSession.user_id == user_id, AuthSession.id.is_distinct_from(kept_auth_session_id)
        )
    )

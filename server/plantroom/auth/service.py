"""Sign-in and password changes.

Attempts are counted in transactions of their own, because a refusal rolls the request's
transaction back. They run before `session` takes a connection, so a request never holds two.
"""

from datetime import datetime
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.auth.codes import consume_code, send_code
from plantroom.auth.models import AuthSession, RateLimitWindow, SignInCode, User
from plantroom.auth.passwords import hash_password, verify_password
from plantroom.auth.rate_limits import RateLimit, count_attempt, revert_attempt
from plantroom.auth.schemas import CodeSignIn, PasswordSignIn
from plantroom.auth.tokens import issue_token, revoke_user_tokens
from plantroom.clock import get_current_time
from plantroom.database import SessionFactory
from plantroom.errors import ForbiddenError, UnauthorizedError
from plantroom.staff.models import Staff

MAX_ATTEMPTS_PER_EMAIL = 10
# The staff of one site often share a public address.
MAX_ATTEMPTS_PER_ADDRESS = 200


class InvalidCredentialsError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("invalid_credentials", "email or password is incorrect")


def build_limits(action: str, *, email: str, client_address: str) -> tuple[RateLimit, ...]:
    return (
        RateLimit(f"{action}:email:{email}", MAX_ATTEMPTS_PER_EMAIL),
        RateLimit(f"{action}:address:{client_address}", MAX_ATTEMPTS_PER_ADDRESS),
    )


async def find_user(session: AsyncSession, *, email: str, lock: bool = False) -> User | None:
    statement = select(User).where(User.email == email)
    users = await session.scalars(statement.with_for_update(key_share=True) if lock else statement)
    return users.one_or_none()


async def sign_in_with_password(
    session: AsyncSession,
    session_factory: SessionFactory,
    *,
    credentials: PasswordSignIn,
    client_address: str,
    secret: SecretStr,
) -> str:
    limits = build_limits("password", email=credentials.email, client_address=client_address)
    async with session_factory.begin() as attempt_session:
        await count_attempt(attempt_session, *limits)
        user = await find_user(attempt_session, email=credentials.email)
    verified_hash = user.password_hash if user else None
    if not await verify_password(credentials.password, verified_hash):
        raise InvalidCredentialsError
    await revert_attempt(session, *limits)
    user = await find_user(session, email=credentials.email, lock=True)
    # The password can have changed while bcrypt ran.
    if user is None or user.password_hash != verified_hash:
        raise InvalidCredentialsError
    return await complete_sign_in(session, user=user, secret=secret)


async def request_code(
    session: AsyncSession, *, email: str, client_address: str, secret: SecretStr
) -> None:
    limits = build_limits("code_request", email=email, client_address=client_address)
    await count_attempt(session, *limits)
    if user := await find_user(session, email=email):
        await send_code(session, user=user, secret=secret)


async def sign_in_with_code(
    session: AsyncSession,
    session_factory: SessionFactory,
    *,
    credentials: CodeSignIn,
    client_address: str,
    secret: SecretStr,
) -> str:
    limits = build_limits("code", email=credentials.email, client_address=client_address)
    async with session_factory.begin() as attempt_session:
        await count_attempt(attempt_session, *limits)
        is_valid = await consume_code(
            attempt_session, email=credentials.email, code=credentials.code, secret=secret
        )
    if not is_valid:
        raise UnauthorizedError("invalid_code", "code is incorrect, used or expired")
    await revert_attempt(session, *limits)
    user = await find_user(session, email=credentials.email, lock=True)
    return await complete_sign_in(session, user=user, secret=secret)


async def complete_sign_in(session: AsyncSession, *, user: User | None, secret: SecretStr) -> str:
    """The caller has locked `user`, so a concurrent revocation cannot miss the new token."""
    if not (user and await session.scalar(select(Staff.active).where(Staff.user_id == user.id))):
        raise ForbiddenError("no_profile", "The account has no active staff profile")
    user.last_signed_in_at = get_current_time()
    return await issue_token(session, user_id=user.id, secret=secret)


async def set_password(
    session: AsyncSession, *, user_id: UUID, password: str, kept_auth_session_id: UUID | None = None
) -> None:
    """Replace the password of `user_id` and revoke its auth sessions but `kept_auth_session_id`."""
    user = await session.get_one(User, user_id)
    user.password_hash = await hash_password(password)
    await revoke_user_tokens(session, user_id=user_id, kept_auth_session_id=kept_auth_session_id)


async def delete_expired_credentials(session: AsyncSession, now: datetime) -> None:
    for key_column in (SignInCode.user_id, AuthSession.id, RateLimitWindow.key):
        model = key_column.class_
        # Requests lock these rows in another order, so waiting for one could deadlock.
        keys = select(key_column).where(model.expires_at <= now).with_for_update(skip_locked=True)
        await session.execute(delete(model).where(key_column.in_(keys)))

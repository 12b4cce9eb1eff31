"""One-time sign-in codes."""

import hmac
import secrets
from datetime import timedelta

from pydantic import SecretStr
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.auth.models import SignInCode, User
from plantroom.clock import get_current_time
from plantroom.language import Language
from plantroom.mail.service import MailContent, enqueue_mail

CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILURE_COUNT = 5


async def send_code(session: AsyncSession, *, user: User, secret: SecretStr) -> None:
    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "code_digest": compute_code_digest(user.email, code, secret),
        "failure_count": 0,
        "expires_at": get_current_time() + CODE_LIFETIME,
    }
    await session.execute(
        insert(SignInCode)
        .values(user_id=user.id, **values)
        .on_conflict_do_update(index_elements=[SignInCode.user_id], set_=values)
    )
    content = render_code_mail(code, user.language)
    enqueue_mail(session, recipient=user.email, content=content, lifetime=CODE_LIFETIME)


async def consume_code(session: AsyncSession, *, email: str, code: str, secret: SecretStr) -> bool:
    """Return whether `code` is the current code of `email`. The caller commits in both cases."""
    stored_code = await session.scalar(
        select(SignInCode)
        .join(User)
        .where(
            User.email == email,
            SignInCode.expires_at > get_current_time(),
            SignInCode.failure_count < MAX_FAILURE_COUNT,
        )
        .with_for_update(of=SignInCode)
    )
    if stored_code is None:
        return False
    if not hmac.compare_digest(stored_code.code_digest, compute_code_digest(email, code, secret)):
        stored_code.failure_count += 1
        return False
    await session.delete(stored_code)
    return True


def compute_code_digest(email: str, code: str, secret: SecretStr) -> bytes:
    # Keyed, because an unkeyed hash of six digits is reversed by trying all of them. It covers
    # `email`, so that a change of email invalidates a code that went to the previous address.
    return hmac.digest(secret.get_secret_value().encode(), f"{email}:{code}".encode(), "sha256")


def render_code_mail(code: str, language: Language) -> MailContent:
    if language is Language.ZH:
        return MailContent(
            subject="机房管家登录验证码",
            body=f"您的登录验证码是 {code}，10 分钟内有效。\n\n如非本人操作，请忽略此邮件。\n",
        )
    return MailContent(
        subject="Your Plantroom sign-in code",
        body=f"Your sign-in code is {code}. It expires in 10 minutes.\n\n"
        "If you did not ask for it, you can ignore this email.\n",
    )

"""Push tokens. An auth session has at most one, and a token belongs to the last to register it."""

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.auth.principal import Principal
from plantroom.auth.tokens import lock_auth_session
from plantroom.notifications.models import PushToken


async def register_token(session: AsyncSession, principal: Principal, *, token: str) -> None:
    await lock_auth_session(session, auth_session_id=principal.auth_session_id)
    await unregister_token(session, principal)
    owner = {"user_id": principal.user_id, "auth_session_id": principal.auth_session_id}
    await session.execute(
        insert(PushToken)
        .values(token=token, **owner)
        .on_conflict_do_update(index_elements=[PushToken.token], set_=owner)
    )


async def unregister_token(session: AsyncSession, principal: Principal) -> None:
    await session.execute(
        delete(PushToken).where(PushToken.auth_session_id == principal.auth_session_id)
    )

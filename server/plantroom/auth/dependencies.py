"""Route parameters that authenticate the caller and check their role."""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import OAuth2PasswordBearer

from plantroom.auth.principal import Principal, load_principal
from plantroom.auth.tokens import decode_token
from plantroom.errors import ForbiddenError
from plantroom.idempotency.service import claim_key
from plantroom.routing import AppSettings, RequestSession

bearer_scheme = OAuth2PasswordBearer("/auth/login", scheme_name="AccessToken", auto_error=False)


async def authenticate_request(
    token: Annotated[str | None, Depends(bearer_scheme)],
    session: RequestSession,
    settings: AppSettings,
) -> Principal:
    auth_session_id = decode_token(token or "", settings.jwt_secret)
    return await load_principal(session, auth_session_id=auth_session_id)


# For routes that receive a password or return a token: their Idempotency-Key is ignored, so that
# nothing derived from a credential is stored.
TokenOwner = Annotated[Principal, Depends(authenticate_request)]


async def require_staff(
    principal: TokenOwner, request: Request, session: RequestSession
) -> Principal:
    await claim_key(session, request, user_id=principal.user_id)
    return principal


AnyStaff = Annotated[Principal, Depends(require_staff)]


async def require_manager(principal: AnyStaff) -> Principal:
    if not principal.can_manage:
        raise ForbiddenError("forbidden", f"role must be manager or admin, got {principal.role}")
    return principal


async def require_admin(principal: AnyStaff) -> Principal:
    if not principal.is_admin:
        raise ForbiddenError("forbidden", f"role must be admin, got {principal.role}")
    return principal


Manager = Annotated[Principal, Depends(require_manager)]
Admin = Annotated[Principal, Depends(require_admin)]

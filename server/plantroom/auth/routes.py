from typing import Annotated

from fastapi import Depends, Request

from plantroom.auth import service, tokens
from plantroom.auth.dependencies import TokenOwner
from plantroom.auth.schemas import (
    CodeRequest,
    CodeSignIn,
    PasswordSignIn,
    PasswordUpdate,
    TokenRead,
)
from plantroom.realtime.events import publish_access_change
from plantroom.routing import AppSessionFactory, AppSettings, RequestSession, create_router

router = create_router("auth")


async def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]


@router.post("/auth/login")
async def sign_in_with_password(
    body: PasswordSignIn,
    session: RequestSession,
    session_factory: AppSessionFactory,
    settings: AppSettings,
    client_address: ClientAddress,
) -> TokenRead:
    token = await service.sign_in_with_password(
        session,
        session_factory,
        credentials=body,
        client_address=client_address,
        secret=settings.jwt_secret,
    )
    return TokenRead(access_token=token)


@router.post("/auth/code/request", status_code=204)
async def request_sign_in_code(
    body: CodeRequest, session: RequestSession, settings: AppSettings, client_address: ClientAddress
) -> None:
    """Mail a one-time code. The response is the same whether or not the email exists."""
    await service.request_code(
        session, email=body.email, client_address=client_address, secret=settings.jwt_secret
    )


@router.post("/auth/code/verify")
async def sign_in_with_code(
    body: CodeSignIn,
    session: RequestSession,
    session_factory: AppSessionFactory,
    settings: AppSettings,
    client_address: ClientAddress,
) -> TokenRead:
    token = await service.sign_in_with_code(
        session,
        session_factory,
        credentials=body,
        client_address=client_address,
        secret=settings.jwt_secret,
    )
    return TokenRead(access_token=token)


@router.post("/auth/renew")
async def renew_token(
    principal: TokenOwner, session: RequestSession, settings: AppSettings
) -> TokenRead:
    token = await tokens.renew_token(
        session, auth_session_id=principal.auth_session_id, secret=settings.jwt_secret
    )
    return TokenRead(access_token=token)


@router.post("/auth/logout", status_code=204)
async def sign_out(principal: TokenOwner, session: RequestSession) -> None:
    await tokens.revoke_auth_session(session, auth_session_id=principal.auth_session_id)
    publish_access_change(session, user_id=principal.user_id)


@router.put("/auth/password")
async def set_password(
    body: PasswordUpdate, principal: TokenOwner, session: RequestSession, settings: AppSettings
) -> TokenRead:
    """Set the caller's password. This revokes all of their tokens and returns a new one."""
    await service.set_password(
        session,
        user_id=principal.user_id,
        password=body.password,
        kept_auth_session_id=principal.auth_session_id,
    )
    publish_access_change(session, user_id=principal.user_id)
    # Rotated instead of replaced, so that the calling device keeps its push token.
    token = await tokens.rotate_token(
        session, auth_session_id=principal.auth_session_id, secret=settings.jwt_secret
    )
    return TokenRead(access_token=token)

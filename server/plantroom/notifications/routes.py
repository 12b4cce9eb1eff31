from plantroom.auth.dependencies import AnyStaff
from plantroom.notifications import tokens
from plantroom.notifications.schemas import PushTokenRegistration
from plantroom.routing import RequestSession, create_router

router = create_router("notifications")


@router.put("/me/push-token", status_code=204)
async def register_push_token(
    body: PushTokenRegistration, principal: AnyStaff, session: RequestSession
) -> None:
    """Set the push token of the calling device. Any previous owner of the token loses it."""
    await tokens.register_token(session, principal, token=body.token)


@router.delete("/me/push-token", status_code=204)
async def unregister_push_token(principal: AnyStaff, session: RequestSession) -> None:
    """Remove the push token of the calling device. Signing out does the same."""
    await tokens.unregister_token(session, principal)

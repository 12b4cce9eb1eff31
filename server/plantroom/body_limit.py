"""Middleware that refuses a request body over the size limit before it is buffered."""

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from plantroom.media_types import MULTIPART_MEDIA_TYPE, get_media_type

MAX_BODY_BYTES = 4 * 1024 * 1024
MAX_MULTIPART_BODY_BYTES = 20 * 1024 * 1024


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        headers = Headers(scope=scope)
        is_multipart = get_media_type(headers) == MULTIPART_MEDIA_TYPE
        max_bytes = MAX_MULTIPART_BODY_BYTES if is_multipart else MAX_BODY_BYTES
        declared_bytes = int(headers.get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            if declared_bytes <= max_bytes:
                message = await receive()
                received_bytes += len(message.get("body", b""))
                if received_bytes <= max_bytes:
                    return message
            # FastAPI turns any other exception raised while it reads a body into a 400.
            raise HTTPException(413, f"The request body exceeds the limit of {max_bytes} bytes")

        await self.app(scope, receive_within_limit, send)

"""Middleware that gives each HTTP request an id, a log line and metrics."""

import re
import secrets
import time
from http import HTTPMethod

import structlog
from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from plantroom.metrics import HTTP_REQUEST_DURATION, HTTP_REQUESTS

REQUEST_ID_HEADER = "X-Request-ID"
SAFE_REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9._:=-]{1,128}")
KNOWN_METHODS = frozenset(HTTPMethod)

logger = structlog.get_logger()


class RequestTrackingMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = scope["request_id"] = choose_request_id(scope)
        # Each request has its own context. The id stays bound for the traceback that uvicorn logs.
        structlog.contextvars.bind_contextvars(request_id=request_id)
        status_code = 500
        started_at = time.perf_counter()

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message)[REQUEST_ID_HEADER] = request_id
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            record_request(scope, status_code, time.perf_counter() - started_at)


def choose_request_id(scope: Scope) -> str:
    incoming_id = Headers(scope=scope).get(REQUEST_ID_HEADER, "")
    return incoming_id if SAFE_REQUEST_ID_PATTERN.fullmatch(incoming_id) else secrets.token_hex(16)


def record_request(scope: Scope, status_code: int, duration_sec: float) -> None:
    # Label values come from fixed sets, so that a client cannot create series without bound.
    method = scope["method"] if scope["method"] in KNOWN_METHODS else "other"
    route = scope["route"].path if "route" in scope else "unmatched"
    HTTP_REQUESTS.labels(method, route, status_code).inc()
    HTTP_REQUEST_DURATION.labels(method, route).observe(duration_sec)
    logger.info(
        "request_handled",
        method=method,
        path=scope["path"],
        status=status_code,
        duration_ms=round(duration_sec * 1000, 1),
        client_address=scope["client"][0] if scope.get("client") else None,
    )

"""Typed errors. `error_handlers` turns each into a `{code, message}` response."""

from collections.abc import Sequence

from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.schemas import Schema


class FieldError(Schema):
    field: str
    code: str
    message: str


class ErrorResponse(Schema):
    code: str
    message: str
    field_errors: Sequence[FieldError] = ()


class ApiError(Exception):
    """A refusal. Clients choose their text by `code`; `message` is for developers."""

    status_code = 500

    def __init__(self, code: str, message: str, *, field: str | None = None) -> None:
        super().__init__(message)
        field_errors = [FieldError(field=field, code=code, message=message)] if field else []
        self.response = ErrorResponse(code=code, message=message, field_errors=field_errors)
        self.headers: dict[str, str] = {}


class UnauthorizedError(ApiError):
    status_code = 401

    def __init__(self, code: str, message: str) -> None:
        super().__init__(code, message)
        self.headers["WWW-Authenticate"] = "Bearer"


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404

    def __init__(self, resource_name: str, resource_id: object) -> None:
        super().__init__("not_found", f"{resource_name} {resource_id} was not found")


class ConflictError(ApiError):
    status_code = 409


class PayloadTooLargeError(ApiError):
    status_code = 413


class InvalidInputError(ApiError):
    status_code = 422


class RateLimitError(ApiError):
    status_code = 429

    def __init__(self, retry_after_sec: int) -> None:
        super().__init__("rate_limited", f"Rate limit exceeded; retry after {retry_after_sec} s")
        self.headers["Retry-After"] = str(retry_after_sec)


class ServiceUnavailableError(ApiError):
    status_code = 503

    def __init__(self, code: str, message: str) -> None:
        super().__init__(code, message)
        self.headers["Retry-After"] = "1"


async def flush_unique(session: AsyncSession, *, index_name: str, error: ConflictError) -> None:
    """Flush `session`, and raise `error` if that violates the unique index `index_name`."""
    try:
        await session.flush()
    except IntegrityError as integrity_error:
        if f'"{index_name}"' in str(integrity_error.orig):
            raise error from None
        raise

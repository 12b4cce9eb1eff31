"""Translation of exceptions into `ErrorResponse` bodies."""

from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from plantroom.errors import ApiError, FieldError, InvalidInputError, NotFoundError
from plantroom.request_tracking import REQUEST_ID_HEADER

MAX_FIELD_ERROR_COUNT = 50


def add_error_handlers(app: FastAPI) -> None:
    for exception_class in (
        ApiError,
        RequestValidationError,
        HTTPException,
        ClientDisconnect,
        Exception,
    ):
        app.add_exception_handler(exception_class, handle_exception)


async def handle_exception(request: Request, exception: Exception) -> JSONResponse:
    error = convert_exception(exception)
    # Starlette sends a 500 from outside all middleware, so the middleware cannot add this header.
    error.headers[REQUEST_ID_HEADER] = request.get("request_id", "")
    return JSONResponse(
        error.response.model_dump(mode="json", by_alias=True), error.status_code, error.headers
    )


def convert_exception(exception: Exception) -> ApiError:
    match exception:
        case ApiError():
            return exception
        case RequestValidationError():
            return convert_validation_error(exception)
        case HTTPException():
            error = ApiError(HTTPStatus(exception.status_code).name.lower(), exception.detail)
            error.status_code = exception.status_code
            error.headers.update(exception.headers or {})
            return error
        case ClientDisconnect():
            return InvalidInputError("incomplete_body", "The connection closed during the body")
        case _:
            return ApiError("internal_error", "The server failed to handle the request")


def convert_validation_error(exception: RequestValidationError) -> ApiError:
    field_errors = []
    for detail in exception.errors()[:MAX_FIELD_ERROR_COUNT]:
        source, *path = detail["loc"]
        field = ".".join(map(str, path)) or source
        if source == "path":
            # Ids are opaque to clients, so a malformed id is one that does not exist.
            return NotFoundError("Path parameter", field)
        field_errors.append(FieldError(field=field, code=detail["type"], message=detail["msg"]))
    first_error = field_errors[0]
    error = InvalidInputError("validation_failed", f"{first_error.field}: {first_error.message}")
    error.response.field_errors = field_errors
    return error

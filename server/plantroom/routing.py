"""Routers whose routes run in one transaction, committed before the response is sent."""

from collections.abc import Callable, Coroutine, Iterator
from contextlib import contextmanager
from functools import partial
from typing import Annotated, Any
from uuid import UUID

import structlog
from fastapi import APIRouter, Depends, Path, Query, Request, Response
from fastapi.requests import HTTPConnection
from fastapi.routing import APIRoute
from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.config import Settings
from plantroom.database import SessionFactory
from plantroom.database_errors import (
    is_database_outage,
    is_transaction_conflict,
    retry_on_conflict,
    summarize_error,
)
from plantroom.errors import ErrorResponse, ServiceUnavailableError
from plantroom.idempotency.service import ReplayedRequestError, store_response
from plantroom.media_types import MULTIPART_MEDIA_TYPE, get_media_type

logger = structlog.get_logger()


class TransactionRoute(APIRoute):
    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_in_transaction(request: Request) -> Response:
            session_factory = await get_session_factory(request)
            try:
                async with session_factory.begin() as session:
                    request.state.session = session
                    response = await handle_request(request)
                    store_response(session, response)
                    return response
            except ReplayedRequestError as replay:
                return replay.response

        async def handle_with_retry(request: Request) -> Response:
            with convert_database_errors():
                # The first attempt consumes the uploaded files, so only the client can retry.
                if get_media_type(request.headers) == MULTIPART_MEDIA_TYPE:
                    return await handle_in_transaction(request)
                return await retry_on_conflict(partial(handle_in_transaction, request))

        return handle_with_retry


@contextmanager
def convert_database_errors() -> Iterator[None]:
    try:
        yield
    except Exception as error:
        if is_database_outage(error):
            code, message = "database_unavailable", "The database is unreachable or overloaded"
        elif is_transaction_conflict(error):
            code, message = "transaction_conflict", "The request conflicted with another; retry it"
        else:
            raise
        logger.warning(code, error=summarize_error(error))
        raise ServiceUnavailableError(code, message) from error


def create_router(tag: str) -> APIRouter:
    return APIRouter(
        tags=[tag],
        route_class=TransactionRoute,
        responses={"4XX": {"model": ErrorResponse, "description": "The request was refused."}},
    )


async def get_session(request: Request) -> AsyncSession:
    session: AsyncSession = request.state.session
    return session


async def get_session_factory(connection: HTTPConnection) -> SessionFactory:
    session_factory: SessionFactory = connection.app.state.session_factory
    return session_factory


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


RequestSession = Annotated[AsyncSession, Depends(get_session)]
AppSessionFactory = Annotated[SessionFactory, Depends(get_session_factory)]
AppSettings = Annotated[Settings, Depends(get_settings)]
PathId = Annotated[UUID, Path(alias="id")]
PathUserId = Annotated[UUID, Path(alias="userId")]
QueryProjectId = Annotated[UUID, Query(alias="projectId")]
ProjectFilter = Annotated[UUID | None, Query(alias="projectId")]

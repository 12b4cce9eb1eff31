import asyncio

import httpx
from fastapi import FastAPI, UploadFile
from fastapi.middleware import Middleware
from sqlalchemy import func, select, text

from plantroom import health
from plantroom.database import open_database
from plantroom.error_handlers import add_error_handlers
from plantroom.request_tracking import RequestTrackingMiddleware
from plantroom.routing import RequestSession, create_router
from tests.support.api import get_refusal

SERIALIZATION_FAILURE = text("DO $$ BEGIN RAISE serialization_failure; END $$")


def create_client(session_factory, handle_request=None):
    """Return a client of an app with GET /health, and `handle_request` at POST /example."""
    app = FastAPI(middleware=[Middleware(RequestTrackingMiddleware)])
    add_error_handlers(app)
    app.include_router(health.router)
    app.state.session_factory = session_factory
    if handle_request:
        router = create_router("example")
        router.post("/example")(handle_request)
        app.include_router(router)
    transport = httpx.ASGITransport(app, raise_app_exceptions=False)
    return httpx.AsyncClient(transport=transport, base_url="http://plantroom.test")


async def test_deadlocked_request_is_retried(app):
    lock_events = [asyncio.Event(), asyncio.Event()]

    async def take_locks(keys: list[int], session: RequestSession):
        for key in keys:
            await session.execute(select(func.pg_advisory_xact_lock(key)))
            lock_events[key].set()
            await lock_events[1 - key].wait()
        return keys

    client = create_client(app.state.session_factory, take_locks)
    bodies = [[0, 1], [1, 0]]
    responses = await asyncio.gather(*(client.post("/example", json=body) for body in bodies))
    assert [response.json() for response in responses] == bodies


async def test_persistent_conflict_answers_503(app):
    async def fail_transaction(session: RequestSession):
        await session.execute(SERIALIZATION_FAILURE)

    response = await create_client(app.state.session_factory, fail_transaction).post("/example")
    assert get_refusal(response) == (503, "transaction_conflict")


async def test_conflicting_upload_is_not_retried_with_a_consumed_file(app):
    contents = []

    async def read_and_fail(file: UploadFile, session: RequestSession):
        contents.append(await file.read())
        await session.execute(SERIALIZATION_FAILURE)

    client = create_client(app.state.session_factory, read_and_fail)
    response = await client.post("/example", files={"file": b"content"})
    assert (response.status_code, contents) == (503, [b"content"])


async def test_other_database_error_answers_500_with_the_request_id(app):
    async def divide_by_zero(session: RequestSession):
        await session.execute(text("SELECT 1 / 0"))

    client = create_client(app.state.session_factory, divide_by_zero)
    response = await client.post("/example", headers={"X-Request-ID": "request-1"})
    assert (response.status_code, response.headers["X-Request-ID"]) == (500, "request-1")


async def test_pool_timeout_answers_503(settings, monkeypatch):
    monkeypatch.setattr("plantroom.database.POOL_SIZE", 1)
    monkeypatch.setattr("plantroom.database.POOL_TIMEOUT_SEC", 0.01)
    async with (
        open_database(settings.database_url) as session_factory,
        session_factory() as session,
    ):
        await session.connection()
        response = await create_client(session_factory).get("/health")
    assert get_refusal(response) == (503, "database_unavailable")


async def test_terminated_pool_connection_is_replaced_before_use(app, settings):
    async with open_database(settings.database_url) as session_factory:
        async with session_factory() as session:
            backend_pid = await session.scalar(select(func.pg_backend_pid()))
        async with app.state.session_factory() as session:
            assert await session.scalar(select(func.pg_terminate_backend(backend_pid, 10_000)))
        async with session_factory() as session:
            assert await session.scalar(select(func.pg_backend_pid())) != backend_pid

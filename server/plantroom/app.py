"""Assembly of the ASGI application."""

import asyncio
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager

from fastapi import FastAPI

from plantroom.body_limit import BodyLimitMiddleware
from plantroom.cache_control import CacheControlMiddleware
from plantroom.config import Settings, load_settings
from plantroom.database import open_database
from plantroom.error_handlers import add_error_handlers
from plantroom.garbage_collection import tune_garbage_collector
from plantroom.jobs.runner import Job, schedule_jobs
from plantroom.jobs.schedule import build_jobs
from plantroom.logs import configure_logging
from plantroom.realtime.hub import Hub
from plantroom.realtime.listener import listen_for_events
from plantroom.request_tracking import RequestTrackingMiddleware
from plantroom.routers import ROUTERS
from plantroom.telemetry.live_values import stream_live_values


def create_api() -> FastAPI:
    """Return the application without settings, which is enough to describe its routes."""
    app = FastAPI(
        title="Plantroom",
        lifespan=run_services,
        generate_unique_id_function=lambda route: route.name,
        # Both pages load their scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(CacheControlMiddleware)
    app.add_middleware(RequestTrackingMiddleware)
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings, *, jobs: Sequence[Job]) -> FastAPI:
    app = create_api()
    app.state.settings = settings
    app.state.jobs = jobs
    return app


def create_worker_app() -> FastAPI:
    """Set up a server process from the environment. uvicorn calls this once per worker."""
    configure_logging()
    settings = load_settings(Settings)
    app = create_app(settings, jobs=build_jobs(settings))
    tune_garbage_collector()
    return app


@asynccontextmanager
async def run_services(app: FastAPI) -> AsyncIterator[None]:
    settings: Settings = app.state.settings
    async with (
        open_database(settings.database_url) as session_factory,
        schedule_jobs(app.state.jobs, session_factory),
        asyncio.TaskGroup() as task_group,
    ):
        app.state.session_factory = session_factory
        app.state.hub = hub = Hub(session_factory)
        is_listening = asyncio.Event()
        tasks = [
            task_group.create_task(
                listen_for_events(settings.database_url, hub, ready=is_listening)
            ),
            task_group.create_task(stream_live_values(hub)),
        ]
        await is_listening.wait()
        yield
        for task in tasks:
            task.cancel()

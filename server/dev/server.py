"""The server as the app's browser preview needs it, with CORS: `python -m dev.server`."""

import logging

import typer
import uvicorn
from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from plantroom.app import create_worker_app


def create_preview_app() -> ASGIApp:
    app = create_worker_app()
    # A log line per simulator request would bury Expo's output.
    logging.getLogger().setLevel(logging.WARNING)
    return CORSMiddleware(app, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"])


def run_preview_server(host: str = "127.0.0.1", port: int = 8000, reload: bool = False) -> None:
    uvicorn.run(
        "dev.server:create_preview_app",
        factory=True,
        host=host,
        port=port,
        reload=reload,
        reload_dirs=["plantroom"] if reload else None,
        log_config=None,
        timeout_graceful_shutdown=1,
    )


if __name__ == "__main__":
    typer.run(run_preview_server)

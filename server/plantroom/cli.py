"""The `plantroom` command."""

import asyncio
import json
import sys
from pathlib import Path
from typing import Annotated, NoReturn

import typer
import uvicorn
from alembic.util import CommandError
from asyncpg import PostgresError
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError

from plantroom.auth.schemas import PasswordUpdate
from plantroom.auth.service import set_password
from plantroom.config import DatabaseSettings, Settings, SettingsError, load_settings
from plantroom.database import open_database
from plantroom.database_errors import DatabaseConnectError, summarize_error
from plantroom.errors import ApiError
from plantroom.imports.commands import commands as import_commands
from plantroom.logs import configure_logging
from plantroom.metrics import serve_metrics
from plantroom.migrations.runner import upgrade_database
from plantroom.mqtt.commands import commands as mqtt_commands
from plantroom.mqtt.connection import BrokerError
from plantroom.preflight import check_database, check_upload_directory
from plantroom.realtime.protocol import MAX_PACKET_BYTES
from plantroom.staff.models import Role
from plantroom.staff.schemas import StaffCreate
from plantroom.staff.service import create_staff

SHUTDOWN_TIMEOUT_SEC = 10
# uvicorn kills a worker that is silent for this long. On a busy machine, imports outlast its 5 s.
WORKER_HEALTH_CHECK_TIMEOUT_SEC = 60

commands = typer.Typer(
    help="The Plantroom server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
commands.add_typer(import_commands)
commands.add_typer(mqtt_commands)


@commands.command()
def migrate_database() -> None:
    """Apply the database migrations."""
    asyncio.run(upgrade_database(load_settings(DatabaseSettings).database_url))
    typer.echo("The database is up to date.")


@commands.command()
def create_admin(
    email: Annotated[str, typer.Option()],
    name: Annotated[str, typer.Option()],
    password_stdin: Annotated[
        bool, typer.Option("--password-stdin", help="Read a password from standard input.")
    ] = False,
) -> None:
    """Create an admin. Without a password, they sign in with a one-time code."""
    database_url = load_settings(DatabaseSettings).database_url
    values = StaffCreate(email=email, name=name, role=Role.ADMIN)
    password = None
    if password_stdin:
        password = PasswordUpdate(password=sys.stdin.readline().rstrip("\r\n")).password
    asyncio.run(store_admin(database_url, values, password))
    typer.echo(f"Created admin {values.email}.")


async def store_admin(database_url: str, values: StaffCreate, password: str | None) -> None:
    await check_database(database_url)
    async with open_database(database_url) as session_factory, session_factory.begin() as session:
        staff = await create_staff(session, values=values)
        if password:
            await set_password(session, user_id=staff.user_id, password=password)


@commands.command()
def run_server(
    host: str = "127.0.0.1",
    port: int = 8000,
    workers: Annotated[int, typer.Option(min=1)] = 1,
) -> None:
    """Serve HTTP and Socket.IO, and run the scheduled jobs."""
    settings = load_settings(Settings)
    check_upload_directory(settings.upload_directory)
    asyncio.run(check_database(settings.database_url))
    configure_logging()
    with serve_metrics(settings, worker_count=workers):
        uvicorn.run(
            "plantroom.app:create_worker_app",
            factory=True,
            host=host,
            port=port,
            workers=workers,
            log_config=None,
            access_log=False,
            ws_max_size=MAX_PACKET_BYTES,
            # Events are short, and each would be compressed once per socket.
            ws_per_message_deflate=False,
            timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SEC,
            timeout_worker_healthcheck=WORKER_HEALTH_CHECK_TIMEOUT_SEC,
        )


@commands.command()
def export_openapi(
    output: Annotated[Path | None, typer.Option(help="Defaults to standard output.")] = None,
) -> None:
    """Write the OpenAPI description of the HTTP API."""
    # Imported here, because building the routes would delay the start of every command.
    from plantroom.app import create_api

    description = json.dumps(create_api().openapi(), indent=2) + "\n"
    if output:
        output.write_text(description)
    else:
        typer.echo(description, nl=False)


def main() -> NoReturn:
    """Run a command. An error that the operator can fix is reported in one line."""
    try:
        sys.exit(commands())
    except (SettingsError, DatabaseConnectError, BrokerError, ApiError) as error:
        sys.exit(f"error: {error}")
    except ValidationError as error:
        detail = error.errors()[0]
        sys.exit(f"error: {detail['loc'][0]}: {detail['msg']}")
    except (DBAPIError, PostgresError, CommandError) as error:
        sys.exit(f"error: the database operation failed: {summarize_error(error)}")

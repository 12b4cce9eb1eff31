"""Runs Alembic against a database URL."""

from collections.abc import Callable
from pathlib import Path
from typing import TypeVar

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from asyncpg import InterfaceError, PostgresError
from sqlalchemy import Connection

from plantroom.database import create_engine

SCRIPT_DIRECTORY = Path(__file__).parent

ResultT = TypeVar("ResultT")


class DatabaseNotReadyError(Exception):
    """The database is unreachable or at another revision. The message is one line."""


def build_alembic_config(connection: Connection) -> Config:
    config = Config(attributes={"connection": connection})
    config.set_main_option("script_location", "plantroom:migrations")
    return config


async def run_with_connection(
    database_url: str, operation: Callable[[Connection], ResultT]
) -> ResultT:
    engine = create_engine(database_url)
    try:
        connection = await engine.connect()
    except (OSError, PostgresError, InterfaceError, ValueError) as error:
        raise DatabaseNotReadyError(f"cannot connect to DATABASE_URL: {error}") from None
    try:
        async with connection.begin():
            return await connection.run_sync(operation)
    finally:
        await connection.close()
        await engine.dispose()


async def upgrade_database(database_url: str) -> None:
    await run_with_connection(
        database_url, lambda connection: command.upgrade(build_alembic_config(connection), "head")
    )


async def check_database(database_url: str) -> None:
    revision = await run_with_connection(
        database_url,
        lambda connection: MigrationContext.configure(connection).get_current_revision(),
    )
    expected_revision = ScriptDirectory(SCRIPT_DIRECTORY).get_current_head()
    if revision != expected_revision:
        raise DatabaseNotReadyError(
            f"the database is at revision {revision}, expected {expected_revision}; "
            "run `plantroom migrate-database`"
        )

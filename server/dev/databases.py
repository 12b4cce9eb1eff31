"""Creates and drops the databases of development, tests and benchmarks."""

import os
import secrets
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from urllib.parse import urlsplit

import asyncpg

from plantroom.migrations.runner import upgrade_database

# The local server, as the operating system's user.
DEFAULT_DATABASE_URL = "postgresql:///plantroom_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def replace_database_name(database_url: str, name: str) -> str:
    url = urlsplit(database_url)
    return f"{url.scheme}://{url.netloc}/{name}?{url.query}".removesuffix("?")


def quote_database_name(database_url: str) -> str:
    return '"{}"'.format(urlsplit(database_url).path.removeprefix("/").replace('"', '""'))


async def execute_on_server(database_url: str, statement: str) -> None:
    connection = await asyncpg.connect(replace_database_name(database_url, "postgres"), timeout=10)
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


async def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and migrate it."""
    try:
        await (await asyncpg.connect(database_url, timeout=10)).close()
    except asyncpg.InvalidCatalogNameError:
        name = quote_database_name(database_url)
        with suppress(asyncpg.DuplicateDatabaseError):
            await execute_on_server(
                database_url, f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'"
            )
    await upgrade_database(database_url)


async def drop_database(database_url: str) -> None:
    statement = f"DROP DATABASE IF EXISTS {quote_database_name(database_url)}"
    try:
        await execute_on_server(database_url, f"{statement} WITH (FORCE)")
    except asyncpg.InsufficientPrivilegeError:
        # An ordinary role may not terminate an autovacuum worker, but a plain DROP cancels it.
        await execute_on_server(database_url, statement)


@asynccontextmanager
async def create_temporary_database() -> AsyncIterator[str]:
    """Yield the URL of a new, migrated database on the server of DATABASE_URL, then drop it."""
    database_url = replace_database_name(get_database_url(), f"plantroom_{secrets.token_hex(6)}")
    try:
        await prepare_database(database_url)
        yield database_url
    finally:
        await drop_database(database_url)

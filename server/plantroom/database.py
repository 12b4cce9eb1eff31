"""The database engine and the base classes of the models."""

import enum
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from datetime import datetime
from functools import partial
from typing import Any, ClassVar, TypeVar
from uuid import UUID, uuid4

import asyncpg
from sqlalchemy import (
    AdaptedConnection,
    Connection,
    DateTime,
    Double,
    Enum,
    ForeignKey,
    MetaData,
    Text,
    event,
    text,
)
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from plantroom.clock import get_current_time
from plantroom.database_errors import DatabaseConnectError, summarize_error

SessionFactory = async_sessionmaker[AsyncSession]

POOL_SIZE = 10
# Both are shorter than the app's request timeout of 15 s, so that it receives the 503.
POOL_TIMEOUT_SEC = 10
CONNECT_TIMEOUT_SEC = 10
SERVER_SETTINGS = {
    # JIT compilation takes longer than any query of this server runs.
    "jit": "off",
    # Release the locks of a machine that lost power after a minute. The default is two hours.
    "tcp_keepalives_idle": "30",
    "tcp_keepalives_interval": "10",
    "tcp_keepalives_count": "3",
}

ResultT = TypeVar("ResultT")


def get_enum_values(enum_class: type[enum.Enum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        float: Double,
        datetime: DateTime(timezone=True),
        # A PostgreSQL enum sorts in the order in which its members are declared.
        enum.StrEnum: Enum(enum.StrEnum, values_callable=get_enum_values),
    }


class Record(Base):
    """A row that the API addresses by id."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class ProjectRecord(Record):
    """A record that belongs to one project, and is read through `auth.scope`."""

    __abstract__ = True

    project_id: Mapped[UUID] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), sort_order=-1
    )


class SoftDeleted:
    """A record that is kept after deletion, so that history can still show its name."""

    deleted_at: Mapped[datetime | None]


# The condition of a partial index on a `SoftDeleted` table.
IS_UNDELETED = text("deleted_at IS NULL")


async def connect_database(
    database_url: str,
    *,
    application_name: str = "plantroom",
    command_timeout_sec: float | None = None,
) -> asyncpg.Connection:
    try:
        # asyncpg parses database_url itself, so libpq options such as sslmode apply.
        return await asyncpg.connect(
            database_url,
            timeout=CONNECT_TIMEOUT_SEC,
            command_timeout=command_timeout_sec,
            server_settings=SERVER_SETTINGS | {"application_name": application_name},
        )
    except ValueError:
        # The parser's message can quote a part of the password.
        raise DatabaseConnectError(
            "DATABASE_URL is malformed; check its options, and percent-encode its password"
        ) from None
    except (OSError, asyncpg.PostgresError, asyncpg.InterfaceError) as error:
        raise DatabaseConnectError(
            f"cannot connect to DATABASE_URL: {summarize_error(error)}"
        ) from None


def create_engine(database_url: str) -> AsyncEngine:
    engine = create_async_engine(
        "postgresql+asyncpg://",
        async_creator=partial(connect_database, database_url),
        pool_size=POOL_SIZE,
        pool_timeout=POOL_TIMEOUT_SEC,
        max_overflow=0,
        # The connection that was used last has the statements prepared and their types loaded.
        pool_use_lifo=True,
        hide_parameters=True,
    )
    event.listen(engine.sync_engine, "checkout", ping_connection)
    return engine


def ping_connection(connection: AdaptedConnection, *_: object) -> None:
    """Make the pool replace a dead connection. `pool_pre_ping` would take three round trips."""
    try:
        connection.run_async(lambda driver_connection: driver_connection.execute("SELECT"))
    except Exception as error:
        raise DisconnectionError(summarize_error(error)) from error


@asynccontextmanager
async def open_database(database_url: str) -> AsyncIterator[SessionFactory]:
    engine = create_engine(database_url)
    try:
        yield async_sessionmaker(engine, expire_on_commit=False)
    finally:
        await engine.dispose()


@asynccontextmanager
async def open_driver_connection(session: AsyncSession) -> AsyncIterator[asyncpg.Connection]:
    """Yield the asyncpg connection of `session`, whose transaction a statement must have begun."""
    connection = await session.connection()
    pooled_connection = await connection.get_raw_connection()
    driver_connection: asyncpg.Connection = pooled_connection.driver_connection
    try:
        yield driver_connection
    except Exception as error:
        if not driver_connection.is_closed():
            raise
        await connection.invalidate()
        raise DatabaseConnectError(f"the connection was lost: {summarize_error(error)}") from None


async def run_with_connection(
    database_url: str, operation: Callable[[Connection], ResultT]
) -> ResultT:
    """Run the synchronous `operation` in one transaction."""
    engine = create_engine(database_url)
    try:
        async with engine.begin() as connection:
            return await connection.run_sync(operation)
    finally:
        await engine.dispose()

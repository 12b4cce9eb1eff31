"""Database errors that are not the caller's fault: outages and transaction conflicts."""

from collections.abc import Awaitable, Callable
from typing import TypeVar

import structlog
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

# Connection exception, insufficient resources, operator intervention, and a read-only transaction,
# which a primary reports after a failover has demoted it.
OUTAGE_SQLSTATE_PREFIXES = ("08", "53", "57", "25006")
# Serialization failure and deadlock.
CONFLICT_SQLSTATES = ("40001", "40P01")
MAX_CONFLICT_RETRY_COUNT = 2

ResultT = TypeVar("ResultT")

logger = structlog.get_logger()


class DatabaseConnectError(Exception):
    """A connection could not be opened, or was lost. The message is one line."""


def get_sqlstate(error: BaseException) -> str:
    """Return the SQLSTATE of an asyncpg or SQLAlchemy error, and "" for any other error."""
    driver_error = error.orig if isinstance(error, DBAPIError) else error
    return getattr(driver_error, "sqlstate", None) or ""


def is_database_outage(error: BaseException) -> bool:
    return (
        isinstance(error, DatabaseConnectError | PoolTimeoutError)
        or (isinstance(error, DBAPIError) and error.connection_invalidated)
        or get_sqlstate(error).startswith(OUTAGE_SQLSTATE_PREFIXES)
    )


def is_transaction_conflict(error: BaseException) -> bool:
    return get_sqlstate(error) in CONFLICT_SQLSTATES


def summarize_error(error: BaseException) -> str:
    """Return the first line of `error`, without the statement that SQLAlchemy appends."""
    if isinstance(error, DBAPIError) and error.orig:
        error = error.orig.__cause__ or error.orig
    return str(error).partition("\n")[0] or type(error).__name__


async def retry_on_conflict(run_transaction: Callable[[], Awaitable[ResultT]]) -> ResultT:
    """Call `run_transaction` again if PostgreSQL rolled it back in favour of another one."""
    for _ in range(MAX_CONFLICT_RETRY_COUNT):
        try:
            return await run_transaction()
        except Exception as error:
            if not is_transaction_conflict(error):
                raise
            logger.warning("transaction_retried", error=summarize_error(error))
    return await run_transaction()

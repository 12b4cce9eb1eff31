"""The server's only source of the current time. SQL statements take it as a parameter."""

from datetime import UTC, datetime


def get_current_time() -> datetime:
    return datetime.now(UTC)

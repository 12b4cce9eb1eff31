"""Logging: one JSON object per line on standard error."""

import logging

import structlog
from structlog.typing import Processor

from plantroom.database_errors import is_database_outage, summarize_error

logger = structlog.get_logger()


def configure_logging() -> None:
    shared_processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.stdlib.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.format_exc_info,
    ]
    structlog.configure(
        processors=[*shared_processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processor=structlog.processors.JSONRenderer(), foreign_pre_chain=shared_processors
        )
    )
    logging.basicConfig(level=logging.INFO, handlers=[handler], force=True)
    logging.getLogger("apscheduler").setLevel(logging.WARNING)


def log_failure(event: str, error: Exception, **fields: object) -> None:
    """Log a database outage as a one-line warning, and any other error with its traceback."""
    if is_database_outage(error):
        logger.warning(event, error=summarize_error(error), **fields)
    else:
        logger.error(event, exc_info=error, **fields)

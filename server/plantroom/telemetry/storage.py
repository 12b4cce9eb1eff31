"""Writes a batch to `readings`: by binary COPY, or by a slower INSERT that skips repeats."""

from collections.abc import Collection
from datetime import UTC, datetime

import numpy as np
from asyncpg import CheckViolationError, IntegrityConstraintViolationError, UniqueViolationError
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from plantroom.bulk import copy_binary_rows, encode_number_array
from plantroom.database_errors import get_sqlstate
from plantroom.telemetry.models import Reading
from plantroom.telemetry.payload import ReadingBatch

POSTGRESQL_EPOCH = datetime(2000, 1, 1, tzinfo=UTC).timestamp()
DEDUPLICATING_INSERT_STATEMENT = text(
    """
    INSERT INTO readings (series_id, ts, value)
    SELECT
        unnest(CAST(CAST(:series_ids AS text) AS bigint[])),
        to_timestamp(unnest(CAST(CAST(:timestamps AS text) AS float8[]))),
        unnest(CAST(CAST(:values AS text) AS float8[]))
    ON CONFLICT DO NOTHING
    """
)


class MissingPartitionError(Exception):
    def __init__(self, timestamps: Collection[float]) -> None:
        self.timestamps = timestamps


class RepeatedReadingError(Exception):
    """A (point, ts) of the batch is already stored, or occurs twice in it."""


async def insert_readings(session: AsyncSession, batch: ReadingBatch, *, deduplicate: bool) -> None:
    try:
        if deduplicate:
            await insert_new_readings(session, batch)
        else:
            await copy_readings(session, batch)
    except (IntegrityError, IntegrityConstraintViolationError) as error:
        if get_sqlstate(error) == UniqueViolationError.sqlstate:
            raise RepeatedReadingError from error
        # `readings` has no CHECK constraint, so this state means that a row has no partition.
        if get_sqlstate(error) == CheckViolationError.sqlstate:
            raise MissingPartitionError(batch.timestamps) from error
        raise


async def copy_readings(session: AsyncSession, batch: ReadingBatch) -> None:
    # This rounds as `to_timestamp` does, so that both statements store the same `ts`.
    microseconds = np.rint((np.array(batch.timestamps) - POSTGRESQL_EPOCH) * 1e6)
    await copy_binary_rows(
        session,
        Reading.__tablename__,
        series_id=np.array([point.series_id for point in batch.points], dtype=np.int64),
        ts=microseconds.astype(np.int64),
        value=np.array(batch.values, dtype=np.float64),
    )


async def insert_new_readings(session: AsyncSession, batch: ReadingBatch) -> None:
    parameters = {
        "series_ids": encode_number_array([point.series_id for point in batch.points]),
        "timestamps": encode_number_array(batch.timestamps),
        "values": encode_number_array(batch.values),
    }
    await session.execute(DEDUPLICATING_INSERT_STATEMENT, parameters)

"""Rows that wait for delivery to another system, and their retries."""

from datetime import datetime, timedelta
from typing import TypeVar

from sqlalchemy import Select, select
from sqlalchemy.orm import Mapped, mapped_column

from plantroom.clock import get_current_time
from plantroom.database import Record

MAX_RETRY_DELAY_SEC = 60


class OutboxRecord(Record):
    __abstract__ = True

    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)


OutboxRecordT = TypeVar("OutboxRecordT", bound=OutboxRecord)


def select_due_records(model: type[OutboxRecordT], now: datetime) -> Select[tuple[OutboxRecordT]]:
    """Select the rows to deliver at `now`, first attempts before retries."""
    return (
        select(model)
        .where(model.next_attempt_at <= now)
        .order_by(model.attempt_count, model.next_attempt_at)
    )


def schedule_retry(record: OutboxRecord, failed_at: datetime) -> None:
    delay_sec = min(2**record.attempt_count, MAX_RETRY_DELAY_SEC)
    record.attempt_count += 1
    record.next_attempt_at = failed_at + timedelta(seconds=delay_sec)

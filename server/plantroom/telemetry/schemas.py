from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from plantroom.gateways.schemas import RejectedReading
from plantroom.pagination import PageQuery
from plantroom.schemas import Schema


class IngestResult(Schema):
    accepted_count: int = Field(description="Includes repeats of readings that are stored.")
    rejected_readings: list[RejectedReading]


class ReadingRead(Schema):
    ts: datetime
    value: float


class PointValueChange(ReadingRead):
    """The data of the `point:update` event."""

    point_id: UUID


class ReadingQuery(PageQuery):
    point_id: UUID


class TrendRange(StrEnum):
    DAY = "24h"
    WEEK = "7d"
    QUARTER = "90d"
    YEAR = "1y"


class TrendBucket(Schema):
    starts_at: datetime
    average: float
    minimum: float
    maximum: float


class Trend(Schema):
    starts_at: datetime
    ends_at: datetime
    bucket_sec: int
    max_gap_sec: int = Field(description="Buckets further apart than this have a gap between them.")
    buckets: list[TrendBucket] = Field(description="The buckets that have readings, oldest first.")

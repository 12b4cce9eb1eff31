"""The gateway payload: `{equipmentCode: [{ts, values: {pointKey: value}}]}`.

The loop in `collect_readings` runs once per reading, and is the hottest Python code of the server.
"""

import math
from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from typing import Annotated, Any

from pydantic import FailFast, TypeAdapter, ValidationError

from plantroom.alarms.point_configs import PointConfig
from plantroom.equipment.schemas import MAX_VALUE_MAGNITUDE
from plantroom.errors import InvalidInputError, PayloadTooLargeError
from plantroom.gateways.models import RejectionReason
from plantroom.gateways.schemas import RejectedReading

MAX_READING_COUNT = 10_000
MAX_CLOCK_LEAD_SEC = timedelta(minutes=5).total_seconds()
MAX_BACKFILL_SEC = timedelta(days=3 * 365 + 1).total_seconds()

PAYLOAD_ADAPTER = TypeAdapter(dict[str, Annotated[list[dict[str, Any]], FailFast()]])

# An equipment code, the `ts` as it was sent, and the values by point key.
Entry = tuple[str, object, dict[str, Any]]


@dataclass
class ReadingBatch:
    """The accepted readings as three parallel lists, and the rejected ones."""

    points: list[PointConfig] = field(default_factory=list)
    timestamps: list[float] = field(default_factory=list)  # Unix seconds.
    values: list[float] = field(default_factory=list)
    rejections: list[RejectedReading] = field(default_factory=list)

    def reject_reading(self, equipment_code: str, point_key: str, reason: RejectionReason) -> None:
        self.rejections.append(
            RejectedReading(equipment_code=equipment_code, point_key=point_key, reason=reason)
        )


def parse_payload(body: bytes) -> list[Entry]:
    try:
        payload = PAYLOAD_ADAPTER.validate_json(body)
    except ValidationError as error:
        detail = error.errors(include_input=False)[0]
        location = ".".join(map(str, detail["loc"])) or "body"
        raise InvalidInputError("malformed_payload", f"{location}: {detail['msg']}") from None

    entries: list[Entry] = []
    for equipment_code, items in payload.items():
        for item in items:
            ts = item.pop("ts", None)
            values = item.get("values")
            entries.append((equipment_code, ts, values if isinstance(values, dict) else item))

    reading_count = sum(len(values) or 1 for _, _, values in entries)
    if reading_count > MAX_READING_COUNT:
        raise PayloadTooLargeError(
            "too_many_readings", f"{reading_count} readings exceed the limit of {MAX_READING_COUNT}"
        )
    return entries


def collect_readings(
    entries: list[Entry], points_by_code: Mapping[str, Mapping[str, PointConfig]], now: datetime
) -> ReadingBatch:
    batch = ReadingBatch()
    received_at = now.timestamp()
    for equipment_code, ts, values in entries:
        points = points_by_code.get(equipment_code)
        timestamp = parse_timestamp(ts, received_at)
        for point_key, raw_value in values.items():
            if raw_value is None:
                continue
            value = raw_value if type(raw_value) is float else parse_number(raw_value)
            if points is None:
                batch.reject_reading(equipment_code, point_key, RejectionReason.UNKNOWN_EQUIPMENT)
            elif point_key not in points:
                batch.reject_reading(equipment_code, point_key, RejectionReason.UNKNOWN_POINT)
            elif not isinstance(timestamp, float):
                batch.reject_reading(equipment_code, point_key, timestamp)
            elif not abs(value) <= MAX_VALUE_MAGNITUDE:  # Also true for NaN.
                batch.reject_reading(equipment_code, point_key, RejectionReason.INVALID_VALUE)
            else:
                batch.points.append(points[point_key])
                batch.timestamps.append(timestamp)
                batch.values.append(value)
    return batch


def parse_number(raw_value: object) -> float:
    """Return a number, boolean or numeric string as a float, and anything else as NaN."""
    try:
        return float(raw_value) if isinstance(raw_value, int | float | str) else math.nan
    except (ValueError, OverflowError):
        return math.nan


def parse_timestamp(ts: object, received_at: float) -> float | RejectionReason:
    """Return `ts`, in Unix milliseconds or ISO 8601 with an offset, as Unix seconds."""
    if ts is None:
        return received_at
    timestamp = parse_number(ts) / 1000
    if math.isnan(timestamp):
        try:
            instant = datetime.fromisoformat(str(ts))
        except ValueError:
            return RejectionReason.INVALID_TIMESTAMP
        if instant.tzinfo is None:
            return RejectionReason.INVALID_TIMESTAMP
        timestamp = instant.timestamp()

    if timestamp > received_at + MAX_CLOCK_LEAD_SEC:
        return RejectionReason.TIMESTAMP_IN_FUTURE
    if timestamp < received_at - MAX_BACKFILL_SEC:
        return RejectionReason.TIMESTAMP_TOO_OLD
    return timestamp

"""The time of an action as a device reports it. The device may have been offline since."""

from datetime import datetime, timedelta
from typing import TypeAlias

from pydantic import AwareDatetime, Field

from plantroom.schemas import Schema

MAX_ACTION_AGE = timedelta(days=30)

# Clamped instead of validated, so that a wrong device clock never gets work refused.
DeviceTime: TypeAlias = AwareDatetime


class DeviceAction(Schema):
    performed_at: DeviceTime | None = Field(
        default=None,
        description=(
            "The device's time of the action; defaults to now. It is clamped to the last "
            f"{MAX_ACTION_AGE.days} days, and to after an order's previous timeline entry or "
            "the start of a round's period."
        ),
    )


def clamp_device_time(
    device_time: datetime | None, *, now: datetime, earliest: datetime | None = None
) -> datetime:
    bounded_time = max(device_time or now, now - MAX_ACTION_AGE)
    return min(max(bounded_time, earliest or bounded_time), now)

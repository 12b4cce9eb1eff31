"""What detection reports: a point or equipment has entered a breach, or has recovered."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import NamedTuple
from uuid import UUID


class Severity(StrEnum):
    """Declared in list order, most severe first."""

    ALARM = "alarm"
    OFFLINE = "offline"
    WARNING = "warning"


class AlarmCode(StrEnum):
    HIGH = "high"
    LOW = "low"
    ON = "on"
    OFF = "off"
    OFFLINE = "offline"


class AlarmSource(NamedTuple):
    """What has at most one unresolved alarm: a point, or equipment when `point_id` is None."""

    project_id: UUID
    equipment_id: UUID
    point_id: UUID | None = None


@dataclass(frozen=True)
class Breach:
    severity: Severity
    code: AlarmCode
    started_at: datetime
    value: float | None = None
    limit: float | None = None


@dataclass(frozen=True)
class Recovery:
    recovered_at: datetime


Transition = Breach | Recovery

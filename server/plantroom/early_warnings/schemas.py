from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AliasPath, BeforeValidator, Field

from plantroom.early_warnings.episodes import EarlyWarningKind
from plantroom.equipment.schemas import EquipmentReference
from plantroom.pagination import ProjectPageQuery
from plantroom.schemas import Schema


def parse_time_bound(value: object) -> datetime | date:
    """Pydantic alone cannot tell a date from a time at midnight."""
    text = str(value)
    is_date = len(text) <= len("YYYY-MM-DD")
    bound = date.fromisoformat(text) if is_date else datetime.fromisoformat(text)
    if not 1970 <= bound.year <= 2100:
        raise ValueError(f"year must be from 1970 to 2100, got {bound.year}")
    return bound


TimeBound = Annotated[datetime | date, BeforeValidator(parse_time_bound)]


class EarlyWarningChange(Schema):
    """The data of the `earlyWarning:update` event."""

    project_id: UUID


class EarlyWarningPeriod(Schema):
    kind: EarlyWarningKind = Field(description="Like the values below, as of `detectedAt`.")
    onset_at: datetime = Field(description="The start of the hours that caused the warning.")
    started_at: datetime = Field(description="When the warning could first be shown.")
    detected_at: datetime = Field(description="The end of the latest hour that met a rule.")
    ended_at: datetime | None = Field(description="Null while the warning lasts.")
    value: float = Field(description="The average of the hour before `detectedAt`.")
    usual_low: float | None = Field(description="For the kinds `high` and `low`.")
    usual_high: float | None
    change_per_day: float | None = Field(description="For the kinds `rising` and `falling`.")
    limit: float | None
    reaches_limit_at: datetime | None
    frozen_since: datetime | None = Field(description="For the kind `frozen`.")


class EarlyWarningRead(EarlyWarningPeriod):
    id: UUID
    project_id: UUID
    point_id: UUID
    point_name: str = Field(validation_alias=AliasPath("point", "name"))
    unit: str = Field(validation_alias=AliasPath("point", "unit"))
    equipment: EquipmentReference = Field(validation_alias=AliasPath("point", "equipment"))
    dismissed_at: datetime | None


class EarlyWarningQuery(ProjectPageQuery):
    equipment_id: UUID | None = None


class PeriodQuery(Schema):
    start: TimeBound | None = Field(
        default=None,
        alias="from",
        description="A time or a date, in the project's zone unless it has an offset. "
        "Defaults to a year before `to`.",
    )
    end: TimeBound | None = Field(
        default=None, alias="to", description="Like `from`; a date is included. Defaults to now."
    )

from datetime import date, datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, AliasPath, Field, PlainSerializer, WithJsonSchema

from plantroom.energy.arithmetic import SHARE_DECIMAL_PLACES
from plantroom.energy.flags import EnergyFlag
from plantroom.energy.models import RateKind
from plantroom.energy.periods import BucketInterval
from plantroom.equipment.models import EnergyType
from plantroom.pagination import PageQuery
from plantroom.schemas import LocalDate, Note, Schema
from plantroom.staff.schemas import StaffReference
from plantroom.versioning import VersionedUpdate

# A Decimal on the server, and a number in JSON.
Quantity = Annotated[
    Decimal, PlainSerializer(float, when_used="json"), WithJsonSchema({"type": "number"})
]
Amount = Annotated[
    Quantity,
    Field(ge=0, le=10**12),
    AfterValidator(lambda value: round(value, SHARE_DECIMAL_PLACES)),
]
MinuteOfDay = Annotated[int, Field(ge=0, le=1440, multiple_of=15)]
Weekday = Annotated[int, Field(ge=1, le=7, description="1 is Monday, and 7 is Sunday.")]
Currency = Annotated[str, Field(pattern=r"^[A-Z]{3}$", description="An ISO 4217 code.")]


class PeriodQuery(Schema):
    first_day: LocalDate = Field(alias="from")
    last_day: LocalDate = Field(alias="to", description="Included.")


class EnergyQuery(PeriodQuery):
    project_id: UUID
    type: EnergyType
    interval: BucketInterval
    point_id: UUID | None = Field(default=None, description="One meter instead of the project.")


class FlagSource(Schema):
    flag: EnergyFlag
    point_id: UUID
    name: str


class EnergyBucket(Schema):
    starts_at: datetime = Field(description="In the project's time zone.")
    consumption: Quantity | None = Field(description="Null means no data.")
    flags: list[EnergyFlag]
    flag_sources: list[FlagSource]


class EnergyComparison(Schema):
    previous_from: date
    previous_to: date
    previous_consumption: Quantity | None
    change_percent: Quantity | None = Field(description="Null when previous is 0 or missing.")
    is_same_span: bool = Field(
        description="The period is unfinished, and `previousConsumption` covers as much of the "
        "previous one as has passed of it."
    )
    is_previous_partial: bool = Field(
        description="Metering began during the previous period, so `previousConsumption` is null."
    )


class MeterConsumption(Schema):
    point_id: UUID
    equipment_id: UUID
    name: str
    depth: int = Field(description="0 for a main meter, 1 for its sub-meters, and so on.")
    is_deleted: bool
    consumption: Quantity | None


class RatedTotal(Schema):
    amount: Quantity
    currency: str | None
    is_partial: bool = Field(description="Consumption before the first rate is left out.")


class EnergyReport(Schema):
    total_consumption: Quantity | None = Field(description="kWh, or m³ for water and gas.")
    intensity: Quantity | None = Field(description="kWh per m²; null for water and gas.")
    outside_hours_percent: Quantity | None = Field(description="Leaves out corrected days.")
    comparison: EnergyComparison
    cost: RatedTotal | None
    emissions: RatedTotal | None = Field(description="Kilograms of CO₂.")
    buckets: list[EnergyBucket]
    previous_buckets: list[EnergyBucket] = Field(description="The whole previous period.")
    meters: list[MeterConsumption] = Field(
        description="The project's meters, whatever `pointId` is. Sub-meters follow their parent."
    )


class ProjectIntensity(Schema):
    project_id: UUID
    name: str
    consumption: Quantity | None
    intensity: Quantity | None


class IntensityRanking(Schema):
    total_consumption: Quantity | None
    intensity: Quantity | None = Field(description="Over the area of the projects that have data.")
    projects: list[ProjectIntensity] = Field(description="Highest first; those without data last.")


class TodayConsumption(Schema):
    consumption: Quantity | None
    previous_consumption: Quantity | None = Field(
        description="Yesterday, up to the same time. Null if metering began during yesterday."
    )
    change_percent: Quantity | None


class ProjectEnergyToday(TodayConsumption):
    project_id: UUID


class EnergyToday(Schema):
    total: TodayConsumption = Field(
        description="`changePercent` compares the projects that have data for both days."
    )
    projects: list[ProjectEnergyToday]


class OpeningHoursFields(Schema):
    opens_at_minute: MinuteOfDay
    closes_at_minute: MinuteOfDay
    weekdays: list[Weekday] = Field(min_length=1, max_length=7)


class OpeningHoursUpdate(OpeningHoursFields, VersionedUpdate):
    pass


class OpeningHoursRead(OpeningHoursFields):
    version: int


class EnergyRateCreate(Schema):
    project_id: UUID
    type: EnergyType
    kind: RateKind
    starts_on: LocalDate
    value: Amount = Field(description="Currency units, or kilograms of CO₂, per kWh or m³.")
    currency: Currency | None = Field(default=None, description="Required for a price.")


class EnergyRateRead(EnergyRateCreate):
    id: UUID


class EnergyRateQuery(PageQuery):
    project_id: UUID
    type: EnergyType | None = None


class EnergyCorrectionCreate(Schema):
    point_id: UUID
    day: LocalDate = Field(description="A finished day in the project's time zone.")
    consumption: Amount = Field(description="kWh or m³. The multiplier does not apply to it.")
    reason: Note


class EnergyCorrectionRead(EnergyCorrectionCreate):
    id: UUID
    point_name: str = Field(validation_alias=AliasPath("point", "name"))
    equipment_name: str = Field(validation_alias=AliasPath("point", "equipment", "name"))
    original_consumption: Quantity | None = Field(description="As measured when it was corrected.")
    author: StaffReference
    created_at: datetime
    reverted_by: StaffReference | None
    reverted_at: datetime | None


class EnergyCorrectionQuery(PageQuery):
    project_id: UUID
    type: EnergyType | None = None
    point_id: UUID | None = None
    first_day: LocalDate | None = Field(default=None, alias="from")
    last_day: LocalDate | None = Field(default=None, alias="to")

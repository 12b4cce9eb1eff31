"""Validation of a point's settings as a whole."""

from decimal import Decimal
from itertools import pairwise

from plantroom.equipment.models import EnergyType, PointKind
from plantroom.equipment.schemas import Thresholds
from plantroom.errors import InvalidInputError


def validate_thresholds(thresholds: Thresholds, *, kind: PointKind) -> None:
    lows = get_defined_limits(alarmLow=thresholds.alarm_low, warnLow=thresholds.warn_low)
    highs = get_defined_limits(warnHigh=thresholds.warn_high, alarmHigh=thresholds.alarm_high)

    for (lower_field, lower), (upper_field, upper) in pairwise((lows | highs).items()):
        if lower > upper:
            raise InvalidInputError(
                "inverted_band",
                f"{lower_field} {lower} must not exceed {upper_field} {upper}",
                field=upper_field,
            )

    if lows and highs and kind is not PointKind.BINARY:
        normal_range = min(highs.values()) - max(lows.values())
        if 2 * Decimal(str(thresholds.hysteresis)) >= normal_range:
            raise InvalidInputError(
                "hysteresis_too_large",
                f"hysteresis {thresholds.hysteresis} must be under half of the distance between "
                f"the low and high limits ({normal_range}), or a breach could never clear",
                field="hysteresis",
            )


def get_defined_limits(**limits: float | None) -> dict[str, Decimal]:
    return {field: Decimal(str(limit)) for field, limit in limits.items() if limit is not None}


def validate_energy_type(energy_type: EnergyType | None, *, kind: PointKind) -> None:
    if (kind is PointKind.METER) != (energy_type is not None):
        raise InvalidInputError(
            "invalid_energy_type",
            f"energyType is required for kind meter and not allowed otherwise; got kind {kind} "
            f"and energyType {energy_type}",
            field="energyType",
        )

"""Decimal arithmetic in which None means that there is no data."""

from collections.abc import Iterable, Sequence
from decimal import Decimal
from itertools import accumulate, pairwise

SHARE_DECIMAL_PLACES = 6


def sum_known(values: Iterable[Decimal | None]) -> Decimal | None:
    known_values = [value for value in values if value is not None]
    return sum(known_values, Decimal(0)) if known_values else None


def compute_ratio(numerator: Decimal | None, denominator: Decimal | None) -> Decimal | None:
    return numerator / denominator if numerator is not None and denominator else None


def compute_percent(part: Decimal | None, whole: Decimal | None) -> Decimal | None:
    return None if part is None else compute_ratio(100 * part, whole)


def compute_change_percent(current: Decimal | None, previous: Decimal | None) -> Decimal | None:
    if current is None or previous is None:
        return None
    return compute_percent(current - previous, previous)


def compute_intensity(consumption: Decimal | None, floor_areas: Iterable[float]) -> Decimal | None:
    return compute_ratio(consumption, sum_known(Decimal(str(area)) for area in floor_areas))


def allocate_total(total: Decimal, weights: Sequence[Decimal]) -> list[Decimal]:
    """Split `total` in proportion to `weights`. Rounding the running sum loses no remainder."""
    weight_sum = sum(weights)
    running_sums = [
        round(total * running_weight / weight_sum, SHARE_DECIMAL_PLACES)
        for running_weight in accumulate(weights, initial=Decimal(0))
    ]
    return [later - earlier for earlier, later in pairwise(running_sums)]

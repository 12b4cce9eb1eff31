"""Why a figure needs a second look. Flags are stored as bits, so that SQL can combine them."""

from enum import StrEnum


class EnergyFlag(StrEnum):
    RESET = "reset"
    FILTERED = "filtered"
    GAP = "gap"
    CORRECTED = "corrected"


FLAG_BITS = {
    EnergyFlag.RESET: 1,
    EnergyFlag.FILTERED: 2,
    EnergyFlag.GAP: 4,
    EnergyFlag.CORRECTED: 8,
}


def decode_flags(flag_bits: int) -> list[EnergyFlag]:
    return [flag for flag, bit in FLAG_BITS.items() if flag_bits & bit]

"""The staged faults. Their times are relative to the start of the demo."""

from dataclasses import dataclass

from dev.demo.durations import DAY_SEC, HOUR_SEC, MINUTE_SEC
from dev.demo.sites import BAY, JINJIANG, RIVERSIDE, Site


@dataclass(frozen=True)
class Ramp:
    """A point that moves from its usual value to `final_value`, and stays there."""

    start_offset_sec: float
    duration_sec: float
    final_value: float


RAMPS: dict[tuple[Site, str, str], Ramp] = {
    # A pump fails; the chiller that it supplies follows, and then that chiller's air handlers.
    # The last one breaches about two minutes after the start, so that an alarm arrives live.
    (RIVERSIDE, "CHP-02", "flow"): Ramp(-8 * MINUTE_SEC, MINUTE_SEC, 12.4),
    (RIVERSIDE, "CH-02", "leaving_temp"): Ramp(-7 * MINUTE_SEC, 3 * MINUTE_SEC, 13.8),
    (RIVERSIDE, "AHU-03", "supply_temp"): Ramp(-5 * MINUTE_SEC, 3 * MINUTE_SEC, 25.2),
    (RIVERSIDE, "AHU-06", "supply_temp"): Ramp(0, MINUTE_SEC, 24.6),
    # A filter clogs slowly, and stays below its warning limit for about three more days.
    (RIVERSIDE, "AHU-02", "filter_pressure"): Ramp(-7 * DAY_SEC, 11 * DAY_SEC, 202),
    (RIVERSIDE, "WT-01", "level"): Ramp(-5 * HOUR_SEC, 2.5 * HOUR_SEC, 27),
    (RIVERSIDE, "TR-04", "winding_temp"): Ramp(-8 * HOUR_SEC, 3 * HOUR_SEC, 101),
    (BAY, "BP-01", "fault"): Ramp(-42 * MINUTE_SEC, 1, 1),
    (BAY, "NC-02", "room_temp"): Ramp(-4 * HOUR_SEC, 2 * HOUR_SEC, 34.5),
    (JINJIANG, "AHU-04", "co2"): Ramp(-2 * HOUR_SEC, HOUR_SEC, 1180),
    (JINJIANG, "CHP-03", "vibration"): Ramp(-12 * HOUR_SEC, 6 * HOUR_SEC, 5.3),
}

# Equipment that stops reporting, with the offset in seconds of its last reading.
OUTAGE_OFFSETS_SEC: dict[tuple[Site, str], float] = {
    (RIVERSIDE, "L-04"): -70 * MINUTE_SEC,
    (BAY, "AC-03"): -3 * HOUR_SEC,
}

# The meter that was replaced in the month before the demo was created, and on which day.
RESET_METER = (RIVERSIDE, "EM-03")
RESET_DAY_OF_MONTH = 18

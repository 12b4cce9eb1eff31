"""The jobs that derive history from readings. The seed also runs them."""

from plantroom.energy.refresh import refresh_meters
from plantroom.jobs.runner import Job
from plantroom.telemetry.rollups import roll_up_readings

ENERGY_JOB = Job("refresh_meters", 1, refresh_meters)
ROLLUP_JOB = Job("roll_up_readings", 2, roll_up_readings)

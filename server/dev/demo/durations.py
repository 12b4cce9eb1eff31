"""Durations in seconds, for arithmetic on Unix times."""

MINUTE_SEC = 60
HOUR_SEC = 3600
DAY_SEC = 86_400

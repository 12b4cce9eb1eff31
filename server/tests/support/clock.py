from datetime import UTC, datetime

# 10:00 on a Wednesday in Shanghai.
START_TIME = datetime(2026, 6, 10, 2, tzinfo=UTC)
DAY_SEC = 86_400

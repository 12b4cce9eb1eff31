import pytest

from plantroom.telemetry.schemas import TrendRange
from plantroom.telemetry.service import TREND_SPANS
from tests.support.api import get_refusal

pytestmark = pytest.mark.usefixtures("clock")


async def test_bucket_keeps_the_extremes_of_its_readings(admin, gateway, point):
    for age_sec, value in {30: 10, 20: 100, 10: 10}.items():
        await gateway.send_value(value, age_sec=age_sec)
    [bucket] = (await admin.get_json(f"/points/{point['id']}/trend"))["buckets"]
    assert (bucket["minimum"], bucket["average"], bucket["maximum"]) == (10, 40, 100)


async def test_trend_covers_the_last_24_hours(admin, gateway, point):
    await gateway.send_value(1, age_sec=25 * 3600)
    await gateway.send_value(2, age_sec=23 * 3600)
    trend = await admin.get_json(f"/points/{point['id']}/trend")
    assert [bucket["average"] for bucket in trend["buckets"]] == [2]


@pytest.mark.parametrize(("trend_range", "day_count"), [("7d", 7), ("90d", 90), ("1y", 365)])
async def test_range_covers_its_days(admin, gateway, point, run_job, trend_range, day_count):
    await gateway.send_value(1, age_sec=(day_count + 1) * 86_400)
    await gateway.send_value(2, age_sec=(day_count - 1) * 86_400)
    await run_job("roll_up_readings")
    trend = await admin.get_json(f"/points/{point['id']}/trend", range=trend_range)
    assert [bucket["average"] for bucket in trend["buckets"]] == [2]


@pytest.mark.parametrize("trend_range", ["7d", "90d", "1y"])
async def test_range_includes_the_unfinished_hour(admin, gateway, point, run_job, trend_range):
    await gateway.send_value(5)
    await run_job("roll_up_readings")
    trend = await admin.get_json(f"/points/{point['id']}/trend", range=trend_range)
    assert [bucket["average"] for bucket in trend["buckets"]] == [5]


@pytest.mark.parametrize("trend_range", TrendRange)
def test_range_has_at_most_400_buckets(trend_range):
    trend_span, bucket_span = TREND_SPANS[trend_range]
    assert trend_span / bucket_span < 400


async def test_daily_bucket_weights_its_hours_by_reading_count(admin, gateway, point, run_job):
    for age_sec, value in {7300: 10, 7400: 10, 7500: 10, 0: 30}.items():
        await gateway.send_value(value, age_sec=age_sec)
    await run_job("roll_up_readings")
    [bucket] = (await admin.get_json(f"/points/{point['id']}/trend", range="1y"))["buckets"]
    assert bucket["average"] == 15


async def test_daily_bucket_starts_at_local_midnight(admin, gateway, point):
    await gateway.send_value(1)
    [bucket] = (await admin.get_json(f"/points/{point['id']}/trend", range="1y"))["buckets"]
    assert bucket["startsAt"] == "2026-06-09T16:00:00Z"


async def test_unknown_range_is_refused(admin, point):
    response = await admin.get(f"/points/{point['id']}/trend", params={"range": "2y"})
    assert get_refusal(response) == (422, "validation_failed")


async def test_hourly_readings_have_no_gaps_between_them(admin, gateway, point):
    for age_hours in (12, 5, 4, 3, 2, 1):
        await gateway.send_value(1, age_sec=age_hours * 3600)
    trend = await admin.get_json(f"/points/{point['id']}/trend")
    assert 3600 <= trend["maxGapSec"] < 2 * 3600


async def test_two_distant_readings_have_a_gap_between_them(admin, gateway, point):
    for age_hours in (2, 1):
        await gateway.send_value(1, age_sec=age_hours * 3600)
    trend = await admin.get_json(f"/points/{point['id']}/trend")
    assert trend["maxGapSec"] < 3600

import pytest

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

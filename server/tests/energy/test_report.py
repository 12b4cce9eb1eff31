import pytest

from tests.energy.support import build_query, build_timed_values, list_consumption, send_counter
from tests.support.api import get_refusal


async def test_previous_buckets_cover_the_whole_previous_period(gateway, get_report):
    await send_counter(gateway, build_timed_values("2026-06-09 23:00", [0, 4]))
    buckets = (await get_report("2026-06-10", interval="hour"))["previousBuckets"]
    assert [bucket["consumption"] for bucket in buckets] == [None] * 23 + [4]


async def test_repeated_hour_has_two_buckets(admin, project, get_report):
    await admin.patch_json(f"/projects/{project['id']}", timeZone="America/New_York")
    buckets = (await get_report("2025-11-02", interval="hour"))["buckets"]
    assert [bucket["startsAt"][11:] for bucket in buckets[1:3]] == [
        "01:00:00-04:00",
        "01:00:00-05:00",
    ]


async def test_month_bucket_counts_only_the_requested_days(gateway, get_report):
    await send_counter(gateway, {"2026-05-01": 0, "2026-05-10": 5, "2026-05-20": 12})
    assert list_consumption(await get_report("2026-05-15", "2026-05-31", interval="month")) == [7]


async def test_extreme_values_give_a_report(admin, gateway, get_report, meter):
    await admin.patch_json(f"/points/{meter['id']}", multiplier=1e9)
    await send_counter(gateway, {"2026-06-07": 5e-324, "2026-06-08": 1e-300, "2026-06-09": 1e18})
    assert (await get_report("2026-06-08"))["totalConsumption"] == 1e27


@pytest.mark.parametrize(
    ("params", "expected_refusal"),
    [
        ({"to": "2026-06-08"}, (422, "invalid_period")),
        ({"from": "2024-01-01", "interval": "hour"}, (422, "period_too_long")),
        ({"from": "0001-01-01", "interval": "year"}, (422, "validation_failed")),
        ({"type": "steam"}, (422, "validation_failed")),
        ({"pointId": "0" * 32}, (404, "not_found")),
    ],
)
async def test_invalid_query_is_refused(manager, project, params, expected_refusal):
    response = await manager.get("/energy", params=build_query(project, "2026-06-09", **params))
    assert get_refusal(response) == expected_refusal


async def test_longest_period_gives_a_report(get_report):
    assert len((await get_report("2000-01-01", "2100-12-31", interval="year"))["buckets"]) == 101

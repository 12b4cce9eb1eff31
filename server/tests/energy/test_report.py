from datetime import date

import pytest

from plantroom.energy.periods import Period, get_comparison_cutoff
from tests.energy.support import (
    SHANGHAI,
    build_query,
    build_timed_values,
    list_consumption,
    parse_time,
    send_counter,
)
from tests.support.api import get_refusal


async def test_finished_period_is_compared_with_the_whole_previous_one(gateway, get_report):
    await send_counter(gateway, {"2026-04-01": 0, "2026-05-01": 200, "2026-06-01": 350})
    assert (await get_report("2026-05-01", "2026-05-31"))["comparison"] == {
        "previousFrom": "2026-04-01",
        "previousTo": "2026-04-30",
        "previousConsumption": 200,
        "changePercent": -25,
        "isSameSpan": False,
    }


async def test_unfinished_period_is_compared_with_the_same_span(gateway, get_report):
    may_values = {
        "2026-05-01": 0,
        "2026-05-05": 60,
        "2026-05-10 10:00": 100,
        "2026-05-10 11:00": 105,
    }
    await send_counter(gateway, may_values | {"2026-06-01": 500, "2026-06-10 10:00": 610})
    comparison = (await get_report("2026-06-01", "2026-06-30"))["comparison"]
    assert (comparison["changePercent"], comparison["isSameSpan"]) == (10, True)


async def test_unfinished_year_is_compared_up_to_the_same_time(gateway, get_report):
    values = {"2025-01-01": 0, "2025-06-01": 100, "2025-06-10": 120, "2025-06-10 10:00": 123}
    await send_counter(gateway, values | {"2025-06-10 10:01": 900})
    report = await get_report("2026-01-01", "2026-12-31", interval="month")
    assert report["comparison"]["previousConsumption"] == 123


async def test_same_span_divides_the_interval_that_it_ends_in(clock, gateway, get_report):
    clock.shift(6 * 60)
    await send_counter(
        gateway, {"2026-06-09 10:01": 0, "2026-06-09 10:06": 5, "2026-06-09 10:11": 10}
    )
    assert (await get_report("2026-06-10"))["comparison"]["previousConsumption"] == 5


@pytest.mark.parametrize(
    ("first_day", "last_day", "now", "expected_cutoff"),
    [
        ("2026-03-01", "2026-03-31", "2026-03-28 10:00", "2026-02-28 10:00"),
        ("2026-03-01", "2026-03-31", "2026-03-30 10:00", "2026-03-01 00:00"),
        ("2028-01-01", "2028-12-31", "2028-02-29 10:00", "2027-03-01 00:00"),
        ("2028-01-01", "2028-12-31", "2028-06-10 10:00", "2027-06-10 10:00"),
        ("2026-06-08", "2026-06-14", "2026-06-10 10:00", "2026-06-03 10:00"),
    ],
)
def test_same_span_follows_the_calendar(first_day, last_day, now, expected_cutoff):
    period = Period(date.fromisoformat(first_day), date.fromisoformat(last_day))
    cutoff = get_comparison_cutoff(period, SHANGHAI, parse_time(now))
    assert cutoff.cutoff_at == parse_time(expected_cutoff)


@pytest.mark.parametrize("earlier_values", [{}, {"2026-06-08 08:00": 5}])
async def test_comparison_with_zero_or_no_data_is_null(gateway, get_report, earlier_values):
    await send_counter(gateway, earlier_values | {"2026-06-08 12:00": 5, "2026-06-09 12:00": 9})
    assert (await get_report("2026-06-09"))["comparison"]["changePercent"] is None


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

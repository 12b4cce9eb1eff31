from datetime import date

import pytest

from plantroom.energy.periods import Period, get_comparison_cutoff
from tests.energy.support import SHANGHAI, create_meter, parse_time, send_counter

MAY = ("2026-05-01", "2026-05-31")


async def test_finished_period_is_compared_with_the_whole_previous_one(gateway, get_report):
    await send_counter(gateway, {"2026-04-01": 0, "2026-05-01": 200, "2026-06-01": 350})
    assert (await get_report(*MAY))["comparison"] == {
        "previousFrom": "2026-04-01",
        "previousTo": "2026-04-30",
        "previousConsumption": 200,
        "changePercent": -25,
        "isSameSpan": False,
        "isPreviousPartial": False,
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
    last_values = {"2026-06-09 10:01": 0, "2026-06-09 10:06": 5, "2026-06-09 10:11": 10}
    await send_counter(gateway, {"2026-06-09": 0} | last_values)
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


@pytest.mark.parametrize("earlier_values", [{}, {"2026-06-08": 5}])
async def test_comparison_with_zero_or_no_data_is_null(gateway, get_report, earlier_values):
    await send_counter(gateway, earlier_values | {"2026-06-08 12:00": 5, "2026-06-09 12:00": 9})
    assert (await get_report("2026-06-09"))["comparison"]["changePercent"] is None


@pytest.mark.parametrize("first_time", ["2026-04-01 00:16", "2026-04-20"])
async def test_period_in_which_metering_began_is_not_compared(gateway, get_report, first_time):
    await send_counter(gateway, {first_time: 0, "2026-05-01": 100, "2026-06-01": 400})
    assert (await get_report(*MAY))["comparison"] == {
        "previousFrom": "2026-04-01",
        "previousTo": "2026-04-30",
        "previousConsumption": None,
        "changePercent": None,
        "isSameSpan": False,
        "isPreviousPartial": True,
    }


async def test_same_span_in_which_metering_began_is_not_compared(gateway, get_report):
    await send_counter(
        gateway, {"2026-06-09 09:00": 0, "2026-06-09 10:00": 5, "2026-06-10 10:00": 99}
    )
    comparison = (await get_report("2026-06-10"))["comparison"]
    assert (comparison["changePercent"], comparison["isPreviousPartial"]) == (None, True)


async def test_period_before_metering_began_is_not_partial(gateway, get_report):
    await send_counter(gateway, {"2026-05-10": 0, "2026-06-01": 400})
    assert (await get_report(*MAY))["comparison"]["isPreviousPartial"] is False


@pytest.mark.parametrize("first_time", ["2026-03-31 12:00", "2026-04-01 00:15"])
async def test_period_with_a_gap_is_compared(gateway, get_report, first_time):
    await send_counter(gateway, {first_time: 0, "2026-05-01": 200, "2026-06-01": 500})
    assert (await get_report(*MAY))["comparison"]["changePercent"] == 50


async def test_meter_added_to_a_metered_project_keeps_its_comparison(
    admin, equipment, gateway, get_report
):
    await create_meter(admin, equipment, key="added")
    await send_counter(gateway, {"2026-04-01": 0, "2026-04-20": 150})
    await send_counter(gateway, {"2026-04-20": 0, "2026-05-01": 50, "2026-06-01": 350}, key="added")
    assert (await get_report(*MAY))["comparison"]["changePercent"] == 50


async def test_older_sub_meter_does_not_cover_its_parent(
    admin, equipment, gateway, get_report, meter
):
    await create_meter(admin, equipment, key="sub", parentPointId=meter["id"])
    await send_counter(gateway, {"2026-04-01": 0, "2026-05-01": 40}, key="sub")
    await send_counter(gateway, {"2026-04-20": 0, "2026-05-01": 100, "2026-06-01": 400})
    assert (await get_report(*MAY))["comparison"]["changePercent"] is None

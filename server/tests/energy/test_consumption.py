import pytest

from tests.energy.support import build_timed_values, list_consumption, list_flags, send_counter


@pytest.mark.parametrize(
    ("values", "expected_consumption", "expected_flags"),
    [
        ([1000], None, []),
        ([1000, 1000], 0, []),
        ([0.1, 0.1 + 0.2], 0.2, []),
        ([1000, 5, 12], 12, ["reset"]),
        ([1000, 990], 990, ["reset"]),
        ([1000, 990.1], None, ["filtered"]),
        ([1000, -1], None, ["filtered"]),
        ([520.4, 0, 0, 520.9], 0.5, ["filtered"]),
        ([520.4, 0, 0, 0, 0, 0, 0, 520.9], 0.5, ["filtered"]),
        ([520.4, 0, 3], 3, ["reset", "filtered"]),
        ([840.2, 840.3, 840.2, 840.5], 0.3, ["filtered"]),
        ([1000, 999999, 999999, 1010], 10, ["filtered"]),
        ([50000, 3, 3, 50010], 10, ["filtered"]),
        ([50000, 3, 3, 3, 3, 50010], 10, ["filtered"]),
        ([50000, 3, 3, 3, 3, 3, 50010], 50010, ["reset"]),
    ],
)
async def test_counter_values_give_the_consumption_and_flags(
    gateway, get_report, values, expected_consumption, expected_flags
):
    await send_counter(gateway, build_timed_values("2026-06-09 08:00", values))
    [bucket] = (await get_report("2026-06-09"))["buckets"]
    assert (bucket["consumption"], bucket["flags"]) == (expected_consumption, expected_flags)


async def test_daily_difference_gives_consumption_and_intensity(gateway, get_report):
    await send_counter(gateway, {"2026-06-09 10:00": 1000, "2026-06-10 10:00": 1120})
    report = await get_report("2026-06-10")
    assert (report["totalConsumption"], report["intensity"]) == (120, 0.06)


async def test_fall_since_yesterday_is_a_reset(gateway, get_report, meter):
    await send_counter(gateway, {"2026-06-09 10:00": 1000, "2026-06-10 10:00": 30})
    assert (await get_report("2026-06-10"))["buckets"] == [
        {
            "startsAt": "2026-06-10T00:00:00+08:00",
            "consumption": 30,
            "flags": ["reset"],
            "flagSources": [{"flag": "reset", "pointId": meter["id"], "name": "Chiller 1"}],
        }
    ]


async def test_step_belongs_to_the_local_day(gateway, get_report):
    await send_counter(gateway, {"2026-03-01T16:00Z": 100, "2026-03-01T17:00Z": 110})
    assert list_consumption(await get_report("2026-03-01", "2026-03-02")) == [None, 10]


async def test_step_that_ends_at_midnight_belongs_to_the_day_before(gateway, get_report):
    await send_counter(gateway, {"2026-06-07": 100, "2026-06-08": 110, "2026-06-09": 130})
    report = await get_report("2026-06-06", "2026-06-09")
    assert (list_consumption(report), list_flags(report)) == ([None, 10, 20, None], [[]] * 4)


async def test_day_after_missing_data_is_flagged_as_a_gap(gateway, get_report):
    await send_counter(gateway, {"2026-06-07 08:00": 0, "2026-06-08": 5, "2026-06-09 00:30": 50})
    report = await get_report("2026-06-07", "2026-06-09")
    assert (list_consumption(report), list_flags(report)) == ([5, None, 45], [[], [], ["gap"]])


async def test_hour_that_ends_a_gap_is_flagged(gateway, get_report):
    await send_counter(gateway, {"2026-06-08": 5, "2026-06-09 00:30": 50, "2026-06-09 01:30": 51})
    assert list_flags(await get_report("2026-06-09", interval="hour"))[:2] == [["gap"], []]


async def test_late_reading_fills_a_gap(gateway, get_report):
    await send_counter(gateway, {"2026-06-07 12:00": 0, "2026-06-09 12:00": 50})
    await get_report("2026-06-09")
    await send_counter(gateway, {"2026-06-08 12:00": 20})
    report = await get_report("2026-06-08", "2026-06-09")
    assert (list_consumption(report), list_flags(report)) == ([20, 30], [[], []])


async def test_spike_is_withdrawn_when_the_next_reading_arrives(gateway, get_report):
    await send_counter(gateway, {"2026-06-08 23:00": 1000, "2026-06-08 23:30": 999999})
    await get_report("2026-06-08")
    await send_counter(gateway, {"2026-06-09 00:30": 1010})
    assert list_consumption(await get_report("2026-06-08", "2026-06-09")) == [None, 10]


async def test_backfill_of_three_years_counts(gateway, get_report):
    await send_counter(gateway, {"2023-06-12 08:00": 1, "2023-06-12 09:00": 3, "2026-06-10": 10})
    report = await get_report("2023-01-01", "2026-12-31", interval="year")
    assert list_consumption(report) == [2, None, None, 7]

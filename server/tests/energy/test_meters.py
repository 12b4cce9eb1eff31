import pytest

from tests.energy.support import build_timed_values, create_meter, list_consumption, send_counter


@pytest.fixture
async def sub_meter(admin, equipment, gateway, meter):
    """On 9 June the main meter measures 100, and this sub-meter 40."""
    point = await create_meter(admin, equipment, key="sub", parentPointId=meter["id"])
    await send_counter(gateway, build_timed_values("2026-06-09 08:00", [0, 100]))
    await send_counter(gateway, build_timed_values("2026-06-09 08:00", [0, 40]), key="sub")
    return point


pytestmark = pytest.mark.usefixtures("sub_meter")


@pytest.mark.parametrize("interval", ["hour", "day", "month"])
async def test_project_total_leaves_out_sub_meters(get_report, interval):
    report = await get_report("2026-06-01", "2026-06-30", interval=interval)
    assert report["totalConsumption"] == 100


async def test_sub_meter_has_its_own_report(get_report, sub_meter):
    assert list_consumption(await get_report("2026-06-09", pointId=sub_meter["id"])) == [40]


async def test_sub_meter_is_listed_under_its_parent(get_report):
    meters = (await get_report("2026-06-09"))["meters"]
    assert [(item["name"], item["depth"], item["consumption"]) for item in meters] == [
        ("Chiller 1 · energy", 0, 100),
        ("Chiller 1 · sub", 1, 40),
    ]


async def test_multiplier_edit_applies_to_the_past(admin, get_report, meter):
    await get_report("2026-06-09")
    await admin.patch_json(f"/points/{meter['id']}", multiplier=1.1)
    assert list_consumption(await get_report("2026-06-09")) == [110]


async def test_meter_unlinked_from_a_live_parent_counts(admin, get_report, sub_meter):
    await get_report("2026-06-09")
    await admin.patch_json(f"/points/{sub_meter['id']}", parentPointId=None)
    assert list_consumption(await get_report("2026-06-09")) == [140]


async def test_water_is_separate_and_has_no_intensity(admin, equipment, gateway, get_report):
    await create_meter(admin, equipment, key="water", energyType="water")
    await send_counter(gateway, build_timed_values("2026-06-09 08:00", [0, 3]), key="water")
    report = await get_report("2026-06-09", type="water")
    assert (report["totalConsumption"], report["intensity"]) == (3, None)


@pytest.mark.parametrize("interval", ["hour", "day", "month"])
async def test_sub_meter_counts_from_the_day_after_its_parent_is_deleted(
    clock, admin, gateway, get_report, meter, interval
):
    await admin.delete(f"/points/{meter['id']}")
    clock.shift(86_400)
    await send_counter(gateway, {"2026-06-10 09:00": 50, "2026-06-11 09:00": 57}, key="sub")
    report = await get_report("2026-06-01", "2026-06-30", interval=interval)
    assert report["totalConsumption"] == 107


async def test_unlinking_from_a_deleted_parent_does_not_change_past_totals(
    admin, get_report, meter, sub_meter
):
    await get_report("2026-06-09")
    await admin.delete(f"/points/{meter['id']}")
    await admin.patch_json(f"/points/{sub_meter['id']}", parentPointId=None)
    assert list_consumption(await get_report("2026-06-09")) == [100]


async def test_deleted_meter_without_data_is_not_listed(admin, get_report, meter, sub_meter):
    await admin.delete(f"/points/{meter['id']}")
    [item] = (await get_report("2026-06-11"))["meters"]
    assert (item["pointId"], item["depth"]) == (sub_meter["id"], 0)

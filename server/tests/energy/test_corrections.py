import pytest

from tests.energy.support import build_timed_values, list_consumption, list_flags, send_counter
from tests.support.api import get_refusal

PATH = "/energy/corrections"


@pytest.fixture
async def correction_fields(gateway, meter):
    """A correction to 20 of 9 June, which measured 10 before 10:00 and 30 after."""
    await send_counter(gateway, build_timed_values("2026-06-09 09:00", [0, 10, 40], minutes=60))
    return {"pointId": meter["id"], "day": "2026-06-09", "consumption": 20, "reason": "Test run"}


@pytest.fixture
async def correction(manager, correction_fields):
    return await manager.post_json(PATH, **correction_fields)


@pytest.fixture
async def unmeasured_correction(manager, meter):
    """A correction to 48 of 9 June, which has no readings."""
    fields = {"pointId": meter["id"], "day": "2026-06-09", "consumption": 48, "reason": "Bill"}
    return await manager.post_json(PATH, **fields)


async def test_correction_records_the_original_value_and_its_author(manager, project, correction):
    [item] = await manager.list_items(PATH, projectId=project["id"])
    assert (item["originalConsumption"], item["reason"], item["author"]["userId"]) == (
        40,
        "Test run",
        manager.user_id,
    )


async def test_correction_replaces_and_flags_the_day(get_report, correction):
    report = await get_report("2026-06-09")
    assert (list_consumption(report), list_flags(report)) == ([20], [["corrected"]])


async def test_corrected_hours_keep_their_proportions(get_report, correction):
    report = await get_report("2026-06-09", interval="hour")
    assert list_consumption(report)[8:12] == [None, 5, 15, None]


async def test_same_span_uses_the_corrected_hours(get_report, correction):
    assert (await get_report("2026-06-10"))["comparison"]["previousConsumption"] == 5


async def test_day_without_data_is_spread_evenly(get_report, unmeasured_correction):
    assert list_consumption(await get_report("2026-06-09", interval="hour")) == [2] * 24


async def test_same_span_of_a_day_without_data_is_prorated(get_report, unmeasured_correction):
    assert (await get_report("2026-06-10"))["comparison"]["previousConsumption"] == 20


async def test_correction_survives_recomputation(
    admin, project, meter, gateway, get_report, correction
):
    await send_counter(gateway, {"2026-06-09 15:00": 90})
    await admin.patch_json(f"/projects/{project['id']}", timeZone="Asia/Tokyo")
    await admin.patch_json(f"/points/{meter['id']}", multiplier=3)
    assert list_consumption(await get_report("2026-06-09")) == [20]


async def test_second_correction_reverts_the_first(
    clock, manager, project, correction_fields, correction
):
    clock.shift(1)
    await manager.post_json(PATH, **correction_fields | {"consumption": 0})
    items = await manager.list_items(PATH, projectId=project["id"])
    assert [(item["consumption"], item["revertedAt"] is None) for item in items] == [
        (0, True),
        (20, False),
    ]


async def test_revert_restores_the_measured_value(manager, get_report, correction):
    await get_report("2026-06-09")
    await manager.post_json(f"{PATH}/{correction['id']}/revert")
    report = await get_report("2026-06-09")
    assert (list_consumption(report), list_flags(report)) == ([40], [[]])


async def test_second_revert_is_a_conflict(manager, correction):
    path = f"{PATH}/{correction['id']}/revert"
    await manager.post_json(path)
    assert get_refusal(await manager.post(path)) == (409, "correction_reverted")


@pytest.mark.parametrize(
    ("filters", "expected_count"),
    [
        ({"type": "electricity", "from": "2026-06-09", "to": "2026-06-09"}, 1),
        ({"type": "gas"}, 0),
        ({"from": "2026-06-10"}, 0),
        ({"to": "2026-06-08"}, 0),
    ],
)
async def test_list_is_filtered(manager, project, correction, filters, expected_count):
    assert len(await manager.list_items(PATH, projectId=project["id"], **filters)) == expected_count


@pytest.mark.parametrize(
    ("changes", "expected_code"),
    [
        ({"day": "2026-06-10"}, "day_not_finished"),
        ({"reason": " "}, "validation_failed"),
        ({"consumption": -1}, "validation_failed"),
        ({"consumption": 1e300}, "validation_failed"),
        ({"consumption": "NaN"}, "validation_failed"),
    ],
)
async def test_invalid_correction_is_refused(manager, correction_fields, changes, expected_code):
    response = await manager.post(PATH, json=correction_fields | changes)
    assert get_refusal(response) == (422, expected_code)

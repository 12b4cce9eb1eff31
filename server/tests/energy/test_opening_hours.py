import pytest

from tests.energy.support import send_counter
from tests.support.api import get_refusal

FIELDS = {"opensAtMinute": 465, "closesAtMinute": 1440, "weekdays": [1]}
SUNDAY_AND_MONDAY = ("2026-06-07", "2026-06-08")


@pytest.fixture
async def opening_hours_path(project, gateway, meter):
    """Sunday measures 10, and Monday 20 until 08:00, 65 until 18:00 and 5 after that."""
    sunday_values = {"2026-06-07 11:00": 0, "2026-06-07 12:00": 10}
    monday_values = {"2026-06-08 08:00": 30, "2026-06-08 18:00": 95, "2026-06-08 18:01": 100}
    await send_counter(gateway, sunday_values | monday_values)
    return f"/projects/{project['id']}/opening-hours"


async def test_default_is_weekdays_from_8_to_18(get_report, opening_hours_path):
    assert (await get_report(*SUNDAY_AND_MONDAY))["outsideHoursPercent"] == 35


async def test_edit_applies_to_the_past(manager, get_report, opening_hours_path):
    await get_report(*SUNDAY_AND_MONDAY)
    await manager.put_json(opening_hours_path, **FIELDS)
    assert (await get_report(*SUNDAY_AND_MONDAY))["outsideHoursPercent"] == 10


async def test_edit_is_stored(manager, opening_hours_path):
    await manager.put_json(opening_hours_path, **FIELDS, version=0)
    assert await manager.get_json(opening_hours_path) == FIELDS | {"version": 1}


@pytest.mark.parametrize(
    ("changes", "expected_refusal"),
    [
        ({"closesAtMinute": 465}, (422, "invalid_opening_hours")),
        ({"opensAtMinute": 470}, (422, "validation_failed")),
        ({"weekdays": [0]}, (422, "validation_failed")),
        ({"version": 5}, (409, "stale_version")),
    ],
)
async def test_invalid_edit_is_refused(manager, opening_hours_path, changes, expected_refusal):
    response = await manager.put(opening_hours_path, json=FIELDS | changes)
    assert get_refusal(response) == expected_refusal

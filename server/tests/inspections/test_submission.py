import asyncio
from uuid import uuid4

import pytest

from tests.support.api import get_refusal
from tests.support.clock import DAY_SEC
from tests.support.factories import create_equipment
from tests.support.images import upload_image
from tests.support.work_factories import (
    NUMBER_ITEM,
    PHOTO_ITEM,
    build_result,
    create_round,
    post_submission,
    submit_round,
)

pytestmark = pytest.mark.usefixtures("clock")


@pytest.fixture
async def inspection_round(admin, technician, equipment):
    return await create_round(admin, equipment, assigneeId=technician.user_id)


async def test_number_out_of_range_is_flagged_by_the_server(
    technician, equipment, inspection_round
):
    detail = await submit_round(
        technician, inspection_round, build_result(equipment, 12, flagged=False)
    )
    assert (detail["state"], detail["flagCount"]) == ("submitted", 1)
    assert [(result["value"], result["flagged"]) for result in detail["results"]] == [(12, True)]


@pytest.mark.parametrize(("item_type", "value"), [("number", 0.0), ("bool", False), ("text", "0")])
async def test_zero_and_no_are_answers(admin, equipment, item_type, value):
    inspection_round = await create_round(
        admin, equipment, items=[NUMBER_ITEM | {"type": item_type}]
    )
    [result] = (await submit_round(admin, inspection_round, build_result(equipment, value)))[
        "results"
    ]
    assert (result["value"], type(result["value"])) == (value, type(value))


@pytest.mark.parametrize("value", [None, "", " \n\u3000"])
async def test_refusal_names_the_missing_answer(technician, equipment, inspection_round, value):
    response = await post_submission(technician, inspection_round, build_result(equipment, value))
    assert get_refusal(response) == (422, "round_incomplete")
    [error] = response.json()["fieldErrors"]
    assert error["field"] == f"results.{equipment['id']}.vibration"


async def test_optional_item_needs_no_answer(admin, equipment):
    inspection_round = await create_round(
        admin, equipment, items=[NUMBER_ITEM | {"required": False}]
    )
    assert (await submit_round(admin, inspection_round))["state"] == "submitted"


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"itemId": "other"}, "unknown_item"),
        ({"equipmentId": "00000000-0000-4000-8000-000000000000"}, "unknown_stop"),
        ({"value": "high"}, "invalid_answer"),
        ({"value": 10**400}, "validation_failed"),
        ({"value": "a\x00"}, "validation_failed"),
        ({"value": [1]}, "validation_failed"),
    ],
)
async def test_invalid_result_is_refused(
    technician, equipment, inspection_round, fields, expected_code
):
    response = await post_submission(technician, inspection_round, build_result(equipment) | fields)
    assert get_refusal(response) == (422, expected_code)


async def test_repeated_result_is_refused(technician, equipment, inspection_round):
    response = await post_submission(technician, inspection_round, *[build_result(equipment)] * 2)
    assert get_refusal(response) == (422, "duplicate_result")


async def test_unreachable_stop_is_answered_and_flagged(technician, equipment, inspection_round):
    stops = [{"equipmentId": equipment["id"], "reason": "Door locked"}]
    detail = await submit_round(technician, inspection_round, unreachableStops=stops)
    assert (detail["flagCount"], detail["stops"][0]["unreachableReason"]) == (1, "Door locked")


async def test_scan_is_recorded(technician, equipment, inspection_round):
    scans = [{"equipmentId": equipment["id"], "scannedAt": "2026-06-10T01:30:00Z"}]
    detail = await submit_round(technician, inspection_round, build_result(equipment), scans=scans)
    assert detail["stops"][0]["scannedAt"] == "2026-06-10T01:30:00Z"


async def test_photo_item_keeps_its_images(admin, project, equipment):
    inspection_round = await create_round(admin, equipment, items=[PHOTO_ITEM])
    image_ids = [(await upload_image(admin, project))["id"] for _ in range(2)]
    entry = build_result(equipment, None, PHOTO_ITEM, photos=image_ids)
    [result] = (await submit_round(admin, inspection_round, entry))["results"]
    assert result["photos"] == image_ids
    assert (await admin.get(result["photoUrl"])).headers["content-type"] == "image/jpeg"


async def test_photo_that_was_not_uploaded_is_refused(admin, equipment):
    inspection_round = await create_round(admin, equipment, items=[PHOTO_ITEM])
    entry = build_result(equipment, str(uuid4()), PHOTO_ITEM)
    assert get_refusal(await post_submission(admin, inspection_round, entry)) == (
        422,
        "unknown_image",
    )


async def test_one_of_two_concurrent_submissions_is_kept(
    technician, manager, equipment, inspection_round
):
    responses = await asyncio.gather(
        *(
            post_submission(client, inspection_round, build_result(equipment))
            for client in (technician, manager)
        )
    )
    assert sorted(map(get_refusal, responses)) == [(200, None), (409, "round_already_submitted")]


@pytest.mark.parametrize(
    ("performed_at", "expected_time", "is_late"),
    [
        ("2026-06-10T15:00:00Z", "2026-06-10T15:00:00Z", False),
        ("2026-06-10T16:00:00Z", "2026-06-10T16:00:00Z", True),
        (None, "2026-06-11T02:00:00Z", True),
        ("2030-01-01T00:00:00Z", "2026-06-11T02:00:00Z", True),
        ("1970-01-01T00:00:00Z", "2026-06-09T16:00:00Z", False),
    ],
)
async def test_punctuality_uses_the_clamped_device_time(
    technician, equipment, inspection_round, clock, run_job, performed_at, expected_time, is_late
):
    clock.shift(DAY_SEC)
    await run_job("mark_overdue_rounds")
    detail = await submit_round(
        technician, inspection_round, build_result(equipment), performedAt=performed_at
    )
    assert (detail["submittedAt"], detail["isLate"]) == (expected_time, is_late)


async def test_detail_shows_the_previous_rounds_value(
    technician, equipment, inspection_round, clock, run_job
):
    for value in (4, 6.5):
        await submit_round(technician, inspection_round, build_result(equipment, value))
        clock.shift(DAY_SEC)
        await run_job("generate_due_rounds")
        [inspection_round] = await technician.list_items("/rounds", state="today")
    details = [
        await technician.get_json(f"/rounds/{item['id']}")
        for item in await technician.list_items("/rounds")
    ]
    values = [[entry["value"] for entry in detail["previousValues"]] for detail in details]
    assert values == [[6.5], [4], []]


async def test_equipment_history_has_the_flag_count_of_its_stop(admin, building, equipment):
    pump = await create_equipment(admin, building)
    inspection_round = await create_round(admin, equipment, pump)
    await create_round(admin, pump)
    await submit_round(admin, inspection_round, build_result(equipment), build_result(pump, 12))
    [item] = await admin.list_items("/rounds", equipmentId=equipment["id"])
    assert (item["flagCount"], item["stopFlagCount"]) == (1, 0)


@pytest.mark.parametrize(("params", "expected_count"), [({}, 1), ({"includeResults": False}, 0)])
async def test_list_has_results_unless_excluded(
    technician, equipment, inspection_round, params, expected_count
):
    await submit_round(technician, inspection_round, build_result(equipment))
    [item] = await technician.list_items("/rounds", **params)
    assert (item["projectName"], len(item["results"])) == ("Riverside", expected_count)

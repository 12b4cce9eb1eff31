import pytest

from tests.support.api import get_refusal
from tests.support.factories import create_equipment
from tests.support.work_factories import (
    NUMBER_ITEM,
    build_result,
    build_template_fields,
    create_round,
    create_template,
    get_ids,
    submit_round,
)


async def test_items_get_distinct_ids(admin, equipment):
    template = await create_template(
        admin, equipment, items=[{"label": "Noise", "type": "bool"}] * 2
    )
    assert len(set(get_ids(template["items"]))) == 2


async def test_route_keeps_its_order(admin, building):
    route = [await create_equipment(admin, building) for _ in range(4)]
    inspection_round = await create_round(admin, *route)
    template = await admin.get_json(f"/templates/{inspection_round['templateId']}")
    stops = (await admin.get_json(f"/rounds/{inspection_round['id']}"))["stops"]
    assert get_ids(template["equipment"]) == get_ids(route)
    assert [stop["equipment"]["id"] for stop in stops] == get_ids(route)


@pytest.mark.parametrize(
    ("fields", "expected_error"),
    [
        ({"items": []}, ("items", "too_short")),
        ({"items": [NUMBER_ITEM] * 2}, ("items", "repeated_id")),
        ({"items": [NUMBER_ITEM | {"min": 11}]}, ("items.0", "inverted_range")),
        ({"equipmentIds": []}, ("equipmentIds", "too_short")),
    ],
)
async def test_invalid_template_is_refused(admin, equipment, fields, expected_error):
    response = await admin.post("/templates", json=build_template_fields(equipment, **fields))
    [error] = response.json()["fieldErrors"]
    assert (error["field"], error["code"]) == expected_error


async def test_repeated_stop_is_refused(admin, equipment):
    response = await admin.post("/templates", json=build_template_fields(equipment, equipment))
    assert get_refusal(response) == (422, "validation_failed")


async def test_equipment_of_another_project_is_refused(admin, equipment, other_project):
    fields = build_template_fields(equipment, projectId=other_project["id"])
    assert get_refusal(await admin.post("/templates", json=fields)) == (422, "invalid_route")


async def test_stale_edit_is_refused(admin, equipment):
    path = f"/templates/{(await create_template(admin, equipment))['id']}"
    await admin.patch_json(path, name="First", version=1)
    response = await admin.patch(path, json={"name": "Second", "version": 1})
    assert get_refusal(response) == (409, "stale_version")


async def test_round_keeps_its_limits_after_an_edit(admin, equipment):
    inspection_round = await create_round(admin, equipment)
    path = f"/templates/{inspection_round['templateId']}"
    template = await admin.patch_json(path, items=[NUMBER_ITEM | {"max": 20}])
    detail = await submit_round(admin, inspection_round, build_result(equipment, 12))
    assert (template["items"][0]["max"], detail["flagCount"]) == (20, 1)


async def test_deletion_withdraws_an_unstarted_round(admin, equipment):
    inspection_round = await create_round(admin, equipment)
    await admin.delete(f"/templates/{inspection_round['templateId']}")
    assert await admin.list_items("/rounds", state="unsubmitted") == []


async def test_deletion_keeps_a_started_round_due(admin, equipment):
    inspection_round = await create_round(admin, equipment)
    await admin.post_json(f"/rounds/{inspection_round['id']}/start")
    await admin.delete(f"/templates/{inspection_round['templateId']}")
    assert len(await admin.list_items("/rounds", state="unsubmitted")) == 1


async def test_withdrawn_round_still_takes_a_submission(admin, technician, equipment):
    inspection_round = await create_round(admin, equipment)
    await admin.delete(f"/templates/{inspection_round['templateId']}")
    detail = await submit_round(technician, inspection_round, build_result(equipment))
    assert (detail["state"], detail["withdrawnAt"]) == ("submitted", None)

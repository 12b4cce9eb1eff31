"""Create templates, work orders and plans through the API."""

from tests.support.api import parse_success

NUMBER_ITEM = {"id": "vibration", "label": "Vibration", "type": "number", "min": 0, "max": 10}
PHOTO_ITEM = {"id": "panel", "label": "Control panel", "type": "photo"}


def build_template_fields(*route, **fields):
    return {
        "projectId": route[0]["projectId"],
        "name": "Chiller room",
        "frequency": "daily",
        "equipmentIds": [equipment["id"] for equipment in route],
        "items": [NUMBER_ITEM],
    } | fields


async def create_template(admin, *route, **fields):
    return await admin.post_json("/templates", **build_template_fields(*route, **fields))


async def create_round(admin, *route, **fields):
    template = await create_template(admin, *route, **fields)
    [inspection_round] = await admin.list_items("/rounds", templateId=template["id"])
    return inspection_round


def build_result(equipment, value=5, item=NUMBER_ITEM, **fields):
    return {"equipmentId": equipment["id"], "itemId": item["id"], "value": value} | fields


async def post_submission(client, inspection_round, *results, **fields):
    path = f"/rounds/{inspection_round['id']}/submit"
    return await client.post(path, json={"results": results} | fields)


async def submit_round(client, inspection_round, *results, **fields):
    return parse_success(await post_submission(client, inspection_round, *results, **fields))


async def post_work_order(client, equipment, **fields):
    defaults = {"equipmentId": equipment["id"], "title": "Replace bearing"}
    return await client.post("/work-orders", json=defaults | fields)


async def create_work_order(client, equipment, **fields):
    return parse_success(await post_work_order(client, equipment, **fields))


async def post_action(client, work_order, action, **fields):
    defaults = {"pause": {"reason": "Waiting for parts"}, "complete": {"note": "Replaced"}}
    body = defaults.get(action, {}) | fields
    return await client.post(f"/work-orders/{work_order['id']}/{action}", json=body or None)


async def apply_action(client, work_order, action, **fields):
    return parse_success(await post_action(client, work_order, action, **fields))


def build_plan_fields(equipment, **fields):
    return {
        "equipmentId": equipment["id"],
        "title": "Grease bearings",
        "firstDate": "2026-06-10",
        "intervalCount": 1,
        "intervalUnit": "week",
    } | fields


async def create_plan(manager, equipment, **fields):
    return await manager.post_json("/maintenance-plans", **build_plan_fields(equipment, **fields))


def get_ids(records):
    return [record["id"] for record in records]

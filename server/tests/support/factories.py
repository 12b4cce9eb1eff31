"""Create records through the API, with defaults for the fields that a test does not name."""

from uuid import uuid4

from tests.support.api import GatewayClient

PROJECT_FIELDS = {
    "name": "Riverside",
    "city": "Shanghai",
    "lat": 31.2,
    "lng": 121.5,
    "floorArea": 2000,
}


async def create_project(admin, **fields):
    return await admin.post_json("/projects", **PROJECT_FIELDS | fields)


async def create_building(admin, project, **fields):
    defaults = {"projectId": project["id"], "name": "Tower A", "floors": 10}
    return await admin.post_json("/buildings", **defaults | fields)


def build_equipment_fields(building, **fields):
    return {
        "buildingId": building["id"],
        "code": uuid4().hex[:8],
        "name": "Chiller 1",
        "systemType": "hvac",
        "floor": 1,
        "room": "Chiller room",
    } | fields


async def create_equipment(admin, building, **fields):
    return await admin.post_json("/equipment", **build_equipment_fields(building, **fields))


def build_point_fields(equipment, **fields):
    defaults = {
        "equipmentId": equipment["id"],
        "key": "temperature",
        "unit": "°C",
        "kind": "analog",
    }
    return defaults | fields


async def create_point(admin, equipment, **fields):
    return await admin.post_json("/points", **build_point_fields(equipment, **fields))


async def create_gateway_client(admin, project):
    gateway = await admin.post_json("/gateways", projectId=project["id"], name="Gateway")
    client = GatewayClient(admin.app, gateway["apiKey"])
    client.gateway_id = gateway["id"]
    return client

"""A valid request for each route. `$name` stands for the id of a record in `Tenant.ids`."""

import json
from string import Template
from urllib.parse import quote, urlencode

from tests.api.openapi import list_parameters
from tests.imports.spreadsheets import build_csv
from tests.support.factories import PROJECT_FIELDS, build_equipment_fields, build_point_fields
from tests.support.images import encode_image
from tests.support.work_factories import build_plan_fields, build_result, build_template_fields

EQUIPMENT = {"id": "$equipment", "projectId": "$project"}
PROJECT = {"projectId": "$project"}
ASSIGNEE = {"assigneeId": "$assignee"}
PHOTOS = {"photos": ["$image"]}
PERIOD = {"from": "2026-06-01", "to": "2026-06-30"}
RATE = {"type": "gas", "kind": "price", "startsOn": "2026-01-01", "value": 4, "currency": "CNY"}
WORK_ORDER = {"equipmentId": "$equipment", "title": "Replace bearing"}
OPENING_HOURS = {"opensAtMinute": 480, "closesAtMinute": 1080, "weekdays": [1]}

# The value of `{id}`, by the path segment before it.
PATH_IDS = {
    "alarms": "$alarm",
    "buildings": "$building",
    "corrections": "$correction",
    "early-warnings": "$early_warning",
    "equipment": "$equipment",
    "gateways": "$gateway",
    "images": "$image",
    "maintenance-plans": "$plan",
    "maintenance-windows": "$window",
    "points": "$point",
    "projects": "$project",
    "rates": "$rate",
    "rounds": "$round",
    "templates": "$template",
    "work-orders": "$order",
}
# The routes that need a record in another state.
PATH_IDS_BY_ROUTE = {
    "DELETE /buildings/{id}": "$deletable_building",
    "DELETE /equipment/{id}": "$deletable_equipment",
    "POST /rounds/{id}/assign": "$unassigned_round",
    "POST /work-orders/{id}/assign": "$unassigned_order",
    "POST /work-orders/{id}/pause": "$started_order",
}
OTHER_PATH_VALUES = {"userId": "$user", "imageId": "$image", "floor": 1}

QUERIES = {
    "DELETE /projects/{id}": {"name": PROJECT_FIELDS["name"]},
    "GET /energy": PROJECT | PERIOD | {"type": "electricity", "interval": "month"},
    "GET /energy/corrections": PROJECT,
    "GET /energy/ranking": PERIOD,
    "GET /energy/rates": PROJECT,
    "GET /exports/equipment": PROJECT,
    "GET /readings": {"pointId": "$point"},
    "GET /reports/monthly": PROJECT | {"month": "2026-06"},
    "POST /images": PROJECT,
    "POST /imports/equipment": PROJECT,
}

BODIES = {
    "POST /auth/login": {"email": "$email", "password": "$password"},
    "POST /auth/code/request": {"email": "$email"},
    "POST /auth/code/verify": {"email": "$email", "code": "$code"},
    "PUT /auth/password": {"password": "another password"},
    "PATCH /me": {"language": "zh"},
    "PUT /me/push-token": {"token": "device-1"},
    "POST /staff": {"email": "new@example.com", "name": "New", "role": "technician"},
    "PATCH /staff/{userId}": {"projectIds": ["$project"]},
    "POST /staff/{userId}/unassignment-preview": {"projectIds": ["$project"]},
    "POST /projects": PROJECT_FIELDS,
    "PATCH /projects/{id}": {"name": "Renamed"},
    "POST /buildings": PROJECT | {"name": "Tower B", "floors": 3},
    "PATCH /buildings/{id}": {"name": "Renamed"},
    "PUT /buildings/{id}/floor-plans/{floor}": {"imageId": "$image"},
    "POST /equipment": build_equipment_fields({"id": "$building"}, code="CH-02"),
    "PATCH /equipment/{id}": {"planX": 0.5, "planY": 0.5},
    "POST /equipment/{id}/duplicate": {"code": "CH-02", "name": "Chiller 2"},
    "POST /labels/email": PROJECT | {"equipmentIds": ["$equipment"]},
    "POST /points": build_point_fields(EQUIPMENT, key="pressure"),
    "PATCH /points/{id}": {"alarmLow": 0},
    "POST /points/{id}/apply-thresholds": {"pointIds": ["$point"]},
    "POST /gateways": PROJECT | {"name": "Gateway"},
    "POST /readings": {
        "CH-01": [{"ts": "2026-06-10T02:00:00Z", "values": {"temperature": 20, "energy": 130}}]
    },
    "POST /alarms/acknowledge": {"alarmIds": ["$alarm"]},
    "POST /alarms/resolve": {"alarmIds": ["$alarm"], "note": "Repaired"},
    "POST /alarms/{id}/resolve": {"note": "Repaired"},
    "POST /maintenance-windows": {"equipmentId": "$equipment", "endsAt": "2026-06-11T00:00:00Z"},
    "POST /energy/corrections": {
        "pointId": "$meter",
        "day": "2026-06-09",
        "consumption": 20,
        "reason": "Bill",
    },
    "POST /energy/rates": PROJECT | RATE,
    "PUT /projects/{id}/opening-hours": OPENING_HOURS,
    "POST /templates": build_template_fields(EQUIPMENT),
    "PATCH /templates/{id}": build_template_fields(EQUIPMENT),
    "POST /rounds/{id}/assign": ASSIGNEE,
    "POST /rounds/{id}/submit": {
        "results": [build_result(EQUIPMENT)],
        "unreachableStops": [{"equipmentId": "$equipment", "reason": "Door locked"}],
        "scans": [{"equipmentId": "$equipment", "scannedAt": "2026-06-10T01:00:00Z"}],
    },
    "POST /work-orders": WORK_ORDER | ASSIGNEE | PHOTOS | {"roundId": "$round"},
    "PATCH /work-orders/{id}": {"title": "Renamed"},
    "POST /work-orders/{id}/assign": ASSIGNEE,
    "POST /work-orders/{id}/pause": {"reason": "Waiting for parts"},
    "POST /work-orders/{id}/complete": PHOTOS | {"note": "Replaced"},
    "POST /work-orders/{id}/photos": PHOTOS,
    "POST /maintenance-plans": build_plan_fields(EQUIPMENT, **ASSIGNEE),
    "PATCH /maintenance-plans/{id}": ASSIGNEE,
    "POST /reports/monthly/email": PROJECT | {"month": "2026-06"},
}

FILES = {"POST /images": encode_image(), "POST /imports/equipment": build_csv({})}


def build_request_template(route):
    collection = route.partition("/{id}")[0].rpartition("/")[2]
    path_values = OTHER_PATH_VALUES | {"id": PATH_IDS_BY_ROUTE.get(route, PATH_IDS.get(collection))}
    request = {
        "path": {name: path_values[name] for name in list_parameters(route, "path")},
        "query": QUERIES.get(route, {}),
        "body": BODIES.get(route),
        "headers": {},
    }
    return Template(json.dumps(request))


def build_request(route, ids):
    return json.loads(build_request_template(route).substitute(ids)) | {"file": FILES.get(route)}


def encode_request(route, request):
    """Return the arguments of httpx's `request`. httpx would refuse NaN and lone surrogates."""
    method, path_template = route.split()
    path_values = {
        name: quote(str(value), safe="", errors="surrogatepass")
        for name, value in request["path"].items()
    }
    query = urlencode(request["query"], errors="surrogatepass")
    arguments = {"method": method, "url": f"{path_template.format_map(path_values)}?{query}"}
    if request["file"] is not None:
        return arguments | {"headers": request["headers"], "files": {"file": request["file"]}}
    body = request["body"]
    return arguments | {
        "headers": {"Content-Type": "application/json"} | request["headers"],
        "content": body if isinstance(body, bytes | None) else json.dumps(body),
    }

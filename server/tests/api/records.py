"""A project with a record of each kind. A list of one project or point has two, for a cursor."""

from dataclasses import dataclass

from plantroom.early_warnings.models import EarlyWarning
from tests.energy.support import create_meter, send_counter
from tests.support import factories, work_factories
from tests.support.api import create_signed_in_client
from tests.support.clock import START_TIME
from tests.support.images import upload_image


@dataclass(frozen=True)
class Tenant:
    # By the names of the placeholders in `requests`.
    ids: dict
    clients: dict


async def create_tenant(admin):
    project = await factories.create_project(admin)
    clients = {
        "gateway": await factories.create_gateway_client(admin, project),
        "technician": await create_signed_in_client(admin.app, "technician", project),
        "manager": await create_signed_in_client(admin.app, "manager", project),
    }
    user_id = clients["technician"].user_id
    records = await create_setup_records(admin, project)
    records |= await create_alarm_records(admin, clients["gateway"], records["point"])
    records |= await create_energy_records(admin, clients["gateway"], records["equipment"])
    records |= await create_work_records(admin, records["equipment"], assigneeId=user_id)
    records["early_warning"] = await insert_early_warning(admin.app, records["point"])
    ids = {name: record["id"] for name, record in records.items()}
    ids |= {"user": user_id, "assignee": user_id, "gateway": clients["gateway"].gateway_id}
    return Tenant(ids, clients)


async def create_setup_records(admin, project):
    building = await factories.create_building(admin, project)
    equipment = await factories.create_equipment(admin, building, code="CH-01")
    point = await factories.create_point(admin, equipment, delaySec=0)
    for limit in (35, 30):
        await admin.patch_json(f"/points/{point['id']}", alarmHigh=limit)
    deletable_building = await factories.create_building(admin, project, name="Podium")
    return {
        "project": project,
        "building": building,
        "equipment": equipment,
        "point": point,
        "image": await upload_image(admin, project),
        "deletable_building": deletable_building,
        "deletable_equipment": await factories.create_equipment(admin, deletable_building),
    }


async def create_alarm_records(admin, gateway, point):
    await gateway.send_value(20, age_sec=60)
    await gateway.send_value(32, age_sec=30)
    [alarm] = await admin.list_items("/alarms", projectId=point["projectId"])
    return {"alarm": alarm, "window": await create_window(admin, alarm["equipment"])}


async def create_window(admin, equipment):
    fields = {"equipmentId": equipment["id"], "endsAt": "2026-06-11T00:00:00Z"}
    return await admin.post_json("/maintenance-windows", **fields)


async def create_energy_records(admin, gateway, equipment):
    meter = await create_meter(admin, equipment)
    await send_counter(gateway, {"2026-06-09 08:00": 0, "2026-06-10 08:00": 120})
    for day in ("2026-06-07", "2026-06-08"):
        correction = await create_correction(admin, meter, day)
        rate = await create_rate(admin, meter, day)
    return {"meter": meter, "correction": correction, "rate": rate}


async def create_correction(admin, meter, day):
    fields = {"pointId": meter["id"], "day": day, "consumption": 90, "reason": "Bill"}
    return await admin.post_json("/energy/corrections", **fields)


async def create_rate(admin, meter, day):
    fields = {"type": meter["energyType"], "kind": "emission_factor", "startsOn": day, "value": 0.5}
    return await admin.post_json("/energy/rates", projectId=meter["projectId"], **fields)


async def create_work_records(admin, equipment, **fields):
    inspection_round = await work_factories.create_round(admin, equipment, **fields)
    started_order = await work_factories.create_work_order(admin, equipment, **fields)
    return {
        "template": {"id": inspection_round["templateId"]},
        "round": inspection_round,
        "order": await work_factories.create_work_order(admin, equipment, **fields),
        "started_order": await work_factories.apply_action(admin, started_order, "start"),
        "unassigned_round": await work_factories.create_round(admin, equipment),
        "unassigned_order": await work_factories.create_work_order(admin, equipment),
        "plan": await work_factories.create_plan(admin, equipment, **fields),
    }


async def insert_early_warning(app, point):
    times = dict.fromkeys(["onset_at", "started_at", "detected_at"], START_TIME)
    warning = EarlyWarning(
        project_id=point["projectId"], point_id=point["id"], kind="high", value=25, **times
    )
    async with app.state.session_factory.begin() as session:
        session.add(warning)
    return {"id": str(warning.id)}

"""A project that gains one more set of records, with its own building and technician, at a time."""

from datetime import timedelta

from tests.api.records import create_correction, create_rate, create_window, insert_early_warning
from tests.early_warnings.series import FAULT_HOUR, build_temperature, send_hours
from tests.energy.support import create_meter, create_metered_project, send_counter
from tests.support import factories, work_factories
from tests.support.api import create_signed_in_client
from tests.support.clock import DAY_SEC, START_TIME
from tests.support.images import upload_image

FAULT_INTERVAL_HOURS = 58


class GrowingProject:
    def __init__(self, admin, project):
        self.admin = admin
        self.project = project
        self.size = 0
        # The project and its first points, by the names of the placeholders in `requests`.
        self.ids = {"project": project["id"]}

    async def add_records(self):
        self.size += 1
        admin, project = self.admin, self.project
        gateway = await factories.create_gateway_client(admin, project)
        building = await factories.create_building(admin, project, name=f"Tower {self.size}")
        chiller = await factories.create_equipment(admin, building, code=f"CH-{self.size:02}")
        pump = await factories.create_equipment(admin, building, upstreamEquipmentId=chiller["id"])
        alarm = await self.add_alarm(gateway, chiller)
        await self.add_alarm(gateway, pump)
        await create_window(admin, pump)
        await self.add_work(chiller, alarm)
        await self.add_energy(gateway, chiller)
        await self.add_unusual_period(gateway, chiller)
        await self.add_point_history(gateway)

    async def add_point_history(self, gateway):
        await self.admin.patch_json(f"/points/{self.ids['point']}", alarmLow=-self.size)
        for age_sec in (self.size * 3600, self.size * 2 * DAY_SEC):
            await gateway.send_value(1, key="flow", age_sec=age_sec)

    async def add_alarm(self, gateway, equipment):
        fields = {"key": "flow", "alarmHigh": 30, "delaySec": 0}
        point = await factories.create_point(self.admin, equipment, **fields)
        self.ids.setdefault("point", point["id"])
        await insert_early_warning(self.admin.app, point)
        await gateway.send_value(32, code=equipment["code"], key="flow")
        [alarm] = await self.admin.list_items("/alarms", equipmentId=equipment["id"])
        return alarm

    async def add_work(self, equipment, alarm):
        admin = self.admin
        technician = await create_signed_in_client(admin.app, "technician", self.project)
        assignee = {"assigneeId": technician.user_id}
        photos = [(await upload_image(admin, self.project))["id"]]
        await work_factories.create_plan(admin, equipment, **assignee)
        await work_factories.create_work_order(
            admin, equipment, alarmId=alarm["id"], photos=photos, **assignee
        )
        work_order = await work_factories.create_work_order(admin, equipment, **assignee)
        await work_factories.apply_action(technician, work_order, "complete")
        await work_factories.create_round(admin, equipment, **assignee)
        inspection_round = await work_factories.create_round(admin, equipment, **assignee)
        result = work_factories.build_result(equipment)
        await work_factories.submit_round(technician, inspection_round, result)

    async def add_energy(self, gateway, equipment):
        start_time = START_TIME - timedelta(days=30 * self.size)
        counter_values = {start_time: 0, START_TIME: 120}
        meter = await create_meter(self.admin, equipment)
        entries = [
            {"ts": time.isoformat(), "values": {"energy": value}}
            for time, value in counter_values.items()
        ]
        await gateway.send_readings({equipment["code"]: entries})
        await create_correction(self.admin, meter, start_time.date().isoformat())
        await create_rate(self.admin, meter, start_time.date().isoformat())
        _, other_gateway = await create_metered_project(self.admin)
        await send_counter(other_gateway, counter_values)

    async def add_unusual_period(self, gateway, equipment):
        if self.size == 1:
            self.ids["history_point"] = (await factories.create_point(self.admin, equipment))["id"]
        values = build_temperature(FAULT_HOUR + self.size * FAULT_INTERVAL_HOURS)
        # Earlier faults widen the usual range, so each is larger. Repeated hours change nothing.
        values[-FAULT_INTERVAL_HOURS:][:10] += 5**self.size
        await send_hours(gateway, values)

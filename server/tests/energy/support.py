from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from tests.support import factories

SHANGHAI = ZoneInfo("Asia/Shanghai")


async def create_meter(admin, equipment, **fields):
    defaults = {"key": "energy", "unit": "kWh", "kind": "meter", "energyType": "electricity"}
    return await factories.create_point(admin, equipment, **defaults | fields)


async def create_metered_project(admin, **fields):
    """Return a new project with one meter, and its gateway."""
    project = await factories.create_project(admin, **fields)
    building = await factories.create_building(admin, project)
    await create_meter(admin, await factories.create_equipment(admin, building, code="CH-01"))
    return project, await factories.create_gateway_client(admin, project)


def parse_time(value):
    """A time without an offset is in Shanghai."""
    instant = datetime.fromisoformat(str(value))
    return instant if instant.tzinfo else instant.replace(tzinfo=SHANGHAI)


def build_timed_values(first_time, values, minutes=15):
    step = timedelta(minutes=minutes)
    return {parse_time(first_time) + index * step: value for index, value in enumerate(values)}


async def send_counter(gateway, values_by_time, key="energy"):
    entries = [
        {"ts": parse_time(time).isoformat(), "values": {key: value}}
        for time, value in values_by_time.items()
    ]
    assert (await gateway.send_readings({"CH-01": entries}))["rejectedReadings"] == []


def build_query(project, first_day, last_day=None, **params):
    defaults = {"projectId": project["id"], "type": "electricity", "interval": "day"}
    return defaults | {"from": first_day, "to": last_day or first_day} | params


async def fetch_report(client, project, *days, **params):
    return await client.get_json("/energy", **build_query(project, *days, **params))


def list_consumption(report):
    return [bucket["consumption"] for bucket in report["buckets"]]


def list_flags(report):
    return [bucket["flags"] for bucket in report["buckets"]]

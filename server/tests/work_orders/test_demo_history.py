import pytest

from dev.demo.staff import seed_staff
from dev.demo.structure import seed_structure
from dev.demo.work_history import seed_finished_orders
from plantroom.clock import get_current_time


@pytest.mark.usefixtures("clock")
async def test_demo_alarms_link_to_their_finished_orders(app, admin):
    async with app.state.session_factory.begin() as session:
        await seed_structure(session)
        await seed_staff(session)
        await session.flush()
        await seed_finished_orders(session, get_current_time())
    alarms = await admin.list_items("/alarms", state="resolved", limit=1000)
    orders = await admin.list_items("/work-orders", state="done", limit=1000)
    links = {alarm["id"]: alarm["workOrderNumber"] for alarm in alarms if alarm["workOrderId"]}
    assert links
    assert links == {order["alarmId"]: order["number"] for order in orders if order["alarmId"]}

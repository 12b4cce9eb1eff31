import asyncio
import secrets
from datetime import UTC, datetime, timedelta

import pytest
from time_machine import travel

from plantroom.realtime.events import publish_user_event
from plantroom.realtime.protocol import PONG
from plantroom.schemas import Schema
from tests.faults.deployment import kill_workers, run_sender, wait_until
from tests.support.api import get_refusal
from tests.support.smtp import SmtpServer
from tests.support.sockets import connect_socket
from tests.work_orders.factories import create_template

pytestmark = pytest.mark.usefixtures("point")

LISTENER_SOURCE = (
    "FROM pg_stat_activity"
    " WHERE datname = current_database() AND application_name = 'plantroom_listener'"
)


class Padding(Schema):
    text: str


async def test_workers_killed_during_ingest_lose_nothing(deployment, admin, gateway):
    server = await deployment.start_server(worker_count=2)
    admin_client = await deployment.open_client(server.url, admin)
    async with run_sender(await deployment.open_client(server.url, gateway)) as sender:
        [alarm] = await admin.list_items("/alarms")
        path, headers = f"/alarms/{alarm['id']}/acknowledge", {"Idempotency-Key": "key-1"}
        response = await admin_client.post(path, headers=headers)
        kill_workers(server)
        await sender.wait_for_acknowledgements()

    assert sender.acknowledged_values <= set(await deployment.fetch_values())
    assert [alarm["state"] for alarm in await admin.list_items("/alarms")] == ["acknowledged"]
    assert (await admin_client.post(path, headers=headers)).json() == response.json()


async def test_database_outage_answers_503_and_loses_nothing(deployment, admin, gateway):
    server = await deployment.start_server()
    client = await deployment.open_client(server.url, admin)
    async with run_sender(await deployment.open_client(server.url, gateway)) as sender:
        async with deployment.disconnect_database():
            await wait_until(lambda: 503 in sender.status_codes)
            refusals = {get_refusal(await client.get(path)) for path in ("/health", "/alarms")}
        await sender.wait_for_acknowledgements()

    assert refusals == {(503, "database_unavailable")}
    assert sender.status_codes == {200, 503}
    assert sender.acknowledged_values <= set(await deployment.fetch_values())
    assert len(await admin.list_items("/alarms")) == 1


async def test_lost_listener_closes_sockets_and_recovers(deployment, admin, gateway, point):
    await deployment.start_server()
    async with connect_socket(admin) as socket:
        await deployment.fetch_column(f"SELECT pg_terminate_backend(pid) {LISTENER_SOURCE}")
        await socket.wait_until_closed()
    await wait_until(lambda: deployment.read_logs().count("event_listener_connected") == 2)
    async with connect_socket(admin) as socket:
        await gateway.send_value(32)
        assert (await socket.receive_event("alarm:new"))["pointId"] == point["id"]


async def test_unread_socket_is_dropped_and_delays_no_other(
    deployment, admin, technician, gateway, point
):
    async def publish_and_check_dropped():
        async with deployment.app.state.session_factory.begin() as session:
            for _ in range(500):
                data = Padding(text=secrets.token_urlsafe(2000))
                publish_user_event(session, user_id=technician.user_id, name="padding", data=data)
            publish_user_event(session, user_id=admin.user_id, name="marker", data=Schema())
        await socket.receive_event("marker")
        for client_socket in (socket, unread_socket):
            await client_socket.websocket.send(PONG)
        return "slow_socket_closed" in deployment.read_logs()

    await deployment.start_server()
    async with connect_socket(admin) as socket, connect_socket(technician) as unread_socket:
        unread_socket.websocket.transport.pause_reading()
        await wait_until(publish_and_check_dropped)
        await gateway.send_value(32)
        assert (await socket.receive_event("alarm:new"))["pointId"] == point["id"]
        unread_socket.websocket.transport.abort()


async def test_client_of_one_server_sees_the_alarm_of_another(deployment, admin, gateway, point):
    first, second = await asyncio.gather(deployment.start_server(), deployment.start_server())
    deployment.app.state.port = first.port
    client = await deployment.open_client(second.url, gateway)
    async with connect_socket(admin) as socket:
        await client.post("/readings", json={"CH-01": [{"temperature": 32}]})
        assert (await socket.receive_event("alarm:new"))["pointId"] == point["id"]


async def test_two_servers_send_each_mail_once_after_an_smtp_outage(deployment, admin):
    await asyncio.gather(deployment.start_server(), deployment.start_server())
    emails = [f"new-{index}@example.com" for index in range(10)]
    for email in emails:
        await admin.post_json("/staff", email=email, name="New", role="technician")
    await deployment.wait_for_log("mail_delivery_failed")

    async def is_outbox_empty():
        return not await deployment.fetch_column("SELECT id FROM mail_outbox")

    smtp_server, port = SmtpServer(), deployment.app.state.settings.smtp_url.port
    async with await asyncio.start_server(smtp_server.handle_connection, "127.0.0.1", port):
        await wait_until(is_outbox_empty)
    assert sorted(message["To"] for message in smtp_server.messages) == emails


async def test_two_servers_generate_each_missed_round_once(deployment, admin, equipment):
    async def is_caught_up():
        return await deployment.fetch_column(
            "SELECT id FROM inspection_templates WHERE next_round_date > current_date - 2"
        )

    with travel(datetime.now(UTC) - timedelta(days=10)):
        await create_template(admin, equipment, frequency="daily")
    await asyncio.gather(deployment.start_server(), deployment.start_server())
    await wait_until(is_caught_up)

    due_dates = await deployment.fetch_column("SELECT due_date FROM inspection_rounds ORDER BY 1")
    assert due_dates[:11] == [due_dates[0] + timedelta(days=index) for index in range(11)]
    assert "job_failed" not in deployment.read_logs()

"""Two servers on one database, shared by these tests. Each test waits for their recovery."""

import asyncio
import json
import secrets
from datetime import UTC, datetime, timedelta
from types import SimpleNamespace

import pytest
from prometheus_client.parser import text_string_to_metric_families
from time_machine import travel

from dev.processes import find_free_port
from plantroom.realtime.events import publish_user_event
from plantroom.realtime.protocol import PONG
from plantroom.schemas import Schema
from tests.faults.deployment import create_client, kill_workers, wait_until
from tests.faults.sender import run_sender
from tests.support import factories
from tests.support.api import create_signed_in_client, get_refusal
from tests.support.smtp import SmtpServer
from tests.support.sockets import connect_socket
from tests.support.work_factories import create_template

pytestmark = pytest.mark.usefixtures("servers", "point")


class Padding(Schema):
    text: str


def expect_listeners(deployment, worker_count):
    return deployment.expect_log_lines("event_listener_connected", worker_count)


@pytest.fixture(scope="module")
async def outdated_template(deployment):
    """A daily template that is ten rounds behind when the workers start."""
    admin = await create_signed_in_client(deployment.app, "admin")
    building = await factories.create_building(admin, await factories.create_project(admin))
    equipment = await factories.create_equipment(admin, building)
    with travel(datetime.now(UTC) - timedelta(days=10)):
        return await create_template(admin, equipment, frequency="daily")


@pytest.fixture(scope="module")
async def servers(deployment, outdated_template):
    """`connect_socket` connects to `single_worker`."""
    metrics_port = find_free_port()
    async with (
        deployment.start_server(worker_count=2, METRICS_PORT=str(metrics_port)) as multi_worker,
        deployment.start_server() as single_worker,
    ):
        await wait_until(lambda: deployment.count_log_lines("event_listener_connected") >= 3)
        deployment.app.state.port = single_worker.port
        yield SimpleNamespace(
            multi_worker=multi_worker,
            single_worker=single_worker,
            metrics_url=f"http://127.0.0.1:{metrics_port}/metrics",
        )


async def test_each_missed_round_is_generated_once(deployment):
    statement = "SELECT id FROM inspection_templates WHERE next_round_date > current_date - 2"
    await wait_until(lambda: deployment.fetch_column(statement))
    due_dates = await deployment.fetch_column("SELECT due_date FROM inspection_rounds ORDER BY 1")
    assert due_dates[:11] == [due_dates[0] + timedelta(days=index) for index in range(11)]
    assert deployment.count_log_lines("UniqueViolationError") == 0


async def test_each_mail_is_sent_once_after_an_smtp_outage(deployment, admin):
    async def is_outbox_empty():
        return not await deployment.fetch_column("SELECT id FROM mail_outbox")

    emails = [f"new-{index}@example.com" for index in range(10)]
    async with deployment.expect_log_lines("mail_delivery_failed"):
        for email in emails:
            await admin.post_json("/staff", email=email, name="New", role="technician")
    smtp_server, port = SmtpServer(), deployment.app.state.settings.smtp_url.port
    async with await asyncio.start_server(smtp_server.handle_connection, "127.0.0.1", port):
        await wait_until(is_outbox_empty)
    assert sorted(message["To"] for message in smtp_server.messages) == emails


async def test_client_of_one_server_sees_the_alarm_of_another(servers, manager, gateway, point):
    client = create_client(servers.multi_worker, gateway)
    async with connect_socket(manager) as socket:
        await client.post("/readings", json={"CH-01": [{"temperature": 32}]})
        assert (await socket.receive_event("alarm:new"))["pointId"] == point["id"]


async def test_logs_are_json_with_request_ids(deployment, servers, admin):
    response = await create_client(servers.single_worker, admin).get("/unknown")
    request_id = response.headers["X-Request-ID"]
    await wait_until(lambda: deployment.count_log_lines(request_id))
    records = [json.loads(line) for line in deployment.read_log_lines()]
    assert [item["status"] for item in records if item.get("request_id") == request_id] == [404]


async def test_logs_hold_no_secrets(deployment, servers, admin, gateway):
    client = create_client(servers.single_worker, admin)
    gateway_client = create_client(servers.single_worker, gateway)
    async with deployment.expect_log_lines("request_handled", 3):
        await client.post("/auth/login", json={"email": admin.email, "password": "password-1"})
        await client.get("/alarms?token=query-secret")
        await gateway_client.post("/readings", json={"CH-01": [{"temperature": 20}]})
    secret_values = [admin.token, gateway.token, "password-1", "query-secret"]
    assert [value for value in secret_values if deployment.count_log_lines(value)] == []


async def test_unread_socket_is_dropped_and_delays_no_other(
    deployment, manager, technician, gateway, point
):
    async def publish_and_check_dropped():
        async with deployment.app.state.session_factory.begin() as session:
            for _ in range(500):
                data = Padding(text=secrets.token_urlsafe(2000))
                publish_user_event(session, user_id=technician.user_id, name="padding", data=data)
            publish_user_event(session, user_id=manager.user_id, name="marker", data=Schema())
        await socket.receive_event("marker")
        for client_socket in (socket, unread_socket):
            await client_socket.websocket.send(PONG)
        return deployment.count_log_lines("slow_socket_closed")

    async with connect_socket(manager) as socket, connect_socket(technician) as unread_socket:
        unread_socket.websocket.transport.pause_reading()
        await wait_until(publish_and_check_dropped)
        await gateway.send_value(32)
        assert (await socket.receive_event("alarm:new"))["pointId"] == point["id"]
        unread_socket.websocket.transport.abort()


async def test_lost_listener_closes_sockets_and_recovers(deployment, manager, gateway, point):
    async with expect_listeners(deployment, 3), connect_socket(manager) as socket:
        await deployment.fetch_column(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND application_name = 'plantroom_listener'"
        )
        await socket.wait_until_closed()
    async with connect_socket(manager) as socket:
        await gateway.send_value(32)
        assert (await socket.receive_event("alarm:new"))["pointId"] == point["id"]


async def test_database_outage_answers_503_and_loses_nothing(
    deployment, servers, manager, gateway, point
):
    client = create_client(servers.single_worker, manager)
    async with (
        expect_listeners(deployment, 3),
        run_sender(create_client(servers.single_worker, gateway)) as sender,
    ):
        async with deployment.disconnect_database():
            await wait_until(lambda: 503 in sender.status_codes)
            refusals = {get_refusal(await client.get(path)) for path in ("/health", "/alarms")}
        await sender.wait_for_acknowledgements()
    assert refusals == {(503, "database_unavailable")}
    assert sender.status_codes == {200, 503}
    assert sender.acknowledged_values <= set(await deployment.fetch_values(point))
    assert len(await manager.list_items("/alarms")) == 1


async def test_workers_killed_during_ingest_lose_nothing(
    deployment, servers, manager, gateway, point
):
    client = create_client(servers.multi_worker, manager)
    async with (
        expect_listeners(deployment, 2),
        run_sender(create_client(servers.multi_worker, gateway)) as sender,
    ):
        [alarm] = await manager.list_items("/alarms")
        path, headers = f"/alarms/{alarm['id']}/acknowledge", {"Idempotency-Key": "key-1"}
        response = await client.post(path, headers=headers)
        kill_workers(servers.multi_worker)
        await sender.wait_for_acknowledgements()
    assert sender.acknowledged_values <= set(await deployment.fetch_values(point))
    assert [alarm["state"] for alarm in await manager.list_items("/alarms")] == ["acknowledged"]
    assert (await client.post(path, headers=headers)).json() == response.json()


async def test_metrics_sum_all_workers_and_outlive_them(deployment, servers, admin):
    client = create_client(servers.multi_worker, admin)
    async with deployment.expect_log_lines("/alarms/unknown", 20):
        await asyncio.gather(*(client.get("/alarms/unknown") for _ in range(20)))
    async with expect_listeners(deployment, 2):
        kill_workers(servers.multi_worker)
    values = [
        sample.value
        for family in text_string_to_metric_families((await client.get(servers.metrics_url)).text)
        for sample in family.samples
        if sample.labels == {"method": "GET", "route": "/alarms/{id}", "status": "404"}
    ]
    assert values == [20]

import asyncio
import logging

import pytest
from fastapi import FastAPI, Request, Response
from pydantic import HttpUrl

from plantroom.jobs import runner
from plantroom.jobs.schedule import build_jobs
from plantroom.notifications.relay import PUSH_LIFETIME
from tests.support.server import serve_app, wait_until
from tests.support.sockets import connect_socket

pytestmark = pytest.mark.usefixtures("clock", "technician", "alarm")


@pytest.fixture(scope="module")
async def running_relay():
    app = FastAPI()

    @app.post("/push")
    async def record_push(request: Request):
        app.state.requests.append(await request.json())
        await app.state.can_respond.wait()
        return Response(status_code=app.state.status_code, headers={"Location": "/push"})

    async with serve_app(app) as port:
        app.state.url = HttpUrl(f"http://127.0.0.1:{port}/push?key=relay-secret")
        yield app.state


@pytest.fixture
def relay(running_relay):
    running_relay.requests = []
    running_relay.status_code = 204
    running_relay.can_respond = asyncio.Event()
    running_relay.can_respond.set()
    yield running_relay
    running_relay.can_respond.set()


@pytest.fixture
def run_job(app, settings, relay):
    relay_settings = settings.model_copy(update={"push_relay_url": relay.url})
    jobs = {job.name: job for job in build_jobs(relay_settings)}
    return lambda name: runner.run_job(jobs[name], app.state.session_factory)


@pytest.fixture
def deliver_after(clock, run_job, relay):
    async def shift_and_get_new_requests(seconds):
        clock.shift(seconds)
        relay.requests = []
        await run_job("dispatch_pushes")
        await run_job("deliver_relay_pushes")
        return relay.requests

    return shift_and_get_new_requests


async def test_relay_gets_the_socket_push_with_user_and_tokens(technician, deliver_after):
    await technician.put_json("/me/push-token", token="device-1")
    async with connect_socket(technician) as socket:
        requests = await deliver_after(0)
        push = await socket.receive_event("push")
    assert requests == [push | {"userId": technician.user_id, "tokens": ["device-1"]}]


async def test_accepted_push_is_sent_once(deliver_after):
    assert [len(await deliver_after(seconds)) for seconds in (0, 60)] == [1, 0]


async def test_retries_back_off(relay, deliver_after):
    relay.status_code = 503
    assert [len(await deliver_after(1)) for _ in range(8)] == [1, 1, 0, 1, 0, 0, 0, 1]


async def test_timeout_is_retried_with_the_same_id(relay, deliver_after, execute_sql, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr("plantroom.notifications.relay.TIMEOUT_SEC", 0.1)
        relay.can_respond.clear()
        await deliver_after(0)
    [(push_id,)] = await execute_sql("SELECT id FROM relay_outbox")
    relay.can_respond.set()
    assert {request["id"] for request in await deliver_after(1)} == {str(push_id)}


async def test_push_expires(relay, deliver_after):
    relay.status_code = 503
    await deliver_after(0)
    assert await deliver_after(PUSH_LIFETIME) == []


async def test_redirect_is_a_failure_and_is_not_followed(relay, deliver_after):
    relay.status_code = 307
    assert [len(await deliver_after(seconds)) for seconds in (0, 1)] == [1, 1]


async def test_retry_omits_the_token_of_a_signed_out_device(technician, relay, deliver_after):
    await technician.put_json("/me/push-token", token="device-1")
    relay.status_code = 503
    await deliver_after(0)
    await technician.post_json("/auth/logout")
    assert [request["tokens"] for request in await deliver_after(1)] == [[]]


@pytest.mark.parametrize("change", [{"active": False}, {"projectIds": []}])
async def test_retries_stop_when_access_ends(admin, technician, relay, deliver_after, change):
    relay.status_code = 503
    await deliver_after(0)
    await admin.patch_json(f"/staff/{technician.user_id}", **change)
    assert await deliver_after(1) == []


async def test_stalled_relay_delays_no_socket_push(clock, technician, gateway, relay, run_job):
    relay.can_respond.clear()
    await run_job("dispatch_pushes")
    delivery = asyncio.create_task(run_job("deliver_relay_pushes"))
    await wait_until(lambda: relay.requests)
    for value in (20, 32):
        clock.shift(300)
        await gateway.send_value(value)
    async with connect_socket(technician) as socket:
        await run_job("dispatch_pushes")
        await socket.receive_event("push")
    assert not delivery.done()
    relay.can_respond.set()
    await delivery


async def test_relay_url_is_not_logged(relay, deliver_after, caplog, capsys):
    caplog.set_level(logging.INFO)
    relay.status_code = 503
    await deliver_after(0)
    messages = [message for name, _, message in caplog.record_tuples if name != "uvicorn.access"]
    assert "relay-secret" not in "".join([*messages, *capsys.readouterr()])

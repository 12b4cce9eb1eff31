from uuid import UUID

import pytest

from plantroom.realtime.events import publish_user_event
from plantroom.schemas import Schema
from tests.support.sockets import connect_socket


@pytest.fixture
def receive_pushes(app, run_job, technician):
    """Run the push job, and return the pushes that reach a socket of `client`."""

    async def dispatch_and_collect_pushes(client=technician):
        async with connect_socket(client) as socket:
            await run_job("dispatch_pushes")
            # Events arrive in order, so an empty one marks the end.
            async with app.state.session_factory.begin() as session:
                publish_user_event(
                    session, user_id=UUID(client.user_id), name="push", data=Schema()
                )
            pushes = []
            while push := await socket.receive_event("push"):
                pushes.append(push)
            return pushes

    return dispatch_and_collect_pushes


@pytest.fixture
def send_values(clock, gateway):
    """Send each value one second after the previous one."""

    async def shift_and_send_values(*values, **options):
        for value in values:
            clock.shift(1)
            await gateway.send_value(value, **options)

    return shift_and_send_values


@pytest.fixture
def escalate_after(clock, run_job, smtp_server, deliver_mail):
    async def shift_and_get_new_mail(seconds):
        clock.shift(seconds)
        smtp_server.reset_state()
        await run_job("escalate_alarms")
        return await deliver_mail()

    return shift_and_get_new_mail

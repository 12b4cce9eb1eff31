"""Every test runs against real PostgreSQL, with a second project that must stay invisible."""

import asyncio
from unittest.mock import patch

import pytest
from sqlalchemy import Engine, event, text

from dev.databases import create_temporary_database
from plantroom.app import create_app
from plantroom.config import Settings
from plantroom.jobs import runner
from plantroom.jobs.schedule import build_jobs
from tests.support import factories
from tests.support.api import ApiClient, create_signed_in_client
from tests.support.clock import START_TIME
from tests.support.database import delete_all_rows
from tests.support.server import serve_app
from tests.support.smtp import SmtpServer


@pytest.fixture(scope="session")
async def smtp_server():
    server = SmtpServer()
    async with await asyncio.start_server(server.handle_connection, "127.0.0.1") as listener:
        server.port = listener.sockets[0].getsockname()[1]
        yield server


@pytest.fixture(scope="session")
async def settings(tmp_path_factory, smtp_server):
    async with create_temporary_database() as database_url:
        yield Settings(
            database_url=database_url,
            jwt_secret="a-secret-for-tests-of-32-characters",
            smtp_url=f"smtp://127.0.0.1:{smtp_server.port}",
            mail_from="Plantroom <plantroom@example.com>",
            upload_directory=tmp_path_factory.mktemp("uploads"),
        )


@pytest.fixture(scope="session")
async def running_app(settings):
    app = create_app(settings, jobs=[])
    async with serve_app(app) as port:
        app.state.port = port
        yield app


@pytest.fixture(scope="session", autouse=True)
def reduce_bcrypt_cost():
    with patch("plantroom.auth.passwords.BCRYPT_COST", 4):
        yield


@pytest.fixture
async def app(running_app, smtp_server):
    """The application on an empty database. Jobs run only through the `run_job` fixture."""
    smtp_server.reset_state()
    await delete_all_rows(running_app.state.session_factory)
    return running_app


@pytest.fixture
def execute_sql(app):
    async def execute_statement(statement, **parameters):
        async with app.state.session_factory.begin() as session:
            result = await session.execute(text(statement), parameters)
            return result.all() if result.returns_rows else None

    return execute_statement


@pytest.fixture
def statements():
    """The SQL statements that this process has run during the test."""
    recorded_statements = []

    def record_statement(statement, **_details):
        recorded_statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement, named=True)
    yield recorded_statements
    event.remove(Engine, "before_cursor_execute", record_statement)


@pytest.fixture
def run_job(app, settings):
    jobs = {job.name: job for job in build_jobs(settings)}
    return lambda name: runner.run_job(jobs[name], app.state.session_factory)


@pytest.fixture
def deliver_mail(run_job, smtp_server):
    async def deliver_and_get_messages():
        await run_job("deliver_mail")
        return smtp_server.messages

    return deliver_and_get_messages


@pytest.fixture
def clock(time_machine):
    """A clock frozen at `START_TIME`. `clock.shift(seconds)` advances it."""
    time_machine.move_to(START_TIME, tick=False)
    return time_machine


@pytest.fixture(autouse=True)
def freeze_clock_first(request):
    """Set up `clock`, in a test that uses it, before the fixtures that create records."""
    if "clock" in request.fixturenames:
        request.getfixturevalue("clock")


@pytest.fixture
def anonymous(app):
    return ApiClient(app)


@pytest.fixture
async def admin(app):
    return await create_signed_in_client(app, "admin")


@pytest.fixture
async def other_project(admin):
    return await factories.create_project(admin, name="Other project")


@pytest.fixture
async def project(admin, other_project):
    return await factories.create_project(admin)


@pytest.fixture
async def manager(app, project):
    return await create_signed_in_client(app, "manager", project)


@pytest.fixture
async def technician(app, project):
    return await create_signed_in_client(app, "technician", project)


@pytest.fixture
async def colleague(app, project):
    """A second technician of `project`."""
    return await create_signed_in_client(app, "technician", project)


@pytest.fixture
async def other_manager(app, other_project):
    """A manager who has no access to `project`."""
    return await create_signed_in_client(app, "manager", other_project)


@pytest.fixture
async def building(admin, project):
    return await factories.create_building(admin, project)


@pytest.fixture
async def equipment(admin, building):
    return await factories.create_equipment(admin, building, code="CH-01")


@pytest.fixture
async def point(admin, equipment):
    """The point `temperature` of CH-01, which alarms above 30 without a delay."""
    return await factories.create_point(admin, equipment, alarmHigh=30, delaySec=0)


@pytest.fixture
async def gateway(admin, project):
    return await factories.create_gateway_client(admin, project)


@pytest.fixture
async def alarm(admin, gateway, point):
    await gateway.send_value(32)
    [alarm] = await admin.list_items("/alarms")
    return alarm

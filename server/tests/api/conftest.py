"""These tests share one set of records, because each of their requests is rolled back."""

import re
from unittest.mock import patch

import pytest
from sqlalchemy import text
from sqlalchemy.ext.asyncio import async_sessionmaker
from time_machine import travel

from tests.api.records import create_tenant
from tests.api.requests import encode_request
from tests.support.api import create_signed_in_client
from tests.support.clock import START_TIME
from tests.support.database import delete_all_rows


@pytest.fixture(scope="module")
async def app(running_app):
    await delete_all_rows(running_app.state.session_factory)
    with travel(START_TIME, tick=False):
        yield running_app


@pytest.fixture(scope="module")
async def admin(app):
    return await create_signed_in_client(app, "admin")


@pytest.fixture(scope="module")
async def credentials(app):
    client, password = await create_signed_in_client(app, "technician"), "correct password"
    await client.put_json("/auth/password", password=password)
    await client.post_json("/auth/code/request", email=client.email)
    async with app.state.session_factory() as session:
        mail_body = await session.scalar(text("SELECT body FROM mail_outbox"))
    return {"email": client.email, "password": password, "code": re.search(r"\d{6}", mail_body)[0]}


@pytest.fixture(scope="module")
async def other_tenant(admin):
    return await create_tenant(admin)


@pytest.fixture(scope="module")
async def tenant(admin, credentials, other_tenant):
    tenant = await create_tenant(admin)
    tenant.ids.update(credentials)
    return tenant


@pytest.fixture(scope="module")
async def send_request(app):
    """Send a request, after any deletion of `deleted_project_id`, and roll both back."""

    async def send_and_roll_back(client, route, request, *, deleted_project_id=None):
        await connection.begin()
        try:
            if deleted_project_id:
                statement = text("DELETE FROM projects WHERE id = :id")
                await connection.execute(statement, {"id": deleted_project_id})
            with patch.object(app.state, "session_factory", session_factory):
                return await client.request(**encode_request(route, request))
        finally:
            await connection.rollback()

    async with app.state.session_factory.kw["bind"].connect() as connection:
        session_factory = async_sessionmaker(
            connection, expire_on_commit=False, join_transaction_mode="create_savepoint"
        )
        yield send_and_roll_back

"""Requests that overlap a revocation or the cleanup job."""

import asyncio

import pytest
from sqlalchemy import text

from plantroom.auth import service
from plantroom.auth.rate_limits import WINDOW_DURATION
from tests.support.api import ApiClient, get_refusal
from tests.support.server import wait_until

PASSWORD = "correct password"
LOCK_WAITS_QUERY = (
    "SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


@pytest.fixture
async def account_owner(app, technician):
    response = await technician.put_json("/auth/password", password=PASSWORD)
    return ApiClient(app, response["accessToken"])


@pytest.fixture
def sign_in(anonymous, technician, account_owner):
    credentials = {"email": technician.email, "password": PASSWORD}
    return lambda: anonymous.post("/auth/login", json=credentials)


@pytest.fixture
def start_until_blocked(execute_sql):
    """Start a coroutine, and return its task once it has finished or waits for a lock."""

    async def start_task(coroutine):
        task = asyncio.create_task(coroutine)
        await wait_until(lambda: task.done() or execute_sql(LOCK_WAITS_QUERY))
        return task

    return start_task


async def test_password_changed_during_sign_in_is_refused(account_owner, sign_in, monkeypatch):
    verify_password = service.verify_password

    async def change_and_verify_password(*arguments):
        await account_owner.put_json("/auth/password", password="another password")
        return await verify_password(*arguments)

    monkeypatch.setattr(service, "verify_password", change_and_verify_password)
    assert get_refusal(await sign_in()) == (401, "invalid_credentials")


async def test_deactivation_during_sign_in_revokes_its_token(
    app, admin, technician, sign_in, start_until_blocked, monkeypatch
):
    path, issue_token, tasks = f"/staff/{technician.user_id}", service.issue_token, []

    async def deactivate_and_issue_token(*arguments, **options):
        tasks.append(await start_until_blocked(admin.patch_json(path, active=False)))
        return await issue_token(*arguments, **options)

    monkeypatch.setattr(service, "issue_token", deactivate_and_issue_token)
    client = ApiClient(app, (await sign_in()).json()["accessToken"])
    await asyncio.gather(*tasks)
    await admin.patch_json(path, active=True)
    assert (await client.get("/me")).status_code == 401


async def test_token_revoked_during_a_password_change_changes_nothing(
    account_owner, sign_in, monkeypatch
):
    hash_password = service.hash_password

    async def sign_out_and_hash_password(password):
        await account_owner.post_json("/auth/logout")
        return await hash_password(password)

    monkeypatch.setattr(service, "hash_password", sign_out_and_hash_password)
    response = await account_owner.put("/auth/password", json={"password": "another password"})
    assert (response.status_code, (await sign_in()).status_code) == (401, 200)


async def test_cleanup_does_not_deadlock_with_a_code_request(
    clock, app, admin, anonymous, run_job, start_until_blocked
):
    await anonymous.post_json("/auth/code/request", email=admin.email)
    clock.shift(WINDOW_DURATION)
    # A code request locks its rate limit, and then its code.
    async with app.state.session_factory.begin() as session:
        await session.execute(text("SELECT 1 FROM rate_limit_windows FOR UPDATE"))
        cleanup = await start_until_blocked(run_job("delete_expired_credentials"))
        await session.execute(text("SELECT 1 FROM sign_in_codes FOR UPDATE"))
    assert await asyncio.gather(cleanup, return_exceptions=True) == [None]


async def test_scope_change_during_project_deletion_is_not_found(
    app, admin, technician, other_project, start_until_blocked
):
    async with app.state.session_factory.begin() as session:
        await session.execute(text("DELETE FROM projects WHERE id = :id"), other_project)
        body = {"projectIds": [other_project["id"]]}
        request = await start_until_blocked(admin.patch(f"/staff/{technician.user_id}", json=body))
    assert (await request).status_code == 404

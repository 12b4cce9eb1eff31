import asyncio
import re

import pytest

from plantroom.auth.service import MAX_ATTEMPTS_PER_EMAIL
from tests.support.api import ApiClient, get_refusal


@pytest.fixture
async def code(clock, admin, anonymous, deliver_mail):
    await anonymous.post_json("/auth/code/request", email=admin.email)
    [message] = await deliver_mail()
    return re.search(r"\d{6}", message.get_content()).group()


@pytest.fixture
def verify_code(admin, anonymous):
    return lambda code: anonymous.post(
        "/auth/code/verify", json={"email": admin.email, "code": code}
    )


async def test_mailed_code_signs_in(app, admin, code, verify_code):
    client = ApiClient(app, (await verify_code(code)).json()["accessToken"])
    assert (await client.get_json("/me"))["userId"] == admin.user_id


async def test_code_is_stored_hashed(code, execute_sql):
    [(digest,)] = await execute_sql("SELECT code_digest FROM sign_in_codes")
    assert code.encode() not in digest


async def test_code_is_single_use(code, verify_code):
    await verify_code(code)
    assert get_refusal(await verify_code(code)) == (401, "invalid_code")


@pytest.mark.parametrize(("age_sec", "expected_status"), [(599, 200), (600, 401)])
async def test_code_expires_after_ten_minutes(clock, code, verify_code, age_sec, expected_status):
    clock.shift(age_sec)
    assert (await verify_code(code)).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 401)])
async def test_code_is_invalid_after_five_failures(
    code, verify_code, failure_count, expected_status
):
    for _ in range(failure_count):
        await verify_code("incorrect")
    assert (await verify_code(code)).status_code == expected_status


@pytest.mark.usefixtures("code")
async def test_delivered_code_leaves_the_outbox(execute_sql):
    assert await execute_sql("SELECT * FROM mail_outbox") == []


@pytest.mark.usefixtures("code")
async def test_job_deletes_expired_codes(clock, run_job, execute_sql):
    clock.shift(600)
    await run_job("delete_expired_credentials")
    assert await execute_sql("SELECT * FROM sign_in_codes") == []


async def test_request_for_an_unknown_email_succeeds_without_mail(anonymous, deliver_mail):
    await anonymous.post_json("/auth/code/request", email="nobody@example.com")
    assert await deliver_mail() == []


async def test_code_requests_are_rate_limited(anonymous):
    for _ in range(MAX_ATTEMPTS_PER_EMAIL + 1):
        response = await anonymous.post("/auth/code/request", json={"email": "a@example.com"})
    assert get_refusal(response) == (429, "rate_limited")


async def test_code_mailed_to_a_previous_email_is_invalid(admin, anonymous, code):
    await admin.patch_json(f"/staff/{admin.user_id}", email="new@example.com")
    credentials = {"email": "new@example.com", "code": code}
    assert (await anonymous.post("/auth/code/verify", json=credentials)).status_code == 401


async def test_concurrent_uses_of_a_code_admit_one(code, verify_code):
    responses = await asyncio.gather(*(verify_code(code) for _ in range(3)))
    assert sorted(response.status_code for response in responses) == [200, 401, 401]

import pytest

from plantroom.auth.rate_limits import WINDOW_DURATION
from plantroom.auth.service import MAX_ATTEMPTS_PER_EMAIL
from plantroom.auth.tokens import TOKEN_LIFETIME
from tests.support.api import ApiClient, get_refusal

PASSWORD = "correct password"


@pytest.fixture
async def sign_in(admin, anonymous):
    await admin.put_json("/auth/password", password=PASSWORD)

    async def post_credentials(email=admin.email, password=PASSWORD):
        return await anonymous.post("/auth/login", json={"email": email, "password": password})

    return post_credentials


@pytest.fixture
async def signed_in_client(app, sign_in):
    return ApiClient(app, (await sign_in()).json()["accessToken"])


async def test_token_identifies_its_user(signed_in_client, admin):
    assert (await signed_in_client.get_json("/me"))["userId"] == admin.user_id


async def test_email_ignores_case_and_surrounding_spaces(sign_in, admin):
    assert (await sign_in(email=f" {admin.email.upper()} ")).status_code == 200


@pytest.mark.parametrize("password", ["incorrect", "", "x" * 100, "a\x00b"])
async def test_incorrect_password_is_refused(sign_in, password):
    assert get_refusal(await sign_in(password=password)) == (401, "invalid_credentials")


async def test_refusal_does_not_reveal_whether_the_email_exists(sign_in):
    known_response = await sign_in(password="incorrect")
    unknown_response = await sign_in(email="nobody@example.com")
    assert known_response.json() == unknown_response.json()


async def test_account_without_a_profile_is_refused(sign_in, execute_sql):
    await execute_sql("DELETE FROM staff")
    assert get_refusal(await sign_in()) == (403, "no_profile")


async def test_repeated_failures_are_rate_limited(sign_in):
    for _ in range(MAX_ATTEMPTS_PER_EMAIL):
        await sign_in(password="incorrect")
    assert get_refusal(await sign_in()) == (429, "rate_limited")


async def test_rate_limit_ends_with_its_window(clock, sign_in):
    for _ in range(MAX_ATTEMPTS_PER_EMAIL + 1):
        await sign_in(password="incorrect")
    clock.shift(WINDOW_DURATION)
    assert (await sign_in()).status_code == 200


async def test_successful_sign_ins_are_not_rate_limited(sign_in):
    responses = [await sign_in() for _ in range(MAX_ATTEMPTS_PER_EMAIL + 1)]
    assert responses[-1].status_code == 200


async def test_token_expires(clock, signed_in_client):
    clock.shift(TOKEN_LIFETIME)
    assert get_refusal(await signed_in_client.get("/me")) == (401, "invalid_token")


async def test_renewed_token_outlives_the_first(clock, app, signed_in_client):
    clock.shift(TOKEN_LIFETIME / 2)
    renewal = await signed_in_client.post_json("/auth/renew")
    clock.shift(TOKEN_LIFETIME / 2)
    assert (await ApiClient(app, renewal["accessToken"]).get("/me")).status_code == 200


async def test_sign_out_revokes_the_token(signed_in_client):
    await signed_in_client.post_json("/auth/logout")
    assert (await signed_in_client.get("/me")).status_code == 401


async def test_password_change_revokes_the_tokens_of_other_devices(app, sign_in, signed_in_client):
    other_device = ApiClient(app, (await sign_in()).json()["accessToken"])
    await signed_in_client.put_json("/auth/password", password="another password")
    assert (await other_device.get("/me")).status_code == 401


@pytest.mark.parametrize("password", ["short", "密" * 25])
async def test_new_password_outside_the_size_limits_is_refused(admin, password):
    assert (await admin.put("/auth/password", json={"password": password})).status_code == 422


async def test_password_change_replaces_the_callers_token(app, signed_in_client):
    response = await signed_in_client.put_json("/auth/password", password="another password")
    clients = (signed_in_client, ApiClient(app, response["accessToken"]))
    assert [(await client.get("/me")).status_code for client in clients] == [401, 200]


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/login"), ("PUT", "/auth/password")])
async def test_password_with_a_lone_surrogate_is_refused(admin, method, path):
    content = rb'{"email": "a@example.com", "password": "password\ud800"}'
    headers = {"Content-Type": "application/json"}
    assert (await admin.request(method, path, content=content, headers=headers)).status_code == 422

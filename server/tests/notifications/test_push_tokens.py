import asyncio

import pytest


async def register_token(client, token="device-1"):
    await client.put_json("/me/push-token", token=token)


@pytest.fixture
def get_tokens(admin):
    async def get_staff_tokens(client):
        return (await admin.get_json(f"/staff/{client.user_id}"))["pushTokens"]

    return get_staff_tokens


async def test_token_belongs_to_the_last_to_register_it(manager, technician, get_tokens):
    await register_token(manager)
    await register_token(technician)
    assert [await get_tokens(manager), await get_tokens(technician)] == [[], ["device-1"]]


async def test_concurrent_registrations_leave_one_owner(manager, technician, get_tokens):
    await asyncio.gather(*(register_token(client) for client in [manager, technician] * 3))
    assert await get_tokens(manager) + await get_tokens(technician) == ["device-1"]


async def test_new_token_of_a_device_replaces_its_previous_one(technician, get_tokens):
    await register_token(technician)
    await register_token(technician, "rotated")
    assert await get_tokens(technician) == ["rotated"]


@pytest.mark.parametrize(
    ("method", "path"), [("DELETE", "/me/push-token"), ("POST", "/auth/logout")]
)
async def test_token_is_removed(technician, get_tokens, method, path):
    await register_token(technician)
    await technician.request(method, path)
    assert await get_tokens(technician) == []


async def test_sign_out_of_a_previous_owner_keeps_the_token(manager, technician, get_tokens):
    await register_token(manager)
    await register_token(technician)
    await manager.post_json("/auth/logout")
    assert await get_tokens(technician) == ["device-1"]


async def test_deactivation_removes_tokens(admin, technician):
    await register_token(technician)
    staff = await admin.patch_json(f"/staff/{technician.user_id}", active=False)
    assert staff["pushTokens"] == []


async def test_device_keeps_its_token_when_it_changes_the_password(technician, get_tokens):
    await register_token(technician)
    await technician.put_json("/auth/password", password="another password")
    assert await get_tokens(technician) == ["device-1"]


@pytest.mark.parametrize("token", ["", "a b", "a\x00", "令牌", "x" * 1025])
async def test_malformed_token_is_refused(technician, token):
    assert (await technician.put("/me/push-token", json={"token": token})).status_code == 422

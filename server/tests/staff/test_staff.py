import asyncio

import pytest

from tests.support.api import create_signed_in_client, get_refusal

INVITATION = {"email": "new@example.com", "name": "New", "role": "technician"}


@pytest.mark.parametrize(
    ("language", "expected_subject"),
    [("en", "You are invited to Plantroom"), ("zh", "邀请您使用机房管家")],
)
async def test_invitation_is_in_the_recipients_language(
    admin, deliver_mail, language, expected_subject
):
    await admin.post_json("/staff", **INVITATION, language=language)
    assert [message["Subject"] for message in await deliver_mail()] == [expected_subject]


async def test_duplicate_email_is_a_conflict(admin):
    response = await admin.post("/staff", json=INVITATION | {"email": admin.email.upper()})
    assert get_refusal(response) == (409, "duplicate_email")


@pytest.mark.parametrize("change", [{"active": False}, {"role": "manager"}])
async def test_last_active_admin_is_kept(admin, change):
    response = await admin.patch(f"/staff/{admin.user_id}", json=change)
    assert get_refusal(response) == (409, "last_admin")


async def test_token_stays_revoked_after_reactivation(admin, technician):
    await admin.patch_json(f"/staff/{technician.user_id}", active=False)
    await admin.patch_json(f"/staff/{technician.user_id}", active=True)
    assert (await technician.get("/me")).status_code == 401


async def test_scope_change_applies_to_the_next_request(admin, technician, project, other_project):
    project_ids = [project["id"], other_project["id"]]
    await admin.patch_json(f"/staff/{technician.user_id}", projectIds=project_ids)
    assert {item["id"] for item in await technician.list_items("/projects")} == set(project_ids)


async def test_role_change_applies_to_the_next_request(admin, manager):
    await admin.patch_json(f"/staff/{manager.user_id}", role="technician")
    assert get_refusal(await manager.get("/workloads")) == (403, "forbidden")


async def test_user_sets_their_own_language(technician):
    await technician.patch_json("/me", language="zh")
    assert (await technician.get_json("/me"))["language"] == "zh"


async def test_profile_update_keeps_the_omitted_fields(technician):
    await technician.patch_json("/me", language="zh")
    await technician.patch_json("/me", isOfflinePushEnabled=False)
    expected = {"language": "zh", "isAlarmPushEnabled": True, "isOfflinePushEnabled": False}
    assert expected.items() <= (await technician.get_json("/me")).items()


async def test_stale_edit_does_not_overwrite_a_users_language(admin, technician):
    await technician.patch_json("/me", language="zh")
    body = {"language": "en", "version": 1}
    response = await admin.patch(f"/staff/{technician.user_id}", json=body)
    assert get_refusal(response) == (409, "stale_version")


async def test_concurrent_demotions_keep_one_admin(app, admin):
    admins = (admin, await create_signed_in_client(app, "admin"))
    responses = await asyncio.gather(
        *(client.patch(f"/staff/{client.user_id}", json={"role": "manager"}) for client in admins)
    )
    assert sorted(response.status_code for response in responses) == [200, 409]

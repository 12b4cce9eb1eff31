import pytest

from tests.support.factories import create_equipment, create_point

pytestmark = pytest.mark.usefixtures("clock", "manager", "point")


@pytest.fixture
async def point(admin, equipment):
    return await create_point(admin, equipment, warnHigh=26, alarmHigh=30, delaySec=0)


@pytest.fixture
def list_recipients(escalate_after):
    """Return the recipients of new mail after each of the given numbers of seconds."""

    async def list_recipients_after(*steps_sec):
        return [[mail["To"] for mail in await escalate_after(seconds)] for seconds in steps_sec]

    return list_recipients_after


@pytest.mark.usefixtures("alarm", "technician", "other_manager")
async def test_managers_are_mailed_first_and_then_admins(admin, manager, list_recipients):
    recipients = await list_recipients(899, 1, 899, 1, 9000)
    assert recipients == [[], [manager.email], [], [admin.email], []]


@pytest.mark.usefixtures("alarm")
async def test_managers_get_a_full_timeout_after_downtime(admin, manager, list_recipients):
    assert await list_recipients(7200, 899, 1) == [[manager.email], [], [admin.email]]


@pytest.mark.usefixtures("alarm")
async def test_project_sets_the_timeout(admin, manager, project, list_recipients):
    await admin.patch_json(f"/projects/{project['id']}", escalationTimeoutSec=60)
    assert await list_recipients(59, 1) == [[], [manager.email]]


@pytest.mark.parametrize("timeout_sec", [59, 86_401, None])
async def test_timeout_out_of_range_is_refused(admin, project, timeout_sec):
    body = {"escalationTimeoutSec": timeout_sec}
    assert (await admin.patch(f"/projects/{project['id']}", json=body)).status_code == 422


@pytest.mark.usefixtures("alarm")
async def test_project_without_active_managers_reaches_the_admins(admin, manager, list_recipients):
    await admin.patch_json(f"/staff/{manager.user_id}", active=False)
    assert await list_recipients(900, 900) == [[admin.email], []]


@pytest.mark.usefixtures("alarm")
async def test_push_preference_does_not_stop_the_mail(manager, list_recipients):
    await manager.patch_json("/me", isAlarmPushEnabled=False)
    assert await list_recipients(900) == [[manager.email]]


@pytest.mark.parametrize("values", [[27], [32, 20], [32, 20, 27]])
async def test_warning_or_recovered_alarm_does_not_escalate(send_values, escalate_after, values):
    await send_values(*values)
    assert await escalate_after(900) == []


@pytest.mark.parametrize("action", ["acknowledge", "resolve"])
async def test_handled_alarm_does_not_reach_the_admins(manager, alarm, escalate_after, action):
    await escalate_after(900)
    await manager.post_json(f"/alarms/{alarm['id']}/{action}", note="Checked")
    assert await escalate_after(900) == []


async def test_backfilled_alarm_gets_the_full_timeout(manager, gateway, list_recipients):
    await gateway.send_value(32, age_sec=7200)
    assert await list_recipients(899, 1) == [[], [manager.email]]


async def test_warning_that_becomes_an_alarm_gets_the_full_timeout(
    clock, manager, send_values, list_recipients
):
    await send_values(27)
    clock.shift(500)
    await send_values(32)
    assert await list_recipients(899, 1) == [[], [manager.email]]


@pytest.mark.usefixtures("alarm")
async def test_repeat_breach_restarts_escalation(manager, send_values, list_recipients):
    await list_recipients(900, 900)
    await send_values(20, 32)
    assert await list_recipients(899, 1) == [[], [manager.email]]


@pytest.mark.usefixtures("alarm")
async def test_group_gives_one_mail_per_level(clock, admin, equipment, send_values, escalate_after):
    await create_point(admin, equipment, key="pressure", alarmHigh=30, delaySec=0)
    clock.shift(299)
    await send_values(32, key="pressure")
    subjects = [
        [mail["Subject"] for mail in await escalate_after(seconds)]
        for seconds in (600, 300, 600, 300)
    ]
    assert subjects == [["2 unacknowledged alarms at Riverside, Tower A"], []] * 2


async def test_mail_about_many_offline_alarms_counts_the_rest(
    clock, admin, building, run_job, escalate_after
):
    for _ in range(22):
        await create_equipment(admin, building)
    clock.shift(600)
    await run_job("detect_offline_equipment")
    [mail] = await escalate_after(900)
    assert "…and 3 more." in mail.get_content()


@pytest.mark.usefixtures("alarm")
@pytest.mark.parametrize(
    ("language", "expected_line"),
    [("en", "Since 2026-06-10 10:00"), ("zh", "开始于 2026-06-10 10:00")],
)
async def test_mail_has_the_recipients_language_and_project_time(
    manager, escalate_after, language, expected_line
):
    await manager.patch_json("/me", language=language)
    [mail] = await escalate_after(900)
    assert expected_line in mail.get_content().splitlines()


async def test_timeline_shows_who_was_mailed(manager, alarm, escalate_after):
    await escalate_after(900)
    event = (await manager.get_json(f"/alarms/{alarm['id']}"))["events"][0]
    assert event["kind"] == "escalated"
    assert event["recipients"] == [{"userId": manager.user_id, "name": "Manager"}]

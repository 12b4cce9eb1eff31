import pytest

from tests.support.api import get_refusal, parse_success
from tests.support.clock import DAY_SEC
from tests.support.work_factories import build_result, create_round, post_submission, submit_round

pytestmark = pytest.mark.usefixtures("clock")


async def post_assignment(client, inspection_round, assignee):
    return await client.post(
        f"/rounds/{inspection_round['id']}/assign", json={"assigneeId": assignee.user_id}
    )


async def test_technician_claims_an_unassigned_round(admin, technician, equipment):
    response = await post_assignment(technician, await create_round(admin, equipment), technician)
    assert response.json()["assignee"] == {"userId": technician.user_id, "name": "Technician"}


async def test_assigned_round_cannot_be_claimed(admin, technician, colleague, equipment):
    inspection_round = await create_round(admin, equipment, assigneeId=colleague.user_id)
    response = await post_assignment(technician, inspection_round, technician)
    assert get_refusal(response) == (409, "round_already_assigned")


async def test_start_claims_an_unassigned_round(admin, technician, equipment):
    inspection_round = await create_round(admin, equipment)
    detail = parse_success(await technician.post(f"/rounds/{inspection_round['id']}/start"))
    assert (detail["state"], detail["assigneeId"]) == ("in_progress", technician.user_id)


async def test_started_overdue_round_stays_overdue(admin, equipment, clock, run_job):
    inspection_round = await create_round(admin, equipment)
    clock.shift(DAY_SEC)
    await run_job("mark_overdue_rounds")
    detail = await admin.post_json(f"/rounds/{inspection_round['id']}/start")
    assert (detail["state"], detail["startedAt"]) == ("overdue", "2026-06-11T02:00:00Z")


@pytest.mark.parametrize("was_assigned", [True, False])
async def test_round_reassigned_meanwhile_takes_the_offline_submission(
    admin, technician, colleague, equipment, was_assigned
):
    assignee_id = technician.user_id if was_assigned else None
    inspection_round = await create_round(admin, equipment, assigneeId=assignee_id)
    parse_success(await post_assignment(admin, inspection_round, colleague))
    await technician.post_json(f"/rounds/{inspection_round['id']}/start")
    detail = await submit_round(technician, inspection_round, build_result(equipment))
    assert detail["submitter"]["userId"] == technician.user_id


async def test_technician_cannot_submit_a_colleagues_round(admin, technician, colleague, equipment):
    inspection_round = await create_round(admin, equipment, assigneeId=colleague.user_id)
    response = await post_submission(technician, inspection_round, build_result(equipment))
    assert get_refusal(response) == (403, "not_assignee")


@pytest.mark.parametrize(
    ("state", "expected_dates"),
    [
        ("today", ["2026-06-11", "2026-06-14"]),
        ("overdue", ["2026-06-10"]),
        ("unsubmitted", ["2026-06-10", "2026-06-11"]),
        ("submitted", ["2026-06-14", "2026-06-30"]),
    ],
)
async def test_list_filters_by_state(admin, equipment, clock, run_job, state, expected_dates):
    _, weekly_round, monthly_round = [
        await create_round(admin, equipment, frequency=frequency)
        for frequency in ("daily", "weekly", "monthly")
    ]
    await submit_round(admin, monthly_round, build_result(equipment))
    clock.shift(DAY_SEC)
    await run_job("generate_due_rounds")
    await run_job("mark_overdue_rounds")
    await submit_round(admin, weekly_round, build_result(equipment))
    rounds = await admin.list_items("/rounds", state=state)
    assert [item["dueDate"] for item in rounds] == expected_dates


async def test_list_filters_by_assignee(admin, technician, equipment):
    own_round = await create_round(admin, equipment, assigneeId=technician.user_id)
    await create_round(admin, equipment)
    assert await admin.list_items("/rounds", assigneeId=technician.user_id) == [own_round]


async def test_list_filters_unassigned_rounds(admin, technician, equipment):
    await create_round(admin, equipment, assigneeId=technician.user_id)
    unassigned_round = await create_round(admin, equipment)
    assert await admin.list_items("/rounds", isUnassigned=True) == [unassigned_round]

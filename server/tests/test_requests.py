"""Behaviour that all routes share: errors, limits, pagination and idempotency."""

import asyncio
import re

import pytest

from plantroom.body_limit import MAX_BODY_BYTES
from tests.support.api import get_refusal
from tests.support.factories import PROJECT_FIELDS, create_equipment

KEY_HEADER = {"Idempotency-Key": "key-1"}


async def test_health_reports_ok(anonymous):
    assert await anonymous.get_json("/health") == {"status": "ok"}


@pytest.mark.parametrize("name", ["", "   ", "a\x00b", "x" * 121, 7, None])
async def test_validation_error_names_the_field(admin, name):
    response = await admin.post("/projects", json=PROJECT_FIELDS | {"name": name})
    assert [error["field"] for error in response.json()["fieldErrors"]] == ["name"]


async def test_malformed_id_is_not_found(admin):
    assert get_refusal(await admin.get("/equipment/unknown")) == (404, "not_found")


async def test_oversized_body_is_refused(admin):
    response = await admin.post("/projects", json={"name": "x" * MAX_BODY_BYTES})
    assert response.status_code == 413


async def test_cursor_continues_after_the_previous_page(admin, building):
    for code in "CAB":
        await create_equipment(admin, building, code=code)
    first_page = await admin.get_json("/equipment", limit=2)
    last_page = await admin.get_json("/equipment", limit=2, cursor=first_page["nextCursor"])
    assert [item["code"] for item in first_page["items"] + last_page["items"]] == ["A", "B", "C"]
    assert last_page["nextCursor"] is None


async def test_invalid_cursor_is_refused(admin):
    assert get_refusal(await admin.get("/equipment?cursor=abc")) == (422, "invalid_cursor")


async def test_concurrent_replays_return_one_record(admin):
    responses = await asyncio.gather(
        *(admin.post("/projects", json=PROJECT_FIELDS, headers=KEY_HEADER) for _ in range(3))
    )
    [project] = await admin.list_items("/projects")
    assert [response.json()["id"] for response in responses] == [project["id"]] * 3


async def test_idempotency_key_with_another_body_is_refused(admin):
    await admin.post("/projects", json=PROJECT_FIELDS, headers=KEY_HEADER)
    response = await admin.post(
        "/projects", json=PROJECT_FIELDS | {"name": "B"}, headers=KEY_HEADER
    )
    assert get_refusal(response) == (422, "idempotency_key_reused")


async def test_idempotency_key_on_another_route_is_refused(admin, building, equipment):
    await admin.delete(f"/equipment/{equipment['id']}", headers=KEY_HEADER)
    response = await admin.delete(f"/buildings/{building['id']}", headers=KEY_HEADER)
    assert get_refusal(response) == (422, "idempotency_key_reused")


async def test_idempotency_key_of_another_user_is_not_replayed(manager, technician):
    await manager.patch("/me", json={}, headers=KEY_HEADER)
    response = await technician.patch("/me", json={}, headers=KEY_HEADER)
    assert response.json()["userId"] == technician.user_id


async def test_refused_request_does_not_consume_its_idempotency_key(admin):
    await admin.post("/projects", json={}, headers=KEY_HEADER)
    response = await admin.post("/projects", json=PROJECT_FIELDS, headers=KEY_HEADER)
    assert response.status_code == 201


async def test_idempotency_record_holds_no_api_key(admin, project, execute_sql):
    body = {"projectId": project["id"], "name": "Gateway"}
    response = await admin.post("/gateways", json=body, headers=KEY_HEADER)
    [[stored_body]] = await execute_sql("SELECT response_body FROM idempotency_records")
    assert response.json()["apiKey"].encode() not in stored_body


@pytest.mark.parametrize("path", ["/health", "/alarms", "/unknown"])
async def test_safe_request_id_is_returned(anonymous, path):
    response = await anonymous.get(path, headers={"X-Request-ID": "proxy-1.a"})
    assert response.headers["X-Request-ID"] == "proxy-1.a"


@pytest.mark.parametrize("request_id", [b"", b'a"b c', b"x" * 129, b"\xff"])
async def test_unsafe_request_id_is_replaced(anonymous, request_id):
    response = await anonymous.get("/health", headers={b"X-Request-ID": request_id})
    assert re.fullmatch("[0-9a-f]{32}", response.headers["X-Request-ID"])


async def test_metrics_are_not_served_on_the_api_port(admin):
    assert get_refusal(await admin.get("/metrics")) == (404, "not_found")


async def test_response_is_not_stored_in_http_caches(admin):
    assert (await admin.get("/me")).headers["Cache-Control"] == "no-store"

"""Walks every route of the OpenAPI file as each kind of caller, against `access_table`."""

import pytest

from tests.api.access_table import ACCESS, FILTERED, GATEWAYS, NOT_FOUND, STAFF
from tests.api.openapi import OPERATIONS, list_parameters
from tests.api.requests import build_request, build_request_template
from tests.support.api import ApiClient, create_signed_in_client, get_refusal


def list_routes(scope):
    return [route for route, (_, route_scope) in ACCESS.items() if route_scope is scope]


ID_FILTERS = [
    (route, name)
    for route in list_routes(FILTERED) + list_routes(NOT_FOUND)
    for name in list_parameters(route, "query")
    if name.endswith("Id")
]
WRITE_REFERENCES = [
    (route, name)
    for route in list_routes(NOT_FOUND)
    if not route.startswith("GET")
    for name in build_request_template(route).get_identifiers()
]


@pytest.fixture(scope="module")
async def callers(app, admin, tenant):
    deactivated = await create_signed_in_client(app, "admin")
    await admin.patch_json(f"/staff/{deactivated.user_id}", active=False)
    return tenant.clients | {
        "admin": admin,
        "deactivated": deactivated,
        "anonymous": ApiClient(app),
    }


@pytest.fixture
def fetch_with_and_without_project(tenant, send_request):
    """Return a client's response body, and the one that it would get if `tenant` did not exist."""

    async def fetch_bodies(client, route, request):
        return [
            (await send_request(client, route, request, deleted_project_id=project_id)).json()
            for project_id in (None, tenant.ids["project"])
        ]

    return fetch_bodies


def get_expected_status(caller, allowed_callers):
    if caller in allowed_callers:
        return "2xx"
    return 403 if caller in STAFF and allowed_callers != GATEWAYS else 401


@pytest.mark.parametrize("route", sorted(OPERATIONS.keys() | ACCESS.keys()))
async def test_route_admits_only_its_callers(callers, tenant, send_request, route):
    assert route in ACCESS, f"Add {route} to ACCESS in access_table.py"
    allowed_callers, _ = ACCESS[route]
    statuses = {}
    for caller, client in callers.items():
        response = await send_request(client, route, build_request(route, tenant.ids))
        statuses[caller] = "2xx" if response.is_success else response.status_code
    assert statuses == {caller: get_expected_status(caller, allowed_callers) for caller in callers}


@pytest.mark.parametrize("route", list_routes(NOT_FOUND))
async def test_record_of_another_project_is_not_found(tenant, other_tenant, send_request, route):
    allowed_callers, _ = ACCESS[route]
    request = build_request(route, tenant.ids)
    for role in allowed_callers - {"admin"}:
        response = await send_request(other_tenant.clients[role], route, request)
        assert get_refusal(response) == (404, "not_found"), role


@pytest.mark.parametrize("route", list_routes(FILTERED))
async def test_project_affects_the_lists_and_totals_of_its_staff(
    tenant, fetch_with_and_without_project, route
):
    client, request = tenant.clients["manager"], build_request(route, tenant.ids)
    body, body_without_project = await fetch_with_and_without_project(client, route, request)
    assert body != body_without_project


@pytest.mark.parametrize("route", list_routes(FILTERED))
async def test_project_does_not_affect_the_lists_and_totals_of_other_staff(
    tenant, other_tenant, fetch_with_and_without_project, route
):
    client, request = other_tenant.clients["manager"], build_request(route, tenant.ids)
    body, body_without_project = await fetch_with_and_without_project(client, route, request)
    assert body == body_without_project


@pytest.mark.parametrize(("route", "name"), ID_FILTERS)
async def test_filter_by_an_id_of_another_project_reveals_nothing(
    tenant, other_tenant, fetch_with_and_without_project, route, name
):
    request = build_request(route, other_tenant.ids)
    request["query"][name] = tenant.ids[name.removesuffix("Id")]
    client = other_tenant.clients["manager"]
    body, body_without_project = await fetch_with_and_without_project(client, route, request)
    assert body == body_without_project


@pytest.mark.parametrize(("route", "name"), WRITE_REFERENCES)
async def test_write_with_one_id_of_another_project_is_refused(
    tenant, other_tenant, send_request, route, name
):
    request = build_request(route, other_tenant.ids | {name: tenant.ids[name]})
    response = await send_request(other_tenant.clients["manager"], route, request)
    assert response.status_code in (404, 422)

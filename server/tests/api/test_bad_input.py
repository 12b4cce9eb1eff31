"""Changes one part of each route's valid request at a time. A server error raises in the client."""

import base64
import json

import pytest

from plantroom.imports.columns import Column
from tests.api import bad_values
from tests.api.openapi import OPERATIONS, iterate_fields, list_parameters
from tests.api.requests import BODIES, FILES, build_request
from tests.imports.spreadsheets import build_csv

PAGINATED_ROUTES = [route for route in OPERATIONS if "cursor" in list_parameters(route, "query")]
READING_ENTRY = ("body", "CH-01", 0)


def replace_value(container, location, value):
    """Return a copy of `container` with `value` at `location`. A list keeps one item."""
    if not location:
        return value
    key, *remaining_keys = location
    if key == 0:
        return [replace_value(container[0] if container else None, remaining_keys, value)]
    container = container or {}
    return container | {key: replace_value(container.get(key), remaining_keys, value)}


def is_refused_by_schema(response, field):
    """A `value_error` comes from a validator, which the field's schema does not describe."""
    if field.location[0] == "path":
        return response.status_code == 404 and "Path parameter" in response.text
    errors = response.json()["fieldErrors"] if response.status_code == 422 else []
    name = ".".join(map(str, field.location[1:]))
    return any(
        error["field"] == name and error["code"] not in ("value_error", response.json()["code"])
        for error in errors
    )


@pytest.fixture
def send_value(admin, tenant, send_request):
    async def send_changed_request(route, location, value):
        client = tenant.clients["gateway"] if route == "POST /readings" else admin
        request = replace_value(build_request(route, tenant.ids), location, value)
        try:
            response = await send_request(client, route, request)
            assert not response.is_server_error
        except Exception as error:
            error.add_note(f"{route} with {location} = {value!a:.200}")
            raise
        return response

    return send_changed_request


@pytest.fixture
def assert_no_server_error(send_value):
    async def send_each_value(route, location, values):
        for value in values:
            await send_value(route, location, value)

    return send_each_value


@pytest.fixture(scope="module")
def refused_inputs():
    """A value that a schema has refused reaches no service, so fields with that schema skip it."""
    return set()


@pytest.mark.parametrize("route", OPERATIONS)
async def test_bad_field_causes_no_server_error(send_value, refused_inputs, route):
    for field in iterate_fields(route):
        for index, value in enumerate(bad_values.list_bad_values(field)):
            key = (field.location[0], json.dumps(field.schemas), index)
            if key not in refused_inputs:
                response = await send_value(route, field.location, value)
                if is_refused_by_schema(response, field):
                    refused_inputs.add(key)


@pytest.mark.parametrize("route", OPERATIONS)
async def test_unusual_header_causes_no_server_error(assert_no_server_error, route):
    await assert_no_server_error(route, ("headers",), bad_values.UNUSUAL_HEADERS)


@pytest.mark.parametrize("route", [route for route in OPERATIONS if not route.startswith("GET")])
async def test_unusual_write_header_causes_no_server_error(assert_no_server_error, route):
    # With an idempotency key, the server also reads the raw body.
    headers = [{"Idempotency-Key": "key-1"} | item for item in bad_values.UNUSUAL_WRITE_HEADERS]
    await assert_no_server_error(route, ("headers",), headers)


@pytest.mark.parametrize("route", BODIES)
async def test_malformed_body_causes_no_server_error(assert_no_server_error, route):
    await assert_no_server_error(route, ("body",), bad_values.MALFORMED_BODIES)


@pytest.mark.parametrize("route", FILES)
async def test_malformed_file_causes_no_server_error(assert_no_server_error, route):
    await assert_no_server_error(
        route, ("file",), [*bad_values.MALFORMED_FILES, FILES[route][:-20]]
    )


@pytest.mark.parametrize("column", Column)
async def test_bad_spreadsheet_cell_causes_no_server_error(assert_no_server_error, column):
    cells = [bad_values.NUL_TEXT, bad_values.HUGE_TEXT, bad_values.SPECIAL_CHARACTERS, 1e300, -1]
    files = [build_csv({"point_key": "temperature", column: cell}) for cell in cells]
    await assert_no_server_error("POST /imports/equipment", ("file",), files)


@pytest.mark.parametrize(
    "location", [(), ("ts",), ("values",), ("values", "temperature"), ("values", "energy")], ids=str
)
async def test_bad_reading_causes_no_server_error(assert_no_server_error, location):
    await assert_no_server_error(
        "POST /readings", READING_ENTRY + location, bad_values.UNTYPED_VALUES
    )


async def test_bad_equipment_code_or_point_key_causes_no_server_error(assert_no_server_error):
    for text in [*bad_values.MALFORMED_TEXTS, "", bad_values.build_incompressible_text(5000)]:
        await assert_no_server_error(
            "POST /readings", ("body",), [{text: [{text: 1}], "CH-01": [{text: 1}]}]
        )


@pytest.mark.parametrize("route", PAGINATED_ROUTES)
async def test_crafted_cursor_causes_no_server_error(
    admin, tenant, send_request, assert_no_server_error, route
):
    request = replace_value(build_request(route, tenant.ids), ("query", "limit"), 1)
    cursor = (await send_request(admin, route, request)).json()["nextCursor"]
    sort_values = json.loads(base64.urlsafe_b64decode(cursor))
    crafted_values = [
        [*sort_values[:index], value, *sort_values[index + 1 :]]
        for index in range(len(sort_values))
        for value in bad_values.CURSOR_VALUES
    ]
    cursors = [base64.urlsafe_b64encode(json.dumps(values).encode()) for values in crafted_values]
    await assert_no_server_error(route, ("query", "cursor"), cursors)

"""The routes of the OpenAPI file, keyed as `METHOD /path`, and the fields of their requests."""

import json
from typing import NamedTuple

from dev.processes import SERVER_DIRECTORY

DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_bytes())
OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
}
ANNOTATION_KEYS = ("title", "description", "default")


class Field(NamedTuple):
    # The keys that lead to the field in a request, such as ("body", "items", 0, "label").
    location: tuple
    # One schema for each type that the field accepts.
    schemas: list


def list_parameters(route, source):
    parameters = OPERATIONS[route].get("parameters", [])
    return {item["name"]: item["schema"] for item in parameters if item["in"] == source}


def list_response_fields(route):
    content = OPERATIONS[route]["responses"].get("200", {}).get("content", {})
    variants = resolve_schema(content.get("application/json", {}).get("schema", {}))
    return [name for variant in variants for name in variant.get("properties", {})]


def iterate_fields(route):
    for source in ("path", "query"):
        for name, schema in list_parameters(route, source).items():
            yield Field((source, name), resolve_schema(schema))
    content = OPERATIONS[route].get("requestBody", {}).get("content", {})
    if "application/json" in content:
        yield from iterate_nested_fields(("body",), content["application/json"]["schema"])


def iterate_nested_fields(location, schema):
    field = Field(location, resolve_schema(schema))
    yield field
    for variant in field.schemas:
        for name, property_schema in variant.get("properties", {}).items():
            yield from iterate_nested_fields((*location, name), property_schema)
        if "items" in variant:
            yield from iterate_nested_fields((*location, 0), variant["items"])


def resolve_schema(schema):
    if "$ref" in schema:
        return resolve_schema(DOCUMENT["components"]["schemas"][schema["$ref"].split("/")[-1]])
    if "anyOf" in schema:
        return [resolved for variant in schema["anyOf"] for resolved in resolve_schema(variant)]
    return [{key: value for key, value in schema.items() if key not in ANNOTATION_KEYS}]

"""Malformed values, and extreme ones that pass validation and so reach the services."""

import json
import math

LONE_SURROGATE = "a\ud800"
NUL_TEXT = "a\x00"
HUGE_TEXT = "9" * 20_000
HUGE_INTEGER = 10**400
NESTED_LIST = json.loads("[" * 300 + "]" * 300)
SPECIAL_CHARACTERS = "'\"\\%_{0}<b>&\r\n\x01\u202e\uffff"
UNKNOWN_ID = "00000000-0000-0000-0000-000000000000"

EXTREME_DATES = ["0001-01-01", "2000-01-01", "2100-12-31", "9999-12-31"]
EXTREME_TIMES = [
    "0001-01-01T00:00:00+23:59",
    "2000-01-01T00:00:00+23:59",
    "2026-06-10T12:00:00",
    "2100-12-31T23:59:59-23:59",
    "9999-12-31T23:59:59-23:59",
]
EXTREME_NUMBERS = [-1, 2**31, 2**63, HUGE_INTEGER, math.nan, math.inf, 5e-324]
VALUES_BY_FORMAT = {
    "uuid": [UNKNOWN_ID],
    "date": [*EXTREME_DATES, HUGE_INTEGER],
    "date-time": [*EXTREME_TIMES, HUGE_INTEGER, math.nan],
}

MALFORMED_TEXTS = [NUL_TEXT, LONE_SURROGATE]
OTHER_JSON_TYPES = [None, True, {LONE_SURROGATE: NESTED_LIST}, NESTED_LIST]
# For a field whose type the OpenAPI file does not give.
UNTYPED_VALUES = [
    *MALFORMED_TEXTS,
    *OTHER_JSON_TYPES,
    *EXTREME_NUMBERS,
    *EXTREME_TIMES,
    HUGE_TEXT,
    SPECIAL_CHARACTERS,
]

CURSOR_VALUES = [NUL_TEXT, 2**31, 2**63, EXTREME_DATES[0], EXTREME_TIMES[0], EXTREME_TIMES[-1]]

MALFORMED_BODIES = [b"", b"{", b"\xff\x00", b"[" * 100_000, b"9" * 100_000]
MALFORMED_FILES = [b"", b"\x00", b"PK\x03\x04", b"\xff\xd8\xff", b'"' + b"x" * 200_000]

# HTTP parsers refuse NUL and line breaks in a header, so no value here has one.
UNUSUAL_HEADERS = [
    {"Authorization": b"Bearer \xff.\xff.\xff"},
    {"Host": b"[\xff:x", "Range": f"bytes={HUGE_TEXT}-,-0,5-1", "Idempotency-Key": b"\xff" * 200},
]
UNUSUAL_WRITE_HEADERS = [
    {"Content-Type": "multipart/form-data"},
    {"Content-Type": "application/x-www-form-urlencoded"},
    {"Content-Type": b"\xff; charset=\xff", "Idempotency-Key": HUGE_TEXT},
]


def list_bad_values(field):
    values = [*MALFORMED_TEXTS, *(OTHER_JSON_TYPES if field.location[0] == "body" else [])]
    return values + [value for schema in field.schemas for value in list_extreme_values(schema)]


def list_extreme_values(schema):
    if "enum" in schema:
        return []
    if schema.get("format") in VALUES_BY_FORMAT:
        return VALUES_BY_FORMAT[schema["format"]]
    match schema["type"]:
        case "string":
            longest_text = build_incompressible_text(schema.get("maxLength", 100))
            return ["", HUGE_TEXT, SPECIAL_CHARACTERS, longest_text]
        case "integer" | "number":
            limits = [schema[name] for name in ("minimum", "maximum") if name in schema]
            return EXTREME_NUMBERS + limits
        case "array":
            return [[], [UNKNOWN_ID] * (schema.get("maxItems", 1000) + 1)]
    return []


def build_incompressible_text(length):
    """Return four-byte characters, which come closest to the byte limits of indexes and NOTIFY."""
    return "".join(chr(0x20000 + index * 7919 % 40_000) for index in range(length))

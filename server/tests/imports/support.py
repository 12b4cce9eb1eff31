"""A sample row, and the outcome of parsing a file."""

import pytest

from plantroom.errors import ApiError
from plantroom.imports.errors import InvalidRowsError
from plantroom.imports.parsing import parse_file
from tests.imports.spreadsheets import EQUIPMENT_ROW

ROW = {
    "equipment_name": "1号冷水机组",
    "room": "007",
    "point_key": "t",
    "unit": "°C",
    "alarm_high": 12.5,
}
EXPECTED_VALUES = EQUIPMENT_ROW | ROW


def parse_values(content):
    file = parse_file(content)
    [equipment], [point] = file.equipment.values(), file.points.values()
    return equipment.values | point.values


def list_row_errors(content):
    with pytest.raises(InvalidRowsError) as raised:
        parse_file(content)
    return [(error.row, error.column, error.code) for error in raised.value.response.row_errors]


def get_file_refusal(content):
    with pytest.raises(ApiError) as raised:
        parse_file(content)
    return raised.value.status_code, raised.value.response.code

import re
from datetime import date
from io import BytesIO
from zipfile import ZipFile

import pytest

from plantroom.imports.parsing import parse_file
from tests.imports.spreadsheets import build_workbook, encode_workbook
from tests.imports.support import (
    EXPECTED_VALUES,
    ROW,
    get_file_refusal,
    list_row_errors,
    parse_values,
)


def test_table_is_found_after_a_notes_sheet():
    workbook = build_workbook(ROW)
    workbook.create_sheet("Notes", 0).append(["Building"])
    assert parse_values(encode_workbook(workbook)) == EXPECTED_VALUES


def test_table_is_found_inside_a_margin():
    workbook = build_workbook(ROW)
    workbook.active.move_range("A1:I2", rows=2, cols=1)
    assert parse_values(encode_workbook(workbook)) == EXPECTED_VALUES


def test_merged_cell_applies_to_each_of_its_rows():
    workbook = build_workbook(ROW, *(ROW | {"point_key": key, "alarm_high": None} for key in "abc"))
    workbook.active.merge_cells("B2:B5")
    workbook.active.merge_cells("I2:I4")
    points = parse_file(encode_workbook(workbook)).points.values()
    assert [point.values.get("alarm_high") for point in points] == [12.5, 12.5, 12.5, None]


def test_merged_header_is_not_read_as_a_value():
    workbook = build_workbook(ROW)
    workbook.active.insert_rows(2)
    workbook.active.merge_cells("A1:A2")
    assert parse_values(encode_workbook(workbook)) == EXPECTED_VALUES


def test_number_keeps_its_displayed_leading_zeros():
    workbook = build_workbook(ROW | {"room": 7})
    workbook.active["F2"].number_format = "000"
    assert parse_values(encode_workbook(workbook))["room"] == "007"


def test_percentage_is_not_read_as_a_fraction():
    workbook = build_workbook(ROW | {"alarm_high": 0.85})
    workbook.active["I2"].number_format = "0%"
    assert list_row_errors(encode_workbook(workbook)) == [(2, "alarm_high", "invalid_value")]


@pytest.mark.parametrize("value", [date(2026, 3, 1), "#REF!", "=A2"])
def test_cell_without_a_usable_value_is_refused(value):
    content = encode_workbook(build_workbook({"room": value}))
    assert list_row_errors(content) == [(2, "room", "unreadable_cell")]


@pytest.mark.parametrize(("result", "expected"), [("Plant room", "Plant room"), ("", None)])
def test_formula_is_read_as_its_stored_result(result, expected):
    content = encode_workbook(build_workbook(ROW | {"room": "=A2"}))
    cell_xml = f'<c r="F2" t="str"><f>A2</f><v>{result}</v></c>'.encode()
    buffer = BytesIO()
    with ZipFile(BytesIO(content)) as source, ZipFile(buffer, "w") as target:
        for name in source.namelist():
            target.writestr(name, re.sub(rb'<c r="F2".*?</c>', cell_xml, source.read(name)))
    assert parse_values(buffer.getvalue()).get("room") == expected


def test_date_in_an_ignored_column_is_accepted():
    content = encode_workbook(build_workbook(ROW | {"installed": date(2026, 3, 1)}))
    assert parse_values(content) == EXPECTED_VALUES


def test_second_equipment_sheet_is_refused():
    workbook = build_workbook(ROW)
    workbook.copy_worksheet(workbook.active)
    assert get_file_refusal(encode_workbook(workbook)) == (422, "several_sheets")

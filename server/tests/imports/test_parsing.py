import csv
import re
from datetime import date
from io import BytesIO
from zipfile import ZipFile

import pytest

from plantroom.errors import ApiError
from plantroom.imports.errors import InvalidRowsError
from plantroom.imports.parsing import parse_file
from tests.imports.spreadsheets import build_csv, build_workbook, encode_workbook

ROW = {
    "equipment_name": "1号冷水机组",
    "room": "007",
    "point_key": "t",
    "unit": "°C",
    "alarm_high": 12.5,
}
EXPECTED_VALUES = {
    "building": "Tower A",
    "equipment_code": "CH-01",
    "system": "hvac",
    "floor": 1,
} | ROW
HEADER_LINE, DATA_LINE = build_csv(ROW).decode().splitlines()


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


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "gbk", "utf-16"])
def test_encoding_does_not_change_the_values(encoding):
    assert parse_values(build_csv(ROW).decode().encode(encoding)) == EXPECTED_VALUES


@pytest.mark.parametrize(
    "options",
    [{"delimiter": ";"}, {"delimiter": "\t"}, {"lineterminator": "\r"}, {"quoting": csv.QUOTE_ALL}],
)
def test_csv_dialect_does_not_change_the_values(options):
    assert parse_values(build_csv(ROW, **options)) == EXPECTED_VALUES


@pytest.mark.parametrize(
    "header",
    [
        HEADER_LINE.upper(),
        HEADER_LINE.replace("_", " ").replace(",", " *, "),
        "楼栋,设备编码（必填）,设备名称,系统,楼层,房间,点位标识,单位,报警上限",
        f"Equipment list; draft\nBuilding,Tower A\n\n{HEADER_LINE}",
        f"{HEADER_LINE}\n\n,,,\n  ",
    ],
)
def test_header_spelling_and_position_do_not_change_the_values(header):
    assert parse_values(f"{header}\n{DATA_LINE}".encode()) == EXPECTED_VALUES


def test_xlsx_table_is_found_after_a_notes_sheet_and_a_margin():
    workbook = build_workbook(ROW)
    workbook.active.move_range("A1:I2", rows=2, cols=1)
    workbook.create_sheet("Notes", 0).append(["Building"])
    assert parse_values(encode_workbook(workbook)) == EXPECTED_VALUES


@pytest.mark.parametrize(
    ("column", "text", "expected"),
    [
        *(("floor", text, -2) for text in ["B2", "b2F", "-2", "−2", "地下2层", "负二楼"]),
        *(("floor", text, 12) for text in ["12F", "12 F", "L12", "１２", "12.0", "十二层"]),
        *(("alarm_high", text, -1.5) for text in ["－１．５", "-15e-1", "-1,5"]),
        *(("system", text, "hvac") for text in [" HVAC ", "ＨＶＡＣ", "暖通空调"]),
        ("kind", "开关量", "binary"),
        ("monitored", "否", False),
        ("equipment_code", "ＣＨ－０１", "CH-01"),
        ("room", "Cafe\u0301\xa0（东）", "Café （东）"),
    ],
)
def test_each_spelling_of_a_value_is_parsed(column, text, expected):
    assert parse_values(build_csv(ROW | {column: text}))[column] == expected


@pytest.mark.parametrize(
    ("column", "text", "expected_code"),
    [
        *(("floor", text, "invalid_value") for text in ["roof", "1.5", "1-3", "1 2", "十十"]),
        *(("alarm_high", text, "invalid_value") for text in ["1,500", "NaN", "30 °C", "(3)"]),
        ("system", "hvca", "invalid_value"),
        ("kind", "anlog", "invalid_value"),
        ("room", "#N/A", "unreadable_cell"),
        ("equipment_code", "", "missing"),
        ("equipment_name", "", "missing"),
        ("point_key", "", "missing"),
    ],
)
def test_invalid_cell_is_reported_by_row_and_column(column, text, expected_code):
    content = b"Title\n\n" + build_csv(ROW | {column: text})
    assert list_row_errors(content) == [(4, column, expected_code)]


def test_decimal_comma_is_refused_in_a_file_with_a_point_in_a_number():
    content = build_csv(ROW | {"warn_high": "12,5", "alarm_high": "1.500"}, delimiter=";")
    assert list_row_errors(content) == [(2, "warn_high", "invalid_value")]


def test_xlsx_number_keeps_its_displayed_leading_zeros():
    workbook = build_workbook(ROW | {"room": 7})
    workbook.active["F2"].number_format = "000"
    assert parse_values(encode_workbook(workbook))["room"] == "007"


def test_xlsx_percentage_is_not_read_as_a_fraction():
    workbook = build_workbook(ROW | {"alarm_high": 0.85})
    workbook.active["I2"].number_format = "0%"
    assert list_row_errors(encode_workbook(workbook)) == [(2, "alarm_high", "invalid_value")]


@pytest.mark.parametrize("value", [date(2026, 3, 1), "#REF!", "=A2"])
def test_xlsx_cell_without_a_usable_value_is_refused(value):
    content = encode_workbook(build_workbook({"room": value}))
    assert list_row_errors(content) == [(2, "room", "unreadable_cell")]


@pytest.mark.parametrize(("result", "expected"), [("Plant room", "Plant room"), ("", None)])
def test_xlsx_formula_is_read_as_its_stored_result(result, expected):
    content = encode_workbook(build_workbook(ROW | {"room": "=A2"}))
    cell_xml = f'<c r="F2" t="str"><f>A2</f><v>{result}</v></c>'.encode()
    buffer = BytesIO()
    with ZipFile(BytesIO(content)) as source, ZipFile(buffer, "w") as target:
        for name in source.namelist():
            target.writestr(name, re.sub(rb'<c r="F2".*?</c>', cell_xml, source.read(name)))
    assert parse_values(buffer.getvalue()).get("room") == expected


def test_xlsx_date_in_an_ignored_column_is_accepted():
    content = encode_workbook(build_workbook(ROW | {"installed": date(2026, 3, 1)}))
    assert parse_values(content) == EXPECTED_VALUES


def test_second_equipment_sheet_is_refused():
    workbook = build_workbook(ROW)
    workbook.copy_worksheet(workbook.active)
    assert get_file_refusal(encode_workbook(workbook)) == (422, "several_sheets")


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        (b"building,equipment_code,equipment_name,system", (1, "floor", "missing_column")),
        (build_csv({"楼层": 2}), (1, "floor", "duplicate_column")),
        (build_csv({"alarm_hihg": 2}), (1, "alarm_hihg", "unknown_column")),
        (build_csv({"room": "East, upper"}).replace(b'"', b""), (2, "7", "unexpected_cell")),
        (build_csv({}, {"floor": 2}), (3, "floor", "conflicting_value")),
        (build_csv(ROW, ROW), (3, "point_key", "duplicate_key")),
    ],
)
def test_inconsistent_table_is_refused(content, expected_error):
    assert list_row_errors(content) == [expected_error]


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (b"", "empty_file"),
        (b"name,age\n", "missing_header"),
        (b"\x89PNG\xff\xff", "unsupported_encoding"),
        (build_csv({"unit": "°C"}).decode().encode("cp1252"), "unsupported_encoding"),
        (b"\xd0\xcf\x11\xe0", "unsupported_format"),
        (b"PK\x03\x04 truncated", "invalid_xlsx"),
        (build_csv({}) + b'"unclosed\n', "invalid_csv"),
    ],
)
def test_unreadable_file_is_refused_with_its_cause(content, expected_code):
    assert get_file_refusal(content) == (422, expected_code)


@pytest.mark.parametrize(
    ("limit_name", "expected_code"),
    [
        ("tables.MAX_ROW_COUNT", "too_many_rows"),
        ("parsing.MAX_FILE_BYTES", "file_too_large"),
        ("xlsx_reader.MAX_UNPACKED_BYTES", "file_too_large"),
    ],
)
def test_file_over_a_limit_is_refused(monkeypatch, limit_name, expected_code):
    monkeypatch.setattr(f"plantroom.imports.{limit_name}", 1)
    assert get_file_refusal(encode_workbook(build_workbook({}, {}))) == (413, expected_code)


def test_report_stops_at_one_hundred_errors():
    assert len(list_row_errors(build_csv(*[{"system": "hvca"}] * 150))) == 100

import csv

import pytest

from tests.imports.spreadsheets import build_csv, build_workbook, encode_workbook
from tests.imports.support import (
    EXPECTED_VALUES,
    ROW,
    get_file_refusal,
    list_row_errors,
    parse_values,
)

HEADER_LINE, DATA_LINE = build_csv(ROW).decode().splitlines()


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
        ("room", '="007"', "007"),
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


def test_comma_separates_thousands_in_a_file_with_a_decimal_point():
    assert parse_values(build_csv(ROW | {"delay_sec": "1,800"}))["delay_sec"] == 1800


def test_decimal_comma_is_refused_in_a_file_with_a_point_in_a_number():
    content = build_csv(ROW | {"warn_high": "12,5", "alarm_high": "1.500"}, delimiter=";")
    assert list_row_errors(content) == [(2, "warn_high", "invalid_value")]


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

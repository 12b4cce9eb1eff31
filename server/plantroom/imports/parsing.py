"""Parses a file into equipment and point entries. This blocks; call it in a worker thread."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import Any

from plantroom.body_limit import MAX_MULTIPART_BODY_BYTES
from plantroom.errors import PayloadTooLargeError
from plantroom.imports.columns import EQUIPMENT_FIELDS, POINT_FIELDS, REQUIRED_COLUMNS, Column
from plantroom.imports.csv_reader import read_csv
from plantroom.imports.errors import ErrorCollector, InvalidFileError
from plantroom.imports.tables import Cell, Header, Table, UnreadableCell
from plantroom.imports.values import NUMERIC_COLUMNS, Parser, build_parsers
from plantroom.imports.xlsx_reader import read_xlsx

MAX_FILE_BYTES = MAX_MULTIPART_BODY_BYTES
ZIP_SIGNATURE = b"PK\x03\x04"
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"


@dataclass(slots=True)
class Entry:
    """What the file says about one equipment item or point. `values` omits empty cells."""

    first_row_number: int
    values: dict[Column, Any] = field(default_factory=dict)
    row_numbers: dict[Column, int] = field(default_factory=dict)

    def get_row_number(self, column: Column) -> int:
        return self.row_numbers.get(column, self.first_row_number)


@dataclass(frozen=True)
class ParsedFile:
    header: Header
    # By equipment code, and by equipment code and point key.
    equipment: dict[str, Entry] = field(default_factory=dict)
    points: dict[tuple[str, str], Entry] = field(default_factory=dict)


def parse_file(content: bytes) -> ParsedFile:
    table = read_table(content)
    parsers = build_parsers(collect_number_texts(table))
    file = ParsedFile(table.header)
    errors = ErrorCollector()
    for row_number, cells in table.rows.items():
        values = parse_cells(row_number, cells, parsers, errors)
        if Column.EQUIPMENT_CODE not in values:
            message = "the cell is empty; each row needs a code, so fill it in or remove the row"
            errors.add_error(row_number, Column.EQUIPMENT_CODE, "missing", message)
        elif values[Column.EQUIPMENT_CODE]:
            add_equipment_values(file, row_number, values, errors)
            add_point_values(file, row_number, values, errors)
    for entry in file.equipment.values():
        for column in REQUIRED_COLUMNS:
            if column not in entry.values:
                errors.add_error(entry.first_row_number, column, "missing", "a value is required")
    errors.raise_errors()
    return file


def read_table(content: bytes) -> Table:
    if not content:
        raise InvalidFileError("empty_file", "file is empty")
    if len(content) > MAX_FILE_BYTES:
        raise PayloadTooLargeError("file_too_large", f"file exceeds {MAX_FILE_BYTES} bytes")
    if content.startswith(OLE_SIGNATURE):
        raise InvalidFileError(
            "unsupported_format", "file is XLS or has a password; save it as XLSX without one"
        )
    return read_xlsx(content) if content.startswith(ZIP_SIGNATURE) else read_csv(content)


def collect_number_texts(table: Table) -> set[str]:
    return {
        cell
        for cells in table.rows.values()
        for column, cell in cells.items()
        if column in NUMERIC_COLUMNS and isinstance(cell, str)
    }


def parse_cells(
    row_number: int,
    cells: Mapping[Column, Cell],
    parsers: Mapping[Column, Parser],
    errors: ErrorCollector,
) -> dict[Column, Any]:
    """Return the value of each of `cells`, or None for one that was reported as an error."""
    values: dict[Column, Any] = dict.fromkeys(cells)
    for column, cell in cells.items():
        if isinstance(cell, UnreadableCell):
            errors.add_error(row_number, column, "unreadable_cell", cell.reason)
            continue
        try:
            values[column] = parsers[column](cell)
        except ValueError as error:
            errors.add_error(row_number, column, "invalid_value", str(error))
    return values


def add_equipment_values(
    file: ParsedFile, row_number: int, values: Mapping[Column, Any], errors: ErrorCollector
) -> None:
    """An equipment column may be filled in any of the equipment's rows, if those rows agree."""
    code = values[Column.EQUIPMENT_CODE]
    entry = file.equipment.setdefault(code, Entry(row_number))
    for column, value in values.items():
        if column not in EQUIPMENT_FIELDS:
            continue
        if entry.values.get(column) is None:
            entry.values[column], entry.row_numbers[column] = value, row_number
        elif value not in (None, entry.values[column]):
            message = (
                f"equipment {code!r} has '{value}' here, but '{entry.values[column]}' "
                f"in row {entry.row_numbers[column]}"
            )
            errors.add_error(row_number, column, "conflicting_value", message)


def add_point_values(
    file: ParsedFile, row_number: int, values: Mapping[Column, Any], errors: ErrorCollector
) -> None:
    point_values = {column: value for column, value in values.items() if column in POINT_FIELDS}
    if not point_values:
        return
    if Column.POINT_KEY not in values:
        message = f"a value is required, because the row sets {next(iter(point_values))}"
        errors.add_error(row_number, Column.POINT_KEY, "missing", message)
        return
    code, key = values[Column.EQUIPMENT_CODE], values[Column.POINT_KEY]
    entry = file.points.setdefault((code, key), Entry(row_number, point_values))
    if entry.first_row_number != row_number:
        message = f"point {key!r} of equipment {code!r} is also in row {entry.first_row_number}"
        errors.add_error(row_number, Column.POINT_KEY, "duplicate_key", message)

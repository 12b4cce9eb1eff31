"""Renders a project as an XLSX file that imports back unchanged. Call it in a worker thread."""

from collections import defaultdict
from collections.abc import Iterator
from io import BytesIO

from openpyxl import Workbook
from openpyxl.styles import Font
from openpyxl.styles.numbers import FORMAT_TEXT
from openpyxl.utils import get_column_letter
from openpyxl.worksheet.worksheet import Worksheet

from plantroom.imports.columns import EQUIPMENT_FIELDS, POINT_FIELDS, Column
from plantroom.imports.snapshot import Snapshot, StoredRecord
from plantroom.imports.text import normalize_text
from plantroom.imports.values import NUMERIC_COLUMNS
from plantroom.xlsx import build_text_cell

ExportRow = dict[Column, object]

TEXT_COLUMNS = frozenset(Column) - NUMERIC_COLUMNS - {Column.FLOOR}
TEXT_COLUMN_WIDTH = 18


def render_workbook(snapshot: Snapshot) -> bytes:
    workbook = Workbook(write_only=True)
    sheet = workbook.create_sheet("Equipment")
    write_header(sheet)
    for row in iterate_rows(snapshot):
        sheet.append([convert_value(sheet, row.get(column)) for column in Column])
    buffer = BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


def write_header(sheet: Worksheet) -> None:
    sheet.freeze_panes = "C2"
    cells = []
    for column_number, column in enumerate(Column, start=1):
        dimension = sheet.column_dimensions[get_column_letter(column_number)]
        dimension.width = len(column) + 3
        if column in TEXT_COLUMNS:
            dimension.width = max(dimension.width, TEXT_COLUMN_WIDTH)
            # Keeps a room typed as 007 or 3-1 from becoming a number or a date.
            dimension.number_format = FORMAT_TEXT
        cell = build_text_cell(sheet, column.value)
        cell.font = Font(bold=True)
        cells.append(cell)
    sheet.append(cells)


def iterate_rows(snapshot: Snapshot) -> Iterator[ExportRow]:
    points_by_equipment = defaultdict(list)
    for point in snapshot.points.values():
        points_by_equipment[point.equipment_id].append(point)
    for equipment in snapshot.equipment.values():
        equipment_row = build_equipment_row(equipment, snapshot)
        points = points_by_equipment[equipment.id]
        if not points:
            yield equipment_row
        for point in points:
            yield equipment_row | build_point_row(point, snapshot)


def build_equipment_row(equipment: StoredRecord, snapshot: Snapshot) -> ExportRow:
    upstream = snapshot.equipment.get(equipment.upstream_equipment_id)
    return {column: getattr(equipment, name) for column, name in EQUIPMENT_FIELDS.items()} | {
        Column.BUILDING: snapshot.buildings[equipment.building_id].name,
        Column.UPSTREAM_EQUIPMENT_CODE: upstream and upstream.code,
        Column.MONITORED: "yes" if equipment.is_monitored else "no",
    }


def build_point_row(point: StoredRecord, snapshot: Snapshot) -> ExportRow:
    parent = snapshot.points.get(point.parent_point_id)
    reference = parent and f"{snapshot.equipment[parent.equipment_id].code}/{parent.key}"
    row = {column: getattr(point, name) for column, name in POINT_FIELDS.items()}
    return row | {Column.PARENT_METER: reference}


def convert_value(sheet: Worksheet, value: object) -> object:
    # openpyxl writes 16 significant digits, and some floats need 17.
    is_inexact = isinstance(value, float) and float(f"{value:.16g}") != value
    if isinstance(value, str) or is_inexact:
        return build_text_cell(sheet, normalize_text(str(value)))
    return value

"""Builds the files of the import tests. Each row overrides the columns of `EQUIPMENT_ROW`."""

import csv
from io import BytesIO, StringIO

from openpyxl import Workbook

EQUIPMENT_ROW = {
    "building": "Tower A",
    "equipment_code": "CH-01",
    "equipment_name": "Chiller 1",
    "system": "hvac",
    "floor": 1,
}


def build_rows(*overrides):
    rows = [EQUIPMENT_ROW | override for override in overrides]
    header = list(dict.fromkeys(column for row in rows for column in row))
    return [header, *([row.get(column) for column in header] for row in rows)]


def build_csv(*overrides, encoding="utf-8", **options):
    buffer = StringIO()
    csv.writer(buffer, **options).writerows(build_rows(*overrides))
    return buffer.getvalue().encode(encoding)


def build_workbook(*overrides):
    workbook = Workbook()
    for row in build_rows(*overrides):
        workbook.active.append(row)
    return workbook


def encode_workbook(workbook):
    buffer = BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()

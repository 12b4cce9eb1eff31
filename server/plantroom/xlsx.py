"""What every XLSX file that the server writes needs."""

import re

from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.styles.numbers import FORMAT_TEXT
from openpyxl.worksheet.worksheet import Worksheet

XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
# XML cannot hold most of these.
CONTROL_CHARACTER = re.compile(r"[\x00-\x1f\ufffe\uffff]")


def build_text_cell(sheet: Worksheet, text: str) -> Cell:
    """Return a cell that is never a formula, also after it is edited."""
    cell = WriteOnlyCell(sheet, CONTROL_CHARACTER.sub(" ", text))
    cell.data_type = "s"
    cell.number_format = FORMAT_TEXT
    return cell

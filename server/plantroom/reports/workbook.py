"""Renders a report as an XLSX file of one sheet. Call it in a worker thread."""

from collections.abc import Sequence
from io import BytesIO

from openpyxl import Workbook
from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.styles import Alignment, Font, PatternFill
from openpyxl.worksheet.properties import PageSetupProperties
from openpyxl.worksheet.worksheet import Worksheet

from plantroom.reports.messages import ReportTexts, fill_template, format_note
from plantroom.reports.schemas import MonthlyReport
from plantroom.reports.tables import CellValue, FormattedNumber, Table, build_tables
from plantroom.xlsx import build_text_cell

NO_VALUE = "—"
COLUMN_WIDTHS = {"A": 36} | dict.fromkeys("BCDEF", 17)
TWO_LINE_ROW_HEIGHT = 32
HEADER_FONT = Font(name="Calibri", size=11, bold=True, color="FFFFFF")
HEADER_FILL = PatternFill("solid", fgColor="023E8A")
TITLE_FONT = Font(name="Calibri", size=16, bold=True)


def render_workbook(report: MonthlyReport, texts: ReportTexts) -> bytes:
    workbook = Workbook()
    sheet = workbook.worksheets[0]
    sheet.title = texts.sheet_name
    sheet.sheet_properties.pageSetUpPr = PageSetupProperties(fitToPage=True)
    sheet.page_setup.fitToHeight = 0
    for letter, width in COLUMN_WIDTHS.items():
        sheet.column_dimensions[letter].width = width

    write_heading(sheet, title=fill_template(texts.title, report), note=format_note(report, texts))
    for table in build_tables(report, texts):
        sheet.append([])
        write_table(sheet, table)
    buffer = BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


def write_heading(sheet: Worksheet, *, title: str, note: str) -> None:
    sheet.append([build_text_cell(sheet, title)])
    sheet.append([build_text_cell(sheet, note)])
    sheet["A1"].font = TITLE_FONT
    sheet["A2"].alignment = Alignment(wrap_text=True, vertical="top")
    sheet.merge_cells("A2:F2")
    sheet.row_dimensions[2].height = TWO_LINE_ROW_HEIGHT


def write_table(sheet: Worksheet, table: Table) -> None:
    for cell in append_row(sheet, table.header):
        cell.font, cell.fill = HEADER_FONT, HEADER_FILL
    sheet.row_dimensions[sheet.max_row].height = TWO_LINE_ROW_HEIGHT
    for row in table.rows or [[NO_VALUE]]:
        append_row(sheet, row)


def append_row(sheet: Worksheet, values: Sequence[CellValue]) -> list[Cell]:
    cells = [build_cell(sheet, value) for value in values]
    for index, cell in enumerate(cells):
        cell.alignment = Alignment("right" if index else "left", "center", wrap_text=True)
    sheet.append(cells)
    return cells


def build_cell(sheet: Worksheet, value: CellValue) -> Cell:
    if isinstance(value, str):
        return build_text_cell(sheet, value)
    number = FormattedNumber(value, "#,##0") if isinstance(value, int) else value
    if number.value is None:
        return build_text_cell(sheet, NO_VALUE)
    cell = WriteOnlyCell(sheet, float(number.value))
    cell.number_format = number.number_format
    return cell

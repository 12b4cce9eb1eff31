import re
import zlib
from collections.abc import Iterator
from functools import cached_property
from io import BytesIO
from zipfile import BadZipFile, ZipFile

from openpyxl import Workbook, load_workbook
from openpyxl.cell.read_only import ReadOnlyCell
from openpyxl.reader.excel import ExcelReader

from plantroom.errors import PayloadTooLargeError
from plantroom.imports.errors import InvalidFileError
from plantroom.imports.merged_cells import fill_merged_cells, find_merged_ranges
from plantroom.imports.tables import (
    MAX_COLUMN_COUNT,
    Cell,
    SourceRow,
    Table,
    UnreadableCell,
    build_table,
    find_header,
)
from plantroom.imports.text import normalize_text

MAX_UNPACKED_BYTES = 128 * 1024 * 1024
# openpyxl has no exception of its own for corrupt content; these come from its parsers and zipfile.
CORRUPTION_ERRORS = (
    ArithmeticError,
    AttributeError,
    BadZipFile,
    EOFError,
    LookupError,
    OSError,
    RuntimeError,
    SyntaxError,
    TypeError,
    ValueError,
    zlib.error,
)
ZERO_PADDED_FORMAT = re.compile("0+")
# A quoted or escaped percent sign is a literal, and does not scale the value.
PERCENT_FORMAT = re.compile("[0#] ?%")
UNCALCULATED_FORMULA = UnreadableCell(
    "the formula has no stored result; open the file in a spreadsheet program and save it"
)


def read_xlsx(content: bytes) -> Table:
    try:
        validate_unpacked_size(content)
        return WorkbookReader(content).read_table()
    except CORRUPTION_ERRORS:
        raise InvalidFileError(
            "invalid_xlsx", "file is damaged or is not an XLSX workbook; save it again as XLSX"
        ) from None


def validate_unpacked_size(content: bytes) -> None:
    # zipfile reads no more than the declared size of a member.
    with ZipFile(BytesIO(content)) as archive:
        unpacked_bytes = sum(member.file_size for member in archive.infolist())
    if unpacked_bytes > MAX_UNPACKED_BYTES:
        raise PayloadTooLargeError(
            "file_too_large",
            f"file unpacks to {unpacked_bytes} bytes; the limit is {MAX_UNPACKED_BYTES}",
        )


class WorkbookReader:
    """openpyxl reads either formulas or their results, and a missing result looks like an empty
    cell. So this reads the formulas, and opens the results only when it meets one."""

    def __init__(self, content: bytes) -> None:
        self.content = content
        self.reader = ExcelReader(BytesIO(content), read_only=True, keep_links=False)
        self.reader.read()
        self.workbook = self.reader.wb

    @cached_property
    def result_workbook(self) -> Workbook:
        return load_workbook(
            BytesIO(self.content), read_only=True, keep_links=False, data_only=True
        )

    def read_table(self) -> Table:
        headers = {
            sheet.title: find_header(self.iterate_rows(sheet.title))
            for sheet in self.workbook.worksheets
            if sheet.sheet_state == "visible"
        }
        titles = [title for title, header in headers.items() if not header.missing_columns]
        if len(titles) > 1:
            raise InvalidFileError(
                "several_sheets", f"sheets {titles} each list equipment; hide or remove all but one"
            )
        title = max(titles or headers, key=lambda title: len(headers[title].columns))
        header = headers[title]
        ranges = find_merged_ranges(self.read_sheet_xml(title), header_row_number=header.row_number)
        return build_table(header, fill_merged_cells(self.iterate_rows(title), ranges))

    def read_sheet_xml(self, title: str) -> bytes:
        paths = {sheet.name: link.target for sheet, link in self.reader.parser.find_sheets()}
        archive: ZipFile = self.reader.archive
        return archive.read(paths[title])

    def iterate_rows(self, title: str) -> Iterator[SourceRow]:
        result_rows = None
        for row_index, cells in enumerate(iterate_cells(self.workbook, title)):
            results = cells
            if any(cell.data_type == "f" for cell in cells):
                result_rows = result_rows or enumerate(iterate_cells(self.result_workbook, title))
                results = next(row for index, row in result_rows if index == row_index)
            yield {
                index: converted_cell
                for index, cell in enumerate(cells)
                if cell.value is not None and (converted_cell := convert_cell(results[index]))
            }


def iterate_cells(workbook: Workbook, title: str) -> Iterator[tuple[ReadOnlyCell, ...]]:
    sheet = workbook[title]
    # Some programs declare fewer rows than they write.
    sheet.reset_dimensions()
    yield from sheet.iter_rows(max_col=MAX_COLUMN_COUNT)


def convert_cell(cell: ReadOnlyCell) -> Cell:
    """Return the text of a non-empty cell or of a formula's result."""
    if cell.value is None:
        return "" if cell.data_type == "str" else UNCALCULATED_FORMULA
    match cell.data_type:
        case "e":
            return UnreadableCell(f"the cell holds the error {cell.value}")
        case "d":
            return UnreadableCell(
                f"the cell holds the date or time {cell.value}; format it as text and retype it"
            )
        case "n":
            return format_number(cell.value, cell.number_format)
        case _:
            # openpyxl leaves Excel's escape of a carriage return in place.
            return normalize_text(str(cell.value).replace("_x000D_", "\r"))


def format_number(value: float, number_format: str) -> str:
    """Apply the formats that change what a number means: 7 shown as 007, and 0.85 as 85%."""
    if PERCENT_FORMAT.search(number_format):
        return f"{value * 100:g}%"
    if value != int(value):
        return str(value)
    digit_count = len(number_format) if ZERO_PADDED_FORMAT.fullmatch(number_format) else 1
    return str(int(value)).zfill(digit_count)

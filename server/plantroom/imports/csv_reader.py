import csv
import re
from collections.abc import Iterator
from io import StringIO

from openpyxl.cell.cell import ERROR_CODES

from plantroom.imports.encoding import decode_text
from plantroom.imports.errors import InvalidFileError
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

DELIMITERS = ",;\t|，"
# Programs export ="007" so that Excel shows 007 and not 7.
TEXT_FORMULA = re.compile(r'="([^"]*)"')


def read_csv(content: bytes) -> Table:
    text = decode_text(content)
    headers = {
        delimiter: find_header(iterate_rows(text, delimiter, is_strict=False))
        for delimiter in DELIMITERS
    }
    delimiter = max(headers, key=lambda delimiter: len(headers[delimiter].columns))
    return build_table(headers[delimiter], iterate_rows(text, delimiter, is_strict=True))


def iterate_rows(text: str, delimiter: str, *, is_strict: bool) -> Iterator[SourceRow]:
    reader = csv.reader(
        StringIO(text, newline=None), delimiter=delimiter, skipinitialspace=True, strict=is_strict
    )
    line_number = 1
    try:
        for fields in reader:
            yield {
                index: cell
                for index, field in enumerate(fields[:MAX_COLUMN_COUNT])
                if field and (cell := convert_field(field))
            }
            line_number = reader.line_num + 1
    except csv.Error as error:
        raise InvalidFileError(
            "invalid_csv", f"line {line_number} is not valid CSV ({error}); check its quotes"
        ) from None


def convert_field(field: str) -> Cell:
    formula = TEXT_FORMULA.fullmatch(field)
    text = normalize_text(formula[1] if formula else field)
    return UnreadableCell(f"the cell holds the error {text}") if text in ERROR_CODES else text

import csv
import re
from collections.abc import Iterator
from io import StringIO

from charset_normalizer import from_bytes
from openpyxl.cell.cell import ERROR_CODES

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

ENCODINGS = ["utf_8", "gb18030", "utf_16"]
# `°C` in Windows-1252 is also valid GBK, but Chinese text has characters of two such bytes.
COMMON_GBK_CHARACTER = re.compile(rb"[\xa1-\xfe]{2}")
DELIMITERS = ",;\t|，"


def read_csv(content: bytes) -> Table:
    # Codes and units are not prose, so both of the library's plausibility filters are off.
    match = from_bytes(content, cp_isolation=ENCODINGS, threshold=10, language_threshold=1).best()
    if match is None or (match.encoding == "gb18030" and not COMMON_GBK_CHARACTER.search(content)):
        raise InvalidFileError(
            "unsupported_encoding", "file is not XLSX, or CSV in the UTF-8, GBK or UTF-16 encoding"
        )
    text = str(match)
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
    text = normalize_text(field)
    return UnreadableCell(f"the cell holds the error {text}") if text in ERROR_CODES else text

"""Finds the header among the rows of a file, and keys the cells below it by column."""

import re
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from difflib import get_close_matches
from itertools import islice

from plantroom.errors import PayloadTooLargeError
from plantroom.imports.columns import COLUMNS, REQUIRED_COLUMNS, Column
from plantroom.imports.errors import ErrorCollector, InvalidFileError
from plantroom.imports.text import normalize_keyword

MAX_ROW_COUNT = 100_000
MAX_COLUMN_COUNT = 100
# Excel's last row. It bounds the time spent on empty rows, which `MAX_ROW_COUNT` does not count.
MAX_ROW_NUMBER = 1_048_576
MAX_HEADER_ROW_NUMBER = 50
MAX_HEADER_LENGTH = 120
HEADER_NOTE = re.compile(r"\((s|sec|seconds|required|optional|秒|必填|选填)\)$")
MISSPELLING_SIMILARITY = 0.8


@dataclass(frozen=True)
class UnreadableCell:
    """A cell that is an error if its column is imported, and is ignored otherwise."""

    reason: str


Cell = str | UnreadableCell
# The non-empty cells of a row, by column index.
SourceRow = Mapping[int, Cell]


@dataclass(frozen=True)
class Header:
    row_number: int
    titles: dict[int, str]
    columns: dict[int, Column]

    @property
    def missing_columns(self) -> list[Column]:
        return [column for column in REQUIRED_COLUMNS if column not in self.columns.values()]

    @property
    def unknown_titles(self) -> list[str]:
        return [title for index, title in self.titles.items() if index not in self.columns]


@dataclass(frozen=True)
class Table:
    header: Header
    # The non-empty cells of the non-empty rows, by row number.
    rows: dict[int, dict[Column, Cell]]


def find_header(rows: Iterable[SourceRow]) -> Header:
    """Return the row near the top that names the most columns."""
    headers = (
        build_header(row_number, row)
        for row_number, row in enumerate(islice(rows, MAX_HEADER_ROW_NUMBER), start=1)
    )
    return max(headers, key=lambda header: len(header.columns), default=Header(1, {}, {}))


def build_header(row_number: int, row: SourceRow) -> Header:
    titles = {
        index: cell[:MAX_HEADER_LENGTH] for index, cell in row.items() if isinstance(cell, str)
    }
    columns = {
        index: column
        for index, title in titles.items()
        if (column := COLUMNS.get(normalize_title(title)))
    }
    return Header(row_number, titles, columns)


def normalize_title(title: str) -> str:
    return HEADER_NOTE.sub("", normalize_keyword(title))


def build_table(header: Header, rows: Iterable[SourceRow]) -> Table:
    validate_header(header)
    table = Table(header, {})
    errors = ErrorCollector()
    last_index = max(header.titles)
    for row_number, row in islice(enumerate(rows, start=1), header.row_number, None):
        if cells := {
            column: row[index] for index, column in header.columns.items() if index in row
        }:
            table.rows[row_number] = cells
        if cells and max(row) > last_index:
            message = "the cell has no header; in CSV, quote text that contains the separator"
            errors.add_error(row_number, str(max(row) + 1), "unexpected_cell", message)
        if len(table.rows) > MAX_ROW_COUNT or row_number > MAX_ROW_NUMBER:
            raise PayloadTooLargeError(
                "too_many_rows", f"file has more than {MAX_ROW_COUNT} rows; split it"
            )
    errors.raise_errors()
    return table


def validate_header(header: Header) -> None:
    if not header.columns:
        raise InvalidFileError(
            "missing_header",
            f"file has no header in its first {MAX_HEADER_ROW_NUMBER} rows; the required columns "
            f"are {', '.join(REQUIRED_COLUMNS)}",
        )
    errors = ErrorCollector()
    columns = list(header.columns.values())
    for column in header.missing_columns:
        errors.add_error(
            header.row_number, column, "missing_column", "the required column is missing"
        )
    for column in Column:
        if columns.count(column) > 1:
            errors.add_error(
                header.row_number, column, "duplicate_column", "the column is repeated"
            )
    for title in header.unknown_titles:
        similar_column = find_similar_column(title)
        if similar_column and similar_column not in columns:
            message = f"the column is unknown; rename it to {similar_column}, or remove it"
            errors.add_error(header.row_number, title, "unknown_column", message)
    errors.raise_errors()


def find_similar_column(title: str) -> Column | None:
    """Return the column that `title` probably means, so that a typo does not drop its data."""
    keyword = normalize_keyword(title).partition("(")[0]
    matches = get_close_matches(keyword, COLUMNS, n=1, cutoff=MISSPELLING_SIMILARITY)
    return COLUMNS[matches[0]] if matches else None

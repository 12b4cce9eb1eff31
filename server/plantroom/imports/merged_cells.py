"""A merged XLSX cell stores its value only in its first row, but shows it for all of its rows."""

import re
from collections import defaultdict
from collections.abc import Iterable, Iterator

from openpyxl.utils import range_boundaries

from plantroom.imports.tables import SourceRow

# openpyxl reports merged cells only if it loads every cell of the sheet into memory.
MERGED_RANGE = re.compile(rb"""<(?:\w+:)?mergeCell\s+ref=["']([A-Z]+\d+:[A-Z]+\d+)""")

# The last row number of each merged cell, by its first row number and its column index.
MergedRanges = dict[int, dict[int, int]]


def find_merged_ranges(sheet_xml: bytes, *, header_row_number: int) -> MergedRanges:
    ranges: MergedRanges = defaultdict(dict)
    for match in MERGED_RANGE.finditer(sheet_xml):
        column_number, first_row_number, _, last_row_number = range_boundaries(match[1].decode())
        if first_row_number > header_row_number:
            ranges[first_row_number][column_number - 1] = last_row_number
    return ranges


def fill_merged_cells(rows: Iterable[SourceRow], ranges: MergedRanges) -> Iterator[SourceRow]:
    last_row_numbers: dict[int, int] = {}
    filled_row: SourceRow = {}
    for row_number, row in enumerate(rows, start=1):
        continued_cells = {
            index: filled_row[index]
            for index in filled_row.keys() & last_row_numbers.keys()
            if row_number <= last_row_numbers[index]
        }
        filled_row = {**row, **continued_cells}
        last_row_numbers |= ranges.get(row_number, {})
        yield filled_row

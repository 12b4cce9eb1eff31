"""Codes and keys are case-sensitive, so one that is typed in another case would add a record."""

from collections.abc import Iterable, Mapping

from plantroom.imports.columns import Column
from plantroom.imports.errors import ErrorCollector
from plantroom.imports.parsing import Entry, ParsedFile
from plantroom.imports.references import References


def validate_case(file: ParsedFile, references: References) -> None:
    validate_names(Column.EQUIPMENT_CODE, file.equipment, references.stored_equipment_ids)
    points = {"/".join(code_and_key): entry for code_and_key, entry in file.points.items()}
    validate_names(Column.POINT_KEY, points, map("/".join, references.stored_point_ids))


def validate_names(
    column: Column, entries: Mapping[str, Entry], stored_names: Iterable[str]
) -> None:
    errors = ErrorCollector()
    stored_names = set(stored_names)
    spellings = {name.casefold(): name for name in stored_names}
    for name, entry in entries.items():
        spelling = spellings.setdefault(name.casefold(), name)
        if name != spelling and name not in stored_names:
            message = f"{name!r} differs from {spelling!r} only in case; spell both alike"
            errors.add_error(entry.first_row_number, column, "case_conflict", message)
    errors.raise_errors()

from collections.abc import Sequence

from pydantic import Field

from plantroom.errors import ErrorResponse
from plantroom.schemas import Schema


class ImportCounts(Schema):
    """Counts of the records that the file names."""

    created: int
    updated: int
    unchanged: int


class ImportResult(Schema):
    dry_run: bool
    buildings: ImportCounts
    equipment: ImportCounts
    points: ImportCounts
    ignored_columns: list[str]


class RowError(Schema):
    row: int = Field(description="The row number that a spreadsheet program shows.")
    column: str
    code: str
    message: str

    def __str__(self) -> str:
        return f"row {self.row}, column {self.column}: {self.message}"


class ImportErrorResponse(ErrorResponse):
    row_errors: Sequence[RowError] = ()
